import { createLineController, type LineOptions } from '../lineController';
import { startPlayer } from './connectedPlayer';

jest.useFakeTimers();

const CUES = [
  { startMs: 1000, endMs: 3000 },
  { startMs: 3000, endMs: 5000 },
  { startMs: 8000, endMs: 9000 },
];

function followLines(options: Partial<LineOptions> = {}) {
  const { page, player } = startPlayer();
  const lines = createLineController(player);
  lines.follow({ cues: CUES, offsetMs: 0, isAutoPauseEnabled: false, ...options });
  return { page, player, lines, getLine: lines.store.getState };
}

test('at the boundary of two cues only the second is active', () => {
  const { lines, getLine } = followLines();
  lines.seek(3000);
  expect(getLine()).toMatchObject({ cueIndex: 1, isActive: true });
});

test('the previous line stays, inactive, during a pause in speech', () => {
  const { page, getLine } = followLines();
  page.playUntil(6000);
  expect(getLine()).toMatchObject({ cueIndex: 1, isActive: false });
});

test('a time update inside a cue does not change the line state', () => {
  const { page, getLine } = followLines();
  page.playUntil(1000);
  const state = getLine();

  page.playUntil(2999);

  expect(getLine()).toBe(state);
});

test.each([
  ['playPreviousLine', 1000],
  ['replayLine', 3000],
  ['playNextLine', 8000],
] as const)('%s from the second line plays from %i ms', (action, expectedPositionMs) => {
  const { page, player, lines } = followLines();
  page.playUntil(4000);
  player.pause();

  lines[action]();

  expect([page.status.positionMs, page.isPlaying()]).toEqual([expectedPositionMs, true]);
});

describe('timing offset', () => {
  test('a positive offset shows a line later', () => {
    const { page, getLine } = followLines({ offsetMs: 500 });
    page.playUntil(3499);
    expect(getLine().cueIndex).toBe(0);
    page.playUntil(3500);
    expect(getLine().cueIndex).toBe(1);
  });

  test('moves the start of a replayed line', () => {
    const { page, lines } = followLines({ offsetMs: -250 });
    lines.playLine(1);
    expect(page.status.positionMs).toBe(2750);
  });
});

describe('auto-pause', () => {
  test('stops at the end of a line and keeps showing it', () => {
    const { page, getLine } = followLines({ isAutoPauseEnabled: true });
    page.playUntil(9000);
    expect([page.status.positionMs, getLine().cueIndex]).toEqual([3000, 0]);
  });

  test('plays into the silence after a line, so its end is not clipped', () => {
    const { page, lines } = followLines({ isAutoPauseEnabled: true });
    lines.playLine(1);
    page.playUntil(9000);
    expect(page.status.positionMs).toBe(5200);
  });

  test('does not stop again when the player came to rest just before the end of the line', () => {
    const { page, player } = followLines({ isAutoPauseEnabled: true });
    page.playUntil(3000);
    page.reportProgress({ positionMs: 2980 });

    player.play();
    page.reportProgress({ positionMs: 2990 });
    page.playUntil(4000);

    expect([page.status.positionMs, page.isPlaying()]).toEqual([4000, true]);
  });

  test('stops again after a replayed line', () => {
    const { page, lines } = followLines({ isAutoPauseEnabled: true });
    page.playUntil(3000);

    lines.replayLine();
    page.playUntil(9000);

    expect(page.status.positionMs).toBe(3000);
  });
});

describe('repeat', () => {
  test('returns to the start of the line at its end', () => {
    const { page, lines } = followLines();
    page.playUntil(2000);

    lines.toggleRepeat();
    page.playUntil(3500);

    expect([page.status.positionMs, page.isPlaying()]).toEqual([1500, true]);
  });

  test('turned on during a pause in speech repeats the line before it', () => {
    const { page, lines } = followLines();
    page.playUntil(7000);
    lines.toggleRepeat();
    expect(page.status.positionMs).toBe(3000);
  });

  test('with auto-pause waits at the start of the line', () => {
    const { page, lines } = followLines({ isAutoPauseEnabled: true });
    lines.toggleRepeat();
    page.playUntil(4000);
    expect([page.status.positionMs, page.isPlaying()]).toEqual([1000, false]);
  });
});
