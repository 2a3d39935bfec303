import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorView } from '@/components/ui';
import { createThemedStyles } from '@/design-system';
import { useServices } from '@/providers/ServicesProvider';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation('navigation');
  const styles = useStyles();
  const { crashReporter } = useServices();

  useEffect(() => {
    crashReporter.reportCrash(error);
    hideSplashScreen();
  }, [crashReporter, error]);

  return (
    <View style={styles.screen}>
      <ErrorView
        icon="alert-circle-outline"
        title={t('crash.title')}
        message={t('crash.message')}
        onRetry={() => void retry()}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
}));
