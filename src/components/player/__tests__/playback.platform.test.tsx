import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, BackHandler } from 'react-native';

import { VIDEO_ID } from '@/dev/inMemoryApi/sampleTracks';
import { PLAYER_STATES } from '@/src/services/player/messages';
import { openLearnerStore } from '@/src/storage/learnerStore';
import { getProgress } from '@/src/storage/progress';
import { getVideoState } from '@/src/storage/watching';

import { getCurrentLines, pressButton, startLesson } from './renderPlayer';

jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

function enterBackground(): void {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener('background')));
}

test('the background pauses playback and adds no watch time', async () => {
  const { page, playUntil, services, api, clock, queryClient } = await startLesson();
  playUntil(61_000);

  enterBackground();
  playUntil(661_000);

  expect(page.isPlaying()).toBe(false);
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  const store = await openLearnerStore(services.learnerStorage, api.account.user.id, clock);
  expect((await getVideoState(store, VIDEO_ID)).positionMs).toBe(61_000);
  expect((await getProgress(store, 'es')).minutesWatched).toBe(1);
});

test('the screen stays on while playing and may lock after a pause', async () => {
  const { playUntil } = await startLesson();
  playUntil(121_000);
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  const [tag] = jest.mocked(activateKeepAwakeAsync).mock.calls[0] ?? [];
  expect(deactivateKeepAwake).not.toHaveBeenCalledWith(tag);

  await pressButton('Pause');

  await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalledWith(tag));
});

test('the back button closes a sheet and leaves the Player open', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await startLesson();
  await pressButton('Player options');
  const handleBackPress = addListener.mock.lastCall?.[1];

  act(() => expect(handleBackPress?.({ type: 'hardwareBackPress', timeStamp: 0 })).toBe(true));

  expect(screen.queryByText('Listening mode')).toBeNull();
});

test('a terminated page is reloaded at the same position', async () => {
  const { page, playUntil } = await startLesson();
  playUntil(3500);
  Object.assign(page.status, { state: PLAYER_STATES.paused, positionMs: 0 });

  fireEvent(screen.getByTestId('embedded-player'), 'terminate');

  await waitFor(() => expect([page.status.positionMs, page.isPlaying()]).toEqual([3500, true]));
  expect(getCurrentLines().getByText('madrugado')).toBeVisible();
});
