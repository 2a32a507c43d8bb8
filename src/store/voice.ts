import { createStore, type StoreApi } from 'zustand';

import type { Attachment } from '@/services/media';
import type { ChatCache } from '@/sync/chatCache';
import { isTombstone } from '@/sync/thread';

import type { AccountCore } from './accountCore';
import { VoicePlayer } from './voicePlayer';

const STORAGE_KEY = 'voiceDrafts';

/** Stopped recordings that wait for Send or Discard, by conversation id. */
export type VoiceDrafts = Record<string, Attachment | undefined>;

export interface Voice {
  player: VoicePlayer;
  recording: StoreApi<{ isActive: boolean }>;
  drafts: StoreApi<VoiceDrafts>;
  setDraft: (conversationId: string, attachment: Attachment | undefined) => Promise<void>;
}

export async function openVoice(core: AccountCore, chatCache: ChatCache): Promise<Voice> {
  const player = new VoicePlayer();
  const recording = createStore(() => ({ isActive: false }));
  const storedDrafts = await core.storage.readValue<VoiceDrafts>(STORAGE_KEY);
  const drafts = createStore<VoiceDrafts>(() => storedDrafts ?? {});

  async function setDraft(conversationId: string, attachment?: Attachment): Promise<void> {
    drafts.setState({ [conversationId]: attachment });
    // If the write fails, the draft is still usable until the app closes.
    await core.storage.writeValue(STORAGE_KEY, drafts.getState()).catch(() => {});
  }

  core.addCleanup(() => player.stopPlayback());
  core.addCleanup(
    chatCache.subscribeToMessages((message) => {
      if (isTombstone(message)) player.stopPlayback(message.id);
    }),
  );
  return { player, recording, drafts, setDraft };
}
