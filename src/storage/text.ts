/** The server's limits. It counts code points, so text within them in UTF-16 units is accepted. */
export const MAX_TEXT_LENGTHS = {
  lemma: 500,
  meaning: 2000,
  sentence: 5000,
  note: 5000,
  title: 500,
  phonetic: 1000,
  url: 2000,
} as const;

/** NUL and unpaired surrogates, which PostgreSQL cannot store. */
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/gu;
const IGNORED_MARK = /[\u0300-\u036f\u064b-\u065f\u0670]/g;

export class TextTooLongError extends Error {
  override name = 'TextTooLongError';
}

/** Returns `text` in a form that the server accepts, with every offset unchanged. */
export function validateText(text: string, field: keyof typeof MAX_TEXT_LENGTHS): string {
  const maxLength = MAX_TEXT_LENGTHS[field];
  if (text.length > maxLength) {
    throw new TextTooLongError(`${field} has length ${text.length}; the maximum is ${maxLength}`);
  }
  return text.replace(UNSTORABLE_CHARACTER, '\ufffd');
}

/** Like `validateText`, for provider text that the learner cannot shorten. */
export function truncateText(text: string, field: keyof typeof MAX_TEXT_LENGTHS): string {
  return validateText(text.slice(0, MAX_TEXT_LENGTHS[field]), field);
}

/** Removes case, accents and Arabic vowel marks. Japanese and Thai marks are significant. */
export function foldSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARK, '')
    .normalize('NFC')
    .replace(/ı/g, 'i')
    .replace(/ł/g, 'l')
    .replace(/ß/g, 'ss')
    .replace(/’/g, "'");
}
