import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StateView } from '@/src/components/ui';
import { useUnavailableReport } from '@/src/data/videoReports';

type Props = {
  videoId: string;
  playerErrorCode: number | null;
  /** Omits the action that leaves the screen. */
  isCompact?: boolean;
};

/** Says that a video is private or removed, and reports it to the server. */
export function UnavailableVideo({ videoId, playerErrorCode, isCompact = false }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useUnavailableReport(videoId, playerErrorCode);
  const leaveAction = { label: t('player.unavailable.action'), onPress: () => navigation.goBack() };

  return (
    <StateView
      icon="videocam-off-outline"
      title={t('player.unavailable.title')}
      message={t('player.unavailable.message')}
      action={isCompact ? undefined : leaveAction}
      isCompact={isCompact}
    />
  );
}
