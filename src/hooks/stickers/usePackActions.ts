import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccountScope } from '@/hooks/useAccountScope';
import { ApiError } from '@/services/http';
import { addStickerPack, removeStickerPack, type StickerPack } from '@/services/stickers';
import { STICKER_PACKS_QUERY_KEY } from '@/store/stickers';
import { showToast } from '@/store/toast';
import { triggerHaptic } from '@/utils/haptics';

export function usePackActions({ id, title, productId }: StickerPack) {
  const { t } = useTranslation();
  const { adapters, http, queryClient, stickers } = useAccountScope();

  const ownershipChange = useMutation({
    mutationFn: (sendRequest: typeof addStickerPack) => sendRequest(http, id),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: STICKER_PACKS_QUERY_KEY }),
  });
  const purchase = useMutation({
    async mutationFn(premiumProductId: string) {
      const receipt = await adapters.billing.buy(premiumProductId).catch(() => {
        throw new ApiError('purchase_failed');
      });
      if (!receipt) return;
      const state = await stickers.submitReceipt(receipt);
      if (state === 'verified') triggerHaptic('success');
      showToast(t(`stickers.purchaseResults.${state}`, { title }));
    },
  });

  return {
    isPending: ownershipChange.isPending || purchase.isPending,
    /** Adds a free pack, or buys a premium one. */
    acquirePack: () =>
      productId ? purchase.mutate(productId) : ownershipChange.mutate(addStickerPack),
    removePack: () => ownershipChange.mutate(removeStickerPack),
  };
}
