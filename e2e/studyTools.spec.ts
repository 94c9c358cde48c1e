import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import {
  fetchCues,
  followVideoLink,
  getButton,
  getPositionMs,
  getTargetLine,
  getVideoElement,
  getWord,
  openLine,
  openPlayerOptions,
  openVideo,
  tapWord,
} from './support/player';
import { expectAccessible } from './support/screenshots';

const MARKET = 'demo-es-001';

const getSwitch = (page: Page, name: string) => page.getByRole('switch', { name });

test('line controls with auto-pause play one whole line at a time', async ({ page, signIn }) => {
  const learner = await signIn({ settings: { playbackRate: 1.5 } });
  const cues = await fetchCues(learner.api, MARKET);
  await openLine(page, learner, MARKET);
  await getSwitch(page, 'Auto-pause').click();

  const steps = [
    ['Next line', 1, 'temprano'],
    ['Replay line', 1, 'temprano'],
    ['Previous line', 0, 'abuela'],
  ] as const;
  for (const [control, cueIndex, word] of steps) {
    await getButton(page, control).click();
    await expect(getButton(page, 'Play')).toBeVisible();
    await expect(getWord(page, word)).toBeVisible();
    expect(await getPositionMs(page)).toBeGreaterThanOrEqual(cues[cueIndex]?.endMs ?? NaN);
  }
});

test('repeat plays the line again', async ({ page, signIn }) => {
  await openLine(page, await signIn(), MARKET, 1);
  await getSwitch(page, 'Repeat').click();
  await getButton(page, 'Play').click();

  await getVideoElement(page).evaluate(
    (video) => new Promise((resolve) => video.addEventListener('seeked', () => resolve(null))),
  );

  await expect(getWord(page, 'temprano')).toBeVisible();
  await expect(getButton(page, 'Pause')).toBeVisible();
});

test('speed, auto-pause and the timing offset apply and survive a restart', async ({
  page,
  signIn,
}) => {
  await openLine(page, await signIn(), MARKET, 1);
  await getButton(page, 'Speed: 1×').click();
  await getSwitch(page, 'Auto-pause').click();
  await openPlayerOptions(page);
  await getButton(page, 'Show subtitles later').click();
  await expect(page.getByText('+0.25 s')).toBeVisible();
  // The second line now starts after the paused position. The wait also covers the database write.
  await expect(getWord(page, 'abuela')).toBeVisible();
  await expectAccessible(page);

  await page.reload();

  await expect(getButton(page, 'Speed: 0.75×')).toBeVisible();
  await expect(getVideoElement(page)).toHaveJSProperty('playbackRate', 0.75);
  await expect(getSwitch(page, 'Auto-pause')).toBeChecked();
  await expect(getWord(page, 'abuela')).toBeVisible();
});

test('listening mode hides the translation until a tap', async ({ page, signIn }) => {
  await openLine(page, await signIn(), MARKET);
  await getSwitch(page, 'Repeat').click();
  await getSwitch(page, 'Translation').click();
  await getButton(page, 'Play').click();
  await expect(page.getByText(/my grandmother/)).toHaveCount(0);

  await getButton(page, 'Show the translation').click();

  await expect(page.getByTestId('native-line')).toContainText('my grandmother');
});

test('reading aids show furigana above the words', async ({ page, signIn }) => {
  await openLine(
    page,
    await signIn({ settings: { targetLang: 'ja', readingAids: 'off' } }),
    'demo-ja-001',
  );
  await expect(getTargetLine(page)).not.toContainText('きょうと');

  await openPlayerOptions(page);
  await page.getByRole('radio', { name: 'All words' }).click();

  await expect(getWord(page, '京都')).toContainText('きょうと');
});

test('the known share rises with "I know it"', async ({ page, signIn }) => {
  await openLine(page, await signIn({ settings: { isLevelFrameworkEnabled: false } }), MARKET);
  await expect(page.getByText('You know 0% of the words')).toBeVisible();

  await tapWord(page, 'mercado');
  await getButton(page, 'I know it').click();

  await expect(page.getByText(/You know [1-9]\d?% of the words/)).toBeAttached();
});

test('a video resumes where the scrubber left it', async ({ page, signIn }) => {
  await signIn();
  await openVideo(page, MARKET);
  await page.getByRole('slider', { name: 'Position in the video' }).click();
  await expect.poll(() => getPositionMs(page)).toBeGreaterThan(10_000);
  const lineText = await getTargetLine(page).textContent();
  await getButton(page, 'Close the player').click();
  await expect(page).toHaveURL('/');

  await followVideoLink(page, MARKET);

  await expect(getTargetLine(page)).toHaveText(lineText ?? '');
});

test('after a rotation the lines and the sheet are beside the same video', async ({
  page,
  signIn,
}) => {
  await openLine(page, await signIn(), MARKET, 1);
  const video = await getVideoElement(page).elementHandle();

  await page.setViewportSize({ width: 844, height: 390 });
  await tapWord(page, 'mercado');

  const videoBox = await page.getByTestId('video').boundingBox();
  const videoRight = (videoBox?.x ?? NaN) + (videoBox?.width ?? NaN);
  expect((await getTargetLine(page).boundingBox())?.x).toBeGreaterThanOrEqual(videoRight);
  expect((await page.getByRole('dialog').boundingBox())?.x).toBeGreaterThanOrEqual(videoRight);
  expect(await video?.evaluate((element) => element.isConnected)).toBe(true);
});
