import AsyncStorage from '@react-native-async-storage/async-storage';

import { DEFAULT_SETTINGS, getLevelThreshold } from '../settingsSchema';
import { loadSettings, updateSettings, useSettings } from '../settingsStore';
import { getUserStorageKey } from '../userStorage';

const STORAGE_KEY = getUserStorageKey('ana', 'settings');

test("one user's settings do not reach the next user", async () => {
  await loadSettings('ana', {});
  await updateSettings({ highlightStyle: 'bold' });

  await loadSettings('ben', {});

  expect(useSettings.getState()).toEqual(DEFAULT_SETTINGS);
});

test('stored settings take precedence over the initial values', async () => {
  await loadSettings('ana', { targetLang: 'ja' });

  await loadSettings('ana', { targetLang: 'fr' });

  expect(useSettings.getState().targetLang).toBe('ja');
});

test('an invalid stored value falls back to its default and the others are kept', async () => {
  await AsyncStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({ desiredRetention: 2, targetLang: 'ko' }),
  );

  await loadSettings('ana', {});

  expect(useSettings.getState()).toMatchObject({ desiredRetention: 0.9, targetLang: 'ko' });
});

test('stored text that is not JSON gives the defaults', async () => {
  await AsyncStorage.setItem(STORAGE_KEY, '{"targetLang');

  await loadSettings('ana', {});

  expect(useSettings.getState()).toEqual(DEFAULT_SETTINGS);
});

test("a threshold from another framework is replaced by the language's default", () => {
  expect(getLevelThreshold({ ...DEFAULT_SETTINGS, levelThresholds: { ja: 'B2' } }, 'ja')).toBe(
    'N3',
  );
});
