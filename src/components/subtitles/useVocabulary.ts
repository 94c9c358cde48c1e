import { useLemmaSets } from '@/src/data/learner/lemmas';
import { getLevelThreshold } from '@/src/storage/settingsSchema';
import { useSettings } from '@/src/storage/settingsStore';
import type { TargetLanguage } from '@/src/utils/languages';

import type { Vocabulary } from './wordStatus';

export function useVocabulary(lang: TargetLanguage): Vocabulary {
  const lemmaSets = useLemmaSets(lang);
  const levelThreshold = useSettings((settings) => getLevelThreshold(settings, lang));
  return { lang, lemmaSets, levelThreshold };
}
