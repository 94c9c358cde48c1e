import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ErrorState, Skeleton, SkeletonGroup, StateView } from '@/src/components/ui';
import { hasErrorCode } from '@/src/data/apiError';
import { radii, sizes, spacing } from '@/src/theme';

import type { VideoSearch } from './useVideoSearch';

const LINK_ERROR_CODES = ['not_a_video', 'channel_link', 'playlist_link'] as const;

/** Offers the video that the search field names, or says why its link is not one. */
export function LinkResult({ search: { link, openVideo, setText } }: { search: VideoSearch }) {
  const { t } = useTranslation();
  const { data: video, error, refetch } = link;

  if (video) {
    return (
      <Button
        icon="play"
        label={t('discover.link.open')}
        onPress={() => openVideo(video)}
        style={styles.margins}
      />
    );
  }
  if (!error) {
    return (
      <SkeletonGroup style={styles.margins}>
        <Skeleton height={sizes.button} radius={radii.card} />
      </SkeletonGroup>
    );
  }

  const errorCode = LINK_ERROR_CODES.find((code) => hasErrorCode(error, code));
  if (errorCode === undefined) return <ErrorState error={error} onRetry={refetch} />;
  return (
    <StateView
      icon="link-outline"
      title={t(`discover.link.${errorCode}`)}
      message={t('discover.link.hint')}
      action={{ label: t('common.clear'), onPress: () => setText('') }}
    />
  );
}

const styles = StyleSheet.create({
  margins: { marginHorizontal: spacing.margin },
});
