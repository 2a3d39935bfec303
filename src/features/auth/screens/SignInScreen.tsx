import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, FormTextField, Notice } from '@/components/ui';
import { spacing } from '@/design-system';
import { useSignInMutation } from '@/store/api';
import { useAppSelector } from '@/store/hooks';
import { selectSessionEndReason } from '@/store/slices/sessionSlice';

import { AuthFrame } from '../components/AuthFrame';
import { AuthSwitch } from '../components/AuthSwitch';
import { EmailField } from '../components/EmailField';
import { useCredentialsForm } from '../hooks/useCredentialsForm';
import { CURRENT_PASSWORD_INPUT_PROPS } from '../inputProps';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const router = useRouter();
  const hasSessionExpired = useAppSelector(selectSessionEndReason) === 'expired';
  const [signIn] = useSignInMutation();
  const { form, submitForm } = useCredentialsForm((signInInput) =>
    signIn({ signInInput }).unwrap(),
  );
  const { errors, isSubmitting } = form.formState;

  return (
    <AuthFrame title={t('signIn.title')}>
      {hasSessionExpired && <Notice tone="info" message={t('signIn.sessionExpired')} />}
      <EmailField form={form} />
      <FormTextField
        {...CURRENT_PASSWORD_INPUT_PROPS}
        control={form.control}
        name="password"
        rules={{ required: t('passwordRequired') }}
        label={t('password')}
        onSubmitEditing={submitForm}
      />
      <Button
        variant="link"
        label={t('signIn.forgotPassword')}
        style={styles.forgotPassword}
        onPress={() =>
          router.navigate({
            pathname: '/forgot-password',
            params: { email: form.getValues('email') },
          })
        }
      />
      {errors.root && <Notice tone="danger" message={errors.root.message} />}
      <Button label={t('signIn.action')} loading={isSubmitting} onPress={submitForm} />
      <AuthSwitch
        prompt={t('signIn.switchPrompt')}
        actionLabel={t('signIn.switchAction')}
        onPress={() => router.navigate('/sign-up')}
      />
    </AuthFrame>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -spacing.md },
});
