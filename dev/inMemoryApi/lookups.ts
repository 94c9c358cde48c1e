import type { ApiContext, Routes } from './routing';

export function createLookupsApi(_context: ApiContext) {
  const routes: Routes = {};
  return { routes };
}
