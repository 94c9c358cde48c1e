import type { Schemas } from '@/src/data/apiClient';

import { HttpError, type ApiContext, type Routes } from './routing';
import { buildJob, buildVideoTracks } from './sampleTracks';

export function createVideosApi({ account }: ApiContext) {
  const socketListeners = new Set<() => void>();
  let tracks = buildVideoTracks();

  function startJob(name: 'transcription' | 'translation'): Schemas['TrackSummary'] {
    if (account.entitlement.tier === 'free') throw new HttpError(402, 'premium_required');
    const origin = name === 'transcription' ? 'ai_transcribed' : 'machine_translated';
    const job = buildJob({ id: name, origin, status: 'pending', progress: 0 });
    tracks = { ...tracks, [name]: job };
    return job;
  }

  const routes: Routes = {
    'GET /videos/{videoId}/tracks': () => tracks,
    'POST /videos/{videoId}/tracks/retry': () => undefined,
    'POST /videos/{videoId}/reports': () => undefined,
    'POST /videos/{videoId}/ai-subtitles': () => startJob('transcription'),
    'POST /videos/{videoId}/ai-translation': () => startJob('translation'),
  };

  return {
    routes,

    /** Sets the tracks of every video: the sample tracks, changed by `fields`. */
    setTracks(fields: Partial<Schemas['VideoTracks']>): void {
      tracks = buildVideoTracks(fields);
    },

    openWebSocket(_url: string, _firstMessage: string, onMessage: () => void) {
      socketListeners.add(onMessage);
      return () => void socketListeners.delete(onMessage);
    },

    /** Sends a message over each open WebSocket, as the server does when a job changes. */
    pushJobUpdate(): void {
      socketListeners.forEach((listener) => listener());
    },
  };
}
