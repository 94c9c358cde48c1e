import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/src/services/services';
import { useSession, useUserId } from '@/src/services/session/sessionStore';
import { getLevelThreshold } from '@/src/storage/settingsSchema';
import { useSettings } from '@/src/storage/settingsStore';
import {
  readCachedCatalog,
  writeCachedCatalog,
  type Catalog,
  type CatalogVideo,
} from '@/src/storage/shelfCache';
import type { TargetLanguage } from '@/src/utils/languages';
import type { CatalogFilter, ShelfName } from '@/src/utils/shelves';

import { getData, type ApiClient } from './apiClient';
import { useSyncStatus } from './learner';
import { useApi } from './useApi';

const VIDEOS_PER_SHELF = 12;
const VIDEOS_PER_PAGE = 30;
const MAX_SEARCH_LENGTH = 200;
const CATALOG_QUERY_KEY = ['catalog'];

type LearnerLevel = { lang: TargetLanguage; levelThreshold: string | null };

function useLearnerLevel(): LearnerLevel {
  const lang = useSettings((settings) => settings.targetLang);
  const levelThreshold = useSettings((settings) => getLevelThreshold(settings, lang));
  return { lang, levelThreshold };
}

export function isFiltered({ topic, search }: CatalogFilter): boolean {
  return Boolean(topic || search);
}

async function fetchRecommendations(api: ApiClient, level: LearnerLevel): Promise<CatalogVideo[]> {
  return (await getData(api.GET('/recommendations', { params: { query: level } }))).videos;
}

/** Fetches shelves with each video's known share. They are useful without it, if that fails. */
async function fetchShelves(
  api: ApiClient,
  level: LearnerLevel,
  { topic, search }: CatalogFilter,
  page: { shelf?: Exclude<ShelfName, 'recommended'>; offset?: number; limit: number },
) {
  const query = { lang: level.lang, topic, q: search?.slice(0, MAX_SEARCH_LENGTH), ...page };
  const { shelves, topics } = await getData(api.GET('/discover', { params: { query } }));
  const videoIds = shelves.flatMap(({ videos }) => videos.map(({ id }) => id));
  const knownShares = await getData(
    api.POST('/recommendations/known-shares', { body: { ...level, videoIds } }),
  ).catch(() => null);

  return {
    topics,
    shelves: shelves.map(({ videos, ...shelf }) => ({
      ...shelf,
      videos: videos.map((video) => ({ ...video, knownShare: knownShares?.shares[video.id] })),
    })),
  };
}

async function fetchCatalog(
  api: ApiClient,
  level: LearnerLevel,
  filter: CatalogFilter,
): Promise<Catalog> {
  const [{ shelves, topics }, recommendedVideos] = await Promise.all([
    fetchShelves(api, level, filter, { limit: VIDEOS_PER_SHELF }),
    isFiltered(filter) ? [] : fetchRecommendations(api, level).catch(() => []),
  ]);
  const recommendedShelf = {
    shelf: 'recommended' as const,
    videos: recommendedVideos.slice(0, VIDEOS_PER_SHELF),
  };
  return {
    topics,
    shelves: [recommendedShelf, ...shelves].filter(({ videos }) => videos.length > 0),
  };
}

/** Until the server answers, the unfiltered catalog comes from the device's cache. */
export function useCatalog(filter: CatalogFilter) {
  const api = useApi();
  const userId = useUserId();
  const level = useLearnerLevel();
  const { reportError } = useServices();
  const cacheQueryKey = ['cachedCatalog', level.lang];

  const cache = useQuery({
    queryKey: cacheQueryKey,
    queryFn: () => readCachedCatalog(userId, level.lang),
    staleTime: Infinity,
  });
  const remote = useQuery({
    queryKey: [...CATALOG_QUERY_KEY, level, filter],
    enabled: !cache.isPending,
    async queryFn({ client }) {
      const catalog = await fetchCatalog(api, level, filter);
      // A response that arrives after a deletion must not store the user's data again.
      if (!isFiltered(filter) && useSession.getState().user?.id === userId) {
        client.setQueryData(cacheQueryKey, catalog);
        writeCachedCatalog(userId, level.lang, catalog).catch(reportError);
      }
      return catalog;
    },
  });

  return {
    shelves: (isFiltered(filter) ? remote.data : (remote.data ?? cache.data))?.shelves,
    topics: (cache.data ?? remote.data)?.topics,
    error: remote.isFetching ? null : remote.error,
    refetch: remote.refetch,
  };
}

/** The server computes known shares, so they are fetched again once it has every local change. */
export function useCatalogRefresh(isVisible: boolean): void {
  const queryClient = useQueryClient();
  const isSynced = useSyncStatus().pendingCount === 0;

  useEffect(() => {
    if (!isVisible || !isSynced) return;
    void queryClient.invalidateQueries({ queryKey: CATALOG_QUERY_KEY }, { cancelRefetch: false });
  }, [queryClient, isVisible, isSynced]);
}

/** `data` is the flat list of the pages loaded so far. */
export function useShelfVideos(shelf: ShelfName, filter: CatalogFilter) {
  const api = useApi();
  const level = useLearnerLevel();

  return useInfiniteQuery({
    queryKey: ['shelf', level, shelf, filter],
    async queryFn({ pageParam: offset }) {
      if (shelf === 'recommended') {
        return { videos: await fetchRecommendations(api, level), nextOffset: null };
      }
      const page = { shelf, offset, limit: VIDEOS_PER_PAGE };
      const [result] = (await fetchShelves(api, level, filter, page)).shelves;
      const videos: CatalogVideo[] = result?.videos ?? [];
      return { videos, nextOffset: result?.nextOffset ?? null };
    },
    initialPageParam: 0,
    getNextPageParam: ({ nextOffset }) => nextOffset,
    // A video that is added between two requests shifts another one onto both pages.
    select: ({ pages }) => [
      ...new Map(pages.flatMap(({ videos }) => videos).map((video) => [video.id, video])).values(),
    ],
  });
}
