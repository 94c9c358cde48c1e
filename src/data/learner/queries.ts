import { useIsFocused } from '@react-navigation/native';
import { type QueryClient, useMutation, useQuery } from '@tanstack/react-query';

import type { LearnerStore, Topic } from '@/src/storage/learnerStore';

import { useLearner, useLearnerStore } from './learnerContext';

export function getLearnerQueryKey(userId: string, ...key: unknown[]): unknown[] {
  return ['learner', userId, ...key];
}

/** Options of a query that reads SQLite: it runs offline and is refreshed by writes to `topics`. */
export function getLocalQueryOptions(userId: string, key: unknown[], topics: Topic[]) {
  return {
    queryKey: getLearnerQueryKey(userId, ...key),
    meta: { topics },
    networkMode: 'always',
    retry: false,
    // Many results depend on the time, so mounting and returning to the app read again.
    staleTime: 0,
    refetchOnWindowFocus: true,
  } as const;
}

/**
 * Options of a query that only its own screen shows. Hidden tabs stay mounted, and their reads would
 * delay each rating on the single connection, so the query is refreshed only while it has focus.
 */
export function useScreenQueryOptions(key: unknown[], topics: Topic[]) {
  const { userId } = useLearner();
  return { ...getLocalQueryOptions(userId, key, topics), subscribed: useIsFocused() };
}

export function invalidateTopics(
  queryClient: QueryClient,
  userId: string,
  changedTopics: ReadonlySet<Topic>,
): Promise<void> {
  return queryClient.invalidateQueries({
    queryKey: getLearnerQueryKey(userId),
    predicate: ({ meta }) =>
      Array.isArray(meta?.topics) && meta.topics.some((topic) => changedTopics.has(topic)),
  });
}

export function useLearnerQuery<Result>(
  key: unknown[],
  topics: Topic[],
  read: (store: LearnerStore) => Promise<Result>,
) {
  const { userId, store } = useLearner();
  return useQuery({ ...getLocalQueryOptions(userId, key, topics), queryFn: () => read(store) });
}

export function useLearnerMutation<Variables, Result>(
  write: (store: LearnerStore, variables: Variables) => Promise<Result>,
) {
  const store = useLearnerStore();
  return useMutation({
    mutationFn: (variables: Variables) => write(store, variables),
    networkMode: 'always',
    retry: false,
  });
}
