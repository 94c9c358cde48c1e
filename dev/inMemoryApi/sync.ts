import type { ApiContext, Routes } from './routing';

export function createSyncApi(_context: ApiContext) {
  const routes: Routes = {};
  return { routes };
}
