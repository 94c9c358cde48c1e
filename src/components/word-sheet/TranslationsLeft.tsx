import { useTranslation } from 'react-i18next';

import { AppText } from '@/src/components/ui';
import { useAccount } from '@/src/data/account';

/** Renders nothing for an account with unlimited translations. */
export function TranslationsLeft() {
  const { t } = useTranslation();
  const quota = useAccount().data?.quotas.translations;
  if (quota === undefined || quota.limit === null) return null;

  const { limit, used } = quota;
  return (
    <AppText
      variant="caption"
      weight={400}
      color="textSecondary"
      maxFontSizeMultiplier={1.3}
      isCentered
    >
      {t('wordSheet.translationsLeft', { count: Math.max(0, limit - used), limit })}
    </AppText>
  );
}
