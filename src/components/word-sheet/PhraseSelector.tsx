import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WordSelection } from '@/src/components/player/selection';
import type { TokenRange } from '@/src/components/subtitles/subtitleTypes';
import { AppText, Button, DirectionView, Touchable } from '@/src/components/ui';
import { MAX_PHRASE_TOKEN_COUNT } from '@/src/data/lookups';
import { radii, spacing, useTheme } from '@/src/theme';
import { getTextDirection } from '@/src/utils/languages';

import { toggleToken } from './selectedTerm';
import { SheetLayout } from './SheetLayout';

type Props = {
  selection: WordSelection;
  isCompact: boolean;
  onChangeRange: (range: TokenRange) => void;
  onFinish: () => void;
};

/** Changes the selected range without a lookup, so that a whole phrase costs one translation. */
export function PhraseSelector({ selection, isCompact, onChangeRange, onFinish }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { cue, lang, firstTokenIndex, lastTokenIndex } = selection;
  const [initialRange] = useState({ firstTokenIndex, lastTokenIndex });

  const footer = (
    <View style={styles.actions}>
      <Button
        label={t('wordSheet.phrase.lookUp')}
        isCompact={isCompact}
        onPress={onFinish}
        style={styles.lookUp}
      />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        isCompact={isCompact}
        onPress={() => {
          onChangeRange(initialRange);
          onFinish();
        }}
      />
    </View>
  );

  return (
    <SheetLayout footer={footer}>
      <View style={styles.heading}>
        <AppText role="heading" variant="section">
          {t('wordSheet.phrase.open')}
        </AppText>
        <AppText variant="smallLabel" weight={400} color="textSecondary">
          {t('wordSheet.phrase.hint')}
        </AppText>
      </View>
      <DirectionView direction={getTextDirection(lang)} style={styles.words}>
        {cue.tokens.map((token, index) => {
          const isSelected = index >= firstTokenIndex && index <= lastTokenIndex;
          const range = toggleToken(selection, index);
          return (
            <Touchable
              key={token.start}
              role="checkbox"
              aria-checked={isSelected}
              disabled={range.lastTokenIndex - range.firstTokenIndex >= MAX_PHRASE_TOKEN_COUNT}
              onPress={() => onChangeRange(range)}
              style={[styles.word, { backgroundColor: isSelected ? colors.accent : colors.fill }]}
            >
              <AppText variant="label" lang={lang} color={isSelected ? 'onAccent' : 'text'}>
                {token.text}
              </AppText>
            </Touchable>
          );
        })}
      </DirectionView>
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start', gap: 2 },
  words: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  word: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  actions: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.sm },
  lookUp: { flex: 1 },
});
