import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccountScope } from '@/hooks/useAccountScope';
import { ApiError } from '@/services/http';
import { STICKER_PACKS_QUERY_KEY } from '@/store/stickers';
import { showToast } from '@/store/toast';

export function useRestorePurchases() {
  const { t } = useTranslation();
  const { adapters, queryClient, stickers } = useAccountScope();

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const receipts = await adapters.billing.restore().catch(() => {
        throw new ApiError('restore_failed');
      });
      // One refused receipt must not stop the others.
      const results = await Promise.allSettled(receipts.map(stickers.submitReceipt));
      await queryClient.invalidateQueries({ queryKey: STICKER_PACKS_QUERY_KEY });

      const states = results.map((result) => result.status === 'fulfilled' && result.value);
      const refusal = results.find((result) => result.status === 'rejected');
      if (states.includes('unsent')) showToast(t('stickers.restoreResults.unsent'));
      else if (states.includes('verified')) showToast(t('stickers.restoreResults.verified'));
      else if (states.includes('pending')) showToast(t('stickers.restoreResults.pending'));
      else if (refusal) throw refusal.reason;
      else showToast(t('stickers.restoreResults.none'));
    },
  });
  return { isRestoring: isPending, restorePurchases: () => mutate() };
}
