import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { InterfaceLanguageScreen } from '@/src/components/languages/InterfaceLanguageScreen';
import {
  AccountStep,
  LevelStep,
  NativeLanguageStep,
  TargetLanguageStep,
} from '@/src/components/onboarding/StepScreens';
import { WelcomeScreen } from '@/src/components/onboarding/WelcomeScreen';
import type { OnboardingParams } from '@/src/utils/routes';

import { onboardingLinking } from './linking';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

const Stack = createNativeStackNavigator<OnboardingParams>();

export function OnboardingNavigator() {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <ThemedNavigationContainer linking={onboardingLinking}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="InterfaceLanguage" component={InterfaceLanguageScreen} />
        <Stack.Screen name="TargetLanguage" component={TargetLanguageStep} />
        <Stack.Screen name="NativeLanguage" component={NativeLanguageStep} />
        <Stack.Screen name="Level" component={LevelStep} />
        <Stack.Screen name="Account" component={AccountStep} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
