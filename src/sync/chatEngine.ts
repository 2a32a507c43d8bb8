import type { HttpClient } from '@/services/http';
import type { RealtimeClient } from '@/services/realtime';

import { ChatActions } from './chatActions';
import { ChatCache } from './chatCache';
import { persistChats } from './chatPersistence';
import type { ChatStore } from './chatState';
import { ChatSynchronizer } from './chatSynchronizer';
import { HistoryLoader } from './historyLoader';
import { Outbox } from './outbox';
import type { AttachmentUploader } from './outboxEntry';
import { ReadReporter } from './readReporter';
import type { StateStore } from './stateStore';
import type { KeyValueStorage } from './storage';
import { TaskQueue } from './taskQueue';

const SYNC_INTERVAL_MS = 3 * 60 * 1000;

export interface ChatEngineOptions {
  userId: string;
  store: ChatStore;
  http: HttpClient;
  realtime: RealtimeClient;
  connection: Omit<StateStore<{ isForeground: boolean }>, 'setState'>;
  storage: KeyValueStorage;
  cacheStorage: KeyValueStorage;
  uploader: AttachmentUploader;
  /** Whether to load recent conversations before the user opens them. */
  shouldPrefetch: () => boolean;
}

export interface ChatEngine {
  actions: ChatActions;
  cache: ChatCache;
  history: HistoryLoader;
  outbox: Outbox;
  synchronizer: ChatSynchronizer;
  /** The current time on the server's clock, in milliseconds. */
  getServerTime: () => number;
  stop: () => Promise<void>;
}

/** Restores the chats from the device, and keeps them synchronized. It waits for no request. */
export async function startChatEngine(options: ChatEngineOptions): Promise<ChatEngine> {
  const { userId, store, http, realtime, connection } = options;
  const queue = new TaskQueue();
  const cache = new ChatCache(store, userId, (id) => synchronizer.requestSync(id));
  const history = new HistoryLoader(cache, http, queue);
  const reads = new ReadReporter(cache, realtime, userId);
  const synchronizer = new ChatSynchronizer({ ...options, cache, history, reads, queue });
  const outbox = new Outbox({
    ...options,
    onAcknowledged: (message) => cache.receiveMessage(message),
  });
  const [stopPersistence] = await Promise.all([
    persistChats(store, options.storage, options.cacheStorage),
    outbox.restore(),
  ]).catch((error: unknown) => {
    // Its expiry timer would later store as failed a message that the next start has sent.
    outbox.stop();
    throw error;
  });

  function catchUp(): void {
    outbox.flush();
    void synchronizer.syncAll();
  }

  function markActiveConversationAsSeen(): void {
    const { activeConversationId } = store.getState();
    if (activeConversationId && connection.getState().isForeground) {
      reads.markAsSeen(activeConversationId);
    }
  }

  const unsubscribeCallbacks = [
    cache.subscribeToMessages((message) => outbox.confirmMessage(message)),
    realtime.subscribe('message:new', (message) => cache.receiveMessage(message)),
    realtime.subscribe('message:updated', (message) => cache.receiveMessage(message)),
    realtime.subscribe('message:deleted', (message) => cache.receiveMessage(message)),
    realtime.subscribe('message:seen', (event) => cache.receiveSeenEvent(event)),
    realtime.subscribe('conversation:updated', ({ id }) => synchronizer.requestSync(id)),
    realtime.subscribe('friendship:updated', () => void synchronizer.syncAll()),
    realtime.subscribe('user:updated', () => void synchronizer.syncAll()),
    realtime.subscribeToStatus((status) => {
      if (status === 'connected') catchUp();
    }),
    connection.subscribe((state, previous) => {
      if (!state.isForeground || previous.isForeground) return;
      catchUp();
      markActiveConversationAsSeen();
    }),
    store.subscribe(markActiveConversationAsSeen),
  ];
  const syncTimer = setInterval(() => {
    if (realtime.status === 'connected' && connection.getState().isForeground) catchUp();
  }, SYNC_INTERVAL_MS);
  if (!store.getState().isListLoaded) void synchronizer.syncAll();

  return {
    actions: new ChatActions(store, cache, synchronizer, http),
    cache,
    history,
    outbox,
    synchronizer,
    getServerTime: () => Date.now() + store.getState().clockOffsetMs,
    async stop() {
      unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
      clearInterval(syncTimer);
      synchronizer.cancelRetry();
      outbox.stop();
      await stopPersistence();
    },
  };
}
