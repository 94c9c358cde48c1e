import { selectVoice, type Voice } from '../voices';

function createVoice(language: string, fields: Partial<Voice> = {}): Voice {
  return { identifier: language, language, quality: 'Default', ...fields };
}

test('no voice is selected when only other languages are installed', () => {
  expect(selectVoice([createVoice('en-US'), createVoice('est-EE')], 'es')).toBeUndefined();
});

test('any regional voice of the language serves', () => {
  expect(selectVoice([createVoice('en-US'), createVoice('es_MX')], 'es')?.language).toBe('es_MX');
});

test('a Cantonese voice never reads Mandarin', () => {
  expect(selectVoice([createVoice('zh-HK'), createVoice('yue-HK')], 'zh')).toBeUndefined();
});

test('an enhanced voice is preferred', () => {
  const enhancedVoice = createVoice('ja-JP', { quality: 'Enhanced' });
  expect(selectVoice([createVoice('ja-JP'), enhancedVoice], 'ja')).toBe(enhancedVoice);
});

test('a natural voice is preferred to an iOS sound effect', () => {
  const bells = createVoice('en-US', { identifier: 'com.apple.speech.synthesis.voice.Bells' });
  expect(selectVoice([bells, createVoice('en-GB')], 'en')?.language).toBe('en-GB');
});
