import { normalizeEmail, normalizeResetCode, TEXT_LIMITS } from '@domain/text';
import { Redirect, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFieldRules } from '@/hooks/useFieldRules';
import { useToast } from '@/hooks/useToast';
import { toApiError, useResetPasswordMutation, useSignInMutation } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';
import { startSession } from '@/store/session';

import type { PasswordResetValues } from '../components/PasswordResetFlow';
import { ResetStepFrame } from '../components/ResetStepFrame';
import { NEW_PASSWORD_INPUT_PROPS } from '../inputProps';

function isCodeRefusal(error: unknown): boolean {
  return toApiError(error).code === 'invalid_reset_code';
}

export function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const router = useRouter();
  const dispatch = useAppDispatch();
  const rules = useFieldRules();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const form = useFormContext<PasswordResetValues>();
  const [resetPassword, { isLoading, isSuccess, error }] = useResetPasswordMutation();
  const [signIn] = useSignInMutation();
  // After a successful reset the screen stays busy with the sign-in that follows.
  const isBusy = isLoading || isSuccess;

  const code = normalizeResetCode(form.getValues('code'));
  if (!code) return <Redirect href="/forgot-password" />;

  async function signInWithNewPassword(email: string, password: string): Promise<void> {
    const { data: session } = await signIn({ signInInput: { email, password } });
    if (session) await dispatch(startSession(session));
    else router.dismissTo('/sign-in');
    showToast({ message: t('reset.password.saved') });
  }

  async function savePassword(): Promise<void> {
    if (isBusy || !code || !(await form.trigger('password'))) return;
    const { password, ...values } = form.getValues();
    const email = normalizeEmail(values.email);
    const result = await resetPassword({
      resetPasswordInput: { email, code, password },
    });

    if (!result.error) {
      await signInWithNewPassword(email, password);
    } else if (isCodeRefusal(result.error)) {
      // The server checks the code only together with the new password.
      form.setError('code', { message: getErrorMessage(result.error) });
      router.back();
    }
  }

  return (
    <ResetStepFrame
      stepNumber={3}
      icon="lock-closed"
      title={t('reset.password.title')}
      message={t('reset.password.message')}
      actionLabel={t('reset.password.action')}
      isLoading={isBusy}
      error={isCodeRefusal(error) ? undefined : error}
      onSubmit={() => void savePassword()}
    >
      <FormTextField
        {...NEW_PASSWORD_INPUT_PROPS}
        autoFocus
        control={form.control}
        name="password"
        rules={rules.newPassword}
        label={t('reset.password.label')}
        hint={t('passwordHint', { min: TEXT_LIMITS.password.min })}
        onChangeText={() => form.clearErrors('password')}
        onSubmitEditing={() => void savePassword()}
      />
    </ResetStepFrame>
  );
}
