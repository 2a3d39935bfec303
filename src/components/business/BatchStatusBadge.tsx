import type { BatchStatus } from '@domain/statuses';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type IconName } from '@/components/ui';
import type { Tone } from '@/design-system';

const BADGE_STYLES: Record<BatchStatus, { tone: Tone; icon: IconName }> = {
  draft: { tone: 'neutral', icon: 'create' },
  submitted: { tone: 'warning', icon: 'time' },
  assigned: { tone: 'info', icon: 'person' },
  in_progress: { tone: 'info', icon: 'bicycle' },
  completed: { tone: 'success', icon: 'checkmark' },
  cancelled: { tone: 'neutral', icon: 'close' },
};

export function BatchStatusBadge({ status }: { status: BatchStatus }): ReactElement {
  const { t } = useTranslation('batches');
  return <Badge label={t(`status.${status}`)} {...BADGE_STYLES[status]} />;
}
