import { getCalendars } from 'expo-localization';

import { getLevelThreshold, type Settings } from '@/src/storage/settingsSchema';
import { getLevelFramework } from '@/src/utils/levels';

import type { Schemas } from './apiClient';

type Profile = Schemas['Profile'];

export function getDeviceTimeZone(): string {
  return getCalendars()[0]?.timeZone ?? 'UTC';
}

export function convertSettingsToProfile(settings: Settings): Profile {
  const { interfaceLang, targetLang, nativeLang } = settings;
  const levelThreshold = getLevelThreshold(settings, targetLang);
  return {
    interfaceLang,
    targetLang,
    nativeLang,
    levelFramework: levelThreshold === null ? 'none' : getLevelFramework(targetLang),
    levelThreshold,
    timeZone: getDeviceTimeZone(),
  };
}

export function convertProfileToSettings(profile: Profile): Partial<Settings> {
  const { targetLang, nativeLang, levelFramework, levelThreshold } = profile;
  return {
    targetLang,
    nativeLang,
    isLevelFrameworkEnabled: levelFramework !== 'none',
    levelThresholds: levelThreshold === null ? {} : { [targetLang]: levelThreshold },
  };
}
