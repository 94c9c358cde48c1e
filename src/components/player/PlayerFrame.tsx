import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useTheme } from '@/src/theme';

import type { PlayerLayout } from './playerLayout';

type Props = {
  layout: PlayerLayout;
  header: ReactNode;
  video: ReactNode;
  controls: ReactNode;
  /** Renders the panel, which ends with `footer`. */
  renderPanel: (footer: ReactNode) => ReactNode;
};

/**
 * Puts the panel below the video or to its right, never over it. The video keeps its position in
 * the tree, so that a rotation does not reload it.
 */
export function PlayerFrame({ layout, header, video, controls, renderPanel }: Props) {
  const { direction } = useTheme();
  const insets = useSafeAreaInsets();
  const { isSideBySide, videoWidth, videoHeight } = layout;

  // Toasts keep to the right edge, so the video is on the left in every language.
  const sideBySideStyle = direction === 'rtl' ? styles.reversedRow : styles.row;
  const bottomInset = { paddingBottom: Math.max(insets.bottom, layout.isCompact ? 0 : spacing.sm) };

  return (
    <View style={[styles.fill, isSideBySide && sideBySideStyle]}>
      <View style={[{ width: videoWidth }, isSideBySide && [styles.videoColumn, bottomInset]]}>
        {!isSideBySide && header}
        <View testID="video" style={[styles.video, { height: videoHeight }]}>
          {video}
        </View>
        {isSideBySide && controls}
      </View>
      <View style={styles.fill}>
        {isSideBySide && header}
        <View style={styles.fill}>
          {renderPanel(<View style={bottomInset}>{!isSideBySide && controls}</View>)}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  reversedRow: { flexDirection: 'row-reverse' },
  videoColumn: { justifyContent: 'center' },
  video: { justifyContent: 'center', overflow: 'hidden' },
});
