import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Banner,
  Button,
  ErrorText,
  NavigationHeader,
  PageHeading,
  Screen,
  showToast,
  TextField,
} from '@/src/components/ui';
import { useIsPremium } from '@/src/data/account';
import { getErrorMessage } from '@/src/data/apiError';
import { useDeleteAccount } from '@/src/data/signOut';

function createFormSchema(word: string, lang: string) {
  const normalize = (text: string) => text.trim().normalize('NFKC').toLocaleLowerCase(lang);
  return z.object({
    confirmation: z.string().refine((text) => normalize(text) === normalize(word)),
  });
}

export function DeleteDataScreen() {
  const { t, i18n } = useTranslation();
  const isPremium = useIsPremium();
  const deleteAccount = useDeleteAccount(() => showToast(t('settings.delete.done')));
  const word = t('settings.delete.confirmationWord');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createFormSchema(word, i18n.language)),
    defaultValues: { confirmation: '' },
  });
  const { field, fieldState } = useController({ control, name: 'confirmation' });

  return (
    <Screen
      header={<NavigationHeader title={t('settings.delete.title')} />}
      footer={
        <Button
          variant="destructive"
          icon="trash-outline"
          label={t('settings.delete.confirm')}
          isLoading={deleteAccount.isPending}
          onPress={handleSubmit(() => deleteAccount.mutate())}
        />
      }
    >
      <PageHeading title={t('settings.delete.heading')} message={t('settings.delete.message')} />
      {isPremium && <Banner icon="card-outline" message={t('settings.delete.subscription')} />}
      <TextField
        label={t('settings.delete.label', { word })}
        error={fieldState.error && t('settings.delete.mismatch', { word })}
        value={field.value}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={field.onChange}
      />
      {deleteAccount.error && <ErrorText message={getErrorMessage(deleteAccount.error, t)} />}
    </Screen>
  );
}
