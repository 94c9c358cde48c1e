import type { Cue, Track } from '@/src/data/tracks';
import { alignCues, joinCueTexts } from '@/src/services/player/cueTimeline';
import type { TargetLanguage } from '@/src/utils/languages';

import type { LineSelection, SelectedSentence } from './selection';

/** A target track with the native cues of each of its cues. */
export type Lesson = {
  video: LineSelection['video'];
  trackId: string;
  lang: TargetLanguage;
  nativeLang: string;
  cues: readonly Cue[];
  nativeCueGroups: readonly (readonly Cue[])[];
};

type LessonSource = Pick<Lesson, 'video' | 'lang' | 'nativeLang'> & {
  target: Track;
  native: Track | null;
};

export function createLesson({ target, native, ...fields }: LessonSource): Lesson {
  return {
    ...fields,
    trackId: target.id,
    cues: target.cues,
    nativeCueGroups: alignCues(target.cues, native?.cues ?? []),
  };
}

export function getNativeText(lesson: Lesson, cues: readonly Cue[]): string | null {
  const nativeCues = new Set(cues.flatMap((cue) => lesson.nativeCueGroups[cue.index] ?? []));
  return joinCueTexts([...nativeCues], lesson.nativeLang);
}

function getSentence(lesson: Lesson, cue: Cue): SelectedSentence {
  const cues = lesson.cues.filter(({ sentenceIndex }) => sentenceIndex === cue.sentenceIndex);
  const cuesUntilSelected = cues.filter(({ index }) => index <= cue.index);
  const selectedEnd = (joinCueTexts(cuesUntilSelected, lesson.lang) ?? cue.text).length;
  return {
    text: joinCueTexts(cues, lesson.lang) ?? cue.text,
    cueOffset: selectedEnd - cue.text.length,
    startMs: (cues[0] ?? cue).startMs,
    endMs: (cues.at(-1) ?? cue).endMs,
    translation: getNativeText(lesson, cues),
  };
}

export function createLineSelection(lesson: Lesson, cue: Cue): LineSelection {
  const { video, trackId, lang } = lesson;
  const nativeText = getNativeText(lesson, [cue]);
  return { video, trackId, lang, cue, nativeText, sentence: getSentence(lesson, cue) };
}

export function createWordSelection(lesson: Lesson, cue: Cue, tokenIndex: number) {
  return {
    ...createLineSelection(lesson, cue),
    firstTokenIndex: tokenIndex,
    lastTokenIndex: tokenIndex,
  };
}
