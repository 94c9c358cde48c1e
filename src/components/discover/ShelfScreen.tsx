import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorState, NavigationHeader, Screen, Skeleton, SkeletonGroup } from '@/src/components/ui';
import { useShelfVideos } from '@/src/data/catalog';
import { radii, spacing } from '@/src/theme';
import type { RootScreenProps } from '@/src/utils/routes';

import { NoResults } from './NoVideos';
import { ROW_THUMBNAIL_WIDTH, VideoCard } from './VideoCard';
import { THUMBNAIL_ASPECT_RATIO } from './VideoThumbnail';

const SKELETON_ROW_COUNT = 6;

function RowsSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.skeletonRow}>
          <Skeleton
            width={ROW_THUMBNAIL_WIDTH}
            height={ROW_THUMBNAIL_WIDTH / THUMBNAIL_ASPECT_RATIO}
            radius={radii.control}
          />
          <Skeleton width="40%" height={18} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

export function ShelfScreen({ route, navigation }: RootScreenProps<'Shelf'>) {
  const { t } = useTranslation();
  const { shelf, topic, search } = route.params;
  const query = useShelfVideos(shelf, { topic, search });
  const { data: videos, error, hasNextPage, isFetching, fetchNextPage, refetch } = query;
  const title = [t(`discover.shelves.${shelf}`), topic && t(`discover.topics.${topic}`), search]
    .filter(Boolean)
    .join(' · ');

  function renderFooter() {
    if (error && !isFetching) {
      const onRetry = query.isFetchNextPageError ? fetchNextPage : refetch;
      return <ErrorState isCompact={videos !== undefined} error={error} onRetry={onRetry} />;
    }
    if (videos === undefined) return <RowsSkeleton rowCount={SKELETON_ROW_COUNT} />;
    if (videos.length === 0) return <NoResults onShowAll={() => navigation.goBack()} />;
    return hasNextPage ? <RowsSkeleton rowCount={1} /> : null;
  }

  return (
    <Screen isScrollable={false} header={<NavigationHeader title={title} />}>
      <FlashList
        testID="shelf-videos"
        data={videos}
        keyExtractor={(video) => video.id}
        renderItem={({ item }) => <VideoCard isRow video={item} />}
        ListFooterComponent={renderFooter()}
        onEndReached={() => hasNextPage && !error && fetchNextPage({ cancelRefetch: false })}
        onEndReachedThreshold={1}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.margin, paddingBottom: spacing.margin },
  skeletonRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
});
