import { Image, type ImageSource } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, durationsMs, radii, spacing, useTheme } from '@/design-system';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PhotoProps {
  source: ImageSource;
  /** Read by screen readers. */
  label: string;
  /** Active once the photo has loaded. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A remote photo with a spinner while it loads, and a placeholder with a retry when it fails. */
export function Photo(props: PhotoProps): ReactElement {
  // The key resets the load status when the source changes.
  return <PhotoLoader key={props.source.uri} {...props} />;
}

function PhotoLoader({ source, label, onPress, style }: PhotoProps): ReactElement {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const styles = useStyles();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  if (status === 'failed') {
    return (
      <View style={[styles.frame, style]}>
        <Icon name="image-outline" size={28} color="textSecondary" />
        <Text color="textSecondary" style={styles.message}>
          {t('photoFailed')}
        </Text>
        <Button
          variant="link"
          icon="refresh"
          label={t('retry')}
          onPress={() => setStatus('loading')}
        />
      </View>
    );
  }

  return (
    <View style={[styles.frame, style]}>
      {status === 'loading' && (
        <ActivityIndicator aria-label={t('loading')} color={colors.primary} />
      )}
      <Image
        accessible={!onPress}
        accessibilityLabel={label}
        source={source}
        contentFit="cover"
        transition={durationsMs.short}
        style={StyleSheet.absoluteFill}
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
      />
      {status === 'loaded' && onPress && (
        <Touchable aria-label={label} style={StyleSheet.absoluteFill} onPress={onPress} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceTinted,
  },
  message: { marginTop: spacing.sm },
}));
