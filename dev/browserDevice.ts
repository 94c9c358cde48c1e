import { getDocumentAsync } from 'expo-document-picker';

import { expoAudioOutput } from '@/src/services/pronunciation/expoAudioOutput';
import type { Services } from '@/src/services/services';

/** The browser's counterparts of the phone's voices, files and notifications. */
export const browserDevice: Pick<Services, 'audioOutput' | 'files' | 'notifier'> = {
  audioOutput: {
    ...expoAudioOutput,
    // expo-speech never resolves in a browser that has no voices.
    getVoices: async () =>
      speechSynthesis.getVoices().map(({ voiceURI, lang }) => ({
        identifier: voiceURI,
        language: lang,
        quality: 'Default',
      })),
  },

  files: {
    // The browser's HTTP cache holds the copy.
    cacheFile: async (url) => url,
    async shareDownload({ url, headers, fileName }) {
      const response = await fetch(url, { headers });
      if (!response.ok) throw new Error(`Download failed with status=${response.status}`);
      const link = document.createElement('a');
      link.href = URL.createObjectURL(await response.blob());
      link.download = fileName;
      link.click();
    },
    deleteDownloads: async () => {},
    async pickFile() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      if (file === undefined) return null;
      const readBytes = async () => new Uint8Array(await file.arrayBuffer());
      return { name: file.name, size: file.size, readBytes };
    },
  },

  // A web page cannot schedule a notification, so the preview only has the permission.
  notifier: {
    hasPermission: async () => Notification.permission === 'granted',
    requestPermission: async () => (await Notification.requestPermission()) === 'granted',
    replaceReminders: async () => {},
    watchTaps: () => () => {},
  },
};
