import { useCallback, useEffect, useRef, useState } from 'react';
import type {
  ReorderableListDragEndEvent,
  ReorderableListReorderEvent,
} from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

/** Well above the list's drop animation of 200 ms. */
const REORDER_EVENT_TIMEOUT_MS = 500;

interface DragReorder {
  isDragging: boolean;
  /** Belongs in every row's key. It changes when the rows must remount to lose their offsets. */
  rowKeyVersion: number;
  listHandlers: {
    onDragStart: () => void;
    onDragEnd: (event: ReorderableListDragEndEvent) => void;
    onReorder: (event: ReorderableListReorderEvent) => void;
  };
}

/**
 * Calls `onMove` once per drop. react-native-reorderable-list 0.18 sends no `onReorder` when a row
 * is released exactly on its new position, yet draws it there, so a timeout covers that case.
 */
export function useDragReorder(onMove: (fromIndex: number, toIndex: number) => void): DragReorder {
  const [isDragging, setIsDragging] = useState(false);
  const [rowKeyVersion, setRowKeyVersion] = useState(0);
  /** Set from a drop until its move is applied. */
  const dropTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(dropTimer.current), []);

  const applyDrop = useCallback(
    ({ from, to }: ReorderableListReorderEvent) => {
      if (dropTimer.current === undefined) return;
      clearTimeout(dropTimer.current);
      dropTimer.current = undefined;
      onMove(from, to);
    },
    [onMove],
  );

  const finishDrag = useCallback(
    (drop: ReorderableListDragEndEvent) => {
      setIsDragging(false);
      if (drop.from === drop.to) return;
      dropTimer.current = setTimeout(() => {
        applyDrop(drop);
        setRowKeyVersion((version) => version + 1);
      }, REORDER_EVENT_TIMEOUT_MS);
    },
    [applyDrop],
  );

  const onDragStart = useCallback(() => {
    'worklet';
    scheduleOnRN(setIsDragging, true);
  }, []);

  const onDragEnd = useCallback(
    (drop: ReorderableListDragEndEvent) => {
      'worklet';
      scheduleOnRN(finishDrag, drop);
    },
    [finishDrag],
  );

  return {
    isDragging,
    rowKeyVersion,
    listHandlers: { onDragStart, onDragEnd, onReorder: applyDrop },
  };
}
