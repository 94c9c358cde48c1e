import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useVideoState } from '@/src/data/learner/watching';
import { useTracks } from '@/src/data/tracks';
import { ThemeProvider, useTheme } from '@/src/theme';
import type { RootScreenProps } from '@/src/utils/routes';

import { VideoLesson } from './VideoLesson';

export function PlayerScreen({ route }: RootScreenProps<'Player'>) {
  const { videoId, startMs } = route.params;
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const tracksQuery = useTracks(videoId);
  const { data: videoState, isPending } = useVideoState(videoId);

  return (
    <ThemeProvider scheme="player">
      {isFocused && <StatusBar style="light" />}
      <SafeAreaView
        edges={['top', 'left', 'right']}
        style={[styles.screen, { backgroundColor: colors.playerBackground }]}
      >
        {!isPending && (
          <VideoLesson
            key={`${videoId}:${startMs}`}
            videoId={videoId}
            startMs={startMs ?? videoState?.positionMs ?? 0}
            initialOffsetMs={videoState?.timingOffsetMs ?? 0}
            tracksQuery={tracksQuery}
          />
        )}
      </SafeAreaView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
