import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { CompactFontScale, EmptyView, ErrorView, Notice } from '@/components/ui';
import { sizes, spacing } from '@/design-system';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useListHeroesQuery, type Batch, type Hero, type Stop } from '@/store/api';

import { countCoveredStops, countStopsByZone, DEFAULT_FILTER } from '../heroRanking';
import { AssignSheet } from './AssignSheet';
import { BatchBanner } from './BatchBanner';
import { HeroFilters } from './HeroFilters';
import { HeroList } from './HeroList';
import { HeroListSkeleton } from './HeroListSkeleton';

/** A hero's ordinary requests send no event, so `lastSeenAt` is kept current by polling. */
const LAST_SEEN_POLLING_INTERVAL_MS = 5 * 60_000;

interface HeroPickerProps {
  batch: Batch;
  /** Undefined while loading or after an error. Without stops, heroes are ranked without zones. */
  stops: readonly Stop[] | undefined;
  areStopsLoading: boolean;
  isJustSubmitted: boolean;
  onFinish: () => void;
}

export function HeroPicker(props: HeroPickerProps): ReactElement {
  const { batch, stops, areStopsLoading, isJustSubmitted, onFinish } = props;
  const { t } = useTranslation('heroes');
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const [selection, setSelection] = useState<{ hero: Hero; isSheetOpen: boolean } | null>(null);
  const { cityId } = batch;
  // The search and the other chips filter on the phone, so typing costs no request.
  const heroList = useListHeroesQuery(filter.isMyCityOnly ? { cityId } : {}, {
    pollingInterval: LAST_SEEN_POLLING_INTERVAL_MS,
  });
  const heroes = heroList.currentData?.items;
  const area = useMemo(
    () => ({ cityId, stopCountByZoneId: countStopsByZone(stops ?? []) }),
    [cityId, stops],
  );
  const selectHero = useCallback((hero: Hero) => setSelection({ hero, isSheetOpen: true }), []);
  // A hero who has left the list stays in the sheet, which shows why the assignment failed.
  const selectedHero = heroes?.find(({ id }) => id === selection?.hero.id) ?? selection?.hero;

  async function refreshRanking(): Promise<void> {
    await heroList.refetch();
    setFilter((currentFilter) => ({ ...currentFilter }));
  }

  function renderList(): ReactElement {
    if (heroes && !areStopsLoading) {
      return (
        <HeroList
          heroes={heroes}
          batch={batch}
          area={area}
          filter={filter}
          onAssign={selectHero}
          onClearFilter={() => setFilter(DEFAULT_FILTER)}
          onRefresh={refreshRanking}
        />
      );
    }
    if (!isOnline) {
      return (
        <EmptyView
          icon="cloud-offline-outline"
          title={t('empty.offlineTitle')}
          message={t('empty.offlineMessage')}
        />
      );
    }
    if (!heroList.error) return <HeroListSkeleton />;
    return (
      <ErrorView
        message={getErrorMessage(heroList.error)}
        retrying={heroList.isFetching}
        onRetry={() => void heroList.refetch()}
      />
    );
  }

  return (
    <>
      {/* On a small phone the search results need the banner's room. */}
      {!isKeyboardVisible && (
        <CompactFontScale>
          <BatchBanner
            batch={batch}
            zoneCount={area.stopCountByZoneId.size}
            isJustSubmitted={isJustSubmitted}
            onLater={onFinish}
          />
        </CompactFontScale>
      )}
      <HeroFilters filter={filter} area={area} onChange={setFilter} />
      {heroes && !isOnline && (
        <CompactFontScale>
          <Notice tone="neutral" message={t('offlineHint')} style={styles.notice} />
        </CompactFontScale>
      )}
      {renderList()}
      {selectedHero && (
        <AssignSheet
          visible={selection?.isSheetOpen ?? false}
          batch={batch}
          hero={selectedHero}
          coveredCount={countCoveredStops(selectedHero, area)}
          onClose={() => setSelection({ hero: selectedHero, isSheetOpen: false })}
          onFinish={onFinish}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: sizes.screenPadding, marginTop: spacing.sm },
});
