import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable, type IconName } from '@/src/components/ui';
import { radii, spacing, useTheme } from '@/src/theme';

type Props = { icon: IconName; label: string; disabled?: boolean; onPress: () => void };

/** A small, quiet button that stands in for a line or floats over the transcript. */
export function HintButton({ icon, label, disabled, onPress }: Props) {
  const { colors } = useTheme();
  return (
    <Touchable disabled={disabled} onPress={onPress} style={styles.target}>
      <View style={[styles.pill, { backgroundColor: colors.fill }]}>
        <Icon name={icon} size={15} color="accentText" />
        <AppText variant="detail" weight={600} isCentered style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: 'center', justifyContent: 'center', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
});
