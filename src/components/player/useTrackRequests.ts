import { useTranslation } from 'react-i18next';

import { showToast } from '@/src/components/ui';
import { useAccount, useIsPremium } from '@/src/data/account';
import { getErrorMessage, hasErrorCode } from '@/src/data/apiError';
import { useRequestTrack, type TrackRequest } from '@/src/data/tracks';
import { usePaywall } from '@/src/hooks/usePaywall';

/** The server refuses to transcribe a longer video. */
export const MAX_AI_DURATION_MINUTES = 90;

const REFUSAL_CODES = [
  'video_too_long',
  'wrong_spoken_language',
  'no_retries_left',
  'too_many_ai_jobs',
  'too_many_ai_minutes',
] as const;

export type TrackRequests = ReturnType<typeof useTrackRequests>;

/** The ways to get a missing track. The server decides on the tier: a 402 opens the paywall. */
export function useTrackRequests(videoId: string) {
  const { t } = useTranslation();
  const features = useAccount().data?.features;
  const isPremium = useIsPremium();
  const openPaywall = usePaywall();
  const { mutate, isPending, variables } = useRequestTrack(videoId);

  function showFailure(error: Error): void {
    const code = REFUSAL_CODES.find((refusalCode) => hasErrorCode(error, refusalCode));
    showToast(
      code === undefined
        ? getErrorMessage(error, t)
        : t(`player.ai.reasons.${code}`, { minutes: MAX_AI_DURATION_MINUTES }),
    );
  }

  function send(request: TrackRequest): void {
    mutate(request, {
      onError(error) {
        if (!hasErrorCode(error, 'premium_required')) return showFailure(error);
        const reason = request === 'translation' ? 'aiTranslation' : 'aiSubtitles';
        openPaywall(reason, () => mutate(request, { onError: showFailure }));
      },
    });
  }

  const canUsePremium = isPremium || (features?.purchases ?? false);
  return {
    isPremium,
    canTranscribe: canUsePremium && (features?.speechRecognition ?? false),
    canTranslate: canUsePremium && (features?.languageModel ?? false),
    lastRequest: variables,
    pendingRequest: isPending ? variables : null,
    send,
  };
}
