import { z } from 'zod';

import type { TargetLanguage } from '@/src/utils/languages';
import { SHELF_NAMES, TOPICS } from '@/src/utils/shelves';

import { getUserStorageKey, readStoredValue, writeStoredValue } from './userStorage';

const videoSchema = z.object({
  id: z.string(),
  title: z.string(),
  durationSec: z.number(),
  difficulty: z.number().nullable(),
  hasCaptions: z.boolean(),
  thumbnailUrl: z.string(),
  knownShare: z.number().optional(),
});

const catalogSchema = z.object({
  topics: z.array(z.enum(TOPICS)),
  shelves: z.array(z.object({ shelf: z.enum(SHELF_NAMES), videos: z.array(videoSchema) })),
});

export type CatalogVideo = z.infer<typeof videoSchema>;
export type Catalog = z.infer<typeof catalogSchema>;

function getCacheKey(userId: string, lang: TargetLanguage): string {
  return getUserStorageKey(userId, `shelves:${lang}`);
}

export function readCachedCatalog(userId: string, lang: TargetLanguage): Promise<Catalog | null> {
  return readStoredValue(getCacheKey(userId, lang), catalogSchema);
}

export function writeCachedCatalog(
  userId: string,
  lang: TargetLanguage,
  catalog: Catalog,
): Promise<void> {
  return writeStoredValue(getCacheKey(userId, lang), catalog);
}
