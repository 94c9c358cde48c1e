import { createContext, useContext } from 'react';

import type { LearnerStorage } from '@/src/storage/sqlDriver';
import type { Clock } from '@/src/utils/clock';

import type { Billing } from './billing/billing';
import type { DeviceFiles } from './files/deviceFiles';
import type { PlayerPlatform } from './player/playerPlatform';
import type { AudioOutput } from './pronunciation/audioOutput';
import type { Notifier } from './reminders/notifier';
import type { TokenStorage } from './session/tokenStorage';
import type { OpenSocket } from './socket';

/** Everything outside the app that an entry point or a test can replace. */
export type Services = {
  /** Without a trailing slash. */
  apiBaseUrl: string;
  fetch: (request: Request, init?: RequestInit) => Promise<Response>;
  openWebSocket: OpenSocket;
  /** Reports each change of connectivity, and returns the function that unsubscribes. */
  watchConnectivity: (listener: (isOnline: boolean) => void) => () => void;
  /** Records an unexpected error in the crash reports. */
  reportError: (error: unknown) => void;
  clock: Clock;
  tokenStorage: TokenStorage;
  learnerStorage: LearnerStorage;
  billing: Billing;
  player: PlayerPlatform;
  audioOutput: AudioOutput;
  files: DeviceFiles;
  notifier: Notifier;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) throw new Error('useServices requires a ServicesContext ancestor.');
  return services;
}
