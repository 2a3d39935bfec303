import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import type { Vendor } from '@/store/api';

interface ApprovalNoticeProps {
  vendor: Vendor;
  hasAction?: boolean;
}

/** Explains what the approval badge means for the vendor, and what to do next. */
export function ApprovalNotice({
  vendor,
  hasAction = true,
}: ApprovalNoticeProps): ReactElement | null {
  const { t } = useTranslation('profile');
  const router = useRouter();
  const note = vendor.rejectionNote;

  switch (vendor.approvalStatus) {
    case 'approved':
      return null;
    case 'pending':
      return <Notice tone="warning" icon="hourglass-outline" message={t('approval.pending')} />;
    case 'rejected': {
      const action = {
        label: t('approval.rejectedAction'),
        onPress: () => router.navigate('/profile/edit'),
      };
      return (
        <Notice
          tone="danger"
          title={t('approval.rejectedTitle')}
          message={note ?? t('approval.rejected')}
          action={hasAction ? action : undefined}
        />
      );
    }
    case 'suspended': {
      const action = {
        label: t('approval.suspendedAction'),
        onPress: () => router.navigate('/account/about'),
      };
      return (
        <Notice
          tone="danger"
          title={t('approval.suspendedTitle')}
          message={note ?? t('approval.suspended')}
          action={hasAction ? action : undefined}
        />
      );
    }
  }
}
