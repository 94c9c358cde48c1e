import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/src/services/services';
import { useSession } from '@/src/services/session/sessionStore';

import { getTracksQueryKey, isJobActive, type Job } from './tracks';

/**
 * Refetches the tracks whenever the server reports a change of `job`. Polling continues beside
 * it, so a connection that fails is not opened again.
 */
export function useJobUpdates(videoId: string, job: Job | null | undefined): void {
  const { apiBaseUrl, openWebSocket } = useServices();
  const queryClient = useQueryClient();
  const token = useSession((session) => session.token);
  const trackId = job && isJobActive(job) ? job.id : null;

  useEffect(() => {
    if (trackId === null || token === null) return;
    const url = `${apiBaseUrl.replace(/^http/, 'ws')}/tracks/${trackId}/updates`;
    const queryKey = getTracksQueryKey(videoId);
    // A token in the URL would be written to access logs.
    return openWebSocket(url, JSON.stringify({ token }), () => {
      void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    });
  }, [trackId, apiBaseUrl, openWebSocket, queryClient, token, videoId]);
}
