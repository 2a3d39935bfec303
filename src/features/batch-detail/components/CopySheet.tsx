import { sumAmounts } from '@domain/money';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ModalSheet, Notice, SheetHeading } from '@/components/ui';
import type { Stop } from '@/store/api';
import { createCountOptions, formatAmount } from '@/utils/format';

import { useResentStops } from '../hooks/useResentStops';
import { hasWrongPin } from '../stopCopies';

const MAX_NAMED_RECIPIENTS = 3;

function formatRecipientNames(t: TFunction<'batches'>, stops: readonly Stop[]): string {
  const names = stops
    .slice(0, MAX_NAMED_RECIPIENTS)
    .map(({ recipientName }) => recipientName)
    .join(', ');
  const otherCount = stops.length - MAX_NAMED_RECIPIENTS;
  return otherCount > 0 ? t('copy.moreNames', { names, count: otherCount }) : names;
}

interface StopsNoticeProps {
  kind: 'wrongPin' | 'resent';
  stops: readonly Stop[];
}

function StopsNotice({ kind, stops }: StopsNoticeProps): ReactElement | null {
  const { t } = useTranslation('batches');
  const count = stops.length;
  if (count === 0) return null;

  return (
    <Notice
      tone="warning"
      icon={kind === 'wrongPin' ? 'location' : 'copy'}
      title={t(`copy.${kind}Title`, { count })}
      message={t(`copy.${kind}Message`, { count, names: formatRecipientNames(t, stops) })}
    />
  );
}

interface CopySheetProps {
  visible: boolean;
  /** A retry keeps the COD amounts without asking, since the failed stops collected nothing. */
  purpose: 'repeat' | 'retry';
  stops: readonly Stop[];
  onCopy: (stops: readonly Stop[], keepsCod: boolean) => void;
  onClose: () => void;
}

export function CopySheet(props: CopySheetProps): ReactElement {
  const { visible, purpose, stops, onCopy, onClose } = props;
  const { t } = useTranslation(['batches', 'common']);
  const totalCod = sumAmounts(stops.map(({ codAmount }) => codAmount));
  const asksAboutCod = purpose === 'repeat' && totalCod > 0;
  const message = t('copy.message', createCountOptions(stops.length));
  const codQuestion = t('copy.codQuestion', { amount: formatAmount(totalCod) });
  const resentStops = useResentStops(visible && purpose === 'retry' ? stops : []);
  const remainingStops = stops.filter((stop) => !resentStops.includes(stop));
  const canSkipResent = resentStops.length > 0 && remainingStops.length > 0;

  function createDraft(copiedStops: readonly Stop[], keepsCod: boolean): void {
    // The sheet still takes a second tap while it fades out.
    if (!visible) return;
    onClose();
    onCopy(copiedStops, keepsCod);
  }

  function getCopyAllLabel(): string {
    if (resentStops.length > 0) return t('copy.retryAll', { count: stops.length });
    return t(asksAboutCod ? 'copy.keepCod' : 'copy.create');
  }

  const footer = (
    <>
      {canSkipResent && (
        <Button
          label={t('copy.retryOthers', { count: remainingStops.length })}
          onPress={() => createDraft(remainingStops, true)}
        />
      )}
      <Button
        variant={resentStops.length > 0 ? 'tinted' : 'primary'}
        label={getCopyAllLabel()}
        onPress={() => createDraft(stops, true)}
      />
      {asksAboutCod && (
        <Button
          variant="tinted"
          label={t('copy.clearCod')}
          onPress={() => createDraft(stops, false)}
        />
      )}
      <Button variant="secondary" label={t('common:cancel')} onPress={onClose} />
    </>
  );

  return (
    <ModalSheet visible={visible} footer={footer} onClose={onClose}>
      <SheetHeading
        icon={purpose === 'repeat' ? 'repeat' : 'refresh'}
        tone="success"
        title={t(`copy.${purpose}Title`)}
        message={asksAboutCod ? `${message} ${codQuestion}` : message}
      />
      <StopsNotice kind="resent" stops={resentStops} />
      <StopsNotice kind="wrongPin" stops={stops.filter(hasWrongPin)} />
    </ModalSheet>
  );
}
