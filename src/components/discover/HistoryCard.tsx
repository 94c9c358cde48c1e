import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, ProgressBar, Touchable } from '@/src/components/ui';
import type { VideoHistoryEntry } from '@/src/data/learner';
import { radii, spacing, useTheme } from '@/src/theme';

import { VideoThumbnail } from './VideoThumbnail';

const THUMBNAIL_WIDTH = 104;

type Props = {
  entry: VideoHistoryEntry;
  caption: string;
  /** Part of the card's touch target. */
  decoration?: ReactNode;
  /** A control of its own. */
  action?: ReactNode;
};

/** A watched video. The Player resumes it at the stored position. */
export function HistoryCard({ entry, caption, decoration, action }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { videoId, language, title, thumbnailUrl, positionMs, durationMs } = entry;

  return (
    <View style={[styles.card, { backgroundColor: colors.card }]}>
      <Touchable
        aria-label={`${caption}, ${title}`}
        onPress={() => navigation.navigate('Player', { videoId })}
        style={styles.video}
      >
        <VideoThumbnail url={thumbnailUrl} width={THUMBNAIL_WIDTH} />
        <View style={styles.texts}>
          <AppText variant="caption" weight={600} color="accentText">
            {caption}
          </AppText>
          <AppText variant="label" lang={language} numberOfLines={1}>
            {title}
          </AppText>
          {positionMs > 0 && durationMs > 0 && (
            <ProgressBar
              progress={positionMs / durationMs}
              label={t('discover.watched')}
              height={4}
              style={styles.progress}
            />
          )}
        </View>
        {decoration}
      </Touchable>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.card },
  video: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
  texts: { flex: 1, gap: 2 },
  progress: { marginTop: spacing.xs },
});
