import type { TargetLanguage } from '@/src/utils/languages';

import type { LearnerStore } from './learnerStore';
import type { WordContext } from './records';

/** The cards of each state whose media is kept for offline reviews. */
const CARD_COUNT_PER_STATE = 200;

export type ContextMedia = Pick<WordContext, 'frameUrl' | 'thumbnailUrl' | 'audioUrl'>;

/** Returns the media of the cards that are next in line in each state. */
export function getUpcomingMedia(
  store: LearnerStore,
  language: TargetLanguage,
): Promise<ContextMedia[]> {
  return store.read(async (reader) => {
    const media: ContextMedia[] = [];
    for (const state of ['learning', 'relearning', 'review', 'new']) {
      const rows = await reader.getAll<ContextMedia>(
        `SELECT frameUrl, thumbnailUrl, audioUrl FROM contexts WHERE wordId IN
           (SELECT id FROM words WHERE language = ? AND state = ? ORDER BY dueAt LIMIT ?)`,
        [language, state, CARD_COUNT_PER_STATE],
      );
      media.push(...rows);
    }
    return media;
  });
}
