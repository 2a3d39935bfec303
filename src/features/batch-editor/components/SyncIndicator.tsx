import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable, type IconName } from '@/components/ui';
import { MAX_COMPACT_FONT_SCALE, sizes, spacing, type ColorName } from '@/design-system';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useToast } from '@/hooks/useToast';
import { useAppSelector } from '@/store/hooks';
import { selectHasStorageError, selectStopForms, type Draft } from '@/store/slices/drafts';

import { getSyncState, type SyncState } from '../syncState';

const SAVING_LABEL_TIMEOUT_MS = 15_000;

const APPEARANCES: Record<SyncState, { icon: IconName; color: ColorName }> = {
  saved: { icon: 'cloud-done-outline', color: 'textSecondary' },
  saving: { icon: 'cloud-upload-outline', color: 'textSecondary' },
  local: { icon: 'phone-portrait-outline', color: 'textSecondary' },
  rejected: { icon: 'alert-circle', color: 'danger' },
  storageError: { icon: 'alert-circle', color: 'danger' },
};

/** True once the save with `idempotencyKey` has gone unanswered for long, as with a failing server. */
function useIsSaveOverdue(idempotencyKey: string | undefined): boolean {
  const [overdueKey, setOverdueKey] = useState<string | null>(null);
  useEffect(() => {
    if (!idempotencyKey) return undefined;
    const timer = setTimeout(() => setOverdueKey(idempotencyKey), SAVING_LABEL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [idempotencyKey]);
  return overdueKey === idempotencyKey;
}

/** Says where the draft is saved. A tap explains it. */
export function SyncIndicator({ draft }: { draft: Draft }): ReactElement | null {
  const { t } = useTranslation('editor');
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const isSaveOverdue = useIsSaveOverdue(draft.pendingSave?.idempotencyKey);
  const syncState = useAppSelector((state) =>
    getSyncState(draft, {
      stopForms: selectStopForms(state, draft.id),
      canSync: isOnline && !isSaveOverdue,
      hasStorageError: selectHasStorageError(state),
    }),
  );
  if (!syncState) return null;

  const { icon, color } = APPEARANCES[syncState];
  return (
    <Touchable
      style={styles.indicator}
      onPress={() => showToast({ message: t(`sync.${syncState}.detail`) })}
    >
      <Icon name={icon} size={16} color={color} />
      <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {t(`sync.${syncState}.label`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
});
