import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Banner, Card, Chip, ChipRow } from '@/src/components/ui';
import type { ColumnChoice } from '@/src/services/word-import/wordExtraction';
import { spacing } from '@/src/theme';

import type { ImportPreview } from './useWordImport';

const PREVIEW_WORD_COUNT = 24;

type Props = { preview: ImportPreview; lang: string; onChoose: (column: ColumnChoice) => void };

export function ImportPreviewCard({ preview, lang, onChoose }: Props) {
  const { t } = useTranslation();
  const { lemmas, skippedCount, column, choices } = preview;
  const sample = lemmas.slice(0, PREVIEW_WORD_COUNT).join(' · ');

  return (
    <>
      {choices.length > 0 && (
        <View style={styles.columns}>
          <AppText variant="smallLabel" color="textSecondary" style={styles.columnsLabel}>
            {t('knownWords.import.columnsLabel')}
          </AppText>
          <ChipRow label={t('knownWords.import.columnsLabel')}>
            {choices.map((choice) => (
              <Chip
                key={choice}
                label={
                  choice === 'all'
                    ? t('knownWords.import.allColumns')
                    : t('knownWords.import.column', { number: choice + 1 })
                }
                isSelected={choice === column}
                onPress={() => onChoose(choice)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      {lemmas.length === 0 ? (
        <Banner icon="help-circle-outline" message={t('knownWords.import.noWords')} />
      ) : (
        <Card style={styles.card}>
          <AppText variant="label" color="accentText" aria-live="polite">
            {t('knownWords.import.found', { count: lemmas.length })}
          </AppText>
          <AppText lang={lang}>
            {lemmas.length > PREVIEW_WORD_COUNT ? `${sample} …` : sample}
          </AppText>
        </Card>
      )}
      {skippedCount > 0 && (
        <AppText variant="detail" color="textSecondary">
          {t('knownWords.import.skipped', { count: skippedCount })}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { gap: spacing.xs, marginHorizontal: -spacing.margin },
  columnsLabel: { marginHorizontal: spacing.margin },
  card: { gap: spacing.xs },
});
