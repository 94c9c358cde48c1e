import { addBreadcrumb, close, flush, getClient, setExtra, setUser } from '@sentry/react-native';

import { createInMemoryApi, HttpError } from '@/dev/inMemoryApi';
import { createTestClock } from '@/dev/testing/testClock';
import { createApiClient } from '@/src/data/apiClient';

import { reportError, startCrashReports } from '../crashReports';

// The SDK starts a five-second cleanup interval on import, which would keep Jest from exiting.
jest.mock('@sentry/react-native', () => {
  const timers = jest.requireActual<typeof import('node:timers')>('node:timers');
  globalThis.setInterval = Object.assign(
    (callback: () => void, delayMs?: number) => timers.setInterval(callback, delayMs).unref(),
    setInterval,
  );
  return jest.requireActual('@sentry/react-native');
});

const DSN = 'https://public@sentry.test/1';
const WORD = 'madrugar';
const SENTENCE = 'Mañana toca madrugar otra vez';
const SEARCH_TEXT = 'recetas';
const EMAIL = 'ana@example.com';

// Without its native module the SDK sends events with fetch.
const sendToSentry = jest.fn<Promise<Response>, Parameters<typeof fetch>>(
  async () => new Response(),
);

beforeAll(() => {
  globalThis.fetch = sendToSentry;
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

afterEach(() => close());

/** Returns a client whose requests fail, and leave the breadcrumb that the SDK adds on a phone. */
function createFailingApi() {
  const server = createInMemoryApi(createTestClock());
  for (const route of ['GET /discover', 'POST /lookup']) {
    server.setHandler(route, () => {
      throw new HttpError(500, 'internal_error', { detail: SENTENCE });
    });
  }
  return createApiClient({
    baseUrl: 'https://api.test',
    getToken: () => null,
    fetch: (request) => {
      addBreadcrumb({ category: 'xhr', data: { url: request.url } });
      return server.fetch(request);
    },
  });
}

async function readSentText(): Promise<string> {
  await flush();
  return sendToSentry.mock.calls.map(([, init]) => init?.body).join('\n');
}

test('reporting is off without a DSN', async () => {
  startCrashReports(undefined);

  expect(getClient()).toBeUndefined();
});

test("an event after a search and a lookup holds none of the learner's text", async () => {
  startCrashReports(DSN);
  const api = createFailingApi();
  setUser({ email: EMAIL });
  setExtra('sentence', SENTENCE);
  await api
    .GET('/discover', { params: { query: { lang: 'es', q: SEARCH_TEXT } } })
    .catch(reportError);
  const body = {
    trackId: 'track',
    cueIndex: 0,
    tokenStart: 2,
    tokenEnd: 3,
    nativeLang: 'en',
  } as const;
  await api.POST('/lookup', { body }).catch(reportError);

  reportError(new TypeError(`Cannot save "${WORD}" from "${SENTENCE}"`));
  reportError({ lemma: WORD });

  const sentText = await readSentText();
  expect(sentText).toContain('"type":"TypeError"');
  expect(sentText).toContain('status=500 code=internal_error');
  expect(sentText).not.toMatch(new RegExp([WORD, SENTENCE, SEARCH_TEXT, EMAIL].join('|')));
});

test('a report that cannot be delivered is dropped without an error', async () => {
  startCrashReports(DSN);
  sendToSentry.mockRejectedValueOnce(new TypeError('Network request failed'));

  reportError(new Error('Render failed'));

  await expect(flush()).resolves.toEqual(expect.any(Boolean));
  expect(sendToSentry).toHaveBeenCalledTimes(1);
});
