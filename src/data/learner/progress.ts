import { getDueForecast, getProgress } from '@/src/storage/progress';
import type { TargetLanguage } from '@/src/utils/languages';

import { useLearnerQuery } from './queries';

export function useProgress(language: TargetLanguage) {
  return useLearnerQuery(['progress', language], ['words', 'activity'], (store) =>
    getProgress(store, language),
  );
}

/** Counts the cards that become due on each of `dayCount` days, starting today. */
export function useDueForecast(language: TargetLanguage, dayCount: number) {
  return useLearnerQuery(['dueForecast', language, dayCount], ['words'], (store) =>
    store.read((reader) => getDueForecast(reader, store.clock, language, dayCount)),
  );
}
