import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

import { useServices } from '@/src/services/services';
import { openLearnerStore } from '@/src/storage/learnerStore';

import { useApi } from '../useApi';
import { connectLearner } from './connectLearner';
import { type Learner, LearnerContext } from './learnerContext';

type Props = {
  userId: string;
  /** The database could not be opened or migrated. Its data is unchanged. */
  renderError: (error: unknown, retry: () => void) => ReactNode;
  children: ReactNode;
};

type OpenResult = { learner: Learner } | { error: unknown };

/** Opens the signed-in user's database, and syncs it while mounted. */
export function LearnerProvider({ userId, renderError, children }: Props) {
  const { learnerStorage, clock, reportError } = useServices();
  const api = useApi();
  const queryClient = useQueryClient();
  const [result, setResult] = useState<OpenResult | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCancelled = false;
    let disconnect = () => {};
    const opening = openLearnerStore(learnerStorage, userId, clock);
    opening.then(
      (store) => {
        if (isCancelled) return;
        const connection = connectLearner({ userId, store, api, queryClient, reportError });
        disconnect = connection.disconnect;
        setResult({ learner: connection.learner });
      },
      (error: unknown) => {
        if (!isCancelled) setResult({ error });
      },
    );

    return () => {
      isCancelled = true;
      disconnect();
      setResult(null);
      opening.then((store) => store.close()).catch(() => undefined);
    };
  }, [learnerStorage, userId, clock, api, queryClient, reportError, retryCount]);

  if (result === null) return null;
  if ('error' in result) return renderError(result.error, () => setRetryCount(retryCount + 1));
  return <LearnerContext value={result.learner}>{children}</LearnerContext>;
}
