import type { LinkingOptions } from '@react-navigation/native';

import { PAYWALL_REASONS, type OnboardingParams, type RootStackParams } from '@/src/utils/routes';

const PREFIXES = ['couplet://'];

export const mainLinking: LinkingOptions<RootStackParams> = {
  prefixes: PREFIXES,
  config: {
    // A deep link opens above the tabs, so that going back stays in the app.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Discover: '',
          Review: 'review',
          Words: 'words',
          Progress: 'progress',
          Settings: 'settings',
        },
      },
      Player: {
        path: 'video/:videoId',
        parse: { startMs: (value) => Math.max(0, Number.parseInt(value, 10) || 0) },
      },
      Shelf: 'shelf/:shelf(beginner|intermediate|advanced|recommended)',
      History: 'history',
      KnownWords: 'known-words',
      ReviewSession: 'review/session',
      WordDetail: 'words/:wordId',
      Export: 'export',
      Paywall: `premium/:reason(${PAYWALL_REASONS.join('|')})`,
      TargetLanguageSettings: 'settings/target-language',
      NativeLanguageSettings: 'settings/native-language',
      InterfaceLanguageSettings: 'settings/interface-language',
      LevelSettings: 'settings/level',
      SubtitleSettings: 'settings/subtitles',
      ReviewSettings: 'settings/review',
      Subscription: 'settings/subscription',
      DeleteData: 'settings/delete-data',
      About: 'settings/about',
      Licences: 'settings/licences',
      SignIn: 'sign-in',
    },
  },
};

export const onboardingLinking: LinkingOptions<OnboardingParams> = {
  prefixes: PREFIXES,
  config: { screens: { Welcome: 'welcome' } },
};
