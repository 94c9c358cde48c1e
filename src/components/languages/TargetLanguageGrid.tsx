import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Icon, Touchable } from '@/src/components/ui';
import { useFormatters } from '@/src/i18n/useFormatters';
import { createColors, radii, spacing, useTheme } from '@/src/theme';
import { GREETINGS, type TargetLanguage } from '@/src/utils/languages';

const NARROW_WINDOW_WIDTH = 360;

type TileProps = { lang: TargetLanguage; isSelected: boolean; onPress: () => void };

function LanguageTile({ lang, isSelected, onPress }: TileProps) {
  const { formatLanguage } = useFormatters();
  const colors = createColors(useTheme().scheme, lang);
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;

  return (
    <Touchable
      role="radio"
      aria-label={formatLanguage(lang)}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: isSelected ? colors.accent : colors.accentSurface }]}
    >
      <AppText
        variant={isNarrow ? 'section' : 'targetLine'}
        weight={700}
        lang={lang}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={{ color: isSelected ? colors.onAccent : colors.accentText }}
      >
        {GREETINGS[lang]}
      </AppText>
      <View style={styles.nameRow}>
        <AppText variant="smallLabel" color={isSelected ? 'onAccent' : 'text'} style={styles.name}>
          {formatLanguage(lang)}
        </AppText>
        {isSelected && <Icon name="checkmark-circle" size={20} color="onAccent" />}
      </View>
    </Touchable>
  );
}

type Props = {
  languages: readonly TargetLanguage[];
  value: TargetLanguage;
  onChange: (lang: TargetLanguage) => void;
};

export function TargetLanguageGrid({ languages, value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('settings.languages.target')} style={styles.grid}>
      {languages.map((lang) => (
        <View key={lang} style={styles.cell}>
          <LanguageTile lang={lang} isSelected={lang === value} onPress={() => onChange(lang)} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { width: '50%', padding: spacing.md / 2 },
  tile: {
    flexGrow: 1,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    minHeight: 104,
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  nameRow: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    alignItems: 'center',
    minHeight: 24,
    paddingEnd: spacing.sm,
  },
  name: { flex: 1 },
});
