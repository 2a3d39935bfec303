import type { PlanarPoint } from './planarGeometry';

// Read once: an interpreter would look up the global on each call in the innermost loop.
const { sqrt } = Math;

export interface PathNode extends PlanarPoint {
  /** The node's current index in the path. */
  index: number;
  /** The nearest other nodes, nearest first. */
  neighbors: Neighbor[];
  /** True while the node waits in the local search's queue. */
  isQueued: boolean;
}

export interface Neighbor {
  node: PathNode;
  distance: number;
}

/** An undefined node is the index after the path's end, which costs nothing to reach. */
export function calculateDistance(from: PathNode | undefined, to: PathNode | undefined): number {
  if (!from || !to) return 0;
  const xOffset = from.x - to.x;
  const yOffset = from.y - to.y;
  return sqrt(xOffset * xOffset + yOffset * yOffset);
}

/** A path with a fixed first node and a free end, whose edits can be rolled back. */
export class OpenPath<Node extends PathNode = PathNode> {
  readonly nodes: Node[];
  length = 0;
  private readonly committedNodes: Node[];
  private committedLength: number;
  /** The range of indexes edited since the last commit, which bounds the cost of copying. */
  private firstEditedIndex: number;
  private lastEditedIndex = 0;

  constructor(nodes: Node[]) {
    this.nodes = nodes;
    nodes.forEach((node, index) => {
      node.index = index;
      this.length += calculateDistance(node, nodes[index + 1]);
    });
    this.committedNodes = [...nodes];
    this.committedLength = this.length;
    this.firstEditedIndex = nodes.length;
  }

  /** Reverses the nodes from `first` to `last`, inclusive. `first` must be at least 1. */
  reverse(first: number, last: number): void {
    if (first >= last) return;
    const { nodes } = this;
    this.length +=
      calculateDistance(nodes[first - 1], nodes[last]) +
      calculateDistance(nodes[first], nodes[last + 1]) -
      calculateDistance(nodes[first - 1], nodes[first]) -
      calculateDistance(nodes[last], nodes[last + 1]);
    if (first < this.firstEditedIndex) this.firstEditedIndex = first;
    if (last > this.lastEditedIndex) this.lastEditedIndex = last;

    for (let left = first, right = last; left < right; left++, right--) {
      const leftNode = nodes[left] as Node;
      const rightNode = nodes[right] as Node;
      nodes[left] = rightNode;
      nodes[right] = leftNode;
      rightNode.index = left;
      leftNode.index = right;
    }
  }

  /** Exchanges the adjacent segments [first, middle) and [middle, last]. */
  swapSegments(first: number, middle: number, last: number): void {
    this.reverse(first, middle - 1);
    this.reverse(middle, last);
    this.reverse(first, last);
  }

  commit(): void {
    this.copyEditedRange(this.nodes, this.committedNodes);
    this.committedLength = this.length;
  }

  /** Undoes every edit since the last commit. */
  rollBack(): void {
    this.copyEditedRange(this.committedNodes, this.nodes);
    this.length = this.committedLength;
  }

  private copyEditedRange(source: readonly Node[], target: Node[]): void {
    const { firstEditedIndex, lastEditedIndex } = this;
    for (let index = firstEditedIndex; index <= lastEditedIndex; index++) {
      const node = source[index] as Node;
      target[index] = node;
      node.index = index;
    }
    this.firstEditedIndex = this.nodes.length;
    this.lastEditedIndex = 0;
  }
}
