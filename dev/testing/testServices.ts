import type { Services } from '@/src/services/services';
import type { TokenStorage } from '@/src/services/session/tokenStorage';

import { FakeBilling } from '../FakeBilling';
import { createInMemoryApi } from '../inMemoryApi';
import { createFakePlayerPlatform } from '../player/fakePlayerPlatform';
import { createSqlJsStorage } from './sqlJsStorage';
import { createTestClock } from './testClock';
import { createTestDevice } from './testDevice';

function createMemoryTokenStorage(): TokenStorage {
  let storedToken: string | null = null;
  return {
    readToken: async () => storedToken,
    writeToken: async (token) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
  };
}

/** Returns the services of one simulated device, with `api` as the controls of its server. */
export function createTestServices(clock = createTestClock()) {
  const api = createInMemoryApi(clock);
  const services = {
    apiBaseUrl: 'https://api.test',
    fetch: api.fetch,
    openWebSocket: api.videos.openWebSocket,
    watchConnectivity: api.watchConnectivity,
    reportError: jest.fn(),
    clock,
    tokenStorage: createMemoryTokenStorage(),
    learnerStorage: createSqlJsStorage(),
    billing: new FakeBilling(clock),
    player: createFakePlayerPlatform(),
    ...createTestDevice(),
  } satisfies Services;
  return { ...services, api };
}

export type TestServices = ReturnType<typeof createTestServices>;
