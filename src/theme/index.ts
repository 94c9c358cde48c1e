export { blendColors, getContrastRatio, getReadableTextColor } from './colorMath';
export { createColors, HIGHLIGHT_COLORS, type ColorName, type Colors } from './colors';
export { getLineHeight, IPA, loadFonts } from './fonts';
export { ThemeProvider, useTheme, type Theme } from './ThemeProvider';
export * from './tokens';
