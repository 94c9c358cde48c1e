import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DiscoverScreen } from '@/src/components/discover/DiscoverScreen';
import { ProgressScreen } from '@/src/components/progress/ProgressScreen';
import { ReviewScreen } from '@/src/components/review/ReviewScreen';
import { SettingsScreen } from '@/src/components/settings/SettingsScreen';
import { AppText, Icon } from '@/src/components/ui';
import { WordListScreen } from '@/src/components/words/WordListScreen';
import { useReviewQueue } from '@/src/data/learner';
import { useSignInPrompt } from '@/src/hooks/useSignInPrompt';
import { useTheme } from '@/src/theme';
import type { TabParams } from '@/src/utils/routes';

const TAB_BAR_HEIGHT = 58;
const MAX_BADGE_COUNT = 99;

const TABS = {
  Discover: { icon: 'compass', labelKey: 'common.tabs.discover' },
  Review: { icon: 'albums', labelKey: 'common.tabs.review' },
  Words: { icon: 'bookmarks', labelKey: 'common.tabs.words' },
  Progress: { icon: 'stats-chart', labelKey: 'common.tabs.progress' },
  Settings: { icon: 'settings', labelKey: 'common.tabs.settings' },
} as const;

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors, getFont } = useTheme();
  const insets = useSafeAreaInsets();
  const dueCount = useReviewQueue().data?.dueCount ?? 0;
  useSignInPrompt();

  const dueOptions = {
    tabBarBadge: dueCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : dueCount,
    tabBarAccessibilityLabel: t('common.tabs.reviewWithDue', { count: dueCount }),
  };

  return (
    <Tab.Navigator
      screenOptions={({ route }) => {
        const { icon, labelKey } = TABS[route.name];
        return {
          headerShown: false,
          tabBarAccessibilityLabel: t(labelKey),
          tabBarLabelPosition: 'below-icon',
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
          tabBarBadgeStyle: [
            styles.badge,
            getFont(700, 'en'),
            { backgroundColor: colors.accent, color: colors.onAccent },
          ],
          tabBarIcon: ({ focused }) => (
            <Icon
              name={focused ? icon : `${icon}-outline`}
              size={24}
              color={focused ? 'accentText' : 'textSecondary'}
            />
          ),
          tabBarLabel: ({ focused }) => (
            <AppText
              variant="caption"
              weight={600}
              color={focused ? 'accentText' : 'textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              allowFontScaling={false}
              style={styles.label}
            >
              {t(labelKey)}
            </AppText>
          ),
        };
      }}
    >
      <Tab.Screen name="Discover" component={DiscoverScreen} />
      <Tab.Screen name="Review" component={ReviewScreen} options={dueCount > 0 ? dueOptions : {}} />
      <Tab.Screen name="Words" component={WordListScreen} />
      <Tab.Screen name="Progress" component={ProgressScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 11, marginHorizontal: -4, maxWidth: '120%' },
  badge: { fontSize: 11, end: -8 },
});
