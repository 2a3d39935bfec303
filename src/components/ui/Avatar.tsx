import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, useTheme, type Tone } from '@/design-system';

import { getInitials } from './initials';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: number;
  variant?: 'tinted' | 'primary';
  /** Covers the initials once it has loaded. */
  source?: ImageSource;
  /** Adds a status dot. State the status in text as well. */
  statusTone?: Tone;
}

export function Avatar({
  name,
  size = 44,
  variant = 'tinted',
  source,
  statusTone,
}: AvatarProps): ReactElement {
  const { colors, tones } = useTheme();
  // The warning tone's text colour is brown, which is hard to tell from green at this size.
  const dotColor =
    statusTone === 'warning' ? colors.accent : statusTone && tones[statusTone].foreground;
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, styles[variant], { width: size, height: size }]}>
      <Text
        allowFontScaling={false}
        weight="bold"
        color={variant === 'primary' ? 'onPrimary' : 'primary'}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
      {source && <Image source={source} contentFit="cover" style={styles.photo} />}
      {dotColor && <View style={[styles.dot, { backgroundColor: dotColor }]} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  tinted: { backgroundColor: colors.surfaceTinted },
  primary: { backgroundColor: colors.primary },
  photo: { position: 'absolute', width: '100%', height: '100%', borderRadius: radii.full },
  dot: {
    position: 'absolute',
    right: -1,
    bottom: -1,
    width: 14,
    height: 14,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.background,
  },
}));
