import { useTranslation } from 'react-i18next';

import { AppText } from '@/src/components/ui';
import { hasActiveJob, useLanguagePair, type VideoTracks } from '@/src/data/tracks';

import { HintButton } from './HintButton';
import type { TrackRequests } from './useTrackRequests';

type Props = { tracks: VideoTracks; requests: TrackRequests };

/** Says why a cue has no native line, and offers the way to get one. */
export function MissingNativeLine({ tracks, requests }: Props) {
  const { t } = useTranslation();
  const { targetLang, nativeLang } = useLanguagePair();
  const { nativeCaptionState, translation, target } = tracks;
  const disabled = requests.pendingRequest !== null;

  const isComplete = nativeCaptionState === 'ready' || nativeLang === targetLang;
  const isOnItsWay = nativeCaptionState === 'fetching' || hasActiveJob(tracks);
  if (isComplete || isOnItsWay || target?.status !== 'ready') return null;

  const canTranslate = requests.canTranslate && translation?.retriesLeft !== 0;
  const failedRequest =
    (nativeCaptionState === 'fetch_failed' && 'captions') ||
    (canTranslate && translation?.status === 'failed' && 'translation');

  if (failedRequest) {
    return (
      <HintButton
        icon="refresh"
        label={t('player.nativeLine.retry')}
        disabled={disabled}
        onPress={() => requests.send(failedRequest)}
      />
    );
  }
  if (canTranslate) {
    return (
      <HintButton
        icon="sparkles"
        label={
          requests.isPremium ? t('player.nativeLine.translate') : t('player.nativeLine.upsell')
        }
        disabled={disabled}
        onPress={() => requests.send('translation')}
      />
    );
  }
  return (
    <AppText variant="detail" color="textSecondary" isCentered>
      {t('player.nativeLine.missing')}
    </AppText>
  );
}
