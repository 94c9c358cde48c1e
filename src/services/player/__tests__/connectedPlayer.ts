import { createFakePlayerPage } from '@/dev/player/fakePlayerPage';

import { createPlayerController } from '../playerController';

/** Returns a player and its fake page, which has not reported that it is ready yet. */
export function connectPlayer(startMs = 0) {
  const page = createFakePlayerPage();
  const player = createPlayerController({ videoId: 'test-es-001', startMs });
  page.subscribe(player.handleMessage);
  player.connect(page.runCommand);
  return { page, player };
}

export function startPlayer(startMs = 0) {
  const { page, player } = connectPlayer(startMs);
  page.postMessage({ type: 'ready' });
  return { page, player };
}
