import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/src/components/ui';
import type { WordContext } from '@/src/data/learner';
import { getFrameSources } from '@/src/services/files/frameSources';
import { useServices } from '@/src/services/services';
import { useSession } from '@/src/services/session/sessionStore';
import { useTheme } from '@/src/theme';

type Props = { context: WordContext; style?: StyleProp<ViewStyle> };

/** The captured frame, else the video's thumbnail, else a placeholder. Its size never changes. */
export function ContextFrame({ context, style }: Props) {
  const { colors } = useTheme();
  const { apiBaseUrl } = useServices();
  const token = useSession((session) => session.token);
  const [failedUri, setFailedUri] = useState<string>();
  const [preferredSource, fallbackSource] = getFrameSources(context, apiBaseUrl, token);
  const source = preferredSource?.uri === failedUri ? fallbackSource : preferredSource;

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.accentSurface }, style]}>
      <Icon name="film-outline" color="accentText" />
      {source && (
        <Image
          testID="context-frame"
          accessibilityLabel=""
          source={source}
          recyclingKey={context.id}
          onError={() => setFailedUri(preferredSource?.uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
