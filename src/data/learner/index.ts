export type { ReviewCard } from '@/src/services/scheduler/reviews';
export type { RatingPreview } from '@/src/services/scheduler/scheduler';
export type { LemmaSets } from '@/src/storage/lemmas';
export type { DayActivity, DueDay, Progress } from '@/src/storage/progress';
export type {
  Card,
  CardState,
  MeaningSource,
  Rating,
  ReviewLog,
  TokenReference,
  WordContext,
} from '@/src/storage/records';
export type { ReviewQueue } from '@/src/storage/reviewQueue';
export type { VideoHistoryEntry, VideoPosition } from '@/src/storage/watching';
export type { StateFilter, WordDetail } from '@/src/storage/wordQueries';
export type { NewContext } from '@/src/storage/words';

export { useLearnerStore } from './learnerContext';
export { useIsLemmaSaved, useLemmaSets, useSetKnownWords } from './lemmas';
export { useDueForecast, useProgress } from './progress';
export { useReviewQueue, useReviewSession } from './review';
export { useSyncStatus } from './syncStatus';
export * from './watching';
export * from './words';
