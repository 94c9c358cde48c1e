import { expoNotifier } from '../expoNotifier';

const mockScheduledTimes: number[] = [];

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelAllScheduledNotificationsAsync: async () => mockScheduledTimes.splice(0),
  scheduleNotificationAsync: async ({ trigger }: { trigger: { date: number } }) =>
    mockScheduledTimes.push(trigger.date),
}));

function createReminders(times: number[]) {
  return times.map((time) => ({ time, title: 'Title', body: 'Body' }));
}

test('of two overlapping replacements, only the later reminders remain', async () => {
  await Promise.all([
    expoNotifier.replaceReminders(createReminders([1, 2, 3])),
    expoNotifier.replaceReminders(createReminders([4, 5])),
  ]);

  expect(mockScheduledTimes).toEqual([4, 5]);
});
