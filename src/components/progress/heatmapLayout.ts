import type { DayActivity } from '@/src/storage/progress';
import { getWeekdayIndex } from '@/src/utils/clock';

export const MAX_INTENSITY = 4;

/** Splits consecutive days into weeks that start on Monday. The first and last can be partial. */
export function groupDaysByWeek(days: readonly DayActivity[]): DayActivity[][] {
  const weeks: DayActivity[][] = [];
  for (const day of days) {
    const currentWeek = weeks[weeks.length - 1];
    if (currentWeek && getWeekdayIndex(day.date) > 0) currentWeek.push(day);
    else weeks.push([day]);
  }
  return weeks;
}

/** Returns 0 to `MAX_INTENSITY`. The square root keeps one long session from fading the rest. */
export function getIntensity(reviewCount: number, maxReviewCount: number): number {
  return reviewCount === 0 ? 0 : Math.ceil(MAX_INTENSITY * Math.sqrt(reviewCount / maxReviewCount));
}
