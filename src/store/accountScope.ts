import type { Adapters } from '@/adapters';
import { createHttpClient, type Credentials } from '@/services/http';
import { RealtimeClient } from '@/services/realtime';
import { PrefixedStorage } from '@/sync/storage';

import type { AccountCore, CloseReason } from './accountCore';
import { keepActivitiesCurrent } from './activities';
import { type Chats, openChats } from './chats';
import { createConnectionStore, startConnection } from './connection';
import { keepCachedContentVisible } from './contentCleanup';
import { type MediaDomain, openMediaDomain } from './media';
import { deleteOrphanedAttachments, keepMediaCacheCurrent } from './mediaCleanup';
import { type Notifications, openNotifications } from './notifications';
import { openPresence, type PresenceScope } from './presence';
import { keepPostsCurrent } from './posts';
import { createQueryClient } from './queryClient';
import { keepQueriesCurrent } from './queryInvalidation';
import { persistQueries } from './queryPersistence';
import { keepStoriesCurrent } from './stories';
import { openVoice, type Voice } from './voice';
import { openStickers, type Stickers } from './stickers';

/** Everything that belongs to the signed-in account. No other account can reach it. */
export interface AccountScope extends AccountCore, MediaDomain {
  chats: Chats;
  notifications: Notifications;
  presence: PresenceScope;
  stickers: Stickers;
  voice: Voice;
  close: (reason: CloseReason) => Promise<void>;
}

interface AccountScopeOptions {
  userId: string;
  apiUrl: string;
  adapters: Adapters;
  credentials: Credentials;
}

async function openDomains(core: AccountCore, close: AccountScope['close']): Promise<AccountScope> {
  core.addCleanup(() => core.queryClient.clear());
  core.addCleanup(await persistQueries(core.queryClient, core.cacheStorage));
  keepQueriesCurrent(core);

  const media = await openMediaDomain(core);
  const chats = await openChats(core, {
    uploader: media.attachments,
    shouldPrefetch: () => !media.deviceSettings.getState().lowData,
  });

  const scope: AccountScope = {
    ...core,
    ...media,
    chats,
    notifications: openNotifications(core, chats),
    presence: openPresence(core),
    stickers: await openStickers(core),
    voice: await openVoice(core, chats.cache),
    close,
  };

  await deleteOrphanedAttachments(scope);
  keepActivitiesCurrent(scope);
  keepCachedContentVisible(scope);
  keepMediaCacheCurrent(scope);
  keepPostsCurrent(scope);
  keepStoriesCurrent(scope);

  // The socket opens last, so that every domain has subscribed before the first event.
  core.addCleanup(startConnection(core.connection, core.realtime, core.adapters.network));
  return scope;
}

/**
 * Restores the account's local data and starts connecting. It waits for no request. If the device
 * cannot read that data, it rejects and leaves nothing running.
 */
export async function openAccountScope({
  userId,
  apiUrl,
  adapters,
  credentials,
}: AccountScopeOptions): Promise<AccountScope> {
  const cleanups: ((reason: CloseReason) => unknown)[] = [];
  const storage = new PrefixedStorage(`kinloop.${userId}.data.`);
  const cacheStorage = new PrefixedStorage(`kinloop.${userId}.cache.`);
  const core: AccountCore = {
    userId,
    apiUrl: apiUrl.replace(/\/$/, ''),
    adapters,
    getAccessToken: credentials.getAccessToken,
    http: createHttpClient(apiUrl, credentials),
    realtime: new RealtimeClient(apiUrl, credentials),
    connection: createConnectionStore(),
    queryClient: createQueryClient(),
    storage,
    cacheStorage,
    addCleanup: (cleanup) => void cleanups.unshift(cleanup),
  };

  async function close(reason: CloseReason): Promise<void> {
    await Promise.allSettled(cleanups.map(async (cleanup) => cleanup(reason)));
    if (reason !== 'unmount') await cacheStorage.eraseValues();
    if (reason === 'signOut') await storage.eraseValues();
  }

  try {
    return await openDomains(core, close);
  } catch (error) {
    await close('unmount');
    throw error;
  }
}
