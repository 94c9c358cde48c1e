import type { Page } from '@playwright/test';

/** Changes the server's JSON responses at `pathname`, for states that the demo does not reach. */
export async function changeResponse<Body extends object>(
  page: Page,
  pathname: string,
  change: (body: Body) => Partial<Body>,
): Promise<void> {
  await page.route(
    (url) => url.pathname === pathname,
    async (route) => {
      const response = await route.fetch();
      const body: Body = await response.json();
      await route.fulfill({ response, json: { ...body, ...change(body) } });
    },
  );
}

export async function failResponse(page: Page, pathname: string, status: number, json: object) {
  await page.route(
    (url) => url.pathname === pathname,
    (route) => route.fulfill({ status, json, headers: { 'access-control-allow-origin': '*' } }),
  );
}

/** Leaves the requests to `pathname` without a response. */
export async function stallResponse(page: Page, pathname: string): Promise<void> {
  await page.route(
    (url) => url.pathname === pathname,
    () => undefined,
  );
}
