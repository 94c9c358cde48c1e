import type { Settings } from '@/src/storage/settingsSchema';
import {
  addDays,
  type Clock,
  convertWallTimeToTimestamp,
  getLocalDate,
  listDates,
  type LocalDate,
  MINUTE_MS,
} from '@/src/utils/clock';

/** After this many reminders without the app being opened, they stop. */
const REMINDER_COUNT = 14;

type TimeOfDay = Settings['reminderTime'];

function getTimeOnDate(clock: Clock, date: LocalDate, { hour, minute }: TimeOfDay): number {
  return convertWallTimeToTimestamp(clock, Date.parse(date) + (hour * 60 + minute) * MINUTE_MS);
}

/** Returns the first occurrence of `timeOfDay` that is not before `dueAt`. */
export function getFirstReminderTime(clock: Clock, dueAt: number, timeOfDay: TimeOfDay): number {
  const dueDate = getLocalDate(clock, dueAt);
  const time = getTimeOnDate(clock, dueDate, timeOfDay);
  return time >= dueAt ? time : getTimeOnDate(clock, addDays(dueDate, 1), timeOfDay);
}

/** A card stays due until it is reviewed, so every day from `firstTime` has a reminder. */
export function listReminderTimes(clock: Clock, firstTime: number, timeOfDay: TimeOfDay): number[] {
  const dates = listDates(getLocalDate(clock, firstTime), REMINDER_COUNT);
  return dates.map((date) => getTimeOnDate(clock, date, timeOfDay));
}
