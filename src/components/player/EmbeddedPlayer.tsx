import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId, useLayoutEffect, useRef } from 'react';
import { AppState } from 'react-native';

import type { PlayerController } from '@/src/services/player/playerController';
import { createPlayerPage } from '@/src/services/player/playerPage';
import type { PlayerHostHandle } from '@/src/services/player/playerPlatform';
import { usePlayerState } from '@/src/services/player/usePlayer';
import { useServices } from '@/src/services/services';

type Props = { player: PlayerController; title: string };

function useKeepAwakeWhilePlaying(player: PlayerController): void {
  const tag = useId();
  const isPlaying = usePlayerState(player, (state) => state.isPlaying);

  useEffect(() => {
    if (!isPlaying) return;
    // The system can refuse the lock, and playback does not depend on it.
    const activation = activateKeepAwakeAsync(tag);
    activation.catch(() => {});
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => {});
  }, [isPlaying, tag]);
}

/** YouTube forbids playback that cannot be seen: in the background or under another screen. */
function useSuspensionWhileHidden(player: PlayerController): void {
  const isFocused = useIsFocused();

  useEffect(() => {
    const update = (appState: string) =>
      player.setSuspended(!isFocused || appState === 'background');
    update(AppState.currentState);
    const subscription = AppState.addEventListener('change', update);
    return () => subscription.remove();
  }, [player, isFocused]);
}

/** Fills its parent with the video of `player`. The parent shows the player's `failure`. */
export function EmbeddedPlayer({ player, title }: Props) {
  const { Host, resolveSource } = useServices().player;
  const hostRef = useRef<PlayerHostHandle>(null);
  const loadCount = usePlayerState(player, (state) => state.loadCount);
  const { data: source } = useQuery({
    queryKey: ['playerSource', player.videoId, loadCount],
    queryFn: () => resolveSource(player.videoId),
    staleTime: Infinity,
  });

  useKeepAwakeWhilePlaying(player);
  useSuspensionWhileHidden(player);

  // Each load of the page gets a new connection and a new load timeout.
  useLayoutEffect(
    () => player.connect((command) => hostRef.current?.sendCommand(command)),
    [player, loadCount],
  );

  if (source === undefined) return null;
  return (
    <Host
      key={loadCount}
      ref={hostRef}
      html={createPlayerPage(player.videoId, source)}
      origin={source.origin}
      title={title}
      onMessage={player.handleMessage}
      onTerminate={player.handleTermination}
    />
  );
}
