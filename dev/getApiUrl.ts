import Constants from 'expo-constants';

const DEFAULT_API_PORT = '8000';

declare global {
  /** Set by the end-to-end tests before the bundle loads. */
  var KINLOOP_API_URL: string | undefined;
}

/** Returns the dev server's URL. It runs on the same host as Metro. */
export function getApiUrl(): string {
  if (globalThis.KINLOOP_API_URL) return globalThis.KINLOOP_API_URL;

  // A phone gets Metro's address from the manifest; a browser loaded the page from it.
  const metroHost = Constants.expoConfig?.hostUri ?? window.location.host;
  const hostname = metroHost.replace(/:\d+$/, '');
  const port: string = Constants.expoConfig?.extra?.apiPort ?? DEFAULT_API_PORT;
  return `http://${hostname}:${port}`;
}
