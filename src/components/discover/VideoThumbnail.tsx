import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/components/ui';
import { useServices } from '@/src/services/services';
import { radii, useTheme } from '@/src/theme';
import { resolveApiUrl } from '@/src/utils/resolveApiUrl';

export const THUMBNAIL_ASPECT_RATIO = 16 / 9;

type Props = { url: string | null; width: number; radius?: number; children?: ReactNode };

/** A placeholder shows until the image loads, and stays if it fails. */
export function VideoThumbnail({ url, width, radius = radii.thumbnail, children }: Props) {
  const { colors } = useTheme();
  const { apiBaseUrl } = useServices();
  const frameStyle = { width, borderRadius: radius, backgroundColor: colors.accentSurface };

  return (
    <View aria-hidden style={[styles.frame, frameStyle]}>
      <Icon name="film-outline" color="accentText" />
      {url ? (
        <Image
          accessibilityLabel=""
          source={resolveApiUrl(url, apiBaseUrl)}
          recyclingKey={url}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: THUMBNAIL_ASPECT_RATIO,
    overflow: 'hidden',
  },
});
