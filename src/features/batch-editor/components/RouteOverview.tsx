import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RouteMap } from '@/components/business/RouteMap';
import { Button } from '@/components/ui';
import type { Draft } from '@/store/slices/drafts';

import type { DraftProblems } from '../draftProblems';

const MAP_HEIGHT = 148;

interface RouteOverviewProps {
  draft: Draft;
  problems: DraftProblems;
  disabled: boolean;
  isOptimizing: boolean;
  onBestOrder: () => void;
}

export function RouteOverview({
  draft: { pickup, stops },
  problems: { byStopId },
  disabled,
  isOptimizing,
  onBestOrder,
}: RouteOverviewProps): ReactElement {
  const { t } = useTranslation('editor');
  const mapStops = useMemo(
    () =>
      stops.map((stop) => (byStopId.has(stop.id) ? { ...stop, tone: 'danger' as const } : stop)),
    [stops, byStopId],
  );

  return (
    <RouteMap pickup={pickup} stops={mapStops} height={MAP_HEIGHT}>
      {stops.length > 1 && (
        <Button
          floating
          size="small"
          variant="secondary"
          icon="swap-vertical"
          label={t('bestOrder.action')}
          disabled={disabled}
          loading={isOptimizing}
          onPress={onBestOrder}
        />
      )}
    </RouteMap>
  );
}
