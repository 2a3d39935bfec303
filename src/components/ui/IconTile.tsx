import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme, type Tone } from '@/design-system';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone: Tone;
  size?: number;
}

/** An icon on a tinted circle. */
export function IconTile({ icon, tone, size = 48 }: IconTileProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: tones[tone].background },
      ]}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
