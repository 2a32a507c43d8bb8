import {
  type Conversation,
  type ConversationDetail,
  type ConversationSyncState,
  fetchConversation,
  fetchConversations,
  fetchSyncState,
} from '@/services/conversations';
import { hasErrorCode, type HttpClient } from '@/services/http';
import type { RealtimeClient } from '@/services/realtime';
import { calculateRetryDelayMs } from '@/utils/backoff';

import type { ChatCache } from './chatCache';
import type { ChatStore } from './chatState';
import { hasFirstPage, type HistoryLoader } from './historyLoader';
import type { ReadReporter } from './readReporter';
import type { TaskQueue } from './taskQueue';

const LIST_QUEUE_KEY = 'list';
// Beyond this number of changed conversations, fetching the list takes fewer requests.
const MAX_INDIVIDUAL_FETCH_COUNT = 10;
const PREFETCHED_THREAD_COUNT = 15;

const SYNC_STATE_FIELDS = [
  'changeSequence',
  'lastReadSequence',
  'membershipState',
  'cacheVersion',
  'fingerprint',
] as const;

function differsFromServer(cached: Conversation | undefined, state: ConversationSyncState) {
  return !cached || SYNC_STATE_FIELDS.some((field) => cached[field] !== state[field]);
}

interface SynchronizerDependencies {
  store: ChatStore;
  cache: ChatCache;
  history: HistoryLoader;
  reads: ReadReporter;
  queue: TaskQueue;
  http: HttpClient;
  realtime: RealtimeClient;
  shouldPrefetch: () => boolean;
}

/** Compares the cache with the server and fetches what differs, so a lost event loses nothing. */
export class ChatSynchronizer {
  private failureCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly dependencies: SynchronizerDependencies) {}

  /** Synchronizes every conversation. It never rejects; a failure is retried with backoff. */
  async syncAll(): Promise<void> {
    const { store, queue } = this.dependencies;
    this.cancelRetry();
    try {
      await queue.runCoalescedTask(LIST_QUEUE_KEY, 'sync', () => this.reconcileAll());
      this.failureCount = 0;
    } catch (error) {
      if (!store.getState().isListLoaded) store.setState({ listError: error as Error });
      this.scheduleRetry();
    }
  }

  /** Fetches a conversation, its participants and its missed changes. */
  syncConversation(id: string): Promise<void> {
    const { cache, history, queue, http, shouldPrefetch } = this.dependencies;
    return queue.runCoalescedTask(id, 'sync', async () => {
      try {
        await cache.applyResponse(
          () => fetchConversation(http, id),
          (detail) => cache.storeDetail(detail),
        );
        await history.catchUpThread(id, cache.isRetained(id) || shouldPrefetch());
      } catch (error) {
        if (hasErrorCode(error, 'not_found')) cache.removeConversation(id);
        else this.scheduleRetry();
        throw error;
      }
    });
  }

  /** Starts `syncConversation`, which schedules its own retry. */
  requestSync(id: string): void {
    this.syncConversation(id).catch(() => undefined);
  }

  /** Sends a request that changes conversation `id`, and caches its response. */
  async changeConversation(id: string, sendRequest: () => Promise<ConversationDetail>) {
    const { cache, queue } = this.dependencies;
    await queue.runTask(id, () =>
      cache.applyResponse(sendRequest, (detail) => cache.storeDetail(detail)),
    );
    if (cache.isThreadBehind(id)) this.requestSync(id);
  }

  /** Caches a conversation that the user has just created or joined. */
  addConversation(detail: ConversationDetail): void {
    const { cache } = this.dependencies;
    if (cache.getConversation(detail.id)) this.requestSync(detail.id);
    else cache.storeDetail(detail);
  }

  cancelRetry(): void {
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
  }

  private scheduleRetry(): void {
    // The next connection synchronizes anyway.
    if (this.dependencies.realtime.status !== 'connected' || this.retryTimer) return;
    this.failureCount += 1;
    const delayMs = calculateRetryDelayMs(this.failureCount);
    this.retryTimer = setTimeout(() => void this.syncAll(), delayMs);
  }

  private async reconcileAll(): Promise<void> {
    const { store, cache, reads, http } = this.dependencies;
    const cachedIds = Object.keys(store.getState().conversations);
    const { items: states, serverTime } = await fetchSyncState(http);
    this.updateClockOffset(serverTime);

    const serverIds = new Set(states.map(({ id }) => id));
    cachedIds
      .filter((id) => !serverIds.has(id) && !cache.isRetained(id))
      .forEach((id) => cache.removeConversation(id));
    await Promise.all(states.map((state) => reads.reportIfAhead(state)));

    const changedIds = states
      .filter((state) => differsFromServer(cache.getConversation(state.id), state))
      .map(({ id }) => id);
    const idsToFetch =
      changedIds.length > MAX_INDIVIDUAL_FETCH_COUNT ? await this.fetchList() : changedIds;
    await this.syncConversations(idsToFetch);
    store.setState({ isListLoaded: true, listError: null });

    await this.catchUpThreads();
  }

  private updateClockOffset(serverTime: string): void {
    this.dependencies.store.setState({ clockOffsetMs: Date.parse(serverTime) - Date.now() });
  }

  /** Caches the chats list, and returns the conversations that need a fetch of their own. */
  private async fetchList(): Promise<string[]> {
    const { store, cache, http } = this.dependencies;
    const initialConversations = store.getState().conversations;
    const remainingIds: string[] = [];
    await cache.applyResponse(
      () => fetchConversations(http),
      (conversations) => {
        // A copy that changed during the request can be newer than the list's.
        const isUnchanged = ({ id }: Conversation) =>
          cache.getConversation(id) === initialConversations[id] && !cache.isRetained(id);
        remainingIds.push(
          ...conversations.filter((item) => !isUnchanged(item)).map(({ id }) => id),
        );
        cache.storeConversations(conversations.filter(isUnchanged));
        store.setState({ isListLoaded: true, listError: null });
      },
    );
    return remainingIds;
  }

  private async syncConversations(ids: string[]): Promise<void> {
    await Promise.all(
      ids.map((id) =>
        this.syncConversation(id).catch((error: unknown) => {
          if (!hasErrorCode(error, 'not_found')) throw error;
        }),
      ),
    );
  }

  /** Updates the cached threads, and loads the most recent ones so that they can be read offline. */
  private async catchUpThreads(): Promise<void> {
    const { store, cache, history, queue, shouldPrefetch } = this.dependencies;
    const recentIds = Object.values(store.getState().conversations)
      .sort((first, second) => Date.parse(second.lastMessageAt) - Date.parse(first.lastMessageAt))
      .map(({ id }) => id);
    const openIds = recentIds.filter((id) => cache.isRetained(id));
    const prefetchedIds = shouldPrefetch() ? recentIds.slice(0, PREFETCHED_THREAD_COUNT) : [];
    const idsToLoad = new Set([...openIds, ...prefetchedIds]);

    for (const id of new Set([...openIds, ...recentIds])) {
      if (idsToLoad.has(id)) cache.ensureThread(id);
      const thread = cache.getThread(id);
      if (!thread) continue;
      const isIncomplete = idsToLoad.has(id) && !hasFirstPage(thread);
      if (isIncomplete || cache.isRetained(id) || cache.isThreadBehind(id)) {
        await queue.runTask(id, () => history.catchUpThread(id, idsToLoad.has(id)));
      }
    }
  }
}
