import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/hooks/useToast';
import { useVendor } from '@/hooks/useVendor';

/** Announces a change to `approved`, the only status that has no banner. */
export function useApprovalToast(): void {
  const { t } = useTranslation('live');
  const { showToast } = useToast();
  const isApproved = useVendor()?.approvalStatus === 'approved';
  const wasApproved = useRef(isApproved);

  useEffect(() => {
    if (isApproved && !wasApproved.current) showToast({ message: t('approved') });
    wasApproved.current = isApproved;
  }, [isApproved, showToast, t]);
}
