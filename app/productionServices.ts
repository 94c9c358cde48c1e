import { unavailableBilling } from '@/src/services/billing/unavailableBilling';
import { watchDeviceConnectivity } from '@/src/services/connectivity';
import { reportError } from '@/src/services/crashReports';
import { expoDeviceFiles } from '@/src/services/files/expoDeviceFiles';
import { expoAudioOutput } from '@/src/services/pronunciation/expoAudioOutput';
import { expoNotifier } from '@/src/services/reminders/expoNotifier';
import { youTubePlatform } from '@/src/services/player/youTubePlatform';
import type { Services } from '@/src/services/services';
import { secureTokenStorage } from '@/src/services/session/tokenStorage';
import { openWebSocket } from '@/src/services/socket';
import { createExpoLearnerStorage } from '@/src/storage/expoLearnerStorage';
import { systemClock } from '@/src/utils/clock';

export function createProductionServices(apiBaseUrl: string): Services {
  return {
    apiBaseUrl: apiBaseUrl.replace(/\/+$/, ''),
    fetch: (request, init) => fetch(request, init),
    openWebSocket,
    watchConnectivity: watchDeviceConnectivity,
    reportError,
    clock: systemClock,
    tokenStorage: secureTokenStorage,
    learnerStorage: createExpoLearnerStorage(),
    billing: unavailableBilling,
    player: youTubePlatform,
    audioOutput: expoAudioOutput,
    files: expoDeviceFiles,
    notifier: expoNotifier,
  };
}
