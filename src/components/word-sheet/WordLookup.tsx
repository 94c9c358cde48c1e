import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WordSelection } from '@/src/components/player/selection';
import type { TokenRange } from '@/src/components/subtitles/subtitleTypes';
import { spacing } from '@/src/theme';

import { KnownButton } from './KnownButton';
import { LookupBody } from './LookupBody';
import { SaveButton } from './SaveButton';
import { buildNewContext, getSingleToken } from './selectedTerm';
import { SheetLayout } from './SheetLayout';
import { useWordEntry } from './useWordEntry';
import { WordHeader } from './WordHeader';

type Props = {
  selection: WordSelection;
  /** Moves `tools` from the footer to the end of the scrolling content. */
  isCompact: boolean;
  tools: ReactNode;
  onChangeRange: (range: TokenRange) => void;
};

export function WordLookup({ selection, isCompact, tools, onChangeRange }: Props) {
  const entry = useWordEntry(selection);
  const { term, content } = entry;
  const token = getSingleToken(selection);

  const footer = (
    <>
      <View style={[styles.actions, isCompact && styles.lastRow]}>
        <SaveButton
          term={term}
          newContext={buildNewContext(selection, term, content)}
          isCompact={isCompact}
          style={styles.save}
        />
        {token && <KnownButton word={term} isCompact={isCompact} style={styles.known} />}
      </View>
      {!isCompact && tools}
    </>
  );

  return (
    <SheetLayout footer={footer}>
      <WordHeader entry={entry} token={token} isCompact={isCompact} />
      <LookupBody entry={entry} onChangeRange={onChangeRange} />
      {isCompact && tools}
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  lastRow: { marginBottom: spacing.xs },
  save: { flex: 3 },
  known: { flex: 2 },
});
