import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionSheet, Chip, ChipRow, SearchField } from '@/components/ui';
import { sizes } from '@/design-system';
import { useServiceArea } from '@/hooks/useServiceArea';
import { createCountOptions } from '@/utils/format';

import type { BatchArea, HeroFilter } from '../heroRanking';

interface HeroFiltersProps {
  filter: HeroFilter;
  area: BatchArea;
  onChange: (filter: HeroFilter) => void;
}

export function HeroFilters({ filter, area, onChange }: HeroFiltersProps): ReactElement {
  const { t } = useTranslation(['heroes', 'batches']);
  const [isZoneSheetOpen, setIsZoneSheetOpen] = useState(false);
  const { zones = [] } = useServiceArea(area.cityId);
  const { isAvailableOnly, isMyCityOnly, zoneId } = filter;

  const zoneActions = zones
    .map((zone) => ({ zone, count: area.stopCountByZoneId.get(zone.id) ?? 0 }))
    .sort((first, second) => second.count - first.count)
    .map(({ zone, count }) => ({
      label: zone.name,
      description: count > 0 ? t('batches:stopCount', createCountOptions(count)) : undefined,
      selected: zone.id === zoneId,
      onPress: () => onChange({ ...filter, zoneId: zone.id }),
    }));
  const anyZoneAction = {
    label: t('filters.anyZone'),
    selected: zoneId === null,
    onPress: () => onChange({ ...filter, zoneId: null }),
  };

  return (
    <View style={styles.filters}>
      <SearchField
        value={filter.query}
        placeholder={t('search')}
        style={styles.search}
        onChangeText={(query) => onChange({ ...filter, query })}
      />
      <ChipRow>
        <Chip
          label={t('filters.availableOnly')}
          selected={isAvailableOnly}
          icon={isAvailableOnly ? 'checkmark' : undefined}
          onPress={() => onChange({ ...filter, isAvailableOnly: !isAvailableOnly })}
        />
        <Chip
          label={zones.find(({ id }) => id === zoneId)?.name ?? t('filters.zone')}
          selected={zoneId !== null}
          trailingIcon="chevron-down"
          onPress={() => setIsZoneSheetOpen(true)}
        />
        <Chip
          label={t('filters.myCity')}
          selected={isMyCityOnly}
          icon={isMyCityOnly ? 'checkmark' : undefined}
          onPress={() => onChange({ ...filter, isMyCityOnly: !isMyCityOnly })}
        />
      </ChipRow>
      <ActionSheet
        visible={isZoneSheetOpen}
        title={t('filters.zone')}
        actions={[anyZoneAction, ...zoneActions]}
        onClose={() => setIsZoneSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: 6, paddingTop: 10 },
  search: { marginHorizontal: sizes.screenPadding },
});
