import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DueForecastCard } from '@/src/components/progress/DueForecastCard';
import { StatTiles } from '@/src/components/progress/StatTiles';
import {
  Button,
  ErrorState,
  Screen,
  Skeleton,
  SkeletonGroup,
  TitleHeader,
} from '@/src/components/ui';
import { SyncStatusRow } from '@/src/components/words/SyncStatusRow';
import { useDueForecast, useReviewQueue } from '@/src/data/learner';
import { useFormatters } from '@/src/i18n/useFormatters';
import { useSettings } from '@/src/storage/settingsStore';
import { radii, spacing } from '@/src/theme';

import { DueCardStack } from './DueCardStack';
import { EmptyQueueState } from './EmptyQueueState';

const FORECAST_DAY_COUNT = 7;
const DUE_STATES = ['new', 'learning', 'review'] as const;

function ReviewOverview() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const language = useSettings((settings) => settings.targetLang);
  const { data: queue, error, refetch } = useReviewQueue();
  const forecast = useDueForecast(language, FORECAST_DAY_COUNT).data;

  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (queue === undefined) {
    return (
      <SkeletonGroup style={styles.skeleton}>
        <Skeleton height={230} radius={radii.sheet} />
        <Skeleton height={72} radius={radii.card} />
      </SkeletonGroup>
    );
  }

  return (
    <>
      {queue.dueCount === 0 ? (
        <EmptyQueueState queue={queue} />
      ) : (
        <>
          <DueCardStack dueCount={queue.dueCount} />
          <StatTiles
            stats={DUE_STATES.map((state) => ({
              label: t(`words.states.${state}`),
              value: formatNumber(queue.dueCounts[state]),
            }))}
          />
        </>
      )}
      {queue.hasCards && forecast && <DueForecastCard forecast={forecast} />}
    </>
  );
}

export function ReviewScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dueCount = useReviewQueue().data?.dueCount ?? 0;

  const startButton = (
    <Button label={t('review.start')} onPress={() => navigation.navigate('ReviewSession')} />
  );

  return (
    <Screen header={<TitleHeader title={t('review.title')} />} footer={dueCount > 0 && startButton}>
      <SyncStatusRow />
      <ReviewOverview />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
