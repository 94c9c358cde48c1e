import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlayerSheet, type SheetProps } from '@/src/components/player/PlayerSheet';
import type { LineSelection } from '@/src/components/player/selection';
import { AppText, Divider, Skeleton, SkeletonGroup, StateView } from '@/src/components/ui';
import { MarkedText } from '@/src/components/word-sheet/MarkedText';
import { SheetLayout } from '@/src/components/word-sheet/SheetLayout';
import { useAccount } from '@/src/data/account';
import { useGrammar } from '@/src/data/grammar';
import { spacing } from '@/src/theme';

import { ConstructionRow } from './ConstructionRow';
import { GrammarFailure } from './GrammarFailure';

const SKELETON_ROW_COUNT = 3;

function GrammarHeading() {
  const { t } = useTranslation();
  const quota = useAccount().data?.quotas.grammar;
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="section">
        {t('grammar.title')}
      </AppText>
      {quota && quota.limit !== null && (
        <AppText variant="caption" weight={400} color="textSecondary">
          {t('grammar.allowanceLeft', { count: Math.max(0, quota.limit - quota.used) })}
        </AppText>
      )}
    </View>
  );
}

function ConstructionsSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.skeletonRow}>
          <Skeleton width="45%" height={18} />
          <Skeleton width="30%" height={12} />
          <Skeleton width="90%" height={16} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

type Props = SheetProps & { selection: LineSelection };

export function GrammarSheet({ selection, height, onClose }: Props) {
  const { t } = useTranslation();
  const { trackId, cue, lang, sentence } = selection;
  const { data: items, error, isFetching, refetch } = useGrammar(trackId, cue.index);
  const [markedIndex, setMarkedIndex] = useState(0);
  const markedSpan = items?.[markedIndex]?.span ?? '';
  const markedStart = sentence.text.indexOf(markedSpan);

  function renderResult() {
    if (error && !isFetching) return <GrammarFailure error={error} onRetry={refetch} />;
    if (items === undefined) return <ConstructionsSkeleton />;
    if (items.length === 0) {
      return (
        <StateView
          isCompact
          icon="checkmark-circle-outline"
          title={t('grammar.nothingNotable.title')}
          message={t('grammar.nothingNotable.message')}
        />
      );
    }
    return items.map((item, index) => (
      <Fragment key={index}>
        {index > 0 && <Divider />}
        <ConstructionRow item={item} lang={lang} onPress={() => setMarkedIndex(index)} />
      </Fragment>
    ));
  }

  return (
    <PlayerSheet label={t('grammar.title')} height={height} onClose={onClose}>
      <SheetLayout>
        <GrammarHeading />
        <MarkedText
          text={sentence.text}
          start={markedStart}
          end={markedStart < 0 ? markedStart : markedStart + markedSpan.length}
          variant="section"
          weight={600}
          lang={lang}
          style={styles.sentence}
        />
        {renderResult()}
      </SheetLayout>
    </PlayerSheet>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  sentence: { marginBottom: spacing.sm },
  skeleton: { gap: spacing.xxl },
  skeletonRow: { gap: spacing.sm },
});
