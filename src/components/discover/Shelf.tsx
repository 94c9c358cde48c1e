import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText, Button, Skeleton, SkeletonGroup } from '@/src/components/ui';
import type { CatalogVideo } from '@/src/storage/shelfCache';
import { radii, spacing } from '@/src/theme';
import type { CatalogFilter, ShelfName } from '@/src/utils/shelves';

import { CARD_WIDTH, VideoCard } from './VideoCard';
import { THUMBNAIL_ASPECT_RATIO } from './VideoThumbnail';

const VISIBLE_CARD_COUNT = 3;

export function ShelfSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width={120} height={22} />
      <View style={styles.skeletonCards}>
        {Array.from({ length: VISIBLE_CARD_COUNT }, (_, index) => (
          <View key={index} style={styles.skeletonCard}>
            <Skeleton height={CARD_WIDTH / THUMBNAIL_ASPECT_RATIO} radius={radii.card} />
            <Skeleton width="80%" height={18} />
            <Skeleton width="55%" height={20} />
          </View>
        ))}
      </View>
    </SkeletonGroup>
  );
}

type Props = { shelf: ShelfName; videos: CatalogVideo[]; filter: CatalogFilter };

export function Shelf({ shelf, videos, filter }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t(`discover.shelves.${shelf}`);

  return (
    <View testID={`shelf-${shelf}`}>
      <View style={styles.heading}>
        <AppText role="heading" variant="section" style={styles.title}>
          {title}
        </AppText>
        <Button
          variant="text"
          label={t('discover.seeAll')}
          aria-label={t('discover.seeAllOf', { shelf: title })}
          onPress={() => navigation.navigate('Shelf', { shelf, ...filter })}
        />
      </View>
      <FlatList
        horizontal
        data={videos}
        renderItem={({ item }) => <VideoCard video={item} />}
        initialNumToRender={VISIBLE_CARD_COUNT}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.cards}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingStart: spacing.margin,
    paddingEnd: spacing.sm,
  },
  title: { flexShrink: 1 },
  cards: { gap: spacing.md, paddingHorizontal: spacing.margin },
  skeleton: { gap: 11, paddingTop: 11, paddingStart: spacing.margin, overflow: 'hidden' },
  skeletonCards: { flexDirection: 'row', gap: spacing.md },
  skeletonCard: { width: CARD_WIDTH, gap: spacing.sm },
});
