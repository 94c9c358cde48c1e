import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  createWatchRecorder,
  getVideoHistory,
  getVideoState,
  removeFromVideoHistory,
  saveTimingOffset,
  saveVideoPosition,
} from '@/src/storage/watching';
import type { TargetLanguage } from '@/src/utils/languages';

import { useLearner, useLearnerStore } from './learnerContext';
import { getLocalQueryOptions, useLearnerMutation, useLearnerQuery } from './queries';

/** Returns a stable function that adds seconds of playing time to this visit's watch session. */
export function useWatchRecorder(videoId: string) {
  const store = useLearnerStore();
  return useMemo(() => createWatchRecorder(store, videoId), [store, videoId]);
}

export function useVideoState(videoId: string) {
  const { userId, store } = useLearner();
  return useQuery({
    ...getLocalQueryOptions(userId, ['videoState', videoId], ['videos']),
    queryFn: () => getVideoState(store, videoId),
    // The first result is the resume position, so it must not come from an earlier visit's cache.
    gcTime: 0,
  });
}

export function useVideoHistory(language: TargetLanguage) {
  return useLearnerQuery(['videoHistory', language], ['videos'], (store) =>
    getVideoHistory(store, language),
  );
}

export const useSaveVideoPosition = () => useLearnerMutation(saveVideoPosition);
export const useSaveTimingOffset = () => useLearnerMutation(saveTimingOffset);
export const useRemoveFromVideoHistory = () => useLearnerMutation(removeFromVideoHistory);
