import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import {
  PLAYER_STATES,
  type PageMessage,
  type PlayerCommand,
} from '@/src/services/player/messages';
import type { PlayerHostProps, PlayerPlatform } from '@/src/services/player/playerPlatform';

const REPORT_INTERVAL_MS = 250;

export type FakePlayerPlatform = ReturnType<typeof createFakePlayerPlatform>;

/** A player for Jest. It is ready once mounted, and its time moves only through `playUntil`. */
export function createFakePlayerPlatform(durationMs = 600_000) {
  const page = { seekId: 0, state: -1, positionMs: 0, durationMs, rate: 1 };
  const commands: PlayerCommand[] = [];
  const listeners = new Set<(json: string) => void>();
  let reportTimesMs: readonly number[] = [];

  function postMessage(message: PageMessage): void {
    listeners.forEach((listener) => listener(JSON.stringify(message)));
  }

  function reportProgress(changes: Partial<typeof page>): void {
    postMessage({ type: 'progress', ...Object.assign(page, changes) });
  }

  function runCommand(command: PlayerCommand): void {
    commands.push(command);
    if (command.type === 'play') reportProgress({ state: PLAYER_STATES.playing });
    if (command.type === 'pause') reportProgress({ state: PLAYER_STATES.paused });
    if (command.type === 'setRate') reportProgress({ rate: command.rate });
    if (command.type === 'setReportTimes') reportTimesMs = command.timesMs;
    if (command.type === 'seek') {
      reportProgress({ seekId: command.seekId, positionMs: command.positionMs });
    }
  }

  function FakePlayerHost({ ref, title, onMessage }: PlayerHostProps) {
    useImperativeHandle(ref, () => ({ sendCommand: runCommand }));
    useEffect(() => {
      listeners.add(onMessage);
      postMessage({ type: 'ready' });
      return () => void listeners.delete(onMessage);
    }, [onMessage]);
    return <View testID="embedded-player" aria-label={title} />;
  }

  const platform: PlayerPlatform = {
    Host: FakePlayerHost,
    resolveSource: async () => ({ apiUrl: 'https://player.test/api', origin: 'https://app.test' }),
  };

  return {
    ...platform,
    page,
    commands,
    postMessage,
    reportProgress,
    isPlaying: () => page.state === PLAYER_STATES.playing,

    /** Plays for as long as it takes to reach `endMs` without a seek, or until it is paused. */
    playUntil(endMs: number): void {
      let remainingMs = endMs - page.positionMs;
      while (remainingMs > 0 && page.state === PLAYER_STATES.playing) {
        const reportTimeMs = reportTimesMs.find((timeMs) => timeMs > page.positionMs) ?? Infinity;
        const stepMs = Math.min(REPORT_INTERVAL_MS, remainingMs, reportTimeMs - page.positionMs);
        remainingMs -= stepMs;
        reportProgress({ positionMs: page.positionMs + stepMs });
      }
    },
  };
}
