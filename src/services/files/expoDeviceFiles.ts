import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { v5 as createUuidV5 } from 'uuid';

import type { DeviceFiles } from './deviceFiles';

function getDownloadDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'downloads');
  directory.create({ idempotent: true });
  return directory;
}

export const expoDeviceFiles: DeviceFiles = {
  async cacheFile(url) {
    const directory = getDownloadDirectory();
    const file = new File(directory, createUuidV5(url, createUuidV5.URL) + Paths.extname(url));
    if (file.exists) return file.uri;

    // Android leaves a partial file after an interrupted download, which must not become the copy.
    const download = await File.downloadFileAsync(url, new File(directory, randomUUID()));
    await download.move(file, { overwrite: true });
    return file.uri;
  },

  async shareDownload({ url, headers, fileName, mimeType }) {
    const file = new File(getDownloadDirectory(), fileName);
    await File.downloadFileAsync(url, file, { headers, idempotent: true });
    await shareAsync(file.uri, { mimeType });
  },

  async deleteDownloads() {
    getDownloadDirectory().delete();
  },

  async pickFile() {
    const [asset] = (await getDocumentAsync()).assets ?? [];
    if (asset === undefined) return null;
    // The picker leaves its copy in a directory that `deleteDownloads` does not cover.
    const file = new File(getDownloadDirectory(), 'picked-file');
    await new File(asset.uri).move(file, { overwrite: true });
    return { name: asset.name, size: file.size, readBytes: () => file.bytes() };
  },
};
