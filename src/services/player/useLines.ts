import { useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';

import {
  createLineController,
  type LineController,
  type LineOptions,
  type LineState,
} from './lineController';
import type { PlayerController } from './playerController';

export function useLines(
  player: PlayerController,
  { cues, offsetMs, isAutoPauseEnabled }: LineOptions,
): LineController {
  const [lines] = useState(() => createLineController(player));
  useLayoutEffect(
    () => lines.follow({ cues, offsetMs, isAutoPauseEnabled }),
    [lines, cues, offsetMs, isAutoPauseEnabled],
  );
  return lines;
}

export function useLineState<Value>(
  lines: LineController,
  selector: (state: LineState) => Value,
): Value {
  return useStore(lines.store, selector);
}
