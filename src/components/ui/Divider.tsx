import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/design-system';

export function Divider({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.line, style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: { height: 1, backgroundColor: colors.border },
}));
