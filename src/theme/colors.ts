import type { TargetLanguage } from '@/src/utils/languages';

import { blendColors } from './colorMath';

/** `player` is the dark, language-tinted scheme that surrounds a video in both system schemes. */
export type ColorScheme = 'light' | 'dark' | 'player';

type LanguagePalette = { accent: string; accentMuted: string; playerBackground: string };

const LANGUAGE_PALETTES: Record<TargetLanguage, LanguagePalette> = {
  ar: { accent: '#4E6E12', accentMuted: '#E6F0CF', playerBackground: '#131A08' },
  de: { accent: '#806000', accentMuted: '#F7EBC8', playerBackground: '#1C1708' },
  en: { accent: '#2F5BD3', accentMuted: '#DFE7FB', playerBackground: '#0E1426' },
  es: { accent: '#B93C26', accentMuted: '#FBE3DB', playerBackground: '#21110E' },
  fr: { accent: '#4B4FC9', accentMuted: '#E4E4FA', playerBackground: '#121228' },
  it: { accent: '#1C7341', accentMuted: '#DAF0E1', playerBackground: '#0B1B12' },
  ja: { accent: '#B82B51', accentMuted: '#FBDFE6', playerBackground: '#210D14' },
  ko: { accent: '#7444C4', accentMuted: '#EBE1FA', playerBackground: '#171026' },
  nl: { accent: '#A54D00', accentMuted: '#FCE6CF', playerBackground: '#201307' },
  pl: { accent: '#A82E78', accentMuted: '#F9DFEE', playerBackground: '#1F0D18' },
  pt: { accent: '#0B7670', accentMuted: '#D5F0ED', playerBackground: '#081B1A' },
  ru: { accent: '#1F6AA8', accentMuted: '#DAEBF8', playerBackground: '#0A1722' },
  sv: { accent: '#3F5F8A', accentMuted: '#E0E8F3', playerBackground: '#0F1620' },
  th: { accent: '#8E3BA8', accentMuted: '#F2E0F8', playerBackground: '#1B0E21' },
  tr: { accent: '#076E85', accentMuted: '#D3EEF5', playerBackground: '#07191E' },
  zh: { accent: '#B92B27', accentMuted: '#FADFDC', playerBackground: '#210D0C' },
};

const WHITE = '#FFFFFF';

const LIGHT_NEUTRALS = {
  background: '#F4F3F0',
  card: WHITE,
  fill: '#ECEBE7',
  text: '#17181C',
  textSecondary: '#5F626B',
  divider: '#E6E4DF',
  track: '#D9D7D1',
};

const DARK_NEUTRALS = {
  background: '#111214',
  card: '#1D1E22',
  fill: '#2B2C32',
  text: '#F4F3F0',
  textSecondary: '#A4A7B0',
  divider: '#2E3036',
  track: '#45474F',
};

const LIGHT_STATUS_COLORS = {
  danger: '#B3261E',
  dangerSurface: '#FADFDC',
  warning: '#755800',
  warningSurface: '#F7EBC8',
  success: '#1C7341',
  successSurface: '#DAF0E1',
  info: '#1F6AA8',
  infoSurface: '#DAEBF8',
};

const DARK_STATUS_COLORS = {
  danger: '#FFB4AB',
  dangerSurface: '#47201E',
  warning: '#F2D58A',
  warningSurface: '#3D3214',
  success: '#9FDDB4',
  successSurface: '#193826',
  info: '#A9D2F5',
  infoSurface: '#1A3248',
};

/** The colours offered for word highlights. Each reaches 4.5:1 on every player background. */
export const HIGHLIGHT_COLORS = {
  yellow: '#FFC94D',
  orange: '#FFA270',
  pink: '#FF9EC4',
  purple: '#C9B0FF',
  blue: '#7CC4FF',
  green: '#86DDA0',
} as const;

function createPlayerNeutrals(background: string): typeof DARK_NEUTRALS {
  return {
    background,
    card: blendColors(WHITE, background, 0.08),
    fill: blendColors(WHITE, background, 0.14),
    text: WHITE,
    textSecondary: blendColors(WHITE, background, 0.7),
    divider: blendColors(WHITE, background, 0.12),
    track: blendColors(WHITE, background, 0.22),
  };
}

export function createColors(scheme: ColorScheme, lang: TargetLanguage) {
  const { accent, accentMuted, playerBackground } = LANGUAGE_PALETTES[lang];
  const isLight = scheme === 'light';
  const neutrals = {
    light: LIGHT_NEUTRALS,
    dark: DARK_NEUTRALS,
    player: createPlayerNeutrals(playerBackground),
  }[scheme];

  return {
    ...neutrals,
    ...(isLight ? LIGHT_STATUS_COLORS : DARK_STATUS_COLORS),
    /** A filled area that carries `onAccent` content. For text and icons use `accentText`. */
    accent,
    onAccent: WHITE,
    accentText: isLight ? accent : accentMuted,
    /** A tinted area that carries `accentText` or `text` content. */
    accentSurface: isLight ? accentMuted : blendColors(accent, neutrals.background, 0.3),
    /** Bars, tracks and outlines, which must be visible on `card` in every scheme. */
    accentGraphic: isLight ? accent : blendColors(accent, accentMuted, 0.65),
    playerBackground,
    /** A label on a picture, and its text. */
    scrim: '#000000C2',
    onScrim: WHITE,
    backdrop: '#00000073',
  };
}

export type Colors = ReturnType<typeof createColors>;
export type ColorName = keyof Colors;
