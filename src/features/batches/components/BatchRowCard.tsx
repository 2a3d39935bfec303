import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BatchCard } from '@/components/business/BatchCard';
import { useServiceArea } from '@/hooks/useServiceArea';
import { useVendor } from '@/hooks/useVendor';
import type { Batch } from '@/store/api';
import {
  calculateTotalCod,
  calculateTotalCost,
  hasUnsyncedContent,
  type Draft,
} from '@/store/slices/drafts';
import { formatDate, formatTime, getRelativeDay } from '@/utils/dates';
import { createCountOptions } from '@/utils/format';

import type { BatchRow } from '../batchRows';

/** More names than fit on one line. */
const PREVIEW_NAME_COUNT = 8;

interface BatchRowCardProps {
  row: BatchRow;
  today: string;
}

export function BatchRowCard({ row, today }: BatchRowCardProps): ReactElement {
  return row.kind === 'draft' ? (
    <LocalDraftCard draft={row.draft} today={today} />
  ) : (
    <ServerBatchCard batch={row.batch} today={today} />
  );
}

function formatCreationTime(t: TFunction<'history'>, createdAt: string, today: string): string {
  const time = formatTime(createdAt);
  const relativeDay = getRelativeDay(createdAt, today);
  if (relativeDay === 'today') return time;
  if (relativeDay === 'yesterday') return t('card.yesterdayAt', { time });
  return t('card.dateAt', { date: formatDate(createdAt, today), time });
}

function formatDraftPreview(t: TFunction<'history'>, { stops, importRows }: Draft): string {
  if (importRows.length > 0) return t('card.importRows', createCountOptions(importRows.length));
  return stops
    .slice(0, PREVIEW_NAME_COUNT)
    .map(({ recipientName }) => recipientName)
    .join(', ');
}

const ServerBatchCard = memo(function ServerBatchCard({
  batch,
  today,
}: {
  batch: Batch;
  today: string;
}): ReactElement {
  const { t } = useTranslation('history');
  const heroText = batch.status === 'submitted' ? t('card.noHero') : batch.hero?.fullName;
  const timeText = formatCreationTime(t, batch.createdAt, today);
  return (
    <BatchCard
      batch={batch}
      details={heroText ? [heroText, timeText] : [timeText]}
      onPress={() => router.navigate(`/batches/${batch.id}`)}
    />
  );
});

const LocalDraftCard = memo(function LocalDraftCard({
  draft,
  today,
}: {
  draft: Draft;
  today: string;
}): ReactElement {
  const { t } = useTranslation('history');
  const { tariff } = useServiceArea(useVendor()?.cityId);
  const summary = useMemo(
    () => ({
      status: 'draft' as const,
      reference: draft.reference,
      stopCount: draft.stops.length,
      inTransitCount: 0,
      deliveredCount: 0,
      failedCount: 0,
      totalCod: calculateTotalCod(draft),
      totalCost: tariff ? calculateTotalCost(draft, tariff) : null,
    }),
    [draft, tariff],
  );
  const isOnlyOnPhone = draft.reference === null || hasUnsyncedContent(draft);
  const timeText = formatCreationTime(t, draft.createdAt, today);

  return (
    <BatchCard
      batch={summary}
      details={isOnlyOnPhone ? [t('card.savedOnPhone'), timeText] : [timeText]}
      preview={formatDraftPreview(t, draft)}
      onPress={() => router.navigate(`/drafts/${draft.id}`)}
    />
  );
});
