import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';

import { useSession } from '@/src/services/session/sessionStore';
import { startSettingsSync } from '@/src/services/sync/settingsSync';
import { createSyncEngine } from '@/src/services/sync/syncEngine';
import { createSyncTransport } from '@/src/services/sync/syncTransport';
import { type LearnerStore, StoreClosedError } from '@/src/storage/learnerStore';

import type { ApiClient } from '../apiClient';
import { ApiError } from '../apiError';
import type { Learner } from './learnerContext';
import { refreshLemmaSets } from './lemmas';
import { invalidateTopics } from './queries';

type Options = {
  userId: string;
  store: LearnerStore;
  api: ApiClient;
  queryClient: QueryClient;
  reportError: (error: unknown) => void;
};

/** Connects an open store to the query cache, the settings store and the server. */
export function connectLearner({ userId, store, api, queryClient, reportError }: Options) {
  /** A failed request is retried, and the store closes at sign-out. Anything else is a defect. */
  function onError(error: unknown): void {
    if (!(error instanceof ApiError || error instanceof StoreClosedError)) reportError(error);
  }

  const syncEngine = createSyncEngine({
    store,
    transport: createSyncTransport(api),
    onError,
  });
  const learner: Learner = { userId, store, syncEngine };

  function syncIf(condition: boolean): void {
    if (condition) void syncEngine.syncNow();
  }

  const cleanups = [
    syncEngine.stop,
    store.subscribe(({ topics, lemmas }) => {
      void invalidateTopics(queryClient, userId, topics);
      refreshLemmaSets(queryClient, learner, lemmas).catch(onError);
    }),
    startSettingsSync(store, userId, onError),
    onlineManager.subscribe(syncIf),
    focusManager.subscribe(syncIf),
    useSession.subscribe((session, previousSession) =>
      syncIf(previousSession.status === 'expired' && session.user?.id === userId),
    ),
  ];
  void syncEngine.syncNow();

  return { learner, disconnect: () => cleanups.forEach((cleanup) => cleanup()) };
}
