import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, Screen } from '@/components/layout';
import { EmptyView } from '@/components/ui';
import { useAppSelector } from '@/store/hooks';
import { selectDraft } from '@/store/slices/drafts';

import { ImportFlow } from '../components/ImportFlow';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation('stopImport');
  const router = useRouter();
  const { draftId, source } = useLocalSearchParams<{ draftId: string; source?: 'clipboard' }>();
  const draft = useAppSelector((state) => selectDraft(state, draftId));

  // The parameter is used once, so that restoring this route does not paste the list again.
  useEffect(() => {
    if (source) router.setParams({ source: undefined });
  }, [router, source]);

  return (
    <Screen>
      {draft ? (
        <ImportFlow draft={draft} startsWithClipboard={source === 'clipboard'} />
      ) : (
        <>
          <Header title={t('inputTitle')} />
          <EmptyView
            icon="document-outline"
            title={t('draftMissing.title')}
            message={t('draftMissing.message')}
            action={{
              label: t('draftMissing.action'),
              onPress: () => router.dismissTo('/batches'),
            }}
          />
        </>
      )}
    </Screen>
  );
}
