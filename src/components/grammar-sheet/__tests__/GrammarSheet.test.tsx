import { screen } from '@testing-library/react-native';

import { buildVideo } from '@/dev/inMemoryApi/sampleTracks';
import { renderScreen } from '@/dev/testing/renderScreen';
import { createTestServices, type TestServices } from '@/dev/testing/testServices';
import type { LineSelection } from '@/src/components/player/selection';

import { GrammarSheet } from '../GrammarSheet';

const LINE = { text: 'Hoy voy al mercado.', startMs: 0, endMs: 2000 };
const SELECTION: LineSelection = {
  video: buildVideo(),
  trackId: 'track-es',
  lang: 'es',
  cue: { ...LINE, index: 0, sentenceIndex: 0, tokens: [] },
  nativeText: null,
  sentence: { ...LINE, cueOffset: 0, translation: null },
};

function renderSheet(arrange: (api: TestServices['api']) => void = () => {}) {
  const services = createTestServices();
  arrange(services.api);
  const Sheet = () => <GrammarSheet selection={SELECTION} height={500} onClose={() => {}} />;
  return renderScreen(Sheet, { services });
}

test('constructions have a level and an explanation, and use one of the allowance', async () => {
  await renderSheet();

  expect(await screen.findByTestId('construction')).toHaveTextContent(/al mercado.*A1.*form al/);
  expect(await screen.findByText('9 left this month')).toBeVisible();
});

test('a sentence without constructions says so', async () => {
  await renderSheet((api) => api.lookups.setGrammarItems([]));

  expect(await screen.findByText('No notable grammar here')).toBeVisible();
});

test('a free learner at the limit is offered Premium', async () => {
  await renderSheet((api) => (api.account.quotas.grammar.used = 10));

  expect(await screen.findByRole('button', { name: 'Get Premium' })).toBeVisible();
});

test('a premium learner at the limit sees the reset date', async () => {
  await renderSheet((api) => {
    api.setTier('premium');
    Object.assign(api.account.quotas.grammar, { used: 300, resetsAt: '2027-02-01T12:00:00' });
  });

  expect(await screen.findByText('They come back on February 1.')).toBeVisible();
});
