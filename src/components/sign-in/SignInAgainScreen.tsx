import { useNavigation } from '@react-navigation/native';

import { NavigationHeader } from '@/src/components/ui';
import { useSession } from '@/src/services/session/sessionStore';

import { SignInFlow } from './SignInFlow';

export function SignInAgainScreen() {
  const navigation = useNavigation();
  const email = useSession((session) => session.user?.email);
  return (
    <SignInFlow
      header={<NavigationHeader backIcon="close" />}
      fixedEmail={email}
      onSignedIn={() => navigation.goBack()}
    />
  );
}
