import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps {
  visible: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before typed input is lost. */
export function DiscardSheet(props: DiscardSheetProps): ReactElement {
  const { t } = useTranslation('common');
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
