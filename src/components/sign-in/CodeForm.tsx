import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import {
  Button,
  OfflineBanner,
  PageHeading,
  Screen,
  showToast,
  TextField,
} from '@/src/components/ui';
import { getErrorMessage, hasErrorCode, isConnectionError } from '@/src/data/apiError';
import { useRequestCode, useVerifyCode } from '@/src/data/signIn';
import { textVariants } from '@/src/theme';
import { extractDigits } from '@/src/utils/extractDigits';

const CODE_LENGTH = 6;

const formSchema = z.object({ code: z.string().length(CODE_LENGTH) });

type Props = {
  header: ReactNode;
  email: string;
  onChangeEmail?: () => void;
  onSignedIn?: () => void;
};

export function CodeForm({ header, email, onChangeEmail, onSignedIn }: Props) {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const verifyCode = useVerifyCode(email);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '' },
  });
  const { field, fieldState } = useController({ control, name: 'code' });

  const submit = handleSubmit(({ code }) =>
    verifyCode.mutate(code, {
      onSuccess: onSignedIn,
      onError: (error) => hasErrorCode(error, 'wrong_code') && reset(),
    }),
  );

  function changeCode(text: string) {
    if (verifyCode.isPending) return;
    const code = extractDigits(text).slice(0, CODE_LENGTH);
    if (code === field.value) return;
    requestCode.reset();
    field.onChange(code);
    if (code.length === CODE_LENGTH) void submit();
  }

  function resendCode() {
    verifyCode.reset();
    reset();
    requestCode.mutate(email, { onSuccess: () => showToast(t('onboarding.code.resent')) });
  }

  function getError(): string | undefined {
    if (fieldState.error) return t('onboarding.code.invalid');
    const error = requestCode.error ?? verifyCode.error;
    if (hasErrorCode(error, 'wrong_code')) {
      return t('onboarding.code.wrong', { count: error.body.attemptsLeft ?? 0 });
    }
    return error ? getErrorMessage(error, t) : undefined;
  }

  function getButtonLabel(): string {
    if (verifyCode.isPaused) return t('onboarding.email.waiting');
    return isConnectionError(verifyCode.error) ? t('common.retry') : t('common.signIn');
  }

  return (
    <Screen
      header={header}
      footer={<Button label={getButtonLabel()} isLoading={verifyCode.isPending} onPress={submit} />}
    >
      <PageHeading
        title={t('onboarding.code.title')}
        message={t('onboarding.code.message', { email })}
      />
      <TextField
        label={t('onboarding.code.label')}
        lang="en"
        error={getError()}
        value={field.value}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        onChangeText={changeCode}
        onSubmitEditing={submit}
        style={styles.code}
      />
      <OfflineBanner />
      <View style={styles.links}>
        <Button
          variant="text"
          label={t('onboarding.code.resend')}
          isLoading={requestCode.isPending}
          onPress={resendCode}
        />
        {onChangeEmail && (
          <Button variant="text" label={t('onboarding.code.changeEmail')} onPress={onChangeEmail} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: textVariants.title.fontSize, letterSpacing: 10, textAlign: 'center' },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
