import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  ErrorState,
  NavigationHeader,
  Screen,
  Skeleton,
  SkeletonGroup,
  StateView,
} from '@/src/components/ui';
import { useWordDetail } from '@/src/data/learner';
import { radii, spacing } from '@/src/theme';
import type { RootScreenProps } from '@/src/utils/routes';

import { WordEditor, type EditRequest } from './WordEditor';
import { WordOverview } from './WordOverview';

export function WordDetailScreen({ route, navigation }: RootScreenProps<'WordDetail'>) {
  const { t } = useTranslation();
  const { data: word, error, refetch } = useWordDetail(route.params.wordId);
  // Holds the word as it was when editing began, so that a sync cannot replace typed text.
  const [editRequest, setEditRequest] = useState<EditRequest | null>(null);

  if (editRequest) return <WordEditor {...editRequest} onClose={() => setEditRequest(null)} />;

  function renderContent() {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (word === undefined) {
      return (
        <SkeletonGroup style={styles.skeleton}>
          <Skeleton height={110} radius={radii.card} />
          <Skeleton height={320} radius={radii.card} />
        </SkeletonGroup>
      );
    }
    if (word === null) {
      return (
        <StateView
          icon="trash-outline"
          title={t('words.detail.deleted')}
          action={{ label: t('common.done'), onPress: () => navigation.goBack() }}
        />
      );
    }
    return (
      <WordOverview word={word} onEdit={(focusedField) => setEditRequest({ word, focusedField })} />
    );
  }

  const editButton = word && (
    <Button
      variant="text"
      label={t('words.detail.edit')}
      onPress={() => setEditRequest({ word })}
    />
  );

  return <Screen header={<NavigationHeader trailing={editButton} />}>{renderContent()}</Screen>;
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
