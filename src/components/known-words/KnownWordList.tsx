import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Divider, IconButton, SearchField, StateView } from '@/src/components/ui';
import { foldSearchText } from '@/src/storage/text';
import { spacing } from '@/src/theme';
import type { TargetLanguage } from '@/src/utils/languages';

import { useEditKnownWords } from './useEditKnownWords';

type Props = { language: TargetLanguage; lemmas: ReadonlySet<string> };

/** Sorts by the search key: a locale-aware comparison of 20,000 words takes seconds on Hermes. */
function sortLemmas(lemmas: ReadonlySet<string>) {
  return [...lemmas]
    .map((lemma) => ({ lemma, searchKey: foldSearchText(lemma) }))
    .sort((first, second) => (first.searchKey < second.searchKey ? -1 : 1));
}

export function KnownWordList({ language, lemmas }: Props) {
  const { t } = useTranslation();
  const { editKnownWords } = useEditKnownWords();
  const [search, setSearch] = useState('');
  const searchText = foldSearchText(useDeferredValue(search).trim());
  const words = useMemo(() => sortLemmas(lemmas), [lemmas]);
  const matches = words.filter(({ searchKey }) => searchKey.includes(searchText));

  function removeWord(word: string): void {
    const edit = { language, lemmas: [word], isKnown: false };
    void editKnownWords(edit, () => t('knownWords.removed', { word }));
  }

  return (
    <View style={styles.content}>
      <View style={styles.summary}>
        <AppText variant="title">{t('knownWords.count', { count: lemmas.size })}</AppText>
        <AppText variant="smallLabel" weight={400} color="textSecondary">
          {t('knownWords.intro')}
        </AppText>
      </View>
      <SearchField placeholder={t('knownWords.search')} value={search} onChangeText={setSearch} />
      <Card style={styles.card}>
        <FlashList
          data={matches}
          keyExtractor={({ lemma }) => lemma}
          renderItem={({ item: { lemma } }) => (
            <View style={styles.row}>
              <AppText lang={language} style={styles.lemma}>
                {lemma}
              </AppText>
              <IconButton
                icon="close"
                iconSize={20}
                color="textSecondary"
                label={t('knownWords.remove', { word: lemma })}
                onPress={() => removeWord(lemma)}
              />
            </View>
          )}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <StateView isCompact icon="search-outline" title={t('knownWords.noMatches')} />
          }
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.margin },
  summary: { alignItems: 'flex-start', gap: spacing.xs },
  card: { flex: 1, padding: 0 },
  list: { paddingHorizontal: spacing.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginEnd: -spacing.md,
    paddingVertical: 2,
  },
  lemma: { flexShrink: 1 },
});
