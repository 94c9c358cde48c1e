import { useEffect, useState } from 'react';

import { storeLayoutDirection } from '@/src/i18n/layoutDirection';
import type { Services } from '@/src/services/services';
import { restoreSession } from '@/src/services/session/sessionLifecycle';
import { useSettings } from '@/src/storage/settingsStore';
import { IPA, loadFonts } from '@/src/theme';

type Startup = { status: 'loading' | 'ready' } | { status: 'failed'; error: unknown };

/** Loads the session, the settings and the fonts from the device. Throws if that fails. */
export function useStartup(services: Services): boolean {
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });
  const interfaceLang = useSettings((settings) => settings.interfaceLang);
  const targetLang = useSettings((settings) => settings.targetLang);
  const nativeLang = useSettings((settings) => settings.nativeLang);
  const isReady = startup.status === 'ready';

  useEffect(() => {
    Promise.all([restoreSession(services), loadFonts([])]).then(
      () => setStartup({ status: 'ready' }),
      (error: unknown) => setStartup({ status: 'failed', error }),
    );
  }, [services]);

  // The fonts of other scripts are large, so they load after the first screen and only if in use.
  useEffect(() => {
    if (!isReady) return;
    storeLayoutDirection(interfaceLang);
    void loadFonts([interfaceLang, targetLang, nativeLang, IPA]);
  }, [isReady, interfaceLang, targetLang, nativeLang]);

  if (startup.status === 'failed') throw startup.error;
  return isReady;
}
