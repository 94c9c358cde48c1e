import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';

import { AppText } from '@/src/components/ui';
import type { WordContext } from '@/src/data/learner';
import { getLineHeight, useTheme } from '@/src/theme';
import type { TargetLanguage } from '@/src/utils/languages';

const BLANK = '______';
const FONT_SIZE = 18;
const LINE_HEIGHT = 28;

type Props = {
  context: WordContext;
  lang: TargetLanguage;
  /** Replaces the word with a blank. */
  isBlanked?: boolean;
  isCentered?: boolean;
};

/** A saved sentence with its word marked. */
export function ContextSentence({ context, lang, isBlanked = false, isCentered }: Props) {
  const { t } = useTranslation();
  const { colors, getFont } = useTheme();
  const { sentence, surfaceStart, surfaceEnd } = context;
  const before = sentence.slice(0, surfaceStart);
  const surface = sentence.slice(surfaceStart, surfaceEnd);
  const after = sentence.slice(surfaceEnd);
  const hasBlank = isBlanked && surface !== '';
  const surfaceColors = hasBlank
    ? { color: colors.accentText }
    : { backgroundColor: colors.accentSurface };

  return (
    <AppText
      lang={lang}
      isCentered={isCentered}
      accessibilityLabel={hasBlank ? `${before}(${t('review.blank')})${after}` : undefined}
      style={[styles.sentence, { lineHeight: getLineHeight(FONT_SIZE, LINE_HEIGHT, lang) }]}
    >
      {before}
      <Text style={[styles.surface, getFont(700, lang), surfaceColors]}>
        {hasBlank ? BLANK : surface}
      </Text>
      {after}
    </AppText>
  );
}

const styles = StyleSheet.create({
  sentence: { fontSize: FONT_SIZE },
  surface: { borderRadius: 4 },
});
