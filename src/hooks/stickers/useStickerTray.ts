import { Image } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';

import { useSendMessage } from '@/hooks/conversation/useSendMessage';
import { useDataSaving } from '@/hooks/media/useDataSaving';
import { useAccountScope } from '@/hooks/useAccountScope';
import type { Sticker } from '@/services/stickers';

import { useStickerPacks } from './useStickerPacks';

export const RECENT_TAB_ID = 'recent';

export function useStickerTray(conversationId: string) {
  const { apiUrl, stickers } = useAccountScope();
  const { canPrefetch } = useDataSaving();
  const { packs, ...loadState } = useStickerPacks();
  const sendMessage = useSendMessage(conversationId);
  const [requestedTabId, setRequestedTabId] = useState<string | null>(null);
  // Read when a tab opens, so that sending a sticker does not move it from under the finger.
  const [recentStickerIds, setRecentStickerIds] = useState(
    stickers.store.getState().recentStickerIds,
  );

  const ownedPacks = useMemo(() => packs.filter((pack) => pack.ownership === 'owned'), [packs]);
  const ownedStickers = useMemo(() => ownedPacks.flatMap((pack) => pack.stickers), [ownedPacks]);
  const recentStickers = recentStickerIds.flatMap(
    (stickerId) => ownedStickers.find(({ id }) => id === stickerId) ?? [],
  );

  // Every owned pack can then be sent offline, including those that the user has not opened.
  useEffect(() => {
    const urls = ownedStickers.map((sticker) => apiUrl + sticker.imageUrl);
    if (canPrefetch && urls.length > 0) void Image.prefetch(urls, 'disk');
  }, [apiUrl, canPrefetch, ownedStickers]);

  function selectTab(tabId: string): void {
    setRequestedTabId(tabId);
    setRecentStickerIds(stickers.store.getState().recentStickerIds);
  }

  async function sendSticker(sticker: Sticker): Promise<void> {
    if (await sendMessage({ kind: 'sticker', sticker })) stickers.addRecentSticker(sticker.id);
  }

  const defaultTabId = recentStickers.length > 0 ? RECENT_TAB_ID : ownedPacks[0]?.id;
  const selectedPack = ownedPacks.find((pack) => pack.id === (requestedTabId ?? defaultTabId));
  return {
    ...loadState,
    ownedPacks,
    /** Undefined while the recent stickers are shown. */
    selectedPack,
    visibleStickers: selectedPack?.stickers ?? recentStickers,
    selectTab,
    sendSticker,
  };
}

export type StickerTrayState = ReturnType<typeof useStickerTray>;
