import { reloadAppAsync } from 'expo';
import { DevSettings, Platform } from 'react-native';

import type { FakeBilling } from './FakeBilling';

declare global {
  var fakeBilling: FakeBilling;
}

/** Offers FakeBilling's outcomes in the phone's dev menu, and as `fakeBilling` in the console. */
export function registerBillingTriggers(billing: FakeBilling): void {
  globalThis.fakeBilling = billing;
  if (Platform.OS === 'web') return;

  DevSettings.addMenuItem('Fail the next purchase', () => (billing.nextOutcome = 'fail'));
  DevSettings.addMenuItem('Cancel the next purchase', () => (billing.nextOutcome = 'cancel'));
  DevSettings.addMenuItem('Expire the trial or subscription', async () => {
    await billing.expirePurchase();
    // The app submits the store's current receipt when it starts.
    await reloadAppAsync();
  });
}
