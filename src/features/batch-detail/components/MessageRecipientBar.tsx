import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/layout';
import { Button } from '@/components/ui';
import { useToast } from '@/hooks/useToast';
import { useVendor } from '@/hooks/useVendor';
import { useServices } from '@/providers/ServicesProvider';
import type { Batch, BatchHero, Stop } from '@/store/api';
import { formatAmount, formatPhoneNumber } from '@/utils/format';

import { areStopsTracked } from '../stopStatus';

interface MessageRecipientBarProps {
  stop: Stop;
  batch: Batch;
}

/** Shown while the stop is still to be delivered. */
export function MessageRecipientBar({
  stop,
  batch,
}: MessageRecipientBarProps): ReactElement | null {
  const { t } = useTranslation('batches');
  const { sharing } = useServices();
  const { showToast } = useToast();
  const vendor = useVendor();
  const isStopOpen = stop.status === 'pending' || stop.status === 'in_transit';
  if (!vendor || !isStopOpen || !areStopsTracked(batch.status)) return null;

  const shareMessage = ({ fullName, phone }: BatchHero): void => {
    const greeting = t('stop.messageText', {
      recipientName: stop.recipientName,
      businessName: vendor.businessName,
      heroName: fullName,
      heroPhone: formatPhoneNumber(phone),
    });
    const payment =
      stop.codAmount > 0
        ? t('stop.messageCash', { amount: formatAmount(stop.codAmount) })
        : t('stop.messageNoCash');
    sharing
      .shareText(`${greeting} ${payment}`)
      .catch(() => showToast({ message: t('stop.shareFailed') }));
  };

  const { hero } = batch;
  return (
    <ActionBar hint={hero ? undefined : t('stop.messageNeedsHero')}>
      <Button
        icon="chatbubble-outline"
        label={t('stop.message')}
        disabled={!hero}
        onPress={() => hero && shareMessage(hero)}
      />
    </ActionBar>
  );
}
