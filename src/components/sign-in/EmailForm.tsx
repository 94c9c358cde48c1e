import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, OfflineBanner, PageHeading, Screen, TextField } from '@/src/components/ui';
import { getErrorMessage, hasErrorCode, isConnectionError } from '@/src/data/apiError';
import { useRequestCode } from '@/src/data/signIn';

const formSchema = z.object({
  email: z
    .string()
    .trim()
    .pipe(z.email({ pattern: /^[^\s@]+@[^\s@]+\.[^\s@]+$/ })),
});

type Props = {
  header: ReactNode;
  initialEmail: string;
  isSessionExpired: boolean;
  onCodeSent: (email: string) => void;
};

export function EmailForm({ header, initialEmail, isSessionExpired, onCodeSent }: Props) {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail },
  });
  const { field, fieldState } = useController({ control, name: 'email' });
  const submit = handleSubmit(({ email }) =>
    requestCode.mutate(email, { onSuccess: () => onCodeSent(email) }),
  );

  function getError(): string | undefined {
    if (fieldState.error || hasErrorCode(requestCode.error, 'invalid_request')) {
      return t('onboarding.email.invalid');
    }
    return requestCode.error ? getErrorMessage(requestCode.error, t) : undefined;
  }

  function getButtonLabel(): string {
    if (requestCode.isPaused) return t('onboarding.email.waiting');
    return isConnectionError(requestCode.error) ? t('common.retry') : t('onboarding.email.send');
  }

  const textGroup = isSessionExpired ? 'onboarding.expired' : 'onboarding.email';

  return (
    <Screen
      header={header}
      footer={
        <Button label={getButtonLabel()} isLoading={requestCode.isPending} onPress={submit} />
      }
    >
      <PageHeading title={t(`${textGroup}.title`)} message={t(`${textGroup}.message`)} />
      <TextField
        label={t('onboarding.email.label')}
        lang="en"
        error={getError()}
        value={field.value}
        readOnly={isSessionExpired || requestCode.isPending}
        autoFocus={!isSessionExpired}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        onChangeText={(text) => {
          requestCode.reset();
          field.onChange(text);
        }}
        onSubmitEditing={submit}
      />
      <OfflineBanner message={t('onboarding.email.offline')} />
    </Screen>
  );
}
