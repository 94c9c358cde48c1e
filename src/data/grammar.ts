import { useQuery } from '@tanstack/react-query';

import { useSettings } from '@/src/storage/settingsStore';

import { setQuota } from './account';
import { getData } from './apiClient';
import { useApi } from './useApi';

/** Explains the sentence that contains the cue. `data` is the list of its constructions. */
export function useGrammar(trackId: string, cueIndex: number) {
  const api = useApi();
  const nativeLang = useSettings((settings) => settings.nativeLang);
  const body = { trackId, cueIndex, nativeLang };
  return useQuery({
    queryKey: ['grammar', body],
    async queryFn({ client }) {
      const { items, quota } = await getData(api.POST('/grammar', { body }));
      setQuota(client, 'grammar', quota);
      return items;
    },
    staleTime: Infinity,
  });
}
