import { useTranslation } from 'react-i18next';

import { useSettings } from '@/src/storage/settingsStore';

import { createFormatters } from './formatters';

export function useFormatters() {
  const { t } = useTranslation();
  const interfaceLang = useSettings((settings) => settings.interfaceLang);
  return createFormatters(t, interfaceLang);
}
