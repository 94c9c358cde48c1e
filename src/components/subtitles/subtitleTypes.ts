export type RubySegment = { text: string; reading?: string | null };

/** The fields of an API token that a subtitle line displays. Offsets are UTF-16 code units. */
export type SubtitleToken = {
  text: string;
  lemma: string;
  start: number;
  end: number;
  pos?: string | null;
  ruby?: readonly RubySegment[] | null;
  level?: string | null;
};

/** Both indexes are inclusive, and equal for a single word. */
export type TokenRange = { firstTokenIndex: number; lastTokenIndex: number };
