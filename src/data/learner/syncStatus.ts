import { useSyncExternalStore } from 'react';

import { getOutboxStatus } from '@/src/storage/outbox';

import { useLearner } from './learnerContext';
import { useLearnerQuery } from './queries';

const INITIAL_OUTBOX_STATUS = { pendingCount: 0, rejectedCount: 0, lastSyncedAt: null };

export function useSyncStatus() {
  const { syncEngine } = useLearner();
  const state = useSyncExternalStore(syncEngine.subscribe, syncEngine.getState);
  const { data } = useLearnerQuery(['outboxStatus'], ['syncState'], getOutboxStatus);
  return { ...(data ?? INITIAL_OUTBOX_STATUS), state, syncNow: syncEngine.syncNow };
}
