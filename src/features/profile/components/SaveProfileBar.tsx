import type { ReactElement } from 'react';
import { useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/layout';
import { Button, FieldError, Notice } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';

import type { ProfileValues } from '../profileValues';

interface SaveProfileBarProps {
  control: Control<ProfileValues>;
  label: string;
  isSaving: boolean;
  onPress: () => void;
}

export function SaveProfileBar({
  control,
  label,
  isSaving,
  onPress,
}: SaveProfileBarProps): ReactElement {
  const { t } = useTranslation('profile');
  const isOnline = useIsOnline();
  const { root: requestError, ...fieldErrors } = useFormState({ control }).errors;
  const invalidCount = Object.keys(fieldErrors).length;

  return (
    <ActionBar hint={isOnline ? undefined : t('form.offline')}>
      {/* The invalid field may be scrolled out of view. */}
      {invalidCount > 0 && (
        <FieldError message={t('form.invalidFields', { count: invalidCount })} />
      )}
      {invalidCount === 0 && requestError && (
        <Notice tone="danger" message={requestError.message} />
      )}
      <Button label={label} disabled={!isOnline} loading={isSaving} onPress={onPress} />
    </ActionBar>
  );
}
