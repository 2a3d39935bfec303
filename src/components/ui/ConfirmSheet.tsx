import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '@/design-system';

import { Button } from './Button';
import type { IconName } from './Icon';
import { ModalSheet } from './ModalSheet';
import { Notice } from './Notice';
import { SheetHeading } from './SheetHeading';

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
      <SheetHeading icon={icon} tone={tone} title={title} message={message} />
      {children}
      {error ? <Notice tone="danger" message={error} /> : null}
    </ModalSheet>
  );
}
