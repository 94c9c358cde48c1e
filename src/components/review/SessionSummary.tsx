import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatTiles } from '@/src/components/progress/StatTiles';
import { StateView } from '@/src/components/ui';
import { useProgress, type ReviewLog, type ReviewQueue } from '@/src/data/learner';
import { useCurrentTime } from '@/src/hooks/useCurrentTime';
import { useFormatters } from '@/src/i18n/useFormatters';
import { useSettings } from '@/src/storage/settingsStore';
import { spacing } from '@/src/theme';

const AGAIN_RATING = 1;

type Props = { logs: readonly ReviewLog[]; queue: ReviewQueue };

export function SessionSummary({ logs, queue: { isLimitReached, nextDueAt } }: Props) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent, formatTimeUntil } = useFormatters();
  const language = useSettings((settings) => settings.targetLang);
  const streak = useProgress(language).data?.currentStreak;
  const now = useCurrentTime();
  const recalledCount = logs.filter(({ rating }) => rating !== AGAIN_RATING).length;

  function getMessage(): string | undefined {
    if (isLimitReached) return t('review.limitReached.message');
    if (nextDueAt === null) return undefined;
    return t('review.summary.nextCard', { timeUntil: formatTimeUntil(nextDueAt - now) });
  }

  return (
    <StateView icon="trophy-outline" title={t('review.summary.title')} message={getMessage()}>
      <View style={styles.stats}>
        <StatTiles
          stats={[
            { label: t('review.summary.answers'), value: formatNumber(logs.length) },
            {
              label: t('review.summary.remembered'),
              value: formatPercent(recalledCount / logs.length),
            },
            {
              label: t('review.summary.streak'),
              value: streak === undefined ? ' ' : formatNumber(streak),
            },
          ]}
        />
      </View>
    </StateView>
  );
}

const styles = StyleSheet.create({
  stats: { alignSelf: 'stretch', marginTop: spacing.xl, marginHorizontal: -spacing.lg },
});
