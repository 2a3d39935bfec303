import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RouteMap } from '@/components/business/RouteMap';
import { Button } from '@/components/ui';
import { useTheme } from '@/design-system';
import type { Draft } from '@/store/slices/drafts';

import type { DraftProblems } from '../draftProblems';

const COMPACT_MAP_HEIGHT = 132;

interface RouteOverviewProps {
  draft: Draft;
  problems: DraftProblems;
  isCompact: boolean;
  disabled: boolean;
  isOptimizing: boolean;
  onBestOrder: () => void;
}

export function RouteOverview({
  draft: { pickup, stops },
  problems: { byStopId },
  isCompact,
  disabled,
  isOptimizing,
  onBestOrder,
}: RouteOverviewProps): ReactElement {
  const { t } = useTranslation('editor');
  const { colors } = useTheme();
  const mapStops = useMemo(
    () =>
      stops.map((stop) => (byStopId.has(stop.id) ? { ...stop, tone: 'danger' as const } : stop)),
    [stops, byStopId],
  );

  return (
    <RouteMap pickup={pickup} stops={mapStops} height={isCompact ? COMPACT_MAP_HEIGHT : undefined}>
      {stops.length > 1 && (
        <Button
          floating
          size="small"
          variant="tinted"
          icon="swap-vertical"
          label={t('bestOrder.action')}
          disabled={disabled}
          loading={isOptimizing}
          style={{ backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border }}
          onPress={onBestOrder}
        />
      )}
    </RouteMap>
  );
}
