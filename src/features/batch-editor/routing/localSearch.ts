import { calculateDistance, type OpenPath, type PathNode } from './OpenPath';

/** About 0.1 mm. Smaller gains are rounding error, and accepting them could loop forever. */
export const MIN_GAIN = 1e-9;
const MAX_MOVED_NODE_COUNT = 3;

/** 1 looks towards the end of the path, and -1 towards its start. */
type Direction = 1 | -1;
const DIRECTIONS: readonly Direction[] = [1, -1];

/** The nodes at the edges that a move changed, or null when no move shortens the path. */
type ChangedNodes = (PathNode | undefined)[] | null;

/** 2-opt: replaces an edge of `node` with an edge to a nearer neighbor, by one reversal. */
function applyTwoOptMove(path: OpenPath, node: PathNode, direction: Direction): ChangedNodes {
  const adjacent = path.nodes[node.index + direction];
  const removedDistance = calculateDistance(node, adjacent);

  for (const { node: neighbor, distance } of node.neighbors) {
    if (distance >= removedDistance) break;
    if (neighbor.index + direction < 0) continue;
    const neighborAdjacent = path.nodes[neighbor.index + direction];
    const gain =
      removedDistance +
      calculateDistance(neighbor, neighborAdjacent) -
      distance -
      calculateDistance(adjacent, neighborAdjacent);
    if (gain <= MIN_GAIN) continue;

    const low = Math.min(node.index, neighbor.index);
    const high = Math.max(node.index, neighbor.index);
    if (direction === 1) path.reverse(low + 1, high);
    else path.reverse(low, high - 1);
    return [node, adjacent, neighbor, neighborAdjacent];
  }
  return null;
}

/** Moves the segment from `head` to `tail` beside `neighbor`, with `head` adjacent to it. */
function moveSegment(
  path: OpenPath,
  [head, tail]: [PathNode, PathNode],
  neighbor: PathNode,
  side: Direction,
): void {
  const first = Math.min(head.index, tail.index);
  const last = Math.max(head.index, tail.index);
  const gapEnd = side === 1 ? neighbor.index + 1 : neighbor.index;
  if (gapEnd > last) path.swapSegments(first, last + 1, gapEnd - 1);
  else path.swapSegments(gapEnd, first, last);

  if (head.index !== neighbor.index + side) {
    path.reverse(Math.min(head.index, tail.index), Math.max(head.index, tail.index));
  }
}

/** Or-opt: moves a short segment that starts at `head` to beside one of `head`'s neighbors. */
function applyOrOptMove(path: OpenPath, head: PathNode, direction: Direction): ChangedNodes {
  const { nodes } = path;
  if (head.index === 0) return null;
  const beforeHead = nodes[head.index - direction];
  const headDistance = calculateDistance(beforeHead, head);

  for (let offset = 0; offset < MAX_MOVED_NODE_COUNT; offset++) {
    const tail = nodes[head.index + offset * direction];
    if (!tail || tail.index === 0) break;
    const afterTail = nodes[tail.index + direction];
    const removalGain =
      headDistance + calculateDistance(tail, afterTail) - calculateDistance(beforeHead, afterTail);
    const first = direction === 1 ? head.index : tail.index;
    const last = first + offset;

    for (const { node: neighbor, distance } of head.neighbors) {
      if (distance >= removalGain) break;
      if (neighbor.index >= first && neighbor.index <= last) continue;

      for (const side of DIRECTIONS) {
        const otherIndex = neighbor.index + side;
        if (otherIndex < 0 || (otherIndex >= first && otherIndex <= last)) continue;
        const other = nodes[otherIndex];
        const insertionCost =
          distance + calculateDistance(tail, other) - calculateDistance(neighbor, other);
        if (removalGain - insertionCost <= MIN_GAIN) continue;

        moveSegment(path, [head, tail], neighbor, side);
        return [beforeHead, head, tail, afterTail, neighbor, other];
      }
    }
  }
  return null;
}

/** Applies shortening moves around `startNodes`, and around each change, until none is left. */
export function runLocalSearch(
  path: OpenPath,
  startNodes: readonly (PathNode | undefined)[],
): void {
  const queue: PathNode[] = [];
  const enqueueNode = (node: PathNode | undefined): void => {
    if (!node || node.isQueued) return;
    node.isQueued = true;
    queue.push(node);
  };

  startNodes.forEach(enqueueNode);
  for (let node = queue.pop(); node; node = queue.pop()) {
    node.isQueued = false;
    const changedNodes =
      applyTwoOptMove(path, node, 1) ??
      applyTwoOptMove(path, node, -1) ??
      applyOrOptMove(path, node, 1) ??
      applyOrOptMove(path, node, -1);
    changedNodes?.forEach(enqueueNode);
  }
}
