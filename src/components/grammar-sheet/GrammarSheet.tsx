import { PlayerSheet, type SheetProps } from '@/src/components/player/PlayerSheet';
import type { LineSelection } from '@/src/components/player/selection';
import { AppText } from '@/src/components/ui';

type Props = SheetProps & { selection: LineSelection };

export function GrammarSheet({ selection, height, onClose }: Props) {
  return (
    <PlayerSheet label={selection.sentence.text} height={height} onClose={onClose}>
      <AppText lang={selection.lang}>{selection.sentence.text}</AppText>
    </PlayerSheet>
  );
}
