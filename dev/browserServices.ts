import type { Services } from '@/src/services/services';
import { createExpoLearnerStorage } from '@/src/storage/expoLearnerStorage';

import { browserDevice } from './browserDevice';

const TOKEN_KEY = 'sessionToken';

/** Replaces the services that exist only on a phone. */
export const browserServices: Partial<Services> = {
  ...browserDevice,

  // Without shared memory, SQLite keeps a write-ahead log only under an exclusive lock.
  learnerStorage: createExpoLearnerStorage('EXCLUSIVE'),

  tokenStorage: {
    readToken: async () => localStorage.getItem(TOKEN_KEY),
    writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  },

  watchConnectivity(listener) {
    const subscription = new AbortController();
    const report = () => listener(navigator.onLine);
    window.addEventListener('online', report, { signal: subscription.signal });
    window.addEventListener('offline', report, { signal: subscription.signal });
    report();
    return () => subscription.abort();
  },
};
