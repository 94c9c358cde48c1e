import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from './AppText';

/** An inline error that screen readers announce when it appears. */
export function ErrorText({ message }: { message: string }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <AppText role="alert" variant="smallLabel" weight={500} color="danger">
      {message}
    </AppText>
  );
}
