import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { useServices } from '@/src/services/services';
import { getContextId } from '@/src/storage/ids';
import type { LearnerStore } from '@/src/storage/learnerStore';
import { recordTranslation } from '@/src/storage/lemmas';
import type { LemmaKey, Meaning, TokenReference } from '@/src/storage/records';
import { useSettings } from '@/src/storage/settingsStore';
import { addContextDetails, editMeaning } from '@/src/storage/words';

import { setQuota } from './account';
import { getData, type Schemas } from './apiClient';
import { useLearnerStore } from './learner';
import { useApi } from './useApi';

export type LookupResult = Schemas['LookupResult'];

/** A word or a phrase in one cue. */
export type Term = LemmaKey & TokenReference;

/** The server's limit on the tokens of one lookup. */
export const MAX_PHRASE_TOKEN_COUNT = 12;

/** Returns the meaning of a card for which the learner has chosen none. */
export function getAutomaticMeaning(result: LookupResult | undefined): Meaning {
  return result?.contextMeaning
    ? { meaning: result.contextMeaning.meaning, meaningSource: 'model' }
    : { meaning: result?.senses[0]?.gloss ?? '', meaningSource: 'default' };
}

/** Records the translation, and completes the term's context if it was saved before `result`. */
async function storeResult(store: LearnerStore, term: Term, result: LookupResult): Promise<void> {
  const meaning = getAutomaticMeaning(result);
  // A phrase is saved under its text before the lookup, and under its headword after it.
  for (const lemma of new Set([term.lemma, result.lemma])) {
    const contextId = getContextId({ ...term, lemma });
    const { phonetic, recording } = result;
    await addContextDetails(store, { contextId, phonetic, audioUrl: recording?.url });
    await editMeaning(store, { contextId, ...meaning });
  }
  if (meaning.meaning !== '') await recordTranslation(store, term);
}

function buildRequest(term: Term, nativeLang: Schemas['LookupRequest']['nativeLang']) {
  const { trackId, cueIndex, firstTokenIndex, lastTokenIndex } = term;
  return {
    trackId,
    cueIndex,
    tokenStart: firstTokenIndex,
    tokenEnd: lastTokenIndex + 1,
    nativeLang,
  };
}

function getResultQueryKey(request: Schemas['LookupRequest']) {
  return ['lookup', request];
}

/** Caches `expression` as the result of its own token range, which then needs no request. */
function cacheExpression(
  queryClient: QueryClient,
  request: Schemas['LookupRequest'],
  { expression, quota }: LookupResult,
): void {
  if (expression === null) return;
  const { tokenStart, tokenEnd, ...definition } = expression;
  queryClient.setQueryData<LookupResult>(
    getResultQueryKey({ ...request, tokenStart, tokenEnd }),
    (cachedResult) =>
      cachedResult ?? {
        ...definition,
        dictionaryStatus: 'found',
        expression: null,
        contextMeaning: null,
        canRequestMeaning: false,
        quota,
      },
  );
}

/** The requests are never aborted: their results must reach a card after its sheet has closed. */
function useLookupRequests(term: Term) {
  const api = useApi();
  const store = useLearnerStore();
  const queryClient = useQueryClient();
  const { reportError } = useServices();
  const nativeLang = useSettings((settings) => settings.nativeLang);
  const body = buildRequest(term, nativeLang);
  const queryKey = getResultQueryKey(body);

  function acceptResult(result: LookupResult): LookupResult {
    setQuota(queryClient, 'translations', result.quota);
    queryClient.setQueryData(queryKey, result);
    cacheExpression(queryClient, body, result);
    storeResult(store, term, result).catch(reportError);
    return result;
  }

  return {
    queryKey,
    requestDefinition: async () => acceptResult(await getData(api.POST('/lookup', { body }))),
    async requestMeaning(definition: LookupResult) {
      const meaning = await getData(api.POST('/lookup/meaning', { body }));
      return acceptResult({ ...definition, ...meaning, canRequestMeaning: false });
    },
  };
}

export type Lookup = ReturnType<typeof useLookup>;

/** Reads the dictionary, then adds the model's meaning to `result`. Both share one charge. */
export function useLookup(term: Term, isEnabled: boolean) {
  const { queryKey, requestDefinition, requestMeaning } = useLookupRequests(term);
  const definition = useQuery({
    queryKey,
    queryFn: requestDefinition,
    enabled: isEnabled,
    staleTime: Infinity,
  });
  const result = definition.data;
  const meaning = useQuery({
    queryKey: [...queryKey, 'meaning'],
    queryFn: () => (result ? requestMeaning(result) : null),
    enabled: result?.canRequestMeaning === true,
    staleTime: 0,
  });
  const currentQuery = result ? meaning : definition;

  return {
    result,
    isFetching: currentQuery.isFetching,
    /** With a `result`, the error of the model's meaning. */
    error: currentQuery.isFetching ? null : currentQuery.error,
    /** Sends the request that is missing or has failed. */
    request: () => void currentQuery.refetch(),
  };
}

/** Looks up a saved term to complete its context. Resolves to whether a meaning was found. */
export function useFillMeaning(term: Term) {
  const { requestDefinition, requestMeaning } = useLookupRequests(term);
  return useMutation({
    async mutationFn() {
      const definition = await requestDefinition();
      // The dictionary's sense stays if the model fails.
      const result = definition.canRequestMeaning
        ? await requestMeaning(definition).catch(() => definition)
        : definition;
      return getAutomaticMeaning(result).meaning !== '';
    },
  });
}
