import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { WordSelection } from '@/src/components/player/selection';
import { showToast } from '@/src/components/ui';
import { useEditMeaning, useIsLemmaSaved, useSavedContext } from '@/src/data/learner';
import { getAutomaticMeaning, useLookup } from '@/src/data/lookups';
import { getContextId } from '@/src/storage/ids';
import type { Meaning } from '@/src/storage/records';

import { getSelectedTerm, getSingleToken, type CardContent } from './selectedTerm';

export type WordEntry = ReturnType<typeof useWordEntry>;

/** Combines the token, its saved context and its lookup. A saved meaning needs no lookup. */
export function useWordEntry(selection: WordSelection) {
  const { t } = useTranslation();
  const editMeaning = useEditMeaning();
  const [chosenMeaning, setChosenMeaning] = useState<Meaning>();

  const selectedTerm = getSelectedTerm(selection);
  const selectedSave = useSavedContext(selectedTerm);
  const isLemmaSaved = useIsLemmaSaved(selectedTerm);
  // The lookup of an unsaved word does not wait for the database.
  const needsLookup =
    isLemmaSaved === false ||
    (selectedSave.isFetchedAfterMount && !selectedSave.data?.context?.meaning);
  const lookup = useLookup(selectedTerm, needsLookup);
  const { result } = lookup;

  const headword = selectedSave.data?.context ? undefined : result?.lemma;
  const term = { ...selectedTerm, lemma: headword ?? selectedTerm.lemma };
  const context = useSavedContext(term).data?.context;

  const { meaning, meaningSource } = chosenMeaning ?? context ?? getAutomaticMeaning(result);
  const content: CardContent = {
    meaning,
    meaningSource,
    phonetic:
      result?.phonetic ?? context?.phonetic ?? getSingleToken(selection)?.lemmaReading ?? null,
    audioUrl: result?.recording?.url ?? context?.audioUrl ?? null,
  };

  function chooseMeaning(text: string): void {
    const edit: Meaning = { meaning: text, meaningSource: 'chosen' };
    setChosenMeaning(edit);
    // Has no effect on an unsaved term, and follows a save that is still being written.
    editMeaning.mutate(
      { contextId: getContextId(term), ...edit },
      { onError: () => showToast(t('wordSheet.saveFailed')) },
    );
  }

  return { term, lookup, content, chooseMeaning };
}
