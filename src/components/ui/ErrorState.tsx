import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, hasErrorCode, isConnectionError } from '@/src/data/apiError';
import { useSession } from '@/src/services/session/sessionStore';

import { StateView } from './StateView';

type Props = { error: unknown; onRetry: () => void; isCompact?: boolean };

/** Explains a failed request and offers what fixes it: a retry, or signing in again. */
export function ErrorState({ error, onRetry, isCompact }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSessionExpired = useSession((session) => session.status === 'expired');

  const action =
    isSessionExpired && hasErrorCode(error, 'session_expired', 'unauthorized')
      ? { label: t('common.signIn'), onPress: () => navigation.navigate('SignIn') }
      : { label: t('common.retry'), onPress: () => onRetry() };

  return (
    <StateView
      icon={isConnectionError(error) ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={getErrorMessage(error, t)}
      action={action}
      isCompact={isCompact}
    />
  );
}
