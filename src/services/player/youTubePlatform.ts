import { applicationId } from 'expo-application';

import type { PlayerPlatform } from './playerPlatform';
import { WebViewPlayerHost } from './WebViewPlayerHost';

export const YOUTUBE_API_URL = 'https://www.youtube.com/iframe_api';

export const youTubePlatform: PlayerPlatform = {
  Host: WebViewPlayerHost,
  // YouTube identifies an app by this origin and reports error 153 without it.
  resolveSource: async () => ({
    apiUrl: YOUTUBE_API_URL,
    origin: `https://${applicationId}`.toLowerCase(),
  }),
};
