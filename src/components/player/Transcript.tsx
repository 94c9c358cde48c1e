import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useRef, useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Cue } from '@/src/data/tracks';
import type { LineController } from '@/src/services/player/lineController';
import { useLineState } from '@/src/services/player/useLines';
import { spacing, useTheme } from '@/src/theme';

import { HintButton } from './HintButton';
import { getNativeText, type Lesson } from './lesson';
import { TranscriptRow } from './TranscriptRow';
import { useWordMarks } from './useWordMarks';

/** A longer move is a seek, and scrolling through it would only render rows that nobody reads. */
const MAX_ANIMATED_ROW_COUNT = 3;

/** A jump lands by estimated row heights, and is repeated once the rows have been measured. */
const ROW_MEASUREMENT_MS = 300;

type Props = {
  lesson: Lesson;
  lines: LineController;
  isNativeHidden: boolean;
  /** Keeps the current row at the top, not in the middle, of a list too short for three rows. */
  isShort: boolean;
  header: ReactElement;
  onLongPress?: (cue: Cue) => void;
};

type FollowingRowProps = Omit<
  ComponentProps<typeof TranscriptRow>,
  'isCurrent' | 'getHighlight'
> & {
  lang: Lesson['lang'];
  lines: LineController;
};

/** Each row subscribes by itself, so a change of line or of vocabulary does not render the list. */
function FollowingRow({ lines, ...rowProps }: FollowingRowProps) {
  const isCurrent = useLineState(lines, (state) => state.cueIndex === rowProps.cue.index);
  const { getHighlight } = useWordMarks(rowProps.lang);
  return <TranscriptRow {...rowProps} isCurrent={isCurrent} getHighlight={getHighlight} />;
}

/** All lines of the video. It follows playback until the learner scrolls. */
export function Transcript({ lesson, lines, isNativeHidden, isShort, header, onLongPress }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<Cue>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [isFollowing, setIsFollowing] = useState(true);

  useEffect(() => {
    if (!isLoaded || !isFollowing) return;
    let correctionTimer: ReturnType<typeof setTimeout> | undefined;

    function scrollToCurrentLine(animated: boolean): void {
      const index = lines.store.getState().cueIndex;
      if (index <= 0) listRef.current?.scrollToOffset({ offset: 0, animated });
      else
        void listRef.current?.scrollToIndex({ index, viewPosition: isShort ? 0 : 0.5, animated });
    }

    function jumpToCurrentLine(): void {
      scrollToCurrentLine(false);
      clearTimeout(correctionTimer);
      correctionTimer = setTimeout(() => scrollToCurrentLine(false), ROW_MEASUREMENT_MS);
    }

    jumpToCurrentLine();
    const unsubscribe = lines.store.subscribe(({ cueIndex }, previous) => {
      const distance = Math.abs(cueIndex - previous.cueIndex);
      if (distance > MAX_ANIMATED_ROW_COUNT) jumpToCurrentLine();
      else if (distance > 0) scrollToCurrentLine(!isMotionReduced);
    });
    return () => {
      unsubscribe();
      clearTimeout(correctionTimer);
    };
    // `lesson` and `isNativeHidden` change the heights of the rows above the current one.
  }, [lines, isLoaded, isFollowing, isMotionReduced, isShort, lesson, isNativeHidden]);

  const stopFollowing = () => setIsFollowing(false);

  function playLine(cue: Cue): void {
    lines.playLine(cue.index);
    setIsFollowing(true);
  }

  return (
    <View
      testID="transcript"
      style={styles.fill}
      {...Platform.select({ web: { onWheel: stopFollowing } })}
    >
      <FlashList
        ref={listRef}
        data={lesson.cues}
        keyExtractor={(cue) => String(cue.index)}
        renderItem={({ item: cue }) => (
          <FollowingRow
            lines={lines}
            cue={cue}
            lang={lesson.lang}
            nativeText={isNativeHidden ? null : getNativeText(lesson, [cue])}
            nativeLang={lesson.nativeLang}
            onPress={() => playLine(cue)}
            onLongPress={onLongPress && (() => onLongPress(cue))}
          />
        )}
        ListHeaderComponent={header}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
        onLoad={() => setIsLoaded(true)}
        onScrollBeginDrag={stopFollowing}
      />
      <LinearGradient colors={[`${colors.background}00`, colors.background]} style={styles.fade} />
      {!isFollowing && (
        <View style={styles.returnButton}>
          <HintButton
            icon="locate"
            label={t('player.transcript.return')}
            onPress={() => setIsFollowing(true)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingVertical: spacing.xs },
  fade: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    height: spacing.margin,
    pointerEvents: 'none',
  },
  returnButton: { position: 'absolute', bottom: 0, alignSelf: 'center' },
});
