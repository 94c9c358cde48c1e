import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StateView } from '@/src/components/ui';
import { useWordCounts, type ReviewQueue } from '@/src/data/learner';
import { useCurrentTime } from '@/src/hooks/useCurrentTime';
import { useFormatters } from '@/src/i18n/useFormatters';
import { useSettings } from '@/src/storage/settingsStore';

/** Says why there is no card to review, and what to do next. */
export function EmptyQueueState({ queue }: { queue: ReviewQueue }) {
  const { t } = useTranslation();
  const { formatTimeUntil } = useFormatters();
  const navigation = useNavigation();
  const language = useSettings((settings) => settings.targetLang);
  const wordCount = useWordCounts({ language }).data?.all;
  const now = useCurrentTime();

  const openTab = (screen: 'Discover' | 'Words') =>
    navigation.navigate('Tabs', { screen }, { pop: true });
  const findVideoAction = { label: t('words.empty.action'), onPress: () => openTab('Discover') };

  if (queue.isLimitReached) {
    return (
      <StateView
        icon="flag-outline"
        title={t('review.limitReached.title')}
        message={t('review.limitReached.message')}
        action={{
          label: t('review.limitReached.action'),
          onPress: () => navigation.navigate('ReviewSettings'),
        }}
      />
    );
  }
  if (queue.nextDueAt !== null) {
    return (
      <StateView
        icon="checkmark-done-outline"
        title={t('review.nothingDue.title', { timeUntil: formatTimeUntil(queue.nextDueAt - now) })}
        message={t('review.nothingDue.message')}
        action={findVideoAction}
      />
    );
  }
  if (wordCount === undefined) return null;
  if (wordCount > 0) {
    return (
      <StateView
        icon="create-outline"
        title={t('review.needsMeanings.title')}
        message={t('review.needsMeanings.message')}
        action={{ label: t('review.needsMeanings.action'), onPress: () => openTab('Words') }}
      />
    );
  }
  return (
    <StateView
      icon="albums-outline"
      title={t('review.noWords.title')}
      message={t('review.noWords.message')}
      action={findVideoAction}
    />
  );
}
