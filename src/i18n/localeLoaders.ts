import type { ResourceKey } from 'i18next';

import type { NativeLanguage } from '@/src/utils/languages';

import { en } from './locales/en';

/** The bundler evaluates a `require` on its first call, so only the language in use is parsed. */
export const LOCALE_LOADERS: Record<NativeLanguage, () => ResourceKey> = {
  en: () => en,
  es: () => require('./locales/es.json'),
  fr: () => require('./locales/fr.json'),
  de: () => require('./locales/de.json'),
  it: () => require('./locales/it.json'),
  pt: () => require('./locales/pt.json'),
  ru: () => require('./locales/ru.json'),
  ja: () => require('./locales/ja.json'),
  ko: () => require('./locales/ko.json'),
  'zh-Hans': () => require('./locales/zh-Hans.json'),
  'zh-Hant': () => require('./locales/zh-Hant.json'),
  ar: () => require('./locales/ar.json'),
  tr: () => require('./locales/tr.json'),
  nl: () => require('./locales/nl.json'),
  pl: () => require('./locales/pl.json'),
  sv: () => require('./locales/sv.json'),
  th: () => require('./locales/th.json'),
  uk: () => require('./locales/uk.json'),
  vi: () => require('./locales/vi.json'),
  id: () => require('./locales/id.json'),
  hi: () => require('./locales/hi.json'),
};
