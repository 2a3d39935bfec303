import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionBar, FormScrollView, Header, Screen } from '@/components/layout';
import { Button, ConfirmSheet, FormTextField, ListItem, Notice } from '@/components/ui';
import { CURRENT_PASSWORD_INPUT_PROPS } from '@/features/auth';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useToast } from '@/hooks/useToast';
import { toApiError, useDeleteAccountMutation } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';
import { endSession } from '@/store/slices/sessionSlice';

import { ListSection } from '../components/ListSection';

function isPasswordRefusal(error: unknown): boolean {
  return toApiError(error).code === 'wrong_password';
}

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const form = useForm({ defaultValues: { password: '' } });
  const [deleteAccount, { isLoading, error }] = useDeleteAccountMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function askForConfirmation(): void {
    if (isOnline && !isLoading) void form.handleSubmit(() => setIsConfirming(true))();
  }

  async function confirmDeletion(): Promise<void> {
    setIsConfirming(false);
    const result = await deleteAccount({ deleteAccountInput: form.getValues() });
    if (!result.error) {
      dispatch(endSession('signed_out'));
      showToast({ message: t('deletion.done') });
    } else if (isPasswordRefusal(result.error)) {
      form.setError('password', { message: getErrorMessage(result.error) });
    }
  }

  return (
    <Screen>
      <Header title={t('deletion.title')} />
      <FormScrollView>
        <ListSection>
          <ListItem
            icon="trash-outline"
            title={t('deletion.erasedTitle')}
            subtitle={t('deletion.erasedDetail')}
          />
          <ListItem
            icon="receipt-outline"
            title={t('deletion.keptTitle')}
            subtitle={t('deletion.keptDetail')}
          />
          <ListItem
            icon="bicycle-outline"
            title={t('deletion.conditionTitle')}
            subtitle={t('deletion.conditionDetail')}
          />
        </ListSection>
        <FormTextField
          {...CURRENT_PASSWORD_INPUT_PROPS}
          control={form.control}
          name="password"
          rules={{ required: t('deletion.passwordRequired') }}
          label={t('deletion.password')}
          onSubmitEditing={askForConfirmation}
        />
      </FormScrollView>
      <ActionBar hint={isOnline ? undefined : t('deletion.offline')}>
        {error && !isPasswordRefusal(error) && <DeletionError error={error} />}
        <Button
          variant="danger"
          label={t('deletion.action')}
          disabled={!isOnline}
          loading={isLoading}
          onPress={askForConfirmation}
        />
      </ActionBar>
      <ConfirmSheet
        visible={isConfirming}
        icon="trash"
        tone="danger"
        title={t('deletion.confirmTitle')}
        message={t('deletion.confirmMessage')}
        confirmLabel={t('deletion.confirm')}
        cancelLabel={t('deletion.cancel')}
        onConfirm={() => void confirmDeletion()}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

function DeletionError({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation('profile');
  const router = useRouter();
  const getErrorMessage = useErrorMessage();
  const action =
    toApiError(error).code === 'active_batches'
      ? { label: t('deletion.viewBatches'), onPress: () => router.dismissTo('/batches') }
      : undefined;
  return <Notice tone="danger" message={getErrorMessage(error)} action={action} />;
}
