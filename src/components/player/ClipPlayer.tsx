import { useEffect, useImperativeHandle, type Ref } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { usePlayer, usePlayerState } from '@/src/services/player/usePlayer';
import { ThemeProvider, useTheme } from '@/src/theme';

import { EmbeddedPlayer } from './EmbeddedPlayer';
import { PlaybackFailure } from './PlaybackFailure';
import { MIN_VIDEO_SIZE, VIDEO_ASPECT_RATIO } from './playerLayout';
import { UnavailableVideo } from './UnavailableVideo';

export type ClipPlayerHandle = { replay: () => void };

type Props = {
  ref?: Ref<ClipPlayerHandle>;
  videoId: string;
  title: string;
  startMs: number;
  endMs: number;
  style?: StyleProp<ViewStyle>;
};

/** Plays one stretch of a video when mounted and pauses at its end. Another clip needs a new `key`. */
export function ClipPlayer({ ref, videoId, title, startMs, endMs, style }: Props) {
  const { colors } = useTheme();
  const player = usePlayer({ videoId, startMs });
  const failure = usePlayerState(player, (state) => state.failure);

  useImperativeHandle(ref, () => ({
    replay() {
      player.seek(startMs);
      player.play();
    },
  }));

  useEffect(() => {
    player.setReportTimes([endMs]);
    return player.subscribeToSteps(({ fromMs, toMs }) => {
      if (fromMs < endMs && endMs <= toMs) player.pause();
    });
  }, [player, endMs]);

  return (
    <View style={[styles.clip, { backgroundColor: colors.playerBackground }, style]}>
      {failure === null ? (
        <View style={StyleSheet.absoluteFill}>
          <EmbeddedPlayer player={player} title={title} />
        </View>
      ) : (
        <ThemeProvider scheme="player">
          {failure.kind === 'unavailable' ? (
            <UnavailableVideo videoId={videoId} playerErrorCode={failure.code} isCompact />
          ) : (
            <PlaybackFailure onRetry={player.retry} />
          )}
        </ThemeProvider>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  clip: {
    justifyContent: 'center',
    width: '100%',
    maxWidth: '100%',
    minHeight: MIN_VIDEO_SIZE,
    aspectRatio: VIDEO_ASPECT_RATIO,
  },
});
