import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { MARKET_VIDEO_ID } from '../support/lookups';
import { getButton, getTargetLine, openLine } from '../support/player';
import { changeResponse, failResponse, stallResponse } from '../support/responses';
import { captureScreen } from '../support/screenshots';

async function captureWithText(page: Page, expectedText: string, name: string): Promise<void> {
  await expect(page.getByText(expectedText).last()).toBeVisible();
  await captureScreen(page, name);
}

test('discover: shelves, history and offline', async ({ page, signIn }) => {
  const learner = await signIn({ settings: { levelThresholds: { es: 'B2' } } });
  await openLine(page, learner, MARKET_VIDEO_ID, 3);
  await getButton(page, 'Play').click();
  await expect(getTargetLine(page)).toContainText('queso');
  await getButton(page, 'Close the player').click();
  await expect(page.getByText('Continue watching')).toBeVisible();
  await captureWithText(page, 'Beginner', 'discover-ready');

  await getButton(page, 'Watch history').click();
  await captureWithText(page, 'Watch history', 'discover-history');
  await page.getByRole('button', { name: /^Remove/ }).click();
  await captureWithText(page, 'Nothing watched yet', 'discover-history-empty');
  await getButton(page, 'Find a video').click();
  await getButton(page, 'See all: Beginner').click();
  await expect(page.getByTestId('shelf-videos').getByTestId('video-card').first()).toBeVisible();
  await captureScreen(page, 'discover-shelf');
  await getButton(page, 'Back').click();

  await page.emulateMedia({ colorScheme: 'dark' });
  await captureScreen(page, 'discover-dark');
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize({ width: 320, height: 568 });
  await captureScreen(page, 'discover-small');
  await page.setViewportSize({ width: 390, height: 844 });
  await page.context().setOffline(true);
  await captureWithText(page, "You're offline.", 'discover-offline');
});

test('discover: search and links', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/');
  const field = page.getByRole('searchbox');
  await field.fill('astronauta');
  await captureWithText(page, 'No videos match', 'discover-no-results');
  await field.fill('https://example.com/article');
  await captureWithText(page, "That isn't a link", 'discover-not-a-video');
  await field.fill('https://www.youtube.com/@couplet');
  await captureWithText(page, 'is a channel', 'discover-channel-link');
  await field.fill(`https://youtu.be/${MARKET_VIDEO_ID}`);
  await captureWithText(page, 'Open this video', 'discover-link');
});

test('discover: loading, error and empty catalog', async ({ page, signIn }) => {
  await signIn();
  await stallResponse(page, '/discover');
  await page.goto('/');
  await captureWithText(page, 'Paste', 'discover-loading');
  await failResponse(page, '/discover', 503, { code: 'service_unavailable' });
  await page.reload();
  await captureWithText(page, 'Try again', 'discover-error');
  await changeResponse(page, '/discover', () => ({ shelves: [], topics: [] }));
  await changeResponse(page, '/recommendations', () => ({ videos: [] }));
  await getButton(page, 'Try again').click();
  await captureWithText(page, 'No videos for this language', 'discover-empty');
});

for (const [name, interfaceLang] of [
  ['arabic', 'ar'],
  ['german', 'de'],
] as const) {
  test(`discover: ${name} interface`, async ({ page, signIn }) => {
    await signIn({ settings: { interfaceLang } });
    await page.goto('/');
    await expect(page.getByTestId('video-card').first()).toBeVisible();
    await captureScreen(page, `discover-${name}`);
  });
}

test('known words', async ({ page, signIn }) => {
  await signIn();
  await page.goto('/known-words');
  await captureWithText(page, 'No known words yet', 'known-words-empty');
  await getButton(page, 'Import words').click();
  await page
    .getByRole('textbox')
    .fill('el mercado - market\nla abuela - grandmother\ntemprano - early\nqueso - cheese');
  await captureWithText(page, '4 words found', 'known-words-import');
  await getButton(page, 'Mark as known').click();
  await captureWithText(page, '4 words marked', 'known-words-list');
});
