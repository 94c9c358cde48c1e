import { useTranslation } from 'react-i18next';

import { ErrorState, StateView } from '@/src/components/ui';
import { PremiumOffer } from '@/src/components/word-sheet/PremiumOffer';
import { useIsPremium } from '@/src/data/account';
import { hasErrorCode } from '@/src/data/apiError';
import { useFormatters } from '@/src/i18n/useFormatters';

type Props = { error: unknown; onRetry: () => void };

export function GrammarFailure({ error, onRetry }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isPremium = useIsPremium();

  if (!hasErrorCode(error, 'grammar_limit_reached')) {
    return <ErrorState isCompact error={error} onRetry={onRetry} />;
  }
  if (!isPremium) {
    const message = t('paywall.reasons.grammarLimit');
    return <PremiumOffer reason="grammarLimit" message={message} onUnlock={onRetry} />;
  }

  const { resetsAt } = error.body;
  const date = resetsAt && formatDate(new Date(resetsAt), { month: 'long', day: 'numeric' });
  return (
    <StateView
      isCompact
      icon="calendar-outline"
      title={t('grammar.premiumLimit.title')}
      message={date ? t('grammar.premiumLimit.message', { date }) : undefined}
    />
  );
}
