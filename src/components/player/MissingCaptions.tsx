import { useTranslation } from 'react-i18next';

import { StateView } from '@/src/components/ui';
import {
  isJobActive,
  useLanguagePair,
  type TrackRequest,
  type VideoTracks,
} from '@/src/data/tracks';
import { useFormatters } from '@/src/i18n/useFormatters';
import { updateSettings } from '@/src/storage/settingsStore';
import { getBaseLanguage, isTargetLanguage } from '@/src/utils/languages';

import { JobProgress } from './JobProgress';
import { describeTranscriptionFailure, isTooLongToTranscribe } from './transcriptionText';
import { MAX_AI_DURATION_MINUTES, type TrackRequests } from './useTrackRequests';

type Props = { tracks: VideoTracks; requests: TrackRequests };

/** Says why a video has no lines, and offers the way to get them. */
export function MissingCaptions({ tracks, requests }: Props) {
  const { t } = useTranslation();
  const { formatLanguage } = useFormatters();
  const { targetLang, nativeLang } = useLanguagePair();
  const { transcription, captionState, video } = tracks;

  const createAction = (label: string, request: TrackRequest) => ({
    label,
    isLoading: requests.pendingRequest === request,
    onPress: () => requests.send(request),
  });

  if (transcription && isJobActive(transcription)) {
    const isQueued = transcription.status === 'pending';
    return (
      <StateView
        isCompact
        icon="sparkles"
        title={t('player.ai.generating')}
        message={t('player.ai.firstLines')}
      >
        <JobProgress
          label={isQueued ? t('player.ai.queued') : t('player.ai.listening')}
          progress={transcription.progress}
        />
      </StateView>
    );
  }

  if (captionState === 'fetch_failed') {
    return (
      <StateView
        isCompact
        icon="cloud-offline-outline"
        title={t('player.captions.fetchFailed')}
        action={createAction(t('common.retry'), 'captions')}
      />
    );
  }

  if (transcription?.status === 'failed') {
    const { canRetry, message } = describeTranscriptionFailure(transcription, t);
    const isRetryOffered = canRetry && requests.canTranscribe;
    return (
      <StateView
        isCompact
        icon="alert-circle-outline"
        title={t('player.ai.failed')}
        message={message}
        action={isRetryOffered ? createAction(t('common.retry'), 'transcription') : undefined}
      />
    );
  }

  const title =
    captionState === 'other_language'
      ? t('player.captions.otherLanguage')
      : t('player.captions.none');
  const spokenLang = getBaseLanguage(video?.lang ?? targetLang);
  if (spokenLang !== targetLang) {
    const isLearnable = isTargetLanguage(spokenLang) && spokenLang !== getBaseLanguage(nativeLang);
    const switchAction = isLearnable
      ? {
          label: t('player.captions.switchLanguage', { language: formatLanguage(spokenLang) }),
          onPress: () => void updateSettings({ targetLang: spokenLang }),
        }
      : undefined;
    return (
      <StateView
        isCompact
        icon="language-outline"
        title={title}
        message={t('player.ai.reasons.wrong_spoken_language')}
        action={switchAction}
      />
    );
  }

  if (!requests.canTranscribe) {
    return (
      <StateView
        isCompact
        icon="chatbox-outline"
        title={title}
        message={t('player.captions.watchAnyway')}
      />
    );
  }
  if (isTooLongToTranscribe(tracks)) {
    const message = t('player.ai.reasons.video_too_long', { minutes: MAX_AI_DURATION_MINUTES });
    return <StateView isCompact icon="hourglass-outline" title={title} message={message} />;
  }
  return (
    <StateView
      isCompact
      icon="sparkles"
      title={title}
      message={requests.isPremium ? t('player.ai.offer') : t('player.ai.premiumOffer')}
      action={createAction(t('player.ai.generate'), 'transcription')}
    />
  );
}
