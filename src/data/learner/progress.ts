import { useQuery } from '@tanstack/react-query';

import { getDueForecast, getProgress } from '@/src/storage/progress';
import type { TargetLanguage } from '@/src/utils/languages';

import { useLearnerStore } from './learnerContext';
import { useScreenQueryOptions } from './queries';

export function useProgress(language: TargetLanguage) {
  const store = useLearnerStore();
  return useQuery({
    ...useScreenQueryOptions(['progress', language], ['words', 'activity']),
    queryFn: () => getProgress(store, language),
  });
}

/** Counts the cards that become due on each of `dayCount` days, starting today. */
export function useDueForecast(language: TargetLanguage, dayCount: number) {
  const store = useLearnerStore();
  return useQuery({
    ...useScreenQueryOptions(['dueForecast', language, dayCount], ['words']),
    queryFn: () => store.read((reader) => getDueForecast(reader, store.clock, language, dayCount)),
  });
}
