/** Returns whether `url` is a path on the API server, as opposed to an absolute URL. */
export function isApiPath(url: string): boolean {
  return url.startsWith('/');
}

export function resolveApiUrl(url: string, apiBaseUrl: string): string {
  return isApiPath(url) ? apiBaseUrl + url : url;
}
