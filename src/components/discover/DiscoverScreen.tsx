import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { Banner, ErrorState, OfflineBanner, Screen } from '@/src/components/ui';
import { isFiltered, useCatalog, useCatalogRefresh } from '@/src/data/catalog';
import { useVideoHistory } from '@/src/data/learner';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useSettings } from '@/src/storage/settingsStore';
import { spacing, useTheme } from '@/src/theme';
import type { TargetLanguage } from '@/src/utils/languages';
import type { Topic } from '@/src/utils/shelves';

import { ContinueWatching } from './ContinueWatching';
import { DiscoverHeader } from './DiscoverHeader';
import { LinkResult } from './LinkResult';
import { EmptyCatalog, NoResults } from './NoVideos';
import { SearchBar } from './SearchBar';
import { Shelf, ShelfSkeleton } from './Shelf';
import { TopicChips } from './TopicChips';
import { useVideoSearch } from './useVideoSearch';

const SKELETON_SHELF_COUNT = 3;

function DiscoverContent({ lang }: { lang: TargetLanguage }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const history = useVideoHistory(lang).data ?? [];
  const search = useVideoSearch();
  const [topic, setTopic] = useState<Topic>();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const filter = { topic, search: search.searchWords };
  const { shelves, topics = [], error, refetch } = useCatalog(filter);
  useCatalogRefresh(useIsFocused());

  async function refreshCatalog(): Promise<void> {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  function clearFilter(): void {
    setTopic(undefined);
    search.setText('');
  }

  function renderShelves() {
    if (shelves === undefined && error) return <ErrorState error={error} onRetry={refetch} />;
    if (shelves === undefined) {
      return Array.from({ length: SKELETON_SHELF_COUNT }, (_, key) => <ShelfSkeleton key={key} />);
    }
    if (shelves.length > 0) {
      return shelves.map((shelf) => <Shelf key={shelf.shelf} {...shelf} filter={filter} />);
    }
    if (!isFiltered(filter)) return <EmptyCatalog onPaste={search.pasteText} />;
    return search.link.data ? null : <NoResults onShowAll={clearFilter} />;
  }

  return (
    <>
      <SearchBar search={search} hasHistory={history.length > 0} />
      <ScrollView
        tabIndex={0}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshCatalog}
            tintColor={colors.textSecondary}
            colors={[colors.accent]}
          />
        }
        contentContainerStyle={styles.scrollContent}
      >
        {(search.isLink || search.link.data) && <LinkResult search={search} />}
        {!search.isLink && (
          <>
            {topics.length > 0 && (
              <TopicChips topics={topics} selectedTopic={topic} onSelect={setTopic} />
            )}
            {shelves && <OfflineBanner message={t('discover.offline')} style={styles.margins} />}
            {shelves && error && isOnline && (
              <Banner icon="refresh" message={t('discover.refreshFailed')} style={styles.margins} />
            )}
            {!isFiltered(filter) && <ContinueWatching history={history} />}
            {renderShelves()}
          </>
        )}
      </ScrollView>
    </>
  );
}

export function DiscoverScreen() {
  const lang = useSettings((settings) => settings.targetLang);
  return (
    <Screen isScrollable={false} header={<DiscoverHeader />} contentStyle={styles.content}>
      {/* The search and the topic belong to one language. */}
      <DiscoverContent key={lang} lang={lang} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  scrollContent: { flexGrow: 1, gap: spacing.sm, paddingBottom: spacing.xl },
  margins: { marginHorizontal: spacing.margin },
});
