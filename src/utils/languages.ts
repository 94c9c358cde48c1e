// prettier-ignore
export const TARGET_LANGUAGES = [
  'en', 'es', 'fr', 'de', 'ja', 'ko', 'it', 'ru', 'pt', 'zh', 'ar', 'tr', 'nl', 'pl', 'sv', 'th',
] as const;

/** Languages of the interface and of translations. Chinese has one code per script. */
// prettier-ignore
export const NATIVE_LANGUAGES = [
  'id', 'de', 'en', 'es', 'fr', 'it', 'nl', 'pl', 'pt', 'sv', 'vi', 'tr', 'ru', 'uk', 'ar', 'hi',
  'th', 'ko', 'ja', 'zh-Hans', 'zh-Hant',
] as const;

/** Languages whose subtitles can show a reading above each word. */
export const READING_AID_LANGUAGES: readonly TargetLanguage[] = ['ja', 'ko', 'zh'];

export type TargetLanguage = (typeof TARGET_LANGUAGES)[number];
export type NativeLanguage = (typeof NATIVE_LANGUAGES)[number];
export type Language = TargetLanguage | NativeLanguage;
export type TextDirection = 'ltr' | 'rtl';

export const ENDONYMS: Record<NativeLanguage, string> = {
  ar: 'العربية',
  de: 'Deutsch',
  en: 'English',
  es: 'Español',
  fr: 'Français',
  hi: 'हिन्दी',
  id: 'Bahasa Indonesia',
  it: 'Italiano',
  ja: '日本語',
  ko: '한국어',
  nl: 'Nederlands',
  pl: 'Polski',
  pt: 'Português',
  ru: 'Русский',
  sv: 'Svenska',
  th: 'ไทย',
  tr: 'Türkçe',
  uk: 'Українська',
  vi: 'Tiếng Việt',
  'zh-Hans': '简体中文',
  'zh-Hant': '繁體中文',
};

export const GREETINGS: Record<TargetLanguage, string> = {
  ar: 'مرحبا',
  de: 'Hallo',
  en: 'Hello',
  es: 'Hola',
  fr: 'Salut',
  it: 'Ciao',
  ja: 'こんにちは',
  ko: '안녕',
  nl: 'Hoi',
  pl: 'Cześć',
  pt: 'Olá',
  ru: 'Привет',
  sv: 'Hej',
  th: 'สวัสดี',
  tr: 'Merhaba',
  zh: '你好',
};

const TRADITIONAL_CHINESE_PATTERN = /^zh-(Hant|TW|HK|MO)\b/;

export function isTargetLanguage(code: string): code is TargetLanguage {
  return TARGET_LANGUAGES.some((language) => language === code);
}

export function isNativeLanguage(code: string): code is NativeLanguage {
  return NATIVE_LANGUAGES.some((language) => language === code);
}

/** Returns the language subtag of a BCP 47 tag: `zh` for `zh-Hant`. */
export function getBaseLanguage(languageTag: string): string {
  return languageTag.replace(/-.*/, '');
}

/** True for a language that is written without spaces between words. */
export function isUnspacedLanguage(languageTag: string): boolean {
  return ['ja', 'th', 'zh'].includes(getBaseLanguage(languageTag));
}

export function getTextDirection(languageTag: string): TextDirection {
  return getBaseLanguage(languageTag) === 'ar' ? 'rtl' : 'ltr';
}

/** Returns the first supported language among the device's `languageTags`, or English. */
export function matchNativeLanguage(languageTags: readonly string[]): NativeLanguage {
  const codes = languageTags.map((tag) => {
    if (getBaseLanguage(tag) !== 'zh') return getBaseLanguage(tag);
    return TRADITIONAL_CHINESE_PATTERN.test(tag) ? 'zh-Hant' : 'zh-Hans';
  });
  return codes.find(isNativeLanguage) ?? 'en';
}
