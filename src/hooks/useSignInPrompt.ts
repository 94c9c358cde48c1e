import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useSession } from '@/src/services/session/sessionStore';

/** Opens the sign-in screen once when the session expires. The user can close it and study offline. */
export function useSignInPrompt(): void {
  const navigation = useNavigation();
  const isExpired = useSession((session) => session.status === 'expired');

  useEffect(() => {
    if (isExpired) navigation.navigate('SignIn');
  }, [isExpired, navigation]);
}
