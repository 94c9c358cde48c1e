import { Image } from 'expo-image';
import { useEffect, useRef } from 'react';

import { useLearnerStore, useSyncStatus } from '@/src/data/learner';
import { getFrameSources } from '@/src/services/files/frameSources';
import { useServices } from '@/src/services/services';
import { useSession } from '@/src/services/session/sessionStore';
import { getUpcomingMedia } from '@/src/storage/reviewMedia';
import { useSettings } from '@/src/storage/settingsStore';
import { resolveApiUrl } from '@/src/utils/resolveApiUrl';

import { useIsOnline } from './useIsOnline';

/** Downloads the frames and recordings of upcoming cards after each sync, one at a time. */
export function useReviewMediaCache(): void {
  const { apiBaseUrl, files, reportError } = useServices();
  const store = useLearnerStore();
  const language = useSettings((settings) => settings.targetLang);
  const token = useSession((session) => session.token);
  const isOnline = useIsOnline();
  const { lastSyncedAt } = useSyncStatus();
  const requestedUrls = useRef(new Set<string>());

  useEffect(() => {
    // A download that failed is repeated after the next reconnection or launch.
    if (!isOnline) requestedUrls.current.clear();
    if (!isOnline || lastSyncedAt === null) return;
    let isCancelled = false;

    async function downloadOnce(url: string, download: () => Promise<unknown>): Promise<void> {
      if (isCancelled || requestedUrls.current.has(url)) return;
      requestedUrls.current.add(url);
      await Promise.allSettled([download()]);
    }

    async function cacheMedia(): Promise<void> {
      for (const media of await getUpcomingMedia(store, language)) {
        const [frame] = getFrameSources(media, apiBaseUrl, token);
        if (frame) {
          const { uri, headers } = frame;
          await downloadOnce(uri, () => Image.prefetch(uri, { headers, cachePolicy: 'disk' }));
        }
        if (media.audioUrl !== null) {
          const audioUrl = resolveApiUrl(media.audioUrl, apiBaseUrl);
          await downloadOnce(audioUrl, () => files.cacheFile(audioUrl));
        }
      }
    }

    cacheMedia().catch(reportError);
    return () => {
      isCancelled = true;
    };
  }, [apiBaseUrl, files, reportError, store, language, token, isOnline, lastSyncedAt]);
}
