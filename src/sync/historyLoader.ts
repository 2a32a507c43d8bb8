import { hasErrorCode, type HttpClient } from '@/services/http';
import {
  fetchChanges,
  fetchHistory,
  fetchMessage,
  fetchPinnedMessages,
  HISTORY_PAGE_SIZE,
  type HistoryPage,
  type HistoryPosition,
} from '@/services/messages';

import type { ChatCache } from './chatCache';
import { withEntry } from './stateStore';
import type { TaskQueue } from './taskQueue';
import {
  addReferences,
  applyChanges,
  convertPageToRange,
  createThread,
  findMessage,
  getNewestSequence,
  getOldestSequence,
  mergeMessages,
  type MessageRange,
  type Thread,
} from './thread';

// Beyond this number of missed changes, the newest page replaces the thread.
const MAX_MISSED_CHANGE_COUNT = 300;

/** True if the thread holds the newest page, or the whole conversation. */
export function hasFirstPage(thread: Thread): boolean {
  return !thread.hasOlder || thread.messages.length >= HISTORY_PAGE_SIZE / 2;
}

function prependPage<Range extends MessageRange>(range: Range, page: HistoryPage): Range {
  const { messages, hasOlder } = convertPageToRange(page);
  return { ...range, messages: mergeMessages(range.messages, messages), hasOlder };
}

/** Shows `range`, as part of the newest range if the two meet. */
function showRange(thread: Thread, range: MessageRange, hasNewer: boolean): Thread {
  if (hasNewer && getNewestSequence(range) < getOldestSequence(thread)) {
    return { ...thread, detachedRange: range };
  }
  return {
    ...thread,
    messages: mergeMessages(thread.messages, range.messages),
    hasOlder: thread.hasOlder && range.hasOlder,
    detachedRange: null,
  };
}

/** Fetches messages into the threads. Its requests run one at a time per conversation. */
export class HistoryLoader {
  constructor(
    private readonly cache: ChatCache,
    private readonly http: HttpClient,
    private readonly queue: TaskQueue,
  ) {}

  loadOlderMessages(conversationId: string): Promise<void> {
    return this.queue.runCoalescedTask(conversationId, 'older', async () => {
      const cachedThread = this.cache.getThread(conversationId);
      const range = cachedThread?.detachedRange ?? cachedThread;
      if (!range?.hasOlder) return;
      const isDetached = range !== cachedThread;
      const beforeSequence = getOldestSequence(range);
      await this.loadPage(conversationId, { beforeSequence }, (thread, page) => {
        const currentRange = isDetached ? thread.detachedRange : thread;
        // The user left the range, or a trim moved its start, while the request was in flight.
        if (!currentRange || getOldestSequence(currentRange) !== beforeSequence) return thread;
        if (isDetached) return { ...thread, detachedRange: prependPage(currentRange, page) };
        return prependPage(thread, page);
      });
    });
  }

  loadNewerMessages(conversationId: string): Promise<void> {
    return this.queue.runCoalescedTask(conversationId, 'newer', async () => {
      const range = this.cache.getThread(conversationId)?.detachedRange;
      if (!range) return;
      const afterSequence = getNewestSequence(range);
      await this.loadPage(conversationId, { afterSequence }, (thread, page) => {
        if (!thread.detachedRange) return thread;
        const messages = mergeMessages(thread.detachedRange.messages, page.items);
        return showRange(thread, { ...thread.detachedRange, messages }, page.hasNewer);
      });
    });
  }

  /** Resolves once the displayed range holds `messageId`. Rejects with `not_found` if it is gone. */
  async showMessage(conversationId: string, messageId: string): Promise<void> {
    const cachedThread = this.cache.getThread(conversationId);
    const holdsMessage = (range?: MessageRange | null) =>
      range?.messages.some(({ id }) => id === messageId);
    if (holdsMessage(cachedThread?.detachedRange)) return;
    if (holdsMessage(cachedThread)) return this.showNewestMessages(conversationId);
    await this.queue.runTask(conversationId, () =>
      this.loadPage(conversationId, { aroundMessageId: messageId }, (thread, page) =>
        showRange(thread, convertPageToRange(page), page.hasNewer),
      ),
    );
  }

  /** Displays the messages that follow `afterSequence`, if `shouldShow` holds when they arrive. */
  showMessagesAfter(
    conversationId: string,
    afterSequence: number,
    shouldShow: () => boolean,
  ): Promise<void> {
    return this.queue.runTask(conversationId, async () => {
      const cachedThread = this.cache.getThread(conversationId);
      if (!cachedThread?.hasOlder || getOldestSequence(cachedThread) <= afterSequence) return;
      await this.loadPage(conversationId, { afterSequence }, (thread, page) =>
        shouldShow() ? showRange(thread, convertPageToRange(page), page.hasNewer) : thread,
      );
    });
  }

  showNewestMessages(conversationId: string): void {
    this.cache.updateThread(conversationId, (thread) =>
      thread.detachedRange ? { ...thread, detachedRange: null } : thread,
    );
  }

  /** Caches a quoted message that lies outside the cached ranges. */
  loadReference(conversationId: string, messageId: string): Promise<void> {
    return this.queue.runCoalescedTask(conversationId, messageId, async () => {
      const cachedThread = this.cache.getThread(conversationId);
      if (!cachedThread || findMessage(cachedThread, messageId) !== undefined) return;
      await this.cache.applyResponse(
        () =>
          fetchMessage(this.http, messageId).catch((error: unknown) => {
            if (hasErrorCode(error, 'not_found')) return null;
            throw error;
          }),
        (message) =>
          this.cache.updateThread(conversationId, (thread) => ({
            ...thread,
            references: withEntry(thread.references, messageId, message),
          })),
      );
    });
  }

  /** Brings the thread up to the conversation's counter. The caller holds the queue. */
  async catchUpThread(conversationId: string, shouldLoadFirstPage: boolean): Promise<void> {
    const conversation = this.cache.getConversation(conversationId);
    const thread = this.cache.getThread(conversationId);
    if (!conversation || !thread) return;

    const missedCount = conversation.changeSequence - thread.cursor;
    if (
      thread.cacheVersion !== conversation.cacheVersion ||
      missedCount > MAX_MISSED_CHANGE_COUNT ||
      (shouldLoadFirstPage && !hasFirstPage(thread) && !thread.detachedRange)
    ) {
      await this.replaceThread(conversationId);
    } else if (missedCount > 0) {
      await this.syncChanges(conversationId, thread.cursor);
    }
    if (this.cache.isRetained(conversationId)) await this.loadPins(conversationId);
  }

  private async replaceThread(conversationId: string): Promise<void> {
    await this.cache.applyResponse(
      () => fetchHistory(this.http, conversationId),
      (page) => {
        this.cache.notifyMessageListeners(page.items);
        this.cache.updateThread(conversationId, () => createThread(convertPageToRange(page), page));
      },
    );
  }

  private async syncChanges(conversationId: string, afterChangeSequence: number): Promise<void> {
    const { hasMore, changeSequence } = await this.cache.applyResponse(
      () => fetchChanges(this.http, conversationId, afterChangeSequence),
      (page) => {
        this.cache.notifyMessageListeners(page.items);
        this.cache.updateThread(conversationId, (thread) => ({
          ...applyChanges(thread, page.items),
          cursor: Math.max(thread.cursor, page.changeSequence),
        }));
      },
    );
    if (hasMore) await this.syncChanges(conversationId, changeSequence);
  }

  private async loadPins(conversationId: string): Promise<void> {
    if (this.cache.getThread(conversationId)?.arePinsLoaded) return;
    await this.cache.applyResponse(
      () => fetchPinnedMessages(this.http, conversationId),
      (messages) =>
        this.cache.updateThread(conversationId, (thread) => ({
          ...addReferences(thread, messages),
          arePinsLoaded: true,
        })),
    );
  }

  private async loadPage(
    conversationId: string,
    position: HistoryPosition,
    addPage: (thread: Thread, page: HistoryPage) => Thread,
  ): Promise<void> {
    await this.cache.applyResponse(
      () => fetchHistory(this.http, conversationId, position),
      (page) => {
        this.cache.notifyMessageListeners(page.items);
        this.cache.updateThread(conversationId, (thread) => ({
          ...addPage(thread, page),
          // The changes after the page's counter have yet to be applied to its messages.
          cursor: Math.min(thread.cursor, page.changeSequence),
        }));
      },
    );
  }
}
