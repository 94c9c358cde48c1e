import { createTestStore } from '@/dev/testing/learnerData';
import type { TestClock } from '@/dev/testing/testClock';
import { syncUntilComplete, type SyncTransport } from '@/src/services/sync/syncRound';
import type { LearnerStore } from '@/src/storage/learnerStore';
import type { Changes } from '@/src/storage/records';
import type { NewContext } from '@/src/storage/words';
import { DAY_MS } from '@/src/utils/clock';

import type { Learner } from './fixtures';

function createTransport({ api }: Learner): SyncTransport {
  return async (data) => (await api.post('/sync', { data, failOnStatusCode: true })).json();
}

/** Returns the context fields that refer to a demo video. */
export function getDemoVideoFields(videoId: string): Partial<NewContext> {
  return { videoId, thumbnailUrl: `/dev/videos/${videoId}/thumbnail` };
}

/**
 * Acts as the learner's other phone: runs `action` on its database, with its clock starting
 * `daysAgo` days back, and uploads the result.
 */
export async function seedLearnerData<Result>(
  learner: Learner,
  action: (store: LearnerStore, clock: TestClock) => Promise<Result>,
  daysAgo = 0,
): Promise<Result> {
  const { store, clock } = await createTestStore(
    new Date(Date.now() - daysAgo * DAY_MS).toISOString(),
  );
  const result = await action(store, clock);
  await syncUntilComplete(store, createTransport(learner));
  return result;
}

/** Returns the first page of the learner's records on the server. */
export async function fetchServerRecords(learner: Learner): Promise<Changes> {
  return (await createTransport(learner)({ cursor: 0, operations: [] })).changes;
}
