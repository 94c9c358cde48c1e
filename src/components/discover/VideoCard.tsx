import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Touchable } from '@/src/components/ui';
import { useFormatters } from '@/src/i18n/useFormatters';
import { useSettings } from '@/src/storage/settingsStore';
import type { CatalogVideo } from '@/src/storage/shelfCache';
import { radii, spacing } from '@/src/theme';
import { formatTimestamp } from '@/src/utils/formatTimestamp';

import { VideoThumbnail } from './VideoThumbnail';

export const CARD_WIDTH = 212;
export const ROW_THUMBNAIL_WIDTH = 148;

type Props = {
  video: CatalogVideo;
  /** Puts the text beside the thumbnail, for a vertical list. */
  isRow?: boolean;
};

export function VideoCard({ video, isRow = false }: Props) {
  const { t } = useTranslation();
  const { formatDuration, formatPercent } = useFormatters();
  const navigation = useNavigation();
  const lang = useSettings((settings) => settings.targetLang);
  const { id, title, durationSec, difficulty, hasCaptions, knownShare, thumbnailUrl } = video;

  const durationMs = durationSec * 1000;
  const difficultyLabel =
    difficulty !== null && t('discover.card.difficulty', { score: Math.round(difficulty) });
  const captionsLabel = hasCaptions ? t('discover.card.captions') : t('discover.card.aiNeeded');
  const knownLabel =
    knownShare !== undefined &&
    t('discover.card.knownShare', { percent: formatPercent(knownShare) });
  const labels = [title, formatDuration(durationMs), difficultyLabel, captionsLabel, knownLabel];

  return (
    <Touchable
      testID="video-card"
      aria-label={labels.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Player', { videoId: id })}
      style={isRow ? styles.row : styles.card}
    >
      <VideoThumbnail
        url={thumbnailUrl}
        width={isRow ? ROW_THUMBNAIL_WIDTH : CARD_WIDTH}
        radius={isRow ? radii.control : radii.card}
      >
        {knownLabel && (
          <View style={styles.knownShare}>
            <Badge tone="overlay" label={knownLabel} />
          </View>
        )}
        <View style={styles.duration}>
          <Badge tone="overlay" label={formatTimestamp(durationMs)} />
        </View>
      </VideoThumbnail>
      <View style={[styles.texts, isRow && styles.rowTexts]}>
        <AppText variant="label" lang={lang} numberOfLines={2}>
          {title}
        </AppText>
        <View style={styles.badges}>
          {difficultyLabel && <Badge label={difficultyLabel} />}
          <Badge tone="neutral" label={captionsLabel} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { width: CARD_WIDTH, gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  knownShare: { position: 'absolute', top: 6, start: 6 },
  duration: { position: 'absolute', bottom: 6, end: 6 },
  texts: { gap: 6 },
  rowTexts: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
