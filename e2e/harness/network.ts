/**
 * Flight mode for one browser context. Playwright's `setOffline` does not fit: it leaves an open
 * WebSocket connected, and it also blocks the app's own files, which a phone has locally.
 */
import type { BrowserContext, Page, WebSocketRoute } from '@playwright/test';

interface NetworkState {
  apiUrl: string;
  isOnline: boolean;
  socketRoutes: WebSocketRoute[];
}

const networkStates = new WeakMap<BrowserContext, NetworkState>();

export async function installNetworkControl(context: BrowserContext, apiUrl: string) {
  const state: NetworkState = { apiUrl, isOnline: true, socketRoutes: [] };
  networkStates.set(context, state);

  await context.routeWebSocket(/\/socket\.io\//, (route) => {
    // The page can create a socket before `goOffline`, and its handshake arrive here after it.
    if (state.isOnline) state.socketRoutes.push(route, route.connectToServer());
    else void route.close();
  });
  await context.addInitScript(() => {
    const get = () => sessionStorage.getItem('e2e.isOnline') !== 'false';
    Object.defineProperty(navigator, 'onLine', { get });

    // The preview server refuses the handshake, which raises the same `error` as a missing network.
    window.WebSocket = class extends WebSocket {
      constructor(url: string | URL, protocols?: string | string[]) {
        super(navigator.onLine ? url : `ws://${location.host}`, protocols);
      }
    };
  });
}

async function setOnlineState(page: Page, isOnline: boolean): Promise<void> {
  networkStates.get(page.context())!.isOnline = isOnline;
  await page.evaluate((value) => {
    sessionStorage.setItem('e2e.isOnline', String(value));
    const { connection } = navigator as Navigator & { connection: EventTarget };
    connection.dispatchEvent(new Event('change'));
    window.dispatchEvent(new Event(value ? 'online' : 'offline'));
  }, isOnline);
}

/** Fails every request to the server and closes the socket. `page.reload()` still starts the app. */
export async function goOffline(page: Page): Promise<void> {
  const state = networkStates.get(page.context())!;
  await page.route(`${state.apiUrl}/**`, (route) =>
    state.isOnline ? route.fallback() : route.abort('internetdisconnected'),
  );
  await setOnlineState(page, false);
  await Promise.all(state.socketRoutes.splice(0).map((route) => route.close()));
}

export async function goOnline(page: Page): Promise<void> {
  await setOnlineState(page, true);
}

function disableRequestTimeout(): void {
  Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { configurable: true, set() {} });
}

/** Leaves requests to `url` pending without a timeout, so that a loading state stays on screen. */
export async function stallRequests(page: Page, url: string | RegExp): Promise<void> {
  await page.addInitScript(disableRequestTimeout);
  await page.evaluate(disableRequestTimeout);
  await page.route(url, () => {});
}

export async function failRequests(page: Page, url: string | RegExp): Promise<void> {
  await page.route(url, (route) => route.fulfill({ status: 500 }));
}
