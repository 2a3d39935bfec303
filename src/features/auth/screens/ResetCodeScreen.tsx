import { normalizeEmail, normalizeResetCode, RESET_CODE_LENGTH } from '@domain/text';
import { Redirect, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, FormTextField, Text } from '@/components/ui';
import { fontFamilies, sizes, textStyles } from '@/design-system';
import { useToast } from '@/hooks/useToast';
import { useRequestPasswordResetMutation } from '@/store/api';

import type { PasswordResetValues } from '../components/PasswordResetFlow';
import { ResetStepFrame } from '../components/ResetStepFrame';
import { useCountdown } from '../hooks/useCountdown';

const RESEND_DELAY_SECONDS = 60;

export function ResetCodeScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const router = useRouter();
  const { showToast } = useToast();
  const form = useFormContext<PasswordResetValues>();
  const [requestPasswordReset, { isLoading, error }] = useRequestPasswordResetMutation();
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);
  const email = normalizeEmail(form.getValues('email'));

  if (!email) return <Redirect href="/forgot-password" />;

  async function resendCode(): Promise<void> {
    const result = await requestPasswordReset({ requestPasswordResetInput: { email } });
    if (result.error) return;
    form.resetField('code');
    restartCountdown();
    showToast({ message: t('reset.code.resent') });
  }

  async function submitCode(): Promise<void> {
    if (await form.trigger('code')) router.navigate('/forgot-password/password');
  }

  return (
    <ResetStepFrame
      stepNumber={2}
      icon="mail"
      title={t('reset.code.title')}
      message={t('reset.code.message', { email })}
      actionLabel={t('reset.code.action')}
      error={error}
      onSubmit={() => void submitCode()}
    >
      <FormTextField
        autoFocus
        control={form.control}
        name="code"
        rules={{
          validate: (code) =>
            normalizeResetCode(code) !== null ||
            t('reset.code.invalid', { length: RESET_CODE_LENGTH }),
        }}
        label={t('reset.code.label')}
        hint={t('reset.code.hint', { length: RESET_CODE_LENGTH })}
        autoComplete="one-time-code"
        keyboardType="number-pad"
        returnKeyType="done"
        inputStyle={styles.code}
        onChangeText={() => form.clearErrors('code')}
        onSubmitEditing={() => void submitCode()}
      />
      {remainingSeconds > 0 ? (
        <Text color="textSecondary" tabular style={styles.countdown}>
          {t('reset.code.resendCountdown', { seconds: remainingSeconds })}
        </Text>
      ) : (
        <Button
          variant="link"
          icon="refresh"
          label={t('reset.code.resend')}
          loading={isLoading}
          style={styles.resend}
          onPress={() => void resendCode()}
        />
      )}
    </ResetStepFrame>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: sizes.header,
    fontFamily: fontFamilies.semibold,
    fontSize: textStyles.headline.fontSize,
    letterSpacing: 6,
  },
  countdown: { paddingVertical: (sizes.touchTarget - textStyles.body.lineHeight) / 2 },
  resend: { alignSelf: 'flex-start' },
});
