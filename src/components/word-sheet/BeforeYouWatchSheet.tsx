import { useTranslation } from 'react-i18next';

import { PlayerSheet, type SheetProps } from '@/src/components/player/PlayerSheet';
import type { Cue, WordSelection } from '@/src/components/player/selection';
import type { TargetLanguage } from '@/src/utils/languages';

type Props = SheetProps & {
  lang: TargetLanguage;
  cues: readonly Cue[];
  /** Returns the selection of one token, with its sentence and translation. */
  createSelection: (cue: Cue, tokenIndex: number) => WordSelection;
  /** Opens the Word Sheet. Closing that sheet returns to this one. */
  onLookUp: (selection: WordSelection) => void;
};

export function BeforeYouWatchSheet({ height, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <PlayerSheet label={t('player.beforeYouWatch')} height={height} onClose={onClose}>
      {null}
    </PlayerSheet>
  );
}
