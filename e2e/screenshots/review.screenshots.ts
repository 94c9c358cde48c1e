import type { Page } from '@playwright/test';

import { saveWord } from '@/dev/testing/learnerData';

import { expect, test } from '../support/fixtures';
import { seedLearnerData } from '../support/learnerData';
import { FEATURED_WORD, seedBrokenStreak, seedYearOfPractice } from '../support/sampleVocabulary';
import { captureScreen } from '../support/screenshots';

const VARIANTS = [
  { suffix: '', options: {}, settings: {} },
  { suffix: '-dark', options: { colorScheme: 'dark' }, settings: {} },
  { suffix: '-small', options: { viewport: { width: 320, height: 568 } }, settings: {} },
  { suffix: '-de', options: {}, settings: { interfaceLang: 'de' } },
  { suffix: '-ar', options: {}, settings: { interfaceLang: 'ar' } },
] as const;

const TAB_INDEXES = { review: 1, words: 2, progress: 3 };

/** Selects by position and test id, since the labels depend on the interface language. */
function openTab(page: Page, tab: keyof typeof TAB_INDEXES): Promise<void> {
  return page.getByRole('tab').nth(TAB_INDEXES[tab]).click();
}

for (const { suffix, options, settings } of VARIANTS) {
  test.describe(`main screens${suffix}`, () => {
    test.use(options);

    test('Word List, Progress and Review', async ({ page, signIn }) => {
      await seedYearOfPractice(await signIn({ settings }));
      await page.goto('/words');
      await expect(page.getByText('madrugar')).toBeVisible();
      await captureScreen(page, `words-list${suffix}`);

      await page.getByText('madrugar').click();
      await captureScreen(page, `words-detail${suffix}`);
      await page.goBack();

      await openTab(page, 'progress');
      await expect(page.getByTestId('heatmap-selection')).toBeVisible();
      await captureScreen(page, `progress-year${suffix}`);
      await page.getByTestId('heatmap-selection').hover();
      await page.mouse.wheel(0, 2000);
      await captureScreen(page, `progress-charts${suffix}`);

      await openTab(page, 'review');
      await expect(page.getByTestId('due-count')).toBeVisible();
      await captureScreen(page, `review-due${suffix}`);
    });

    test('a card', async ({ page, signIn }) => {
      await seedLearnerData(await signIn({ settings }), async (store, clock) => {
        await saveWord(store, FEATURED_WORD);
        clock.advance(1);
        await saveWord(store);
      });
      await page.goto('/review/session');
      await expect(page.getByTestId('show-answer')).toBeVisible();
      await captureScreen(page, `review-front${suffix}`);

      await page.getByTestId('show-answer').click();
      await captureScreen(page, `review-back${suffix}`);

      await page.getByText('0:04').click();
      await expect(page.frameLocator('iframe').locator('video')).toBeVisible();
      await captureScreen(page, `review-scene${suffix}`);
    });
  });
}

test('the first day', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/review');
  await expect(page.getByText('No cards yet')).toBeVisible();
  await captureScreen(page, 'review-no-words');

  await openTab(page, 'words');
  await expect(page.getByText('No words yet')).toBeVisible();
  await captureScreen(page, 'words-empty');

  await openTab(page, 'progress');
  await expect(page.getByText(/to start your streak/)).toBeVisible();
  await captureScreen(page, 'progress-first-day');
});

test('a broken streak with nothing due', async ({ page, signIn }) => {
  await seedBrokenStreak(await signIn(), 5);
  await page.goto('/review');
  await expect(page.getByText(/^Nothing due/)).toBeVisible();
  await captureScreen(page, 'review-nothing-due');

  await openTab(page, 'progress');
  await expect(page.getByText(/Your streak has ended/)).toBeVisible();
  await captureScreen(page, 'progress-broken-streak');
});

test('an offline session that reaches the daily limit', async ({ page, context, signIn }) => {
  await seedLearnerData(await signIn({ settings: { newCardsPerDay: 1 } }), async (store) => {
    await saveWord(store, FEATURED_WORD);
    await saveWord(store);
  });
  await page.goto('/review');
  await page.getByRole('button', { name: 'Start review' }).click();
  await context.setOffline(true);
  await page.getByTestId('show-answer').click();
  await page.getByRole('button', { name: /^Good/ }).click();
  await expect(page.getByText('Review complete')).toBeVisible();
  await captureScreen(page, 'review-summary');

  await page.getByRole('button', { name: 'Done' }).click();
  await captureScreen(page, 'review-limit-reached');

  await openTab(page, 'words');
  await captureScreen(page, 'words-offline');
});
