import { randomUUID } from 'node:crypto';

import { test as base, expect, type APIRequestContext } from '@playwright/test';

import type { components } from '@/src/data/generated/api';
import type { Settings } from '@/src/storage/settingsSchema';
import { DAY_MS } from '@/src/utils/clock';

import { API_URL } from './urls';

export type Learner = {
  id: string;
  email: string;
  token: string;
  /** Calls the real API as this learner. */
  api: APIRequestContext;
};

type SignInOptions = { settings?: Partial<Settings>; isPremium?: boolean };

type Fixtures = {
  /** Creates an account and stores its session in the browser. Call it before `page.goto`. */
  signIn: (options?: SignInOptions) => Promise<Learner>;
};

export function createEmail(): string {
  return `learner-${randomUUID().slice(0, 8)}@example.com`;
}

export async function readSignInCode(request: APIRequestContext, email: string): Promise<string> {
  const response = await request.get(`${API_URL}/dev/sign-in-code`, {
    params: { email },
    failOnStatusCode: true,
  });
  return response.json();
}

async function createAccount(request: APIRequestContext): Promise<components['schemas']['SignIn']> {
  const email = createEmail();
  await request.post(`${API_URL}/auth/code/request`, { data: { email, interfaceLang: 'en' } });
  const profile: components['schemas']['Profile'] = {
    interfaceLang: 'en',
    targetLang: 'es',
    nativeLang: 'en',
    levelFramework: 'CEFR',
    levelThreshold: null,
    timeZone: 'UTC',
  };
  const response = await request.post(`${API_URL}/auth/code/verify`, {
    data: { email, code: await readSignInCode(request, email), profile },
    failOnStatusCode: true,
  });
  return response.json();
}

async function grantPremium(api: APIRequestContext): Promise<void> {
  const expiresAt = new Date(Date.now() + 30 * DAY_MS);
  const receipt = JSON.stringify({ transactionId: randomUUID(), isTrial: false, expiresAt });
  await api.post('/billing/receipts', { data: { receipt }, failOnStatusCode: true });
}

export const test = base.extend<Fixtures>({
  context: async ({ context }, provide) => {
    // Tests reach no outside host, and Metro's hot reload must not restart the page in mid-test.
    await context.route(/^https:/, (route) => route.abort());
    await context.routeWebSocket(/\/(hot|message)$/, () => undefined);
    await provide(context);
  },

  signIn: async ({ context, request, playwright }, provide) => {
    await provide(async ({ settings = {}, isPremium = false } = {}) => {
      const { token, user } = await createAccount(request);
      const api = await playwright.request.newContext({
        baseURL: API_URL,
        extraHTTPHeaders: { Authorization: `Bearer ${token}` },
      });
      if (isPremium) await grantPremium(api);

      const storedValues = {
        sessionToken: token,
        sessionUser: JSON.stringify({ id: user.id, email: user.email }),
        [`user:${user.id}:settings`]: JSON.stringify(settings),
      };
      // The marker keeps a reload from undoing a sign-out or a changed setting.
      await context.addInitScript(
        ({ marker, values }) => {
          if (window !== window.top || localStorage.getItem(marker)) return;
          localStorage.setItem(marker, 'true');
          for (const [key, value] of Object.entries(values)) localStorage.setItem(key, value);
        },
        { marker: `seeded:${user.id}`, values: storedValues },
      );
      return { id: user.id, email: user.email, token, api };
    });
  },
});

export { expect };
