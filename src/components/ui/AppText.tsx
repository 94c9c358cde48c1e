import { Platform, Text, type TextProps } from 'react-native';

import {
  type ColorName,
  type FontWeight,
  getLineHeight,
  MAX_FONT_SCALE,
  type TextVariant,
  textVariants,
  useTheme,
} from '@/src/theme';
import { getTextDirection } from '@/src/utils/languages';

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  /** The language of the content, if it is not the interface's. Selects font and direction. */
  lang?: string;
  isCentered?: boolean;
};

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  lang,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps) {
  const { colors, getFont, interfaceLang } = useTheme();
  const { fontSize, lineHeight, weight: variantWeight } = textVariants[variant];
  const textLang = lang ?? interfaceLang;

  return (
    <Text
      accessibilityLanguage={textLang}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        getFont(weight ?? variantWeight, textLang),
        {
          color: colors[color],
          fontSize,
          lineHeight: getLineHeight(fontSize, lineHeight, textLang),
          writingDirection: getTextDirection(textLang),
        },
        // Android ignores `writingDirection` and aligns lines by the layout direction of the text.
        Platform.OS === 'android' && lang !== undefined && { direction: getTextDirection(lang) },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
