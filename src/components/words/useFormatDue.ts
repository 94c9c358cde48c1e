import { useTranslation } from 'react-i18next';

import type { Card } from '@/src/data/learner';
import { useCurrentTime } from '@/src/hooks/useCurrentTime';
import { useFormatters } from '@/src/i18n/useFormatters';
import { useServices } from '@/src/services/services';
import { getDueTime } from '@/src/storage/reviewQueue';
import { countDaysBetween, DAY_MS, getLocalDate } from '@/src/utils/clock';

/** Returns a function that says when a card is due. Review cards count in calendar days. */
export function useFormatDue(): (card: Card) => string {
  const { t } = useTranslation();
  const { formatTimeUntil } = useFormatters();
  const { clock } = useServices();
  const now = useCurrentTime();

  return (card) => {
    const dueTime = getDueTime(clock, card);
    if (card.state === 'new' || dueTime <= now) return t('words.dueNow');
    if (card.state !== 'review') return formatTimeUntil(dueTime - now);
    const dayCount = countDaysBetween(getLocalDate(clock, now), getLocalDate(clock, dueTime));
    return dayCount === 1 ? t('words.tomorrow') : formatTimeUntil(dayCount * DAY_MS);
  };
}
