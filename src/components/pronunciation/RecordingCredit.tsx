import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Touchable } from '@/src/components/ui';
import { openWebLink } from '@/src/services/webLinks';

const DEFAULT_CREDIT = 'Wikimedia Commons';

type Props = {
  /** The author and the licence. */
  credit?: string | null;
  sourceUrl: string;
};

/** The attribution that a recording's licence requires, linked to its source. */
export function RecordingCredit({ credit, sourceUrl }: Props) {
  const { t } = useTranslation();
  return (
    <Touchable role="link" onPress={() => openWebLink(sourceUrl)} style={styles.link}>
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {t('words.pronunciation.credit', { credit: credit ?? DEFAULT_CREDIT })}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center' },
  text: { textDecorationLine: 'underline' },
});
