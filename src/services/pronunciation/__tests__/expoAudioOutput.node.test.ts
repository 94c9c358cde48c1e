import { createAudioPlayer } from 'expo-audio';

import { expoAudioOutput } from '../expoAudioOutput';

jest.mock('expo-speech', () => ({ stop: jest.fn() }));
jest.mock('expo-audio', () => {
  const player = {
    addListener: (_event: string, listener: (status: object) => void) =>
      listener({ didJustFinish: true }),
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  return { createAudioPlayer: () => player, setAudioModeAsync: jest.fn() };
});

test('the native player is released when its recording has played', async () => {
  await expoAudioOutput.playFile('file:///word.mp3');

  expect(createAudioPlayer().release).toHaveBeenCalledTimes(1);
});
