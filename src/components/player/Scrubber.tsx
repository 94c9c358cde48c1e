import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/ui';
import type { PlayerController } from '@/src/services/player/playerController';
import { usePlayerState } from '@/src/services/player/usePlayer';
import { sizes, spacing, useTheme } from '@/src/theme';
import { formatTimestamp } from '@/src/utils/formatTimestamp';

type Props = { player: PlayerController; durationMs: number; onSeek: (positionMs: number) => void };

function TimeLabel({ timeMs }: { timeMs: number }) {
  return (
    <AppText
      aria-hidden
      variant="caption"
      color="textSecondary"
      maxFontSizeMultiplier={1.4}
      style={styles.time}
    >
      {formatTimestamp(timeMs)}
    </AppText>
  );
}

export function Scrubber({ player, durationMs, onSeek }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const positionSec = usePlayerState(player, (state) => Math.floor(state.positionMs / 1000));
  const [drag, setDrag] = useState<{ startSec: number; valueSec: number } | null>(null);
  const durationSec = Math.max(1, Math.floor(durationMs / 1000));

  function handleValueChange(valueSec: number) {
    // A screen reader changes the value without a drag.
    if (drag === null) onSeek(valueSec * 1000);
    else setDrag({ ...drag, valueSec });
  }

  function handleSlidingComplete(valueSec: number) {
    setDrag(null);
    onSeek(valueSec * 1000);
  }

  return (
    <View style={styles.scrubber}>
      <TimeLabel timeMs={(drag?.valueSec ?? positionSec) * 1000} />
      <Slider
        // A native component reads the `accessibility` props, and a browser the `aria` ones.
        accessibilityLabel={t('player.controls.position')}
        accessibilityValue={{ text: formatTimestamp(positionSec * 1000) }}
        aria-valuemin={0}
        aria-valuemax={durationSec}
        aria-valuenow={positionSec}
        aria-valuetext={formatTimestamp(positionSec * 1000)}
        maximumValue={durationSec}
        // A new value during a drag would move the thumb away from the finger.
        value={drag?.startSec ?? positionSec}
        tapToSeek
        thumbSize={12}
        thumbTintColor={colors.text}
        minimumTrackTintColor={colors.text}
        maximumTrackTintColor={colors.track}
        onSlidingStart={() => setDrag({ startSec: positionSec, valueSec: positionSec })}
        onValueChange={handleValueChange}
        onSlidingComplete={handleSlidingComplete}
        style={styles.slider}
      />
      <TimeLabel timeMs={durationMs} />
    </View>
  );
}

const styles = StyleSheet.create({
  scrubber: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  slider: { flex: 1, height: sizes.touchTarget },
  time: { fontVariant: ['tabular-nums'] },
});
