import { useState } from 'react';

import { PlayerSheet, type SheetProps } from '@/src/components/player/PlayerSheet';
import type { WordSelection } from '@/src/components/player/selection';
import type { TokenRange } from '@/src/components/subtitles/subtitleTypes';

import { PhraseSelector } from './PhraseSelector';
import { getSelectedTerm } from './selectedTerm';
import { WordLookup } from './WordLookup';
import { WordTools } from './WordTools';

/** A lower sheet, as on a small phone or in landscape, uses smaller controls. */
const MIN_REGULAR_HEIGHT = 380;

type Props = SheetProps & {
  selection: WordSelection;
  /** Extends or shrinks the selection within its cue. */
  onChangeRange: (range: TokenRange) => void;
  /** Replaces this sheet with the Grammar Sheet. Absent if the server has no language model. */
  onExplainGrammar?: () => void;
};

export function WordSheet({ selection, onChangeRange, onExplainGrammar, height, onClose }: Props) {
  const [isSelectingPhrase, setIsSelectingPhrase] = useState(false);
  const sharedProps = { selection, onChangeRange, isCompact: height < MIN_REGULAR_HEIGHT };

  return (
    <PlayerSheet label={getSelectedTerm(selection).lemma} height={height} onClose={onClose}>
      {isSelectingPhrase ? (
        <PhraseSelector {...sharedProps} onFinish={() => setIsSelectingPhrase(false)} />
      ) : (
        <WordLookup
          key={`${selection.firstTokenIndex}:${selection.lastTokenIndex}`}
          {...sharedProps}
          tools={
            <WordTools
              onSelectPhrase={() => setIsSelectingPhrase(true)}
              onExplainGrammar={onExplainGrammar}
            />
          }
        />
      )}
    </PlayerSheet>
  );
}
