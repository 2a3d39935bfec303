import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/layout';
import { Button, ErrorView, Logo, Skeleton, SkeletonGroup } from '@/components/ui';
import { radii, spacing } from '@/design-system';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useGetVendorQuery } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';
import { endSession } from '@/store/slices/sessionSlice';

/** Shown after sign-in until the profile has loaded. Later launches use the saved profile. */
export function LaunchScreen(): ReactElement {
  const { t } = useTranslation('navigation');
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const { error, isFetching, refetch } = useGetVendorQuery();

  return (
    <Screen>
      {error ? (
        <View style={styles.error}>
          <ErrorView
            title={t('launch.errorTitle')}
            message={getErrorMessage(error)}
            retrying={isFetching}
            onRetry={() => void refetch()}
          />
          <Button
            variant="link"
            label={t('launch.backToSignIn')}
            onPress={() => dispatch(endSession('interrupted'))}
          />
        </View>
      ) : (
        <SkeletonGroup style={styles.skeleton}>
          <Logo size={36} />
          <Skeleton height={44} radius={radii.control} />
          <Skeleton height={200} radius={radii.card} />
          <Skeleton height={64} radius={radii.card} />
          <Skeleton height={52} radius={radii.control} />
        </SkeletonGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  error: { flex: 1, justifyContent: 'center', alignItems: 'center', padding: spacing.lg },
  skeleton: { padding: spacing.lg, gap: spacing.md },
});
