import { useTranslation } from 'react-i18next';

import { showToast } from '@/src/components/ui';
import { useSetKnownWords } from '@/src/data/learner';
import type { KnownWordsEdit } from '@/src/storage/lemmas';

/** Applies an edit and reports it in a toast that offers the undo. */
export function useEditKnownWords() {
  const { t } = useTranslation();
  const { mutateAsync, isPending } = useSetKnownWords();

  /** Resolves to the lemmas that changed, or to null after a failure. */
  function applyEdit(edit: KnownWordsEdit): Promise<string[] | null> {
    return mutateAsync(edit).catch(() => {
      showToast(t('wordSheet.saveFailed'));
      return null;
    });
  }

  /** Resolves to whether the edit was stored. */
  async function editKnownWords(
    edit: KnownWordsEdit,
    describeChange: (changedCount: number) => string,
  ): Promise<boolean> {
    const lemmas = await applyEdit(edit);
    if (lemmas === null) return false;
    const undo = {
      label: t('common.undo'),
      onPress: () => void applyEdit({ ...edit, lemmas, isKnown: !edit.isKnown }),
    };
    showToast(describeChange(lemmas.length), lemmas.length > 0 ? undo : undefined);
    return true;
  }

  return { editKnownWords, isPending };
}
