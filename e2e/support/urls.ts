/** With E2E_RUNNING_STACK=1 the tests use the ports of `npm run dev` and start nothing themselves. */
export const USES_RUNNING_STACK = process.env.E2E_RUNNING_STACK === '1';

export const API_PORT = USES_RUNNING_STACK ? 8000 : 8100;
export const APP_PORT = USES_RUNNING_STACK ? 8081 : 8181;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;
