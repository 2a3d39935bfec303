import { createRandom } from '@/utils/createRandom';
import { yieldToUi } from '@/utils/yieldToUi';
import type { Point } from '@domain/geo';

import { calculatePathDistanceKm } from './calculatePathDistanceKm';
import { findNearestUnvisited, findNeighbors } from './initialPath';
import { MIN_GAIN, runLocalSearch } from './localSearch';
import { OpenPath, type PathNode } from './OpenPath';
import { projectPoint } from './planarGeometry';

const RANDOM_SEED = 20_240_611;
const ITERATIONS_PER_NODE = 20;
const MAX_ITERATION_COUNT = 3500;
const MAX_SEGMENT_LENGTH = 100;
/** How much longer than the best path an accepted path may be, in mean edge lengths. */
const ACCEPTANCE_MARGIN = 2;
const MIN_SAVING_KM = 1e-6;
const TIME_SLICE_MS = 20;

/** The stops at one point, which are always visited together. */
interface StopNode<Stop> extends PathNode {
  stops: Stop[];
}

/** A computation that pauses at each `yield`. */
type Task<Result> = Generator<void, Result>;

function createNode<Stop>(point: Point, pickup: Point): StopNode<Stop> {
  const { x, y } = projectPoint(point, pickup);
  return { x, y, index: 0, neighbors: [], isQueued: false, stops: [] };
}

function createStopNodes<Stop extends Point>(
  pickup: Point,
  stops: readonly Stop[],
): StopNode<Stop>[] {
  const nodesByPoint = new Map<string, StopNode<Stop>>();
  for (const stop of stops) {
    const key = `${stop.lat},${stop.lng}`;
    const node = nodesByPoint.get(key) ?? createNode<Stop>(stop, pickup);
    node.stops.push(stop);
    nodesByPoint.set(key, node);
  }
  return [...nodesByPoint.values()];
}

function* createNearestNeighborPath<Node extends PathNode>(
  startNode: Node,
  stopNodes: readonly Node[],
): Task<OpenPath<Node>> {
  // Sorting also makes the result independent of the stops' current order.
  const nodesByX = [startNode, ...stopNodes].sort((a, b) => a.x - b.x || a.y - b.y);
  for (const [index, node] of nodesByX.entries()) {
    node.neighbors = findNeighbors(nodesByX, index);
    yield;
  }

  const unvisitedNodes = new Set(nodesByX);
  const nodes: Node[] = [];
  let node: Node | undefined = startNode;
  while (node) {
    nodes.push(node);
    unvisitedNodes.delete(node);
    node = findNearestUnvisited(node, unvisitedNodes);
    yield;
  }
  return new OpenPath(nodes);
}

/** Exchanges two adjacent random segments, and returns the nodes at the changed edges. */
function perturbPath(path: OpenPath, random: () => number): (PathNode | undefined)[] {
  const { nodes } = path;
  const pickInteger = (min: number, max: number): number =>
    min + Math.floor(random() * (max - min + 1));
  const lastIndex = nodes.length - 1;
  const middle = pickInteger(2, lastIndex);
  const first = pickInteger(Math.max(1, middle - MAX_SEGMENT_LENGTH), middle - 1);
  const last = pickInteger(middle, Math.min(lastIndex, middle + MAX_SEGMENT_LENGTH));

  const edgeIndexes = [first - 1, first, middle - 1, middle, last, last + 1];
  const changedNodes = edgeIndexes.map((index) => nodes[index]);
  path.swapSegments(first, middle, last);
  return changedNodes;
}

/** Iterated local search. It counts iterations, not time, so that the result is deterministic. */
function* findShortPath<Node extends PathNode>(startNode: Node, stopNodes: Node[]): Task<Node[]> {
  const path = yield* createNearestNeighborPath(startNode, stopNodes);
  for (const node of [...path.nodes]) {
    runLocalSearch(path, [node]);
    yield;
  }
  path.commit();
  let best = { nodes: [...path.nodes], length: path.length };
  if (stopNodes.length < 2) return best.nodes;

  const random = createRandom(RANDOM_SEED);
  const iterationCount = Math.min(MAX_ITERATION_COUNT, ITERATIONS_PER_NODE * stopNodes.length);
  const meanEdgeLength = path.length / stopNodes.length;
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    runLocalSearch(path, perturbPath(path, random));
    if (path.length < best.length - MIN_GAIN)
      best = { nodes: [...path.nodes], length: path.length };

    // Accepting slightly longer paths early on lets the search leave a local optimum.
    const margin = ACCEPTANCE_MARGIN * meanEdgeLength * (1 - iteration / iterationCount);
    if (path.length <= best.length + margin) path.commit();
    else path.rollBack();
    yield;
  }
  return best.nodes;
}

async function runInTimeSlices<Result>(task: Task<Result>): Promise<Result> {
  for (;;) {
    await yieldToUi();
    const sliceEndTime = Date.now() + TIME_SLICE_MS;
    do {
      const step = task.next();
      if (step.done) return step.value;
    } while (Date.now() < sliceEndTime);
  }
}

/**
 * Returns `stops` in the order of a short path from `pickup`, or in their current order when no
 * shorter one is found. It yields to the UI as it works, and equal inputs give equal results.
 */
export async function optimizeStopOrder<Stop extends Point>(
  pickup: Point,
  stops: readonly Stop[],
): Promise<Stop[]> {
  const task = findShortPath(createNode<Stop>(pickup, pickup), createStopNodes(pickup, stops));
  const orderedStops = (await runInTimeSlices(task)).flatMap((node) => node.stops);
  const savingKm =
    calculatePathDistanceKm(pickup, stops) - calculatePathDistanceKm(pickup, orderedStops);
  return savingKm > MIN_SAVING_KM ? orderedStops : [...stops];
}
