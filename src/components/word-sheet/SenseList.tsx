import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable } from '@/src/components/ui';
import type { Schemas } from '@/src/data/apiClient';
import { useFormatters } from '@/src/i18n/useFormatters';
import { useSettings } from '@/src/storage/settingsStore';
import { spacing } from '@/src/theme';
import { getBaseLanguage } from '@/src/utils/languages';

type Sense = Schemas['Sense'];

type Props = {
  lemma: string;
  senses: readonly Sense[];
  /** The card's meaning, if a sense provides it. */
  chosenGloss: string | undefined;
  onChoose: (gloss: string) => void;
};

export function SenseList({ lemma, senses, chosenGloss, onChoose }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const nativeLang = useSettings((settings) => settings.nativeLang);
  const chosenIndex = senses.findIndex(({ gloss }) => gloss === chosenGloss);

  function describeSense({ headword, glossLang, isApproximate, labels }: Sense): string {
    const isForeign = getBaseLanguage(glossLang) !== getBaseLanguage(nativeLang);
    return [
      headword !== lemma && headword,
      isForeign && t('wordSheet.inEnglish'),
      isApproximate && t('wordSheet.approximate'),
      ...labels,
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <View>
      <View style={styles.heading}>
        <AppText role="heading" variant="caption" weight={600} color="textSecondary">
          {t('wordSheet.dictionary')}
        </AppText>
        <AppText variant="caption" weight={400} color="textSecondary">
          {t('wordSheet.chooseHint')}
        </AppText>
      </View>
      <View testID="senses" role="radiogroup" aria-label={t('wordSheet.dictionary')}>
        {senses.map((sense, index) => {
          const description = describeSense(sense);
          return (
            <Touchable
              key={index}
              role="radio"
              aria-checked={index === chosenIndex}
              onPress={() => onChoose(sense.gloss)}
              style={styles.sense}
            >
              <AppText variant="smallLabel" color="textSecondary" style={styles.number}>
                {formatNumber(index + 1)}
              </AppText>
              <View style={styles.texts}>
                <AppText lang={sense.glossLang}>{sense.gloss}</AppText>
                {description !== '' && (
                  <AppText variant="caption" weight={400} color="textSecondary">
                    {description}
                  </AppText>
                )}
              </View>
              <View style={styles.checkmark}>
                {index === chosenIndex && (
                  <Icon name="checkmark-circle" size={20} color="accentText" />
                )}
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  sense: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: spacing.xs },
  number: { minWidth: 16 },
  texts: { flex: 1, alignItems: 'flex-start' },
  checkmark: { width: 34 },
});
