import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, ListRow, ListSection } from '@/src/components/ui';
import type { WordDetail } from '@/src/data/learner';
import { useFormatters } from '@/src/i18n/useFormatters';
import { spacing } from '@/src/theme';

import { ContextCard } from './ContextCard';
import { DeleteWordButton } from './DeleteWordButton';
import { Headword } from './Headword';
import { useFormatDue } from './useFormatDue';
import type { WordFieldName } from './WordEditor';
import { WordPronunciation } from './WordPronunciation';

type Props = { word: WordDetail; onEdit: (focusedField: WordFieldName) => void };

export function WordOverview({ word, onEdit }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const formatDue = useFormatDue();
  const { card, contexts, note, primaryContext } = word;

  return (
    <>
      <View style={styles.heading}>
        <Headword word={word} />
        <WordPronunciation word={word} />
      </View>

      <AppText role="heading" variant="smallLabel" color="textSecondary" style={styles.title}>
        {t('words.detail.sentences', { count: contexts.length })}
      </AppText>
      {contexts.map((context, index) => (
        <ContextCard
          key={context.id}
          word={word}
          context={context}
          onTypeMeaning={() => onEdit(`contexts.${index}.meaning`)}
        />
      ))}

      <ListSection title={t('words.edit.note')}>
        <ListRow
          icon={note === '' ? 'add' : undefined}
          label={note === '' ? t('words.detail.addNote') : note}
          onPress={() => onEdit('note')}
        />
      </ListSection>

      <ListSection>
        <ListRow
          label={t('words.filterLabel')}
          trailing={<Badge label={t(`words.states.${card.state}`)} />}
        />
        {primaryContext.meaning !== '' && (
          <ListRow label={t('words.detail.nextReview')} value={formatDue(card)} />
        )}
        <ListRow label={t('words.detail.reviewCount')} value={formatNumber(card.reps)} />
        <ListRow label={t('words.detail.lapseCount')} value={formatNumber(card.lapses)} />
      </ListSection>

      <DeleteWordButton word={word} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  title: { paddingHorizontal: spacing.xs, marginBottom: -spacing.xs },
});
