import { act, renderHook } from '@testing-library/react-native';

import { advanceTime } from '@test/timers';

import { useDragReorder } from './useDragReorder';

const DROP = { from: 11, to: 1 };

async function dropRow(drop = DROP) {
  const onMove = jest.fn();
  const { result } = renderHook(() => useDragReorder(onMove));
  act(() => result.current.listHandlers.onDragEnd(drop));
  await advanceTime(200);
  return { onMove, result };
}

it('moves the row once when the list reports the reorder', async () => {
  const { onMove, result } = await dropRow();

  act(() => result.current.listHandlers.onReorder(DROP));
  await advanceTime(1_000);

  expect(onMove.mock.calls).toEqual([[11, 1]]);
  expect(result.current.rowKeyVersion).toBe(0);
});

it('moves the row and remounts the rows when the list reports no reorder', async () => {
  const { onMove, result } = await dropRow();

  await advanceTime(1_000);

  expect(onMove.mock.calls).toEqual([[11, 1]]);
  expect(result.current.rowKeyVersion).toBe(1);
});

it('ignores a reorder event that arrives after the timeout', async () => {
  const { onMove, result } = await dropRow();
  await advanceTime(1_000);

  act(() => result.current.listHandlers.onReorder(DROP));

  expect(onMove).toHaveBeenCalledTimes(1);
});

it('moves nothing when the row is dropped where it was', async () => {
  const { onMove } = await dropRow({ from: 1, to: 1 });

  await advanceTime(1_000);

  expect(onMove).not.toHaveBeenCalled();
});
