import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { HttpError } from '@/dev/inMemoryApi';
import { buildSense } from '@/dev/inMemoryApi/lookups';
import { saveWord } from '@/dev/testing/learnerData';
import {
  getCurrentLines,
  pressButton,
  startLesson,
} from '@/src/components/player/__tests__/renderPlayer';
import { useLearnerStore } from '@/src/data/learner';
import { getWordId } from '@/src/storage/ids';
import type { LearnerStore } from '@/src/storage/learnerStore';
import { getLemmaSets } from '@/src/storage/lemmas';
import { findWordDetail } from '@/src/storage/wordQueries';

jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

const MODEL_MEANING = 'the street market';
const MARKET_TOKEN = { trackId: 'track-es', cueIndex: 0, firstTokenIndex: 3, lastTokenIndex: 3 };

async function setUpLesson(options?: Parameters<typeof startLesson>[0]) {
  // Opening the database again would close the app's store, so a screen hands that one out.
  const receiveStore = jest.fn<null, [LearnerStore]>(() => null);
  const StoreProbe = () => receiveStore(useLearnerStore());
  const lesson = await startLesson({ ...options, screens: { Tabs: StoreProbe } });
  const [store] = receiveStore.mock.calls[0]!;

  async function expectSavedContext(expectedFields: object, lemma = 'mercado') {
    const wordId = getWordId({ language: 'es', lemma });
    await waitFor(async () => {
      const word = await store.read((reader) => findWordDetail(reader, wordId));
      expect(word?.primaryContext).toMatchObject(expectedFields);
    });
  }
  return { ...lesson, store, expectSavedContext };
}

function tapWord(name = 'mercado') {
  const word = getCurrentLines().getByRole('button', { name });
  fireEvent(word, 'pressIn');
  fireEvent.press(word);
}

test('a saved word has the meaning in context, its sentence and its time', async () => {
  const { expectSavedContext, store } = await setUpLesson();
  tapWord();
  await screen.findByText(MODEL_MEANING);

  await pressButton('Save');

  await expectSavedContext({
    meaning: MODEL_MEANING,
    sentence: 'Hoy voy al mercado.',
    surfaceStart: 11,
    timestampMs: 1000,
    thumbnailUrl: 'https://images.test/thumbnail.jpg',
  });
  expect((await getLemmaSets(store, 'es')).translated).toEqual(new Set(['mercado']));
});

test('a meaning that arrives after the sheet has closed reaches the card', async () => {
  const { api, expectSavedContext } = await setUpLesson();
  const releaseMeaning = api.delayResponses('POST /lookup/meaning');
  tapWord();
  await screen.findByText('market');
  await pressButton('Save');
  await pressButton('Close');

  releaseMeaning();

  await expectSavedContext({ meaning: MODEL_MEANING });
});

test('a tapped sense stays the meaning when the model answers', async () => {
  const { api, expectSavedContext } = await setUpLesson();
  const releaseMeaning = api.delayResponses('POST /lookup/meaning');
  tapWord();
  fireEvent.press(await screen.findByText('trade'));
  await pressButton('Save');

  releaseMeaning();

  await screen.findByText(MODEL_MEANING);
  await expectSavedContext({ meaning: 'trade', meaningSource: 'chosen' });
});

test('a saved context opens without a lookup', async () => {
  const { api } = await setUpLesson({
    seed: (store) => saveWord(store, { ...MARKET_TOKEN, meaning: 'bazaar' }),
  });

  tapWord();

  expect(await screen.findByText('bazaar')).toBeVisible();
  expect(api.getRequests('POST /lookup')).toEqual([]);
});

test("removing a word's last sentence asks first", async () => {
  await setUpLesson({ seed: (store) => saveWord(store, MARKET_TOKEN) });
  tapWord();

  await pressButton('Saved');
  await pressButton('Delete word');

  expect(await screen.findByRole('button', { name: 'Save' })).toBeVisible();
});

test('the confirmation draws no backdrop over the video', async () => {
  await setUpLesson({ seed: (store) => saveWord(store, MARKET_TOKEN) });
  tapWord();

  await pressButton('Saved');

  const { style } = screen.getByTestId('dialog-backdrop').props;
  expect(StyleSheet.flatten(style)).not.toHaveProperty('backgroundColor');
});

test('at the limit a word can be saved without a meaning', async () => {
  const { api, expectSavedContext } = await setUpLesson();
  api.account.quotas.translations.used = 15;
  tapWord();
  await screen.findByText(/You've used today's 15 translations/);

  await pressButton('Save');

  await expectSavedContext({ meaning: '' });
});

test('extending the selection twice costs one translation', async () => {
  const { api, expectSavedContext } = await setUpLesson();
  tapWord();
  await screen.findByText(MODEL_MEANING);

  await pressButton('Phrase');
  fireEvent.press(screen.getByRole('checkbox', { name: 'al' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'voy' }));
  await pressButton('Look it up');
  await screen.findByText('13 of 15 translations left today');
  await pressButton('Save');

  await expectSavedContext({ surface: 'voy al mercado' }, 'voy al mercado');
  expect(api.getRequests('POST /lookup')).toHaveLength(2);
});

test('the covering expression is saved without another request', async () => {
  const { api, expectSavedContext } = await setUpLesson();
  const senses = [buildSense({ headword: 'ir al mercado', gloss: 'to go shopping' })];
  const definition = { lemma: 'ir al mercado', phonetic: null, recording: null, senses };
  api.lookups.setResult({ expression: { ...definition, tokenStart: 1, tokenEnd: 4 } });
  tapWord();

  await pressButton(/Part of an expression/);
  await pressButton('Save');

  await expectSavedContext({ meaning: 'to go shopping' }, 'ir al mercado');
  expect(api.getRequests('POST /lookup')).toHaveLength(1);
});

test('senses in English and approximate senses are labelled', async () => {
  const { api } = await setUpLesson({ settings: { nativeLang: 'de' } });
  api.lookups.setResult({
    senses: [buildSense({ gloss: 'Markt', glossLang: 'de', isApproximate: true }), buildSense()],
  });

  tapWord();

  expect(await screen.findByRole('radio', { name: 'Markt' })).toHaveTextContent(/Approximate/);
  expect(screen.getByRole('radio', { name: 'market' })).toHaveTextContent(/In English/);
});

test('the senses stay when the model fails', async () => {
  const { api } = await setUpLesson();
  api.failNextRequest('POST /lookup/meaning', new HttpError(503, 'language_model_unavailable'));

  tapWord();

  await screen.findByText('From the dictionary');
  expect(screen.getByRole('radio', { name: /market/ })).toBeChecked();
});

test.each([
  ['not_found', 'We found no meaning for this'],
  ['no_dictionary', "There's no dictionary for this language yet"],
] as const)('the status %s has its own message', async (dictionaryStatus, expectedMessage) => {
  const { api } = await setUpLesson();
  api.lookups.setResult({ senses: [], dictionaryStatus, canRequestMeaning: false });

  tapWord();

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

test('a lookup that failed offline runs after reconnecting', async () => {
  const { api } = await setUpLesson();
  act(() => api.setOnline(false));
  tapWord();
  await screen.findByRole('button', { name: 'Try again' });

  act(() => api.setOnline(true));

  expect(await screen.findByText('trade')).toBeVisible();
});

test('a lookup times out after 20 seconds and can be retried', async () => {
  const { api } = await setUpLesson();
  const timeout = new AbortController();
  const timeoutSpy = jest.spyOn(AbortSignal, 'timeout').mockReturnValue(timeout.signal);
  const releaseLookup = api.delayResponses('POST /lookup');
  tapWord();
  await waitFor(() => expect(api.getRequests('POST /lookup')).toHaveLength(1));
  expect(timeoutSpy).toHaveBeenCalledWith(20_000);
  timeoutSpy.mockRestore();

  timeout.abort();
  await screen.findByText('That took too long. Please try again.');
  releaseLookup();
  await pressButton('Try again');

  expect(await screen.findByText('trade')).toBeVisible();
});

test('"I know it" can be undone', async () => {
  await setUpLesson();
  tapWord();
  await pressButton('I know it');
  await screen.findByText('Known');

  await pressButton('Undo');

  await waitFor(() => expect(screen.queryByText('Known')).toBeNull());
});

test('Before you watch keeps the row of a word that was just marked as known', async () => {
  await setUpLesson();
  await pressButton(/^Before you watch/);
  expect(await screen.findAllByTestId('frequent-word')).toHaveLength(3);

  fireEvent.press(screen.getAllByRole('button', { name: 'I know it' })[0]!);

  await screen.findByRole('button', { name: 'Undo' });
  expect(screen.getAllByTestId('frequent-word')).toHaveLength(3);
});
