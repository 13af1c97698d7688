import type { ProductId, Receipt } from '@/types/contract';

export interface Product {
  id: ProductId;
  /** As the store words it, or null where no money changes hands. */
  price: string | null;
}

/** `targetId` is what `buy` was given, which the store keeps with the transaction. */
export type StoreTransaction = Omit<Receipt, 'target'> & { targetId?: string };

/** What an adapter for an app store provides. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /** Resolves to null if the user cancels. */
  buy(productId: ProductId, targetId?: string): Promise<StoreTransaction | null>;
  /** Every transaction of this store account, from any install. */
  restore(): Promise<StoreTransaction[]>;
}

/** The store is sure that nothing was sold. After any other error, something may have been. */
export class BillingError extends Error {
  constructor(readonly kind: 'unavailable' | 'declined') {
    super(kind);
    this.name = 'BillingError';
  }
}
