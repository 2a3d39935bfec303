import { BATCH_STATUSES } from '@domain/statuses';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui';

import { PERIODS, type ListFilter } from '../batchFilters';

export type ChipSelection = Pick<ListFilter, 'period' | 'status'>;

interface FilterChipsProps {
  value: ChipSelection;
  onChange: (value: ChipSelection) => void;
}

export function FilterChips({ value, onChange }: FilterChipsProps): ReactElement {
  const { t } = useTranslation(['history', 'batches']);
  return (
    <>
      <ChipRow>
        {PERIODS.map((period) => (
          <Chip
            key={period}
            label={t(`period.${period}`)}
            selected={period === value.period}
            onPress={() => onChange({ ...value, period })}
          />
        ))}
      </ChipRow>
      <ChipRow>
        {[null, ...BATCH_STATUSES].map((status) => (
          <Chip
            key={status ?? 'all'}
            label={status ? t(`batches:status.${status}`) : t('allStatuses')}
            selected={status === value.status}
            onPress={() => onChange({ ...value, status })}
          />
        ))}
      </ChipRow>
    </>
  );
}
