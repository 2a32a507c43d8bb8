import type { BrowserContext, Page, WebSocketRoute } from '@playwright/test';

import { resolvePreviewFile } from './previewServer';

interface NetworkState {
  isOffline: boolean;
  previewUrlPattern: string;
  socketRoutes: WebSocketRoute[];
}

const networkStates = new WeakMap<BrowserContext, NetworkState>();

/**
 * Prepares `context` for `goOffline`. `setOffline` alone leaves an open WebSocket connected, and its
 * effect on `navigator.onLine` is lost on reload.
 */
export async function installNetworkControl(context: BrowserContext, previewUrl: string) {
  const state: NetworkState = {
    isOffline: false,
    previewUrlPattern: `${previewUrl}/**`,
    socketRoutes: [],
  };
  networkStates.set(context, state);

  await context.addInitScript(() => {
    const get = () => sessionStorage.getItem('e2e.isOnline') !== 'false';
    Object.defineProperty(navigator, 'onLine', { get });
  });
  await context.routeWebSocket(/\/socket\.io\//, async (route) => {
    if (state.isOffline) await route.close();
    else state.socketRoutes.push(route, route.connectToServer());
  });
}

async function reportOnlineState(page: Page, isOnline: boolean): Promise<void> {
  await page.evaluate((value) => {
    sessionStorage.setItem('e2e.isOnline', String(value));
    const { connection } = navigator as Navigator & { connection: EventTarget };
    connection.dispatchEvent(new Event('change'));
    window.dispatchEvent(new Event(value ? 'online' : 'offline'));
  }, isOnline);
}

/** Fails every request to the server and closes the socket. `page.reload()` still starts the app. */
export async function goOffline(page: Page): Promise<void> {
  const context = page.context();
  const state = networkStates.get(context)!;
  state.isOffline = true;
  await context.route(state.previewUrlPattern, (route) =>
    route.fulfill({ path: resolvePreviewFile(route.request().url()) }),
  );
  await context.setOffline(true);
  await reportOnlineState(page, false);
  await Promise.all(state.socketRoutes.splice(0).map((route) => route.close()));
}

export async function goOnline(page: Page): Promise<void> {
  const context = page.context();
  const state = networkStates.get(context)!;
  state.isOffline = false;
  await context.setOffline(false);
  await reportOnlineState(page, true);
}
