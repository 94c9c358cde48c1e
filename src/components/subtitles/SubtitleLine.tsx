import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type PressableProps, type TextStyle } from 'react-native';

import { DirectionView } from '@/src/components/ui';
import type { HighlightCategory } from '@/src/storage/settingsSchema';
import { getLineHeight, useTheme } from '@/src/theme';
import { getTextDirection } from '@/src/utils/languages';

import { isOppositeRun, splitIntoChunks, type Piece } from './lineLayout';
import type { SubtitleToken, TokenRange } from './subtitleTypes';
import { SubtitleWord, type LineMetrics } from './SubtitleWord';
import { useHighlightStyles } from './useHighlightStyles';

const LINE_HEIGHT_RATIO = 1.45;
const RUBY_HEIGHT_RATIO = 0.65;
const SPACE_WIDTH_RATIO = 0.26;

type Props = {
  text: string;
  tokens: readonly SubtitleToken[];
  lang: string;
  /** The size to draw. The system's text scale is not applied again. */
  fontSize: number;
  getHighlight?: (token: SubtitleToken) => HighlightCategory | null;
  isReadingShown?: (token: SubtitleToken) => boolean;
  selectedRange?: TokenRange | null;
  /** Without it, the words are not buttons. */
  onWordPress?: (tokenIndex: number) => void;
} & Pick<PressableProps, 'onPressIn' | 'onPressOut'> & { onLongPress?: () => void };

export function getLineMetrics(fontSize: number, lang: string, hasRuby: boolean): LineMetrics {
  return {
    fontSize,
    lineHeight: getLineHeight(fontSize, Math.round(fontSize * LINE_HEIGHT_RATIO), lang),
    rubyHeight: hasRuby ? Math.round(fontSize * RUBY_HEIGHT_RATIO) : 0,
  };
}

/** A centred line in the target language. Its direction follows `lang`, not the interface. */
export function SubtitleLine({
  text,
  tokens,
  lang,
  fontSize,
  getHighlight,
  isReadingShown,
  selectedRange,
  onWordPress,
  onLongPress,
  onPressIn,
  onPressOut,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const highlightStyles = useHighlightStyles(lang);

  const rubies = tokens.map((token) =>
    token.ruby?.length && isReadingShown?.(token) ? token.ruby : null,
  );
  const metrics = getLineMetrics(fontSize, lang, rubies.some(Boolean));
  const selectedStyle: TextStyle = { backgroundColor: colors.accent, color: colors.onAccent };
  const spaceStyle = { marginEnd: fontSize * SPACE_WIDTH_RATIO };

  function renderPiece({ text: pieceText, tokenIndex }: Piece, key: number) {
    const token = tokenIndex === null ? undefined : tokens[tokenIndex];
    const plainSegments = [{ text: pieceText.replace(/\s+/g, '\u00A0') }];
    if (tokenIndex === null || token === undefined) {
      return <SubtitleWord key={key} segments={plainSegments} lang={lang} metrics={metrics} />;
    }

    const category = getHighlight?.(token) ?? null;
    const isSelected =
      !!selectedRange &&
      tokenIndex >= selectedRange.firstTokenIndex &&
      tokenIndex <= selectedRange.lastTokenIndex;
    const pressableProps: PressableProps | undefined = onWordPress && {
      'aria-label': pieceText,
      accessibilityHint: category === null ? undefined : t(`player.highlights.${category}`),
      accessibilityActions: onLongPress && [
        { name: 'longpress', label: t('player.explainGrammar') },
      ],
      onAccessibilityAction: onLongPress,
      onPress: () => onWordPress(tokenIndex),
      onLongPress,
      onPressIn,
      onPressOut,
    };
    return (
      <SubtitleWord
        key={key}
        segments={rubies[tokenIndex] ?? plainSegments}
        lang={lang}
        metrics={metrics}
        highlightStyle={
          isSelected ? selectedStyle : category ? highlightStyles[category] : undefined
        }
        pressableProps={pressableProps}
      />
    );
  }

  return (
    <DirectionView testID="target-line" direction={getTextDirection(lang)} style={styles.line}>
      {splitIntoChunks(text, tokens, lang).map(({ items, hasTrailingSpace }, chunkIndex) => (
        <View key={chunkIndex} style={[styles.chunk, hasTrailingSpace && spaceStyle]}>
          {items.map((item, itemIndex) =>
            isOppositeRun(item) ? (
              <DirectionView key={itemIndex} direction={item.direction} style={styles.chunk}>
                {item.pieces.map(renderPiece)}
              </DirectionView>
            ) : (
              renderPiece(item, itemIndex)
            ),
          )}
        </View>
      ))}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  chunk: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' },
});
