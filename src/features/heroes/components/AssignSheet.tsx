import { canTransitionBatch } from '@domain/statuses';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, ConfirmSheet, Notice } from '@/components/ui';
import { useBatchWrite } from '@/features/batch-detail';
import { useDurationText } from '@/hooks/useDurationText';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';
import { useToast } from '@/hooks/useToast';
import { api, type Batch, type Hero } from '@/store/api';
import { useAppDispatch } from '@/store/hooks';

import { getInactiveMs } from '../heroRanking';
import { HeroSummary } from './HeroSummary';

const HERO_ERROR_CODES = ['hero_offline', 'hero_unavailable'];

interface AssignSheetProps {
  visible: boolean;
  batch: Batch;
  /** The live record, so that the words follow a change of availability. */
  hero: Hero;
  coveredCount: number;
  onClose: () => void;
  /** Called when there is no hero left to choose. */
  onFinish: () => void;
}

export function AssignSheet(props: AssignSheetProps): ReactElement {
  const { visible, batch, hero, coveredCount, onClose, onFinish } = props;
  const { t } = useTranslation(['heroes', 'errors']);
  const dispatch = useAppDispatch();
  const getDurationText = useDurationText();
  const isOnline = useIsOnline();
  const now = useNow();
  const { showToast } = useToast();
  const { sendWrite, isSending, errorMessage, clearError } = useBatchWrite(batch);
  const name = hero.fullName;

  function closeSheet(): void {
    clearError();
    onClose();
  }

  async function assignHero(): Promise<void> {
    const outcome = await sendWrite({ type: 'assign', heroId: hero.id });
    if (outcome.status === 'failed') {
      const isListOutdated = HERO_ERROR_CODES.includes(outcome.error.code);
      if (isListOutdated) dispatch(api.util.invalidateTags(['Heroes']));
      return;
    }
    closeSheet();
    const isAssigned = outcome.status === 'applied';
    if (isAssigned) showToast({ message: t('assigned', { name }) });
    if (isAssigned || !canTransitionBatch(outcome.batch.status, 'assigned')) onFinish();
  }

  function getDisabledText(): string | undefined {
    if (!isOnline) return t('offlineHint');
    return hero.availability === 'offline' ? t('errors:hero_offline') : undefined;
  }

  const isBusy = hero.availability === 'busy';
  const inactiveMs = getInactiveMs(hero, now);
  const replacedHero = batch.heroId === hero.id ? null : batch.hero;
  const warnings = [
    replacedHero && t('confirm.reassignment', { name: replacedHero.fullName }),
    inactiveMs !== null && t('confirm.inactive', { duration: getDurationText(inactiveMs) }),
  ].filter(Boolean);

  return (
    <ConfirmSheet
      visible={visible}
      icon={isBusy ? 'time' : 'bicycle'}
      tone={isBusy ? 'warning' : 'success'}
      title={t(isBusy ? 'confirm.busyTitle' : 'confirm.title', { name })}
      message={
        isBusy ? t('confirm.busyMessage') : t('confirm.message', { reference: batch.reference })
      }
      confirmLabel={t(isBusy ? 'confirm.assignBusy' : 'confirm.assign')}
      cancelLabel={t('confirm.cancel')}
      confirmDisabled={getDisabledText() !== undefined}
      loading={isSending}
      error={getDisabledText() ?? errorMessage}
      onConfirm={() => void assignHero()}
      onCancel={closeSheet}
    >
      {warnings.length > 0 && <Notice tone="neutral" message={warnings.join(' ')} />}
      <Card style={styles.hero}>
        <HeroSummary hero={hero} batch={batch} coveredCount={coveredCount} now={now} />
      </Card>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row' },
});
