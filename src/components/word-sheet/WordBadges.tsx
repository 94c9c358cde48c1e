import { useTranslation } from 'react-i18next';

import { Badge } from '@/src/components/ui';
import { useLemmaSets } from '@/src/data/learner';
import type { Token } from '@/src/data/tracks';
import type { TargetLanguage } from '@/src/utils/languages';
import { formatLevel } from '@/src/utils/levels';

type Props = { token: Token; lang: TargetLanguage };

/** The word's level, and whether it is marked as known. */
export function WordBadges({ token, lang }: Props) {
  const { t } = useTranslation();
  const isKnown = useLemmaSets(lang).known.has(token.lemma);
  const level = token.level ? formatLevel(lang, token.level) : null;

  return (
    <>
      {level !== null && (
        <Badge label={token.isLevelEstimated ? t('wordSheet.estimatedLevel', { level }) : level} />
      )}
      {isKnown && <Badge tone="success" label={t('wordSheet.known')} />}
    </>
  );
}
