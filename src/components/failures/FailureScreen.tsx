import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, StateView } from '@/src/components/ui';
import { useServices } from '@/src/services/services';
import { MigrationError } from '@/src/storage/migrations/migrate';

type Props = { error: unknown; onRetry: () => void };

/** Replaces the whole app after a render error, or when the stored data cannot be opened. */
export function FailureScreen({ error, onRetry }: Props) {
  const { t } = useTranslation();
  const { reportError } = useServices();
  const kind = error instanceof MigrationError ? 'migration' : 'crash';

  useEffect(() => {
    hideSplashScreen();
    reportError(error);
  }, [error, reportError]);

  return (
    <Screen>
      <StateView
        icon="construct-outline"
        title={t(`settings.failures.${kind}Title`)}
        message={t(`settings.failures.${kind}Message`)}
        action={{ label: t('common.retry'), onPress: () => onRetry() }}
      />
    </Screen>
  );
}
