import type { Point } from '@domain/geo';
import { calculateBillableDistanceKm, calculateStopCost, type Tariff } from '@domain/pricing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberBadge } from '@/components/business/NumberBadge';
import { useTheme } from '@/design-system';
import type { DraftStop } from '@/store/slices/drafts';
import { formatDistance } from '@/utils/format';

import type { PointProblem } from '../draftProblems';
import { PricedLabels } from './PricedLabels';
import { StopMark } from './StopMark';

export interface StopSummaryProps {
  stop: DraftStop;
  index: number;
  pickup: Point;
  tariff: Tariff | undefined;
  problem?: PointProblem;
}

/** The content of a stop's row. Its parent lays it out horizontally. */
export function StopSummary({
  stop,
  index,
  pickup,
  tariff,
  problem,
}: StopSummaryProps): ReactElement {
  const { t } = useTranslation('editor');
  const { colors, tones } = useTheme();
  const distanceKm = calculateBillableDistanceKm(pickup, stop);

  return (
    <>
      <NumberBadge
        number={index + 1}
        backgroundColor={problem ? tones.danger.foreground : colors.primary}
      />
      <PricedLabels
        title={stop.recipientName}
        subtitle={`${formatDistance(distanceKm)} · ${stop.addressText}`}
        cost={tariff && calculateStopCost(distanceKm, tariff)}
        codAmount={stop.codAmount}
      >
        {problem && <StopMark tone="danger" label={t(`problems.${problem}`)} />}
        {!problem && stop.isLocationApproximate && (
          <StopMark tone="warning" label={t('stop.approximate')} />
        )}
      </PricedLabels>
    </>
  );
}
