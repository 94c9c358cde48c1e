import { createStore } from 'zustand/vanilla';

import { findCueIndex, type TimedCue } from './cueTimeline';
import type { PlaybackStep, PlayerController } from './playerController';

/** Captions often end before the speech does, so a line plays on into the silence after it. */
const END_PADDING_MS = 200;

/** A shorter gap between two lines is not a pause in speech. */
const MIN_SILENCE_MS = 500;

export type LineOptions = {
  cues: readonly TimedCue[];
  /** A positive offset shows the lines later. */
  offsetMs: number;
  isAutoPauseEnabled: boolean;
};

export type LineState = {
  /** The line to show: the one being spoken, else the one before. -1 before the first line. */
  cueIndex: number;
  /** False during a pause in speech. */
  isActive: boolean;
  isRepeating: boolean;
};

export type LineController = ReturnType<typeof createLineController>;

/** Derives the current line from the position of `player`, and moves through the video by lines. */
export function createLineController(player: PlayerController) {
  const store = createStore<LineState>(() => ({
    cueIndex: -1,
    isActive: false,
    isRepeating: false,
  }));
  let options: LineOptions = { cues: [], offsetMs: 0, isAutoPauseEnabled: false };
  /** The line that auto-pause stopped after. It is not stopped after again until a seek. */
  let autoPausedIndex: number | null = null;
  let isAutoPaused = false;

  /** Returns the position at which repeat and auto-pause act on the line at `index`. */
  function getStopMs(index: number): number {
    const { cues, offsetMs } = options;
    const paddedEndMs = (cues[index]?.endMs ?? Infinity) + END_PADDING_MS;
    const stopMs = Math.min(paddedEndMs, cues[index + 1]?.startMs ?? Infinity) + offsetMs;
    return Math.min(stopMs, player.store.getState().durationMs || Infinity);
  }

  function isSpokenAt(index: number, timeMs: number): boolean {
    const endMs = options.cues[index]?.endMs ?? -Infinity;
    const nextStartMs = options.cues[index + 1]?.startMs ?? Infinity;
    return timeMs < endMs || nextStartMs - endMs < MIN_SILENCE_MS;
  }

  function updateLine(): void {
    const { positionMs, isPlaying } = player.store.getState();
    if (isPlaying) isAutoPaused = false;
    const timeMs = positionMs - options.offsetMs;
    // Playback stops slightly past the line, possibly inside the next one.
    const heldIndex = isAutoPaused ? autoPausedIndex : null;
    const cueIndex = heldIndex ?? findCueIndex(options.cues, timeMs);
    const isActive = heldIndex !== null || isSpokenAt(cueIndex, timeMs);

    const state = store.getState();
    if (state.cueIndex !== cueIndex || state.isActive !== isActive) {
      store.setState({ cueIndex, isActive });
    }
  }

  function seek(positionMs: number): void {
    autoPausedIndex = null;
    isAutoPaused = false;
    player.seek(positionMs);
  }

  function seekToLine(index: number): void {
    const cue = options.cues[index];
    if (cue !== undefined) seek(cue.startMs + options.offsetMs);
  }

  function playLine(index: number): void {
    if (options.cues[index] === undefined) return;
    seekToLine(index);
    player.play();
  }

  function handleStep({ fromMs, toMs }: PlaybackStep): void {
    const index = findCueIndex(options.cues, fromMs - options.offsetMs);
    if (index < 0 || index === autoPausedIndex) return;
    const stopMs = getStopMs(index);
    if (stopMs <= fromMs || toMs < stopMs) return;

    const { isRepeating } = store.getState();
    if (options.isAutoPauseEnabled) player.pause();
    if (isRepeating && options.isAutoPauseEnabled) seekToLine(index);
    else if (isRepeating) playLine(index);
    else if (options.isAutoPauseEnabled) {
      autoPausedIndex = index;
      isAutoPaused = true;
      updateLine();
    }
  }

  return {
    store,
    seek,
    seekToLine,
    playLine,
    playPreviousLine: () => playLine(Math.max(0, store.getState().cueIndex - 1)),
    replayLine: () => playLine(Math.max(0, store.getState().cueIndex)),
    playNextLine: () => playLine(store.getState().cueIndex + 1),

    toggleRepeat(): void {
      const { isRepeating, cueIndex } = store.getState();
      store.setState({ isRepeating: !isRepeating });
      const hasLineEnded =
        isAutoPaused || player.store.getState().positionMs >= getStopMs(cueIndex);
      if (!isRepeating && hasLineEnded) seekToLine(cueIndex);
    },

    /** Follows the player under `nextOptions` until the returned function is called. */
    follow(nextOptions: LineOptions): () => void {
      options = nextOptions;
      const { cues, offsetMs } = options;
      player.setReportTimes(
        cues
          .flatMap((cue, index) => [cue.startMs + offsetMs, cue.endMs + offsetMs, getStopMs(index)])
          .sort((first, second) => first - second),
      );
      updateLine();
      const subscriptions = [
        player.store.subscribe(updateLine),
        player.subscribeToSteps(handleStep),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
