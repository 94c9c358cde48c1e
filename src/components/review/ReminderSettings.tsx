import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { Banner, Button, ListRow, ListSection, SwitchRow } from '@/src/components/ui';
import { useFormatters } from '@/src/i18n/useFormatters';
import { useServices } from '@/src/services/services';
import { updateSettings, useSettings } from '@/src/storage/settingsStore';
import { useTheme } from '@/src/theme';

export function ReminderSettings() {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { scheme, interfaceLang } = useTheme();
  const { notifier } = useServices();
  const isEnabled = useSettings((settings) => settings.isReminderEnabled);
  const { hour, minute } = useSettings((settings) => settings.reminderTime);
  const [isDenied, setIsDenied] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // Only the time of this date is used.
  const time = new Date(2000, 0, 1, hour, minute);

  async function toggleReminder(shouldEnable: boolean) {
    const isPermitted = shouldEnable && (await notifier.requestPermission(t('reminders.title')));
    setIsDenied(shouldEnable && !isPermitted);
    await updateSettings({ isReminderEnabled: isPermitted });
  }

  function changeTime(date: Date) {
    // Android's picker is a dialog that has just closed; the iOS one stays in the list.
    if (Platform.OS === 'android') setIsPickerOpen(false);
    void updateSettings({ reminderTime: { hour: date.getHours(), minute: date.getMinutes() } });
  }

  return (
    <>
      <ListSection title={t('reminders.title')}>
        <SwitchRow
          label={t('reminders.toggle')}
          description={t('reminders.description')}
          value={isEnabled}
          onValueChange={toggleReminder}
        />
        {isEnabled && (
          <ListRow
            label={t('reminders.time')}
            value={formatTime(time)}
            onPress={() => setIsPickerOpen(!isPickerOpen)}
          />
        )}
      </ListSection>
      {isEnabled && isPickerOpen && (
        <DateTimePicker
          testID="reminder-time-picker"
          mode="time"
          display={Platform.OS === 'ios' ? 'spinner' : 'default'}
          locale={interfaceLang}
          themeVariant={scheme === 'light' ? 'light' : 'dark'}
          value={time}
          onValueChange={(_event, date) => changeTime(date)}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
      {isDenied && (
        <>
          <Banner icon="notifications-off-outline" message={t('reminders.denied')} />
          <Button
            variant="text"
            label={t('reminders.openSettings')}
            onPress={() => void Linking.openSettings()}
          />
        </>
      )}
    </>
  );
}
