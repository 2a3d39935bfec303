import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { useOpenLink } from '@/hooks/useOpenLink';

export function CallButton({ name, phone }: { name: string; phone: string }): ReactElement {
  const { t } = useTranslation('batches');
  const openLink = useOpenLink();
  return (
    <IconButton
      variant="primary"
      icon="call"
      iconSize={20}
      label={t('call', { name })}
      onPress={() => openLink(`tel:${phone}`)}
    />
  );
}
