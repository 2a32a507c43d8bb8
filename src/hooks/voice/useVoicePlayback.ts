import { useStore } from 'zustand';

import { useAccountScope } from '@/hooks/useAccountScope';

export function useVoicePlayback(noteId: string) {
  const { player } = useAccountScope().voice;
  const isActive = useStore(player.store, (state) => state.activeNoteId === noteId);
  const isPlaying = useStore(player.store, (state) => isActive && state.isPlaying);
  const positionSeconds = useStore(player.store, (state) => state.positions[noteId] ?? 0);
  const rate = useStore(player.store, (state) => state.rate);
  return { player, isActive, isPlaying, positionSeconds, rate };
}
