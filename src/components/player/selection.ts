import type { TokenRange } from '@/src/components/subtitles/subtitleTypes';
import type { Cue } from '@/src/data/tracks';
import type { TargetLanguage } from '@/src/utils/languages';

export type { Cue };

/** A whole sentence, which can span several cues. */
export type SelectedSentence = {
  text: string;
  /** The offset of the selected cue's text in `text`: add it to a token's offsets. */
  cueOffset: number;
  startMs: number;
  endMs: number;
  translation: string | null;
};

export type LineSelection = {
  video: { id: string; title: string; thumbnailUrl: string | null };
  trackId: string;
  lang: TargetLanguage;
  cue: Cue;
  /** The native line that is shown under the cue. */
  nativeText: string | null;
  sentence: SelectedSentence;
};

export type WordSelection = LineSelection & TokenRange;
