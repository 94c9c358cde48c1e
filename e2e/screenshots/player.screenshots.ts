import { buildJob, buildVideo, WITHOUT_CAPTIONS } from '@/dev/inMemoryApi/sampleTracks';
import { saveWord } from '@/dev/testing/learnerData';
import { recordTranslation } from '@/src/storage/lemmas';
import type { Settings } from '@/src/storage/settingsSchema';

import { expect, test } from '../support/fixtures';
import { seedLearnerData } from '../support/learnerData';
import {
  changeTracks,
  getButton,
  getTargetLine,
  getWord,
  openLine,
  openPlayerOptions,
  openVideo,
  TRACKS_URL,
} from '../support/player';
import { captureScreen } from '../support/screenshots';

const STORY = 'demo-es-004';

type Variant = {
  videoId?: string;
  cueIndex?: number;
  settings?: Partial<Settings>;
  size?: [number, number];
};

const VARIANTS: Record<string, Variant> = {
  start: { videoId: 'demo-es-001', cueIndex: 0 },
  small: { size: [320, 568] },
  landscape: { size: [844, 390] },
  tablet: { size: [1180, 820] },
  furigana: {
    videoId: 'demo-ja-001',
    cueIndex: 1,
    settings: { targetLang: 'ja', readingAids: 'all' },
  },
  pinyin: { videoId: 'demo-zh-001', settings: { targetLang: 'zh', readingAids: 'all' } },
  romanization: { videoId: 'demo-ko-001', settings: { targetLang: 'ko', readingAids: 'all' } },
  arabic: { videoId: 'demo-ar-001', cueIndex: 1, settings: { targetLang: 'ar' } },
  'interface-german': { settings: { interfaceLang: 'de', highlightStyle: 'underline' } },
  'interface-arabic': { settings: { interfaceLang: 'ar', highlightStyle: 'bold' } },
  'no-native-line': { videoId: 'demo-es-010' },
};

for (const [name, { videoId = STORY, cueIndex = 2, settings, size }] of Object.entries(VARIANTS)) {
  test(`player: ${name}`, async ({ page, signIn }) => {
    if (size) await page.setViewportSize({ width: size[0], height: size[1] });
    await openLine(page, await signIn({ settings }), videoId, cueIndex);
    await captureScreen(page, `player-${name}`);
  });
}

test('player: ready', async ({ page, signIn }) => {
  const learner = await signIn({ settings: { levelThresholds: { es: 'A2' } } });
  await seedLearnerData(learner, async (store) => {
    await saveWord(store, { lemma: 'mar' });
    await recordTranslation(store, { language: 'es', lemma: 'contar' });
  });
  await openLine(page, learner, STORY, 2);
  await expect(getWord(page, 'mar').getByText('mar')).not.toHaveCSS('color', 'rgb(255, 255, 255)');
  await captureScreen(page, 'player-ready');
});

test('player: study tools', async ({ page, signIn }) => {
  await openLine(page, await signIn({ settings: { playbackRate: 0.5 } }), STORY, 2);
  await page.getByRole('switch', { name: 'Repeat' }).click();
  await page.getByRole('switch', { name: 'Translation' }).click();
  await getButton(page, 'Play').click();
  await captureScreen(page, 'player-hidden-translation');

  await openPlayerOptions(page);
  await getButton(page, 'Show subtitles later').click();
  await captureScreen(page, 'player-options');

  await page.getByRole('radio', { name: 'Hide both' }).click();
  await getButton(page, 'Player options').click();
  await captureScreen(page, 'player-listening');
});

test('player: scrolled transcript', async ({ page, signIn }) => {
  await openLine(page, await signIn({ settings: { isAutoPauseEnabled: true } }), 'demo-es-001');
  await page.getByTestId('transcript').hover();
  await page.mouse.wheel(0, 300);
  await expect(getButton(page, 'Back to the current line')).toBeVisible();
  await captureScreen(page, 'player-scrolled');
});

const withJob = (fields: Parameters<typeof buildJob>[0]) => ({
  ...WITHOUT_CAPTIONS,
  transcription: buildJob({ origin: 'ai_transcribed', ...fields }),
});

type State = {
  text: string | RegExp;
  change: Parameters<typeof changeTracks>[1];
  isFree?: boolean;
};

const STATES: Record<string, State> = {
  'no-captions-free': { text: /^With Premium/, change: () => WITHOUT_CAPTIONS, isFree: true },
  'no-captions-premium': { text: /^AI can listen/, change: () => WITHOUT_CAPTIONS },
  'fetch-failed': {
    text: /get the captions/,
    change: () => ({ ...WITHOUT_CAPTIONS, captionState: 'fetch_failed' }),
  },
  'other-language': {
    text: 'Switch to French',
    change: () => ({
      ...WITHOUT_CAPTIONS,
      captionState: 'other_language',
      video: buildVideo({ lang: 'fr' }),
    }),
  },
  'too-long': {
    text: /90 minutes/,
    change: () => ({ ...WITHOUT_CAPTIONS, video: buildVideo({ durationSec: 7200 }) }),
  },
  generating: { text: '35%', change: () => withJob({ status: 'processing', progress: 0.35 }) },
  'first-lines': {
    text: '60%',
    change: ({ target }) => {
      const job = withJob({ status: 'processing', progress: 0.6 });
      return { ...job, target: target && { ...target, ...job.transcription } };
    },
  },
  failed: { text: /2 more times/, change: () => withJob({ status: 'failed', retriesLeft: 2 }) },
  'no-retries': {
    text: /several times/,
    change: () => withJob({ status: 'failed', retriesLeft: 0 }),
  },
  'automatic-captions': {
    text: 'Automatic captions',
    change: ({ target }) => ({ target: target && { ...target, isAutomatic: true } }),
  },
  dubbed: {
    text: /is dubbed/,
    change: ({ video }) => ({ video: video && { ...video, hasMultipleAudioLanguages: true } }),
  },
};

for (const [name, { text, change, isFree = false }] of Object.entries(STATES)) {
  test(`player: ${name}`, async ({ page, signIn }) => {
    await signIn({ isPremium: !isFree });
    await changeTracks(page, change);
    await openVideo(page, STORY, 1000);
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(page, `player-${name}`);
  });
}

test('player: loading, error and offline', async ({ page, context, signIn }) => {
  await signIn();
  const request = new Promise<() => Promise<void>>((resolve) => {
    void page.route(TRACKS_URL, (route) => resolve(() => route.abort()), { times: 1 });
  });
  await openVideo(page, STORY, 1000);
  await captureScreen(page, 'player-loading');

  await (
    await request
  )();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'player-error');

  await context.setOffline(true);
  await getButton(page, 'Try again').click();
  await expect(page.getByRole('heading', { name: "You're offline." })).toBeVisible();
  await captureScreen(page, 'player-offline');
});

test('player: playback failed', async ({ page, signIn }) => {
  await signIn();
  await page.route(/iframe_api/, (route) => route.abort());
  await page.goto(`/video/${STORY}?startMs=1000`);
  await expect(page.getByText("The video couldn't be loaded.")).toBeVisible();
  await expect(getTargetLine(page)).toBeVisible();
  await captureScreen(page, 'player-playback-failed');
});

test('player: unavailable', async ({ page, signIn }) => {
  await signIn();
  await page.route(/\/reports$/, (route) => route.fulfill({ status: 204 }));
  await page.goto('/video/demo-es-012');
  await expect(page.getByText('This video is unavailable')).toBeVisible();
  await captureScreen(page, 'player-unavailable');
});
