import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Icon, Skeleton, SkeletonGroup, Touchable } from '@/src/components/ui';
import { useSettings } from '@/src/storage/settingsStore';
import { getLineHeight, MAX_FONT_SCALE, radii, spacing, textVariants, useTheme } from '@/src/theme';

/** The label, the meaning and two lines of the note. */
const LINE_VARIANTS = ['caption', 'section', 'detail', 'detail'] as const;
const VERTICAL_PADDING = 7;
const MAX_LARGE_MEANING_LENGTH = 28;

function useCardHeight(lang: string): number {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const textHeight = LINE_VARIANTS.map((variant) => textVariants[variant]).reduce(
    (sum, { fontSize, lineHeight }) => sum + getLineHeight(fontSize, lineHeight, lang),
    0,
  );
  return textHeight * fontScale + 2 * VERTICAL_PADDING;
}

type Props = {
  label: string;
  /** Undefined while it loads. */
  meaning: string | undefined;
  note?: string;
  isChosen?: boolean;
  onChoose?: () => void;
};

/** Its height is the same before and after the meaning arrives. A press reveals truncated text. */
export function MeaningCard({ label, meaning, note, isChosen = false, onChoose }: Props) {
  const { colors } = useTheme();
  const nativeLang = useSettings((settings) => settings.nativeLang);
  const height = useCardHeight(nativeLang);
  const [isExpanded, setIsExpanded] = useState(false);
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.accentSurface },
    isExpanded ? { minHeight: height } : { height },
  ];
  const heading = (
    <AppText variant="caption" weight={600} color="accentText" numberOfLines={1}>
      {label}
    </AppText>
  );

  if (meaning === undefined) {
    const skeletonStyle = [styles.skeleton, { backgroundColor: colors.card }];
    return (
      <View style={cardStyle}>
        <View style={styles.texts}>
          {heading}
          <SkeletonGroup style={styles.skeletons}>
            <Skeleton width="45%" height={20} style={skeletonStyle} />
            <Skeleton width="75%" height={12} style={skeletonStyle} />
          </SkeletonGroup>
        </View>
      </View>
    );
  }

  const isLarge = meaning.length <= MAX_LARGE_MEANING_LENGTH;
  return (
    <Touchable
      testID="meaning-card"
      role={onChoose ? 'radio' : 'button'}
      aria-checked={onChoose && isChosen}
      aria-live="polite"
      onPress={() => {
        setIsExpanded(true);
        onChoose?.();
      }}
      style={cardStyle}
    >
      <View style={styles.texts}>
        {heading}
        <AppText
          variant={isLarge ? 'section' : 'label'}
          lang={nativeLang}
          numberOfLines={isExpanded ? undefined : note ? 1 : 2}
          style={styles.text}
        >
          {meaning}
        </AppText>
        {note ? (
          <AppText
            variant="detail"
            lang={nativeLang}
            numberOfLines={isExpanded ? undefined : 2}
            style={styles.text}
          >
            {note}
          </AppText>
        ) : null}
      </View>
      {isChosen && <Icon name="checkmark-circle" size={20} color="accentText" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: VERTICAL_PADDING,
    borderRadius: radii.card,
  },
  texts: { flex: 1, alignItems: 'flex-start' },
  text: { maxWidth: '100%' },
  skeletons: { alignSelf: 'stretch' },
  skeleton: { marginTop: 6 },
});
