import { Pressable, StyleSheet, View, type PressableProps, type TextStyle } from 'react-native';

import { AppText } from '@/src/components/ui';
import { opacities, radii, sizes } from '@/src/theme';

import type { RubySegment } from './subtitleTypes';

const RUBY_SIZE_RATIO = 0.5;
const HIGHLIGHT_PADDING = 4;

export type LineMetrics = { fontSize: number; lineHeight: number; rubyHeight: number };

type Props = {
  segments: readonly RubySegment[];
  lang: string;
  metrics: LineMetrics;
  highlightStyle?: TextStyle;
  /** Makes the word a button. */
  pressableProps?: PressableProps;
};

/** A word or a punctuation mark of a subtitle line, with each segment under its reading. */
export function SubtitleWord({ segments, lang, metrics, highlightStyle, pressableProps }: Props) {
  const { fontSize, lineHeight, rubyHeight } = metrics;
  const { backgroundColor, ...textStyle } = highlightStyle ?? {};
  const rubyStyle = { fontSize: Math.round(fontSize * RUBY_SIZE_RATIO), lineHeight: rubyHeight };
  // A long reading may extend over the kana that follow it, instead of spreading the word.
  const overhangStyle = { marginHorizontal: -rubyStyle.fontSize / 2 };
  const isFollowedByKana = (index: number) =>
    index < segments.length - 1 && !segments[index + 1]?.reading;
  const verticalSlop = Math.max(0, (sizes.touchTarget - lineHeight - rubyHeight) / 2);

  const content = (
    <>
      {backgroundColor !== undefined && (
        <View style={[styles.background, { height: lineHeight - 2, backgroundColor }]} />
      )}
      {segments.map(({ text, reading }, index) => (
        <View key={index} style={styles.segment}>
          {!!reading && (
            <AppText
              lang={lang}
              allowFontScaling={false}
              style={[styles.ruby, rubyStyle, isFollowedByKana(index) && overhangStyle]}
            >
              {reading}
            </AppText>
          )}
          <AppText
            variant="targetLine"
            lang={lang}
            allowFontScaling={false}
            style={[{ fontSize, lineHeight }, textStyle]}
          >
            {text}
          </AppText>
        </View>
      ))}
    </>
  );
  const style = [
    styles.word,
    { minHeight: lineHeight + rubyHeight },
    backgroundColor !== undefined && styles.padded,
  ];

  if (pressableProps === undefined) return <View style={style}>{content}</View>;
  return (
    <Pressable
      role="button"
      accessibilityLanguage={lang}
      hitSlop={{ top: verticalSlop, bottom: verticalSlop, left: 3, right: 3 }}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  word: { flexDirection: 'row', alignItems: 'flex-end', maxWidth: '100%' },
  padded: { paddingHorizontal: HIGHLIGHT_PADDING },
  pressed: { opacity: opacities.pressed },
  background: { position: 'absolute', start: 0, end: 0, bottom: 1, borderRadius: radii.badge },
  segment: { flexShrink: 1, alignItems: 'center' },
  ruby: { paddingHorizontal: 1 },
});
