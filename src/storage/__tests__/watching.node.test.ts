import { createTestStore } from '@/dev/testing/learnerData';
import { MINUTE_MS } from '@/src/utils/clock';

import { getPendingOperations } from '../outbox';
import { getProgress } from '../progress';
import {
  createWatchRecorder,
  getVideoHistory,
  getVideoState,
  saveTimingOffset,
  saveVideoPosition,
} from '../watching';

const VIDEO = {
  language: 'es',
  title: 'El mercado',
  thumbnailUrl: null,
  durationMs: 60_000,
} as const;

test('a watch session queues only its latest total', async () => {
  const { store } = await createTestStore();
  const addSeconds = createWatchRecorder(store, 'video');

  await addSeconds(10.4);
  await addSeconds(10.4);

  const texts = await store.read((reader) => getPendingOperations(reader, 10));
  expect(texts.map((text) => JSON.parse(text))).toMatchObject([
    { session: { secondsWatched: 21 } },
  ]);
});

test('watching past midnight counts towards both dates', async () => {
  const { store, clock } = await createTestStore('2027-03-10T23:59:00Z');
  const addSeconds = createWatchRecorder(store, 'video');

  await addSeconds(60);
  clock.advance(2 * MINUTE_MS);
  await addSeconds(30);

  const { days } = await getProgress(store, 'es');
  expect(days.slice(-2).map(({ secondsWatched }) => secondsWatched)).toEqual([60, 30]);
});

test('a video keeps its position and its timing offset', async () => {
  const { store } = await createTestStore();

  await saveTimingOffset(store, { videoId: 'video', offsetMs: -200 });
  await saveVideoPosition(store, { ...VIDEO, videoId: 'video', positionMs: 5000 });

  expect(await getVideoState(store, 'video')).toEqual({ positionMs: 5000, timingOffsetMs: -200 });
});

test('the history lists the last watched video first', async () => {
  const { store, clock } = await createTestStore();

  for (const videoId of ['first', 'second', 'first']) {
    clock.advance(MINUTE_MS);
    await saveVideoPosition(store, { ...VIDEO, videoId, positionMs: 0 });
  }

  expect(await getVideoHistory(store, 'es')).toMatchObject([
    { videoId: 'first' },
    { videoId: 'second' },
  ]);
});
