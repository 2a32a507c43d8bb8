import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { getLoadState, type LoadState } from '@/hooks/loadState';
import { useAccountScope } from '@/hooks/useAccountScope';
import { fetchStickerPacks, type StickerPack } from '@/services/stickers';
import { STICKER_PACKS_QUERY_KEY } from '@/store/stickers';

/** The whole catalogue. A pack whose receipt waits on this device counts as processing. */
export function useStickerPacks(): LoadState & { packs: StickerPack[]; isFetching: boolean } {
  const { http, stickers } = useAccountScope();
  const unsentReceipts = useStore(stickers.store, (state) => state.unsentReceipts);
  const query = useQuery({
    queryKey: STICKER_PACKS_QUERY_KEY,
    queryFn: () => fetchStickerPacks(http),
  });

  const packs = useMemo(
    () =>
      (query.data ?? []).map((pack): StickerPack => {
        const hasReceipt = unsentReceipts.some(({ productId }) => productId === pack.productId);
        return hasReceipt && pack.ownership === 'none'
          ? { ...pack, ownership: 'processing' }
          : pack;
      }),
    [query.data, unsentReceipts],
  );
  return { ...getLoadState(query), packs, isFetching: query.isFetching };
}
