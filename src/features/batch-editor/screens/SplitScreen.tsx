import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { RouteMap } from '@/components/business/RouteMap';
import { ActionBar, Header, Screen } from '@/components/layout';
import { Button } from '@/components/ui';
import { sizes, spacing } from '@/design-system';
import { useServiceArea } from '@/hooks/useServiceArea';
import { useToast } from '@/hooks/useToast';
import { useVendor } from '@/hooks/useVendor';
import type { Draft } from '@/store/slices/drafts';

import { DraftGoneView } from '../components/DraftGoneView';
import { GroupCountStepper } from '../components/GroupCountStepper';
import { GroupRow } from '../components/GroupRow';
import { TooFewStopsView } from '../components/TooFewStopsView';
import { useDraftDivision } from '../hooks/useDraftDivision';
import { useDraftLock } from '../hooks/useDraftLock';
import { useRouteDraft } from '../hooks/useRouteDraft';
import { splitStopsByArea } from '../routing';
import { getMaxGroupCount, MIN_GROUP_COUNT, suggestGroupCount } from '../splitPlan';

const MAP_HEIGHT = 260;

function SplitPreview({ source }: { source: Draft }): ReactElement {
  const { t } = useTranslation('editor');
  const { showToast } = useToast();
  const area = useServiceArea(useVendor()?.cityId);
  const lock = useDraftLock(source);
  const { draft, moveGroups } = useDraftDivision(source);
  const { pickup, note, stops } = draft;
  const [chosenCount, setChosenCount] = useState(() => suggestGroupCount(stops.length));
  const groupCount = Math.min(chosenCount, getMaxGroupCount(stops.length));
  // The stepper responds at once, and a large draft's preview follows.
  const previewCount = useDeferredValue(groupCount);
  const groups = useMemo(
    () => splitStopsByArea(pickup, stops, Math.max(MIN_GROUP_COUNT, previewCount)),
    [pickup, stops, previewCount],
  );
  if (stops.length < MIN_GROUP_COUNT) return <TooFewStopsView title={t('split.title')} />;

  function splitDraft(): void {
    // `groups` may still be the preview of the previous count.
    const newDrafts = moveGroups(splitStopsByArea(pickup, stops, groupCount).slice(1));
    if (newDrafts) showToast({ message: t('split.done', { count: newDrafts.length }) });
  }

  return (
    <Screen testID="split-screen">
      <Header title={t('split.title')} />
      <ScrollView contentContainerStyle={styles.content}>
        <RouteMap pickup={pickup} groups={groups} height={MAP_HEIGHT} style={styles.map} />
        <GroupCountStepper
          groupCount={groupCount}
          stopCount={stops.length}
          onChange={setChosenCount}
        />
        {groups.map((groupStops, groupIndex) => (
          <GroupRow
            key={groupIndex}
            content={{ pickup, note, stops: groupStops }}
            groupIndex={groupIndex}
            area={area}
          />
        ))}
      </ScrollView>
      <ActionBar hint={lock ? t(`lock.${lock}`) : t('split.hint')}>
        <Button
          label={t('split.action', { count: groupCount })}
          disabled={lock !== null}
          onPress={splitDraft}
        />
      </ActionBar>
    </Screen>
  );
}

export function SplitScreen(): ReactElement {
  const { draft, lastDraft } = useRouteDraft();
  return draft ? <SplitPreview source={draft} /> : <DraftGoneView batchId={lastDraft?.batchId} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.screenPadding, paddingVertical: spacing.xs },
  map: { marginBottom: spacing.xs },
});
