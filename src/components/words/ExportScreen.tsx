import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  Button,
  ErrorText,
  ListRow,
  ListSection,
  NavigationHeader,
  OfflineBanner,
  Screen,
} from '@/src/components/ui';
import { useIsOnline } from '@/src/hooks/useIsOnline';

import { SyncStatusRow } from './SyncStatusRow';
import { UnsyncedChangesError, useExportWords, type ExportFormat } from './useExportWords';

const FORMAT_OPTIONS = [
  { format: 'anki', icon: 'albums-outline' },
  { format: 'csv', icon: 'grid-outline' },
] as const;

export function ExportScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [selectedFormat, setSelectedFormat] = useState<ExportFormat>('anki');
  const { mutate: exportWords, error, isPending } = useExportWords();
  const errorKey = error instanceof UnsyncedChangesError ? 'notSynced' : 'failed';

  return (
    <Screen
      header={<NavigationHeader title={t('words.export.title')} />}
      footer={
        <>
          {error && <ErrorText message={t(`words.export.${errorKey}`)} />}
          <Button
            icon="share-outline"
            label={t('words.export.action')}
            disabled={!isOnline}
            isLoading={isPending}
            onPress={() => exportWords(selectedFormat)}
          />
        </>
      }
    >
      <OfflineBanner />
      <SyncStatusRow />
      <AppText color="textSecondary">{t('words.export.intro')}</AppText>
      <View role="radiogroup" aria-label={t('words.export.formatLabel')}>
        <ListSection>
          {FORMAT_OPTIONS.map(({ format, icon }) => (
            <ListRow
              key={format}
              icon={icon}
              label={t(`words.export.${format}`)}
              description={t(`words.export.${format}Description`)}
              isSelected={format === selectedFormat}
              onPress={() => setSelectedFormat(format)}
            />
          ))}
        </ListSection>
      </View>
    </Screen>
  );
}
