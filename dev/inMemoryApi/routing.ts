import type { Schemas } from '@/src/data/apiClient';
import type { Clock } from '@/src/utils/clock';

export type ApiRequest = {
  /** The matched key of `Routes`, such as `GET /videos/{videoId}`. */
  route: string;
  params: Record<string, string>;
  query: URLSearchParams;
  /** The parsed JSON body. */
  body: unknown;
};

/** Returns a JSON body, a Response, or undefined for 204. Throws HttpError for an error. */
export type Handler = (request: ApiRequest) => unknown;

export type Routes = Record<string, Handler>;

/** The state that all features share. Handlers and tests mutate `account` in place. */
export type ApiContext = { clock: Clock; account: Schemas['Account'] };

export class HttpError extends Error {
  readonly status: number;
  readonly body: Schemas['ErrorResponse'];

  constructor(status: number, code: string, fields: Partial<Schemas['ErrorResponse']> = {}) {
    super(`status=${status} code=${code}`);
    this.status = status;
    this.body = { code, detail: this.message, ...fields };
  }
}

export function matchRoute(routes: Routes, method: string, path: string) {
  for (const [route, handler] of Object.entries(routes)) {
    const pattern = new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    const match = pattern.exec(`${method} ${path}`);
    if (match) return { route, handler, params: { ...match.groups } };
  }
  return null;
}
