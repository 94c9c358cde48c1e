import { useMutation } from '@tanstack/react-query';

import { useSubmitPurchase } from '@/src/data/purchases';
import type { StorePurchase } from '@/src/services/billing/billing';
import { useServices } from '@/src/services/services';

export type CheckoutOutcome =
  'purchased' | 'restored' | 'cancelled' | 'pending' | 'nothingToRestore';

type CheckoutRequest = { kind: 'purchase'; planId: string } | { kind: 'restore' };

/** Buys or restores at the store, then has the server verify the receipt. */
export function useCheckout() {
  const { billing } = useServices();
  const submitPurchase = useSubmitPurchase();

  async function isActive(purchase: StorePurchase): Promise<boolean> {
    return (await submitPurchase(purchase)).tier !== 'free';
  }

  return useMutation({
    async mutationFn(request: CheckoutRequest): Promise<CheckoutOutcome> {
      if (request.kind === 'restore') {
        const purchase = await billing.restore();
        return purchase && (await isActive(purchase)) ? 'restored' : 'nothingToRestore';
      }
      const result = await billing.purchase(request.planId);
      if (result.status !== 'purchased') return result.status;
      return (await isActive(result)) ? 'purchased' : 'pending';
    },
  });
}
