import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, Screen } from '@/components/layout';
import { EmptyView } from '@/components/ui';
import { useGoBack } from '@/hooks/useGoBack';

/** The screen for splitting or moving the stops of a draft that has fewer than 2. */
export function TooFewStopsView({ title }: { title: string }): ReactElement {
  const { t } = useTranslation('editor');
  const goBack = useGoBack();
  return (
    <Screen>
      <Header title={title} />
      <EmptyView
        title={t('tooFewStops.title')}
        message={t('tooFewStops.message')}
        action={{ label: t('tooFewStops.action'), onPress: goBack }}
      />
    </Screen>
  );
}
