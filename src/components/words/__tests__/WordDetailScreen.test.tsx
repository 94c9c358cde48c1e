import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { saveWord } from '@/dev/testing/learnerData';
import { renderScreen } from '@/dev/testing/renderScreen';
import { getWordId } from '@/src/storage/ids';
import { MAX_TEXT_LENGTHS } from '@/src/storage/text';
import type { NewContext } from '@/src/storage/words';

import { WordDetailScreen } from '../WordDetailScreen';

const wordId = getWordId({ language: 'es', lemma: 'mercado' });

async function renderDetail(contexts: Partial<NewContext>[] = [{}]) {
  const result = await renderScreen(WordDetailScreen, {
    params: { wordId },
    seed: (store) => Promise.all(contexts.map((fields) => saveWord(store, fields))),
  });
  await screen.findByText('Edit');
  return result;
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function typeInEditor(label: string, text: string) {
  pressButton('Edit');
  fireEvent.changeText(screen.getByLabelText(label), text);
}

test('every context shows its own sentence, meaning and timestamp', async () => {
  const sentence = 'El mercado laboral cambia.';
  await renderDetail([{}, { cueIndex: 5, sentence, meaning: 'job market', timestampMs: 131_000 }]);

  for (const text of ['market', 'Watch at 0:12', sentence, 'job market', 'Watch at 2:11']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('the frame opens the video at the sentence', async () => {
  const { navigation } = await renderDetail();

  pressButton('Watch at 0:12');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Player',
    params: { videoId: 'demo-es-001', startMs: 12_000 },
  });
});

test("a recording's credit links to its source", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderDetail([{ audioUrl: '/recordings/1.mp3' }]);

  fireEvent.press(screen.getByRole('link', { name: 'Recording: Wikimedia Commons' }));

  expect(openUrl).toHaveBeenCalledWith('https://api.test/recordings/1/source');
});

test.each(['Meaning', 'Sentence', 'Note'])('an edited %s is shown after saving', async (label) => {
  await renderDetail();
  typeInEditor(label, 'Edited text');

  pressButton('Save');

  expect(await screen.findByText('Edited text')).toBeOnTheScreen();
});

test.each([
  ['Meaning', ' ', 'Enter a meaning.'],
  ['Sentence', '', 'Enter a sentence.'],
  [
    'Note',
    'x'.repeat(MAX_TEXT_LENGTHS.note + 1),
    "That's too long. The limit is 5,000 characters.",
  ],
])('an invalid %s is refused and stays in its field', async (label, text, message) => {
  await renderDetail();
  typeInEditor(label, text);

  pressButton('Save');

  await screen.findByText(message);
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

test('leaving with typed text asks first, and the text stays', async () => {
  const { navigation } = await renderDetail();
  typeInEditor('Note', 'like merchant');

  await act(async () => navigation.goBack());
  pressButton('Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('like merchant');
});

test('discarding leaves the word unchanged', async () => {
  await renderDetail();
  typeInEditor('Meaning', 'shop');

  pressButton('Close');
  pressButton('Discard');

  expect(await screen.findByText('market')).toBeOnTheScreen();
});

test("only the edited field is written, so another phone's edits to the rest survive", async () => {
  const { api } = await renderDetail([{}, { cueIndex: 5 }]);
  typeInEditor('Note', 'like merchant');

  pressButton('Save');

  const getEdits = () => api.sync.operations.filter(({ type }) => type.startsWith('edit'));
  await waitFor(() => expect(getEdits()).toMatchObject([{ type: 'editNote' }]));
});

test('a word is deleted only after a confirmation', async () => {
  const { navigation } = await renderDetail();
  pressButton('Delete word');
  expect(screen.getByText('Delete “mercado”?')).toBeOnTheScreen();

  pressButton('Delete');

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Tabs'));
});
