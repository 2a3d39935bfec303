import * as Haptics from 'expo-haptics';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Icon, IconButton, Text, Touchable } from '@/components/ui';
import { createThemedStyles, sizes, spacing } from '@/design-system';

import { openStopForm } from '../draftRoutes';
import type { StopActions } from '../hooks/useStopActions';
import { listStopMoves } from '../stopMoves';
import { StopSummary, type StopSummaryProps } from './StopSummary';

export const DRAG_DELAY_MS = 250;

const REMOVE_SWIPE_DISTANCE = 120;
/** Wider than any screen, so that a swipe to the right is left to the system's back gesture. */
const UNREACHABLE_SWIPE_DISTANCE = 10_000;

function RemoveBackground(): ReactElement {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.removeBackground}>
      <Icon name="trash-outline" color="background" />
      <Text variant="bodyStrong" color="background">
        {t('stop.swipeToRemove')}
      </Text>
    </View>
  );
}

const renderRemoveBackground = (): ReactElement => <RemoveBackground />;

interface StopRowProps extends StopSummaryProps {
  draftId: string;
  /** Unlike the stop count, it does not render every row again when a stop is added. */
  cappedStopCount: number;
  disabled: boolean;
  actions: StopActions;
  onShowOptions: (stopId: string) => void;
}

/** A tap edits the stop, a long press drags it, and a swipe to the left removes it. */
export const StopRow = memo(function StopRow({
  draftId,
  cappedStopCount,
  disabled,
  actions,
  onShowOptions,
  ...summaryProps
}: StopRowProps): ReactElement {
  const { stop, index } = summaryProps;
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const drag = useReorderableDrag();
  const moves = listStopMoves(index, cappedStopCount);
  const accessibilityActions = [
    ...moves.map(({ name }) => ({ name, label: t(`stop.moves.${name}`) })),
    { name: 'remove', label: t('stop.remove') },
  ];

  function startDrag(): void {
    void Haptics.selectionAsync();
    drag();
  }

  function runAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'remove') actions.removeStop(stop.id);
    else actions.applyMove(index, actionName);
  }

  return (
    <ReanimatedSwipeable
      enabled={!disabled}
      rightThreshold={REMOVE_SWIPE_DISTANCE}
      dragOffsetFromLeftEdge={UNREACHABLE_SWIPE_DISTANCE}
      overshootRight={false}
      renderRightActions={renderRemoveBackground}
      onSwipeableWillOpen={() => actions.removeStop(stop.id)}
    >
      <View style={styles.surface}>
        <View style={styles.row}>
          <Touchable
            testID="stop-row"
            disabled={disabled}
            delayLongPress={DRAG_DELAY_MS}
            accessibilityActions={disabled ? undefined : accessibilityActions}
            style={styles.summary}
            onPress={() => openStopForm(draftId, stop.id)}
            onLongPress={startDrag}
            onAccessibilityAction={runAccessibilityAction}
          >
            <StopSummary {...summaryProps} />
          </Touchable>
          <IconButton
            icon="reorder-two-outline"
            iconSize={20}
            color="textSecondary"
            label={t('stop.options', { number: index + 1 })}
            disabled={disabled}
            delayLongPress={DRAG_DELAY_MS}
            style={styles.handle}
            onPress={() => onShowOptions(stop.id)}
            onLongPress={startDrag}
          />
        </View>
      </View>
    </ReanimatedSwipeable>
  );
});

const useStyles = createThemedStyles(({ colors, tones }) => ({
  surface: { paddingHorizontal: sizes.screenPadding, backgroundColor: colors.background },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  handle: { marginRight: -spacing.md },
  removeBackground: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: sizes.screenPadding,
    backgroundColor: tones.danger.foreground,
  },
}));
