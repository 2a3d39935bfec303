import { Image, type ImageSource } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Photo, SectionHeader, useModalPresentation } from '@/components/ui';
import { createThemedStyles, sizes, spacing } from '@/design-system';
import { useProtectedImageSource } from '@/hooks/useProtectedImageSource';
import type { Stop } from '@/store/api';

import { useZoom } from '../hooks/useZoom';

function PhotoViewer(props: { source: ImageSource; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['batches', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { gesture, style, isZoomed, toggleZoom } = useZoom();

  return (
    // On Android a modal is outside the app's gesture root.
    <GestureHandlerRootView testID="photo-viewer" style={styles.viewer}>
      <StatusBar style="light" />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[styles.photo, style]}>
            <Image
              accessible
              accessibilityLabel={t('stop.proofLabel')}
              source={props.source}
              contentFit="contain"
              allowDownscaling={false}
              style={styles.photo}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={[styles.buttons, { marginTop: insets.top + spacing.md }]}>
        <IconButton
          variant="floating"
          icon="close"
          label={t('common:close')}
          onPress={props.onClose}
        />
        <IconButton
          variant="floating"
          icon={isZoomed ? 'contract' : 'expand'}
          label={t(isZoomed ? 'stop.zoomOut' : 'stop.zoomIn')}
          onPress={toggleZoom}
        />
      </View>
    </GestureHandlerRootView>
  );
}

export function ProofPhoto({ stop }: { stop: Stop }): ReactElement | null {
  const { t } = useTranslation('batches');
  const styles = useStyles();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const isViewerPresented = useModalPresentation(isViewerOpen);
  const source = useProtectedImageSource(`/stops/${stop.id}/proof`, stop.proofPhotoKey);
  if (!source) return null;

  const closeViewer = (): void => setIsViewerOpen(false);
  return (
    <View style={styles.section}>
      <SectionHeader title={t('stop.proof')} />
      <Photo
        source={source}
        label={t('stop.proofLabel')}
        style={styles.preview}
        onPress={() => setIsViewerOpen(true)}
      />
      <Modal
        statusBarTranslucent
        navigationBarTranslucent
        animationType="fade"
        visible={isViewerPresented}
        onRequestClose={closeViewer}
      >
        <PhotoViewer source={source} onClose={closeViewer} />
      </Modal>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: spacing.sm },
  preview: { aspectRatio: 3 / 2 },
  viewer: { flex: 1, overflow: 'hidden', backgroundColor: colors.mediaBackground },
  photo: { flex: 1 },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: sizes.screenPadding,
    pointerEvents: 'box-none',
  },
}));
