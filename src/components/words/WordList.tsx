import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Card, ErrorState, Skeleton, SkeletonGroup, StateView } from '@/src/components/ui';
import { useWordList, type WordDetail } from '@/src/data/learner';
import { radii, spacing } from '@/src/theme';

import { useFormatDue } from './useFormatDue';
import { WordRow } from './WordRow';

const SKELETON_ROW_COUNT = 6;

export function WordListSkeleton() {
  return (
    <Card>
      <SkeletonGroup style={styles.skeleton}>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <View key={index} style={styles.skeletonRow}>
            <Skeleton width={72} height={48} radius={radii.thumbnail} />
            <Skeleton width="45%" height={16} />
          </View>
        ))}
      </SkeletonGroup>
    </Card>
  );
}

type Props = { query: Parameters<typeof useWordList>[0]; onClearFilters: () => void };

export function WordList({ query, onClearFilters }: Props) {
  const { t } = useTranslation();
  // A browser measures the rows of a hidden screen as empty, and the list would mount all of them.
  // The preview therefore unmounts the list and starts it from the top again.
  const isHiddenInBrowser = !useIsFocused() && Platform.OS === 'web';
  const formatDue = useFormatDue();
  const {
    data: words,
    error,
    refetch,
    hasNextPage,
    isFetchingNextPage,
    fetchNextPage,
  } = useWordList(query);
  const list = useRef<FlashListRef<WordDetail>>(null);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query.language, query.search, query.state]);

  function loadNextPage() {
    if (hasNextPage && !isFetchingNextPage) void fetchNextPage();
  }

  if (isHiddenInBrowser) return null;
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (words === undefined) {
    return (
      <View style={styles.content}>
        <WordListSkeleton />
      </View>
    );
  }

  return (
    <FlashList
      ref={list}
      testID="word-list"
      data={words}
      keyExtractor={(word) => word.id}
      renderItem={({ item, index }) => (
        <WordRow
          word={item}
          dueLabel={formatDue(item.card)}
          isFirst={index === 0}
          isLast={index === words.length - 1}
        />
      )}
      ListEmptyComponent={
        <StateView
          icon="search-outline"
          title={t('words.noMatches.title')}
          message={t('words.noMatches.message')}
          action={{ label: t('words.noMatches.action'), onPress: onClearFilters }}
        />
      }
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      // A newly saved word goes to the top, where it must not be scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.margin, paddingBottom: spacing.margin },
  skeleton: { gap: spacing.xl },
  skeletonRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
