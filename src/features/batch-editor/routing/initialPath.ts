import { calculateDistance, type Neighbor, type PathNode } from './OpenPath';

const NEIGHBOR_COUNT = 10;

/** Returns the nodes nearest to `nodesByX[index]`. `nodesByX` must be sorted by `x`. */
export function findNeighbors(nodesByX: readonly PathNode[], index: number): Neighbor[] {
  const origin = nodesByX[index] as PathNode;
  const neighbors: Neighbor[] = [];
  let maxDistance = Infinity;

  for (const step of [1, -1]) {
    for (let otherIndex = index + step; ; otherIndex += step) {
      const node = nodesByX[otherIndex];
      if (!node || Math.abs(node.x - origin.x) >= maxDistance) break;
      const distance = calculateDistance(origin, node);
      if (distance >= maxDistance) continue;

      const rank = neighbors.findIndex((neighbor) => neighbor.distance > distance);
      neighbors.splice(rank === -1 ? neighbors.length : rank, 0, { node, distance });
      if (neighbors.length > NEIGHBOR_COUNT) neighbors.pop();
      maxDistance = neighbors[NEIGHBOR_COUNT - 1]?.distance ?? Infinity;
    }
  }
  return neighbors;
}

/** Returns the node of `unvisitedNodes` nearest to `origin`; undefined when the set is empty. */
export function findNearestUnvisited<Node extends PathNode>(
  origin: Node,
  unvisitedNodes: ReadonlySet<Node>,
): Node | undefined {
  const neighbor = origin.neighbors.find(({ node }) => unvisitedNodes.has(node as Node));
  if (neighbor) return neighbor.node as Node;

  let nearestNode: Node | undefined;
  let nearestDistance = Infinity;
  for (const node of unvisitedNodes) {
    const distance = calculateDistance(origin, node);
    if (distance < nearestDistance) [nearestNode, nearestDistance] = [node, distance];
  }
  return nearestNode;
}
