import type { Point } from '@domain/geo';

import type { Draft, DraftRejection, DraftStop } from '@/store/slices/drafts';

export type PointProblem = 'outsideArea' | 'rejected';

export type AreaCheck = (point: Point) => boolean;

export interface DraftProblems {
  pickup: PointProblem | undefined;
  /** In the order of the stops. */
  byStopId: ReadonlyMap<string, PointProblem>;
}

/** An edit may have fixed what the server refused, so a rejection counts only for its revision. */
export function getCurrentRejection(draft: Draft): DraftRejection | null {
  return draft.rejection?.revision === draft.revision ? draft.rejection : null;
}

/**
 * Returns a test for "inside the service area" that caches by object identity, so that an edit
 * tests only the edited stop. While the zones are unknown, every point passes.
 */
export function createAreaCheck(locateZone: ((point: Point) => unknown) | undefined): AreaCheck {
  if (!locateZone) return () => true;
  const cache = new WeakMap<Point, boolean>();
  return (point) => {
    const isInside = cache.get(point) ?? locateZone(point) !== null;
    cache.set(point, isInside);
    return isInside;
  };
}

export function findDraftProblems(
  { pickup, stops }: { pickup: Point; stops: readonly DraftStop[] },
  rejection: DraftRejection | null,
  isInsideArea: AreaCheck,
): DraftProblems {
  const rejectedIds = new Set(rejection?.stopIds);

  function getProblem(point: Point, isRejected: boolean): PointProblem | undefined {
    if (!isInsideArea(point)) return 'outsideArea';
    return isRejected ? 'rejected' : undefined;
  }

  const byStopId = new Map<string, PointProblem>();
  for (const stop of stops) {
    const problem = getProblem(stop, rejectedIds.has(stop.id));
    if (problem) byStopId.set(stop.id, problem);
  }
  return { pickup: getProblem(pickup, rejection?.isPickupRejected ?? false), byStopId };
}

/** Returns the stops that have `problem`, each with its number in the list, from 1. */
export function findStopsWithProblem(
  stops: readonly DraftStop[],
  problems: DraftProblems,
  problem: PointProblem,
): { id: string; number: number }[] {
  return stops.flatMap(({ id }, index) =>
    problems.byStopId.get(id) === problem ? { id, number: index + 1 } : [],
  );
}
