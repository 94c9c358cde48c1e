import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { View } from 'react-native';

import { AppProviders } from '@/app/AppProviders';
import { mainLinking } from '@/app/linking';
import { LearnerProvider } from '@/src/data/learner/LearnerProvider';
import { createQueryClient } from '@/src/data/queryClient';
import { startSession } from '@/src/services/session/sessionLifecycle';
import { openLearnerStore, type LearnerStore } from '@/src/storage/learnerStore';
import type { Settings } from '@/src/storage/settingsSchema';

import { SESSION_TOKEN } from '../inMemoryApi/account';
import { createTestServices, type TestServices } from './testServices';

/** A component with any route props. */
type ScreenComponent = ComponentType<never>;

type Options = {
  /** The route parameters of the screen. */
  params?: object;
  settings?: Partial<Settings>;
  /** Pass `createTestServices()` to arrange the API or the clock before the first render. */
  services?: TestServices;
  /** Writes to the learner's database before the first render. */
  seed?: (store: LearnerStore) => Promise<unknown>;
  /** Real screens for other routes, which are empty by default. */
  screens?: Record<string, ScreenComponent>;
};

const Stack = createNativeStackNavigator();
const ROUTE_NAMES = Object.keys(mainLinking.config?.screens ?? {});
const TESTED_ROUTE_NAME = 'TestedScreen';

function EmptyScreen() {
  return null;
}

/** Stores a session for the in-memory API's user, as a sign-in on an earlier launch would. */
export function signIn(services: TestServices, settings: Partial<Settings> = {}): Promise<void> {
  return startSession(
    services,
    { user: services.api.account.user, token: SESSION_TOKEN },
    settings,
  );
}

/** Renders `Screen` above the tabs for a signed-in user, and waits until their database is open. */
export async function renderScreen(Screen: ScreenComponent, options: Options = {}) {
  const { params, settings, seed, services = createTestServices() } = options;
  const screens: Options['screens'] = { ...options.screens, [TESTED_ROUTE_NAME]: Screen };
  const userId = services.api.account.user.id;
  await signIn(services, settings);
  if (seed) await seed(await openLearnerStore(services.learnerStorage, userId, services.clock));

  const navigation = createNavigationContainerRef();
  const queryClient = createQueryClient(Infinity);
  const routes = [{ name: 'Tabs' }, { name: TESTED_ROUTE_NAME, params }];

  render(
    <AppProviders services={services}>
      <QueryClientProvider client={queryClient}>
        <LearnerProvider
          userId={userId}
          renderError={(error) => {
            throw error;
          }}
        >
          <View testID="learner-ready" />
          <NavigationContainer ref={navigation} initialState={{ routes }}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              {[...ROUTE_NAMES, TESTED_ROUTE_NAME].map((name) => (
                <Stack.Screen
                  key={name}
                  name={name}
                  component={(screens[name] ?? EmptyScreen) as ComponentType}
                />
              ))}
            </Stack.Navigator>
          </NavigationContainer>
        </LearnerProvider>
      </QueryClientProvider>
    </AppProviders>,
  );
  await screen.findByTestId('learner-ready');

  return { services, api: services.api, clock: services.clock, queryClient, navigation };
}
