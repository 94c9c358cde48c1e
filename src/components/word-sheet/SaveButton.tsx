import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button, ConfirmDialog, showToast } from '@/src/components/ui';
import {
  useRemoveContext,
  useSaveContext,
  useSavedContext,
  type NewContext,
} from '@/src/data/learner';
import type { Term } from '@/src/data/lookups';

type Props = {
  term: Term;
  newContext: NewContext;
  /** A smaller, quieter button for a list row. */
  isInList?: boolean;
  isCompact?: boolean;
  onSaved?: () => void;
  style?: StyleProp<ViewStyle>;
};

/** Saves this sentence or removes it. Removing a word's last sentence asks for confirmation. */
export function SaveButton({ term, newContext, isInList, isCompact, onSaved, style }: Props) {
  const { t } = useTranslation();
  const { context, contextCount } = useSavedContext(term).data ?? {};
  const saveContext = useSaveContext();
  const removeContext = useRemoveContext();
  const [isConfirming, setIsConfirming] = useState(false);
  const onError = () => showToast(t('wordSheet.saveFailed'));

  function removeSavedContext(): void {
    setIsConfirming(false);
    if (context) removeContext.mutate(context.id, { onError });
  }

  function toggleSaved(): void {
    if (!context) saveContext.mutate(newContext, { onSuccess: onSaved, onError });
    else if (contextCount === 1) setIsConfirming(true);
    else removeSavedContext();
  }

  return (
    <>
      <Button
        label={context ? t('wordSheet.saved') : t('common.save')}
        icon={context ? 'bookmark' : 'bookmark-outline'}
        variant={context || isInList ? 'tinted' : 'primary'}
        isCompact={isCompact || isInList}
        onPress={toggleSaved}
        style={style}
      />
      {isConfirming && (
        <ConfirmDialog
          isVisible
          isDestructive
          isBesideVideo
          title={t('words.delete.title', { word: term.lemma })}
          message={t('words.delete.message')}
          confirmLabel={t('words.delete.action')}
          onConfirm={removeSavedContext}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
