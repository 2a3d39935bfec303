import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  createThemedStyles,
  MAX_COMPACT_FONT_SCALE,
  radii,
  shadows,
  sizes,
  spacing,
} from '@/design-system';

import type { SelectOption } from './SelectField';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            style={styles.touchTarget}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="bodyStrong"
                color={isSelected ? 'primary' : 'textSecondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceTinted,
  },
  touchTarget: { flex: 1, minHeight: sizes.touchTarget, padding: 3 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.control - 3,
  },
  selected: { backgroundColor: colors.surface, boxShadow: shadows.raised },
}));
