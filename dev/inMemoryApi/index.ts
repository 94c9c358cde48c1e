import type { Clock } from '@/src/utils/clock';

import { createAccount, createAccountApi } from './account';
import { createDiscoverApi } from './discover';
import { createLookupsApi } from './lookups';
import { HttpError, matchRoute, type ApiRequest, type Handler, type Routes } from './routing';
import { createSyncApi } from './sync';
import { createVideosApi } from './videos';

export { HttpError } from './routing';

export type InMemoryApi = ReturnType<typeof createInMemoryApi>;

function rejectOnAbort(signal: AbortSignal | null | undefined): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal?.addEventListener('abort', () => reject(new Error('The request was aborted')));
  });
}

async function createResponse(handler: Handler, request: ApiRequest): Promise<Response> {
  try {
    const result = await handler(request);
    if (result instanceof Response) return result;
    if (result === undefined) return new Response(null, { status: 204 });
    return new Response(JSON.stringify(result));
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    return new Response(JSON.stringify(error.body), { status: error.status });
  }
}

/** A stand-in for the server, as a `fetch` function, with controls for failures and delays. */
export function createInMemoryApi(clock: Clock) {
  const context = { clock, account: createAccount(clock) };
  const accountApi = createAccountApi(context);
  const videos = createVideosApi(context);
  const discover = createDiscoverApi();
  const lookups = createLookupsApi(context);
  const sync = createSyncApi(context);
  const routes: Routes = {
    ...accountApi.routes,
    ...videos.routes,
    ...discover.routes,
    ...lookups.routes,
    ...sync.routes,
  };

  const requests: ApiRequest[] = [];
  const nextFailures = new Map<string, HttpError>();
  const delays = new Map<string, Promise<void>>();
  const connectivityListeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  async function handleRequest(request: Request): Promise<Response> {
    if (!isOnline) throw new TypeError('Network request failed');
    const url = new URL(request.url);
    const match = matchRoute(routes, request.method, url.pathname);
    if (match === null) throw new Error(`No handler for ${request.method} ${url.pathname}`);

    const { route, params, handler } = match;
    const text = await request.text();
    const body: unknown = text === '' ? undefined : JSON.parse(text);
    const apiRequest = { route, params, query: url.searchParams, body };
    requests.push(apiRequest);

    await delays.get(route);
    const failure = nextFailures.get(route);
    nextFailures.delete(route);
    return createResponse(failure ? () => Promise.reject(failure) : handler, apiRequest);
  }

  return {
    account: context.account,
    setTier: accountApi.setTier,
    videos,
    discover,
    lookups,
    sync,

    fetch: (request: Request, init?: RequestInit) =>
      Promise.race([handleRequest(request), rejectOnAbort(init?.signal)]),

    watchConnectivity(listener: (isOnline: boolean) => void) {
      connectivityListeners.add(listener);
      listener(isOnline);
      return () => void connectivityListeners.delete(listener);
    },

    getRequests: (route: string) => requests.filter((request) => request.route === route),

    setHandler(route: string, handler: Handler) {
      routes[route] = handler;
    },

    failNextRequest(route: string, error = new HttpError(500, 'internal_error')) {
      nextFailures.set(route, error);
    },

    /** Delays the responses of `route` until the returned function is called. */
    delayResponses(route: string): () => void {
      let release = () => {};
      delays.set(route, new Promise((resolve) => (release = resolve)));
      return release;
    },

    setOnline(nextIsOnline: boolean) {
      isOnline = nextIsOnline;
      connectivityListeners.forEach((listener) => listener(isOnline));
    },
  };
}
