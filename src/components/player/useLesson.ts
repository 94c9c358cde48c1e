import { useMemo } from 'react';

import { useLanguagePair, type VideoTracks } from '@/src/data/tracks';

import { createLesson, type Lesson } from './lesson';

/** Returns null until the target track has a cue. */
export function useLesson(videoId: string, tracks: VideoTracks | undefined): Lesson | null {
  const { targetLang, nativeLang } = useLanguagePair();
  const target = tracks?.target ?? null;
  const native = tracks?.native?.id === target?.id ? null : (tracks?.native ?? null);
  const title = tracks?.video?.title ?? '';
  const thumbnailUrl = tracks?.video?.thumbnailUrl || null;

  return useMemo(() => {
    if (target === null || target.cues.length === 0) return null;
    const video = { id: videoId, title, thumbnailUrl };
    return createLesson({ video, lang: targetLang, nativeLang, target, native });
  }, [videoId, title, thumbnailUrl, targetLang, nativeLang, target, native]);
}
