import type { TFunction } from 'i18next';

import type { Job, VideoTracks } from '@/src/data/tracks';

import { MAX_AI_DURATION_MINUTES } from './useTrackRequests';

/** Failures that another attempt would repeat. */
const FINAL_FAILURE_CODES = ['no_speech', 'video_too_long', 'wrong_spoken_language'] as const;

export function isTooLongToTranscribe({ video }: VideoTracks): boolean {
  return (video?.durationSec ?? 0) > MAX_AI_DURATION_MINUTES * 60;
}

export function describeTranscriptionFailure({ failureCode, retriesLeft }: Job, t: TFunction) {
  const finalCode = FINAL_FAILURE_CODES.find((code) => code === failureCode);
  const code = finalCode ?? (retriesLeft === 0 ? 'no_retries_left' : null);
  return {
    canRetry: code === null,
    message:
      code === null
        ? t('player.ai.retriesLeft', { count: retriesLeft })
        : t(`player.ai.reasons.${code}`, { minutes: MAX_AI_DURATION_MINUTES }),
  };
}
