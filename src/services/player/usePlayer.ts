import { useState } from 'react';
import { useStore } from 'zustand';

import {
  createPlayerController,
  type PlayerController,
  type PlayerOptions,
  type PlayerState,
} from './playerController';

/** Creates a player once. To play another video, give the calling component a new `key`. */
export function usePlayer(options: PlayerOptions): PlayerController {
  const [player] = useState(() => createPlayerController(options));
  return player;
}

export function usePlayerState<Value>(
  player: PlayerController,
  selector: (state: PlayerState) => Value,
): Value {
  return useStore(player.store, selector);
}
