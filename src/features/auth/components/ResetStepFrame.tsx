import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, FormScrollView, Header, Screen } from '@/components/layout';
import { Button, Notice, Text } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';

interface ResetStepFrameProps {
  stepNumber: number;
  title: string;
  message: string;
  actionLabel: string;
  isLoading?: boolean;
  /** An API error that belongs to no field. */
  error?: unknown;
  onSubmit: () => void;
  children: ReactNode;
}

export function ResetStepFrame({
  stepNumber,
  title,
  message,
  actionLabel,
  isLoading,
  error,
  onSubmit,
  children,
}: ResetStepFrameProps): ReactElement {
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  return (
    <Screen>
      <Header
        title={title}
        trailing={
          <Text variant="caption" color="textSecondary">
            {t('reset.step', { number: stepNumber })}
          </Text>
        }
      />
      <FormScrollView>
        <Text color="textSecondary">{message}</Text>
        {children}
      </FormScrollView>
      <ActionBar>
        {error ? <Notice tone="danger" message={getErrorMessage(error)} /> : null}
        <Button label={actionLabel} loading={isLoading} onPress={onSubmit} />
      </ActionBar>
    </Screen>
  );
}
