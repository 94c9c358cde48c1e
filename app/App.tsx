import { ErrorBoundary } from 'react-error-boundary';

import { FailureScreen } from '@/src/components/failures/FailureScreen';
import { LearnerProvider } from '@/src/data/learner/LearnerProvider';
import { useServices, type Services } from '@/src/services/services';
import { useSession } from '@/src/services/session/sessionStore';

import { AppProviders } from './AppProviders';
import { MainNavigator } from './MainNavigator';
import { OnboardingNavigator } from './OnboardingNavigator';
import { QueryProvider } from './QueryProvider';
import { useStartup } from './useStartup';

function SessionSwitch() {
  const isReady = useStartup(useServices());
  const userId = useSession((session) => session.user?.id);

  if (!isReady) return null;
  if (userId === undefined) {
    return (
      <QueryProvider key="signedOut">
        <OnboardingNavigator />
      </QueryProvider>
    );
  }
  return (
    <QueryProvider key={userId}>
      <LearnerProvider
        userId={userId}
        renderError={(error, retry) => <FailureScreen error={error} onRetry={retry} />}
      >
        <MainNavigator />
      </LearnerProvider>
    </QueryProvider>
  );
}

export function App({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ErrorBoundary
        fallbackRender={({ error, resetErrorBoundary }) => (
          <FailureScreen error={error} onRetry={resetErrorBoundary} />
        )}
      >
        <SessionSwitch />
      </ErrorBoundary>
    </AppProviders>
  );
}
