import { type QueryClient, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  getLemmaSets,
  type KnownWordsEdit,
  LEMMA_CATEGORIES,
  type LemmaSets,
  setKnownWords,
} from '@/src/storage/lemmas';
import type { LemmaKey } from '@/src/storage/records';
import type { TargetLanguage } from '@/src/utils/languages';

import { type Learner, useLearner } from './learnerContext';
import { getLearnerQueryKey, getLocalQueryOptions, useLearnerMutation } from './queries';

const EMPTY_LEMMA_SETS: LemmaSets = {
  saved: new Set(),
  translated: new Set(),
  known: new Set(),
  mature: new Set(),
};

/** The sets are empty until loaded. A set keeps its identity until its content changes. */
export function useLemmaSets(language: TargetLanguage): LemmaSets {
  const { userId, store } = useLearner();
  const { data } = useQuery({
    ...getLocalQueryOptions(userId, ['lemmaSets', language], []),
    queryFn: () => getLemmaSets(store, language),
    staleTime: Infinity,
  });
  return data ?? EMPTY_LEMMA_SETS;
}

/** Returns undefined until the sets have loaded. */
export function useIsLemmaSaved({ language, lemma }: LemmaKey): boolean | undefined {
  const lemmaSets = useLemmaSets(language);
  return lemmaSets === EMPTY_LEMMA_SETS ? undefined : lemmaSets.saved.has(lemma);
}

function patchLemmaSets(sets: LemmaSets, lemmas: readonly string[], current: LemmaSets): LemmaSets {
  const patchedSets = { ...sets };
  for (const category of LEMMA_CATEGORIES) {
    const changedLemmas = lemmas.filter(
      (lemma) => sets[category].has(lemma) !== current[category].has(lemma),
    );
    if (changedLemmas.length === 0) continue;
    const patchedSet = new Set(sets[category]);
    for (const lemma of changedLemmas) {
      if (current[category].has(lemma)) patchedSet.add(lemma);
      else patchedSet.delete(lemma);
    }
    patchedSets[category] = patchedSet;
  }
  return patchedSets;
}

/** Reads only the changed lemmas and patches the cached sets with them. */
export async function refreshLemmaSets(
  queryClient: QueryClient,
  { userId, store }: Learner,
  changedKeys: readonly LemmaKey[],
): Promise<void> {
  for (const language of new Set(changedKeys.map((key) => key.language))) {
    const queryKey = getLearnerQueryKey(userId, 'lemmaSets', language);
    if (!queryClient.getQueryState(queryKey)) continue;
    const lemmas = changedKeys.filter((key) => key.language === language).map(({ lemma }) => lemma);
    const current = await getLemmaSets(store, language, lemmas);
    queryClient.setQueryData<LemmaSets>(
      queryKey,
      (sets) => sets && patchLemmaSets(sets, lemmas, current),
    );
  }
}

/** Patches the cached sets before the write, so highlights do not wait for the database. */
export function useSetKnownWords() {
  const { userId } = useLearner();
  const queryClient = useQueryClient();
  return useLearnerMutation((store, edit: KnownWordsEdit) => {
    const queryKey = getLearnerQueryKey(userId, 'lemmaSets', edit.language);
    const known = new Set(edit.isKnown ? edit.lemmas : []);
    queryClient.setQueryData<LemmaSets>(
      queryKey,
      (sets) => sets && patchLemmaSets(sets, edit.lemmas, { ...sets, known }),
    );
    return setKnownWords(store, edit).catch(async (error: unknown) => {
      await queryClient.invalidateQueries({ queryKey });
      throw error;
    });
  });
}
