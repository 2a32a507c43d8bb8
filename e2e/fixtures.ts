import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as base,
} from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import type { Client } from 'pg';

import demoAccounts from '../dev/accounts.json';
import { type ApiServer, connectToDatabase, startApiServer } from './harness/apiServer';
import { installNetworkControl } from './harness/network';
import { startPreviewServer } from './harness/previewServer';
import { buildCredentials, type Credentials, signIn, signUp, type TestUser } from './harness/users';

export { expect } from '@playwright/test';
export { captureScreen } from './harness/captureScreen';
export { failRequests, goOffline, goOnline, stallRequests } from './harness/network';
export {
  buildCredentials,
  createDirectConversation,
  createFriendship,
  sendMessage,
  type TestUser,
} from './harness/users';

// The status bar and home indicator of a 390 × 844 iPhone.
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

export interface HarnessOptions {
  hasDemoData: boolean;
  hasSafeAreaInsets: boolean;
}

interface OpenAppOptions extends BrowserContextOptions {
  /** The route to open. Defaults to `/`. */
  path?: string;
  /** Off by default, because a banner covers the header and repeats the text of a message. */
  receivesPush?: boolean;
  /** Runs before the app loads, for example to call `page.route` or `page.clock.install`. */
  beforeLoad?: (page: Page) => Promise<unknown>;
}

interface WorkerFixtures extends HarnessOptions {
  server: ApiServer;
  previewUrl: string;
  database: Client;
  /** Makes the demo messages that an earlier test has read unread again. */
  restoreReadPositions: () => Promise<unknown>;
}

interface TestFixtures {
  createUser: (overrides?: Partial<Credentials>) => Promise<TestUser>;
  getDemoUser: (handle: string) => Promise<TestUser>;
  /** Opens the app in a new browser context, which acts as one device. */
  openApp: (user?: TestUser, options?: OpenAppOptions) => Promise<Page>;
  openDemoApp: (handle: string, options?: OpenAppOptions) => Promise<Page>;
  /** Waits for an email to `address` that this test has not read, and returns the newest code. */
  readEmailCode: (address: string) => Promise<string>;
}

function buildStorageState(origin: string, user: TestUser) {
  const session = JSON.stringify({ accessToken: user.token, userId: user.id });
  const localStorage = [
    { name: 'kinloop.session', value: session },
    { name: 'kinloop.installed', value: 'true' },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

function findEmailCodes(outputLines: string[], address: string): string[] {
  return outputLines
    .filter((line) => /"event": ?"email"/.test(line))
    .map((line) => JSON.parse(line))
    .filter((email) => email.to === address)
    .flatMap((email) => email.text.match(/\b\d{6}\b/)?.[0] ?? []);
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  hasDemoData: [false, { scope: 'worker', option: true }],
  hasSafeAreaInsets: [false, { scope: 'worker', option: true }],

  server: [
    async ({ hasDemoData }, use) => {
      const server = await startApiServer(hasDemoData);
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 300_000 },
  ],

  previewUrl: [
    async ({}, use) => {
      const previewServer = await startPreviewServer();
      await use(previewServer.url);
      previewServer.stop();
    },
    { scope: 'worker' },
  ],

  database: [
    async ({ server }, use) => {
      const client = await connectToDatabase(server.databaseUrl);
      await use(client);
      await client.end();
    },
    { scope: 'worker' },
  ],

  restoreReadPositions: [
    async ({ database }, use) => {
      await database.query('CREATE TEMPORARY TABLE initial_memberships AS TABLE memberships');
      await use(() =>
        database.query(`
          UPDATE memberships
          SET last_read_message_id = initial.last_read_message_id,
              last_read_sequence = initial.last_read_sequence,
              last_read_at = initial.last_read_at
          FROM initial_memberships AS initial
          WHERE memberships.conversation_id = initial.conversation_id
            AND memberships.user_id = initial.user_id`),
      );
    },
    { scope: 'worker' },
  ],

  createUser: async ({ server }, use) => {
    await use((overrides) => signUp(server.url, buildCredentials(overrides)));
  },

  getDemoUser: async ({ server, restoreReadPositions }, use) => {
    await restoreReadPositions();
    await use((handle) => {
      const account = demoAccounts.find((candidate) => candidate.handle === handle);
      if (!account) throw new Error(`dev/accounts.json has no account with handle "${handle}"`);
      return signIn(server.url, account);
    });
  },

  openApp: async ({ browser, server, previewUrl, hasSafeAreaInsets }, use, testInfo) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];
    const firstLineIndex = server.outputLines.length;

    await use(async (user, { path = '/', beforeLoad, receivesPush, ...contextOptions } = {}) => {
      const context = await browser.newContext({
        baseURL: previewUrl,
        storageState: user && buildStorageState(previewUrl, user),
        ...contextOptions,
      });
      contexts.push(context);
      context.on('weberror', (webError) =>
        pageErrors.push(webError.error().stack || String(webError.error())),
      );
      await context.addInitScript((apiUrl) => {
        globalThis.KINLOOP_API_URL = apiUrl;
      }, server.url);
      await installNetworkControl(context, server.url);
      if (!receivesPush) await context.routeWebSocket(/\/dev\/pushes\//, () => {});

      const page = await context.newPage();
      if (hasSafeAreaInsets) {
        const session = await context.newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
      }
      await beforeLoad?.(page);
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    if (testInfo.status !== testInfo.expectedStatus) {
      const logPath = testInfo.outputPath('server.log');
      await writeFile(logPath, server.outputLines.slice(firstLineIndex).join('\n'));
    }
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },

  openDemoApp: async ({ getDemoUser, openApp }, use) => {
    await use(async (handle, options) => openApp(await getDemoUser(handle), options));
  },

  readEmailCode: async ({ server }, use) => {
    const readCounts = new Map<string, number>();
    await use(async (address) => {
      await expect
        .poll(() => findEmailCodes(server.outputLines, address).length, `code sent to ${address}`)
        .toBeGreaterThan(readCounts.get(address) ?? 0);
      const codes = findEmailCodes(server.outputLines, address);
      readCounts.set(address, codes.length);
      return codes.at(-1)!;
    });
  },
});
