import { createStore, type StoreApi } from 'zustand';

import { type ChatEngine, type ChatEngineOptions, startChatEngine } from '@/sync/chatEngine';
import { type ChatState, INITIAL_CHAT_STATE } from '@/sync/chatState';

import type { AccountCore } from './accountCore';

export interface Chats extends ChatEngine {
  store: StoreApi<ChatState>;
}

export async function openChats(
  core: AccountCore,
  options: Pick<ChatEngineOptions, 'uploader' | 'shouldPrefetch'>,
): Promise<Chats> {
  const store = createStore(() => INITIAL_CHAT_STATE);
  const engine = await startChatEngine({ ...core, ...options, store });
  core.addCleanup(engine.stop);
  return { ...engine, store };
}
