import { useTranslation } from 'react-i18next';

import { ListRow } from '@/src/components/ui';
import { useSyncStatus } from '@/src/data/learner';

export function SyncRow() {
  const { t } = useTranslation();
  const { state, pendingCount, rejectedCount, syncNow } = useSyncStatus();

  function getDescription(): string {
    if (pendingCount > 0) return t('settings.sync.pending', { count: pendingCount });
    if (rejectedCount > 0) return t('settings.sync.rejected', { count: rejectedCount });
    if (state === 'idle') return t('settings.sync.synced');
    return state === 'syncing' ? t('settings.sync.syncing') : t('settings.sync.retrying');
  }

  return (
    <ListRow
      icon="sync-outline"
      label={t('settings.sync.title')}
      description={getDescription()}
      trailing={null}
      onPress={() => syncNow()}
    />
  );
}
