import { useMutation, useQueryClient } from '@tanstack/react-query';

import { setQuota } from '@/src/data/account';
import { getData } from '@/src/data/apiClient';
import { useLearnerStore, type WordContext, type WordDetail } from '@/src/data/learner';
import { useApi } from '@/src/data/useApi';
import { recordTranslation } from '@/src/storage/lemmas';
import { useSettings } from '@/src/storage/settingsStore';
import { addContextDetails, editMeaning } from '@/src/storage/words';

/** Looks up a saved context and stores the result. Resolves to whether a meaning was found. */
export function useFillMeaning({ language, lemma }: WordDetail, context: WordContext) {
  const api = useApi();
  const store = useLearnerStore();
  const queryClient = useQueryClient();
  const nativeLang = useSettings((settings) => settings.nativeLang);
  const { id: contextId, trackId, cueIndex, firstTokenIndex, lastTokenIndex } = context;
  const body = {
    trackId,
    cueIndex,
    tokenStart: firstTokenIndex,
    tokenEnd: lastTokenIndex + 1,
    nativeLang,
  };

  /** The dictionary's sense stays if the model fails. */
  async function requestModelMeaning(): Promise<string | undefined> {
    const result = await getData(api.POST('/lookup/meaning', { body })).catch(() => null);
    if (result) setQuota(queryClient, 'translations', result.quota);
    return result?.contextMeaning.meaning;
  }

  return useMutation({
    async mutationFn() {
      const result = await getData(api.POST('/lookup', { body }));
      setQuota(queryClient, 'translations', result.quota);
      const { phonetic, recording, senses, contextMeaning, canRequestMeaning } = result;
      await addContextDetails(store, { contextId, phonetic, audioUrl: recording?.url });

      const gloss = senses[0]?.gloss;
      if (gloss) await editMeaning(store, { contextId, meaning: gloss, meaningSource: 'default' });
      const meaning = canRequestMeaning ? await requestModelMeaning() : contextMeaning?.meaning;
      if (meaning) await editMeaning(store, { contextId, meaning, meaningSource: 'model' });

      const isFound = Boolean(gloss || meaning);
      if (isFound) await recordTranslation(store, { language, lemma });
      return isFound;
    },
  });
}
