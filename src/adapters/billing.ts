import type { Schemas } from '@/types/api';

export interface StoreProduct {
  productId: string;
  /** In the currency and format of the user's store account. */
  priceLabel: string;
}

/** The proof of one purchase, as `POST /purchases/verify` takes it. */
export type StoreReceipt = Schemas['VerificationRequest'];

/** The app store's billing. Each method rejects when the store reports a failure. */
export interface Billing {
  readonly isAvailable: boolean;
  listProducts(productIds: string[]): Promise<StoreProduct[]>;
  /** Shows the store's payment sheet. Resolves to null if it closes without a receipt. */
  buy(productId: string): Promise<StoreReceipt | null>;
  /** Returns the receipt of every purchase of the device's store account. */
  restore(): Promise<StoreReceipt[]>;
}

/** The billing of a build without a store binding. */
export const unavailableBilling: Billing = {
  isAvailable: false,
  listProducts: async () => [],
  buy: async (productId) => {
    throw new Error(`Cannot buy productId=${productId}: this build has no store binding`);
  },
  restore: async () => [],
};
