import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ListItem } from '@/components/ui';
import { useOpenLink } from '@/hooks/useOpenLink';

export function PrivacyPolicyItem({ url }: { url: string }): ReactElement {
  const { t } = useTranslation('profile');
  const openLink = useOpenLink();
  return (
    <ListItem
      role="link"
      icon="document-text-outline"
      title={t('privacy.policy')}
      trailing={<Icon name="open-outline" size={16} color="textSecondary" />}
      onPress={() => openLink(url)}
    />
  );
}
