import type { Billing } from './billing';

/** The adapter of a build without a store integration: the paywall reports that it sells nothing. */
export const unavailableBilling: Billing = {
  getPlans: () => Promise.resolve([]),
  purchase: (planId) => Promise.reject(new Error(`No store adapter can purchase planId=${planId}`)),
  restore: () => Promise.resolve(null),
  getEntitlement: () => Promise.resolve(null),
};
