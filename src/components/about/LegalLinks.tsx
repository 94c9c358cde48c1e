import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/ui';
import { openWebLink } from '@/src/services/webLinks';

const DOCUMENTS = [
  { labelKey: 'settings.about.terms', url: process.env.EXPO_PUBLIC_TERMS_URL },
  { labelKey: 'settings.about.privacyPolicy', url: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL },
] as const;

/** Links to the publisher's documents that this build has an address for. */
export function LegalLinks() {
  const { t } = useTranslation();
  if (!DOCUMENTS.some(({ url }) => url)) return null;
  return (
    <View style={styles.links}>
      {DOCUMENTS.map(({ labelKey, url }) =>
        url ? (
          <Button
            key={labelKey}
            role="link"
            variant="text"
            label={t(labelKey)}
            onPress={() => openWebLink(url)}
          />
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
