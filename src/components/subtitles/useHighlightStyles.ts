import type { TextStyle } from 'react-native';

import type { HighlightCategory } from '@/src/storage/settingsSchema';
import { useSettings } from '@/src/storage/settingsStore';
import { getReadableTextColor, useTheme } from '@/src/theme';

/** Returns the text style of each highlight category under the learner's settings. */
export function useHighlightStyles(lang: string): Record<HighlightCategory, TextStyle> {
  const { getFont } = useTheme();
  const highlightColors = useSettings((settings) => settings.highlightColors);
  const highlightStyle = useSettings((settings) => settings.highlightStyle);

  function createStyle(color: string): TextStyle {
    if (highlightStyle === 'bold') return { color, ...getFont(800, lang) };
    if (highlightStyle === 'underline') {
      return { color, textDecorationLine: 'underline', textDecorationColor: color };
    }
    return { backgroundColor: color, color: getReadableTextColor(color) };
  }

  return {
    saved: createStyle(highlightColors.saved),
    translated: createStyle(highlightColors.translated),
    level: createStyle(highlightColors.level),
  };
}
