import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/src/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export type ListRowProps = {
  label: string;
  labelLang?: string;
  description?: string;
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; `null` removes it. */
  trailing?: ReactNode;
  /** Makes the row one choice of a single-choice list. */
  isSelected?: boolean;
  isDestructive?: boolean;
  onPress?: () => void;
};

export function ListRow({
  label,
  labelLang,
  description,
  value,
  icon,
  leading,
  trailing,
  isSelected,
  isDestructive = false,
  onPress,
}: ListRowProps) {
  const isChoice = isSelected !== undefined;
  const hasChevron = onPress !== undefined && trailing === undefined && !isChoice;

  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'accentText'} />}
      {leading}
      <View style={styles.texts}>
        <AppText
          lang={labelLang}
          weight={isSelected ? 600 : 400}
          color={isDestructive ? 'danger' : 'text'}
        >
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="detail" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText color="textSecondary" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {isSelected && <Icon name="checkmark-circle" size={24} color="accentText" />}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  );

  if (onPress === undefined) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, alignItems: 'flex-start', paddingVertical: 2 },
  value: { maxWidth: '45%' },
});
