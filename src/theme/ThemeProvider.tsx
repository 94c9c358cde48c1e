import { createContext, useContext, type ReactNode } from 'react';
import { useColorScheme, type TextStyle } from 'react-native';

import { useSettings } from '@/src/storage/settingsStore';
import {
  getTextDirection,
  type NativeLanguage,
  type TargetLanguage,
  type TextDirection,
} from '@/src/utils/languages';

import { createColors, type Colors, type ColorScheme } from './colors';
import { getFontStyle, useLoadedTypefaces } from './fonts';
import type { FontWeight } from './tokens';

export type Theme = {
  scheme: ColorScheme;
  colors: Colors;
  interfaceLang: NativeLanguage;
  /** The layout direction of the interface. */
  direction: TextDirection;
  /** Returns the font for text in `lang`, which defaults to the interface language. */
  getFont: (weight: FontWeight, lang?: string) => Pick<TextStyle, 'fontFamily' | 'fontWeight'>;
};

type Props = {
  /** Defaults to the system's light or dark scheme. */
  scheme?: ColorScheme;
  /** The language that gives the accent colour. Defaults to the target language. */
  accentLang?: TargetLanguage;
  children: ReactNode;
};

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({ scheme, accentLang, children }: Props) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const targetLang = useSettings((settings) => settings.targetLang);
  const interfaceLang = useSettings((settings) => settings.interfaceLang);
  const loadedTypefaces = useLoadedTypefaces();

  const theme: Theme = {
    scheme: scheme ?? systemScheme,
    colors: createColors(scheme ?? systemScheme, accentLang ?? targetLang),
    interfaceLang,
    direction: getTextDirection(interfaceLang),
    getFont: (weight, lang) => getFontStyle(weight, lang ?? interfaceLang, loadedTypefaces),
  };

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (theme === null) throw new Error('useTheme requires a ThemeProvider ancestor.');
  return theme;
}
