import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NumberBadge } from '@/components/business/NumberBadge';
import { createThemedStyles, spacing, useTheme } from '@/design-system';
import { getGroupColor } from '@/design-system/groupColors';
import type { ServiceArea } from '@/hooks/useServiceArea';
import { calculateTotalCod, calculateTotalCost, type DraftContent } from '@/store/slices/drafts';
import { createCountOptions } from '@/utils/format';

import { listZoneNames } from '../splitPlan';
import { PricedLabels } from './PricedLabels';

const MAX_NAMED_ZONE_COUNT = 2;

interface GroupRowProps {
  content: DraftContent;
  groupIndex: number;
  area: ServiceArea;
}

/** One of the drafts that a split would make. The first group stays in the current draft. */
export function GroupRow({ content, groupIndex, area }: GroupRowProps): ReactElement {
  const { t } = useTranslation('editor');
  const { colorScheme } = useTheme();
  const styles = useStyles();
  const zoneNames = area.locateZone ? listZoneNames(content.stops, area.locateZone) : [];
  const zones = zoneNames.slice(0, MAX_NAMED_ZONE_COUNT).join(', ');
  const otherZoneCount = zoneNames.length - MAX_NAMED_ZONE_COUNT;
  const name = t(groupIndex === 0 ? 'split.thisDraft' : 'split.newDraft');

  return (
    <View accessible testID="split-group" style={styles.row}>
      <NumberBadge
        number={groupIndex + 1}
        backgroundColor={getGroupColor(colorScheme, groupIndex)}
      />
      <PricedLabels
        title={`${name} · ${t('stopCount', createCountOptions(content.stops.length))}`}
        subtitle={otherZoneCount > 0 ? t('split.moreZones', { zones, otherZoneCount }) : zones}
        cost={area.tariff && calculateTotalCost(content, area.tariff)}
        codAmount={calculateTotalCod(content)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
