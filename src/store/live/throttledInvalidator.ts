import { api } from '../api';
import type { AppDispatch } from '../types';

export type Tag = 'BatchList' | 'Metrics' | 'Recipients' | 'Heroes';

/** Lets the events of one write share a refetch. */
const MIN_DELAY_MS = 250;
export const INVALIDATION_INTERVAL_MS = 5_000;

export interface ThrottledInvalidator {
  invalidateTags(tags: readonly Tag[]): void;
  cancel(): void;
}

/** Collects tags, and invalidates them at most once per `INVALIDATION_INTERVAL_MS`. */
export function createThrottledInvalidator(dispatch: AppDispatch): ThrottledInvalidator {
  const pendingTags = new Set<Tag>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushTags(): void {
    timer = undefined;
    if (pendingTags.size === 0) return;
    dispatch(api.util.invalidateTags([...pendingTags]));
    pendingTags.clear();
    timer = setTimeout(flushTags, INVALIDATION_INTERVAL_MS);
  }

  return {
    invalidateTags(tags) {
      tags.forEach((tag) => pendingTags.add(tag));
      timer ??= setTimeout(flushTags, MIN_DELAY_MS);
    },
    cancel: () => clearTimeout(timer),
  };
}
