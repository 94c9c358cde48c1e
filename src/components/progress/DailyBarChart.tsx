import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { AppText, DirectionView } from '@/src/components/ui';
import { useFormatters } from '@/src/i18n/useFormatters';
import { blendColors, useTheme } from '@/src/theme';
import type { LocalDate } from '@/src/utils/clock';

import { useFormatDay } from './useFormatDay';

const BAR_AREA_HEIGHT = 92;
const BAR_WIDTH_RATIO = 0.7;
/** Leaves room for the count above the tallest bar. */
const HEADROOM_RATIO = 1.1;
/** A day with a count of 0 still shows a stub. */
const MIN_BAR_RATIO = 0.04;

type Props = {
  days: readonly { date: LocalDate; count: number }[];
  today: LocalDate | undefined;
  /** Replaces the chart when every count is 0. */
  emptyMessage: string;
};

/** A bar for each day. Screen readers get the days and counts as one label. */
export function DailyBarChart({ days, today, emptyMessage }: Props) {
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const formatDay = useFormatDay();
  const [width, setWidth] = useState(0);
  const maxCount = Math.max(...days.map(({ count }) => count));

  if (maxCount === 0) {
    return (
      <AppText variant="smallLabel" weight={400} color="textSecondary">
        {emptyMessage}
      </AppText>
    );
  }

  const columnWidth = width / days.length;
  const gap = columnWidth * (1 - BAR_WIDTH_RATIO);
  const mutedColor = blendColors(colors.accentGraphic, colors.card, 0.3);
  const bars = days.map(({ date, count }) => ({
    value: Math.max(count, maxCount * MIN_BAR_RATIO),
    frontColor: date === today ? colors.accentGraphic : mutedColor,
    topLabelComponent: () =>
      count > 0 && (
        <AppText
          variant="caption"
          color="textSecondary"
          allowFontScaling={false}
          isCentered
          style={[styles.count, { width: columnWidth * 2 }]}
        >
          {formatNumber(count)}
        </AppText>
      ),
  }));
  const description = days
    .map(
      ({ date, count }) =>
        `${formatDay(date, { month: 'long', day: 'numeric' })}: ${formatNumber(count)}`,
    )
    .join('; ');

  return (
    <DirectionView
      accessible
      role="img"
      aria-label={description}
      direction="ltr"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View aria-hidden style={[styles.bars, { paddingLeft: gap / 2 }]}>
        {width > 0 && (
          <BarChart
            data={bars}
            width={width}
            height={BAR_AREA_HEIGHT}
            maxValue={maxCount * HEADROOM_RATIO}
            barWidth={columnWidth - gap}
            barBorderRadius={4}
            spacing={gap}
            initialSpacing={0}
            endSpacing={0}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            xAxisLabelsHeight={0}
            hideAxesAndRules
            disablePress
            disableScroll
          />
        )}
      </View>
      <View aria-hidden style={styles.labels}>
        {days.map(({ date }) => (
          <AppText
            key={date}
            variant="caption"
            weight={date === today ? 700 : 400}
            color={date === today ? 'text' : 'textSecondary'}
            maxFontSizeMultiplier={1.3}
            isCentered
            style={styles.label}
          >
            {formatDay(date, { weekday: 'narrow' })}
          </AppText>
        ))}
      </View>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  bars: { height: BAR_AREA_HEIGHT + 14, overflow: 'hidden' },
  count: { fontSize: 10, lineHeight: 14 },
  labels: { flexDirection: 'row' },
  label: { flex: 1 },
});
