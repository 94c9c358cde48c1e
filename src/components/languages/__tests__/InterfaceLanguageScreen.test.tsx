import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';

import { renderScreen } from '@/dev/testing/renderScreen';
import { createTestServices } from '@/dev/testing/testServices';
import { useLearnerStore } from '@/src/data/learner';
import { reloadForLayoutDirection } from '@/src/i18n/layoutDirection';

import { InterfaceLanguageScreen } from '../InterfaceLanguageScreen';

jest.mock('@/src/i18n/layoutDirection');

/** The screen with a database that takes a turn of the event loop to reach each edit. */
function BusyScreen({ onSettingsCommit }: { onSettingsCommit: () => void }) {
  const store = useLearnerStore();
  useEffect(() => {
    const { write } = store;
    jest.spyOn(store, 'write').mockImplementation((action) =>
      write(async (transaction) => {
        await new Promise((resolve) => setImmediate(resolve));
        const result = await action(transaction);
        if (transaction.change.topics.has('settings')) onSettingsCommit();
        return result;
      }),
    );
  }, [store, onSettingsCommit]);
  return <InterfaceLanguageScreen />;
}

test('the app reloads only after the chosen language is in the database', async () => {
  const events: string[] = [];
  jest.mocked(reloadForLayoutDirection).mockImplementation(async () => void events.push('reload'));
  const onSettingsCommit = () => events.push('commit');
  const services = createTestServices();
  services.api.setOnline(false);
  await renderScreen(() => <BusyScreen onSettingsCommit={onSettingsCommit} />, { services });

  fireEvent.press(screen.getByText('العربية'));

  await waitFor(() => expect(events).toEqual(['commit', 'reload']));
});
