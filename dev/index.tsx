import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createProductionServices } from '@/app/productionServices';
import { registerApp } from '@/app/registerApp';
import { systemClock } from '@/src/utils/clock';

import { registerBillingTriggers } from './billingTriggers';
import { browserServices } from './browserServices';
import { FakeBilling } from './FakeBilling';
import { createDevPlayerPlatform } from './player/devPlayerPlatform';

const isBrowser = Platform.OS === 'web';

/** The dev server runs on the machine that served the bundle. */
function getApiBaseUrl(): string {
  const bundleHost = isBrowser ? window.location.host : Constants.expoConfig?.hostUri;
  const { hostname } = new URL(`http://${bundleHost ?? 'localhost'}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
}

const apiBaseUrl = getApiBaseUrl();
const billing = new FakeBilling(systemClock);
registerBillingTriggers(billing);

registerApp({
  ...createProductionServices(apiBaseUrl),
  ...(isBrowser && browserServices),
  billing,
  reportError: console.error,
  player: createDevPlayerPlatform(apiBaseUrl),
});
