// Hermes has no Intl.PluralRules, without which i18next applies English rules to every language.
import 'intl-pluralrules';

import { createInstance, type BackendModule } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { useSettings } from '@/src/storage/settingsStore';
import { isNativeLanguage } from '@/src/utils/languages';

import { LOCALE_LOADERS } from './localeLoaders';

const bundledLocales: BackendModule = {
  type: 'backend',
  init: () => undefined,
  read: (lang, _namespace, callback) =>
    callback(null, isNativeLanguage(lang) ? LOCALE_LOADERS[lang]() : {}),
};

export const i18n = createInstance();

void i18n
  .use(bundledLocales)
  .use(initReactI18next)
  .init({
    lng: useSettings.getState().interfaceLang,
    fallbackLng: 'en',
    load: 'currentOnly',
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would corrupt them.
    interpolation: { escapeValue: false },
    react: { useSuspense: false },
  });

useSettings.subscribe(({ interfaceLang }) => {
  if (interfaceLang !== i18n.language) void i18n.changeLanguage(interfaceLang);
});
