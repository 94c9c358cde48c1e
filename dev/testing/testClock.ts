import type { Clock } from '@/src/utils/clock';

export type TestClock = Clock & {
  setTime(isoTime: string): void;
  advance(durationMs: number): void;
  setTimeZone(timeZone: string): void;
};

function createWallTimeFormat(timeZone: string): Intl.DateTimeFormat {
  // The Swedish locale formats as "YYYY-MM-DD hh:mm:ss".
  return new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'medium' });
}

/** Returns a clock that moves only on request and is independent of the process's time zone. */
export function createTestClock(isoTime = '2027-03-10T12:00:00Z', timeZone = 'UTC'): TestClock {
  let currentTime = Date.parse(isoTime);
  let wallTimeFormat = createWallTimeFormat(timeZone);
  return {
    now: () => currentTime,
    getUtcOffsetMs(timestamp) {
      const wallTime = Date.parse(`${wallTimeFormat.format(timestamp).replace(' ', 'T')}Z`);
      return wallTime - Math.floor(timestamp / 1000) * 1000;
    },
    setTime(nextIsoTime) {
      currentTime = Date.parse(nextIsoTime);
    },
    advance(durationMs) {
      currentTime += durationMs;
    },
    setTimeZone(nextTimeZone) {
      wallTimeFormat = createWallTimeFormat(nextTimeZone);
    },
  };
}
