import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, Header, Screen } from '@/components/layout';
import { Button } from '@/components/ui';
import { useServiceArea } from '@/hooks/useServiceArea';
import { useToast } from '@/hooks/useToast';
import { useVendor } from '@/hooks/useVendor';
import type { Draft } from '@/store/slices/drafts';
import { createCountOptions } from '@/utils/format';

import { DraftGoneView } from '../components/DraftGoneView';
import { SelectableStopRow } from '../components/SelectableStopRow';
import { TooFewStopsView } from '../components/TooFewStopsView';
import { useDraftDivision } from '../hooks/useDraftDivision';
import { useDraftLock } from '../hooks/useDraftLock';
import { useRouteDraft } from '../hooks/useRouteDraft';
import { MIN_GROUP_COUNT } from '../splitPlan';

function StopSelection({ source }: { source: Draft }): ReactElement {
  const { t } = useTranslation(['editor', 'common']);
  const { showToast } = useToast();
  const { tariff } = useServiceArea(useVendor()?.cityId);
  const lock = useDraftLock(source);
  const { draft, moveGroups } = useDraftDivision(source);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());

  const toggleStop = useCallback((stopId: string) => {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(stopId)) ids.add(stopId);
      return ids;
    });
  }, []);

  if (draft.stops.length < MIN_GROUP_COUNT) return <TooFewStopsView title={t('move.title')} />;

  const selectedStops = draft.stops.filter(({ id }) => selectedIds.has(id));
  const hasSelection = selectedStops.length > 0;
  const stops = t('stopCount', createCountOptions(selectedStops.length));

  function getBlocker(): string | undefined {
    if (lock) return t(`lock.${lock}`);
    if (!hasSelection) return t('move.noneSelected');
    return selectedStops.length === draft.stops.length ? t('move.allSelected') : undefined;
  }

  function moveSelectedStops(): void {
    const newDraft = moveGroups([selectedStops])?.[0];
    if (!newDraft) return;
    showToast({
      message: t('move.done', { stops }),
      action: { label: t('move.open'), onPress: () => router.push(`/drafts/${newDraft.id}`) },
    });
  }

  const blocker = getBlocker();
  return (
    <Screen testID="move-stops-screen">
      <Header
        title={t('move.title')}
        trailing={
          hasSelection && (
            <Button
              variant="link"
              label={t('common:clear')}
              onPress={() => setSelectedIds(new Set())}
            />
          )
        }
      />
      <FlashList
        data={draft.stops}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <SelectableStopRow
            stop={item}
            index={index}
            pickup={draft.pickup}
            tariff={tariff}
            isSelected={selectedIds.has(item.id)}
            onToggle={toggleStop}
          />
        )}
      />
      <ActionBar hint={blocker}>
        <Button
          label={hasSelection ? t('move.actionWithCount', { stops }) : t('move.action')}
          disabled={blocker !== undefined}
          onPress={moveSelectedStops}
        />
      </ActionBar>
    </Screen>
  );
}

export function MoveStopsScreen(): ReactElement {
  const { draft, lastDraft } = useRouteDraft();
  return draft ? <StopSelection source={draft} /> : <DraftGoneView batchId={lastDraft?.batchId} />;
}
