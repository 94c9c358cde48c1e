import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { AppText, DirectionView } from '@/src/components/ui';
import type { DayActivity } from '@/src/data/learner';
import { blendColors, useTheme } from '@/src/theme';
import { type LocalDate, WEEK_DAY_COUNT } from '@/src/utils/clock';

import { getIntensity, groupDaysByWeek, MAX_INTENSITY } from './heatmapLayout';
import { useFormatDay } from './useFormatDay';

const CELL_SIZE = 18;
const MONTH_LABEL_HEIGHT = 18;

type CellProps = {
  date: LocalDate;
  intensity: number;
  isSelected: boolean;
  onSelect: (date: LocalDate) => void;
};

function HeatmapCell({ date, intensity, isSelected, onSelect }: CellProps) {
  const { colors } = useTheme();
  const backgroundColor =
    intensity === 0
      ? colors.fill
      : blendColors(colors.accentGraphic, colors.card, intensity / MAX_INTENSITY);

  return (
    <Pressable
      testID={`heatmap-${date}`}
      accessible={false}
      tabIndex={-1}
      onPress={() => onSelect(date)}
      style={[
        styles.cell,
        { backgroundColor, borderColor: isSelected ? colors.text : colors.card },
      ]}
    />
  );
}

type Props = {
  days: readonly DayActivity[];
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
};

/** A column for each week, scrolled to the latest. Screen readers get one summary of it. */
export function HeatmapGrid({ days, selectedDate, onSelect }: Props) {
  const { t } = useTranslation();
  const formatDay = useFormatDay();
  const scrollView = useRef<ScrollView>(null);
  const maxReviewCount = Math.max(...days.map(({ reviewCount }) => reviewCount));
  const reviewDayCount = days.filter(({ reviewCount }) => reviewCount > 0).length;
  const weeks = groupDaysByWeek(days);

  function renderMonthLabel(week: readonly DayActivity[], weekIndex: number) {
    const firstOfMonth = week.find(({ date }) => date.endsWith('-01'));
    if (!firstOfMonth) return null;
    const isLastWeek = weekIndex === weeks.length - 1;
    return (
      <View style={[styles.month, isLastWeek ? styles.lastMonth : styles.earlierMonth]}>
        <AppText variant="caption" weight={400} color="textSecondary" allowFontScaling={false}>
          {formatDay(firstOfMonth.date, { month: 'short' })}
        </AppText>
      </View>
    );
  }

  return (
    <DirectionView direction="ltr">
      <ScrollView
        ref={scrollView}
        horizontal
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
      >
        <View
          accessible
          role="img"
          aria-label={t('progress.heatmap.label', { days: reviewDayCount })}
          style={styles.grid}
        >
          {weeks.map((week, weekIndex) => (
            <View key={week[0]?.date} style={[styles.week, weekIndex === 0 && styles.firstWeek]}>
              {renderMonthLabel(week, weekIndex)}
              {week.map(({ date, reviewCount }) => (
                <HeatmapCell
                  key={date}
                  date={date}
                  intensity={getIntensity(reviewCount, maxReviewCount)}
                  isSelected={date === selectedDate}
                  onSelect={onSelect}
                />
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', overflow: 'hidden' },
  week: { height: MONTH_LABEL_HEIGHT + WEEK_DAY_COUNT * CELL_SIZE, paddingTop: MONTH_LABEL_HEIGHT },
  firstWeek: { justifyContent: 'flex-end' },
  month: { position: 'absolute', top: 0, width: 4 * CELL_SIZE },
  earlierMonth: { left: 1, alignItems: 'flex-start' },
  lastMonth: { right: 0, alignItems: 'flex-end' },
  cell: { width: CELL_SIZE, height: CELL_SIZE, borderWidth: 1.5, borderRadius: 5.5 },
});
