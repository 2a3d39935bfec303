import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApprovalNotice } from '@/components/business/ApprovalNotice';
import { Card, Notice, Stepper, type Step } from '@/components/ui';
import type { Vendor } from '@/store/api';

export function ApprovalBanner({ vendor }: { vendor: Vendor }): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const isPending = vendor.approvalStatus === 'pending';
  if (!isPending && vendor.approvalStatus !== 'rejected') return <ApprovalNotice vendor={vendor} />;

  const steps: Step[] = [
    { label: t('approval.account'), caption: t('approval.done'), state: 'done' },
    { label: t('approval.profile'), caption: t('approval.done'), state: 'done' },
    isPending
      ? { label: t('approval.review'), caption: t('approval.underWay'), state: 'current' }
      : { label: t('approval.review'), caption: t('approval.needsChanges'), state: 'failed' },
    { label: t('approval.approved'), state: 'upcoming' },
  ];

  return (
    <>
      {isPending ? (
        <Notice
          tone="warning"
          icon="hourglass-outline"
          title={t('common:approvalStatus.pending')}
          message={t('approval.pendingMessage')}
        />
      ) : (
        <ApprovalNotice vendor={vendor} />
      )}
      <Card>
        <Stepper steps={steps} />
      </Card>
    </>
  );
}
