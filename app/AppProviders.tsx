import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppState, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DirectionView, ToastHost } from '@/src/components/ui';
import { i18n } from '@/src/i18n/i18n';
import { ServicesContext, type Services } from '@/src/services/services';
import { ThemeProvider, useTheme } from '@/src/theme';

function RootView({ children }: { children: ReactNode }) {
  const { colors, direction } = useTheme();
  return (
    <DirectionView
      direction={direction}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      {children}
    </DirectionView>
  );
}

type Props = { services: Services; children: ReactNode };

/** The providers that do not depend on who is signed in. */
export function AppProviders({ services, children }: Props) {
  useEffect(() => onlineManager.setEventListener(services.watchConnectivity), [services]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider>
          <GestureHandlerRootView style={styles.fill}>
            <SafeAreaProvider>
              <RootView>{children}</RootView>
              <ToastHost />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ThemeProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
