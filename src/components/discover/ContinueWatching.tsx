import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/components/ui';
import type { VideoHistoryEntry } from '@/src/data/learner';
import { spacing } from '@/src/theme';

import { HistoryCard } from './HistoryCard';

/** Offers the most recent unfinished video, if there is one. */
export function ContinueWatching({ history }: { history: readonly VideoHistoryEntry[] }) {
  const { t } = useTranslation();
  const entry = history.find(({ positionMs }) => positionMs > 0);
  if (entry === undefined) return null;

  return (
    <View style={styles.margins}>
      <HistoryCard
        entry={entry}
        caption={t('discover.continueWatching')}
        decoration={<Icon name="play-circle" size={38} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  margins: { marginHorizontal: spacing.margin },
});
