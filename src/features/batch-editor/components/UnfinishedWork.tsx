import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ListItem, type IconName } from '@/components/ui';
import { createThemedStyles, radii, spacing } from '@/design-system';
import { useAppSelector } from '@/store/hooks';
import { NEW_STOP_FORM_KEY, selectStopForms, type Draft } from '@/store/slices/drafts';
import { createCountOptions, joinDetails } from '@/utils/format';

import { openImport, openStopForm } from '../draftRoutes';

interface WorkRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  disabled: boolean;
  onPress: () => void;
}

function WorkRow({ icon, ...itemProps }: WorkRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListItem leading={<Icon name={icon} color="warning" />} style={styles.row} {...itemProps} />
  );
}

interface UnfinishedWorkProps {
  draft: Draft;
  disabled: boolean;
}

/** Leads back to each unfinished Stop Form, and to pasted rows that are still under review. */
export function UnfinishedWork({ draft, disabled }: UnfinishedWorkProps): ReactElement {
  const { t } = useTranslation('editor');
  const stopForms = useAppSelector((state) => selectStopForms(state, draft.id));

  function getFormTitle(formKey: string): string {
    const index = draft.stops.findIndex(({ id }) => id === formKey);
    return index < 0 ? t('unfinished.newStop') : t('unfinished.editedStop', { number: index + 1 });
  }

  return (
    <>
      {Object.entries(stopForms).map(([formKey, values]) => (
        <WorkRow
          key={formKey}
          icon="create-outline"
          title={getFormTitle(formKey)}
          subtitle={joinDetails([values.recipientName.trim(), t('unfinished.stopHint')])}
          disabled={disabled}
          onPress={() =>
            openStopForm(draft.id, formKey === NEW_STOP_FORM_KEY ? undefined : formKey)
          }
        />
      ))}
      {draft.importRows.length > 0 && (
        <WorkRow
          icon="clipboard-outline"
          title={t('unfinished.importRows', createCountOptions(draft.importRows.length))}
          subtitle={t('unfinished.importHint')}
          disabled={disabled}
          onPress={() => openImport(draft.id)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  row: {
    marginBottom: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.card,
    backgroundColor: tones.warning.background,
  },
}));
