export interface StopMove {
  name: 'top' | 'up' | 'down' | 'bottom';
  toIndex: number;
}

/** Returns the moves that can replace a drag, leaving out those with no effect or the same one. */
export function listStopMoves(index: number, stopCount: number): StopMove[] {
  const lastIndex = stopCount - 1;
  const moves: StopMove[] = [];
  if (index > 1) moves.push({ name: 'top', toIndex: 0 });
  if (index > 0) moves.push({ name: 'up', toIndex: index - 1 });
  if (index < lastIndex) moves.push({ name: 'down', toIndex: index + 1 });
  if (index < lastIndex - 1) moves.push({ name: 'bottom', toIndex: lastIndex });
  return moves;
}

/** Returns the smallest stop count for which the stop at `index` has the same move names. */
export function capStopCount(index: number, stopCount: number): number {
  return Math.min(stopCount, index + 3);
}
