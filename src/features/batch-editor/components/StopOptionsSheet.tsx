import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type IconName } from '@/components/ui';
import type { DraftStop } from '@/store/slices/drafts';

import type { StopActions } from '../hooks/useStopActions';
import { listStopMoves, type StopMove } from '../stopMoves';

const MOVE_ICONS: Record<StopMove['name'], IconName> = {
  top: 'arrow-up',
  up: 'chevron-up',
  down: 'chevron-down',
  bottom: 'arrow-down',
};

interface StopOptionsSheetProps {
  stops: readonly DraftStop[];
  stopId: string | null;
  actions: StopActions;
  onClose: () => void;
}

/** Does by taps what dragging and swiping do. */
export function StopOptionsSheet({
  stops,
  stopId,
  actions,
  onClose,
}: StopOptionsSheetProps): ReactElement | null {
  const { t } = useTranslation('editor');
  const index = stops.findIndex(({ id }) => id === stopId);
  const stop = stops[index];
  if (!stop) return null;

  return (
    <ActionSheet
      visible
      title={t('stop.optionsTitle', { number: index + 1, name: stop.recipientName })}
      onClose={onClose}
      actions={[
        ...listStopMoves(index, stops.length).map(({ name, toIndex }) => ({
          label: t(`stop.moves.${name}`),
          icon: MOVE_ICONS[name],
          onPress: () => actions.moveStop(index, toIndex),
        })),
        {
          label: t('stop.remove'),
          icon: 'trash-outline',
          destructive: true,
          onPress: () => actions.removeStop(stop.id),
        },
      ]}
    />
  );
}
