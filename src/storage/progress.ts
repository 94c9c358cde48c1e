import {
  addDays,
  type Clock,
  countDaysBetween,
  getLocalDate,
  getStartOfDate,
  getWeekdayIndex,
  listDates,
  type LocalDate,
  WEEK_DAY_COUNT,
} from '@/src/utils/clock';
import type { TargetLanguage } from '@/src/utils/languages';

import { HAS_MEANING } from './cards';
import type { LearnerStore } from './learnerStore';
import type { CardState } from './records';
import { getRow } from './sql';
import type { SqlReader } from './sqlDriver';
import { countCardsByState } from './wordQueries';

const STREAK_WATCH_SECONDS = 300;
const HEATMAP_DAY_COUNT = 365;
const RETENTION_DAY_COUNT = 30;

export type DayActivity = {
  date: LocalDate;
  reviewCount: number;
  secondsWatched: number;
  /** Whether the day counts towards a streak. */
  isActive: boolean;
};

export type DueDay = { date: LocalDate; dueCount: number };

/** Cards and due counts are those of one language; activity covers all languages. */
export type Progress = {
  today: LocalDate;
  currentStreak: number;
  bestStreak: number;
  /** Monday through Sunday of the current week. */
  week: DayActivity[];
  /** The last 365 days, ending today. */
  days: DayActivity[];
  cardCounts: Record<CardState, number>;
  wordCount: number;
  /** From 0 to 1, or null without a rating of a review card in the last 30 days. */
  retention: number | null;
  minutesWatched: number;
  /** Today and the next six days. */
  dueForecast: DueDay[];
};

async function getActivityByDate(reader: SqlReader): Promise<Map<LocalDate, DayActivity>> {
  const rows = await reader.getAll<Omit<DayActivity, 'isActive'>>(
    `SELECT date, sum(reviewCount) AS reviewCount, sum(secondsWatched) AS secondsWatched
     FROM (SELECT date, reviewCount, 0 AS secondsWatched FROM dailyReviewCounts
           UNION ALL SELECT date, 0, sum(secondsWatched) FROM watchSessions GROUP BY date)
     GROUP BY date ORDER BY date`,
  );
  return new Map(
    rows.map((row) => [
      row.date,
      { ...row, isActive: row.reviewCount > 0 || row.secondsWatched >= STREAK_WATCH_SECONDS },
    ]),
  );
}

/** `activeDates` is sorted and can extend past `today` after travel or a clock change. */
function computeStreaks(activeDates: readonly LocalDate[], today: LocalDate) {
  let currentStreak = 0;
  let bestStreak = 0;
  let runLength = 0;
  let previousDate: LocalDate | null = null;
  for (const date of activeDates) {
    runLength = previousDate && countDaysBetween(previousDate, date) === 1 ? runLength + 1 : 1;
    previousDate = date;
    bestStreak = Math.max(bestStreak, runLength);
    const runCoversYesterdayOrToday =
      countDaysBetween(date, today) <= 1 && countDaysBetween(today, date) < runLength;
    if (runCoversYesterdayOrToday) currentStreak = runLength;
  }
  return { currentStreak, bestStreak };
}

async function getRetention(reader: SqlReader, today: LocalDate): Promise<number | null> {
  const { retention } = await getRow<{ retention: number | null }>(
    reader,
    `SELECT total(recalledCount) / nullif(sum(reviewCount), 0) AS retention
     FROM dailyReviewCounts WHERE date >= ? AND cardState = 'review'`,
    [addDays(today, 1 - RETENTION_DAY_COUNT)],
  );
  return retention;
}

/** Counts the cards that become due on each day. Today includes overdue and new cards. */
export async function getDueForecast(
  reader: SqlReader,
  clock: Clock,
  language: TargetLanguage,
  dayCount: number,
): Promise<DueDay[]> {
  const forecast: DueDay[] = [];
  for (const [index, date] of listDates(getLocalDate(clock), dayCount).entries()) {
    const isToday = index === 0;
    const { dueCount } = await getRow<{ dueCount: number }>(
      reader,
      `SELECT (SELECT count(*) FROM words
               WHERE language = ?1 AND state IN ('learning', 'review', 'relearning')
                 AND dueAt >= ?2 AND dueAt < ?3 AND ${HAS_MEANING})
            + (SELECT count(*) FROM words
               WHERE ?4 AND language = ?1 AND state = 'new' AND ${HAS_MEANING}) AS dueCount`,
      [
        language,
        isToday ? 0 : getStartOfDate(clock, date),
        getStartOfDate(clock, addDays(date, 1)),
        Number(isToday),
      ],
    );
    forecast.push({ date, dueCount });
  }
  return forecast;
}

export function getProgress(store: LearnerStore, language: TargetLanguage): Promise<Progress> {
  return store.read(async (reader) => {
    const today = getLocalDate(store.clock);
    const activityByDate = await getActivityByDate(reader);
    const activities = [...activityByDate.values()];
    const activeDates = activities.filter(({ isActive }) => isActive).map(({ date }) => date);
    const secondsWatched = activities.reduce((total, day) => total + day.secondsWatched, 0);
    const cardCounts = await countCardsByState(reader, { language });

    function getDayActivity(date: LocalDate): DayActivity {
      return (
        activityByDate.get(date) ?? { date, reviewCount: 0, secondsWatched: 0, isActive: false }
      );
    }

    return {
      today,
      ...computeStreaks(activeDates, today),
      week: listDates(addDays(today, -getWeekdayIndex(today)), WEEK_DAY_COUNT).map(getDayActivity),
      days: listDates(addDays(today, 1 - HEATMAP_DAY_COUNT), HEATMAP_DAY_COUNT).map(getDayActivity),
      cardCounts,
      wordCount: Object.values(cardCounts).reduce((total, count) => total + count),
      retention: await getRetention(reader, today),
      minutesWatched: Math.floor(secondsWatched / 60),
      dueForecast: await getDueForecast(reader, store.clock, language, WEEK_DAY_COUNT),
    };
  });
}
