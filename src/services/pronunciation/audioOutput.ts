import type { Voice } from './voices';

/** The phone's loudspeaker. Starting a sound stops the previous one. */
export type AudioOutput = {
  /** Resolves when the file has played, and rejects if it cannot be decoded. */
  playFile(uri: string): Promise<void>;
  getVoices(): Promise<Voice[]>;
  speakText(text: string, voice: Voice): Promise<void>;
};
