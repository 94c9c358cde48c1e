import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { createApiClient } from '@/src/data/apiClient';
import type { SyncTransport } from '@/src/services/sync/syncRound';
import { createSyncTransport } from '@/src/services/sync/syncTransport';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
const REQUEST_TIMEOUT_MS = 300_000;

type AccountOptions = {
  /** The account starts with this many words and ten times as many logs. */
  wordCount?: number;
  getServerTime?: () => number;
};

export type SyncServer = {
  /** Creates an account and returns the app's transport, signed in to it. */
  createAccount(options?: AccountOptions): Promise<SyncTransport>;
  stop(): Promise<void>;
};

/** Starts the real API on a free port, with its own database on the server at DATABASE_URL. */
export async function startSyncServer(): Promise<SyncServer> {
  const child = spawn(path.join(SERVER_DIRECTORY, '.venv/bin/python'), ['-m', 'dev.sync_server'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const [baseUrl] = await Promise.race([
    once(createInterface(child.stdout), 'line'),
    exit.then(([exitCode]) => {
      throw new Error(`dev.sync_server exited with code ${exitCode} before it served`);
    }),
  ]);

  return {
    async createAccount({ wordCount = 0, getServerTime = Date.now } = {}) {
      function fetchAtServerTime(request: Request, init?: RequestInit): Promise<Response> {
        request.headers.set('X-Simulated-Time', String(getServerTime()));
        return fetch(request, init);
      }

      const response = await fetchAtServerTime(
        new Request(`${baseUrl}/dev/learners`, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify({ wordCount }),
        }),
      );
      if (!response.ok) throw new Error(`POST /dev/learners returned ${response.status}`);
      const token: string = await response.json();
      return createSyncTransport(
        createApiClient({
          baseUrl,
          fetch: fetchAtServerTime,
          getToken: () => token,
          timeoutMs: REQUEST_TIMEOUT_MS,
        }),
      );
    },
    async stop() {
      child.stdin.end();
      await exit;
    },
  };
}
