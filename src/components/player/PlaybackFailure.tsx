import { useTranslation } from 'react-i18next';

import { StateView } from '@/src/components/ui';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import type { PlayerFailure } from '@/src/services/player/playerController';

type Props = { failure: PlayerFailure; onRetry: () => void };

/** Takes the place of a video that cannot be played. */
export function PlaybackFailure({ failure, onRetry }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (failure.kind === 'unavailable') {
    return (
      <StateView isCompact icon="videocam-off-outline" title={t('player.unavailable.title')} />
    );
  }
  return (
    <StateView
      isCompact
      icon={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
      title={isOnline ? t('player.playbackFailed') : t('common.offline')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
