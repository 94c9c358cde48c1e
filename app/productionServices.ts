import { unavailableBilling } from '@/src/services/billing/unavailableBilling';
import { watchDeviceConnectivity } from '@/src/services/connectivity';
import type { Services } from '@/src/services/services';
import { secureTokenStorage } from '@/src/services/session/tokenStorage';
import { expoLearnerStorage } from '@/src/storage/expoLearnerStorage';
import { systemClock } from '@/src/utils/clock';

export function createProductionServices(apiBaseUrl: string): Services {
  return {
    apiBaseUrl: apiBaseUrl.replace(/\/+$/, ''),
    fetch: (request, init) => fetch(request, init),
    watchConnectivity: watchDeviceConnectivity,
    clock: systemClock,
    tokenStorage: secureTokenStorage,
    learnerStorage: expoLearnerStorage,
    billing: unavailableBilling,
  };
}
