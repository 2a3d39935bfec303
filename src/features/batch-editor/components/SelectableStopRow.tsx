import { memo, type ReactElement } from 'react';

import { Icon, Touchable } from '@/components/ui';
import { createThemedStyles, sizes, spacing } from '@/design-system';

import { StopSummary, type StopSummaryProps } from './StopSummary';

interface SelectableStopRowProps extends StopSummaryProps {
  isSelected: boolean;
  onToggle: (stopId: string) => void;
}

export const SelectableStopRow = memo(function SelectableStopRow({
  isSelected,
  onToggle,
  ...summaryProps
}: SelectableStopRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      style={[styles.row, isSelected && styles.selected]}
      onPress={() => onToggle(summaryProps.stop.id)}
    >
      <StopSummary {...summaryProps} />
      <Icon
        name={isSelected ? 'checkbox' : 'square-outline'}
        size={24}
        color={isSelected ? 'primary' : 'textSecondary'}
      />
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.screenPadding,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  selected: { backgroundColor: colors.surfaceTinted },
}));
