import { Stack, useGlobalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

export interface PasswordResetValues {
  email: string;
  code: string;
  password: string;
}

/** Shares one form between the three steps, which keeps the code and password out of URLs. */
export function PasswordResetFlow(): ReactElement {
  const { email = '' } = useGlobalSearchParams<{ email?: string }>();
  const form = useForm<PasswordResetValues>({ defaultValues: { email, code: '', password: '' } });
  return (
    <FormProvider {...form}>
      <Stack screenOptions={{ headerShown: false }} />
    </FormProvider>
  );
}
