import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { buildTrack } from '@/dev/inMemoryApi/sampleTracks';
import { DAY_MS } from '@/src/utils/clock';

import { expect, test, type Learner } from './support/fixtures';
import {
  changeTracks,
  closeSheet,
  copyVideo,
  fetchCues,
  getButton,
  getTargetLine,
  getWord,
  openLine,
  openPlayerOptions,
  openVideo,
  recordLineChanges,
  tapWord,
} from './support/player';

const MARKET = 'demo-es-001';
const WITHOUT_NATIVE_TRACK = 'demo-es-010';
const WITHOUT_CAPTIONS = 'demo-es-011';
const SAVED_COLOR = 'rgb(255, 201, 77)';
const JOB_TIMEOUT = { timeout: 60_000 };

async function generateSubtitles(page: Page): Promise<void> {
  await getButton(page, 'Generate AI subtitles').click();
  await expect(page.getByText('Generating subtitles')).toBeVisible();
  await expect(page.getByText('AI subtitles', { exact: true })).toBeVisible(JOB_TIMEOUT);
  await expect(page.getByRole('progressbar')).toHaveCount(0, JOB_TIMEOUT);
}

function submitTrial({ api }: Learner, transactionId: string, remainingMs: number) {
  const expiresAt = new Date(Date.now() + remainingMs);
  const receipt = JSON.stringify({ transactionId, isTrial: true, expiresAt });
  return api.post('/billing/receipts', { data: { receipt }, failOnStatusCode: true });
}

test('acceptance 3: two lines show, each within 300 ms of the spoken line', async ({
  page,
  signIn,
}) => {
  const learner = await signIn();
  const [, secondCue] = await fetchCues(learner.api, MARKET);
  await openLine(page, learner, MARKET);
  await expect(page.getByTestId('native-line')).toContainText('going to the market');
  const getLineChanges = await recordLineChanges(page);

  await getButton(page, 'Play').click();

  await expect.poll(getLineChanges).not.toHaveLength(0);
  const [change] = await getLineChanges();
  expect(change?.text).toMatch(/temprano.*early/);
  expect(Math.abs((change?.positionMs ?? NaN) - (secondCue?.startMs ?? NaN))).toBeLessThanOrEqual(
    300,
  );
});

test('acceptance 4: generating AI subtitles shows a free user the paywall', async ({
  page,
  signIn,
}) => {
  await signIn();
  await openVideo(page, await copyVideo(page, WITHOUT_CAPTIONS));

  await getButton(page, 'Generate AI subtitles').click();

  await expect(page.getByText('Premium can write subtitles for this video')).toBeVisible();
});

test('acceptance 5: a premium user generates AI subtitles and gets two lines', async ({
  page,
  signIn,
}) => {
  await signIn({ isPremium: true });
  await openVideo(page, await copyVideo(page, WITHOUT_CAPTIONS), 1000);

  await generateSubtitles(page);

  await expect(getWord(page, 'otoño')).toBeVisible();
  await expect(page.getByTestId('native-line')).toContainText('autumn');
});

test('acceptance 8: a saved word is highlighted in a later cue, in the chosen style', async ({
  page,
  signIn,
}) => {
  await openLine(page, await signIn(), MARKET);
  await tapWord(page, 'mercado');
  await getButton(page, 'Save').click();
  await closeSheet(page);

  await page.getByRole('switch', { name: 'Auto-pause' }).click();
  await getButton(page, 'Next line').click();
  await expect(getWord(page, 'temprano')).toBeVisible();
  await expect(getWord(page, 'mercado').locator('> :first-child')).toHaveCSS(
    'background-color',
    SAVED_COLOR,
  );

  await openPlayerOptions(page);
  await getButton(page, 'Size and highlights').click();
  await page.getByRole('radio', { name: 'Underline' }).click();
  await getButton(page, 'Back').click();

  const word = getWord(page, 'mercado').getByText('mercado');
  await expect(word).toHaveCSS('text-decoration-line', 'underline');
  await expect(word).toHaveCSS('color', SAVED_COLOR);
});

test('acceptance 11: after a trial, generating is locked and existing tracks still play', async ({
  page,
  signIn,
}) => {
  const learner = await signIn();
  const transactionId = randomUUID();
  await submitTrial(learner, transactionId, 3 * DAY_MS);
  await openVideo(page, await copyVideo(page, WITHOUT_CAPTIONS), 1000);
  await generateSubtitles(page);

  await submitTrial(learner, transactionId, -DAY_MS);

  expect(await (await learner.api.get('/me')).json()).toMatchObject({
    entitlement: { tier: 'free' },
  });
  await page.reload();
  await expect(getWord(page, 'otoño')).toBeVisible();
  await expect(page.getByTestId('native-line')).toContainText('autumn');

  await openVideo(page, await copyVideo(page, WITHOUT_CAPTIONS));
  await getButton(page, 'Generate AI subtitles').click();
  await expect(page.getByText('Premium can write subtitles for this video')).toBeVisible();
});

test('a purchase from the translation hint goes on to translate the video', async ({
  page,
  signIn,
}) => {
  await openLine(page, await signIn(), await copyVideo(page, WITHOUT_NATIVE_TRACK), 0, 'es');

  await getButton(page, 'Get the translation with Premium').click();
  await getButton(page, 'Start 3-day free trial').click();

  await expect(page.getByTestId('native-line')).toBeVisible(JOB_TIMEOUT);
});

test('Latin words keep their order in a right-to-left line', async ({ page, signIn }) => {
  const text = 'سافرت إلى New York أمس';
  const { words, cues } = buildTrack([text]);
  await signIn({ settings: { targetLang: 'ar' } });
  await changeTracks(page, ({ target }) => ({ target: target && { ...target, words, cues } }));
  await openVideo(page, 'demo-ar-001', 1000);

  await expect(getTargetLine(page)).toBeVisible();
  const boxes = await Promise.all(
    ['أمس', 'New', 'York', 'إلى', 'سافرت'].map((word) => getWord(page, word).boundingBox()),
  );
  const leftEdges = boxes.map((box) => box?.x ?? NaN);
  expect(leftEdges).toEqual([...leftEdges].sort((first, second) => first - second));
});
