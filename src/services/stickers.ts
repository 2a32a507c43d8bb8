import type { StoreReceipt } from '@/adapters/billing';
import type { Schemas } from '@/types/api';

import { fetchAllPages, type HttpClient } from './http';

export type StickerPack = Schemas['StickerPackResponse'];
export type Sticker = Schemas['MessageSticker'];
export type Purchase = Schemas['PurchaseResponse'];

export function fetchStickerPacks(http: HttpClient): Promise<StickerPack[]> {
  return fetchAllPages(http, '/sticker-packs');
}

export async function addStickerPack(http: HttpClient, packId: string): Promise<void> {
  await http.put(`/sticker-packs/${packId}/added`);
}

export async function removeStickerPack(http: HttpClient, packId: string): Promise<void> {
  await http.delete(`/sticker-packs/${packId}/added`);
}

export async function verifyPurchase(http: HttpClient, receipt: StoreReceipt): Promise<Purchase> {
  return (await http.post<Purchase>('/purchases/verify', receipt)).data;
}
