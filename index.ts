import { createProductionServices } from '@/app/productionServices';
import { registerApp } from '@/app/registerApp';
import { startCrashReports } from '@/src/services/crashReports';

startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);

const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiBaseUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set to the address of the server at build time.');
}

registerApp(createProductionServices(apiBaseUrl));
