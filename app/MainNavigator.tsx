import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { AboutScreen } from '@/src/components/about/AboutScreen';
import { LicencesScreen } from '@/src/components/about/LicencesScreen';
import { HistoryScreen } from '@/src/components/discover/HistoryScreen';
import { ShelfScreen } from '@/src/components/discover/ShelfScreen';
import { KnownWordsScreen } from '@/src/components/known-words/KnownWordsScreen';
import { InterfaceLanguageScreen } from '@/src/components/languages/InterfaceLanguageScreen';
import { PaywallScreen } from '@/src/components/paywall/PaywallScreen';
import { PlayerScreen } from '@/src/components/player/PlayerScreen';
import { ReviewSessionScreen } from '@/src/components/review/ReviewSessionScreen';
import { DeleteDataScreen } from '@/src/components/settings/DeleteDataScreen';
import {
  LevelSettingsScreen,
  NativeLanguageSettingsScreen,
  TargetLanguageSettingsScreen,
} from '@/src/components/settings/LanguageSettingsScreens';
import { ReviewSettingsScreen } from '@/src/components/settings/ReviewSettingsScreen';
import { SubscriptionScreen } from '@/src/components/settings/SubscriptionScreen';
import { SubtitleSettingsScreen } from '@/src/components/settings/SubtitleSettingsScreen';
import { SignInAgainScreen } from '@/src/components/sign-in/SignInAgainScreen';
import { ExportScreen } from '@/src/components/words/ExportScreen';
import { WordDetailScreen } from '@/src/components/words/WordDetailScreen';
import { motion } from '@/src/theme';
import type { RootStackParams } from '@/src/utils/routes';

import { BackgroundTasks } from './BackgroundTasks';
import { mainLinking } from './linking';
import { TabNavigator } from './TabNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

const Stack = createNativeStackNavigator<RootStackParams>();

export function MainNavigator() {
  const isMotionReduced = useReducedMotion();

  return (
    <ThemedNavigationContainer linking={mainLinking}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Shelf" component={ShelfScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="KnownWords" component={KnownWordsScreen} />
        <Stack.Screen name="WordDetail" component={WordDetailScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="TargetLanguageSettings" component={TargetLanguageSettingsScreen} />
        <Stack.Screen name="NativeLanguageSettings" component={NativeLanguageSettingsScreen} />
        <Stack.Screen name="InterfaceLanguageSettings" component={InterfaceLanguageScreen} />
        <Stack.Screen name="LevelSettings" component={LevelSettingsScreen} />
        <Stack.Screen name="SubtitleSettings" component={SubtitleSettingsScreen} />
        <Stack.Screen name="ReviewSettings" component={ReviewSettingsScreen} />
        <Stack.Screen name="Subscription" component={SubscriptionScreen} />
        <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
        {/* Not native modals, which would cover the toasts. */}
        <Stack.Group
          screenOptions={{
            animation: isMotionReduced ? 'none' : 'slide_from_bottom',
            animationDuration: motion.normalMs,
            gestureEnabled: false,
          }}
        >
          <Stack.Screen name="Player" component={PlayerScreen} />
          <Stack.Screen name="ReviewSession" component={ReviewSessionScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
          <Stack.Screen name="SignIn" component={SignInAgainScreen} />
        </Stack.Group>
      </Stack.Navigator>
      {/* After the navigator, whose effects must run before a launching reminder can navigate. */}
      <BackgroundTasks />
    </ThemedNavigationContainer>
  );
}
