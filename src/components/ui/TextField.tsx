import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, radii, sizes, spacing, textVariants, useTheme } from '@/src/theme';
import { getTextDirection } from '@/src/utils/languages';

import { AppText } from './AppText';
import { ErrorText } from './ErrorText';

type Props = TextInputProps & {
  label: string;
  error?: string;
  /** The language of the content, if it is not the interface's. */
  lang?: string;
  ref?: Ref<TextInput>;
};

export function TextField({ label, error, lang, style, onFocus, onBlur, ...inputProps }: Props) {
  const { colors, getFont, interfaceLang } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.text : colors.divider;

  return (
    <View style={styles.field}>
      <AppText variant="smallLabel" color="textSecondary">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        accessibilityHint={error}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accentGraphic}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          getFont(400, lang),
          {
            color: colors.text,
            backgroundColor: colors.card,
            borderColor: error ? colors.danger : validBorderColor,
            writingDirection: getTextDirection(lang ?? interfaceLang),
          },
          style,
        ]}
        {...inputProps}
      />
      {error !== undefined && <ErrorText message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderRadius: radii.card,
    fontSize: textVariants.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
