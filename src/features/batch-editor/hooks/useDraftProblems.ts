import { useMemo } from 'react';

import type { ServiceArea } from '@/hooks/useServiceArea';
import type { Draft } from '@/store/slices/drafts';

import {
  createAreaCheck,
  findDraftProblems,
  getCurrentRejection,
  type DraftProblems,
} from '../draftProblems';

export function useDraftProblems(draft: Draft, { locateZone }: ServiceArea): DraftProblems {
  const { pickup, stops } = draft;
  const rejection = getCurrentRejection(draft);
  const isInsideArea = useMemo(() => createAreaCheck(locateZone), [locateZone]);
  return useMemo(
    () => findDraftProblems({ pickup, stops }, rejection, isInsideArea),
    [pickup, stops, rejection, isInsideArea],
  );
}
