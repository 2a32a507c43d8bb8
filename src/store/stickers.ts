import { createStore, type StoreApi } from 'zustand';

import type { StoreReceipt } from '@/adapters/billing';
import { ApiError } from '@/services/http';
import { verifyPurchase, type Purchase } from '@/services/stickers';

import type { AccountCore } from './accountCore';

export const STICKER_PACKS_QUERY_KEY = ['sticker-packs'];

const STORAGE_KEY = 'stickers';
const MAX_RECENT_STICKER_COUNT = 20;
const RETRY_INTERVAL_MS = 60_000;
const REFUSAL_STATUSES = [404, 409, 422];

export interface StickerState {
  /** Receipts that the server has not answered for. */
  unsentReceipts: StoreReceipt[];
  /** Newest first. */
  recentStickerIds: string[];
}

export interface Stickers {
  store: StoreApi<StickerState>;
  /**
   * Resolves to `unsent` if the server is unreachable, and then keeps `receipt` and retries.
   * Rejects with an ApiError if the server refuses it.
   */
  submitReceipt: (receipt: StoreReceipt) => Promise<Purchase['state'] | 'unsent'>;
  addRecentSticker: (stickerId: string) => void;
}

function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && REFUSAL_STATUSES.includes(error.status ?? 0);
}

export async function openStickers(core: AccountCore): Promise<Stickers> {
  const storedState = await core.storage.readValue<StickerState>(STORAGE_KEY);
  const store = createStore<StickerState>(
    () => storedState ?? { unsentReceipts: [], recentStickerIds: [] },
  );

  async function updateState(changes: Partial<StickerState>): Promise<void> {
    store.setState(changes);
    // A full disk must not stop a verification. Restore recovers a receipt that is not stored.
    await core.storage.writeValue(STORAGE_KEY, store.getState()).catch(() => {});
  }

  function listOtherReceipts({ receipt }: StoreReceipt): StoreReceipt[] {
    return store.getState().unsentReceipts.filter((other) => other.receipt !== receipt);
  }

  function reloadPacks(): Promise<void> {
    return core.queryClient.invalidateQueries({ queryKey: STICKER_PACKS_QUERY_KEY });
  }

  async function submitReceipt(receipt: StoreReceipt): Promise<Purchase['state'] | 'unsent'> {
    await updateState({ unsentReceipts: [...listOtherReceipts(receipt), receipt] });
    try {
      const purchase = await verifyPurchase(core.http, receipt);
      await reloadPacks();
      await updateState({ unsentReceipts: listOtherReceipts(receipt) });
      return purchase.state;
    } catch (error) {
      if (!isRefusal(error)) return 'unsent';
      await updateState({ unsentReceipts: listOtherReceipts(receipt) });
      throw error;
    }
  }

  function retryUnsentReceipts(): void {
    void Promise.allSettled(store.getState().unsentReceipts.map(submitReceipt));
  }

  function addRecentSticker(stickerId: string): void {
    const stickerIds = new Set([stickerId, ...store.getState().recentStickerIds]);
    void updateState({ recentStickerIds: [...stickerIds].slice(0, MAX_RECENT_STICKER_COUNT) });
  }

  const intervalId = setInterval(retryUnsentReceipts, RETRY_INTERVAL_MS);
  core.addCleanup(() => clearInterval(intervalId));
  core.addCleanup(core.realtime.subscribe('sticker-pack:updated', () => void reloadPacks()));
  core.addCleanup(
    core.realtime.subscribeToStatus((status) => {
      if (status === 'connected') retryUnsentReceipts();
    }),
  );
  return { store, submitReceipt, addRecentSticker };
}
