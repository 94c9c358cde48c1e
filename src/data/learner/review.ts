import { useMutation, useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { getReviewStep, rateCard, undoReview } from '@/src/services/scheduler/reviews';
import type { Rating, ReviewLog } from '@/src/storage/records';
import { getReviewQueue, type ReviewQueue } from '@/src/storage/reviewQueue';
import { useSettings } from '@/src/storage/settingsStore';
import { type Clock, MINUTE_MS } from '@/src/utils/clock';

import { useLearner, useLearnerStore } from './learnerContext';
import { getLocalQueryOptions, useScreenQueryOptions } from './queries';

const MIN_REFETCH_INTERVAL_MS = 1000;

function useQueueOptions() {
  return {
    language: useSettings((settings) => settings.targetLang),
    newCardLimit: useSettings((settings) => settings.newCardsPerDay),
    reviewLimit: useSettings((settings) => settings.reviewsPerDay),
  };
}

/** Reads again when the next card becomes due, and every minute in case the date has changed. */
function getRefetchInterval(clock: Clock, queue: ReviewQueue | undefined): number {
  const remainingMs = (queue?.nextDueAt ?? Infinity) - clock.now();
  return Math.min(Math.max(remainingMs, MIN_REFETCH_INTERVAL_MS), MINUTE_MS);
}

/** The queue of the target language under the learner's daily limits. */
export function useReviewQueue({ isEnabled = true } = {}) {
  const store = useLearnerStore();
  const options = useQueueOptions();
  return useQuery({
    ...useScreenQueryOptions(['reviewQueue', options], ['words', 'activity']),
    enabled: isEnabled,
    queryFn: () =>
      store.read((reader) => getReviewQueue(reader, store.clock, options.language, options)),
    refetchInterval: ({ state }) => getRefetchInterval(store.clock, state.data),
  });
}

/** A study session. The card on screen stays there until it is rated or leaves the queue. */
export function useReviewSession() {
  const { userId, store } = useLearner();
  const desiredRetention = useSettings((settings) => settings.desiredRetention);
  const options = { ...useQueueOptions(), desiredRetention };
  const [logs, setLogs] = useState<ReviewLog[]>([]);
  const shownWordId = useRef<string | null>(null);
  const isWriting = useRef(false);

  const step = useQuery({
    ...getLocalQueryOptions(userId, ['reviewStep', options], ['words']),
    async queryFn({ signal }) {
      const nextStep = await getReviewStep(store, options, shownWordId.current);
      const isSuperseded = signal.aborted || isWriting.current;
      if (!isSuperseded) shownWordId.current = nextStep.card?.word.id ?? null;
      return nextStep;
    },
    gcTime: 0,
    refetchInterval: ({ state }) => getRefetchInterval(store.clock, state.data?.queue),
  });

  const write = useMutation({
    networkMode: 'always',
    async mutationFn(action: () => Promise<void>) {
      try {
        await action();
        const { data } = await step.refetch({ cancelRefetch: false });
        shownWordId.current = data?.card?.word.id ?? null;
      } finally {
        isWriting.current = false;
      }
    },
  });

  /** Ignores a call made before the previous result is on screen, such as a double tap. */
  async function runExclusively(action: () => Promise<void>): Promise<void> {
    if (isWriting.current) return;
    isWriting.current = true;
    await write.mutateAsync(action);
  }

  const card = step.data?.card ?? null;

  async function rate(rating: Rating): Promise<void> {
    const preview = card?.previews.find((candidate) => candidate.rating === rating);
    if (!preview || card?.word.id !== shownWordId.current) return;
    await runExclusively(async () => {
      const log = await rateCard(store, card.word.id, preview);
      if (log) setLogs((previousLogs) => [...previousLogs, log]);
    });
  }

  async function undo(): Promise<void> {
    const log = logs[logs.length - 1];
    if (!log) return;
    await runExclusively(async () => {
      shownWordId.current = log.wordId;
      await undoReview(store, log);
      setLogs((previousLogs) => previousLogs.filter(({ id }) => id !== log.id));
    });
  }

  return {
    queue: step.data?.queue,
    card,
    /** The ratings of this session that have not been undone, oldest first. */
    logs,
    error: step.error,
    refetch: step.refetch,
    rate,
    undo,
  };
}
