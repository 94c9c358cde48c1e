import type { Schemas } from '@/src/data/apiClient';

import type { ApiContext, Routes } from './routing';

export function createEmptyChanges(): Schemas['Changes'] {
  return {
    tombstones: [],
    words: [],
    contexts: [],
    reviewLogs: [],
    reviewActivities: [],
    watchSessions: [],
    translatedWords: [],
    knownWords: [],
    settings: [],
  };
}

/** Accepts every operation and merges nothing: the changes that it returns are those of `addChanges`. */
export function createSyncApi({ clock }: ApiContext) {
  const operations: Schemas['SyncRequest']['operations'] = [];
  const pages: Schemas['Changes'][] = [];

  const routes: Routes = {
    'POST /sync': ({ body }): Schemas['SyncResponse'] => {
      const request = body as Schemas['SyncRequest'];
      operations.push(...request.operations);
      const page = request.cursor === null ? undefined : pages[request.cursor];
      const cursor = request.cursor === null ? null : request.cursor + (page ? 1 : 0);
      return {
        results: request.operations.map(() => ({ errorCode: null, detail: null })),
        changes: page ?? createEmptyChanges(),
        cursor,
        hasMore: (cursor ?? 0) < pages.length,
        serverTime: clock.now(),
      };
    },
  };

  return {
    routes,
    /** Every operation received, in order. */
    operations,
    /** Adds a page, as if another device had made the changes. */
    addChanges(changes: Partial<Schemas['Changes']>) {
      pages.push({ ...createEmptyChanges(), ...changes });
    },
  };
}
