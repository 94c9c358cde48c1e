import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { SubtitleLine } from '@/src/components/subtitles/SubtitleLine';
import type { SubtitleToken } from '@/src/components/subtitles/subtitleTypes';
import { AppText } from '@/src/components/ui';
import { HIGHLIGHT_CATEGORIES } from '@/src/storage/settingsSchema';
import { useSettings } from '@/src/storage/settingsStore';
import { spacing, ThemeProvider, useTheme } from '@/src/theme';

import { getSampleSentence } from './sampleSentences';

const MAX_FONT_SCALE = 1.3;

/** A sample line, drawn by the Player's own component with the current settings. */
export function SubtitlePreview({ style }: { style?: StyleProp<ViewStyle> }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const settings = useSettings();
  const { text, tokens } = getSampleSentence(settings.targetLang);

  function getHighlight(token: SubtitleToken) {
    const category = HIGHLIGHT_CATEGORIES[tokens.indexOf(token)];
    if (category === 'level' && !settings.isLevelFrameworkEnabled) return null;
    return category && settings.highlightEnabled[category] ? category : null;
  }

  // The first word stands for one that the learner knows.
  const isReadingShown = (token: SubtitleToken) =>
    settings.readingAids === 'all' || (settings.readingAids === 'unknown' && token !== tokens[0]);

  return (
    <ThemeProvider scheme="player">
      <View
        testID="subtitle-preview"
        style={[
          styles.preview,
          settings.lineOrder === 'nativeFirst' && styles.reversed,
          { backgroundColor: colors.playerBackground },
          style,
        ]}
      >
        <SubtitleLine
          text={text}
          tokens={tokens}
          lang={settings.targetLang}
          fontSize={settings.subtitleFontSize * Math.min(fontScale, MAX_FONT_SCALE)}
          getHighlight={getHighlight}
          isReadingShown={isReadingShown}
        />
        <AppText
          color="textSecondary"
          lang={settings.nativeLang}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          isCentered
        >
          {getSampleSentence(settings.nativeLang).text}
        </AppText>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  preview: { justifyContent: 'center', gap: 6, minHeight: 136, padding: spacing.lg },
  reversed: { flexDirection: 'column-reverse' },
});
