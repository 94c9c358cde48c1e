import { createTestDevice } from '@/dev/testing/testDevice';

import { pronounceWord, RECORDING_TIMEOUT_MS } from '../pronounceWord';

const RECORDED_WORD = { text: 'mercado', lang: 'es', recordingUrl: '/recordings/1.mp3' } as const;

function createDependencies() {
  return { apiBaseUrl: 'https://api.test', ...createTestDevice() };
}

afterEach(() => jest.useRealTimers());

test('the recording plays when there is one', async () => {
  const dependencies = createDependencies();
  await pronounceWord(dependencies, RECORDED_WORD);
  expect(dependencies.audioOutput.played).toEqual(['https://api.test/recordings/1.mp3']);
});

test("the phone's voice speaks when the recording cannot be downloaded", async () => {
  const dependencies = createDependencies();
  dependencies.files.cacheFile = () => Promise.reject(new Error('offline'));
  await pronounceWord(dependencies, RECORDED_WORD);
  expect(dependencies.audioOutput.played).toEqual(['mercado']);
});

test("the phone's voice speaks when the download stalls", async () => {
  jest.useFakeTimers();
  const dependencies = createDependencies();
  dependencies.files.cacheFile = () => new Promise(() => {});

  void pronounceWord(dependencies, RECORDED_WORD);
  await jest.advanceTimersByTimeAsync(RECORDING_TIMEOUT_MS);

  expect(dependencies.audioOutput.played).toEqual(['mercado']);
});

test('nothing is spoken without a voice of the language', async () => {
  const dependencies = createDependencies();
  const hasPlayed = await pronounceWord(dependencies, { text: 'ตลาด', lang: 'th' });
  expect([hasPlayed, dependencies.audioOutput.played]).toEqual([false, []]);
});
