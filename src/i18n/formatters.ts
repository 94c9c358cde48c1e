import type { TFunction } from 'i18next';

import { DAY_MS, MINUTE_MS } from '@/src/utils/clock';
import type { Language } from '@/src/utils/languages';

const HOUR_MS = 60 * MINUTE_MS;

/** A unit applies while the rounded count is below its `limit`; longer durations use years. */
const DURATION_UNITS = [
  { unit: 'minute', unitMs: MINUTE_MS, limit: 60 },
  { unit: 'hour', unitMs: HOUR_MS, limit: 24 },
  { unit: 'day', unitMs: DAY_MS, limit: 60 },
  { unit: 'month', unitMs: 30.44 * DAY_MS, limit: 24 },
] as const;

const YEAR_MS = 365.25 * DAY_MS;

function roundDuration(durationMs: number) {
  for (const { unit, unitMs, limit } of DURATION_UNITS) {
    const count = Math.max(1, Math.round(durationMs / unitMs));
    if (count < limit) return { unit, count };
  }
  return { unit: 'year', count: Math.round(durationMs / YEAR_MS) } as const;
}

export function createFormatters(t: TFunction, locale: string) {
  const numberFormat = new Intl.NumberFormat(locale);
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });

  return {
    /** `1,284` */
    formatNumber: (value: number) => numberFormat.format(value),
    /** `91%` for 0.91 */
    formatPercent: (fraction: number) => percentFormat.format(fraction),
    formatPrice: (amount: number, currency: string) =>
      new Intl.NumberFormat(locale, { style: 'currency', currency }).format(amount),
    /** `Jan 11, 2027`, or the fields that `options` names. */
    formatDate: (
      date: Date | number,
      options: Intl.DateTimeFormatOptions = { year: 'numeric', month: 'short', day: 'numeric' },
    ) => new Intl.DateTimeFormat(locale, options).format(date),
    /** `7:00 PM` */
    formatTime: (date: Date | number) =>
      new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' }).format(date),
    /** `10 minutes`, `4 days` */
    formatDuration: (durationMs: number) => {
      const { unit, count } = roundDuration(durationMs);
      return t(`common.duration.${unit}`, { count });
    },
    /** `10 min`, `4 d` */
    formatShortDuration: (durationMs: number) => {
      const { unit, count } = roundDuration(durationMs);
      return t(`common.shortDuration.${unit}`, { value: numberFormat.format(count) });
    },
    /** `in 10 minutes`, `in 4 days` */
    formatTimeUntil: (durationMs: number) => {
      const { unit, count } = roundDuration(durationMs);
      return t(`common.future.${unit}`, { count });
    },
    /** The name of `lang` in the interface language. */
    formatLanguage: (lang: Language) => t(`common.languages.${lang}`),
  };
}
