import { Text, type TextProps } from 'react-native';

import {
  getLineHeight,
  textVariants,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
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
      maxFontSizeMultiplier={2}
      style={[
        getFont(weight ?? variantWeight, textLang),
        {
          color: colors[color],
          fontSize,
          lineHeight: getLineHeight(fontSize, lineHeight, textLang),
          writingDirection: getTextDirection(textLang),
        },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
