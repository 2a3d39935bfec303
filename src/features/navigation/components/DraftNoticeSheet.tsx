import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ModalSheet, SheetHeading } from '@/components/ui';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { draftActions, selectDraftNotices } from '@/store/slices/drafts';

/** Tells the vendor what happened to a draft in the background, one notice at a time. */
export function DraftNoticeSheet(): ReactElement | null {
  const { t } = useTranslation('drafts');
  const dispatch = useAppDispatch();
  const [notice] = useAppSelector(selectDraftNotices);
  if (!notice) return null;

  const dismissNotice = (): void => void dispatch(draftActions.dismissDraftNotice(notice.id));
  const message =
    notice.kind === 'damaged'
      ? t('notice.damaged.message')
      : [
          t(`notice.${notice.kind}.message`, { name: notice.reference ?? t('notice.unnamed') }),
          notice.keptDraftId ? t('notice.editsKept') : t('notice.nothingLost'),
        ].join(' ');

  return (
    <ModalSheet
      key={notice.id}
      visible
      onClose={dismissNotice}
      footer={<Button label={t('notice.dismiss')} onPress={dismissNotice} />}
    >
      <SheetHeading
        icon={notice.kind === 'damaged' ? 'warning' : 'phone-portrait'}
        tone="warning"
        title={t(`notice.${notice.kind}.title`)}
        message={message}
      />
    </ModalSheet>
  );
}
