import { createTestClock } from '@/dev/testing/testClock';

import { getFirstReminderTime, listReminderTimes } from '../reminderTimes';

const EVENING = { hour: 19, minute: 30 };
const clock = createTestClock('2027-03-26T12:00:00Z', 'Europe/Berlin');

test.each([
  [
    'before the chosen time is announced that day',
    '2027-03-26T09:00+01:00',
    '2027-03-26T19:30+01:00',
  ],
  [
    'after the chosen time is announced the next day',
    '2027-03-26T19:31+01:00',
    '2027-03-27T19:30+01:00',
  ],
])('a card that becomes due %s', (_title, dueAt, expected) => {
  expect(getFirstReminderTime(clock, Date.parse(dueAt), EVENING)).toBe(Date.parse(expected));
});

test('reminders keep their local time when daylight saving time starts', () => {
  const times = listReminderTimes(clock, Date.parse('2027-03-27T19:30+01:00'), EVENING);
  expect(times.slice(0, 2)).toEqual(
    ['2027-03-27T19:30+01:00', '2027-03-28T19:30+02:00'].map(Date.parse),
  );
});
