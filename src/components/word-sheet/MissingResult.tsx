import { useTranslation } from 'react-i18next';

import { AppText, ErrorState, StateView } from '@/src/components/ui';
import { hasErrorCode, isConnectionError } from '@/src/data/apiError';
import type { Lookup } from '@/src/data/lookups';

import { PremiumOffer } from './PremiumOffer';

/** Explains why a finished lookup has no meaning to show. */
export function MissingResult({ lookup: { result, error, request } }: { lookup: Lookup }) {
  const { t } = useTranslation();

  if (hasErrorCode(error, 'translation_limit_reached')) {
    return (
      <>
        <PremiumOffer
          reason="translationLimit"
          message={t('paywall.reasons.translationLimit', { count: error.body.limit ?? 0 })}
          onUnlock={request}
        />
        <AppText variant="detail" color="textSecondary" isCentered>
          {t('wordSheet.saveWithoutMeaning')}
        </AppText>
      </>
    );
  }
  if (result === undefined || isConnectionError(error)) {
    return <ErrorState isCompact error={error} onRetry={request} />;
  }

  const hasDictionary = result.dictionaryStatus !== 'no_dictionary';
  return (
    <StateView
      isCompact
      icon={hasDictionary ? 'search-outline' : 'book-outline'}
      title={hasDictionary ? t('wordSheet.notFound') : t('wordSheet.noDictionary')}
      message={t('wordSheet.saveWithoutMeaning')}
    />
  );
}
