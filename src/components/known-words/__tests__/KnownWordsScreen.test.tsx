import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@/dev/testing/renderScreen';
import { setKnownWords } from '@/src/storage/lemmas';

import { KnownWordsScreen } from '../KnownWordsScreen';

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function renderWithKnownWord() {
  const result = await renderScreen(KnownWordsScreen, {
    seed: (store) => setKnownWords(store, { language: 'es', lemmas: ['queso'], isKnown: true }),
  });
  await screen.findByText('1 word');
  return result;
}

test('a removed word can be restored', async () => {
  await renderWithKnownWord();
  await pressButton('Remove “queso”');
  await screen.findByText('No known words yet');

  await pressButton('Undo');

  expect(await screen.findByText('queso')).toBeVisible();
});

test('undoing an import keeps the words that were known before it', async () => {
  await renderWithKnownWord();
  await pressButton('Import words');
  fireEvent.changeText(screen.getByLabelText('Paste or type your words'), 'queso, pan, sopa');
  await screen.findByText('3 words found');
  await pressButton('Mark as known');
  await screen.findByText('3 words');

  await pressButton('Undo');

  expect(await screen.findByText('1 word')).toBeVisible();
});

test('an Anki package is refused with the export to choose instead', async () => {
  const { services } = await renderWithKnownWord();
  const file = { name: 'Spanish.apkg', size: 1, readBytes: async () => new Uint8Array(1) };
  jest.spyOn(services.files, 'pickFile').mockResolvedValue(file);
  await pressButton('Import words');

  await pressButton(/^Choose a file/);

  expect(await screen.findByText(/That's an Anki package/)).toBeVisible();
});
