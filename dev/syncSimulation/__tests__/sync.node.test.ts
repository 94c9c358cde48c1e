import { replayLogs } from '@/src/services/scheduler/scheduler';
import { syncUntilComplete } from '@/src/services/sync/syncRound';
import { setKnownWords } from '@/src/storage/lemmas';
import { getOutboxStatus } from '@/src/storage/outbox';
import { getProgress } from '@/src/storage/progress';
import type { ReviewActivity, ReviewLog, WordContext } from '@/src/storage/records';
import { getWordPage } from '@/src/storage/wordQueries';
import { deleteWord, editNote } from '@/src/storage/words';
import { DAY_MS, MINUTE_MS } from '@/src/utils/clock';

import { getWord, reviewWord, saveWord } from '../../testing/learnerData';
import { createDevice, type Device } from '../device';
import { runSimulation, type SimulationResult } from '../simulation';
import { startSyncServer, type SyncServer } from '../syncServer';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 8);
const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

jest.setTimeout(300_000);

let server: SyncServer;

beforeAll(async () => {
  server = await startSyncServer();
});

afterAll(() => server.stop());

describe('two devices that share a word', () => {
  async function createDevicePair() {
    let serverTime = Date.parse('2027-03-10T09:00:00Z');
    const getServerTime = () => serverTime;
    const transport = await server.createAccount({ getServerTime });
    const deviceA = await createDevice(getServerTime);
    const deviceB = await createDevice(getServerTime);

    async function syncDevices(...devices: Device[]) {
      for (const { store } of devices) await syncUntilComplete(store, transport);
    }

    const { wordId } = await saveWord(deviceA.store);
    await syncDevices(deviceA, deviceB);
    const advanceTime = (durationMs: number) => (serverTime += durationMs);
    return { deviceA, deviceB, wordId, syncDevices, advanceTime };
  }

  test('an offline review and a later note from a stale device both survive', async () => {
    const { deviceA, deviceB, wordId, syncDevices, advanceTime } = await createDevicePair();
    advanceTime(60 * MINUTE_MS);
    const log = await reviewWord(deviceA.store, wordId);
    advanceTime(60 * MINUTE_MS);
    await editNote(deviceB.store, { wordId, note: 'masculine' });

    await syncDevices(deviceB, deviceA, deviceB);

    for (const device of [deviceA, deviceB]) {
      expect(await getWord(device.store, wordId)).toMatchObject({
        note: 'masculine',
        card: { dueAt: log.dueAt },
      });
      expect((await device.getSnapshot()).reviewLogs).toMatchObject([{ id: log.id }]);
    }
  });

  test('a later edit wins over one from a device whose clock is a day ahead', async () => {
    const { deviceA, deviceB, wordId, syncDevices, advanceTime } = await createDevicePair();
    deviceA.clockSkewMs = DAY_MS;
    await editNote(deviceA.store, { wordId, note: 'from A' });
    await syncDevices(deviceA);
    advanceTime(5 * MINUTE_MS);
    await editNote(deviceB.store, { wordId, note: 'from B' });

    await syncDevices(deviceB, deviceA);

    expect((await getWord(deviceA.store, wordId)).note).toBe('from B');
    expect((await getWord(deviceB.store, wordId)).note).toBe('from B');
  });

  test('offline reviews of the same card are replayed into one card', async () => {
    const { deviceA, deviceB, wordId, syncDevices, advanceTime } = await createDevicePair();
    await reviewWord(deviceA.store, wordId, 3);
    advanceTime(DAY_MS);
    const { dueAt } = await reviewWord(deviceB.store, wordId, 1);

    await syncDevices(deviceB, deviceA, deviceB);

    const { card } = await getWord(deviceB.store, wordId);
    expect(card).toMatchObject({ state: 'relearning', reps: 2, lapses: 1, dueAt });
  });

  test('a review of a word that was deleted elsewhere still counts as activity', async () => {
    const { deviceA, deviceB, wordId, syncDevices } = await createDevicePair();
    await deleteWord(deviceA.store, wordId);
    await reviewWord(deviceB.store, wordId);

    await syncDevices(deviceA, deviceB);

    expect(await getProgress(deviceB.store, 'es')).toMatchObject({
      wordCount: 0,
      currentStreak: 1,
    });
  });

  test('more operations than a batch and more changes than a page all arrive', async () => {
    const { deviceA, deviceB, syncDevices } = await createDevicePair();
    const lemmas = Array.from({ length: 2100 }, (_, index) => `palabra${index}`);
    await setKnownWords(deviceA.store, { language: 'es', lemmas, isKnown: true });

    await syncDevices(deviceA, deviceB);

    expect((await deviceB.getSnapshot()).knownWords).toHaveLength(2100);
  });
});

describe('three devices with faults and skewed clocks', () => {
  async function expectConvergence({ devices }: SimulationResult) {
    const expectedSnapshot = await devices[0].getSnapshot();
    for (const device of devices) {
      expect(await device.getSnapshot()).toEqual(expectedSnapshot);
      expect(await getOutboxStatus(device.store)).toMatchObject({
        pendingCount: 0,
        rejectedCount: 0,
      });
    }
  }

  async function expectConsistentWords({ devices: [device] }: SimulationResult) {
    const snapshot = await device.getSnapshot();
    const { words } = await getWordPage(device.store, { language: 'es' });
    const logs = snapshot.reviewLogs as ReviewLog[];
    expect(words).toHaveLength(snapshot.words?.length ?? 0);
    for (const { wordId } of [...logs, ...(snapshot.contexts as WordContext[])]) {
      expect(words.map(({ id }) => id)).toContain(wordId);
    }
    for (const { id, card } of words) {
      const activeLogs = logs
        .filter((log) => log.wordId === id && !log.isRevoked)
        .sort((left, right) => left.reviewedAt - right.reviewedAt);
      expect(card).toEqual(replayLogs(card.dueAt, activeLogs));
    }
  }

  /** Only a deletion that the device had not observed may remove what it saved or reviewed. */
  async function expectNothingLost({ devices: [device], history }: SimulationResult) {
    const snapshot = await device.getSnapshot();
    const activities = snapshot.reviewActivities as ReviewActivity[];
    const isAfterEveryDeletion = ({
      wordId,
      observedDeletionCount,
    }: (typeof history.saves)[number]) =>
      observedDeletionCount === history.deletions.filter((item) => item.wordId === wordId).length;

    expect(new Map(activities.map(({ id, isRevoked }) => [id, Boolean(isRevoked)]))).toEqual(
      new Map(history.reviews.map(({ log, isUndone }) => [log.id, isUndone])),
    );
    for (const { wordId } of history.saves.filter(isAfterEveryDeletion)) {
      expect(snapshot.words).toContainEqual(expect.objectContaining({ id: wordId }));
    }
    for (const { log, isUndone } of history.reviews.filter(isAfterEveryDeletion)) {
      expect(snapshot.reviewLogs).toContainEqual(
        expect.objectContaining({ ...log, isRevoked: Number(isUndone) }),
      );
    }
  }

  test.each(SEEDS)('converge and lose no review of a live word with seed %i', async (seed) => {
    const result = await runSimulation(server, seed);

    await expectConvergence(result);
    await expectConsistentWords(result);
    await expectNothingLost(result);
    for (const device of result.devices) await device.dispose();
  });
});
