import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PronunciationButton } from '@/src/components/pronunciation/PronunciationButton';
import { AppText } from '@/src/components/ui';
import type { Token } from '@/src/data/tracks';
import { IPA, spacing } from '@/src/theme';

import type { WordEntry } from './useWordEntry';
import { WordBadges } from './WordBadges';

/** Longer lemmas, such as phrases and compounds, use a smaller size. */
const MAX_TITLE_LENGTH = 14;

type Props = { entry: WordEntry; token: Token | undefined; isCompact: boolean };

export function WordHeader({ entry: { term, content }, token, isCompact }: Props) {
  const { t } = useTranslation();
  const { lemma, language } = term;
  const phonetic = content.phonetic === lemma ? null : content.phonetic;
  // Japanese is transcribed in kana, which also tells the voice how to read the kanji.
  const isKana = language === 'ja';

  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText
            role="heading"
            variant={isCompact || lemma.length > MAX_TITLE_LENGTH ? 'section' : 'title'}
            lang={language}
            maxFontSizeMultiplier={1.5}
            style={styles.title}
          >
            {lemma}
          </AppText>
          {token && <WordBadges token={token} lang={language} />}
        </View>
        <View style={styles.details}>
          {phonetic && (
            <AppText color="textSecondary" lang={isKana ? language : IPA} style={styles.title}>
              {phonetic}
            </AppText>
          )}
          {phonetic && token?.pos && <AppText color="textSecondary">·</AppText>}
          {token?.pos && (
            <AppText color="textSecondary">{t(`wordSheet.partsOfSpeech.${token.pos}`)}</AppText>
          )}
        </View>
      </View>
      <PronunciationButton
        text={(isKana && phonetic) || lemma}
        lang={language}
        recordingUrl={content.audioUrl}
        style={!isCompact && styles.pronunciation}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexShrink: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, minHeight: 23 },
  pronunciation: { width: 52, height: 52 },
});
