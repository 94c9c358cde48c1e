import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ErrorState, Screen, Skeleton, SkeletonGroup, TitleHeader } from '@/src/components/ui';
import { useProgress } from '@/src/data/learner';
import { useFormatters } from '@/src/i18n/useFormatters';
import { useSettings } from '@/src/storage/settingsStore';
import { radii, spacing } from '@/src/theme';

import { CardStatesCard } from './CardStatesCard';
import { ChartCard } from './ChartCard';
import { DailyBarChart } from './DailyBarChart';
import { DueForecastCard } from './DueForecastCard';
import { HeatmapCard } from './HeatmapCard';
import { StatTiles } from './StatTiles';
import { StreakCard } from './StreakCard';

const RECENT_DAY_COUNT = 14;
const SKELETON_HEIGHTS = [122, 70, 250, 170];

function ProgressContent() {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatters();
  const language = useSettings((settings) => settings.targetLang);
  const { data: progress, error, refetch } = useProgress(language);

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (progress === undefined) {
    return (
      <SkeletonGroup style={styles.skeleton}>
        {SKELETON_HEIGHTS.map((height) => (
          <Skeleton key={height} height={height} radius={radii.card} />
        ))}
      </SkeletonGroup>
    );
  }

  const { days, today, retention } = progress;
  const retentionValues =
    retention === null
      ? { value: '–', spokenValue: t('progress.noRetention') }
      : { value: formatPercent(retention) };
  const recentDays = days
    .slice(-RECENT_DAY_COUNT)
    .map(({ date, reviewCount }) => ({ date, count: reviewCount }));

  return (
    <>
      <StreakCard progress={progress} />
      <StatTiles
        stats={[
          { label: t('progress.retention'), ...retentionValues },
          { label: t('progress.words'), value: formatNumber(progress.wordCount) },
          { label: t('progress.minutesWatched'), value: formatNumber(progress.minutesWatched) },
        ]}
      />
      <HeatmapCard days={days} today={today} />
      <ChartCard title={t('progress.reviewsPerDay')} caption={t('progress.lastTwoWeeks')}>
        <DailyBarChart
          days={recentDays}
          today={today}
          emptyMessage={t('progress.noRecentReviews')}
        />
      </ChartCard>
      <DueForecastCard forecast={progress.dueForecast} />
      <CardStatesCard cardCounts={progress.cardCounts} />
    </>
  );
}

export function ProgressScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<TitleHeader title={t('progress.title')} />}>
      <ProgressContent />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
