import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { HttpError } from '@/dev/inMemoryApi';
import { saveWord } from '@/dev/testing/learnerData';
import { renderScreen } from '@/dev/testing/renderScreen';
import type { Schemas } from '@/src/data/apiClient';
import { getWordId } from '@/src/storage/ids';

import { WordDetailScreen } from '../WordDetailScreen';

const SENSE = {
  gloss: 'market',
  glossLang: 'en',
  isApproximate: false,
  headword: 'mercado',
  pos: null,
  labels: [],
};

async function renderWithLookup(fields: Partial<Schemas['LookupResult']> = {}) {
  const result = await renderScreen(WordDetailScreen, {
    params: { wordId: getWordId({ language: 'es', lemma: 'mercado' }) },
    seed: (store) => saveWord(store, { meaning: '' }),
  });
  result.api.setHandler('POST /lookup', (): Schemas['LookupResult'] => ({
    lemma: 'mercado',
    phonetic: null,
    recording: null,
    senses: [SENSE],
    dictionaryStatus: 'found',
    expression: null,
    contextMeaning: null,
    canRequestMeaning: false,
    quota: result.api.account.quotas.translations,
    ...fields,
  }));
  await screen.findByText('Look it up');
  return result;
}

test('a lookup of the saved tokens fills in the first sense', async () => {
  const { api } = await renderWithLookup();

  fireEvent.press(screen.getByText('Look it up'));

  await screen.findByText('market');
  expect(api.getRequests('POST /lookup')).toMatchObject([{ body: { tokenStart: 1, tokenEnd: 2 } }]);
});

test('the meaning in the sentence replaces the first sense', async () => {
  await renderWithLookup({ contextMeaning: { meaning: 'street market', note: '' } });

  fireEvent.press(screen.getByText('Look it up'));

  expect(await screen.findByText('street market')).toBeOnTheScreen();
});

test('a lookup that finds nothing suggests typing a meaning', async () => {
  await renderWithLookup({ senses: [], dictionaryStatus: 'not_found' });

  fireEvent.press(screen.getByText('Look it up'));

  expect(await screen.findByText(/You can type your own/)).toBeOnTheScreen();
});

test('a lookup at the daily limit opens the paywall', async () => {
  const { api, navigation } = await renderWithLookup();
  api.failNextRequest('POST /lookup', new HttpError(402, 'translation_limit_reached'));

  fireEvent.press(screen.getByText('Look it up'));

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Paywall'));
});

test('a typed meaning completes the word', async () => {
  await renderWithLookup();
  fireEvent.press(screen.getByText('Type one'));
  fireEvent.changeText(screen.getByLabelText('Meaning'), 'bazaar');

  fireEvent.press(screen.getByText('Save'));

  await screen.findByText('bazaar');
  expect(screen.queryByText('Look it up')).toBeNull();
});
