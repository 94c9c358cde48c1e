import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { reloadForLayoutDirection } from '../layoutDirection';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

test('choosing Arabic stores the right-to-left direction and reloads', async () => {
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');

  await reloadForLayoutDirection('ar');

  expect(forceRTL).toHaveBeenCalledWith(true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('choosing a language with the current direction does not reload', async () => {
  await reloadForLayoutDirection('de');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});
