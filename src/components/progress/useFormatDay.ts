import { useFormatters } from '@/src/i18n/useFormatters';
import type { LocalDate } from '@/src/utils/clock';

/** Returns a formatter of calendar dates that the device's time zone cannot shift. */
export function useFormatDay(): (date: LocalDate, options: Intl.DateTimeFormatOptions) => string {
  const { formatDate } = useFormatters();
  return (date, options) => formatDate(Date.parse(date), { ...options, timeZone: 'UTC' });
}
