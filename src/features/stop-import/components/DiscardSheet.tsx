import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui';

interface DiscardSheetProps {
  visible: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DiscardSheet(props: DiscardSheetProps): ReactElement {
  const { t } = useTranslation('stopImport');
  return (
    <ConfirmSheet
      icon="trash"
      tone="danger"
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      {...props}
    />
  );
}
