import type { WordContext } from '@/src/storage/records';
import { isApiPath, resolveApiUrl } from '@/src/utils/resolveApiUrl';

import { createAuthorizationHeaders } from './authorizationHeaders';

export type FrameSource = { uri: string; headers?: Record<string, string> };

/** Returns the pictures of a context, best first. Only the API server receives `token`. */
export function getFrameSources(
  { frameUrl, thumbnailUrl }: Pick<WordContext, 'frameUrl' | 'thumbnailUrl'>,
  apiBaseUrl: string,
  token: string | null,
): FrameSource[] {
  const sources: FrameSource[] = [];
  if (frameUrl) {
    const headers = isApiPath(frameUrl) ? createAuthorizationHeaders(token) : undefined;
    sources.push({ uri: resolveApiUrl(frameUrl, apiBaseUrl), headers });
  }
  if (thumbnailUrl) sources.push({ uri: resolveApiUrl(thumbnailUrl, apiBaseUrl) });
  return sources;
}
