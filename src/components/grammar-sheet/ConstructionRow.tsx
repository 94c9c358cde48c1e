import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Touchable } from '@/src/components/ui';
import type { Schemas } from '@/src/data/apiClient';
import { useSettings } from '@/src/storage/settingsStore';
import { spacing } from '@/src/theme';
import type { TargetLanguage } from '@/src/utils/languages';
import { formatLevel } from '@/src/utils/levels';

type Props = { item: Schemas['GrammarItem']; lang: TargetLanguage; onPress: () => void };

export function ConstructionRow({ item, lang, onPress }: Props) {
  const nativeLang = useSettings((settings) => settings.nativeLang);
  return (
    <Touchable testID="construction" onPress={onPress} style={styles.row}>
      <View style={styles.titleRow}>
        <AppText variant="label" weight={700} lang={lang} style={styles.span}>
          {item.span}
        </AppText>
        <Badge label={formatLevel(lang, item.level)} />
      </View>
      <AppText variant="detail" weight={600} color="accentText" lang={nativeLang}>
        {item.name}
      </AppText>
      <AppText color="textSecondary" lang={nativeLang}>
        {item.explanation}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  span: { flexShrink: 1 },
});
