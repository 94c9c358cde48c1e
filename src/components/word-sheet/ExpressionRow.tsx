import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable } from '@/src/components/ui';
import type { Schemas } from '@/src/data/apiClient';
import { radii, spacing, useTheme } from '@/src/theme';

type Props = { expression: Schemas['Expression']; lang: string; onPress: () => void };

export function ExpressionRow({ expression: { lemma, senses }, lang, onPress }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [sense] = senses;

  return (
    <Touchable onPress={onPress} style={[styles.row, { backgroundColor: colors.fill }]}>
      <View style={styles.texts}>
        <AppText variant="caption" weight={600} color="textSecondary">
          {t('wordSheet.expression')}
        </AppText>
        <View style={styles.definition}>
          <AppText variant="label" lang={lang}>
            {lemma}
          </AppText>
          <AppText lang={sense?.glossLang} numberOfLines={1} style={styles.gloss}>
            {sense?.gloss}
          </AppText>
        </View>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  texts: { flex: 1, alignItems: 'flex-start' },
  definition: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    maxWidth: '100%',
  },
  gloss: { flexShrink: 1 },
});
