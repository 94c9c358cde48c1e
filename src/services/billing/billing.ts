export type Plan = {
  id: string;
  period: 'month' | 'year';
  /** The price of one period, in units of `currency` (an ISO 4217 code). */
  price: number;
  currency: string;
  /** 0 if the plan has no trial or the store account has used it. */
  trialDays: number;
};

/** The store's proof of a purchase. Only the server derives a tier from it. */
export type StorePurchase = { receipt: string };

export type PurchaseResult =
  | ({ status: 'purchased' } & StorePurchase)
  | { status: 'cancelled' }
  /** Awaits approval or a delayed payment; `getEntitlement` reports the purchase afterwards. */
  | { status: 'pending' };

/** The app store's side of a subscription. A method rejects when the store reports a failure. */
export type Billing = {
  /** Resolves to no plans when purchases are unavailable. */
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<PurchaseResult>;
  /** Asks the store for the latest purchase, which may prompt for the store account's password. */
  restore(): Promise<StorePurchase | null>;
  /** Returns the latest purchase that the device knows of, without a prompt. */
  getEntitlement(): Promise<StorePurchase | null>;
};
