import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Divider, Touchable } from '@/src/components/ui';
import type { WordDetail } from '@/src/data/learner';
import { useSettings } from '@/src/storage/settingsStore';
import { radii, spacing, useTheme } from '@/src/theme';

import { ContextFrame } from './ContextFrame';

type Props = { word: WordDetail; dueLabel: string; isFirst: boolean; isLast: boolean };

export function WordRow({ word, dueLabel, isFirst, isLast }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const nativeLang = useSettings((settings) => settings.nativeLang);
  const { meaning } = word.primaryContext;
  const { state } = word.card;
  const hasMeaning = meaning !== '';

  return (
    <View
      style={[
        styles.cell,
        { backgroundColor: colors.card },
        isFirst && styles.firstCell,
        isLast && styles.lastCell,
      ]}
    >
      {!isFirst && <Divider />}
      <Touchable
        testID="word-row"
        onPress={() => navigation.navigate('WordDetail', { wordId: word.id })}
        style={styles.row}
      >
        <ContextFrame context={word.primaryContext} style={styles.frame} />
        <View style={styles.texts}>
          <AppText variant="label" lang={word.language} numberOfLines={1} style={styles.text}>
            {word.lemma}
          </AppText>
          <AppText
            variant="detail"
            color={hasMeaning ? 'textSecondary' : 'warning'}
            lang={hasMeaning ? nativeLang : undefined}
            numberOfLines={1}
            style={styles.text}
          >
            {hasMeaning ? meaning : t('words.noMeaning')}
          </AppText>
        </View>
        <View style={styles.status}>
          <Badge
            label={t(`words.states.${state}`)}
            tone={state === 'review' ? 'neutral' : 'accent'}
          />
          {hasMeaning && (
            <AppText variant="caption" weight={400} color="textSecondary">
              {dueLabel}
            </AppText>
          )}
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: 14 },
  firstCell: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastCell: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 13 },
  frame: { width: '22%', maxWidth: 72, height: 48, borderRadius: radii.thumbnail },
  texts: { flex: 1, alignItems: 'flex-start' },
  text: { maxWidth: '100%' },
  status: { alignItems: 'flex-end', gap: spacing.xs, maxWidth: '36%' },
});
