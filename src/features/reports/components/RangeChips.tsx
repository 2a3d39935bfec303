import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui';
import { spacing } from '@/design-system';

import { RANGE_PRESETS, type RangePreset, type RangeSelection } from '../dateRanges';

interface RangeChipsProps {
  selection: RangeSelection;
  onSelectPreset: (preset: RangePreset) => void;
  onOpenPicker: () => void;
}

/** The chips wrap instead of scrolling, so that the selected one is always visible. */
export function RangeChips({
  selection,
  onSelectPreset,
  onOpenPicker,
}: RangeChipsProps): ReactElement {
  const { t } = useTranslation('reports');
  return (
    <View style={styles.chips}>
      {RANGE_PRESETS.map((preset) => (
        <Chip
          key={preset}
          label={t(`range.${preset}`)}
          selected={preset === selection}
          onPress={() => onSelectPreset(preset)}
        />
      ))}
      <Chip
        icon="calendar-outline"
        label={t('range.custom')}
        selected={typeof selection === 'object'}
        onPress={onOpenPicker}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
