import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, TitleHeader, Touchable } from '@/src/components/ui';
import { useProgress } from '@/src/data/learner';
import { useFormatters } from '@/src/i18n/useFormatters';
import { useSettings } from '@/src/storage/settingsStore';
import { radii, spacing, useTheme, type ColorName } from '@/src/theme';

type HeaderChipProps = {
  label: string;
  background: ColorName;
  onPress: () => void;
  children: ReactNode;
};

function HeaderChip({ label, background, onPress, children }: HeaderChipProps) {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, { backgroundColor: colors[background] }]}>{children}</View>
    </Touchable>
  );
}

export function DiscoverHeader() {
  const { t } = useTranslation();
  const { formatLanguage, formatNumber } = useFormatters();
  const navigation = useNavigation();
  const targetLang = useSettings((settings) => settings.targetLang);
  const language = formatLanguage(targetLang);
  const streak = useProgress(targetLang).data?.currentStreak ?? 0;

  const chips = (
    <>
      <HeaderChip
        label={t('discover.switchLanguage', { language })}
        background="accentSurface"
        onPress={() => navigation.navigate('TargetLanguageSettings')}
      >
        <AppText variant="smallLabel" color="accentText">
          {language}
        </AppText>
        <Icon name="chevron-down" size={14} color="accentText" />
      </HeaderChip>
      <HeaderChip
        label={t('discover.streak', { count: streak })}
        background="card"
        onPress={() => navigation.navigate('Tabs', { screen: 'Progress' })}
      >
        <Icon name={streak > 0 ? 'flame' : 'flame-outline'} size={16} />
        <AppText variant="smallLabel">{formatNumber(streak)}</AppText>
      </HeaderChip>
    </>
  );

  return <TitleHeader title={t('discover.title')} trailing={chips} />;
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
});
