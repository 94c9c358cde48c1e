import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useReviewQueue } from '@/src/data/learner';
import { getFirstReminderTime, listReminderTimes } from '@/src/services/reminders/reminderTimes';
import { useServices } from '@/src/services/services';
import { updateSettings, useSettings } from '@/src/storage/settingsStore';

import { useCurrentTime } from './useCurrentTime';

/** Returns null if no reminder is needed, and undefined until the queue has loaded. */
function useFirstReminderTime(): number | null | undefined {
  const { clock } = useServices();
  const isEnabled = useSettings((settings) => settings.isReminderEnabled);
  const timeOfDay = useSettings((settings) => settings.reminderTime);
  const queue = useReviewQueue({ isEnabled }).data;
  const now = useCurrentTime();

  if (!isEnabled) return null;
  if (queue === undefined) return undefined;
  const dueAt = queue.dueCount > 0 ? now : queue.nextDueAt;
  return dueAt === null ? null : getFirstReminderTime(clock, Math.max(dueAt, now), timeOfDay);
}

/** Keeps the scheduled reminders in step with the review queue, and opens Review on a tap. */
export function useReminders(): void {
  const { t } = useTranslation();
  const { clock, notifier, reportError } = useServices();
  const navigation = useNavigation();
  const timeOfDay = useSettings((settings) => settings.reminderTime);
  const firstTime = useFirstReminderTime();
  const title = t('reminders.notification.title');
  const body = t('reminders.notification.body');

  useEffect(() => {
    if (firstTime === undefined) return;
    const times = firstTime === null ? [] : listReminderTimes(clock, firstTime, timeOfDay);
    notifier.replaceReminders(times.map((time) => ({ time, title, body }))).catch(reportError);
  }, [clock, notifier, reportError, firstTime, timeOfDay, title, body]);

  useEffect(() => {
    if (!firstTime) return;
    // The permission can be withdrawn in the phone's settings.
    notifier
      .hasPermission()
      .then(async (isPermitted) => {
        if (!isPermitted) await updateSettings({ isReminderEnabled: false });
      })
      .catch(reportError);
  }, [notifier, reportError, firstTime]);

  useEffect(
    () =>
      notifier.watchTaps(() => navigation.navigate('Tabs', { screen: 'Review' }, { pop: true })),
    [navigation, notifier],
  );
}
