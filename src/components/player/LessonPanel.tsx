import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Divider, Icon } from '@/src/components/ui';
import { useAccount } from '@/src/data/account';
import type { Cue, VideoTracks } from '@/src/data/tracks';
import type { LineController } from '@/src/services/player/lineController';
import type { PlayerController } from '@/src/services/player/playerController';
import { spacing, ThemeProvider } from '@/src/theme';

import { CurrentLines } from './CurrentLines';
import { KnownShareRow } from './KnownShareRow';
import { createLineSelection, createWordSelection, type Lesson } from './lesson';
import { LessonNotice } from './LessonNotice';
import { LessonSheet } from './LessonSheet';
import { MissingNativeLine } from './MissingNativeLine';
import { HEADER_HEIGHT, type PlayerLayout } from './playerLayout';
import { Transcript } from './Transcript';
import { describeTranscriptionFailure, isTooLongToTranscribe } from './transcriptionText';
import { useListeningMode } from './useListeningMode';
import { createWordSheet, type Sheets } from './useSheets';
import type { TrackRequests } from './useTrackRequests';

type Props = {
  lesson: Lesson;
  tracks: VideoTracks;
  player: PlayerController;
  lines: LineController;
  sheets: Sheets;
  requests: TrackRequests;
  layout: PlayerLayout;
  offsetMs: number;
  onChangeOffset: (offsetMs: number) => void;
  /** The bottom of the panel, which a sheet covers. */
  footer: ReactNode;
};

/** The current lines, the transcript and the sheets of a video that has lines. */
export function LessonPanel({
  lesson,
  tracks,
  player,
  lines,
  sheets,
  requests,
  layout,
  offsetMs,
  onChangeOffset,
  footer,
}: Props) {
  const { t } = useTranslation();
  const hasLanguageModel = useAccount().data?.features.languageModel ?? false;
  const { isNativeHidden, isTargetHidden } = useListeningMode(player);
  const [linesHeight, setLinesHeight] = useState(layout.lineAreaHeight);
  // The list measures its rows synchronously on mount, which would delay the first line.
  const isTranscriptMounted = useDeferredValue(true, false);

  const sheet = sheets.current;
  const selection = sheet?.kind === 'word' ? sheet.selection : null;
  const fullHeight = layout.panelHeight + (layout.isCompact ? HEADER_HEIGHT : 0);
  // The lines change under the options sheet, whose top edge must not follow them.
  const visibleLinesHeight = Math.min(
    selection ? linesHeight + spacing.md : Infinity,
    layout.lineAreaHeight,
  );

  const explainGrammar = hasLanguageModel
    ? (cue: Cue) => sheets.open({ kind: 'grammar', selection: createLineSelection(lesson, cue) })
    : undefined;

  const { target, transcription } = tracks;
  const canReplaceCaptions =
    requests.canTranscribe &&
    target?.isAutomatic === true &&
    !isTooLongToTranscribe(tracks) &&
    (transcription === null ||
      (transcription.status === 'failed' &&
        describeTranscriptionFailure(transcription, t).canRetry));

  function replaceCaptions(): void {
    sheets.close();
    requests.send('transcription');
  }

  return (
    <>
      <CurrentLines
        lesson={lesson}
        player={player}
        lines={lines}
        selection={selection}
        isTargetOnly={selection !== null && layout.isCompact}
        nativeFallback={
          selection === null && <MissingNativeLine tracks={tracks} requests={requests} />
        }
        width={layout.panelWidth}
        height={layout.lineAreaHeight}
        onWordPress={(cue, tokenIndex) =>
          sheets.open(createWordSheet(createWordSelection(lesson, cue, tokenIndex)))
        }
        onLongPress={explainGrammar}
        onContentHeightChange={setLinesHeight}
      />
      <View
        accessibilityElementsHidden={sheet !== null}
        importantForAccessibility={sheet === null ? 'auto' : 'no-hide-descendants'}
        style={styles.fill}
      >
        <View style={styles.divider}>{sheet === null && <Divider />}</View>
        <LessonNotice tracks={tracks} requests={requests} />
        {isTargetHidden ? (
          <View style={styles.listening}>
            <Icon name="ear-outline" size={26} color="textSecondary" />
            <AppText variant="detail" color="textSecondary" isCentered>
              {t('player.listening.transcriptHidden')}
            </AppText>
          </View>
        ) : !isTranscriptMounted ? (
          <View style={styles.fill} />
        ) : (
          <Transcript
            key={lesson.trackId}
            lesson={lesson}
            lines={lines}
            isNativeHidden={isNativeHidden}
            isShort={layout.isCompact}
            header={
              <KnownShareRow
                lesson={lesson}
                onPress={() => sheets.open({ kind: 'beforeYouWatch' })}
              />
            }
            onLongPress={explainGrammar}
          />
        )}
        {footer}
      </View>
      <ThemeProvider>
        <LessonSheet
          sheets={sheets}
          lesson={lesson}
          lines={lines}
          fullHeight={fullHeight}
          heightBelowLines={fullHeight - visibleLinesHeight}
          offsetMs={offsetMs}
          onChangeOffset={onChangeOffset}
          onExplainGrammar={explainGrammar}
          onTranscribe={canReplaceCaptions ? replaceCaptions : undefined}
        />
      </ThemeProvider>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  divider: { height: 1, marginHorizontal: spacing.md },
  listening: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    paddingHorizontal: spacing.xxl,
  },
});
