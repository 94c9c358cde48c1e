import { PlayerSheet, type SheetProps } from '@/src/components/player/PlayerSheet';
import type { WordSelection } from '@/src/components/player/selection';
import type { TokenRange } from '@/src/components/subtitles/subtitleTypes';
import { AppText } from '@/src/components/ui';

type Props = SheetProps & {
  selection: WordSelection;
  /** Extends or shrinks the selection within its cue. */
  onChangeRange: (range: TokenRange) => void;
  /** Replaces this sheet with the Grammar Sheet. Absent if the server has no language model. */
  onExplainGrammar?: () => void;
};

export function WordSheet({ selection, height, onClose }: Props) {
  const lemma = selection.cue.tokens[selection.firstTokenIndex]?.lemma ?? '';
  return (
    <PlayerSheet label={lemma} height={height} onClose={onClose}>
      <AppText lang={selection.lang}>{lemma}</AppText>
    </PlayerSheet>
  );
}
