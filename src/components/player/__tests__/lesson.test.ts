import { buildTrack, VIDEO_ID } from '@/dev/inMemoryApi/sampleTracks';
import { expandTrack } from '@/src/data/tracks';

import { createLesson, createLineSelection } from '../lesson';

const target = expandTrack(buildTrack(['Hola.', 'Ella por fin dejó', 'de fumar.']));

function selectLastCue(nativeCues: { text: string; startMs: number; endMs: number }[]) {
  const cues = nativeCues.map((cue, index) => ({
    ...cue,
    index,
    sentenceIndex: index,
    tokens: [],
  }));
  const video = { id: VIDEO_ID, title: '', thumbnailUrl: null };
  const lesson = createLesson({
    video,
    lang: 'es',
    nativeLang: 'en',
    target,
    native: { ...target, cues },
  });
  return createLineSelection(lesson, target.cues[2]!);
}

test('a selection carries the whole sentence of a cue that is only part of it', () => {
  const { sentence, nativeText } = selectLastCue([
    { text: 'She finally gave', startMs: 3000, endMs: 5000 },
    { text: 'up smoking.', startMs: 5000, endMs: 7000 },
  ]);

  expect(nativeText).toBe('up smoking.');
  expect(sentence).toEqual({
    text: 'Ella por fin dejó de fumar.',
    cueOffset: 18,
    startMs: 3000,
    endMs: 7000,
    translation: 'She finally gave up smoking.',
  });
});

test('a native cue that spans the sentence appears once in its translation', () => {
  const { sentence } = selectLastCue([{ text: 'She quit.', startMs: 3000, endMs: 7000 }]);
  expect(sentence.translation).toBe('She quit.');
});
