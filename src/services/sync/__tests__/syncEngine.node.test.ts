import { createInMemoryApi, HttpError, type InMemoryApi } from '@/dev/inMemoryApi';
import { createTestStore, getWord, saveWord } from '@/dev/testing/learnerData';
import { createApiClient } from '@/src/data/apiClient';
import type { LearnerStore } from '@/src/storage/learnerStore';
import { getOutboxStatus } from '@/src/storage/outbox';
import { editNote } from '@/src/storage/words';

import { createSyncEngine, type SyncEngine } from '../syncEngine';
import type { SyncTransport } from '../syncRound';
import { createSyncTransport } from '../syncTransport';

const ROUTE = 'POST /sync';

let store: LearnerStore;
let api: InMemoryApi;
let transport: jest.MockedFunction<SyncTransport>;
let sendRequest: SyncTransport;
let engine: SyncEngine;

beforeEach(async () => {
  ({ store } = await createTestStore());
  api = createInMemoryApi(store.clock);
  const client = createApiClient({
    baseUrl: 'https://api.test',
    fetch: api.fetch,
    getToken: () => null,
  });
  sendRequest = createSyncTransport(client);
  transport = jest.fn(sendRequest);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  engine = createSyncEngine({ store, transport, onError: () => {} });
});

afterEach(() => {
  engine.stop();
  jest.useRealTimers();
});

async function getPendingCount(): Promise<number> {
  return (await getOutboxStatus(store)).pendingCount;
}

test('uploads consecutive writes in one request', async () => {
  await saveWord(store);
  await saveWord(store, { lemma: 'cumbre' });

  await jest.advanceTimersByTimeAsync(500);

  expect(api.getRequests(ROUTE)).toHaveLength(1);
  expect(await getPendingCount()).toBe(0);
});

test.each([429, 500, 503])('retries after status %i', async (status) => {
  await saveWord(store);
  api.failNextRequest(ROUTE, new HttpError(status, 'failure'));
  await engine.syncNow();
  expect([engine.getState(), await getPendingCount()]).toEqual(['retrying', 1]);

  await jest.advanceTimersByTimeAsync(2000);

  expect([engine.getState(), await getPendingCount()]).toEqual(['idle', 0]);
});

test('backs off while the network fails, whatever is written', async () => {
  api.setOnline(false);

  for (let second = 0; second < 60; second += 1) {
    await saveWord(store, { cueIndex: second });
    await jest.advanceTimersByTimeAsync(1000);
  }

  expect(transport.mock.calls.length).toBeGreaterThanOrEqual(5);
  expect(transport.mock.calls.length).toBeLessThanOrEqual(6);
});

test('pauses on 401 and uploads everything when resumed', async () => {
  api.failNextRequest(ROUTE, new HttpError(401, 'session_expired'));
  await engine.syncNow();
  await saveWord(store);
  await jest.advanceTimersByTimeAsync(3_600_000);
  expect([engine.getState(), transport.mock.calls.length]).toEqual(['paused', 1]);

  await engine.syncNow();

  expect(api.sync.operations).toMatchObject([{ type: 'saveContext' }]);
});

test('sets a rejected operation aside and keeps its word', async () => {
  const { wordId } = await saveWord(store);
  transport.mockImplementationOnce(async (request) => ({
    ...(await sendRequest(request)),
    results: [{ errorCode: 'invalid_operation' }],
  }));

  await engine.syncNow();

  expect(await getOutboxStatus(store)).toMatchObject({ pendingCount: 0, rejectedCount: 1 });
  expect((await getWord(store, wordId)).lemma).toBe('mercado');
});

test('does not apply a page over an edit made during its request', async () => {
  const { wordId } = await saveWord(store);
  const staleWord = await getWord(store, wordId);
  transport.mockImplementationOnce(async (request) => {
    const response = await sendRequest(request);
    await editNote(store, { wordId, note: 'typed meanwhile' });
    return { ...response, changes: { ...response.changes, words: [staleWord] } };
  });

  await engine.syncNow();

  expect((await getWord(store, wordId)).note).toBe('typed meanwhile');
  expect(await getPendingCount()).toBe(0);
});

test('resumes a restore at the page that failed', async () => {
  for (const key of ['first', 'second']) api.sync.addChanges({ settings: [{ key, value: '1' }] });
  transport.mockImplementationOnce(sendRequest).mockRejectedValueOnce(new Error('Dropped'));

  await engine.syncNow();
  await engine.syncNow();

  expect(transport.mock.calls.map(([{ cursor }]) => cursor)).toEqual([0, 1, 1]);
});
