import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Header, Screen } from '@/components/layout';
import { Button, IconButton, SearchField } from '@/components/ui';
import { sizes, spacing } from '@/design-system';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsApproved } from '@/hooks/useIsApproved';
import { useStartDraft } from '@/hooks/useStartDraft';
import { useToday } from '@/hooks/useToday';

import { isFiltered } from '../batchFilters';
import { BatchListView, FLOATING_BUTTON_CLEARANCE } from '../components/BatchListView';
import { EmptyBatchList } from '../components/EmptyBatchList';
import { FilterChips, type ChipSelection } from '../components/FilterChips';
import { useBatchList } from '../hooks/useBatchList';

const SEARCH_DELAY_MS = 300;
const MAX_QUERY_LENGTH = 80;
const ALL_BATCHES: ChipSelection = { period: 'all', status: null };

export function BatchesScreen(): ReactElement {
  const { t } = useTranslation('history');
  const today = useToday();
  const startDraft = useStartDraft();
  const canCreate = useIsApproved();
  const [chips, setChips] = useState(ALL_BATCHES);
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const query = useDebouncedValue(searchText?.trim() ?? '', SEARCH_DELAY_MS);
  const filter = useMemo(() => ({ ...chips, query }), [chips, query]);
  const list = useBatchList(filter, today);

  const isSearching = searchText !== null;
  const hasNoBatches = list.hasResponse && list.rows.length === 0 && !isFiltered(filter);
  const hasFloatingButton = canCreate && !isSearching && !hasNoBatches;

  return (
    <Screen
      hasTabBar
      shrinksForKeyboard
      testID="batches"
      toastOffset={hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 0}
    >
      <Header
        variant="root"
        title={t('title')}
        trailing={
          <IconButton
            icon={isSearching ? 'close' : 'search-outline'}
            label={t(isSearching ? 'search.close' : 'search.open')}
            style={styles.searchButton}
            onPress={() => setSearchText(isSearching ? null : '')}
          />
        }
      />
      {isSearching && (
        <SearchField
          autoFocus
          value={searchText}
          maxLength={MAX_QUERY_LENGTH}
          placeholder={t('search.placeholder')}
          style={styles.searchField}
          onChangeText={setSearchText}
        />
      )}
      <FilterChips value={chips} onChange={setChips} />
      <BatchListView
        // Each filter starts at the top of its list.
        key={JSON.stringify(filter)}
        list={list}
        today={today}
        emptyView={
          <EmptyBatchList
            filter={filter}
            canCreate={canCreate}
            onCreate={() => startDraft()}
            onClearChips={() => setChips(ALL_BATCHES)}
          />
        }
      />
      {hasFloatingButton && (
        <Button
          floating
          icon="add"
          label={t('newBatch')}
          style={styles.floatingButton}
          onPress={() => startDraft()}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchButton: { marginRight: -spacing.sm },
  searchField: { marginHorizontal: sizes.screenPadding, marginBottom: spacing.sm },
  floatingButton: { position: 'absolute', right: sizes.screenPadding, bottom: spacing.lg },
});
