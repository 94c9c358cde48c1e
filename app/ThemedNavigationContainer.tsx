import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
} from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { useTheme } from '@/src/theme';

type Props<Params extends object> = { linking: LinkingOptions<Params>; children: ReactNode };

export function ThemedNavigationContainer<Params extends object>({
  linking,
  children,
}: Props<Params>) {
  const { scheme, colors, direction } = useTheme();
  const baseTheme = scheme === 'light' ? DefaultTheme : DarkTheme;
  const { background, card, text, divider: border, accentText: primary } = colors;

  return (
    <NavigationContainer
      linking={linking}
      direction={direction}
      theme={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background, card, text, border, primary },
      }}
      documentTitle={{ formatter: () => 'Couplet' }}
      onReady={hideSplashScreen}
    >
      <StatusBar style="auto" />
      {children}
    </NavigationContainer>
  );
}
