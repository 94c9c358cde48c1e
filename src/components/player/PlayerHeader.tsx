import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton } from '@/src/components/ui';
import type { VideoTracks } from '@/src/data/tracks';
import { sizes, spacing } from '@/src/theme';

import { HEADER_HEIGHT } from './playerLayout';

type Props = { tracks: VideoTracks | undefined; onOptionsPress?: () => void };

/** Its height is fixed, because the sheets' heights are computed from it. */
export function PlayerHeader({ tracks, onOptionsPress }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { video, target } = tracks ?? {};

  const originLabel =
    (target?.origin === 'ai_transcribed' && t('player.origin.ai')) ||
    (target?.isAutomatic && t('player.origin.automatic'));

  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-down"
        label={t('player.close')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titles}>
        {!!video?.title && (
          <AppText
            role="heading"
            variant="label"
            lang={video.lang ?? undefined}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            isCentered
          >
            {video.title}
          </AppText>
        )}
        {!!originLabel && (
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            isCentered
          >
            {originLabel}
          </AppText>
        )}
      </View>
      <View style={styles.trailing}>
        {onOptionsPress && (
          <IconButton
            icon="options-outline"
            label={t('player.options.title')}
            onPress={onOptionsPress}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    height: HEADER_HEIGHT,
    paddingHorizontal: spacing.sm,
  },
  titles: { flex: 1 },
  trailing: { width: sizes.touchTarget },
});
