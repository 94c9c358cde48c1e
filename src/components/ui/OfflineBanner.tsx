import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useIsOnline } from '@/src/hooks/useIsOnline';

import { Banner } from './Banner';

type Props = { message?: string; style?: StyleProp<ViewStyle> };

/** Renders nothing while the device is online. */
export function OfflineBanner({ message, style }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <Banner icon="cloud-offline-outline" message={message ?? t('common.offline')} style={style} />
  );
}
