import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/design-system';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ModalSheet } from './ModalSheet';
import { Notice } from './Notice';
import { Text } from './Text';

interface ConfirmSheetProps {
  visible: boolean;
  title: string;
  message?: string;
  icon?: IconName;
  /** The icon's colour. `danger` also makes the confirm button red. */
  tone?: Tone;
  confirmLabel: string;
  cancelLabel?: string;
  confirmDisabled?: boolean;
  /** Shows a spinner and keeps the sheet open. */
  loading?: boolean;
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  visible,
  title,
  message,
  icon,
  tone = 'warning',
  confirmLabel,
  cancelLabel,
  confirmDisabled,
  loading = false,
  error,
  onConfirm,
  onCancel,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation('common');

  function cancelUnlessLoading(): void {
    if (!loading) onCancel();
  }

  return (
    <ModalSheet
      visible={visible}
      onClose={cancelUnlessLoading}
      footer={
        <>
          <Button
            variant={tone === 'danger' ? 'danger' : 'primary'}
            label={confirmLabel}
            disabled={confirmDisabled}
            loading={loading}
            onPress={() => onConfirm()}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('cancel')}
            disabled={loading}
            onPress={cancelUnlessLoading}
          />
        </>
      }
    >
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {message ? <Text color="textSecondary">{message}</Text> : null}
      </View>
      {children}
      {error ? <Notice tone="danger" message={error} /> : null}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xs },
});
