import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionBar, FormScrollView, Header, Screen } from '@/components/layout';
import { Button, Card, IconTile, Notice, Text, type IconName } from '@/components/ui';
import { spacing } from '@/design-system';
import { useErrorMessage } from '@/hooks/useErrorMessage';

interface ResetStepFrameProps {
  stepNumber: number;
  icon: IconName;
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
  icon,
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
        <Card variant="tinted" style={styles.introduction}>
          <IconTile icon={icon} tone="success" />
          <Text style={styles.message}>{message}</Text>
        </Card>
        {children}
      </FormScrollView>
      <ActionBar>
        {error ? <Notice tone="danger" message={getErrorMessage(error)} /> : null}
        <Button label={actionLabel} loading={isLoading} onPress={onSubmit} />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flex: 1 },
});
