import {
  type ChatSettingsUpdate,
  createConversation,
  updateChatSettings,
} from '@/services/conversations';
import type { HttpClient } from '@/services/http';
import * as messages from '@/services/messages';
import type { Schemas } from '@/types/api';

import type { ChatCache } from './chatCache';
import type { ChatStore, Draft } from './chatState';
import type { ChatSynchronizer } from './chatSynchronizer';
import { reuseIfEqual, withEntry } from './stateStore';

/** The user's changes other than sending. Each request updates the cache, or rejects. */
export class ChatActions {
  constructor(
    private readonly store: ChatStore,
    private readonly cache: ChatCache,
    private readonly synchronizer: ChatSynchronizer,
    private readonly http: HttpClient,
  ) {}

  async deleteMessage(messageId: string, scope: messages.DeletionScope): Promise<void> {
    this.cache.receiveMessage(await messages.deleteMessage(this.http, messageId, scope));
  }

  async editMessage(messageId: string, edit: Schemas['MessageEdit']): Promise<void> {
    this.cache.receiveMessage(await messages.editMessage(this.http, messageId, edit));
  }

  /** A null `emoji` removes the user's reaction. */
  async setReaction(messageId: string, emoji: string | null): Promise<void> {
    this.cache.receiveMessage(await messages.setReaction(this.http, messageId, emoji));
  }

  async setMessagePinned(messageId: string, isPinned: boolean): Promise<void> {
    this.cache.receiveMessage(await messages.setMessagePinned(this.http, messageId, isPinned));
  }

  updateChatSettings(conversationId: string, update: ChatSettingsUpdate): Promise<void> {
    return this.synchronizer.changeConversation(conversationId, () =>
      updateChatSettings(this.http, conversationId, update),
    );
  }

  /** Resolves with the id of the direct conversation with `peerId`. A cached one needs no request. */
  async ensureDirectConversation(peerId: string): Promise<string> {
    const conversations = Object.values(this.store.getState().conversations);
    const cachedConversation = conversations.find(({ peer }) => peer?.id === peerId);
    if (cachedConversation) return cachedConversation.id;
    const detail = await createConversation(this.http, { type: 'direct', memberIds: [peerId] });
    this.synchronizer.addConversation(detail);
    return detail.id;
  }

  /** A draft without text and without a reply is removed. */
  setDraft(conversationId: string, draft: Draft | null): void {
    const { drafts } = this.store.getState();
    const { text = '', replyToId = null } = draft ?? {};
    const isEmpty = text === '' && replyToId === null;
    const value = isEmpty ? undefined : reuseIfEqual(drafts[conversationId], { text, replyToId });
    this.store.setState({ drafts: withEntry(drafts, conversationId, value) });
  }
}
