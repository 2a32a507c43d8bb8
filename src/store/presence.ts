import { createStore, type StoreApi } from 'zustand';

import {
  INITIAL_PRESENCE_STATE,
  type PresenceState,
  PresenceTracker,
} from '@/sync/presenceTracker';

import type { AccountCore } from './accountCore';

export interface PresenceScope {
  store: StoreApi<PresenceState>;
  reportTyping: PresenceTracker['reportTyping'];
}

export function openPresence(core: AccountCore): PresenceScope {
  const store = createStore(() => INITIAL_PRESENCE_STATE);
  const tracker = new PresenceTracker({ ...core, store });
  core.addCleanup(tracker.start());
  return {
    store,
    reportTyping: (conversationId, isTyping) => tracker.reportTyping(conversationId, isTyping),
  };
}
