import type { Schemas } from '@/src/data/apiClient';
import { foldSearchText } from '@/src/storage/text';

import { HttpError, type Routes } from './routing';
import { buildVideo } from './sampleTracks';

const SHELVES = ['beginner', 'intermediate', 'advanced'] as const;
const KNOWN_SHARE = 0.91;

const SAMPLE_VIDEOS = [
  buildVideo({ topics: ['food'] }),
  buildVideo({
    id: 'test-es-002',
    title: 'El tren de la noche',
    shelf: 'intermediate',
    topics: ['travel'],
    difficulty: 48,
    hasCaptions: false,
  }),
];

export function createDiscoverApi() {
  let videos = SAMPLE_VIDEOS;

  const routes: Routes = {
    'GET /discover': ({ query }): Schemas['DiscoverPage'] => {
      const { lang, shelf, topic, q = '', offset = '0', limit } = Object.fromEntries(query);
      const endOffset = Number(offset) + Number(limit);
      const listedVideos = videos.filter((video) => video.lang === lang);
      const matches = listedVideos.filter(
        ({ title, topics }) =>
          foldSearchText(title).includes(foldSearchText(q)) &&
          (!topic || topics.some((name) => name === topic)),
      );
      return {
        topics: [...new Set(listedVideos.flatMap(({ topics }) => topics))],
        shelves: SHELVES.filter((name) => !shelf || name === shelf).map((name) => {
          const shelfVideos = matches.filter((video) => video.shelf === name);
          return {
            shelf: name,
            videos: shelfVideos.slice(Number(offset), endOffset),
            nextOffset: endOffset < shelfVideos.length ? endOffset : null,
          };
        }),
      };
    },
    'GET /recommendations': (): Schemas['Recommendations'] => ({ videos: [] }),
    'POST /recommendations/known-shares': (): Schemas['KnownShares'] => ({
      shares: Object.fromEntries(videos.map(({ id }) => [id, KNOWN_SHARE])),
    }),
    'POST /videos/resolve': ({ body }): Schemas['VideoLink'] => {
      const { text } = body as Schemas['LinkRequest'];
      const [, videoId, startSec = 0] =
        /(?:^|youtu\.be\/)([\w-]{11})(?:\?t=(\d+))?$/.exec(text) ?? [];
      if (videoId) return { videoId, startSec: Number(startSec) };
      throw new HttpError(422, text.includes('/@') ? 'channel_link' : 'not_a_video');
    },
  };

  return {
    routes,
    setVideos: (nextVideos: Schemas['VideoSummary'][]) => void (videos = nextVideos),
  };
}
