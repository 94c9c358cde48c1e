import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { saveWord } from '@/dev/testing/learnerData';
import { renderScreen } from '@/dev/testing/renderScreen';
import { createTestServices } from '@/dev/testing/testServices';

import { ReviewSessionScreen } from '../ReviewSessionScreen';

jest.mock('expo-haptics');

async function renderSession(lemmas = ['mercado', 'puente']) {
  const services = createTestServices();
  await renderScreen(ReviewSessionScreen, {
    services,
    async seed(store) {
      for (const lemma of lemmas) {
        await saveWord(store, { lemma });
        services.clock.advance(1000);
      }
    },
  });
  await screen.findByText(`${lemmas.length} left`);
  return services;
}

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('the front shows the word and the blanked sentence, but no meaning', async () => {
  await renderSession();

  expect(screen.getByRole('heading', { name: 'mercado' })).toBeOnTheScreen();
  expect(screen.getByLabelText('El (blank) abre temprano.')).toHaveTextContent(
    'El ______ abre temprano.',
  );
  expect(screen.queryByText('market')).toBeNull();
});

test('the back shows the meaning, the full sentence and its translation', async () => {
  await renderSession();

  pressButton('Show answer');

  for (const text of ['market', 'El mercado abre temprano.', 'The market opens early.']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('each rating shows its next interval', async () => {
  await renderSession();

  pressButton('Show answer');

  expect(screen.getByLabelText('Again, next review in 10 minutes')).toHaveTextContent(
    'Again10 min',
  );
  expect(screen.getByLabelText('Good, next review in 2 days')).toHaveTextContent('Good2 d');
});

test('a rating gives haptic feedback and shows the front of the next card', async () => {
  await renderSession();
  pressButton('Show answer');

  pressButton(/^Good/);

  await screen.findByRole('heading', { name: 'puente' });
  expect(screen.getByRole('button', { name: 'Show answer' })).toBeOnTheScreen();
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('undo returns to the front of the previous card', async () => {
  await renderSession();
  pressButton('Show answer');
  pressButton(/^Good/);
  await screen.findByRole('heading', { name: 'puente' });
  await act(async () => {});

  pressButton('Undo last answer');

  await screen.findByRole('heading', { name: 'mercado' });
  expect(screen.getByText('2 left')).toBeOnTheScreen();
});

test('the last rating leads to the summary', async () => {
  await renderSession(['mercado']);
  pressButton('Show answer');

  pressButton(/^Again/);

  await screen.findByLabelText('Day streak: 1');
  expect(screen.getByLabelText('Remembered: 0%')).toBeOnTheScreen();
  expect(screen.getByText('Your next card is due in 10 minutes.')).toBeOnTheScreen();
});

test('the word can be heard', async () => {
  const { audioOutput } = await renderSession();
  pressButton('Show answer');

  pressButton('Play pronunciation');

  await waitFor(() => expect(audioOutput.played).toEqual(['mercado']));
});

test('the scene replaces the frame and pauses at the end of the sentence', async () => {
  const { player } = await renderSession();
  pressButton('Show answer');

  pressButton('Watch at 0:12');
  await waitFor(() => expect(player.isPlaying()).toBe(true));
  act(() => player.playUntil(30_000));

  expect(player.status.positionMs).toBe(15_000);
  expect(screen.queryByText('Watch at 0:12')).toBeNull();
});

test('offline, the frame stays in place of the scene', async () => {
  const { api } = await renderSession();
  pressButton('Show answer');
  act(() => api.setOnline(false));

  pressButton('Watch at 0:12');

  expect(await screen.findByText("You're offline.")).toBeOnTheScreen();
  expect(screen.queryByTestId('embedded-player')).toBeNull();
});
