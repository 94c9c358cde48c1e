import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Chip,
  ChipRow,
  IconButton,
  Screen,
  SearchField,
  StateView,
  TitleHeader,
} from '@/src/components/ui';
import { useSyncStatus, useWordCounts, type StateFilter } from '@/src/data/learner';
import { useSettings } from '@/src/storage/settingsStore';
import { spacing } from '@/src/theme';

import { SyncStatusRow } from './SyncStatusRow';
import { WordList, WordListSkeleton } from './WordList';

const STATE_FILTERS = ['all', 'new', 'learning', 'review'] as const;

function EmptyWordList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lastSyncedAt, state } = useSyncStatus();

  if (lastSyncedAt === null && state === 'syncing') return <WordListSkeleton />;
  return (
    <StateView
      icon="bookmarks-outline"
      title={t('words.empty.title')}
      message={t('words.empty.message')}
      action={{
        label: t('words.empty.action'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
      }}
    />
  );
}

export function WordListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useSettings((settings) => settings.targetLang);
  const [search, setSearch] = useState('');
  const [state, setState] = useState<StateFilter>('all');
  const wordCount = useWordCounts({ language, search: '' }).data?.all;
  const matchCounts = useWordCounts({ language, search }).data;

  function clearFilters() {
    setSearch('');
    setState('all');
  }

  if (wordCount === 0) {
    return (
      <Screen header={<TitleHeader title={t('words.title')} />}>
        <SyncStatusRow />
        <EmptyWordList />
      </Screen>
    );
  }

  const exportButton = (
    <IconButton
      icon="share-outline"
      label={t('words.export.title')}
      onPress={() => navigation.navigate('Export')}
      style={styles.exportButton}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={<TitleHeader title={t('words.title')} trailing={exportButton} />}
      contentStyle={styles.content}
    >
      <View style={styles.margins}>
        <SearchField
          placeholder={t('words.search', { count: wordCount ?? 0 })}
          value={search}
          onChangeText={setSearch}
        />
      </View>
      <ChipRow label={t('words.filterLabel')}>
        {STATE_FILTERS.map((filter) => (
          <Chip
            key={filter}
            label={t(`words.filters.${filter}`, { total: matchCounts?.[filter] ?? 0 })}
            isSelected={filter === state}
            onPress={() => setState(filter)}
          />
        ))}
      </ChipRow>
      <SyncStatusRow style={styles.margins} />
      <WordList query={{ language, search, state }} onClearFilters={clearFilters} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  margins: { marginHorizontal: spacing.margin },
  exportButton: { marginEnd: -spacing.sm },
});
