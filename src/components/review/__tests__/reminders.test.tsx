import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { reviewWord, saveWord } from '@/dev/testing/learnerData';
import { renderScreen } from '@/dev/testing/renderScreen';
import { createTestServices } from '@/dev/testing/testServices';
import { useReminders } from '@/src/hooks/useReminders';
import { useSettings } from '@/src/storage/settingsStore';

import { ReminderSettings } from '../ReminderSettings';

function ReminderScreen() {
  useReminders();
  return <ReminderSettings />;
}

async function renderReminders({
  isPermitted = true,
  isReminderEnabled = false,
  isReviewed = false,
} = {}) {
  const services = createTestServices();
  const { state, tapReminder } = services.notifier;
  state.isPermitted = isPermitted;
  const { navigation } = await renderScreen(ReminderScreen, {
    services,
    settings: { isReminderEnabled },
    async seed(store) {
      const { wordId } = await saveWord(store);
      if (isReviewed) await reviewWord(store, wordId);
    },
  });
  const expectFirstReminder = (isoTime: string) =>
    waitFor(() => expect(state.reminders[0]?.time).toBe(Date.parse(isoTime)));
  return { state, tapReminder, navigation, expectFirstReminder };
}

function toggleReminder(isOn: boolean) {
  fireEvent(screen.getByLabelText('Review reminder'), 'valueChange', isOn);
}

test('permission is requested only when reminders are turned on', async () => {
  const { state, expectFirstReminder } = await renderReminders();
  expect(state.promptCount).toBe(0);

  toggleReminder(true);

  await expectFirstReminder('2027-03-10T19:00Z');
  expect(state.promptCount).toBe(1);
});

test('a denial leaves reminders off and says why', async () => {
  const { state } = await renderReminders({ isPermitted: false });

  toggleReminder(true);

  await screen.findByText(/Notifications are turned off/);
  expect([useSettings.getState().isReminderEnabled, state.reminders]).toEqual([false, []]);
});

test('a withdrawn permission turns reminders off', async () => {
  await renderReminders({ isPermitted: false, isReminderEnabled: true });
  await waitFor(() => expect(useSettings.getState().isReminderEnabled).toBe(false));
});

test('days without a due card have no reminder', async () => {
  const { expectFirstReminder } = await renderReminders({
    isReminderEnabled: true,
    isReviewed: true,
  });
  await expectFirstReminder('2027-03-12T19:00Z');
});

test('a new time moves the reminders', async () => {
  const { expectFirstReminder } = await renderReminders({ isReminderEnabled: true });

  fireEvent.press(screen.getByText('Time'));
  fireEvent(
    screen.getByTestId('reminder-time-picker'),
    'valueChange',
    {},
    new Date(2000, 0, 1, 8, 15),
  );

  await expectFirstReminder('2027-03-11T08:15Z');
});

test('turning reminders off cancels them', async () => {
  const { state, expectFirstReminder } = await renderReminders({ isReminderEnabled: true });
  await expectFirstReminder('2027-03-10T19:00Z');

  toggleReminder(false);

  await waitFor(() => expect(state.reminders).toEqual([]));
});

test('a tap on a reminder opens Review', async () => {
  const { tapReminder, navigation } = await renderReminders({ isReminderEnabled: true });

  await act(async () => tapReminder());

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Tabs',
    params: { screen: 'Review' },
  });
});

test('a reminder that cannot be scheduled is reported', async () => {
  const services = createTestServices();
  const error = new Error('The alarm service is unavailable');
  jest.spyOn(services.notifier, 'replaceReminders').mockRejectedValue(error);

  await renderScreen(ReminderScreen, { services });

  await waitFor(() => expect(services.reportError).toHaveBeenCalledWith(error));
});
