import type { ApprovalStatus } from '@domain/statuses';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type IconName } from '@/components/ui';
import type { Tone } from '@/design-system';

const BADGE_STYLES: Record<ApprovalStatus, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'warning', icon: 'hourglass' },
  approved: { tone: 'success', icon: 'shield-checkmark' },
  rejected: { tone: 'danger', icon: 'close-circle' },
  suspended: { tone: 'danger', icon: 'pause-circle' },
};

export function ApprovalBadge({ status }: { status: ApprovalStatus }): ReactElement {
  const { t } = useTranslation('common');
  return <Badge label={t(`approvalStatus.${status}`)} {...BADGE_STYLES[status]} />;
}
