import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, ListRow, ListSection } from '@/src/components/ui';
import { useSyncStatus } from '@/src/data/learner';
import { useSignOut } from '@/src/data/signOut';
import { useSession } from '@/src/services/session/sessionStore';

import { SyncRow } from './SyncRow';

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pendingCount } = useSyncStatus();
  const signOut = useSignOut();
  const isExpired = useSession((session) => session.status === 'expired');
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListSection title={t('settings.account.title')}>
        {isExpired ? (
          <ListRow
            icon="log-in-outline"
            label={t('onboarding.expired.title')}
            description={t('settings.account.expired')}
            onPress={() => navigation.navigate('SignIn')}
          />
        ) : (
          <SyncRow />
        )}
        <ListRow
          icon="log-out-outline"
          label={t('settings.account.signOut')}
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
        <ListRow
          isDestructive
          icon="trash-outline"
          label={t('settings.delete.title')}
          onPress={() => navigation.navigate('DeleteData')}
        />
      </ListSection>
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('settings.account.signOutTitle')}
        message={
          pendingCount > 0
            ? t('settings.account.unsynced', { count: pendingCount })
            : t('settings.account.signOutMessage')
        }
        confirmLabel={t('settings.account.signOut')}
        isDestructive={pendingCount > 0}
        isLoading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
