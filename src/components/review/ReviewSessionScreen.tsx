import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  ErrorState,
  Screen,
  showToast,
  Skeleton,
  SkeletonGroup,
} from '@/src/components/ui';
import { useReviewSession } from '@/src/data/learner';
import { radii } from '@/src/theme';

import { EmptyQueueState } from './EmptyQueueState';
import { Flashcard } from './Flashcard';
import { SessionHeader } from './SessionHeader';
import { SessionSummary } from './SessionSummary';

export function ReviewSessionScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { queue, card, logs, error, refetch, rate, undo } = useReviewSession();
  const isComplete = queue !== undefined && card === null && logs.length > 0;

  const showSaveFailure = () => showToast(t('review.saveFailed'));

  function renderContent() {
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (queue === undefined) {
      return (
        <SkeletonGroup style={styles.fill}>
          <Skeleton radius={radii.sheet} style={styles.fill} />
        </SkeletonGroup>
      );
    }
    if (card !== null) {
      return (
        <Flashcard
          key={`${card.word.id}:${card.word.card.reps}`}
          card={card}
          onRate={(rating) => rate(rating).catch(showSaveFailure)}
        />
      );
    }
    return isComplete ? (
      <SessionSummary logs={logs} queue={queue} />
    ) : (
      <EmptyQueueState queue={queue} />
    );
  }

  return (
    <Screen
      isScrollable={card === null}
      header={
        <SessionHeader
          answerCount={logs.length}
          remainingCount={queue?.dueCount ?? 0}
          onUndo={() => undo().catch(showSaveFailure)}
        />
      }
      footer={isComplete && <Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
