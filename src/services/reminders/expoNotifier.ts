import * as Notifications from 'expo-notifications';

import type { Notifier, Reminder } from './notifier';

const CHANNEL_ID = 'reminders';

let lastReplacement: Promise<unknown> = Promise.resolve();

async function scheduleOnly(reminders: readonly Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { time, title, body } of reminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: time,
        channelId: CHANNEL_ID,
      },
    });
  }
}

export const expoNotifier: Notifier = {
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

  async requestPermission(channelName) {
    // Android 13 and later show the prompt only once a channel exists. On iOS this does nothing.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  replaceReminders(reminders) {
    // Interleaved replacements would leave the reminders of both.
    const replacement = lastReplacement.then(() => scheduleOnly(reminders));
    lastReplacement = Promise.allSettled([replacement]);
    return replacement;
  },

  watchTaps(listener) {
    function reportTap() {
      Notifications.clearLastNotificationResponse();
      listener();
    }
    if (Notifications.getLastNotificationResponse() !== null) reportTap();
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};
