import type { Conversation, ConversationDetail } from '@/services/conversations';
import type { Message } from '@/services/messages';
import type { Schemas } from '@/types/api';

import type { ChatStore } from './chatState';
import { reuseIfEqual, withEntry } from './stateStore';
import {
  advanceOthersReadPosition,
  advanceParticipant,
  advanceReadPosition,
  applyMessageToSummary,
  isStale,
  mergeSummary,
} from './summary';
import { applyEvent, createInitialThread, findMessage, type Thread, trimThread } from './thread';

export const MAX_THREAD_COUNT = 40;

type SeenEvent = Schemas['SeenEvent'];
/** `previous` is the cached copy that `message` replaces. */
type MessageListener = (message: Message, previous: Message | undefined) => void;

interface EventBuffer {
  messages: Message[];
  seenEvents: SeenEvent[];
}

/** Applies events and responses to the cached conversations, threads and participants. */
export class ChatCache {
  private readonly retainCounts = new Map<string, number>();
  private readonly eventBuffers = new Set<EventBuffer>();
  private readonly messageListeners = new Set<MessageListener>();

  constructor(
    private readonly store: ChatStore,
    private readonly userId: string,
    /** Called when a conversation's cached copy can be corrected only by the server. */
    private readonly onStale: (conversationId: string) => void,
  ) {}

  getConversation(id: string): Conversation | undefined {
    return this.store.getState().conversations[id];
  }

  getThread(conversationId: string): Thread | undefined {
    return this.store.getState().threads[conversationId];
  }

  isThreadBehind(conversationId: string): boolean {
    const conversation = this.getConversation(conversationId);
    const thread = this.getThread(conversationId);
    if (!conversation || !thread) return false;
    return (
      thread.cursor < conversation.changeSequence || thread.cacheVersion < conversation.cacheVersion
    );
  }

  isRetained(conversationId: string): boolean {
    return this.retainCounts.has(conversationId);
  }

  /** Exempts a thread from trimming and eviction until the returned function is called. */
  retainThread(conversationId: string): () => void {
    this.retainCounts.set(conversationId, (this.retainCounts.get(conversationId) ?? 0) + 1);
    this.ensureThread(conversationId);
    return () => {
      const count = (this.retainCounts.get(conversationId) ?? 1) - 1;
      if (count > 0) return void this.retainCounts.set(conversationId, count);
      this.retainCounts.delete(conversationId);
      this.updateThread(conversationId, (thread) => ({ ...thread, usedAt: Date.now() }));
    };
  }

  /** Calls `listener` with each server copy of a message, from an event or from a response. */
  subscribeToMessages(listener: MessageListener): () => void {
    this.messageListeners.add(listener);
    return () => void this.messageListeners.delete(listener);
  }

  notifyMessageListeners(messages: Message[]): void {
    for (const message of messages) {
      const thread = this.getThread(message.conversationId);
      const previous = (thread && findMessage(thread, message.id)) ?? undefined;
      this.messageListeners.forEach((listener) => listener(message, previous));
    }
  }

  /**
   * Applies a response, then again the events that arrived while it was in flight. Events
   * therefore never wait for a request, and an older response never undoes them.
   */
  async applyResponse<Response>(
    sendRequest: () => Promise<Response>,
    applyResult: (response: Response) => void,
  ): Promise<Response> {
    const buffer: EventBuffer = { messages: [], seenEvents: [] };
    this.eventBuffers.add(buffer);
    const response = await sendRequest().finally(() => this.eventBuffers.delete(buffer));
    applyResult(response);
    buffer.messages.sort((first, second) => first.changeSequence - second.changeSequence);
    buffer.messages.forEach((message) => this.applyMessage(message));
    buffer.seenEvents.forEach((event) => this.applySeenEvent(event));
    const events = [...buffer.messages, ...buffer.seenEvents];
    new Set(events.map(({ conversationId }) => conversationId)).forEach((id) =>
      this.reportIfStale(id),
    );
    return response;
  }

  /** Takes a message from an event, an acknowledgement or the response to a change. */
  receiveMessage(message: Message): void {
    this.eventBuffers.forEach((buffer) => buffer.messages.push(message));
    this.notifyMessageListeners([message]);
    this.ensureThread(message.conversationId);
    this.applyMessage(message);
    this.reportIfStale(message.conversationId);
  }

  receiveSeenEvent(event: SeenEvent): void {
    this.eventBuffers.forEach((buffer) => buffer.seenEvents.push(event));
    this.applySeenEvent(event);
    this.reportIfStale(event.conversationId);
  }

  storeConversations(fetchedConversations: Conversation[]): void {
    const conversations = { ...this.store.getState().conversations };
    for (const fetched of fetchedConversations) {
      const cached = conversations[fetched.id];
      conversations[fetched.id] = reuseIfEqual(cached, mergeSummary(cached, fetched));
      if (fetched.lastMessage) this.notifyMessageListeners([fetched.lastMessage]);
      const thread = this.getThread(fetched.id);
      const isInvalidated = thread && thread.cacheVersion !== fetched.cacheVersion;
      if (isInvalidated && !this.isRetained(fetched.id)) this.removeThread(fetched.id);
    }
    // A new record would sort the chats list and compare it with storage again.
    const hasChanged = fetchedConversations.some(
      ({ id }) => conversations[id] !== this.getConversation(id),
    );
    if (hasChanged) this.store.setState({ conversations });
  }

  storeDetail({ participants, ...conversation }: ConversationDetail): void {
    this.storeConversations([conversation]);
    this.ensureThread(conversation.id);
    const cachedParticipants = this.store.getState().participants;
    const value = reuseIfEqual(cachedParticipants[conversation.id], participants);
    this.store.setState({
      participants: withEntry(cachedParticipants, conversation.id, value),
    });
  }

  removeConversation(id: string): void {
    this.removeThread(id);
    const { conversations } = this.store.getState();
    this.store.setState({ conversations: withEntry(conversations, id, undefined) });
  }

  updateConversation(id: string, update: (conversation: Conversation) => Conversation): void {
    const { conversations } = this.store.getState();
    const conversation = conversations[id];
    if (!conversation) return;
    this.store.setState({ conversations: withEntry(conversations, id, update(conversation)) });
  }

  updateThread(conversationId: string, update: (thread: Thread) => Thread): void {
    const { threads } = this.store.getState();
    const thread = threads[conversationId];
    const updatedThread = thread && update(thread);
    if (!updatedThread || updatedThread === thread) return;
    const value = this.isRetained(conversationId) ? updatedThread : trimThread(updatedThread);
    this.store.setState({ threads: withEntry(threads, conversationId, value) });
  }

  /** Creates the thread of a cached conversation, and evicts the least recently used ones. */
  ensureThread(conversationId: string): void {
    const conversation = this.getConversation(conversationId);
    if (!conversation || this.getThread(conversationId)) return;
    Object.entries(this.store.getState().threads)
      .filter(([id]) => !this.isRetained(id))
      .sort(([, first], [, second]) => second.usedAt - first.usedAt)
      .slice(MAX_THREAD_COUNT - 1)
      .forEach(([id]) => this.removeThread(id));
    const { threads } = this.store.getState();
    this.store.setState({
      threads: withEntry(threads, conversationId, createInitialThread(conversation)),
    });
  }

  private removeThread(conversationId: string): void {
    const { threads, participants } = this.store.getState();
    this.store.setState({
      threads: withEntry(threads, conversationId, undefined),
      participants: withEntry(participants, conversationId, undefined),
    });
  }

  private reportIfStale(conversationId: string): void {
    const conversation = this.getConversation(conversationId);
    if (!conversation || isStale(conversation) || this.isThreadBehind(conversationId)) {
      this.onStale(conversationId);
    }
  }

  private applyMessage(message: Message): void {
    const { conversationId } = message;
    this.updateConversation(conversationId, (conversation) =>
      applyMessageToSummary(conversation, message, this.userId),
    );
    this.updateThread(conversationId, (thread) => applyEvent(thread, message));
  }

  private applySeenEvent(event: SeenEvent): void {
    const { conversationId, sequenceNumber } = event;
    if (event.userId === this.userId) {
      return this.updateConversation(conversationId, (conversation) =>
        advanceReadPosition(conversation, sequenceNumber, event.messageId),
      );
    }

    this.updateConversation(conversationId, (conversation) =>
      advanceOthersReadPosition(conversation, sequenceNumber, event.seenAt),
    );
    const { participants } = this.store.getState();
    const cachedParticipants = participants[conversationId];
    if (!cachedParticipants) return;
    const updatedParticipants = advanceParticipant(cachedParticipants, event);
    this.store.setState({
      participants: withEntry(participants, conversationId, updatedParticipants),
    });
  }
}
