import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RecordingCredit } from '@/src/components/pronunciation/RecordingCredit';
import type { TokenRange } from '@/src/components/subtitles/subtitleTypes';
import { AppText, Button, Skeleton, SkeletonGroup } from '@/src/components/ui';
import { useAccount } from '@/src/data/account';
import type { LookupResult } from '@/src/data/lookups';
import { spacing } from '@/src/theme';

import { ExpressionRow } from './ExpressionRow';
import { MeaningCard } from './MeaningCard';
import { MissingResult } from './MissingResult';
import { SenseList } from './SenseList';
import type { WordEntry } from './useWordEntry';

type Props = { entry: WordEntry; onChangeRange: (range: TokenRange) => void };

function SensesSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width={64} height={12} />
      <Skeleton width="55%" height={16} />
      <Skeleton width="70%" height={16} />
    </SkeletonGroup>
  );
}

/** Shows the saved meaning if there is one, and otherwise the progress of the lookup. */
function BodyWithoutResult({ entry: { lookup, content } }: { entry: WordEntry }) {
  const { t } = useTranslation();
  const hasModel = useAccount().data?.features.languageModel ?? true;
  const isSaved = content.meaning !== '';

  if (!isSaved && lookup.error) return <MissingResult lookup={lookup} />;
  if (!isSaved) {
    return (
      <>
        {hasModel && <MeaningCard label={t('wordSheet.inThisSentence')} meaning={undefined} />}
        <SensesSkeleton />
      </>
    );
  }
  return (
    <>
      <MeaningCard label={t('wordSheet.onYourCard')} meaning={content.meaning} />
      {lookup.error ? (
        <MissingResult lookup={lookup} />
      ) : (
        <Button
          variant="text"
          icon="book-outline"
          label={t('wordSheet.showDictionary')}
          isLoading={lookup.isFetching}
          onPress={lookup.request}
        />
      )}
    </>
  );
}

/** If the model fails, the first sense fills the card, so that the senses below stay in position. */
function ContextMeaningCard({ entry, result }: { entry: WordEntry; result: LookupResult }) {
  const { t } = useTranslation();
  const { contextMeaning, canRequestMeaning, senses } = result;

  if (contextMeaning) {
    return (
      <MeaningCard
        label={t('wordSheet.inThisSentence')}
        {...contextMeaning}
        isChosen={entry.content.meaning === contextMeaning.meaning}
        onChoose={() => entry.chooseMeaning(contextMeaning.meaning)}
      />
    );
  }
  if (!canRequestMeaning) return null;
  if (!entry.lookup.error) {
    return <MeaningCard label={t('wordSheet.inThisSentence')} meaning={undefined} />;
  }
  return (
    <MeaningCard
      label={t('wordSheet.fromDictionary')}
      meaning={senses[0]?.gloss}
      note={t('wordSheet.meaningUnavailable')}
    />
  );
}

export function LookupBody({ entry, onChangeRange }: Props) {
  const { t } = useTranslation();
  const { term, lookup, content, chooseMeaning } = entry;
  const { result } = lookup;
  if (result === undefined) return <BodyWithoutResult entry={entry} />;

  const { senses, expression, recording, contextMeaning, dictionaryStatus } = result;
  const isMeaningExpected = result.canRequestMeaning && !lookup.error;
  const hasMeaning = senses.length > 0 || contextMeaning !== null || isMeaningExpected;

  return (
    <>
      {hasMeaning && <ContextMeaningCard entry={entry} result={result} />}
      {expression && (
        <ExpressionRow
          expression={expression}
          lang={term.language}
          onPress={() =>
            onChangeRange({
              firstTokenIndex: expression.tokenStart,
              lastTokenIndex: expression.tokenEnd - 1,
            })
          }
        />
      )}
      {!hasMeaning && <MissingResult lookup={lookup} />}
      {hasMeaning && dictionaryStatus === 'no_dictionary' && (
        <AppText variant="detail" color="textSecondary" isCentered>
          {t('wordSheet.noDictionary')}
        </AppText>
      )}
      {senses.length > 0 && (
        <SenseList
          lemma={result.lemma}
          senses={senses}
          chosenGloss={content.meaning === contextMeaning?.meaning ? undefined : content.meaning}
          onChoose={chooseMeaning}
        />
      )}
      {recording && <RecordingCredit credit={recording.credit} sourceUrl={recording.sourceUrl} />}
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.margin },
});
