import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CatalogFilter, ShelfName } from './shelves';

export const PAYWALL_REASONS = [
  'upgrade',
  'translationLimit',
  'grammarLimit',
  'aiSubtitles',
  'aiTranslation',
] as const;

export type PaywallReason = (typeof PAYWALL_REASONS)[number];

export type TabParams = {
  Discover: undefined;
  Review: undefined;
  Words: undefined;
  Progress: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Player: { videoId: string; startMs?: number };
  Shelf: { shelf: ShelfName } & CatalogFilter;
  History: undefined;
  KnownWords: undefined;
  ReviewSession: undefined;
  WordDetail: { wordId: string };
  Export: undefined;
  Paywall: { reason: PaywallReason };
  SignIn: undefined;
  TargetLanguageSettings: undefined;
  NativeLanguageSettings: undefined;
  InterfaceLanguageSettings: undefined;
  LevelSettings: undefined;
  SubtitleSettings: undefined;
  ReviewSettings: undefined;
  Subscription: undefined;
  DeleteData: undefined;
  About: undefined;
  Licences: undefined;
};

export type OnboardingParams = {
  Welcome: undefined;
  InterfaceLanguage: undefined;
  TargetLanguage: undefined;
  NativeLanguage: undefined;
  Level: undefined;
  Account: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export type OnboardingScreenProps<Name extends keyof OnboardingParams> = NativeStackScreenProps<
  OnboardingParams,
  Name
>;

// Types the result of useNavigation().
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParams {}
  }
}
