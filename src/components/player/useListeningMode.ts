import type { PlayerController } from '@/src/services/player/playerController';
import { usePlayerState } from '@/src/services/player/usePlayer';
import { useSettings } from '@/src/storage/settingsStore';

/** Returns which lines listening mode hides now. A pause reveals them. */
export function useListeningMode(player: PlayerController) {
  const listeningMode = useSettings((settings) => settings.listeningMode);
  const isHiding = usePlayerState(
    player,
    (state) => state.isPlaying && listeningMode !== 'showBoth',
  );
  return { isNativeHidden: isHiding, isTargetHidden: isHiding && listeningMode === 'hideBoth' };
}
