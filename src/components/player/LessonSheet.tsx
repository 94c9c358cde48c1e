import { GrammarSheet } from '@/src/components/grammar-sheet/GrammarSheet';
import { BeforeYouWatchSheet } from '@/src/components/word-sheet/BeforeYouWatchSheet';
import { WordSheet } from '@/src/components/word-sheet/WordSheet';
import type { Cue } from '@/src/data/tracks';
import type { LineController } from '@/src/services/player/lineController';

import { createWordSelection, type Lesson } from './lesson';
import { OptionsSheet } from './OptionsSheet';
import { createWordSheet, type Sheets } from './useSheets';

type Props = {
  sheets: Sheets;
  lesson: Lesson;
  lines: LineController;
  /** The space below the video. */
  fullHeight: number;
  /** The space below the lines, for the sheets that leave them visible. */
  heightBelowLines: number;
  offsetMs: number;
  onChangeOffset: (offsetMs: number) => void;
  onExplainGrammar?: (cue: Cue) => void;
  onTranscribe?: () => void;
};

/** Renders the open sheet, if any. */
export function LessonSheet({
  sheets,
  lesson,
  lines,
  fullHeight,
  heightBelowLines,
  offsetMs,
  onChangeOffset,
  onExplainGrammar,
  onTranscribe,
}: Props) {
  const { current: sheet, open, close } = sheets;

  function explainCurrentLine(): void {
    const cue = lesson.cues[Math.max(0, lines.store.getState().cueIndex)];
    if (cue !== undefined) onExplainGrammar?.(cue);
  }

  switch (sheet?.kind) {
    case undefined:
      return null;
    case 'word':
      return (
        <WordSheet
          key={sheet.key}
          selection={sheet.selection}
          height={heightBelowLines}
          onChangeRange={(range) => open({ ...sheet, selection: { ...sheet.selection, ...range } })}
          onExplainGrammar={onExplainGrammar && (() => onExplainGrammar(sheet.selection.cue))}
          onClose={close}
        />
      );
    case 'grammar':
      return <GrammarSheet selection={sheet.selection} height={fullHeight} onClose={close} />;
    case 'beforeYouWatch':
      return (
        <BeforeYouWatchSheet
          lang={lesson.lang}
          cues={lesson.cues}
          createSelection={(cue, tokenIndex) => createWordSelection(lesson, cue, tokenIndex)}
          height={fullHeight}
          onLookUp={(selection) => open(createWordSheet(selection), sheet)}
          onClose={close}
        />
      );
    case 'options':
      return (
        <OptionsSheet
          lesson={lesson}
          offsetMs={offsetMs}
          height={heightBelowLines}
          onChangeOffset={onChangeOffset}
          onBeforeYouWatch={() => open({ kind: 'beforeYouWatch' })}
          onExplainGrammar={onExplainGrammar && explainCurrentLine}
          onTranscribe={onTranscribe}
          onClose={close}
        />
      );
  }
}
