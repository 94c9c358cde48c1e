import { createInMemoryApi, HttpError } from '@/dev/inMemoryApi';
import { createTestClock } from '@/dev/testing/testClock';

import { createApiClient, getData } from '../apiClient';

function createClient(options: Partial<Parameters<typeof createApiClient>[0]> = {}) {
  const server = createInMemoryApi(createTestClock());
  const fetch = jest.fn(server.fetch);
  const api = createApiClient({
    baseUrl: 'https://api.test',
    fetch,
    getToken: () => 'token',
    ...options,
  });
  return { server, fetch, api };
}

test('a request carries the bearer token', async () => {
  const { api, fetch } = createClient();

  await api.GET('/me');

  expect(fetch.mock.calls[0]?.[0].headers.get('Authorization')).toBe('Bearer token');
});

test('an error response rejects with its code and fields', async () => {
  const { api, server } = createClient();
  server.failNextRequest('GET /me', new HttpError(402, 'translation_limit_reached', { limit: 15 }));

  await expect(api.GET('/me')).rejects.toMatchObject({
    status: 402,
    code: 'translation_limit_reached',
    body: { limit: 15 },
  });
});

test("a proxy's HTML error page rejects as an unavailable service", async () => {
  const { api, server } = createClient();
  server.setHandler('GET /me', () => new Response('<h1>Bad gateway</h1>', { status: 502 }));

  await expect(api.GET('/me')).rejects.toMatchObject({ status: 502, code: 'service_unavailable' });
});

test("a captive portal's page rejects as an unreachable server", async () => {
  const { api, server } = createClient();
  server.setHandler('GET /me', () => new Response('<h1>Hotel Wi-Fi</h1>'));

  await expect(getData(api.GET('/me'))).rejects.toMatchObject({ code: 'unreachable' });
});

test('a stalled request rejects with a timeout', async () => {
  const { api, server } = createClient({ timeoutMs: 1 });
  server.delayResponses('GET /me');

  await expect(api.GET('/me')).rejects.toMatchObject({ status: 0, code: 'timeout' });
});

test('a 401 for a token that has since been replaced does not end the session', async () => {
  const onUnauthorized = jest.fn();
  const getToken = jest.fn().mockReturnValueOnce('old').mockReturnValue('new');
  const { api, server } = createClient({ getToken, onUnauthorized });
  server.failNextRequest('GET /me', new HttpError(401, 'session_expired'));

  await expect(api.GET('/me')).rejects.toMatchObject({ status: 401 });

  expect(onUnauthorized).not.toHaveBeenCalled();
});
