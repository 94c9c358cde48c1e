import {
  PLAYER_STATES,
  type PageMessage,
  type PlayerCommand,
} from '@/src/services/player/messages';

const REPORT_INTERVAL_MS = 250;
const DURATION_MS = 600_000;

/** The player page for Jest. It obeys commands at once, and its time moves only in `playUntil`. */
export function createFakePlayerPage() {
  const status = { seekId: 0, state: -1, positionMs: 0, durationMs: DURATION_MS, rate: 1 };
  const listeners = new Set<(json: string) => void>();
  let reportTimesMs: readonly number[] = [];

  function postMessage(message: PageMessage): void {
    listeners.forEach((listener) => listener(JSON.stringify(message)));
  }

  function reportProgress(changes: Partial<typeof status>): void {
    postMessage({ type: 'progress', ...Object.assign(status, changes) });
  }

  const isPlaying = () => status.state === PLAYER_STATES.playing;

  return {
    status,
    postMessage,
    reportProgress,
    isPlaying,

    subscribe(listener: (json: string) => void): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    runCommand(command: PlayerCommand): void {
      if (command.type === 'play') reportProgress({ state: PLAYER_STATES.playing });
      if (command.type === 'pause') reportProgress({ state: PLAYER_STATES.paused });
      if (command.type === 'setRate') reportProgress({ rate: command.rate });
      if (command.type === 'setReportTimes') reportTimesMs = command.timesMs;
      if (command.type === 'seek') {
        reportProgress({ seekId: command.seekId, positionMs: command.positionMs });
      }
    },

    /** Plays for as long as it takes to reach `endMs` without a seek, or until it is paused. */
    playUntil(endMs: number): void {
      let remainingMs = endMs - status.positionMs;
      while (remainingMs > 0 && isPlaying()) {
        const reportTimeMs = reportTimesMs.find((timeMs) => timeMs > status.positionMs) ?? Infinity;
        const stepMs = Math.min(REPORT_INTERVAL_MS, remainingMs, reportTimeMs - status.positionMs);
        remainingMs -= stepMs;
        reportProgress({ positionMs: status.positionMs + stepMs });
      }
    },
  };
}
