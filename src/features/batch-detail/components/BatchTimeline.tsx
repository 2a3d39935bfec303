import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Stepper } from '@/components/ui';
import type { Batch } from '@/store/api';
import { formatDate, formatTime, getRelativeDay } from '@/utils/dates';

import { buildTimeline } from '../timeline';

function formatCaption(timestamp: string): string {
  const time = formatTime(timestamp);
  return getRelativeDay(timestamp) === 'today' ? time : `${time}\n${formatDate(timestamp)}`;
}

export function BatchTimeline({ batch }: { batch: Batch }): ReactElement {
  const { t } = useTranslation('batches');
  const steps = buildTimeline(batch).map(({ name, timestamp, state }) => ({
    label: name === 'accepted' ? t('detail.accepted') : t(`status.${name}`),
    caption: timestamp ? formatCaption(timestamp) : undefined,
    state,
  }));
  return <Stepper steps={steps} />;
}
