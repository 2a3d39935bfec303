import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ButtonRow } from '@/components/ui';
import { sizes, spacing } from '@/design-system';

import { openImport, openStopForm } from '../draftRoutes';

interface AddStopButtonsProps {
  draftId: string;
  disabled: boolean;
}

export function AddStopButtons({ draftId, disabled }: AddStopButtonsProps): ReactElement {
  const { t } = useTranslation('editor');
  const sharedProps = { variant: 'tinted', size: 'small', disabled } as const;
  return (
    <View style={styles.container}>
      <ButtonRow
        buttons={[
          {
            ...sharedProps,
            icon: 'add',
            label: t('addStop'),
            onPress: () => openStopForm(draftId),
          },
          {
            ...sharedProps,
            icon: 'clipboard-outline',
            label: t('pasteList'),
            onPress: () => openImport(draftId, 'clipboard'),
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: sizes.screenPadding, paddingTop: spacing.sm },
});
