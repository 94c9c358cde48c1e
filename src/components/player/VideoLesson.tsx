import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorState, showToast } from '@/src/components/ui';
import { hasErrorCode } from '@/src/data/apiError';
import { useJobUpdates } from '@/src/data/jobUpdates';
import { useSaveTimingOffset } from '@/src/data/learner/watching';
import type { useTracks } from '@/src/data/tracks';
import type { TimedCue } from '@/src/services/player/cueTimeline';
import { useLines } from '@/src/services/player/useLines';
import { usePlayer, usePlayerState } from '@/src/services/player/usePlayer';
import { useSettings } from '@/src/storage/settingsStore';

import { EmbeddedPlayer } from './EmbeddedPlayer';
import { LessonPanel } from './LessonPanel';
import { LinesSkeleton } from './LinesSkeleton';
import { MissingCaptions } from './MissingCaptions';
import { PlaybackFailure } from './PlaybackFailure';
import { PlayerControls } from './PlayerControls';
import { PlayerFrame } from './PlayerFrame';
import { PlayerHeader } from './PlayerHeader';
import { computePlayerLayout } from './playerLayout';
import { UnavailableVideo } from './UnavailableVideo';
import { useLesson } from './useLesson';
import { useSheets } from './useSheets';
import { useTrackRequests } from './useTrackRequests';
import { useWatchProgress } from './useWatchProgress';

const NO_CUES: readonly TimedCue[] = [];

type Props = {
  videoId: string;
  startMs: number;
  initialOffsetMs: number;
  tracksQuery: ReturnType<typeof useTracks>;
};

function ScrollingState({ children }: { children: ReactNode }) {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.state}>
      {children}
    </ScrollView>
  );
}

/** One visit to a video. The video plays whatever the state of its subtitles. */
export function VideoLesson({ videoId, startMs, initialOffsetMs, tracksQuery }: Props) {
  const { t } = useTranslation();
  const { data: tracks, error, refetch } = tracksQuery;
  const targetLang = useSettings((settings) => settings.targetLang);
  const playbackRate = useSettings((settings) => settings.playbackRate);
  const isAutoPauseEnabled = useSettings((settings) => settings.isAutoPauseEnabled);
  const { fontScale, ...windowSize } = useWindowDimensions();
  const fontSize = useSettings((settings) => settings.subtitleFontSize) * fontScale;
  const layout = computePlayerLayout(windowSize, useSafeAreaInsets(), fontSize);
  const [offsetMs, setOffsetMs] = useState(initialOffsetMs);
  const { mutate: saveOffset } = useSaveTimingOffset();

  const player = usePlayer({ videoId, startMs });
  const failure = usePlayerState(player, (state) => state.failure);
  const lesson = useLesson(videoId, tracks);
  const lines = useLines(player, { cues: lesson?.cues ?? NO_CUES, offsetMs, isAutoPauseEnabled });
  const sheets = useSheets(player);
  const requests = useTrackRequests(videoId);
  const isUnavailable = failure?.kind === 'unavailable' || tracks?.captionState === 'unavailable';

  useEffect(() => player.setRate(playbackRate), [player, playbackRate]);
  useJobUpdates(videoId, tracks?.transcription);
  useJobUpdates(videoId, tracks?.translation);
  useWatchProgress(player, isUnavailable ? null : tracks?.video, targetLang);

  function changeOffset(nextOffsetMs: number): void {
    setOffsetMs(nextOffsetMs);
    saveOffset(
      { videoId, offsetMs: nextOffsetMs },
      { onError: () => showToast(t('errors.unknown')) },
    );
  }

  function toggleOptions(): void {
    if (sheets.current?.kind === 'options') sheets.close();
    else sheets.open({ kind: 'options' }, null);
  }

  const errorState = (
    <ErrorState error={error} onRetry={refetch} isCompact={!hasErrorCode(error, 'offline')} />
  );

  if (isUnavailable || (tracks === undefined && hasErrorCode(error, 'offline'))) {
    return (
      <>
        <PlayerHeader tracks={tracks} />
        <ScrollingState>
          {isUnavailable ? (
            <UnavailableVideo videoId={videoId} playerErrorCode={failure?.code ?? null} />
          ) : (
            errorState
          )}
        </ScrollingState>
      </>
    );
  }

  function renderStatus() {
    const isLoading = tracks === undefined || tracks.captionState === 'fetching';
    if (isLoading && error === null)
      return <LinesSkeleton lineAreaHeight={layout.lineAreaHeight} />;
    return (
      <ScrollingState>
        {isLoading ? errorState : <MissingCaptions tracks={tracks} requests={requests} />}
      </ScrollingState>
    );
  }

  const isHeaderHidden = layout.isCompact && sheets.current !== null && lesson !== null;

  return (
    <PlayerFrame
      layout={layout}
      header={
        !isHeaderHidden && (
          <PlayerHeader tracks={tracks} onOptionsPress={lesson ? toggleOptions : undefined} />
        )
      }
      video={
        failure === null ? (
          <EmbeddedPlayer player={player} title={t('player.video')} />
        ) : (
          <PlaybackFailure onRetry={player.retry} />
        )
      }
      controls={
        <PlayerControls
          player={player}
          lines={lines}
          hasLines={lesson !== null}
          videoDurationMs={(tracks?.video?.durationSec ?? 0) * 1000}
          width={layout.videoWidth}
        />
      }
      renderPanel={(footer) =>
        lesson !== null && tracks !== undefined ? (
          <LessonPanel
            lesson={lesson}
            tracks={tracks}
            player={player}
            lines={lines}
            sheets={sheets}
            requests={requests}
            layout={layout}
            offsetMs={offsetMs}
            onChangeOffset={changeOffset}
            footer={footer}
          />
        ) : (
          <>
            {renderStatus()}
            {footer}
          </>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center' },
});
