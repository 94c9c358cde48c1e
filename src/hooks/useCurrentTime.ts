import { useSyncExternalStore } from 'react';

import { useServices } from '@/src/services/services';

const PRECISION_MS = 10_000;
const REFRESH_INTERVAL_MS = 30_000;

function subscribe(listener: () => void): () => void {
  const timer = setInterval(listener, REFRESH_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the time for relative labels, rounded up so that what is due now never looks later. */
export function useCurrentTime(): number {
  const { clock } = useServices();
  return useSyncExternalStore(
    subscribe,
    () => Math.ceil(clock.now() / PRECISION_MS) * PRECISION_MS,
  );
}
