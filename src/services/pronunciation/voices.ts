import type { TargetLanguage } from '@/src/utils/languages';

export type Voice = { identifier: string; language: string; quality: string };

/** The variety that is used when the phone has several for a language. */
const PREFERRED_LOCALES: Partial<Record<TargetLanguage, string>> = {
  de: 'de-DE',
  en: 'en-US',
  es: 'es-ES',
  fr: 'fr-FR',
  nl: 'nl-NL',
  pt: 'pt-BR',
  zh: 'zh-CN',
};

/** Voices with these Chinese locales speak Cantonese. */
const CANTONESE_LOCALE_PATTERN = /^zh-(Hant-)?(HK|MO)$/;

/** iOS lists its sound-effect voices, such as Bells and Zarvox, under this prefix. */
const NOVELTY_VOICE_PREFIX = 'com.apple.speech.synthesis.voice.';

function getLocale({ language }: Voice): string {
  return language.replace(/_/g, '-');
}

function isVoiceOfLanguage(voice: Voice, lang: TargetLanguage): boolean {
  const locale = getLocale(voice);
  return locale.split('-')[0] === lang && !CANTONESE_LOCALE_PATTERN.test(locale);
}

/** Returns the best voice of `lang`, and never a voice of another language. */
export function selectVoice(voices: readonly Voice[], lang: TargetLanguage): Voice | undefined {
  const getScore = (voice: Voice) =>
    (voice.identifier.startsWith(NOVELTY_VOICE_PREFIX) ? 0 : 4) +
    (getLocale(voice) === PREFERRED_LOCALES[lang] ? 2 : 0) +
    (voice.quality === 'Enhanced' ? 1 : 0);

  return voices
    .filter((voice) => isVoiceOfLanguage(voice, lang))
    .sort((left, right) => getScore(right) - getScore(left))[0];
}
