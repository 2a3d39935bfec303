import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RouteMap } from '@/components/business/RouteMap';
import { Notice } from '@/components/ui';
import type { Batch, Stop } from '@/store/api';
import { getPickup } from '@/store/slices/drafts';

import { STOP_TONES } from '../stopStatus';
import { BatchTimeline } from './BatchTimeline';
import { BatchTotals } from './CashCard';
import { HeroCard, NoHeroNotice } from './HeroCard';

const MAP_HEIGHT = 148;

interface BatchSummaryProps {
  batch: Batch;
  stops: readonly Stop[];
  mapOverlay: ReactNode;
}

export function BatchSummary({ batch, stops, mapOverlay }: BatchSummaryProps): ReactElement {
  const { t } = useTranslation('batches');
  const mapStops = useMemo(
    () => stops.map(({ id, lat, lng, status }) => ({ id, lat, lng, tone: STOP_TONES[status] })),
    [stops],
  );

  return (
    <>
      <RouteMap pickup={getPickup(batch)} stops={mapStops} height={MAP_HEIGHT}>
        {mapOverlay}
      </RouteMap>
      <BatchTimeline batch={batch} />
      {batch.status === 'draft' && <Notice tone="neutral" message={t('detail.draftNotice')} />}
      {batch.status === 'submitted' && batch.submittedAt && (
        <NoHeroNotice submittedAt={batch.submittedAt} />
      )}
      {batch.hero && <HeroCard batch={batch} hero={batch.hero} />}
      <BatchTotals batch={batch} stops={stops} />
    </>
  );
}
