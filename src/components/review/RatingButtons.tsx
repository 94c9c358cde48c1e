import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Touchable } from '@/src/components/ui';
import type { Rating, RatingPreview } from '@/src/data/learner';
import { useFormatters } from '@/src/i18n/useFormatters';
import { radii, spacing, useTheme } from '@/src/theme';

export const RATING_BUTTON_HEIGHT = 64;

/** From this text scale on, the buttons form two rows. */
const TWO_ROW_FONT_SCALE = 1.4;

const RATING_STYLES = {
  1: { name: 'again', tone: 'danger', impact: ImpactFeedbackStyle.Heavy },
  2: { name: 'hard', tone: 'warning', impact: ImpactFeedbackStyle.Medium },
  3: { name: 'good', tone: 'success', impact: ImpactFeedbackStyle.Light },
  4: { name: 'easy', tone: 'info', impact: ImpactFeedbackStyle.Soft },
} as const;

type Props = { previews: readonly RatingPreview[]; onRate: (rating: Rating) => void };

export function RatingButtons({ previews, onRate }: Props) {
  const { t } = useTranslation();
  const { formatShortDuration, formatTimeUntil } = useFormatters();
  const { colors } = useTheme();
  const hasTwoRows = useWindowDimensions().fontScale >= TWO_ROW_FONT_SCALE;

  return (
    <View style={styles.row}>
      {previews.map(({ rating, intervalMs }) => {
        const { name, tone, impact } = RATING_STYLES[rating];
        const label = t(`review.ratings.${name}`);
        return (
          <Touchable
            key={rating}
            aria-label={t('review.ratingLabel', {
              rating: label,
              timeUntil: formatTimeUntil(intervalMs),
            })}
            onPress={() => {
              void impactAsync(impact);
              onRate(rating);
            }}
            style={[
              styles.button,
              { flexBasis: hasTwoRows ? '40%' : 0, backgroundColor: colors[`${tone}Surface`] },
            ]}
          >
            <AppText
              variant="label"
              weight={700}
              color={tone}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {label}
            </AppText>
            <AppText variant="detail" weight={500} color={tone} isCentered>
              {formatShortDuration(intervalMs)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: RATING_BUTTON_HEIGHT,
    padding: 2,
    borderRadius: radii.card,
  },
});
