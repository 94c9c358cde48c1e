import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useSettings } from '@/src/storage/settingsStore';

import { getData, type ApiClient, type Schemas } from './apiClient';
import { useApi } from './useApi';

const CAPTION_POLL_INTERVAL_MS = 1000;
const JOB_POLL_INTERVAL_MS = 3000;
const NOT_MODIFIED = 304;

export type Token = Schemas['TrackWord'] & { start: number; end: number };
export type Cue = Omit<Schemas['TrackCue'], 'tokens'> & { tokens: Token[] };
export type Job = Schemas['TrackSummary'];
export type Track = Job & { cues: Cue[] };

export type VideoTracks = Omit<Schemas['VideoTracks'], 'target' | 'native'> & {
  target: Track | null;
  native: Track | null;
  etag: string | null;
};

type LanguagePair = Schemas['LanguagePair'];

/** The API client types a tuple in a response as an array. */
type ReceivedTrack = Omit<Schemas['Track'], 'cues'> & {
  cues: (Omit<Cue, 'tokens'> & { tokens: number[][] })[];
};

/** On the wire, a cue refers to the track's list of distinct words. */
export function expandTrack({ words, cues, ...summary }: ReceivedTrack): Track {
  const expandToken = ([wordIndex = -1, start = 0]: number[]): Token[] => {
    const word = words[wordIndex];
    // In V8, a literal that adds properties after a spread is about three times slower.
    return word ? [{ start, end: start + word.text.length, ...word }] : [];
  };
  return {
    ...summary,
    cues: cues.map((cue) => ({ ...cue, tokens: cue.tokens.flatMap(expandToken) })),
  };
}

/** An unchanged track keeps its identity, so a job's progress does not render the transcript again. */
function updateTrack(previous: Track | null | undefined, received: ReceivedTrack | null) {
  if (received === null) return null;
  const isUnchanged =
    previous?.id === received.id &&
    previous.revision === received.revision &&
    previous.status === received.status;
  return isUnchanged ? previous : expandTrack(received);
}

async function fetchTracks(
  api: ApiClient,
  videoId: string,
  languages: LanguagePair,
  previous: VideoTracks | undefined,
  signal: AbortSignal,
): Promise<VideoTracks> {
  const call = api.GET('/videos/{video_id}/tracks', {
    params: {
      path: { video_id: videoId },
      query: languages,
      header: { 'if-none-match': previous?.etag ?? undefined },
    },
    signal,
  });
  const tracks = await getData(call);
  const { status, headers } = (await call).response;
  if (status === NOT_MODIFIED && previous !== undefined) return previous;
  return {
    ...tracks,
    target: updateTrack(previous?.target, tracks.target),
    native: updateTrack(previous?.native, tracks.native),
    etag: headers.get('ETag'),
  };
}

export function isJobActive(job: Job | null | undefined): boolean {
  return job?.status === 'pending' || job?.status === 'processing';
}

export function hasActiveJob(tracks: VideoTracks | undefined): boolean {
  return isJobActive(tracks?.transcription) || isJobActive(tracks?.translation);
}

function getPollInterval(tracks: VideoTracks | undefined): number | false {
  if (tracks?.captionState === 'fetching' || tracks?.nativeCaptionState === 'fetching') {
    return CAPTION_POLL_INTERVAL_MS;
  }
  return hasActiveJob(tracks) && JOB_POLL_INTERVAL_MS;
}

export function useLanguagePair(): LanguagePair {
  const targetLang = useSettings((settings) => settings.targetLang);
  const nativeLang = useSettings((settings) => settings.nativeLang);
  return { targetLang, nativeLang };
}

export function getTracksQueryKey(videoId: string) {
  return ['tracks', videoId];
}

/** Polls while the server is fetching captions or running an AI job. */
export function useTracks(videoId: string) {
  const api = useApi();
  const languages = useLanguagePair();
  return useQuery<VideoTracks>({
    queryKey: [...getTracksQueryKey(videoId), languages],
    queryFn: ({ client, queryKey, signal }) =>
      fetchTracks(api, videoId, languages, client.getQueryData(queryKey), signal),
    refetchInterval: (query) => getPollInterval(query.state.data),
    refetchOnWindowFocus: false,
    staleTime: 0,
    structuralSharing: false,
  });
}

const TRACK_REQUEST_PATHS = {
  captions: '/videos/{video_id}/tracks/retry',
  transcription: '/videos/{video_id}/ai-subtitles',
  translation: '/videos/{video_id}/ai-translation',
} as const;

export type TrackRequest = keyof typeof TRACK_REQUEST_PATHS;

/** Asks the server for a missing track. It stays pending until the tracks show the result. */
export function useRequestTrack(videoId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const languages = useLanguagePair();
  return useMutation({
    mutationFn: (request: TrackRequest) =>
      getData(
        api.POST(TRACK_REQUEST_PATHS[request], {
          params: { path: { video_id: videoId } },
          body: languages,
        }),
      ),
    onSettled: () => queryClient.invalidateQueries({ queryKey: getTracksQueryKey(videoId) }),
  });
}
