import { useState } from 'react';

import type { PlayerController } from '@/src/services/player/playerController';

import type { LineSelection, WordSelection } from './selection';

export type Sheet =
  | { kind: 'word'; selection: WordSelection; key: string }
  | { kind: 'grammar'; selection: LineSelection }
  | { kind: 'beforeYouWatch' }
  | { kind: 'options' };

type SheetState = { sheet: Sheet; parent: Sheet | null; shouldResume: boolean };

export type Sheets = ReturnType<typeof useSheets>;

export function createWordSheet(selection: WordSelection): Sheet {
  return { kind: 'word', selection, key: `${selection.cue.index}:${selection.firstTokenIndex}` };
}

/** Opening a sheet pauses the video, and closing it resumes only what it paused. */
export function useSheets(player: PlayerController) {
  const [state, setState] = useState<SheetState | null>(null);

  /** Replaces any open sheet. Closing the new one returns to `parent`. */
  function open(sheet: Sheet, parent: Sheet | null = state?.parent ?? null): void {
    // The timing is adjusted by ear, so the options leave the video playing.
    const shouldPause = sheet.kind !== 'options';
    const didPause = shouldPause && player.store.getState().isPlaying;
    if (shouldPause) player.pause();
    setState({ sheet, parent, shouldResume: didPause || (state?.shouldResume ?? false) });
  }

  function close(): void {
    if (state?.parent) {
      setState({ ...state, sheet: state.parent, parent: null });
      return;
    }
    if (state?.shouldResume) player.play();
    setState(null);
  }

  return { current: state?.sheet ?? null, open, close };
}
