import type { Schemas } from '@/src/data/apiClient';

import { HttpError, type ApiContext, type Routes } from './routing';
import { buildVideoTracks } from './sampleTracks';

const LIMIT_ERROR_CODES = {
  translations: 'translation_limit_reached',
  grammar: 'grammar_limit_reached',
};

const CONTEXT_MEANING = { meaning: 'the street market', note: 'Masculine noun, singular.' };

const GRAMMAR_ITEMS: Schemas['GrammarItem'][] = [
  { span: 'al mercado', name: 'Contraction al', level: 'A1', explanation: 'A and el form al.' },
];

export function buildSense(fields: Partial<Schemas['Sense']> = {}): Schemas['Sense'] {
  return {
    gloss: 'market',
    glossLang: 'en',
    isApproximate: false,
    headword: 'mercado',
    pos: 'noun',
    labels: [],
    ...fields,
  };
}

/** Returns the lemmas of the requested tokens of the sample track, joined with spaces. */
function getSampleLemma({ cueIndex, tokenStart, tokenEnd }: Schemas['LookupRequest']): string {
  const track = buildVideoTracks().target;
  const tokens = track?.cues[cueIndex]?.tokens.slice(tokenStart, tokenEnd) ?? [];
  return tokens.map(([wordIndex]) => track?.words[wordIndex]?.lemma).join(' ');
}

export function createLookupsApi({ account }: ApiContext) {
  const chargedSubjects = new Set<string>();
  let resultFields: Partial<Schemas['LookupResult']> = {};
  let grammarItems = GRAMMAR_ITEMS;

  /** As on the server, a repeated request and a response without content are free. */
  function chargeQuota(name: keyof Schemas['Quotas'], body: unknown, hasContent = true) {
    const quota = account.quotas[name];
    const subject = JSON.stringify([name, body]);
    if (chargedSubjects.has(subject)) return quota;
    if (quota.limit !== null && quota.used >= quota.limit) {
      const { limit, resetsAt } = quota;
      throw new HttpError(402, LIMIT_ERROR_CODES[name], { limit, resetsAt });
    }
    if (hasContent) {
      chargedSubjects.add(subject);
      quota.used += 1;
    }
    return quota;
  }

  const routes: Routes = {
    'POST /lookup': ({ body }): Schemas['LookupResult'] => {
      const lemma = getSampleLemma(body as Schemas['LookupRequest']);
      const senses = resultFields.senses ?? [
        buildSense({ headword: lemma }),
        buildSense({ headword: lemma, gloss: 'trade' }),
      ];
      return {
        lemma,
        phonetic: '/meɾˈkado/',
        recording: null,
        senses,
        dictionaryStatus: 'found',
        expression: null,
        contextMeaning: null,
        canRequestMeaning: account.features.languageModel,
        quota: chargeQuota('translations', body, senses.length > 0),
        ...resultFields,
      };
    },
    'POST /lookup/meaning': ({ body }): Schemas['MeaningResult'] => ({
      contextMeaning: CONTEXT_MEANING,
      quota: chargeQuota('translations', body),
    }),
    'POST /grammar': ({ body }): Schemas['GrammarResult'] => ({
      sentence: 'Hoy voy al mercado.',
      lang: 'es',
      framework: 'CEFR',
      items: grammarItems,
      quota: chargeQuota('grammar', body, grammarItems.length > 0),
    }),
  };

  return {
    routes,
    /** Changes the fixed result of every lookup by `fields`. */
    setResult: (fields: Partial<Schemas['LookupResult']>) => void (resultFields = fields),
    setGrammarItems: (items: Schemas['GrammarItem'][]) => void (grammarItems = items),
  };
}
