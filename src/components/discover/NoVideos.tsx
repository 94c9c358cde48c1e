import { useTranslation } from 'react-i18next';

import { StateView } from '@/src/components/ui';

export function NoResults({ onShowAll }: { onShowAll: () => void }) {
  const { t } = useTranslation();
  return (
    <StateView
      icon="search-outline"
      title={t('discover.noResults.title')}
      message={t('discover.noResults.message')}
      action={{ label: t('discover.noResults.action'), onPress: onShowAll }}
    />
  );
}

export function EmptyCatalog({ onPaste }: { onPaste: () => void }) {
  const { t } = useTranslation();
  return (
    <StateView
      icon="film-outline"
      title={t('discover.empty')}
      action={{ label: t('discover.pasteLink'), onPress: onPaste }}
    />
  );
}
