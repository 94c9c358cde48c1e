import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import {
  ErrorState,
  IconButton,
  NavigationHeader,
  Screen,
  showToast,
  StateView,
} from '@/src/components/ui';
import {
  useRemoveFromVideoHistory,
  useVideoHistory,
  type VideoHistoryEntry,
} from '@/src/data/learner';
import { useFormatters } from '@/src/i18n/useFormatters';
import { useSettings } from '@/src/storage/settingsStore';
import { spacing } from '@/src/theme';
import type { RootScreenProps } from '@/src/utils/routes';

import { HistoryCard } from './HistoryCard';

function HistoryRow({ entry }: { entry: VideoHistoryEntry }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const removal = useRemoveFromVideoHistory();
  const onError = () => showToast(t('discover.history.removeFailed'));

  return (
    <HistoryCard
      entry={entry}
      caption={formatDate(entry.watchedAt)}
      action={
        <IconButton
          icon="close"
          iconSize={20}
          color="textSecondary"
          label={t('discover.history.remove', { title: entry.title })}
          onPress={() => removal.mutate(entry.videoId, { onError })}
        />
      }
    />
  );
}

export function HistoryScreen({ navigation }: RootScreenProps<'History'>) {
  const { t } = useTranslation();
  const lang = useSettings((settings) => settings.targetLang);
  const { data: history, error, refetch } = useVideoHistory(lang);

  return (
    <Screen isScrollable={false} header={<NavigationHeader title={t('discover.history.title')} />}>
      {error && <ErrorState error={error} onRetry={refetch} />}
      {history && (
        <FlatList
          data={history}
          keyExtractor={(entry) => entry.videoId}
          renderItem={({ item }) => <HistoryRow entry={item} />}
          ListEmptyComponent={
            <StateView
              icon="time-outline"
              title={t('discover.history.emptyTitle')}
              message={t('discover.history.emptyMessage')}
              action={{
                label: t('discover.history.emptyAction'),
                onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }, { pop: true }),
              }}
            />
          }
          contentContainerStyle={styles.content}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.margin,
    paddingBottom: spacing.margin,
  },
});
