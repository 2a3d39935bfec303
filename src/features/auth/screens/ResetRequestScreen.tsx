import { normalizeEmail } from '@domain/text';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui';
import { useFieldRules } from '@/hooks/useFieldRules';
import { useRequestPasswordResetMutation } from '@/store/api';

import type { PasswordResetValues } from '../components/PasswordResetFlow';
import { ResetStepFrame } from '../components/ResetStepFrame';
import { EMAIL_INPUT_PROPS } from '../inputProps';

export function ResetRequestScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const router = useRouter();
  const rules = useFieldRules();
  const form = useFormContext<PasswordResetValues>();
  const [requestPasswordReset, { isLoading, error }] = useRequestPasswordResetMutation();

  async function requestCode(): Promise<void> {
    if (isLoading || !(await form.trigger('email'))) return;
    const email = normalizeEmail(form.getValues('email'));
    const result = await requestPasswordReset({ requestPasswordResetInput: { email } });
    if (result.error) return;
    form.setValue('code', '');
    form.clearErrors('code');
    router.navigate('/forgot-password/code');
  }

  return (
    <ResetStepFrame
      stepNumber={1}
      icon="key"
      title={t('reset.request.title')}
      message={t('reset.request.message')}
      actionLabel={t('reset.request.action')}
      isLoading={isLoading}
      error={error}
      onSubmit={() => void requestCode()}
    >
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        autoFocus
        control={form.control}
        name="email"
        rules={rules.email}
        label={t('email')}
        placeholder={t('emailPlaceholder')}
        returnKeyType="send"
        onChangeText={() => form.clearErrors('email')}
        onSubmitEditing={() => void requestCode()}
      />
    </ResetStepFrame>
  );
}
