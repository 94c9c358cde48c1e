import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { PlayerHostProps, PlayerPlatform } from '@/src/services/player/playerPlatform';

import { createFakePlayerPage } from './fakePlayerPage';

/** Returns a platform for Jest whose page is ready once mounted, with the controls of that page. */
export function createFakePlayerPlatform() {
  const page = createFakePlayerPage();

  function FakePlayerHost({ ref, title, onMessage, onTerminate }: PlayerHostProps) {
    useImperativeHandle(ref, () => ({ sendCommand: page.runCommand }));
    useEffect(() => {
      const unsubscribe = page.subscribe(onMessage);
      page.postMessage({ type: 'ready' });
      return unsubscribe;
    }, [onMessage]);
    return <View testID="embedded-player" aria-label={title} {...{ onTerminate }} />;
  }

  const platform: PlayerPlatform = {
    Host: FakePlayerHost,
    resolveSource: async () => ({ apiUrl: 'https://player.test/api', origin: 'https://app.test' }),
  };
  return { ...platform, ...page };
}
