import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@/dev/testing/renderScreen';
import { createTestServices } from '@/dev/testing/testServices';
import { useSettings } from '@/src/storage/settingsStore';
import { HIGHLIGHT_COLORS } from '@/src/theme';

import { LevelSettingsScreen, NativeLanguageSettingsScreen } from '../LanguageSettingsScreens';
import { ReviewSettingsScreen } from '../ReviewSettingsScreen';
import { SubscriptionScreen } from '../SubscriptionScreen';
import { SubtitleSettingsScreen } from '../SubtitleSettingsScreen';

function pressControl(role: 'button' | 'radio', name: string | RegExp) {
  return act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

test('a chosen highlight colour shows in the preview', async () => {
  await renderScreen(SubtitleSettingsScreen, { settings: { highlightStyle: 'bold' } });

  await pressControl('button', 'Change colour: Saved');
  await pressControl('radio', 'Green');

  expect(screen.getByText('mercado')).toHaveStyle({ color: HIGHLIGHT_COLORS.green });
});

test('a category that is switched off is not highlighted in the preview', async () => {
  await renderScreen(SubtitleSettingsScreen, { settings: { highlightStyle: 'bold' } });

  await act(async () => fireEvent(screen.getByLabelText('Saved'), 'valueChange', false));

  expect(screen.getByText('mercado')).not.toHaveStyle({ color: HIGHLIGHT_COLORS.yellow });
});

test('each target language keeps its own level', async () => {
  await renderScreen(LevelSettingsScreen, {
    settings: { targetLang: 'zh', levelThresholds: { es: 'C1' } },
  });

  await pressControl('radio', /HSK 2/);

  expect(useSettings.getState().levelThresholds).toEqual({ es: 'C1', zh: '2' });
});

test('the target language is not offered as the native language', async () => {
  await renderScreen(NativeLanguageSettingsScreen, { settings: { targetLang: 'zh' } });

  expect(screen.queryByText(/中文/)).toBeNull();
});

test('a Chinese script chosen for translations also applies to a Chinese interface', async () => {
  await renderScreen(NativeLanguageSettingsScreen, {
    settings: { interfaceLang: 'zh-Hans', nativeLang: 'zh-Hans' },
  });

  await pressControl('radio', /^繁體中文/);

  expect(useSettings.getState()).toMatchObject({ interfaceLang: 'zh-Hant', nativeLang: 'zh-Hant' });
});

test('a daily limit stops at its lowest step', async () => {
  await renderScreen(ReviewSettingsScreen, { settings: { newCardsPerDay: 5 } });

  await pressControl('button', 'Decrease: New cards');

  expect(useSettings.getState().newCardsPerDay).toBe(0);
  expect(screen.getByRole('button', { name: 'Decrease: New cards' })).toBeDisabled();
});

test('the retention slider stores a fraction', async () => {
  await renderScreen(ReviewSettingsScreen);

  await act(async () => fireEvent(screen.getByLabelText('Desired retention'), 'valueChange', 97));

  expect(useSettings.getState().desiredRetention).toBe(0.97);
});

test('the subscription page shows the translations used today', async () => {
  const services = createTestServices();
  services.api.account.quotas.translations.used = 6;

  await renderScreen(SubscriptionScreen, { services });

  expect(await screen.findByText('6 of 15')).toBeVisible();
});

// The library's label queries also match `aria-label`, which these native components ignore.
test.each(['Review reminder', 'Desired retention'])(
  'the native control "%s" has a name for screen readers',
  async (label) => {
    await renderScreen(ReviewSettingsScreen);

    expect(screen.getByLabelText(label)).toHaveProp('accessibilityLabel', label);
  },
);
