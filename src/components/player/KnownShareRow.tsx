import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useVocabulary } from '@/src/components/subtitles/useVocabulary';
import { computeKnownShare } from '@/src/components/subtitles/wordStatus';
import { AppText, Icon, Touchable } from '@/src/components/ui';
import { useFormatters } from '@/src/i18n/useFormatters';
import { spacing } from '@/src/theme';

import type { Lesson } from './lesson';

type Props = { lesson: Lesson; onPress: () => void };

/** Returns the sentence that states the share of the lesson's words that the learner knows. */
export function useKnownShareText({ lang, cues }: Lesson): string | undefined {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const knownShare = computeKnownShare(cues, useVocabulary(lang));
  return knownShare === null
    ? undefined
    : t('player.knownShare', { percent: formatPercent(knownShare) });
}

/** The first row of the transcript, which leads to "Before you watch". */
export function KnownShareRow({ lesson, onPress }: Props) {
  const { t } = useTranslation();
  const knownShareText = useKnownShareText(lesson);
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.icon}>
        <Icon name="bulb-outline" size={20} color="accentText" />
      </View>
      <View style={styles.texts}>
        <AppText variant="smallLabel">{t('player.beforeYouWatch')}</AppText>
        <AppText variant="detail" color="textSecondary">
          {knownShareText}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.margin,
    paddingVertical: spacing.sm,
  },
  icon: { width: 32 },
  texts: { flex: 1, alignItems: 'flex-start' },
});
