import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  BrandMark,
  Card,
  ListRow,
  ListSection,
  NavigationHeader,
  Screen,
} from '@/src/components/ui';
import { spacing } from '@/src/theme';

import { LegalLinks } from './LegalLinks';

export function AboutScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen header={<NavigationHeader title={t('settings.about.title')} />}>
      <View style={styles.brand}>
        <BrandMark />
        <AppText variant="title" lang="en" style={styles.name}>
          Couplet
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t('settings.about.message')}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {t('settings.about.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </View>
      <Card style={styles.privacy}>
        <AppText role="heading" variant="label">
          {t('settings.about.privacyTitle')}
        </AppText>
        <AppText color="textSecondary">{t('settings.about.privacyMessage')}</AppText>
      </Card>
      <ListSection>
        <ListRow
          icon="document-text-outline"
          label={t('settings.about.licences')}
          onPress={() => navigation.navigate('Licences')}
        />
      </ListSection>
      <LegalLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
  name: { marginTop: spacing.sm },
  privacy: { gap: spacing.xs },
});
