import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, ErrorText } from '@/src/components/ui';
import { getErrorMessage, hasErrorCode } from '@/src/data/apiError';
import type { WordContext, WordDetail } from '@/src/data/learner';
import { useFillMeaning } from '@/src/data/lookups';
import { usePaywall } from '@/src/hooks/usePaywall';
import { spacing } from '@/src/theme';

type Props = { word: WordDetail; context: WordContext; onType: () => void };

/** Offers the two ways to complete a context that was saved without a meaning. */
export function MissingMeaning({ word, context, onType }: Props) {
  const { t } = useTranslation();
  const openPaywall = usePaywall();
  const term = { ...context, language: word.language, lemma: word.lemma };
  const { mutate, data: isFound, error, isPending } = useFillMeaning(term);
  const isLimitError = (cause: unknown) => hasErrorCode(cause, 'translation_limit_reached');

  function lookUpMeaning() {
    mutate(undefined, {
      onError: (cause) => isLimitError(cause) && openPaywall('translationLimit', mutate),
    });
  }

  const isNotFound = isFound === false || hasErrorCode(error, 'cue_not_found');

  return (
    <View style={styles.panel}>
      <Banner
        icon="help-circle-outline"
        message={t(isNotFound ? 'words.missingMeaning.notFound' : 'words.missingMeaning.message')}
      />
      {error && !isNotFound && !isLimitError(error) && (
        <ErrorText message={getErrorMessage(error, t)} />
      )}
      <View style={styles.actions}>
        {!isNotFound && (
          <Button
            isCompact
            label={t('words.missingMeaning.lookUp')}
            isLoading={isPending}
            onPress={lookUpMeaning}
            style={styles.action}
          />
        )}
        <Button
          isCompact
          variant="secondary"
          label={t('words.missingMeaning.type')}
          onPress={onType}
          style={styles.action}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, marginTop: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
