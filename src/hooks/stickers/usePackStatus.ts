import { useAccountScope } from '@/hooks/useAccountScope';
import type { StickerPack } from '@/services/stickers';

type PackStatus = 'get' | 'buy' | 'unavailable' | 'processing' | 'added';

export function usePackStatus({ ownership, premium }: StickerPack): PackStatus {
  const { billing } = useAccountScope().adapters;
  if (ownership === 'owned') return 'added';
  if (ownership === 'processing') return 'processing';
  if (!premium) return 'get';
  return billing.isAvailable ? 'buy' : 'unavailable';
}
