import { Platform } from 'react-native';

import type { PlayerPlatform } from '@/src/services/player/playerPlatform';
import { YOUTUBE_API_URL, youTubePlatform } from '@/src/services/player/youTubePlatform';

import { IframePlayerHost } from './IframePlayerHost';

/** Plays the dev server's local videos through its IFrame API stand-in, and others on YouTube. */
export function createDevPlayerPlatform(apiBaseUrl: string): PlayerPlatform {
  const isBrowser = Platform.OS === 'web';

  return {
    Host: isBrowser ? IframePlayerHost : youTubePlatform.Host,

    async resolveSource(videoId) {
      const response = await fetch(`${apiBaseUrl}/dev/videos/${videoId}`);
      // Android blocks HTTP content in an HTTPS page, so the page takes the server's origin.
      if (response.status !== 404) {
        return { apiUrl: `${apiBaseUrl}/dev/player/iframe_api`, origin: apiBaseUrl };
      }
      return isBrowser
        ? { apiUrl: YOUTUBE_API_URL, origin: window.location.origin }
        : youTubePlatform.resolveSource(videoId);
    },
  };
}
