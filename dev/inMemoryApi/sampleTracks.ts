import type { Schemas } from '@/src/data/apiClient';

export const VIDEO_ID = 'test-es-001';

const FIRST_START_MS = 1000;
const CUE_DURATION_MS = 2000;
const LEVELS: Record<string, string> = { madrugado: 'B2', regatear: 'C1', fruta: 'B1' };

/** Cue `n` lasts from `1000 + 2000n` to `3000 + 2000n` ms. Cues 2 and 3 form one sentence. */
const LINES = [
  ['Hoy voy al mercado.', 'Today I go to the market.'],
  ['Hemos madrugado mucho.', 'We got up very early.'],
  ['En el mercado quiero', 'At the market I want'],
  ['regatear por la fruta.', 'to haggle over the fruit.'],
] as const;

export function buildJob(fields: Partial<Schemas['TrackSummary']> = {}): Schemas['TrackSummary'] {
  return {
    id: 'track-es',
    lang: 'es',
    origin: 'native',
    isAutomatic: false,
    status: 'ready',
    progress: 1,
    revision: 1,
    failureCode: null,
    retriesLeft: 3,
    ...fields,
  };
}

/** Each run of letters is a word, whose lemma is its lowercase form and whose level is A1 by default. */
export function buildTrack(
  texts: readonly string[],
  fields: Partial<Schemas['TrackSummary']> = {},
): Schemas['Track'] {
  const words: Schemas['TrackWord'][] = [];
  let sentenceIndex = 0;

  const cues = texts.map((text, index): Schemas['TrackCue'] => {
    if (!/\p{L}$/u.test(texts[index - 1] ?? '')) sentenceIndex = index;
    const tokens = [...text.matchAll(/\p{L}+/gu)].map((match): [number, number] => {
      const lemma = match[0].toLowerCase();
      words.push({ text: match[0], lemma, level: LEVELS[lemma] ?? 'A1', isLevelEstimated: false });
      return [words.length - 1, match.index];
    });
    const startMs = FIRST_START_MS + index * CUE_DURATION_MS;
    return { index, sentenceIndex, startMs, endMs: startMs + CUE_DURATION_MS, text, tokens };
  });
  return { ...buildJob(fields), words, cues };
}

export function buildVideo(fields: Partial<Schemas['VideoSummary']> = {}): Schemas['VideoSummary'] {
  return {
    id: VIDEO_ID,
    title: 'Un día en el mercado',
    channel: 'Couplet',
    durationSec: 600,
    lang: 'es',
    difficulty: 14,
    shelf: 'beginner',
    topics: [],
    hasCaptions: true,
    hasMultipleAudioLanguages: false,
    thumbnailUrl: 'https://images.test/thumbnail.jpg',
    ...fields,
  };
}

/** Returns a Spanish video with English captions, changed by `fields`. */
export function buildVideoTracks(
  fields: Partial<Schemas['VideoTracks']> = {},
): Schemas['VideoTracks'] {
  return {
    video: buildVideo(),
    captionState: 'ready',
    nativeCaptionState: 'ready',
    captionLangs: ['es', 'en'],
    target: buildTrack(LINES.map(([text]) => text)),
    native: buildTrack(
      LINES.map(([, text]) => text),
      { id: 'track-en', lang: 'en' },
    ),
    transcription: null,
    translation: null,
    ...fields,
  };
}

export const WITHOUT_NATIVE_TRACK = { nativeCaptionState: 'no_captions', native: null } as const;

export const WITHOUT_CAPTIONS = {
  ...WITHOUT_NATIVE_TRACK,
  captionState: 'no_captions',
  target: null,
} as const;
