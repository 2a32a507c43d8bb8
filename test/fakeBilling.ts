import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Billing, StoreProduct, StoreReceipt } from '@/adapters/billing';

const PENDING_PAYMENT_MS = 60_000;

export type PaymentOutcome = 'paid' | 'pending' | 'cancelled' | 'failed';

interface FakeBillingOptions {
  /** Stands in for the store's payment sheet. */
  requestPayment?: (productId: string) => Promise<PaymentOutcome>;
  /** Two fakes with the same account and AsyncStorage are two devices of one store account. */
  storeAccount?: string;
  products?: StoreProduct[];
}

/** Returns canned receipts, which only the dev server accepts (server/dev/canned_receipts.py). */
export function createFakeBilling({
  requestPayment = async () => 'paid',
  storeAccount = createNonce(),
  products = [],
}: FakeBillingOptions = {}): Billing {
  const storageKey = `fake-store.${storeAccount}`;

  async function readReceipts(): Promise<StoreReceipt[]> {
    return JSON.parse((await AsyncStorage.getItem(storageKey)) ?? '[]');
  }

  async function buy(productId: string): Promise<StoreReceipt | null> {
    const outcome = await requestPayment(productId);
    if (outcome === 'cancelled') return null;
    if (outcome === 'failed') throw new Error(`The payment for productId=${productId} is declined`);

    const paidAt = outcome === 'pending' ? Date.now() + PENDING_PAYMENT_MS : 0;
    const receipt: StoreReceipt = {
      store: 'appStore',
      productId,
      receipt: `canned:${productId}:${createNonce()}:${paidAt}`,
    };
    await AsyncStorage.setItem(storageKey, JSON.stringify([...(await readReceipts()), receipt]));
    return receipt;
  }

  return { isAvailable: true, listProducts: async () => products, buy, restore: readReceipts };
}

function createNonce(): string {
  return Math.random().toString(36).slice(2);
}
