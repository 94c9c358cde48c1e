import type { TargetLanguage } from '@/src/utils/languages';
import { resolveApiUrl } from '@/src/utils/resolveApiUrl';

import type { Services } from '../services';
import { selectVoice } from './voices';

/** How long a tap waits for a recording. The download continues, for the next tap. */
export const RECORDING_TIMEOUT_MS = 2500;

export type Pronunciation = {
  text: string;
  lang: TargetLanguage;
  /** The path of the server's recording. */
  recordingUrl?: string | null;
};

type Dependencies = Pick<Services, 'apiBaseUrl' | 'audioOutput' | 'files'>;

function rejectAfterTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`Exceeded timeoutMs=${timeoutMs}`)), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function playRecording(
  { apiBaseUrl, audioOutput, files }: Dependencies,
  recordingUrl: string,
): Promise<boolean> {
  try {
    const download = files.cacheFile(resolveApiUrl(recordingUrl, apiBaseUrl));
    await audioOutput.playFile(await rejectAfterTimeout(download, RECORDING_TIMEOUT_MS));
    return true;
  } catch {
    return false;
  }
}

/** Plays the recording, else the phone's voice for `lang`. Returns false if neither exists. */
export async function pronounceWord(
  dependencies: Dependencies,
  { text, lang, recordingUrl }: Pronunciation,
): Promise<boolean> {
  if (recordingUrl && (await playRecording(dependencies, recordingUrl))) return true;

  // Without an explicit voice, Android reads the text in the phone's own language.
  const voice = selectVoice(await dependencies.audioOutput.getVoices(), lang);
  if (voice === undefined) return false;
  await dependencies.audioOutput.speakText(text, voice);
  return true;
}
