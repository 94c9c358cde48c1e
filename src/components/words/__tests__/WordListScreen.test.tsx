import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { reviewWord, saveWord } from '@/dev/testing/learnerData';
import { renderScreen } from '@/dev/testing/renderScreen';
import { createTestServices } from '@/dev/testing/testServices';
import type { LearnerStore } from '@/src/storage/learnerStore';

import { WordListScreen } from '../WordListScreen';

async function seedWords(store: LearnerStore) {
  await saveWord(store, { lemma: 'mercado' });
  await reviewWord(store, (await saveWord(store, { lemma: 'árbol', meaning: 'tree' })).wordId);
}

async function renderWordList(services = createTestServices()) {
  const result = await renderScreen(WordListScreen, { services, seed: seedWords });
  await screen.findByText('mercado');
  return result;
}

test('each row shows the meaning, the state and the due date', async () => {
  await renderWordList();

  const [reviewedRow, newRow] = screen.getAllByTestId('word-row');
  expect(reviewedRow).toHaveTextContent(/árboltreeReviewin 2 days$/);
  expect(newRow).toHaveTextContent(/mercadomarketNewDue now$/);
});

test('a search narrows the list', async () => {
  await renderWordList();

  fireEvent.changeText(screen.getByLabelText('Search 2 words'), 'arbol');

  await waitFor(() => expect(screen.getByTestId('word-row')).toHaveTextContent(/árbol/));
});

test('a state filter narrows the list', async () => {
  await renderWordList();

  fireEvent.press(screen.getByRole('radio', { name: 'New 1' }));

  await waitFor(() => expect(screen.getByTestId('word-row')).toHaveTextContent(/mercado/));
});

test('a search without matches offers all words again', async () => {
  await renderWordList();
  fireEvent.changeText(screen.getByLabelText('Search 2 words'), 'paraguas');

  fireEvent.press(await screen.findByRole('button', { name: 'Show all words' }));

  await waitFor(() => expect(screen.getAllByTestId('word-row')).toHaveLength(2));
});

test('without words it explains how to save one', async () => {
  await renderScreen(WordListScreen);
  expect(await screen.findByText('No words yet')).toBeOnTheScreen();
});

test('changes made offline are shown as waiting until they sync', async () => {
  const services = createTestServices();
  services.api.setOnline(false);
  await renderWordList(services);
  await screen.findByText(/changes are waiting to sync/);

  act(() => services.api.setOnline(true));

  await waitFor(() => expect(screen.queryByText(/waiting to sync/)).toBeNull());
});
