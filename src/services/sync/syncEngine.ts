import { ApiError } from '@/src/data/apiError';
import type { LearnerStore } from '@/src/storage/learnerStore';

import { type SyncTransport, syncUntilComplete } from './syncRound';

/** `retrying` follows a failed attempt; `paused` follows a 401 and lasts until `syncNow`. */
export type SyncEngineState = 'idle' | 'syncing' | 'retrying' | 'paused';

export type SyncEngine = {
  getState(): SyncEngineState;
  subscribe(listener: () => void): () => void;
  /** Syncs without waiting for a backoff delay. Resolves when the attempt ends; never rejects. */
  syncNow(): Promise<void>;
  stop(): void;
};

export type SyncEngineOptions = {
  store: LearnerStore;
  transport: SyncTransport;
  onError(error: unknown): void;
};

/** Collects the writes of one user action into one request. */
const WRITE_DELAY_MS = 500;
/** Fetches captured frames and other devices' changes while this device writes nothing. */
const POLL_INTERVAL_MS = 60_000;
const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300_000;

/** Exponential backoff with jitter, so that devices do not return together after an outage. */
function getRetryDelay(failureCount: number): number {
  const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Decides when to sync. At most one attempt runs at a time; closing the store ends it. */
export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { store, transport, onError } = options;
  const listeners = new Set<() => void>();
  let state: SyncEngineState = 'idle';
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let attempt: Promise<void> | null = null;
  let isRepeatRequested = false;
  let isStopped = false;

  function setState(nextState: SyncEngineState): void {
    state = nextState;
    listeners.forEach((listener) => listener());
  }

  function scheduleSync(delayMs: number): void {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(syncNow, delayMs);
  }

  function handleFailure(error: unknown): void {
    if (isStopped) return;
    if (error instanceof ApiError && error.status === 401) return setState('paused');
    failureCount += 1;
    setState('retrying');
    scheduleSync(getRetryDelay(failureCount));
    onError(error);
  }

  async function runAttempt(): Promise<void> {
    clearTimeout(timer);
    setState('syncing');
    try {
      do {
        isRepeatRequested = false;
        await syncUntilComplete(store, transport);
      } while (isRepeatRequested && !isStopped);
      failureCount = 0;
      setState('idle');
      scheduleSync(POLL_INTERVAL_MS);
    } catch (error) {
      handleFailure(error);
    } finally {
      attempt = null;
    }
  }

  function syncNow(): Promise<void> {
    if (isStopped) return Promise.resolve();
    isRepeatRequested = true;
    attempt ??= runAttempt();
    return attempt;
  }

  const unsubscribeFromStore = store.subscribe(({ hasNewOperations }) => {
    if (!hasNewOperations) return;
    if (state === 'idle') scheduleSync(WRITE_DELAY_MS);
    if (state === 'syncing') isRepeatRequested = true;
  });

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    syncNow,
    stop() {
      isStopped = true;
      clearTimeout(timer);
      unsubscribeFromStore();
    },
  };
}
