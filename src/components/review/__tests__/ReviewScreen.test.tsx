import { fireEvent, screen } from '@testing-library/react-native';

import { reviewWord, saveWord } from '@/dev/testing/learnerData';
import { renderScreen } from '@/dev/testing/renderScreen';

import { ReviewScreen } from '../ReviewScreen';

test('the due count leads to a session', async () => {
  const { navigation } = await renderScreen(ReviewScreen, {
    seed: (store) => Promise.all([saveWord(store), saveWord(store, { lemma: 'puente' })]),
  });
  expect(await screen.findByTestId('due-count')).toHaveTextContent('2cards due');

  fireEvent.press(screen.getByRole('button', { name: 'Start review' }));

  expect(navigation.getCurrentRoute()?.name).toBe('ReviewSession');
});

test('with nothing due it says when the next card comes', async () => {
  await renderScreen(ReviewScreen, {
    seed: async (store) => reviewWord(store, (await saveWord(store)).wordId, 1),
  });
  expect(await screen.findByText('Nothing due — next card in 10 minutes')).toBeOnTheScreen();
});

test('without words it offers to find a video', async () => {
  await renderScreen(ReviewScreen);
  expect(await screen.findByRole('button', { name: 'Find a video' })).toBeOnTheScreen();
});

test('words without a meaning are not cards, and it says so', async () => {
  await renderScreen(ReviewScreen, { seed: (store) => saveWord(store, { meaning: '' }) });
  expect(await screen.findByText('Your words need a meaning')).toBeOnTheScreen();
});

test('at the daily limit it offers to change the limits', async () => {
  const { navigation } = await renderScreen(ReviewScreen, {
    settings: { newCardsPerDay: 0 },
    seed: (store) => saveWord(store),
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Change daily limits' }));

  expect(navigation.getCurrentRoute()?.name).toBe('ReviewSettings');
});
