import {
  runSyncRound,
  type SyncRequest,
  type SyncTransport,
  syncUntilComplete,
} from '@/src/services/sync/syncRound';
import { DAY_MS, MINUTE_MS } from '@/src/utils/clock';

import { createDevice, type Device, InjectedFault } from './device';
import { createRandom } from './random';
import type { SyncServer } from './syncServer';
import { type History, performRandomAction } from './userActions';

const START_TIME = Date.UTC(2027, 2, 1);
const STEP_COUNT = 80;
const CLOCK_SKEWS_MS = [0, 0, 3 * DAY_MS, -2 * DAY_MS, 5 * MINUTE_MS, -30 * DAY_MS] as const;
const STEP_DURATIONS_MS = [0, 1, 1000, 10 * MINUTE_MS, DAY_MS / 2] as const;
const PAGE_SIZES = [3, 10, 2000, 2000] as const;

export type SimulationResult = {
  history: History;
  /** Three devices after their final syncs, and a fourth that was restored from the server. */
  devices: [Device, ...Device[]];
};

/** Runs random user actions, syncs and faults on three devices, then syncs them without faults. */
export async function runSimulation(server: SyncServer, seed: number): Promise<SimulationResult> {
  const random = createRandom(seed);
  let serverTime = START_TIME;
  const getServerTime = () => serverTime;
  const transport = await server.createAccount({ getServerTime });
  const history: History = { saves: [], reviews: [], deletions: [] };
  const sentRequests: SyncRequest[] = [];
  const uploadedDeletions = new Set<History['deletions'][number]>();

  async function createSkewedDevice(): Promise<Device> {
    const device = await createDevice(getServerTime, random.createId);
    device.clockSkewMs = random.pick(CLOCK_SKEWS_MS);
    return device;
  }

  function createFaultyTransport(device: Device): SyncTransport {
    return async (request) => {
      if (request.operations.length > 0) sentRequests.push(request);
      if (random.getBoolean(0.1)) throw new InjectedFault('Dropped request');
      const pagedRequest = { ...request, pageSize: random.pick(PAGE_SIZES) };
      const response = await transport(pagedRequest);
      if (random.getBoolean(0.15)) throw new InjectedFault('Dropped response');
      if (random.getBoolean(0.15)) await performRandomAction({ device, random, history });
      return response;
    };
  }

  async function syncWithFaults(device: Device): Promise<void> {
    if (!(await runSyncRound(device.store, createFaultyTransport(device)))) return;
    for (const deletion of history.deletions) {
      if (deletion.device === device) uploadedDeletions.add(deletion);
      if (uploadedDeletions.has(deletion)) deletion.observers.add(device);
    }
  }

  async function runStep(device: Device): Promise<void> {
    const delayedRequest = random.getBoolean(0.05) && random.pickOptional(sentRequests);
    if (delayedRequest) await transport(delayedRequest);
    if (random.getBoolean(0.03)) device.clockSkewMs = random.pick(CLOCK_SKEWS_MS);

    const action = random.getBoolean(0.35)
      ? () => syncWithFaults(device)
      : () => performRandomAction({ device, random, history });
    await (random.getBoolean(0.1) ? device.runUntilCrash(random.getInteger(12), action) : action());
  }

  const devices: SimulationResult['devices'] = [
    await createSkewedDevice(),
    await createSkewedDevice(),
    await createSkewedDevice(),
  ];
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    serverTime += random.pick(STEP_DURATIONS_MS);
    await runStep(random.pick(devices)).catch((error: unknown) => {
      if (!(error instanceof InjectedFault)) throw error;
    });
  }

  // The first pass uploads everything and the second distributes it.
  const restoredDevice = await createSkewedDevice();
  for (const device of [...devices, ...devices, restoredDevice]) {
    await syncUntilComplete(device.store, transport);
  }
  return { history, devices: [...devices, restoredDevice] };
}
