import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorView, Skeleton, SkeletonGroup } from '@/components/ui';
import { createThemedStyles, radii, sizes, spacing } from '@/design-system';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import { PanelFrame } from './PanelFrame';
import { PickerTopBar } from './PickerTopBar';

interface PickerFallbackProps {
  isLoading: boolean;
  /** Undefined when the city is no longer listed. */
  error: unknown;
  onRetry: () => void;
  onClose: () => void;
}

/** Shown while the city's zones and tariff are unknown. */
export function PickerFallback(props: PickerFallbackProps): ReactElement {
  const { isLoading, error, onRetry, onClose } = props;
  const { t } = useTranslation(['locations', 'errors']);
  const styles = useStyles();
  const getErrorMessage = useErrorMessage();

  if (!isLoading) {
    return (
      <>
        <PickerTopBar onBack={onClose} />
        <ErrorView
          title={t('picker.loadFailed')}
          message={error ? getErrorMessage(error) : t('errors:city_unavailable')}
          onRetry={onRetry}
        />
      </>
    );
  }
  return (
    <View style={styles.map}>
      <PickerTopBar onBack={onClose}>
        <View style={styles.searchField} />
      </PickerTopBar>
      <PanelFrame>
        <SkeletonGroup style={styles.skeletons}>
          <Skeleton width="55%" height={24} />
          <Skeleton width="35%" height={14} />
          <Skeleton height={sizes.button} radius={radii.control} />
        </SkeletonGroup>
      </PanelFrame>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, map }) => ({
  map: { flex: 1, justifyContent: 'space-between', backgroundColor: map.land },
  searchField: {
    flex: 1,
    height: sizes.input,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  skeletons: { gap: spacing.md },
}));
