import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { buildVideo } from '@/dev/inMemoryApi/sampleTracks';
import { renderScreen } from '@/dev/testing/renderScreen';
import { createTestServices } from '@/dev/testing/testServices';
import { updateSettings } from '@/src/storage/settingsStore';

import { DiscoverScreen } from '../DiscoverScreen';
import { ShelfScreen } from '../ShelfScreen';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const MARKET_TITLE = 'Un día en el mercado';
const TRAIN_TITLE = 'El tren de la noche';

async function renderDiscover() {
  const result = await renderScreen(DiscoverScreen);
  await screen.findByText(MARKET_TITLE);
  return result;
}

function typeSearch(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search or paste a link'), text);
}

test('a card states the duration, difficulty, captions and known share', async () => {
  await renderDiscover();

  const name = `${TRAIN_TITLE}, 10 minutes, Difficulty 48, AI needed, 91% known`;
  expect(screen.getByRole('button', { name })).toBeVisible();
});

test('shelves come from the cache after an offline start', async () => {
  await renderDiscover();
  screen.unmount();
  const services = createTestServices();
  services.api.setOnline(false);

  await renderScreen(DiscoverScreen, { services });

  expect(await screen.findByText(MARKET_TITLE)).toBeVisible();
  expect(screen.getByText(/You're offline/)).toBeVisible();
});

test('a topic filters the shelves', async () => {
  await renderDiscover();

  fireEvent.press(screen.getByRole('radio', { name: 'Travel' }));

  await screen.findByText(TRAIN_TITLE);
  await waitFor(() => expect(screen.queryByText(MARKET_TITLE)).toBeNull());
});

test('a language without videos suggests pasting a link', async () => {
  await renderDiscover();

  await act(() => updateSettings({ targetLang: 'sv' }));

  expect(await screen.findByText(/No videos for this language yet/)).toBeVisible();
});

test.each([
  ['astronauta', 'No videos match'],
  ['https://example.com/article', "That isn't a link to a YouTube video"],
  ['https://www.youtube.com/@couplet', 'That link is a channel, not a video'],
  ['dQw4w9WgXcQ', 'Open this video'],
])('typing %s shows "%s"', async (text, expectedMessage) => {
  await renderDiscover();

  typeSearch(text);

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

test('Paste opens the copied link at its start time', async () => {
  const { navigation } = await renderDiscover();
  jest.mocked(getStringAsync).mockResolvedValue(' https://youtu.be/dQw4w9WgXcQ?t=42\n');

  fireEvent.press(screen.getByRole('button', { name: 'Paste' }));

  await waitFor(() =>
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Player',
      params: { videoId: 'dQw4w9WgXcQ', startMs: 42_000 },
    }),
  );
});

test('a whole shelf loads its next page at the end of the list', async () => {
  const services = createTestServices();
  services.api.discover.setVideos(
    Array.from({ length: 31 }, (_, index) => buildVideo({ id: `video-${index}` })),
  );
  const { api } = await renderScreen(ShelfScreen, { services, params: { shelf: 'beginner' } });
  await screen.findAllByText(MARKET_TITLE);

  fireEvent(screen.getByTestId('shelf-videos'), 'endReached');

  await waitFor(() =>
    expect(api.getRequests('GET /discover').map(({ query }) => query.get('offset'))).toEqual([
      '0',
      '30',
    ]),
  );
});
