import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText, IconButton } from '@/src/components/ui';
import type { DayActivity } from '@/src/data/learner';
import { radii, spacing, useTheme } from '@/src/theme';
import type { LocalDate } from '@/src/utils/clock';

import { ChartCard } from './ChartCard';
import { HeatmapGrid } from './HeatmapGrid';
import { useFormatDay } from './useFormatDay';

type Props = { days: readonly DayActivity[]; today: LocalDate };

/** The year's reviews. A day is selected by its cell, or by the full-size buttons below. */
export function HeatmapCard({ days, today }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatDay = useFormatDay();
  const [tappedDate, setTappedDate] = useState<LocalDate>();
  const selectedDate = tappedDate ?? today;
  const selectedIndex = Math.max(
    0,
    days.findIndex(({ date }) => date === selectedDate),
  );
  const selectedDay = days[selectedIndex];
  const totalCount = days.reduce((total, { reviewCount }) => total + reviewCount, 0);

  function describeDay({ date, reviewCount, secondsWatched }: DayActivity) {
    const reviews = t('progress.reviews', { count: reviewCount });
    const minuteCount = Math.floor(secondsWatched / 60);
    const watching = t('progress.heatmap.watched', { count: minuteCount });
    return {
      title: formatDay(date, { weekday: 'short', year: 'numeric', month: 'short', day: 'numeric' }),
      activity: minuteCount > 0 ? `${reviews} · ${watching}` : reviews,
    };
  }

  function renderStepButton(direction: 'back' | 'forward', label: string, day?: DayActivity) {
    function selectDay() {
      if (!day) return;
      setTappedDate(day.date);
      const { title, activity } = describeDay(day);
      AccessibilityInfo.announceForAccessibility(`${title}. ${activity}`);
    }
    return (
      <IconButton
        icon={`chevron-${direction}`}
        iconSize={18}
        label={label}
        disabled={!day}
        onPress={selectDay}
      />
    );
  }

  if (!selectedDay) return null;
  const { title, activity } = describeDay(selectedDay);

  return (
    <ChartCard
      title={t('progress.reviews', { count: totalCount })}
      caption={t('progress.heatmap.period')}
    >
      <HeatmapGrid days={days} selectedDate={selectedDay.date} onSelect={setTappedDate} />
      <View style={[styles.stepper, { backgroundColor: colors.background }]}>
        {renderStepButton('back', t('progress.heatmap.previousDay'), days[selectedIndex - 1])}
        <View accessible testID="heatmap-selection" style={styles.selection}>
          <AppText variant="detail" weight={600} isCentered>
            {title}
          </AppText>
          <AppText variant="caption" weight={400} color="textSecondary" isCentered>
            {activity}
          </AppText>
        </View>
        {renderStepButton('forward', t('progress.heatmap.nextDay'), days[selectedIndex + 1])}
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.control },
  selection: { flex: 1, paddingVertical: spacing.xs },
});
