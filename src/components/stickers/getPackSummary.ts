import { i18n } from '@/locales';
import type { StickerPack } from '@/services/stickers';

export function getPackSummary({ premium, stickers }: StickerPack): string {
  const count = stickers.length;
  return i18n.t(premium ? 'stickers.premiumSummary' : 'stickers.freeSummary', { count });
}
