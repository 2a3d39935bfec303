import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsApproved } from '@/hooks/useIsApproved';
import { useToast } from '@/hooks/useToast';

/** Announces a change to `approved`, the only status that has no banner. */
export function useApprovalToast(): void {
  const { t } = useTranslation('live');
  const { showToast } = useToast();
  const isApproved = useIsApproved();
  const wasApproved = useRef(isApproved);

  useEffect(() => {
    if (isApproved && !wasApproved.current) showToast({ message: t('approved') });
    wasApproved.current = isApproved;
  }, [isApproved, showToast, t]);
}
