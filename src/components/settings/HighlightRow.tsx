import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SwitchRow, Touchable, type TouchableProps } from '@/src/components/ui';
import type { HighlightCategory } from '@/src/storage/settingsSchema';
import { updateSettings, useSettings } from '@/src/storage/settingsStore';
import { HIGHLIGHT_COLORS, radii, spacing, useTheme } from '@/src/theme';

const COLOR_NAMES = Object.keys(HIGHLIGHT_COLORS) as (keyof typeof HIGHLIGHT_COLORS)[];

type SwatchProps = TouchableProps & { color: string; isOutlined: boolean };

function Swatch({ color, isOutlined, style, ...touchableProps }: SwatchProps) {
  const { colors } = useTheme();
  return (
    <Touchable style={[styles.swatchTarget, style]} {...touchableProps}>
      <View style={[styles.outline, { borderColor: isOutlined ? colors.text : colors.card }]}>
        <View style={[styles.swatch, { backgroundColor: color }]} />
      </View>
    </Touchable>
  );
}

type Props = { category: HighlightCategory; label: string; disabledReason?: string };

export function HighlightRow({ category, label, disabledReason }: Props) {
  const { t } = useTranslation();
  const highlightEnabled = useSettings((settings) => settings.highlightEnabled);
  const highlightColors = useSettings((settings) => settings.highlightColors);
  const [isPaletteOpen, setIsPaletteOpen] = useState(false);
  const isDisabled = disabledReason !== undefined;

  return (
    <View>
      <SwitchRow
        label={label}
        description={disabledReason}
        disabled={isDisabled}
        value={highlightEnabled[category] && !isDisabled}
        onValueChange={(isEnabled) =>
          updateSettings({ highlightEnabled: { ...highlightEnabled, [category]: isEnabled } })
        }
        leading={
          <Swatch
            aria-label={t('settings.subtitles.changeColor', { category: label })}
            aria-expanded={isPaletteOpen}
            color={highlightColors[category]}
            isOutlined={false}
            onPress={() => setIsPaletteOpen(!isPaletteOpen)}
            style={styles.currentSwatch}
          />
        }
      />
      {isPaletteOpen && (
        <View role="radiogroup" aria-label={label} style={styles.palette}>
          {COLOR_NAMES.map((name) => {
            const color = HIGHLIGHT_COLORS[name];
            const isSelected = color === highlightColors[category];
            return (
              <Swatch
                key={name}
                role="radio"
                aria-label={t(`settings.subtitles.colors.${name}`)}
                aria-checked={isSelected}
                color={color}
                isOutlined={isSelected}
                onPress={() =>
                  updateSettings({ highlightColors: { ...highlightColors, [category]: color } })
                }
              />
            );
          })}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  swatchTarget: { alignItems: 'center', justifyContent: 'center' },
  currentSwatch: { margin: -spacing.sm },
  outline: { padding: 2, borderWidth: 2, borderRadius: radii.pill },
  swatch: { width: 28, height: 28, borderRadius: radii.pill },
  palette: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.sm,
    paddingBottom: spacing.sm,
  },
});
