import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SubtitleLine } from '@/src/components/subtitles/SubtitleLine';
import { AppText, Icon } from '@/src/components/ui';
import type { Cue } from '@/src/data/tracks';
import type { LineController } from '@/src/services/player/lineController';
import type { PlayerController } from '@/src/services/player/playerController';
import { useLineState } from '@/src/services/player/useLines';
import { useSettings } from '@/src/storage/settingsStore';
import { MAX_FONT_SCALE, spacing } from '@/src/theme';

import { HintButton } from './HintButton';
import { getNativeText, type Lesson } from './lesson';
import { fitFontSize, getNativeMetrics } from './lineFitting';
import type { WordSelection } from './selection';
import { useListeningMode } from './useListeningMode';
import { usePressedValue } from './usePressedValue';
import { useWordMarks } from './useWordMarks';

const MIN_FONT_SIZE = 14;
const VERTICAL_PADDING = spacing.md;
const LINE_GAP = 2;

type Props = {
  lesson: Lesson;
  player: PlayerController;
  lines: LineController;
  /** The word that a sheet explains. Its line is shown in place of the current one. */
  selection: WordSelection | null;
  /** Leaves out the native line, to make room for a sheet. */
  isTargetOnly: boolean;
  /** Shown for a cue without a native line. */
  nativeFallback: ReactNode;
  width: number;
  height: number;
  onWordPress: (cue: Cue, tokenIndex: number) => void;
  onLongPress?: (cue: Cue) => void;
  onContentHeightChange: (height: number) => void;
};

/** The two lines of the current cue, in an area whose size does not depend on the cue. */
export function CurrentLines({
  lesson,
  player,
  lines,
  selection,
  isTargetOnly,
  nativeFallback,
  width,
  height,
  onWordPress,
  onLongPress,
  onContentHeightChange,
}: Props) {
  const { t } = useTranslation();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const preferredFontSize = useSettings((settings) => settings.subtitleFontSize);
  const isNativeFirst = useSettings((settings) => settings.lineOrder === 'nativeFirst');
  const cueIndex = useLineState(lines, (state) => state.cueIndex);
  const isActive = useLineState(lines, (state) => state.isActive);
  const { getHighlight, isReadingShown } = useWordMarks(lesson.lang);
  const { isNativeHidden, isTargetHidden } = useListeningMode(player);
  const [revealedCue, setRevealedCue] = useState<Cue | null>(null);
  const {
    value: cue,
    onPressIn,
    onPressOut,
  } = usePressedValue(selection?.cue ?? lesson.cues[cueIndex]);

  function renderLines(cue: Cue) {
    const nativeText = getNativeText(lesson, [cue]);
    const isRevealed = cue === revealedCue || selection !== null;
    const revealButton = (
      <HintButton
        icon="eye-outline"
        label={
          isTargetHidden ? t('player.listening.showLines') : t('player.listening.showTranslation')
        }
        onPress={() => setRevealedCue(cue)}
      />
    );
    if (isTargetHidden && !isRevealed) {
      return (
        <View style={[styles.centred, { height: height - 2 * VERTICAL_PADDING }]}>
          {revealButton}
        </View>
      );
    }

    const fontSize = fitFontSize({
      target: {
        text: cue.text,
        lang: lesson.lang,
        hasRuby: cue.tokens.some((token) => token.ruby?.length && isReadingShown(token)),
      },
      native: { text: nativeText ?? '', lang: lesson.nativeLang },
      width: width - 2 * spacing.lg,
      height: height - VERTICAL_PADDING - LINE_GAP,
      maxFontSize: Math.round(preferredFontSize * fontScale),
      minFontSize: Math.round(MIN_FONT_SIZE * fontScale),
    });

    let nativeLine = nativeFallback;
    if (nativeText !== null && isNativeHidden && !isRevealed) nativeLine = revealButton;
    else if (nativeText !== null) {
      nativeLine = (
        <AppText
          testID="native-line"
          lang={lesson.nativeLang}
          color="textSecondary"
          isCentered
          allowFontScaling={false}
          style={getNativeMetrics(fontSize, lesson.nativeLang)}
        >
          {nativeText}
        </AppText>
      );
    }

    return (
      <>
        {isNativeFirst && !isTargetOnly && nativeLine}
        <SubtitleLine
          text={cue.text}
          tokens={cue.tokens}
          lang={lesson.lang}
          fontSize={fontSize}
          getHighlight={getHighlight}
          isReadingShown={isReadingShown}
          selectedRange={selection?.cue === cue ? selection : null}
          onWordPress={(tokenIndex) => onWordPress(cue, tokenIndex)}
          onLongPress={onLongPress && (() => onLongPress(cue))}
          onPressIn={onPressIn}
          onPressOut={onPressOut}
        />
        {!isNativeFirst && !isTargetOnly && nativeLine}
      </>
    );
  }

  return (
    <View testID="current-lines" style={{ height }}>
      {cue === undefined ? (
        <View style={[styles.centred, { height }]}>
          <Icon name="ellipsis-horizontal" size={28} color="track" />
        </View>
      ) : (
        <ScrollView
          key={cue.index}
          bounces={false}
          onContentSizeChange={(_width, contentHeight) => onContentHeightChange(contentHeight)}
          style={!isActive && selection === null && styles.dimmed}
          contentContainerStyle={styles.content}
        >
          {renderLines(cue)}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: LINE_GAP, paddingHorizontal: spacing.lg, paddingTop: VERTICAL_PADDING },
  centred: { alignItems: 'center', justifyContent: 'center' },
  dimmed: { opacity: 0.72 },
});
