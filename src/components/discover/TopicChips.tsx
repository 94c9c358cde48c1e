import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/src/components/ui';
import type { Topic } from '@/src/utils/shelves';

type Props = {
  topics: readonly Topic[];
  selectedTopic: Topic | undefined;
  onSelect: (topic: Topic | undefined) => void;
};

export function TopicChips({ topics, selectedTopic, onSelect }: Props) {
  const { t } = useTranslation();
  return (
    <ChipRow label={t('discover.topicsLabel')}>
      {[undefined, ...topics].map((topic) => (
        <Chip
          key={topic ?? 'all'}
          label={t(`discover.topics.${topic ?? 'all'}`)}
          isSelected={topic === selectedTopic}
          onPress={() => onSelect(topic)}
        />
      ))}
    </ChipRow>
  );
}
