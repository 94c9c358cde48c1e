import type { Page } from '@playwright/test';

import { saveWord } from '@/dev/testing/learnerData';
import { DAY_MS } from '@/src/utils/clock';

import { expect, test } from './support/fixtures';
import { fetchServerRecords, getDemoVideoFields, seedLearnerData } from './support/learnerData';
import { seedBrokenStreak } from './support/sampleVocabulary';

async function answerGood(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Show answer' }).click();
  await page.getByRole('button', { name: /^Good/ }).click();
}

test('acceptance 6: Good moves a new card forward by the interval on the button and logs the review', async ({
  page,
  signIn,
}) => {
  const learner = await signIn({ settings: { desiredRetention: 0.9 } });
  await seedLearnerData(learner, (store) => saveWord(store));
  await page.goto('/review');
  await page.getByRole('button', { name: 'Start review' }).click();
  await page.getByRole('button', { name: 'Show answer' }).click();
  const goodButton = page.getByRole('button', { name: /^Good/ });
  await expect(goodButton).toContainText('2 d');

  await goodButton.click();

  await expect.poll(async () => (await fetchServerRecords(learner)).reviewLogs).toHaveLength(1);
  const { reviewLogs, words } = await fetchServerRecords(learner);
  expect(reviewLogs).toMatchObject([{ rating: 3, scheduledDays: 2 }]);
  expect(words.map(({ card }) => card.dueAt)).toEqual(
    reviewLogs.map(({ reviewedAt }) => reviewedAt + 2 * DAY_MS),
  );
});

test('acceptance 9: three reviews made offline sync after reconnecting and count in the heatmap', async ({
  page,
  context,
  signIn,
}) => {
  const learner = await signIn();
  await seedLearnerData(learner, async (store) => {
    for (const lemma of ['mercado', 'puente', 'museo']) await saveWord(store, { lemma });
  });
  await page.goto('/review');
  await expect(page.getByTestId('due-count')).toHaveText('3cards due');

  await context.setOffline(true);
  await page.getByRole('button', { name: 'Start review' }).click();
  for (const remainingCount of [3, 2, 1]) {
    await expect(page.getByText(`${remainingCount} left`)).toBeVisible();
    await answerGood(page);
  }
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText(/waiting to sync/)).toBeVisible();
  expect((await fetchServerRecords(learner)).reviewLogs).toHaveLength(0);
  await context.setOffline(false);

  await expect.poll(async () => (await fetchServerRecords(learner)).reviewLogs).toHaveLength(3);
  await page.getByRole('tab', { name: 'Progress' }).click();
  await expect(page.getByRole('heading', { name: '3 reviews' })).toBeVisible();
  await expect(page.getByTestId('heatmap-selection')).toContainText('3 reviews');
});

test('acceptance 10: a 5-day streak that ended the day before yesterday shows as 0 with a best of 5', async ({
  page,
  signIn,
}) => {
  await seedBrokenStreak(await signIn(), 5);

  await page.goto('/progress');

  await expect(page.getByLabel('Current streak in days: 0. Best streak: 5.')).toBeVisible();
});

test('the scene plays the sentence on the card and stops at its end', async ({ page, signIn }) => {
  const learner = await signIn();
  const scene = { ...getDemoVideoFields('demo-es-001'), timestampMs: 4000, endTimestampMs: 5500 };
  await seedLearnerData(learner, (store) => saveWord(store, scene));
  await page.goto('/review/session');
  await page.getByRole('button', { name: 'Show answer' }).click();

  await page.getByRole('button', { name: 'Watch at 0:04' }).click();

  const video = page.frameLocator('iframe').locator('video');
  const readPausedTime = () =>
    video.evaluate((element: HTMLVideoElement) => (element.paused ? element.currentTime : 0));
  await expect.poll(readPausedTime).toBeGreaterThanOrEqual(5.5);
  expect(await readPausedTime()).toBeLessThan(8);
  await expect(page.getByRole('button', { name: /^Good/ })).toBeVisible();
});
