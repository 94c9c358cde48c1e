import { useNavigation } from '@react-navigation/native';

import type { PaywallReason } from '@/src/utils/routes';

// Kept here because route parameters must be serializable.
let interruptedAction: (() => void) | undefined;

/** Returns the action that the open paywall interrupted, and forgets it. */
export function takeInterruptedAction(): (() => void) | undefined {
  const action = interruptedAction;
  interruptedAction = undefined;
  return action;
}

function setInterruptedAction(action: (() => void) | undefined): void {
  interruptedAction = action;
}

/** Returns a function that opens the paywall; `onUnlock` runs after a purchase or a restore. */
export function usePaywall(): (reason: PaywallReason, onUnlock?: () => void) => void {
  const navigation = useNavigation();
  return (reason, onUnlock) => {
    setInterruptedAction(onUnlock);
    navigation.navigate('Paywall', { reason });
  };
}
