import { createStore } from 'zustand/vanilla';

import {
  parsePageMessage,
  PLAYER_STATES,
  type PlayerCommand,
  type ProgressMessage,
} from './messages';

export const LOAD_TIMEOUT_MS = 20_000;

/** Invalid id, private or removed, and embedding disabled. Other codes are not the video's fault. */
const UNAVAILABLE_ERROR_CODES = [2, 100, 101, 150];

/** A longer step between two reports is a seek made inside the embedded player. */
const MAX_PROGRESS_STEP_MS = 2000;

export type PlayerFailure = { kind: 'unavailable' | 'retryable'; code: number | null };

export type PlayerState = {
  /** Increases when the page must be loaded again. */
  loadCount: number;
  isReady: boolean;
  failure: PlayerFailure | null;
  /** True while playback is running, buffering or requested. */
  isPlaying: boolean;
  hasEnded: boolean;
  positionMs: number;
  durationMs: number;
  /** The rate that the player reports, which can differ from the requested one. */
  rate: number;
};

/** A stretch of continuous playback. `elapsedMs` is its length in real time. */
export type PlaybackStep = { fromMs: number; toMs: number; elapsedMs: number };

export type PlayerOptions = { videoId: string; startMs: number };

export type PlayerController = ReturnType<typeof createPlayerController>;

/** Holds the state of one embedded player, which starts playing at `startMs` once it has loaded. */
export function createPlayerController({ videoId, startMs }: PlayerOptions) {
  const store = createStore<PlayerState>(() => ({
    loadCount: 0,
    isReady: false,
    failure: null,
    isPlaying: true,
    hasEnded: false,
    positionMs: startMs,
    durationMs: 0,
    rate: 1,
  }));
  const stepListeners = new Set<(step: PlaybackStep) => void>();
  let sendToPage: ((command: PlayerCommand) => void) | null = null;
  let lastReport: ProgressMessage | null = null;
  let seekId = 0;
  let requestedRate = 1;
  let reportTimesMs: readonly number[] = [];
  let isSuspended = false;

  function sendCommand(command: PlayerCommand): void {
    if (store.getState().isReady) sendToPage?.(command);
  }

  function seek(positionMs: number): void {
    seekId += 1;
    const targetMs = Math.max(0, Math.round(positionMs));
    store.setState({ positionMs: targetMs, hasEnded: false });
    sendCommand({ type: 'seek', seekId, positionMs: targetMs });
  }

  function play(): void {
    if (isSuspended) return;
    if (store.getState().hasEnded) seek(0);
    store.setState({ isPlaying: true });
    sendCommand({ type: 'play' });
  }

  function pause(): void {
    store.setState({ isPlaying: false });
    sendCommand({ type: 'pause' });
  }

  function fail(code: number | null): void {
    const isUnavailable = code !== null && UNAVAILABLE_ERROR_CODES.includes(code);
    const failure: PlayerFailure = { kind: isUnavailable ? 'unavailable' : 'retryable', code };
    store.setState({ failure, isReady: false, isPlaying: false });
  }

  function reload(): void {
    store.setState(({ loadCount }) => ({
      loadCount: loadCount + 1,
      isReady: false,
      failure: null,
    }));
  }

  function handleReady(): void {
    store.setState({ isReady: true });
    const { positionMs, isPlaying } = store.getState();
    sendCommand({ type: 'setRate', rate: requestedRate });
    sendCommand({ type: 'setReportTimes', timesMs: reportTimesMs });
    seek(positionMs);
    // Seeking starts a video that has not played yet, so a paused one needs the command too.
    sendCommand({ type: isPlaying ? 'play' : 'pause' });
  }

  function handleProgress(report: ProgressMessage): void {
    if (report.seekId !== seekId) return;
    const previous = lastReport;
    lastReport = report;
    const { state, positionMs, durationMs, rate } = report;

    // Only a change of state overrides `play` and `pause`: a report can predate the command.
    const hasStateChanged = state !== previous?.state;
    let { isPlaying, hasEnded } = store.getState();
    if (hasStateChanged && state === PLAYER_STATES.playing) isPlaying = true;
    if (hasStateChanged && state === PLAYER_STATES.paused) isPlaying = false;
    if (hasStateChanged) hasEnded = state === PLAYER_STATES.ended;
    const step = getPlaybackStep(previous, report);
    store.setState({ isPlaying: isPlaying && !hasEnded, hasEnded, positionMs, durationMs, rate });

    if (isSuspended && state === PLAYER_STATES.playing) pause();
    if (step !== null && !isSuspended) stepListeners.forEach((listener) => listener(step));
  }

  return {
    videoId,
    store,
    play,
    pause,
    seek,

    setRate(rate: number): void {
      requestedRate = rate;
      sendCommand({ type: 'setRate', rate });
    },

    /** Requests a position report at each of `timesMs`, in addition to the periodic ones. */
    setReportTimes(timesMs: readonly number[]): void {
      reportTimesMs = timesMs;
      sendCommand({ type: 'setReportTimes', timesMs });
    },

    /** A suspended player is kept paused, even if it reports that it has started to play. */
    setSuspended(value: boolean): void {
      isSuspended = value;
      if (isSuspended) pause();
    },

    retry(): void {
      reload();
      play();
    },

    subscribeToSteps(listener: (step: PlaybackStep) => void): () => void {
      stepListeners.add(listener);
      return () => void stepListeners.delete(listener);
    },

    /** Connects a page that has started to load, and returns the function that disconnects it. */
    connect(send: (command: PlayerCommand) => void): () => void {
      sendToPage = send;
      // A removed video sometimes raises no error.
      const loadTimer = setTimeout(() => {
        const { isReady, failure } = store.getState();
        if (!isReady && failure === null) fail(null);
      }, LOAD_TIMEOUT_MS);
      return () => {
        clearTimeout(loadTimer);
        sendToPage = null;
        lastReport = null;
        store.setState({ isReady: false });
      };
    },

    handleMessage(json: string): void {
      const message = parsePageMessage(json);
      if (message === null || store.getState().failure !== null) return;
      if (message.type === 'ready') handleReady();
      if (message.type === 'progress') handleProgress(message);
      if (message.type === 'autoplayBlocked') store.setState({ isPlaying: false });
      if (message.type === 'error') fail(message.code);
    },

    /** Reloads the page at the same position, unless it was terminated while loading. */
    handleTermination(): void {
      if (store.getState().isReady) reload();
      else fail(null);
    },
  };
}

function getPlaybackStep(
  previous: ProgressMessage | null,
  report: ProgressMessage,
): PlaybackStep | null {
  if (previous?.seekId !== report.seekId || previous.state !== PLAYER_STATES.playing) return null;
  const elapsedMs = (report.positionMs - previous.positionMs) / previous.rate;
  if (elapsedMs <= 0 || elapsedMs > MAX_PROGRESS_STEP_MS) return null;
  return { fromMs: previous.positionMs, toMs: report.positionMs, elapsedMs };
}
