/** The code point of zero in each digit set that a supported language's keyboard can type. */
const ZERO_CODE_POINTS = [
  0x0030, // ASCII
  0x0660, // Arabic-Indic
  0x06f0, // Extended Arabic-Indic
  0x0966, // Devanagari
  0x0e50, // Thai
  0xff10, // Fullwidth
];

/** Returns the digits of `text` as ASCII, without any other character. */
export function extractDigits(text: string): string {
  return [...text]
    .flatMap((character) => ZERO_CODE_POINTS.map((zero) => character.charCodeAt(0) - zero))
    .filter((value) => value >= 0 && value <= 9)
    .join('');
}
