import { useMutation } from '@tanstack/react-query';

import { useLearner } from '@/src/data/learner/learnerContext';
import { createAuthorizationHeaders } from '@/src/services/files/authorizationHeaders';
import { useServices } from '@/src/services/services';
import { useSession } from '@/src/services/session/sessionStore';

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
  const { syncEngine } = useLearner();

  return useMutation({
    async mutationFn(format: ExportFormat) {
      await syncEngine.syncNow();
      const state = syncEngine.getState();
      if (state !== 'idle') throw new UnsyncedChangesError(`The sync ended with state=${state}`);
      await files.shareDownload({
        url: `${apiBaseUrl}/exports/${format}`,
        headers: createAuthorizationHeaders(useSession.getState().token),
        ...EXPORT_FILES[format],
      });
    },
  });
}
