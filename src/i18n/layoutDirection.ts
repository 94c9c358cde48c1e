import { reloadAppAsync } from 'expo';
import { I18nManager, Platform } from 'react-native';

import { getTextDirection, type NativeLanguage } from '@/src/utils/languages';

/** Stores the direction of `lang` for native views, which read it when the app starts. */
export function storeLayoutDirection(lang: NativeLanguage): void {
  const isRightToLeft = getTextDirection(lang) === 'rtl';
  I18nManager.allowRTL(isRightToLeft);
  I18nManager.forceRTL(isRightToLeft);
}

/**
 * Reloads the app if native views have the wrong direction for `lang`. Call it only for a user's
 * choice: on start it would loop in a host that resets the stored direction, such as Expo Go.
 */
export async function reloadForLayoutDirection(lang: NativeLanguage): Promise<void> {
  if (Platform.OS === 'web' || I18nManager.isRTL === (getTextDirection(lang) === 'rtl')) return;
  storeLayoutDirection(lang);
  await reloadAppAsync();
}
