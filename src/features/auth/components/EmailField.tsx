import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui';
import { useFieldRules } from '@/hooks/useFieldRules';

import type { CredentialsValues } from '../hooks/useCredentialsForm';
import { EMAIL_INPUT_PROPS } from '../inputProps';

export function EmailField({ form }: { form: UseFormReturn<CredentialsValues> }): ReactElement {
  const { t } = useTranslation('auth');
  const rules = useFieldRules();
  return (
    <FormTextField
      {...EMAIL_INPUT_PROPS}
      control={form.control}
      name="email"
      rules={rules.email}
      label={t('email')}
      placeholder={t('emailPlaceholder')}
      returnKeyType="next"
      onSubmitEditing={() => form.setFocus('password')}
    />
  );
}
