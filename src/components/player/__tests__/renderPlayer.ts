import { act, fireEvent, screen, within } from '@testing-library/react-native';
import initSqlJs from 'sql.js';

import { VIDEO_ID } from '@/dev/inMemoryApi/sampleTracks';
import { renderScreen } from '@/dev/testing/renderScreen';
import { createTestServices } from '@/dev/testing/testServices';
import type { Schemas } from '@/src/data/apiClient';

import { PlayerScreen } from '../PlayerScreen';

const LIST_LOAD_MS = 500;

// Compiling SQLite takes real time, which a wait under fake timers does not allow for.
beforeAll(() => initSqlJs());

type Options = Parameters<typeof renderScreen>[1] & {
  tracks?: Partial<Schemas['VideoTracks']>;
  isPremium?: boolean;
};

/** Renders the Player at the start of the first sample cue, unless `params` says otherwise. */
export async function renderPlayer({ tracks = {}, isPremium = false, ...options }: Options = {}) {
  const services = options.services ?? createTestServices();
  services.api.videos.setTracks(tracks);
  if (isPremium) services.api.setTier('premium');
  const params = { videoId: VIDEO_ID, startMs: 1000 };
  const result = await renderScreen(PlayerScreen, { params, ...options, services });
  return {
    ...result,
    page: services.player,
    playUntil: (endMs: number) => act(() => services.player.playUntil(endMs)),
  };
}

/** Renders the Player and waits until it plays and shows its lines. */
export async function startLesson(options?: Options) {
  const result = await renderPlayer(options);
  await screen.findByTestId('embedded-player');
  await screen.findByTestId('current-lines');
  // The list finishes loading, and scrolls to the current line, in later animation frames.
  await act(() => jest.advanceTimersByTimeAsync(LIST_LOAD_MS));
  return result;
}

export function getCurrentLines() {
  return within(screen.getByTestId('current-lines'));
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}
