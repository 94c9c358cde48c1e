import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, NavigationHeader, Screen, StateView } from '@/src/components/ui';
import { useLemmaSets } from '@/src/data/learner';
import { useSettings } from '@/src/storage/settingsStore';

import { ImportForm } from './ImportForm';
import { KnownWordList } from './KnownWordList';
import { useWordImport } from './useWordImport';

export function KnownWordsScreen() {
  const { t } = useTranslation();
  const language = useSettings((settings) => settings.targetLang);
  const { known } = useLemmaSets(language);
  const [isImporting, setIsImporting] = useState(false);
  // Held here, so that leaving the form keeps what was typed.
  const wordImport = useWordImport(language);
  const closeForm = () => setIsImporting(false);
  usePreventRemove(isImporting, closeForm);

  if (isImporting) {
    return <ImportForm language={language} wordImport={wordImport} onClose={closeForm} />;
  }

  const header = <NavigationHeader title={t('knownWords.title')} />;
  const importAction = { label: t('knownWords.import.title'), onPress: () => setIsImporting(true) };

  if (known.size === 0) {
    return (
      <Screen header={header}>
        <StateView
          icon="checkmark-done-outline"
          title={t('knownWords.empty.title')}
          message={t('knownWords.empty.message')}
          action={importAction}
        />
      </Screen>
    );
  }
  return (
    <Screen isScrollable={false} header={header} footer={<Button {...importAction} />}>
      <KnownWordList language={language} lemmas={known} />
    </Screen>
  );
}
