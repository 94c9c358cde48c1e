import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog, showToast } from '@/src/components/ui';
import { useDeleteWord, type WordDetail } from '@/src/data/learner';

export function DeleteWordButton({ word }: { word: WordDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletion = useDeleteWord();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteWord() {
    setIsConfirming(false);
    // The callbacks of `mutate` would be dropped, since the deletion unmounts this button.
    deletion.mutateAsync(word.id).then(
      () => navigation.goBack(),
      () => showToast(t('words.delete.failed')),
    );
  }

  return (
    <>
      <Button
        variant="destructive"
        icon="trash-outline"
        label={t('words.delete.action')}
        isLoading={deletion.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title={t('words.delete.title', { word: word.lemma })}
        message={t('words.delete.message')}
        confirmLabel={t('common.delete')}
        onConfirm={deleteWord}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
