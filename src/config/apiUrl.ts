/** Returns `url` without a trailing slash. Bearer tokens and recipients' details need HTTPS. */
export function parseReleaseApiUrl(url: string | undefined): string {
  if (!url?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https://, but is ${JSON.stringify(url)}`);
  }
  return url.replace(/\/+$/, '');
}
