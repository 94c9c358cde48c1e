import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { HistoryScreen } from '@/src/components/discover/HistoryScreen';
import { ShelfScreen } from '@/src/components/discover/ShelfScreen';
import { KnownWordsScreen } from '@/src/components/known-words/KnownWordsScreen';
import { PlayerScreen } from '@/src/components/player/PlayerScreen';
import { ReviewSessionScreen } from '@/src/components/review/ReviewSessionScreen';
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
      <BackgroundTasks />
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Shelf" component={ShelfScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="KnownWords" component={KnownWordsScreen} />
        <Stack.Screen name="WordDetail" component={WordDetailScreen} />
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
        </Stack.Group>
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
