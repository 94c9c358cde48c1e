import { useMutation } from '@tanstack/react-query';

import { useLearnerStore, useSyncStatus } from '@/src/data/learner';
import { createAuthorizationHeaders } from '@/src/services/files/authorizationHeaders';
import { useServices } from '@/src/services/services';
import { useSession } from '@/src/services/session/sessionStore';
import { getOutboxStatus } from '@/src/storage/outbox';

const EXPORT_FILES = {
  anki: { fileName: 'couplet-words.apkg', mimeType: 'application/apkg' },
  csv: { fileName: 'couplet-words.csv', mimeType: 'text/csv' },
};

export type ExportFormat = keyof typeof EXPORT_FILES;

export class UnsyncedChangesError extends Error {
  override name = 'UnsyncedChangesError';
}

/** The server builds the file, so it must first have every local change. */
export function useExportWords() {
  const { apiBaseUrl, files } = useServices();
  const store = useLearnerStore();
  const { syncNow } = useSyncStatus();

  return useMutation({
    async mutationFn(format: ExportFormat) {
      await syncNow();
      const { pendingCount } = await getOutboxStatus(store);
      if (pendingCount > 0)
        throw new UnsyncedChangesError(`pendingCount=${pendingCount} after a sync`);
      await files.shareDownload({
        url: `${apiBaseUrl}/exports/${format}`,
        headers: createAuthorizationHeaders(useSession.getState().token),
        ...EXPORT_FILES[format],
      });
    },
  });
}
