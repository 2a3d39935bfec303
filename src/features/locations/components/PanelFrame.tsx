import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CompactFontScale } from '@/components/ui';
import { createThemedStyles, radii, shadows, sizes, spacing } from '@/design-system';

/** The sheet at the bottom of the picker. */
export function PanelFrame({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <CompactFontScale>
      <View
        style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }, style]}
        {...viewProps}
      />
    </CompactFontScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    maxHeight: '60%',
    gap: spacing.md,
    paddingTop: 20,
    paddingHorizontal: sizes.screenPadding,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.bar,
  },
}));
