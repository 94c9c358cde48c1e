import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, DirectionView, Icon, IconButton, type IconName } from '@/src/components/ui';
import { useFormatters } from '@/src/i18n/useFormatters';
import type { LineController } from '@/src/services/player/lineController';
import type { PlayerController } from '@/src/services/player/playerController';
import { useLineState } from '@/src/services/player/useLines';
import { usePlayerState } from '@/src/services/player/usePlayer';
import { updateSettings, useSettings } from '@/src/storage/settingsStore';
import { spacing } from '@/src/theme';

import { CONTROLS_HEIGHT } from './playerLayout';
import { Scrubber } from './Scrubber';
import { ToolButton } from './ToolButton';

/** Each press of the speed button selects the next rate. Slower ones come first. */
const PLAYBACK_RATES = [1, 0.75, 0.5, 1.5, 1.25];
const MIN_LABELLED_WIDTH = 360;

type Props = {
  player: PlayerController;
  lines: LineController;
  hasLines: boolean;
  /** Used until the player reports the duration. */
  videoDurationMs: number;
  width: number;
};

export function PlayerControls({ player, lines, hasLines, videoDurationMs, width }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isPlaying = usePlayerState(player, (state) => state.isPlaying);
  const hasFailed = usePlayerState(player, (state) => state.failure !== null);
  const rate = usePlayerState(player, (state) => state.rate);
  const durationMs = usePlayerState(player, (state) => state.durationMs) || videoDurationMs;
  const isRepeating = useLineState(lines, (state) => state.isRepeating);
  const requestedRate = useSettings((settings) => settings.playbackRate);
  const isAutoPauseEnabled = useSettings((settings) => settings.isAutoPauseEnabled);
  const isNativeShown = useSettings((settings) => settings.listeningMode === 'showBoth');
  const isLabelVisible = width >= MIN_LABELLED_WIDTH;
  const rateText = `${formatNumber(rate)}×`;

  function selectNextRate() {
    const nextRate = PLAYBACK_RATES[PLAYBACK_RATES.indexOf(requestedRate) + 1] ?? 1;
    void updateSettings({ playbackRate: nextRate });
  }

  function renderSwitch(label: string, icon: IconName, isOn: boolean, onPress: () => void) {
    return (
      <ToolButton
        role="switch"
        aria-checked={isOn}
        label={label}
        isLabelVisible={isLabelVisible}
        isActive={isOn}
        disabled={!hasLines}
        onPress={onPress}
      >
        <Icon name={icon} size={23} color={isOn ? 'text' : 'textSecondary'} />
      </ToolButton>
    );
  }

  // Media controls and timelines run left to right in every language.
  return (
    <DirectionView direction="ltr" style={styles.controls}>
      <View style={styles.timeline}>
        <Scrubber player={player} durationMs={durationMs} onSeek={lines.seek} />
        <IconButton
          icon="refresh"
          iconSize={20}
          label={t('player.controls.replayLine')}
          disabled={!hasLines}
          onPress={lines.replayLine}
          style={styles.replay}
        />
      </View>
      <View style={[styles.transport, isLabelVisible && styles.paddedTransport]}>
        <ToolButton
          aria-label={t('player.controls.speedValue', { rate: rateText })}
          label={t('player.tools.speed')}
          isLabelVisible={isLabelVisible}
          isActive={rate !== 1}
          onPress={selectNextRate}
        >
          <AppText
            variant="smallLabel"
            lang="en"
            weight={700}
            color={rate === 1 ? 'textSecondary' : 'text'}
            maxFontSizeMultiplier={1.1}
          >
            {rateText}
          </AppText>
        </ToolButton>
        {renderSwitch(
          t('player.tools.repeat'),
          isRepeating ? 'sync-circle' : 'repeat-outline',
          isRepeating,
          lines.toggleRepeat,
        )}
        <IconButton
          icon="play-skip-back"
          label={t('player.controls.previousLine')}
          disabled={!hasLines}
          onPress={lines.playPreviousLine}
        />
        <IconButton
          testID={isPlaying ? 'pause-button' : 'play-button'}
          icon={isPlaying ? 'pause' : 'play'}
          iconSize={28}
          label={isPlaying ? t('player.controls.pause') : t('player.controls.play')}
          color="background"
          background="text"
          disabled={hasFailed}
          onPress={isPlaying ? player.pause : player.play}
          style={[
            isLabelVisible ? styles.play : styles.smallPlay,
            !isPlaying && styles.centredTriangle,
          ]}
        />
        <IconButton
          icon="play-skip-forward"
          label={t('player.controls.nextLine')}
          disabled={!hasLines}
          onPress={lines.playNextLine}
        />
        {renderSwitch(
          t('player.tools.autoPause'),
          isAutoPauseEnabled ? 'pause-circle' : 'pause-circle-outline',
          isAutoPauseEnabled,
          () => void updateSettings({ isAutoPauseEnabled: !isAutoPauseEnabled }),
        )}
        {renderSwitch(
          t('player.tools.translation'),
          isNativeShown ? 'eye' : 'eye-off-outline',
          isNativeShown,
          () => void updateSettings({ listeningMode: isNativeShown ? 'hideNative' : 'showBoth' }),
        )}
      </View>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  controls: { height: CONTROLS_HEIGHT },
  timeline: { flexDirection: 'row', paddingStart: spacing.margin, paddingEnd: spacing.sm },
  replay: { transform: [{ scaleX: -1 }] },
  transport: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  paddedTransport: { paddingHorizontal: 2 },
  play: { width: 58, height: 58 },
  smallPlay: { width: 48, height: 48 },
  centredTriangle: { paddingStart: spacing.xs },
});
