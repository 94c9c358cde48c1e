import { fireEvent, screen } from '@testing-library/react-native';

import { reviewWord, saveWord } from '@/dev/testing/learnerData';
import { renderScreen } from '@/dev/testing/renderScreen';
import { createTestServices } from '@/dev/testing/testServices';
import { DAY_MS } from '@/src/utils/clock';

import { ProgressScreen } from '../ProgressScreen';

/** `reviewCounts` has one entry per day and ends today, 2027-03-10. */
async function renderProgress(reviewCounts: number[]) {
  const services = createTestServices();
  await renderScreen(ProgressScreen, {
    services,
    async seed(store) {
      services.clock.advance(-reviewCounts.length * DAY_MS);
      const { wordId } = await saveWord(store);
      for (const reviewCount of reviewCounts) {
        services.clock.advance(DAY_MS);
        for (let index = 0; index < reviewCount; index++) await reviewWord(store, wordId);
      }
    },
  });
  await screen.findByTestId('heatmap-selection');
}

test('the first day says how to start a streak and claims no retention', async () => {
  await renderProgress([0]);

  expect(screen.getByText(/to start your streak/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Retention: Not enough reviews yet')).toBeOnTheScreen();
});

test('a streak that ends yesterday is current, with a prompt to keep it', async () => {
  await renderProgress([1, 1, 0]);

  expect(screen.getByLabelText('Current streak in days: 2. Best streak: 2.')).toBeOnTheScreen();
  expect(screen.getByText(/to keep it going/)).toBeOnTheScreen();
});

test('a broken streak keeps the best one', async () => {
  await renderProgress([1, 1, 1, 0, 0]);

  expect(screen.getByLabelText('Current streak in days: 0. Best streak: 3.')).toBeOnTheScreen();
  expect(screen.getByText(/Your streak has ended/)).toBeOnTheScreen();
});

test('a tap on a heatmap day shows its reviews', async () => {
  await renderProgress([3, 0, 1]);

  fireEvent.press(screen.getByTestId('heatmap-2027-03-08'));

  expect(screen.getByTestId('heatmap-selection')).toHaveTextContent('Mon, Mar 8, 20273 reviews');
});

test('the buttons step through the days without the grid', async () => {
  await renderProgress([2, 1]);

  fireEvent.press(screen.getByLabelText('Previous day'));

  expect(screen.getByTestId('heatmap-selection')).toHaveTextContent('Tue, Mar 9, 20272 reviews');
});

test('a bar chart gives a screen reader each day and count', async () => {
  await renderProgress([2, 1]);

  expect(screen.getByLabelText(/March 8: 0; March 9: 2; March 10: 1$/)).toBeOnTheScreen();
});
