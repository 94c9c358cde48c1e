import { getLocalDate } from '@/src/utils/clock';
import type { TargetLanguage } from '@/src/utils/languages';

import type { LearnerStore } from './learnerStore';
import { enqueueOperations } from './outbox';
import type { WatchSession } from './records';
import { getRow, upsertRows } from './sql';
import { putWatchSessions } from './tables';

const SECONDS_PER_DAY = 86_400;
const HISTORY_LIMIT = 200;

export type VideoPosition = {
  videoId: string;
  language: TargetLanguage;
  title: string;
  thumbnailUrl: string | null;
  durationMs: number;
  positionMs: number;
};

export type VideoHistoryEntry = VideoPosition & { watchedAt: number };

export type VideoState = { positionMs: number; timingOffsetMs: number };

/**
 * Returns a function that adds playing time to a watch session of `videoId`. A new session starts
 * when the local date changes.
 */
export function createWatchRecorder(
  store: LearnerStore,
  videoId: string,
): (additionalSeconds: number) => Promise<void> {
  let current: WatchSession | null = null;

  return async (additionalSeconds) => {
    const date = getLocalDate(store.clock);
    if (current?.date !== date)
      current = { id: store.createId(), videoId, date, secondsWatched: 0 };
    current.secondsWatched += additionalSeconds;
    const secondsWatched = Math.min(Math.round(current.secondsWatched), SECONDS_PER_DAY);
    const session = { ...current, secondsWatched };
    if (secondsWatched <= 0) return;

    await store.write(async (transaction) => {
      // The new total supersedes a pending one.
      await transaction.run(
        `DELETE FROM outbox WHERE json_extract(operation, '$.session.id') = ?`,
        [session.id],
      );
      await enqueueOperations(transaction, [{ type: 'recordWatchSession', session }]);
      await putWatchSessions(transaction, [session]);
    });
  };
}

export function saveVideoPosition(store: LearnerStore, position: VideoPosition): Promise<void> {
  return store.write(async (transaction) => {
    await upsertRows(
      transaction,
      {
        name: 'videoHistory',
        keyColumns: ['videoId'],
        valueColumns: [
          'language',
          'title',
          'thumbnailUrl',
          'durationMs',
          'positionMs',
          'watchedAt',
        ],
      },
      [{ ...position, watchedAt: store.clock.now() }],
    );
    transaction.change.topics.add('videos');
  });
}

export function saveTimingOffset(
  store: LearnerStore,
  timingOffset: { videoId: string; offsetMs: number },
): Promise<void> {
  return store.write(async (transaction) => {
    await upsertRows(
      transaction,
      { name: 'timingOffsets', keyColumns: ['videoId'], valueColumns: ['offsetMs'] },
      [timingOffset],
    );
    transaction.change.topics.add('videos');
  });
}

export function removeFromVideoHistory(store: LearnerStore, videoId: string): Promise<void> {
  return store.write(async (transaction) => {
    await transaction.run('DELETE FROM videoHistory WHERE videoId = ?', [videoId]);
    transaction.change.topics.add('videos');
  });
}

export function getVideoState(store: LearnerStore, videoId: string): Promise<VideoState> {
  return store.read((reader) =>
    getRow(
      reader,
      `SELECT ifnull((SELECT positionMs FROM videoHistory WHERE videoId = ?1), 0) AS positionMs,
              ifnull((SELECT offsetMs FROM timingOffsets WHERE videoId = ?1), 0) AS timingOffsetMs`,
      [videoId],
    ),
  );
}

/** Returns the most recently watched videos, newest first. */
export function getVideoHistory(
  store: LearnerStore,
  language: TargetLanguage,
): Promise<VideoHistoryEntry[]> {
  return store.read((reader) =>
    reader.getAll('SELECT * FROM videoHistory WHERE language = ? ORDER BY watchedAt DESC LIMIT ?', [
      language,
      HISTORY_LIMIT,
    ]),
  );
}
