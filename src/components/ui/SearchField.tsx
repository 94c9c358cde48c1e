import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, radii, spacing, textVariants, useTheme } from '@/src/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

type Props = Omit<TextInputProps, 'style'> & {
  value: string;
  /** Also the accessible label. */
  placeholder: string;
  onChangeText: (text: string) => void;
  /** Shown in place of the clear button while the field is empty. */
  trailing?: ReactNode;
};

export function SearchField({ trailing, ...inputProps }: Props) {
  const { t } = useTranslation();
  const { colors, getFont, direction } = useTheme();

  return (
    <View style={[styles.field, { backgroundColor: colors.card }]}>
      <Icon name="search-outline" size={20} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accentGraphic}
        style={[styles.input, getFont(400), { color: colors.text, writingDirection: direction }]}
        {...inputProps}
      />
      {inputProps.value === '' ? (
        trailing
      ) : (
        <IconButton
          icon="close-circle"
          iconSize={20}
          color="textSecondary"
          label={t('common.clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    borderRadius: radii.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: spacing.sm,
    fontSize: textVariants.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
