import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/ui';

import type { ListFilter } from '../batchFilters';

interface EmptyBatchListProps {
  filter: ListFilter;
  canCreate: boolean;
  onCreate: () => void;
  onClearChips: () => void;
}

export function EmptyBatchList({
  filter: { period, status, query },
  canCreate,
  onCreate,
  onClearChips,
}: EmptyBatchListProps): ReactElement {
  const { t } = useTranslation('history');
  const clearAction = { variant: 'secondary', onPress: onClearChips } as const;

  if (query !== '') {
    const hasChipFilter = period !== 'all' || status !== null;
    return (
      <EmptyView
        icon="search-outline"
        title={t('empty.searchTitle', { query })}
        message={t(hasChipFilter ? 'empty.filteredSearchMessage' : 'empty.searchMessage')}
        action={hasChipFilter ? { ...clearAction, label: t('empty.searchAll') } : undefined}
      />
    );
  }

  if (period === 'all' && status === null) {
    return (
      <EmptyView
        title={t('empty.title')}
        message={t(canCreate ? 'empty.message' : 'needsApproval')}
        action={{
          label: t('empty.action'),
          icon: canCreate ? 'add' : 'lock-closed',
          disabled: !canCreate,
          onPress: onCreate,
        }}
      />
    );
  }

  return (
    <EmptyView
      icon="funnel-outline"
      title={t(period === 'all' || status ? 'empty.statusTitle' : `empty.periodTitle.${period}`)}
      message={t('empty.filterMessage')}
      action={{ ...clearAction, label: t('empty.clearFilters') }}
    />
  );
}
