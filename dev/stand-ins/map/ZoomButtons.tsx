import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { shadows, useTheme } from '@/design-system';

const BUTTONS = [
  { label: 'Zoom in', icon: 'add', factor: 2 },
  { label: 'Zoom out', icon: 'remove', factor: 0.5 },
] as const;

interface ZoomButtonsProps {
  bottom: number;
  onZoom: (factor: number) => void;
}

/** Replaces the pinch gesture, which a mouse cannot make. */
export function ZoomButtons({ bottom, onZoom }: ZoomButtonsProps): ReactElement {
  const theme = useTheme();
  return (
    <View
      style={[
        styles.container,
        { bottom, backgroundColor: theme.colors.surface, borderColor: theme.colors.border },
      ]}
    >
      {BUTTONS.map(({ label, icon, factor }) => (
        <Pressable
          key={label}
          accessibilityRole="button"
          accessibilityLabel={label}
          onPress={() => onZoom(factor)}
          style={({ pressed }) => [styles.button, pressed && styles.pressed]}
        >
          <Ionicons name={icon} size={20} color={theme.colors.primary} />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 16,
    borderRadius: 23,
    borderWidth: 1,
    boxShadow: shadows.floating,
  },
  button: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center' },
  pressed: { opacity: 0.5 },
});
