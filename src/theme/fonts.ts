import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { NotoSansArabic_400Regular } from '@expo-google-fonts/noto-sans-arabic/400Regular';
import { NotoSansArabic_700Bold } from '@expo-google-fonts/noto-sans-arabic/700Bold';
import { NotoSansJP_400Regular } from '@expo-google-fonts/noto-sans-jp/400Regular';
import { NotoSansJP_700Bold } from '@expo-google-fonts/noto-sans-jp/700Bold';
import { NotoSansThai_400Regular } from '@expo-google-fonts/noto-sans-thai/400Regular';
import { NotoSansThai_700Bold } from '@expo-google-fonts/noto-sans-thai/700Bold';
import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { loadAsync } from 'expo-font';
import type { TextStyle } from 'react-native';
import { create } from 'zustand';

import { getBaseLanguage } from '@/src/utils/languages';

import type { FontWeight } from './tokens';

/** The pseudo-language of a phonetic transcription, whose symbols Inter covers only in part. */
export const IPA = 'und-fonipa';

type Typeface = { name: string; files: Partial<Record<FontWeight, number>> };

const INTER: Typeface = {
  name: 'Inter',
  files: {
    400: Inter_400Regular,
    500: Inter_500Medium,
    600: Inter_600SemiBold,
    700: Inter_700Bold,
    800: Inter_800ExtraBold,
  },
};

/** Languages that Inter does not cover. `null` selects the system font. */
const TYPEFACES: Record<string, Typeface | null> = {
  ar: {
    name: 'NotoSansArabic',
    files: { 400: NotoSansArabic_400Regular, 700: NotoSansArabic_700Bold },
  },
  ja: { name: 'NotoSansJP', files: { 400: NotoSansJP_400Regular, 700: NotoSansJP_700Bold } },
  th: { name: 'NotoSansThai', files: { 400: NotoSansThai_400Regular, 700: NotoSansThai_700Bold } },
  und: { name: 'NotoSans', files: { 400: NotoSans_400Regular } },
  hi: null,
  ko: null,
  zh: null,
};

/** Scripts whose stacked marks are clipped at Latin line heights. */
const TALL_SCRIPT_LANGUAGES = ['ar', 'hi', 'th'];
const TALL_LINE_HEIGHT_RATIO = 1.65;

export const useLoadedTypefaces = create<readonly string[]>(() => []);

function getTypeface(lang: string): Typeface | null {
  const typeface = TYPEFACES[getBaseLanguage(lang)];
  return typeface === undefined ? INTER : typeface;
}

async function loadTypeface({ name, files }: Typeface): Promise<void> {
  if (useLoadedTypefaces.getState().includes(name)) return;
  const sources = Object.entries(files).map(([weight, file]) => [`${name}-${weight}`, file]);
  await loadAsync(Object.fromEntries(sources));
  useLoadedTypefaces.setState((names) => [...names, name], true);
}

/** Loads the typefaces of `languages`. Text whose typeface fails to load uses the system font. */
export async function loadFonts(languages: readonly string[]): Promise<void> {
  const typefaces = new Set([INTER, ...languages.map(getTypeface)]);
  await Promise.allSettled(
    [...typefaces].filter((typeface) => typeface !== null).map(loadTypeface),
  );
}

export function getFontStyle(
  weight: FontWeight,
  lang: string,
  loadedTypefaces: readonly string[],
): Pick<TextStyle, 'fontFamily' | 'fontWeight'> {
  const typeface = getTypeface(lang);
  if (typeface === null || !loadedTypefaces.includes(typeface.name)) {
    return { fontWeight: `${weight}` };
  }
  const fallbackWeight = weight >= 600 && typeface.files[700] ? 700 : 400;
  return { fontFamily: `${typeface.name}-${typeface.files[weight] ? weight : fallbackWeight}` };
}

export function getLineHeight(fontSize: number, latinLineHeight: number, lang: string): number {
  return TALL_SCRIPT_LANGUAGES.includes(getBaseLanguage(lang))
    ? Math.max(latinLineHeight, Math.round(fontSize * TALL_LINE_HEIGHT_RATIO))
    : latinLineHeight;
}
