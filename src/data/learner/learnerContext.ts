import { createContext, useContext } from 'react';

import type { SyncEngine } from '@/src/services/sync/syncEngine';
import type { LearnerStore } from '@/src/storage/learnerStore';

export type Learner = { userId: string; store: LearnerStore; syncEngine: SyncEngine };

export const LearnerContext = createContext<Learner | null>(null);

export function useLearner(): Learner {
  const learner = useContext(LearnerContext);
  if (!learner) throw new Error('useLearner requires a LearnerProvider');
  return learner;
}

export function useLearnerStore(): LearnerStore {
  return useLearner().store;
}
