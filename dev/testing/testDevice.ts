import type { DeviceFiles, SharedDownload } from '@/src/services/files/deviceFiles';
import type { AudioOutput } from '@/src/services/pronunciation/audioOutput';
import type { Voice } from '@/src/services/pronunciation/voices';
import type { Notifier, Reminder } from '@/src/services/reminders/notifier';

/** `played` lists each file URI and spoken text, in order. */
function createTestAudioOutput() {
  const played: string[] = [];
  const voices: Voice[] = [{ identifier: 'spanish', language: 'es-ES', quality: 'Default' }];
  const audioOutput: AudioOutput = {
    playFile: async (uri) => void played.push(uri),
    getVoices: async () => voices,
    speakText: async (text) => void played.push(text),
  };
  return { ...audioOutput, played, voices };
}

function createTestFiles() {
  const cachedUrls = new Set<string>();
  const sharedDownloads: SharedDownload[] = [];
  const files: DeviceFiles = {
    async cacheFile(url) {
      cachedUrls.add(url);
      return url;
    },
    shareDownload: async (download) => void sharedDownloads.push(download),
    deleteDownloads: async () => cachedUrls.clear(),
    pickFile: async () => null,
  };
  return { ...files, cachedUrls, sharedDownloads };
}

function createTestNotifier() {
  const state = { isPermitted: true, promptCount: 0, reminders: [] as readonly Reminder[] };
  const tapListeners = new Set<() => void>();
  const notifier: Notifier = {
    hasPermission: async () => state.isPermitted,
    async requestPermission() {
      state.promptCount += 1;
      return state.isPermitted;
    },
    replaceReminders: async (reminders) => void (state.reminders = reminders),
    watchTaps(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
  };
  return { ...notifier, state, tapReminder: () => tapListeners.forEach((listener) => listener()) };
}

/** Returns a simulated loudspeaker, file system and notification centre that record their use. */
export function createTestDevice() {
  return {
    audioOutput: createTestAudioOutput(),
    files: createTestFiles(),
    notifier: createTestNotifier(),
  };
}
