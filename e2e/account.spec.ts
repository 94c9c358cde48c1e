import { saveWord } from '@/dev/testing/learnerData';

import { createEmail, expect, test } from './support/fixtures';
import { seedLearnerData } from './support/learnerData';
import { expectAccessible } from './support/screenshots';
import { openEmailForm, submitCode, submitEmail } from './support/signInSteps';

test('a new learner chooses languages, signs in and is still signed in after a restart', async ({
  page,
}) => {
  const email = createEmail();
  await page.goto('/');
  await page.getByRole('button', { name: 'Get started' }).click();
  await page.getByRole('radio', { name: 'French', exact: true }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('radio', { name: /basic words/ }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await submitEmail(page, email);
  await submitCode(page, email);

  await page.goto('/settings');

  await expect(page.getByRole('button', { name: "I'm learning French" })).toBeVisible();
  await expect(page.getByRole('button', { name: 'My language German' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'My level A2' })).toBeVisible();
  await expectAccessible(page);
});

test('a trial starts after a failed purchase and is not offered again once it expires', async ({
  page,
  signIn,
}) => {
  await signIn();
  await page.goto('/settings/subscription');
  await page.getByRole('button', { name: 'See Premium' }).click();
  await page.evaluate(() => (fakeBilling.nextOutcome = 'fail'));
  await page.getByRole('button', { name: 'Start 3-day free trial' }).click();
  await expect(page.getByText("The store couldn't complete that.")).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Start 3-day free trial' }).click();
  await expect(page.getByText('Premium trial')).toBeVisible();

  await page.evaluate(() => fakeBilling.expirePurchase());
  await page.reload();
  await page.getByRole('button', { name: 'See Premium' }).click();
  await expect(page.getByRole('button', { name: 'Subscribe' })).toBeVisible();
});

test('acceptance 12: deleting the data signs out, and the Word List is empty on the next sign-in', async ({
  page,
  signIn,
}) => {
  const learner = await signIn();
  await seedLearnerData(learner, (store) => saveWord(store, { lemma: 'mercado' }));
  await page.goto('/words');
  await expect(page.getByText('mercado', { exact: true })).toBeVisible();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Delete my data' }).click();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await expect(page.getByText('Your data has been deleted.')).toBeVisible();
  expect(await (await learner.api.get('/me')).json()).toMatchObject({ code: 'account_deleted' });

  await openEmailForm(page);
  await submitEmail(page, learner.email);
  await submitCode(page, learner.email);
  await page.getByRole('tab', { name: 'Words' }).click();
  await expect(page.getByText('No words yet')).toBeVisible();
});
