import { PLAYER_STATES } from '../messages';
import { LOAD_TIMEOUT_MS, type PlayerController } from '../playerController';
import { connectPlayer, startPlayer } from './connectedPlayer';

jest.useFakeTimers();

function countElapsedTime(player: PlayerController) {
  const counter = { elapsedMs: 0 };
  player.subscribeToSteps(({ elapsedMs }) => (counter.elapsedMs += elapsedMs));
  return counter;
}

test('a loaded player starts at the requested position and rate', () => {
  const { page, player } = connectPlayer(90_500);
  player.setRate(0.75);

  page.postMessage({ type: 'ready' });

  expect(page.status).toMatchObject({
    state: PLAYER_STATES.playing,
    positionMs: 90_500,
    rate: 0.75,
  });
});

test('a player that was paused while loading stays paused', () => {
  const { page, player } = connectPlayer();
  player.pause();

  page.postMessage({ type: 'ready' });

  expect(page.isPlaying()).toBe(false);
});

test('a report that predates a seek does not move the position back', () => {
  const { page, player } = startPlayer();
  const staleReport = { ...page.status, positionMs: 250 };
  player.seek(60_000);

  page.postMessage({ type: 'progress', ...staleReport });

  expect(player.store.getState().positionMs).toBe(60_000);
});

test('blocked autoplay leaves the player paused', () => {
  const { page, player } = startPlayer();
  page.postMessage({ type: 'autoplayBlocked' });
  expect(player.store.getState().isPlaying).toBe(false);
});

test('playing a video that has ended starts it again', () => {
  const { page, player } = startPlayer();
  page.reportProgress({ state: PLAYER_STATES.ended, positionMs: page.status.durationMs });

  player.play();

  expect(page.status).toMatchObject({ state: PLAYER_STATES.playing, positionMs: 0 });
});

test.each([
  'not JSON',
  '{"type":"progress","positionMs":"soon"}',
  '{"event":"infoDelivery"}',
  'null',
])('the message %s changes nothing', (json) => {
  const { player } = startPlayer();
  const state = player.store.getState();
  player.handleMessage(json);
  expect(player.store.getState()).toBe(state);
});

describe('failures', () => {
  test.each([
    [100, 'unavailable'],
    [150, 'unavailable'],
    [5, 'retryable'],
    [153, 'retryable'],
  ])('error %i is %s', (code, expectedKind) => {
    const { page, player } = connectPlayer();
    page.postMessage({ type: 'error', code });
    expect(player.store.getState().failure).toEqual({ kind: expectedKind, code });
  });

  test('a page that never becomes ready times out with a retryable failure', () => {
    const { player } = connectPlayer();
    jest.advanceTimersByTime(LOAD_TIMEOUT_MS);
    expect(player.store.getState().failure?.kind).toBe('retryable');
  });

  test('a page that is terminated while loading is not reloaded in a loop', () => {
    const { player } = connectPlayer();
    player.handleTermination();
    expect(player.store.getState()).toMatchObject({ loadCount: 0, failure: { kind: 'retryable' } });
  });
});

describe('playing time', () => {
  test('is real time, whatever the rate', () => {
    const { page, player } = startPlayer();
    const counter = countElapsedTime(player);
    player.setRate(0.5);

    page.playUntil(5000);

    expect(counter.elapsedMs).toBe(10_000);
  });

  test('excludes seeks by the app and inside the embedded player', () => {
    const { page, player } = startPlayer();
    const counter = countElapsedTime(player);

    player.seek(1500);
    page.reportProgress({ positionMs: 300_000 });
    page.playUntil(301_000);

    expect(counter.elapsedMs).toBe(1000);
  });
});

test('a suspended player that starts by itself is paused again', () => {
  const { page, player } = startPlayer();
  player.setSuspended(true);

  page.reportProgress({ state: PLAYER_STATES.playing });

  expect(page.isPlaying()).toBe(false);
});
