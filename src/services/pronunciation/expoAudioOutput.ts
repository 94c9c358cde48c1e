import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';

import type { AudioOutput } from './audioOutput';

let stopFile: (() => void) | undefined;

async function prepareOutput(): Promise<void> {
  await Speech.stop();
  // The learner asked for the sound, so it plays despite the iOS silent switch.
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  stopFile?.();
}

export const expoAudioOutput: AudioOutput = {
  async playFile(uri) {
    await prepareOutput();
    const player = createAudioPlayer(uri);
    try {
      await new Promise<void>((resolve, reject) => {
        stopFile = resolve;
        player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
          if (error) reject(new Error(`Audio playback failed: ${error}`));
          else if (didJustFinish) resolve();
        });
        player.play();
      });
    } finally {
      player.pause();
      // `remove` only unregisters the player; `release` frees its native decoder.
      player.remove();
      player.release();
    }
  },

  getVoices: Speech.getAvailableVoicesAsync,

  async speakText(text, { identifier, language }) {
    await prepareOutput();
    await new Promise<void>((resolve, reject) => {
      const callbacks = { onDone: resolve, onStopped: resolve, onError: reject };
      Speech.speak(text, { voice: identifier, language, ...callbacks });
    });
  },
};
