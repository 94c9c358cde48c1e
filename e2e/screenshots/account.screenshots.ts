import type { Page } from '@playwright/test';

import { createEmail, expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { openEmailForm, submitEmail } from '../support/signInSteps';
import { API_URL } from '../support/urls';

const SETTINGS_PAGES = [
  'subtitles',
  'review',
  'subscription',
  'target-language',
  'native-language',
  'interface-language',
  'level',
  'delete-data',
  'about',
  'licences',
];

test.describe.configure({ timeout: 240_000 });

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).click();
}

async function captureText(page: Page, text: string | RegExp, name: string): Promise<void> {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}

async function capturePath(page: Page, path: string, name: string): Promise<void> {
  await page.goto(path);
  await expect(page.getByRole('heading').last()).toBeVisible();
  await page.waitForLoadState('networkidle');
  await captureScreen(page, name);
}

/** Navigates within the running app, which is much faster than loading it again. */
async function captureNextPath(page: Page, path: string, name: string): Promise<void> {
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeHidden();
  await captureScreen(page, name);
}

test('onboarding steps', async ({ page }) => {
  await page.goto('/');
  await captureText(page, 'Every video is a lesson', 'onboarding-welcome');
  await pressButton(page, 'Get started');
  await captureText(page, 'What do you want to learn?', 'onboarding-target-language');
  await pressButton(page, 'Continue');
  await captureText(page, 'Which language do you know best?', 'onboarding-native-language');
  await pressButton(page, 'Continue');
  await captureText(page, "What's your level?", 'onboarding-level');
  await pressButton(page, 'Continue');
  await captureText(page, 'Sign in to keep your words', 'onboarding-email');
});

test('sign-in failures', async ({ page, context }) => {
  await page.goto('/');
  await openEmailForm(page);
  await submitEmail(page, 'ana@example');
  await captureText(page, /Enter an email address/, 'onboarding-invalid-email');

  await page.route(`${API_URL}/auth/code/request`, () => undefined, { times: 1 });
  await submitEmail(page, createEmail());
  await captureText(page, /took too long/, 'onboarding-timeout');

  await context.setOffline(true);
  await pressButton(page, 'Try again');
  await captureText(page, 'Waiting for a connection', 'onboarding-offline');
  await context.setOffline(false);
  await captureText(page, 'Check your email', 'onboarding-code');

  for (const triesLeft of [4, 3, 2, 1]) {
    await page.getByRole('textbox').fill('000000');
    await expect(page.getByText(`${triesLeft} tr`)).toBeVisible();
    if (triesLeft === 4) await captureScreen(page, 'onboarding-wrong-code');
  }
  await page.getByRole('textbox').fill('000000');
  await captureText(page, /Too many wrong codes/, 'onboarding-too-many-attempts');
});

test('settings pages', async ({ page, signIn }) => {
  await signIn();
  await capturePath(page, '/settings', 'settings-main');
  for (const name of SETTINGS_PAGES) {
    await captureNextPath(page, `/settings/${name}`, `settings-${name}`);
  }
});

test('subtitle settings for Japanese', async ({ page, signIn }) => {
  await signIn({ settings: { targetLang: 'ja' } });
  await page.goto('/settings/subtitles');
  await pressButton(page, 'Change colour: Saved');
  await page.getByRole('radio', { name: 'Green' }).click();
  await captureScreen(page, 'settings-highlight-colors');
});

test('reminder permission denied', async ({ page, context, signIn }) => {
  await signIn();
  // Granting an empty list denies every permission.
  await context.grantPermissions([]);
  await page.goto('/settings/review');
  await page.getByRole('switch', { name: 'Review reminder' }).click();
  await captureText(page, /Notifications are turned off/, 'settings-reminder-denied');
});

test('sign-out with unsynced changes', async ({ page, signIn }) => {
  await signIn();
  await page.route(`${API_URL}/sync`, (route) => route.abort());
  await page.goto('/settings/level');
  await page.getByRole('radio', { name: /just starting/ }).click();
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, 'Sign out');
  await captureText(page, /synced yet/, 'settings-sign-out-unsynced');
});

test('expired session', async ({ page, signIn }) => {
  const learner = await signIn();
  await learner.api.delete('/auth/session');
  await page.goto('/');
  await captureText(page, 'Sign in again', 'settings-sign-in-again');
});

test('paywall reasons', async ({ page, signIn }) => {
  await signIn();
  await capturePath(page, '/premium/upgrade', 'paywall-upgrade');
  for (const reason of ['translationLimit', 'grammarLimit', 'aiSubtitles', 'aiTranslation']) {
    await captureNextPath(page, `/premium/${reason}`, `paywall-${reason}`);
  }
});

test('paywall outcomes', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/premium/translationLimit');
  await pressButton(page, 'Restore purchase');
  await captureText(page, /no active purchase/, 'paywall-nothing-to-restore');

  await page.evaluate(() => (fakeBilling.nextOutcome = 'cancel'));
  await pressButton(page, 'Start 3-day free trial');
  await captureText(page, /Purchase cancelled/, 'paywall-cancelled');

  await page.evaluate(() => (fakeBilling.nextOutcome = 'fail'));
  await pressButton(page, 'Start 3-day free trial');
  await captureText(page, /couldn't complete/, 'paywall-failed');

  const receiptRoute = new Promise<() => Promise<void>>((resolve) => {
    void page.route(`${API_URL}/billing/receipts`, (route) => resolve(() => route.abort()), {
      times: 1,
    });
  });
  await pressButton(page, 'Start 3-day free trial');
  const abortReceipt = await receiptRoute;
  await captureScreen(page, 'paywall-purchasing');
  await abortReceipt();
  await captureText(page, /couldn't confirm/, 'paywall-unconfirmed');

  await pressButton(page, 'Restore purchase');
  await captureText(page, 'Your purchase is restored.', 'paywall-restored');
  await captureNextPath(page, '/settings/subscription', 'settings-subscription-trial');

  await page.evaluate(() => fakeBilling.expirePurchase());
  await page.goto('/premium/aiSubtitles');
  await captureText(page, /Renews at/, 'paywall-trial-used');
});

test('paywall without purchases', async ({ page, signIn }) => {
  const learner = await signIn();
  const account = await (await learner.api.get('/me')).json();
  await page.route(`${API_URL}/me`, (route) =>
    route.fulfill({ json: { ...account, features: { ...account.features, purchases: false } } }),
  );
  await page.goto('/premium/translationLimit');
  await captureText(page, /aren't available/, 'paywall-unavailable');
});

const VARIANTS = [
  { name: 'small', options: { viewport: { width: 320, height: 568 } }, interfaceLang: 'en' },
  { name: 'dark', options: { colorScheme: 'dark' }, interfaceLang: 'en' },
  { name: 'german', options: { locale: 'de-DE' }, interfaceLang: 'de' },
  { name: 'arabic', options: { locale: 'ar-EG' }, interfaceLang: 'ar' },
] as const;

for (const { name, options, interfaceLang } of VARIANTS) {
  test.describe(name, () => {
    test.use(options);

    test('main screens', async ({ page, signIn }) => {
      await capturePath(page, '/', `onboarding-welcome-${name}`);
      await page.getByRole('button').nth(1).click();
      await captureScreen(page, `onboarding-target-language-${name}`);

      await signIn({ settings: { interfaceLang, nativeLang: interfaceLang } });
      await capturePath(page, '/settings', `settings-main-${name}`);
      await captureNextPath(page, '/settings/subtitles', `settings-subtitles-${name}`);
      await captureNextPath(page, '/settings/review', `settings-review-${name}`);
      await captureNextPath(page, '/premium/translationLimit', `paywall-${name}`);
    });
  });
}
