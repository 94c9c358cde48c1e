import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { splitIntoPieces } from '@/src/components/subtitles/lineLayout';
import type { SubtitleToken } from '@/src/components/subtitles/subtitleTypes';
import { useHighlightStyles } from '@/src/components/subtitles/useHighlightStyles';
import { AppText, DirectionView, Touchable } from '@/src/components/ui';
import type { HighlightCategory } from '@/src/storage/settingsSchema';
import { radii, spacing, useTheme } from '@/src/theme';
import { formatTimestamp } from '@/src/utils/formatTimestamp';
import { getTextDirection } from '@/src/utils/languages';

import type { Cue } from './selection';

type Props = {
  cue: Cue;
  lang: string;
  nativeText: string | null;
  nativeLang: string;
  isCurrent: boolean;
  getHighlight: (token: SubtitleToken) => HighlightCategory | null;
  onPress: () => void;
  onLongPress?: () => void;
};

export function TranscriptRow({
  cue,
  lang,
  nativeText,
  nativeLang,
  isCurrent,
  getHighlight,
  onPress,
  onLongPress,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const highlightStyles = useHighlightStyles(lang);

  const words = splitIntoPieces(cue.text, cue.tokens).map(({ text, tokenIndex }, index) => {
    const token = tokenIndex === null ? undefined : cue.tokens[tokenIndex];
    const category = token && getHighlight(token);
    if (!category) return text;
    return (
      <Text key={index} style={[styles.highlight, highlightStyles[category]]}>
        {text}
      </Text>
    );
  });

  return (
    <Touchable
      testID="transcript-row"
      aria-current={isCurrent}
      accessibilityState={{ selected: isCurrent }}
      accessibilityHint={t('player.transcript.playHint')}
      accessibilityActions={
        onLongPress && [{ name: 'longpress', label: t('player.explainGrammar') }]
      }
      onAccessibilityAction={onLongPress}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.target, isCurrent && { backgroundColor: colors.card }]}
    >
      <DirectionView direction={getTextDirection(lang)} style={styles.row}>
        <AppText variant="caption" weight={400} color="textSecondary" style={styles.time}>
          {formatTimestamp(cue.startMs)}
        </AppText>
        <View style={styles.texts}>
          <AppText lang={lang} color={isCurrent ? 'text' : 'textSecondary'}>
            {words}
          </AppText>
          {nativeText !== null && (
            <AppText
              variant="detail"
              lang={nativeLang}
              color="textSecondary"
              style={!isCurrent && styles.dimmed}
            >
              {nativeText}
            </AppText>
          )}
        </View>
      </DirectionView>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', marginHorizontal: spacing.md, borderRadius: radii.control },
  row: { flexDirection: 'row', gap: spacing.sm, padding: spacing.sm },
  time: { minWidth: 32, marginTop: spacing.xs, fontVariant: ['tabular-nums'] },
  texts: { flex: 1, alignItems: 'flex-start', gap: 1 },
  highlight: { borderRadius: spacing.xs },
  dimmed: { opacity: 0.8 },
});
