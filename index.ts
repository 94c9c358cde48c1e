import { createProductionServices } from '@/app/productionServices';
import { registerApp } from '@/app/registerApp';

const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiBaseUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set to the address of the server at build time.');
}

registerApp(createProductionServices(apiBaseUrl));
