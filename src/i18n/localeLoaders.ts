import type { ResourceKey } from 'i18next';

import type { NativeLanguage } from '@/src/utils/languages';

import { en } from './locales/en';

/** The bundler evaluates a `require` on its first call, so only the language in use is parsed. */
export const LOCALE_LOADERS: Partial<Record<NativeLanguage, () => ResourceKey>> = {
  en: () => en,
};
