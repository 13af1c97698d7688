import { CANNED_PROOF, type Purchase, type Receipt } from '@/types/contract';

import type { Settings } from '../settings';

/** Where an adapter for a real store goes. */
export interface ReceiptVerifier {
  /**
   * Resolves to the purchase as the store states it, or to null if the store does not know it.
   * Rejects when the store cannot be asked, so that the app tries again later.
   */
  verify(receipt: Receipt): Promise<Purchase | null>;
  /** Set only while no real store is connected. */
  isCannedOnly?: true;
}

export function chooseVerifier({ DEMO }: Settings): ReceiptVerifier {
  return {
    verify: async ({ proof, ...purchase }) => (DEMO && proof === CANNED_PROOF ? purchase : null),
    isCannedOnly: true,
  };
}
