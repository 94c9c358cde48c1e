import { useEffect } from 'react';

import type { Schemas } from '@/src/data/apiClient';
import { useSaveVideoPosition, useWatchRecorder } from '@/src/data/learner/watching';
import type { PlayerController } from '@/src/services/player/playerController';
import type { TargetLanguage } from '@/src/utils/languages';

const SAVE_INTERVAL_MS = 10_000;

/** A video that was left this close to its end starts from the beginning next time. */
const FINISHED_MARGIN_MS = 2000;

/** Records the playing time and the position: periodically, at each pause, and on leaving. */
export function useWatchProgress(
  player: PlayerController,
  video: Schemas['VideoSummary'] | null | undefined,
  language: TargetLanguage,
): void {
  const addWatchSeconds = useWatchRecorder(player.videoId);
  const { mutate: savePosition } = useSaveVideoPosition();
  const { title, thumbnailUrl, durationSec = 0 } = video ?? {};

  useEffect(() => {
    let unsavedMs = 0;

    function saveProgress(): void {
      // Sign-out closes the database before the screen unmounts; the last seconds are then dropped.
      if (unsavedMs > 0) addWatchSeconds(unsavedMs / 1000).catch(() => {});
      unsavedMs = 0;

      const { positionMs, durationMs: reportedDurationMs, failure } = player.store.getState();
      if (title === undefined || failure?.kind === 'unavailable') return;
      const durationMs = reportedDurationMs || durationSec * 1000;
      const isFinished = durationMs > 0 && positionMs >= durationMs - FINISHED_MARGIN_MS;
      savePosition({
        videoId: player.videoId,
        language,
        title,
        thumbnailUrl: thumbnailUrl || null,
        durationMs,
        positionMs: isFinished ? 0 : positionMs,
      });
    }

    const unsubscribeFromSteps = player.subscribeToSteps(({ elapsedMs }) => {
      unsavedMs += elapsedMs;
      if (unsavedMs >= SAVE_INTERVAL_MS) saveProgress();
    });
    const unsubscribeFromState = player.store.subscribe((state, previous) => {
      if (previous.isPlaying && !state.isPlaying) saveProgress();
    });
    return () => {
      unsubscribeFromSteps();
      unsubscribeFromState();
      saveProgress();
    };
  }, [player, addWatchSeconds, savePosition, language, title, thumbnailUrl, durationSec]);
}
