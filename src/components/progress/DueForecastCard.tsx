import { useTranslation } from 'react-i18next';

import type { DueDay } from '@/src/data/learner';

import { ChartCard } from './ChartCard';
import { DailyBarChart } from './DailyBarChart';

export function DueForecastCard({ forecast }: { forecast: readonly DueDay[] }) {
  const { t } = useTranslation();
  return (
    <ChartCard title={t('progress.forecast')} caption={t('progress.nextSevenDays')}>
      <DailyBarChart
        days={forecast.map(({ date, dueCount }) => ({ date, count: dueCount }))}
        today={forecast[0]?.date}
        emptyMessage={t('progress.noForecast')}
      />
    </ChartCard>
  );
}
