import { Image } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useDataSaving } from '@/hooks/media/useDataSaving';
import { useAccountScope } from '@/hooks/useAccountScope';

import { useStickerPacks } from './useStickerPacks';

export const RECENT_TAB_ID = 'recent';

export function useStickerTray() {
  const { apiUrl, stickers } = useAccountScope();
  const { canPrefetch } = useDataSaving();
  const { packs, ...loadState } = useStickerPacks();
  const recentStickerIds = useStore(stickers.store, (state) => state.recentStickerIds);
  const [requestedTabId, selectTab] = useState(RECENT_TAB_ID);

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

  const requestedPack = ownedPacks.find((pack) => pack.id === requestedTabId);
  const selectedPack = requestedPack ?? (recentStickers.length > 0 ? undefined : ownedPacks[0]);
  return {
    ...loadState,
    ownedPacks,
    hasRecentStickers: recentStickers.length > 0,
    /** Undefined while the recent stickers are shown. */
    selectedPack,
    visibleStickers: selectedPack?.stickers ?? recentStickers,
    selectTab,
  };
}
