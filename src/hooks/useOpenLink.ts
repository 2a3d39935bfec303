import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useToast } from './useToast';

/** Returns a function that opens a URL in another app, or says that no app can. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation('common');
  const { showToast } = useToast();
  return (url) => {
    Linking.openURL(url).catch(() => showToast({ message: t('linkFailed') }));
  };
}
