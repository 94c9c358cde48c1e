import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Icon } from '@/src/components/ui';
import type { DayActivity, Progress } from '@/src/data/learner';
import { useFormatters } from '@/src/i18n/useFormatters';
import { blendColors, radii, spacing, useTheme } from '@/src/theme';

import { useFormatDay } from './useFormatDay';

function getHintKey({ currentStreak, bestStreak, week, today }: Progress) {
  if (currentStreak === 0) return bestStreak === 0 ? 'start' : 'restart';
  return week.some(({ date, isActive }) => date === today && isActive) ? null : 'keep';
}

function WeekDay({ day: { date, isActive }, isToday }: { day: DayActivity; isToday: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatDay = useFormatDay();
  const inactiveColor = blendColors(colors.playerBackground, colors.accent, 0.22);
  const backgroundColor = isActive ? colors.onAccent : inactiveColor;

  return (
    <View
      accessible
      role="img"
      aria-label={t(isActive ? 'progress.streak.activeDay' : 'progress.streak.inactiveDay', {
        day: formatDay(date, { weekday: 'long' }),
      })}
      style={[
        styles.day,
        { backgroundColor, borderColor: isToday ? colors.onAccent : backgroundColor },
      ]}
    >
      <AppText
        variant="detail"
        weight={700}
        color={isActive ? 'accent' : 'onAccent'}
        maxFontSizeMultiplier={1.3}
      >
        {formatDay(date, { weekday: 'narrow' })}
      </AppText>
    </View>
  );
}

export function StreakCard({ progress }: { progress: Progress }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { currentStreak, bestStreak, week, today } = progress;
  const hintKey = getHintKey(progress);

  return (
    <Card background="accent" style={styles.card}>
      <View
        accessible
        role="group"
        aria-label={t('progress.streak.label', { current: currentStreak, best: bestStreak })}
        style={styles.summary}
      >
        <Icon name={currentStreak > 0 ? 'flame' : 'flame-outline'} size={32} color="onAccent" />
        <AppText variant="display" color="onAccent" maxFontSizeMultiplier={1.5}>
          {formatNumber(currentStreak)}
        </AppText>
        <AppText variant="label" color="onAccent" style={styles.caption}>
          {t('progress.streak.caption', { count: currentStreak })}
        </AppText>
        <AppText variant="detail" weight={600} color="onAccent">
          {t('progress.streak.best', { days: bestStreak })}
        </AppText>
      </View>
      <View style={styles.week}>
        {week.map((day) => (
          <WeekDay key={day.date} day={day} isToday={day.date === today} />
        ))}
      </View>
      {hintKey && (
        <AppText variant="detail" weight={500} color="onAccent">
          {t(`progress.streak.${hintKey}`)}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  caption: { marginEnd: 'auto', flexShrink: 1 },
  week: { flexDirection: 'row', justifyContent: 'space-between' },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 34,
    height: 34,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
});
