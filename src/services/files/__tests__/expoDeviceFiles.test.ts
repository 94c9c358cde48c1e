import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { expoDeviceFiles } from '../expoDeviceFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('deleting the downloads leaves no copy of a picked file', async () => {
  const copy = new File(Paths.cache, 'picker-copy.txt');
  copy.write('hola');
  const assets = [{ name: 'words.txt', uri: copy.uri, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  const pickedFile = await expoDeviceFiles.pickFile();
  expect(await pickedFile?.readBytes()).toHaveLength(4);

  await expoDeviceFiles.deleteDownloads();

  expect(Paths.cache.list()).toEqual([]);
});
