import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReminderSettings } from '@/src/components/review/ReminderSettings';
import { AppText, ListRow, ListSection, NavigationHeader, Screen } from '@/src/components/ui';
import { useFormatters } from '@/src/i18n/useFormatters';
import { DESIRED_RETENTION_RANGE } from '@/src/storage/settingsSchema';
import { updateSettings, useSettings } from '@/src/storage/settingsStore';
import { spacing } from '@/src/theme';

import { SettingSlider } from './SettingSlider';
import { StepperRow } from './StepperRow';

const NEW_CARD_STEPS = [0, 5, 10, 15, 20, 25, 30, 40, 50, 75, 100, 150, 200];
const REVIEW_STEPS = [10, 20, 30, 50, 75, 100, 150, 200, 300, 500, 1000, 2000];

const convertToPercent = (fraction: number) => Math.round(fraction * 100);

export function ReviewSettingsScreen() {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const settings = useSettings();

  return (
    <Screen header={<NavigationHeader title={t('settings.review.title')} />}>
      <ListSection title={t('settings.review.limits')}>
        <StepperRow
          label={t('settings.review.newCards')}
          description={t('settings.review.newCardsDescription')}
          steps={NEW_CARD_STEPS}
          value={settings.newCardsPerDay}
          onChange={(newCardsPerDay) => updateSettings({ newCardsPerDay })}
        />
        <StepperRow
          label={t('settings.review.reviews')}
          description={t('settings.review.reviewsDescription')}
          steps={REVIEW_STEPS}
          value={settings.reviewsPerDay}
          onChange={(reviewsPerDay) => updateSettings({ reviewsPerDay })}
        />
      </ListSection>

      <ListSection
        title={t('settings.review.memory')}
        footer={t('settings.review.retentionDescription')}
      >
        <View style={styles.retention}>
          <ListRow
            label={t('settings.review.retention')}
            trailing={
              <AppText variant="section" color="accentText">
                {formatPercent(settings.desiredRetention)}
              </AppText>
            }
          />
          <SettingSlider
            label={t('settings.review.retention')}
            range={{
              min: convertToPercent(DESIRED_RETENTION_RANGE.min),
              max: convertToPercent(DESIRED_RETENTION_RANGE.max),
            }}
            value={convertToPercent(settings.desiredRetention)}
            onChange={(percent) => updateSettings({ desiredRetention: percent / 100 })}
          />
        </View>
      </ListSection>

      <ReminderSettings />
    </Screen>
  );
}

const styles = StyleSheet.create({
  retention: { paddingBottom: spacing.sm },
});
