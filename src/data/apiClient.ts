import { onlineManager } from '@tanstack/react-query';
import createClient, { type Client } from 'openapi-fetch';

import { ApiError } from './apiError';
import type { components, paths } from './generated/api';

const DEFAULT_TIMEOUT_MS = 20_000;

export type Schemas = components['schemas'];
export type ApiClient = Client<paths>;

type ApiClientOptions = {
  baseUrl: string;
  fetch: (request: Request, init?: RequestInit) => Promise<Response>;
  getToken: () => string | null;
  /** Called for a 401 response to a request that carried the current token. */
  onUnauthorized?: (error: ApiError) => void;
  timeoutMs?: number;
};

function createConnectionError(isTimedOut: boolean): ApiError {
  if (!onlineManager.isOnline()) return new ApiError(0, 'offline');
  return new ApiError(0, isTimedOut ? 'timeout' : 'unreachable');
}

async function readError(response: Response): Promise<ApiError> {
  // A proxy in front of the server can answer with a body that is not JSON.
  const body: Partial<Schemas['ErrorResponse']> | null = await response.json().catch(() => null);
  return new ApiError(response.status, body?.code ?? 'service_unavailable', body ?? {});
}

/** Returns a client whose calls reject with an `ApiError` for every status from 400. */
export function createApiClient({
  baseUrl,
  fetch,
  getToken,
  onUnauthorized,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: ApiClientOptions): ApiClient {
  async function sendRequest(request: Request): Promise<Response> {
    const token = getToken();
    if (token !== null) request.headers.set('Authorization', `Bearer ${token}`);

    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    const signal = AbortSignal.any([request.signal, timeoutSignal]);
    const response = await fetch(request, { signal }).catch(() => {
      throw createConnectionError(timeoutSignal.aborted);
    });
    if (response.status < 400) return response;

    const error = await readError(response);
    if (response.status === 401 && token !== null && token === getToken()) onUnauthorized?.(error);
    throw error;
  }

  return createClient<paths>({ baseUrl, fetch: sendRequest });
}

/** Returns the body of a client call: `await getData(api.GET('/me'))`. */
export async function getData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await call.catch((error: unknown) => {
    // Any other error comes from reading the body: a dropped connection or a captive portal.
    throw error instanceof ApiError ? error : createConnectionError(false);
  });
  return data as Data;
}
