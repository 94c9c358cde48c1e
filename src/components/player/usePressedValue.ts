import { useEffect, useState } from 'react';

/** `onPress` follows `onPressOut`, and needs the pressed element to be mounted still. */
const RELEASE_DELAY_MS = 150;

/** Returns `value`, or the value at the start of a press for as long as that press lasts. */
export function usePressedValue<Value>(value: Value) {
  const [press, setPress] = useState<{ value: Value; isReleased: boolean } | null>(null);

  useEffect(() => {
    if (!press?.isReleased) return;
    const timer = setTimeout(() => setPress(null), RELEASE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [press]);

  const heldValue = press === null ? value : press.value;
  return {
    value: heldValue,
    onPressIn: () => setPress({ value: heldValue, isReleased: false }),
    onPressOut: () => setPress((current) => current && { ...current, isReleased: true }),
  };
}
