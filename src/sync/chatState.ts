import type { Conversation, Participant } from '@/services/conversations';

import type { OutboxEntry } from './outboxEntry';
import type { ById, StateStore } from './stateStore';
import type { Thread } from './thread';

export interface Draft {
  text: string;
  replyToId?: string | null;
}

/** Each record is keyed by conversation id, except for `uploadProgress`. */
export interface ChatState {
  /** False until the chats list has come from storage or from the server. */
  isListLoaded: boolean;
  listError: Error | null;
  conversations: ById<Conversation>;
  threads: ById<Thread>;
  participants: ById<Participant[]>;
  drafts: ById<Draft>;
  outbox: ById<OutboxEntry[]>;
  /** From 0 to 1, by message id. */
  uploadProgress: ById<number>;
  /** The conversation whose screen has the focus. */
  activeConversationId: string | null;
  /** The server's clock minus this device's. */
  clockOffsetMs: number;
}

export type ChatStore = StateStore<ChatState>;

export const INITIAL_CHAT_STATE: ChatState = {
  isListLoaded: false,
  listError: null,
  conversations: {},
  threads: {},
  participants: {},
  drafts: {},
  outbox: {},
  uploadProgress: {},
  activeConversationId: null,
  clockOffsetMs: 0,
};
