import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Icon, Touchable } from '@/src/components/ui';
import type { WordContext } from '@/src/data/learner';
import { radii, spacing, useTheme } from '@/src/theme';
import { formatTimestamp } from '@/src/utils/formatTimestamp';

import { ContextFrame } from './ContextFrame';

const MAX_WINDOW_HEIGHT_RATIO = 0.26;
/** On a short screen the frame shrinks to leave this much for the word, its meaning and its sentence. */
const RESERVED_HEIGHT = 480;
const MIN_HEIGHT = 88;

type Props = { context: WordContext; onWatch: () => void };

/** A full-width frame that plays the video from its sentence. */
export function WatchableFrame({ context, onWatch }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const windowHeight = useWindowDimensions().height;
  const availableHeight = Math.min(
    windowHeight * MAX_WINDOW_HEIGHT_RATIO,
    windowHeight - RESERVED_HEIGHT,
  );
  const height = Math.max(availableHeight, MIN_HEIGHT);

  return (
    <Touchable accessibilityHint={context.videoTitle} onPress={onWatch}>
      <ContextFrame context={context} style={{ height }} />
      <View style={[styles.label, { backgroundColor: colors.scrim }]}>
        <Icon name="play" size={13} color="onScrim" />
        <AppText variant="detail" weight={700} color="onScrim">
          {t('words.detail.watchAt', { time: formatTimestamp(context.timestampMs) })}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    end: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.pill,
  },
});
