import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Button, showToast } from '@/src/components/ui';
import { useLemmaSets, useSetKnownWords } from '@/src/data/learner';
import type { LemmaKey } from '@/src/storage/records';
import { spacing } from '@/src/theme';

type Props = {
  word: LemmaKey;
  isCompact?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
};

/** Marks a word as known, and turns into the button that undoes it. */
export function KnownButton({ word: { language, lemma }, isCompact, onPress, style }: Props) {
  const { t } = useTranslation();
  const isKnown = useLemmaSets(language).known.has(lemma);
  const setKnownWords = useSetKnownWords();

  function toggleKnown(): void {
    onPress?.();
    setKnownWords.mutate(
      { language, lemmas: [lemma], isKnown: !isKnown },
      { onError: () => showToast(t('wordSheet.saveFailed')) },
    );
  }

  return (
    <Button
      variant="secondary"
      label={isKnown ? t('common.undo') : t('wordSheet.markKnown')}
      icon={isKnown ? 'arrow-undo-outline' : undefined}
      isCompact={isCompact}
      onPress={toggleKnown}
      style={[styles.button, style]}
    />
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.md },
});
