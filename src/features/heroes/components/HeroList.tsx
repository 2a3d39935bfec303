import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';

import { EmptyView, Text } from '@/components/ui';
import { sizes, spacing } from '@/design-system';
import { useNow } from '@/hooks/useNow';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { Batch, Hero } from '@/store/api';

import { countCoveredStops, type BatchArea, type HeroFilter } from '../heroRanking';
import { useHeroListItems, type HeroListItem } from '../hooks/useHeroListItems';
import { HeroRow } from './HeroRow';

interface HeroListProps {
  heroes: readonly Hero[];
  batch: Batch;
  area: BatchArea;
  filter: HeroFilter;
  onAssign: (hero: Hero) => void;
  onClearFilter: () => void;
  onRefresh: () => Promise<void>;
}

export function HeroList(props: HeroListProps): ReactElement {
  const { heroes, batch, area, filter, onAssign, onClearFilter, onRefresh } = props;
  const { t } = useTranslation('heroes');
  const now = useNow();
  const items = useHeroListItems(heroes, filter, area);
  const refreshProps = usePullToRefresh(onRefresh);
  const listRef = useRef<FlashListRef<HeroListItem>>(null);
  const firstChoice = items.find((item) => item.type === 'hero' && item.id !== batch.heroId);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filter]);

  function renderItem({ item, index }: { item: HeroListItem; index: number }): ReactElement {
    if (item.type === 'heading') {
      return (
        <Text role="heading" variant="captionStrong" color="textSecondary" style={styles.heading}>
          {t(`sections.${item.id}`)}
        </Text>
      );
    }
    return (
      <HeroRow
        hero={item.hero}
        batch={batch}
        coveredCount={countCoveredStops(item.hero, area)}
        now={now}
        isRecommended={item === firstChoice && item.hero.availability === 'available'}
        hasDivider={items[index - 1]?.type === 'hero'}
        onAssign={onAssign}
      />
    );
  }

  const emptyView =
    heroes.length === 0 ? (
      <EmptyView
        title={t('empty.noHeroesTitle', { cityName: batch.cityName })}
        message={t('empty.noHeroesMessage')}
        action={{ label: t('empty.checkAgain'), onPress: () => void onRefresh() }}
      />
    ) : (
      <EmptyView
        icon="search-outline"
        title={t('empty.noMatchTitle')}
        message={t('empty.noMatchMessage')}
        action={{ label: t('empty.clearFilters'), variant: 'secondary', onPress: onClearFilter }}
      />
    );

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={({ id }) => id}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      ListEmptyComponent={emptyView}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<RefreshControl {...refreshProps} />}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: sizes.screenPadding, paddingTop: spacing.md },
});
