import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  ConfirmDialog,
  Divider,
  ErrorText,
  NavigationHeader,
  Screen,
  TextField,
} from '@/src/components/ui';
import { useLearnerStore, type WordDetail } from '@/src/data/learner';
import { useSettings } from '@/src/storage/settingsStore';
import { spacing } from '@/src/theme';

import {
  createWordFormSchema,
  getWordFormValues,
  saveWordForm,
  type WordFormValues,
} from './wordForm';

export type WordFieldName = 'note' | `contexts.${number}.${'meaning' | 'sentence'}`;

export type EditRequest = { word: WordDetail; focusedField?: WordFieldName };

type FieldProps = { label: string; lang?: string; placeholder?: string; multiline?: boolean };

export function WordEditor({ word, focusedField, onClose }: EditRequest & { onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useLearnerStore();
  const nativeLang = useSettings((settings) => settings.nativeLang);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createWordFormSchema(t)),
    defaultValues: getWordFormValues(word),
  });
  const { isDirty } = formState;
  // What the learner was about to do when asked whether to discard their changes.
  const [pendingExit, setPendingExit] = useState<{ run: () => void } | null>(null);

  const saving = useMutation({
    mutationFn: (values: WordFormValues) => saveWordForm(store, word, values),
    onSuccess: onClose,
  });

  usePreventRemove(isDirty, ({ data }) =>
    setPendingExit({ run: () => navigation.dispatch(data.action) }),
  );

  function discardChanges() {
    setPendingExit(null);
    pendingExit?.run();
  }

  function renderField(name: WordFieldName, fieldProps: FieldProps) {
    return (
      <Controller
        control={control}
        name={name}
        render={({ field, fieldState }) => (
          <TextField
            {...fieldProps}
            ref={field.ref}
            autoFocus={name === focusedField}
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
          />
        )}
      />
    );
  }

  return (
    <Screen
      header={
        <NavigationHeader
          title={word.lemma}
          titleLang={word.language}
          backIcon="close"
          onBack={() => (isDirty ? setPendingExit({ run: onClose }) : onClose())}
        />
      }
      footer={
        <>
          {saving.isError && <ErrorText message={t('words.edit.failed')} />}
          <Button
            label={t('common.save')}
            isLoading={saving.isPending}
            onPress={handleSubmit((values) => saving.mutate(values))}
          />
        </>
      }
    >
      {word.contexts.map(({ id }, index) => (
        <View key={id} style={styles.context}>
          {renderField(`contexts.${index}.meaning`, {
            label: t('words.edit.meaning'),
            lang: nativeLang,
          })}
          {renderField(`contexts.${index}.sentence`, {
            label: t('words.edit.sentence'),
            lang: word.language,
            multiline: true,
          })}
          <Divider style={styles.divider} />
        </View>
      ))}
      {renderField('note', {
        label: t('words.edit.note'),
        placeholder: t('words.edit.notePlaceholder'),
        multiline: true,
      })}
      <ConfirmDialog
        isDestructive
        isVisible={pendingExit !== null}
        title={t('words.edit.discardTitle')}
        message={t('words.edit.discardMessage')}
        confirmLabel={t('words.edit.discard')}
        cancelLabel={t('words.edit.keepEditing')}
        onConfirm={discardChanges}
        onCancel={() => setPendingExit(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  context: { gap: spacing.md },
  divider: { marginTop: spacing.sm },
});
