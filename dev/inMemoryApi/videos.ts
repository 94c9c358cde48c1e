import type { ApiContext, Routes } from './routing';

export function createVideosApi(_context: ApiContext) {
  const routes: Routes = {};
  return { routes };
}
