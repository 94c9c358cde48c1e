import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WordSelection } from '@/src/components/player/selection';
import { AppText, Divider, Icon, showToast, Touchable } from '@/src/components/ui';
import { useSavedContext } from '@/src/data/learner';
import { useFillMeaning } from '@/src/data/lookups';
import { useSettings } from '@/src/storage/settingsStore';
import { spacing } from '@/src/theme';

import type { FrequentWord } from './frequentWords';
import { KnownButton } from './KnownButton';
import { MarkedText } from './MarkedText';
import { SaveButton } from './SaveButton';
import { buildNewContext, getSelectedTerm, locateSelection } from './selectedTerm';
import { WordBadges } from './WordBadges';

type Props = {
  word: FrequentWord;
  selection: WordSelection;
  onLookUp: () => void;
  onToggleKnown: () => void;
};

export function FrequentWordRow({ word, selection, onLookUp, onToggleKnown }: Props) {
  const { t } = useTranslation();
  const nativeLang = useSettings((settings) => settings.nativeLang);
  const { token, occurrenceCount } = word;
  const { lang } = selection;
  const term = getSelectedTerm(selection);
  const { sentence, surfaceStart, surfaceEnd } = locateSelection(selection);
  const meaning = useSavedContext(term).data?.context?.meaning;
  const fillMeaning = useFillMeaning(term);

  async function completeCard(): Promise<void> {
    const isFound = await fillMeaning.mutateAsync().catch(() => false);
    if (!isFound) showToast(t('wordSheet.beforeYouWatch.savedWithoutMeaning'));
  }

  return (
    <View testID="frequent-word" style={styles.row}>
      <Divider />
      <Touchable onPress={onLookUp} style={styles.word}>
        <View style={styles.titleRow}>
          <View style={styles.title}>
            <AppText variant="button" lang={lang}>
              {token.lemma}
            </AppText>
            <WordBadges token={token} lang={lang} />
          </View>
          <AppText variant="caption" weight={400} color="textSecondary">
            {t('wordSheet.beforeYouWatch.occurrences', { count: occurrenceCount })}
          </AppText>
          <Icon name="chevron-forward" size={16} color="textSecondary" />
        </View>
        <MarkedText
          text={sentence}
          start={surfaceStart}
          end={surfaceEnd}
          lang={lang}
          color="textSecondary"
        />
        {meaning ? (
          <AppText variant="smallLabel" color="accentText" lang={nativeLang}>
            {meaning}
          </AppText>
        ) : null}
      </Touchable>
      <View style={styles.actions}>
        <SaveButton
          isInList
          term={term}
          newContext={buildNewContext(selection, term, {
            meaning: '',
            meaningSource: 'default',
            phonetic: token.lemmaReading ?? null,
            audioUrl: null,
          })}
          onSaved={completeCard}
          style={styles.action}
        />
        <KnownButton isCompact word={term} onPress={onToggleKnown} style={styles.action} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
  word: { gap: spacing.xs, paddingTop: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
