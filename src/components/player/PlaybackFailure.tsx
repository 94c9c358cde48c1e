import { useTranslation } from 'react-i18next';

import { StateView } from '@/src/components/ui';
import { useIsOnline } from '@/src/hooks/useIsOnline';

type Props = { onRetry: () => void };

/** Takes the place of a video that failed to load. */
export function PlaybackFailure({ onRetry }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (
    <StateView
      isCompact
      icon={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
      title={isOnline ? t('player.playbackFailed') : t('common.offline')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
