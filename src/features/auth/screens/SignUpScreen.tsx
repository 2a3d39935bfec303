import { TEXT_LIMITS } from '@domain/text';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FormTextField, Notice } from '@/components/ui';
import { config } from '@/config';
import { useFieldRules } from '@/hooks/useFieldRules';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useSignUpMutation } from '@/store/api';

import { AuthFrame } from '../components/AuthFrame';
import { AuthSwitch } from '../components/AuthSwitch';
import { EmailField } from '../components/EmailField';
import { useCredentialsForm } from '../hooks/useCredentialsForm';
import { NEW_PASSWORD_INPUT_PROPS } from '../inputProps';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const router = useRouter();
  const rules = useFieldRules();
  const openLink = useOpenLink();
  const { privacyPolicyUrl } = config;
  const [signUp] = useSignUpMutation();
  const { form, submitForm } = useCredentialsForm((signUpInput) =>
    signUp({ signUpInput }).unwrap(),
  );
  const { errors, isSubmitting } = form.formState;

  return (
    <AuthFrame title={t('signUp.title')}>
      <EmailField form={form} />
      <FormTextField
        {...NEW_PASSWORD_INPUT_PROPS}
        control={form.control}
        name="password"
        rules={rules.newPassword}
        label={t('password')}
        hint={t('passwordHint', { min: TEXT_LIMITS.password.min })}
        onSubmitEditing={submitForm}
      />
      {errors.root && <Notice tone="danger" message={errors.root.message} />}
      <Button label={t('signUp.action')} loading={isSubmitting} onPress={submitForm} />
      <AuthSwitch
        prompt={t('signUp.switchPrompt')}
        actionLabel={t('signUp.switchAction')}
        onPress={() => router.dismissTo('/sign-in')}
      />
      {privacyPolicyUrl ? (
        <Button
          role="link"
          variant="link"
          icon="lock-closed-outline"
          label={t('signUp.privacyPolicy')}
          onPress={() => openLink(privacyPolicyUrl)}
        />
      ) : null}
    </AuthFrame>
  );
}
