import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable, type IconName } from '@/src/components/ui';
import { spacing } from '@/src/theme';

import { TranslationsLeft } from './TranslationsLeft';

type ToolProps = { icon: IconName; label: string; onPress: () => void };

function Tool({ icon, label, onPress }: ToolProps) {
  return (
    <Touchable onPress={onPress} style={styles.tool}>
      <Icon name={icon} size={16} color="accentText" />
      <AppText variant="detail" weight={600} color="accentText" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}

type Props = { onSelectPhrase: () => void; onExplainGrammar?: () => void };

export function WordTools({ onSelectPhrase, onExplainGrammar }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Tool icon="add-circle-outline" label={t('wordSheet.phrase.open')} onPress={onSelectPhrase} />
      <View style={styles.quota}>
        <TranslationsLeft />
      </View>
      {onExplainGrammar && (
        <Tool icon="school-outline" label={t('wordSheet.grammar')} onPress={onExplainGrammar} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  tool: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  quota: { flex: 1 },
});
