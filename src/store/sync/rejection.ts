import { api, type ApiError } from '../api';
import { draftActions } from '../slices/drafts/draftsSlice';
import type { Draft } from '../slices/drafts/types';
import type { AppThunk } from '../types';

const CONFLICT_CODES = ['batch_changed', 'not_found', 'id_conflict', 'idempotency_key_reused'];

/** True when the server's batch is not the one that the write was based on. */
export function isConflictError(error: ApiError): boolean {
  return CONFLICT_CODES.includes(error.code);
}

/** Stores why the server refused this revision of `draft`. */
export function recordRejection(draft: Draft, error: ApiError): AppThunk {
  return (dispatch) => {
    const fieldErrors = error.problem?.errors ?? [];
    const stopIds = fieldErrors.flatMap(({ path }) => {
      const [field, index] = path.split('.');
      return field === 'stops' ? (draft.stops[Number(index)]?.id ?? []) : [];
    });
    const isOutsideArea = fieldErrors.some(({ code }) => code === 'outside_service_area');
    const rejection = {
      revision: draft.revision,
      code: isOutsideArea ? 'outside_service_area' : error.code,
      stopIds: [...new Set(stopIds)],
      isPickupRejected: fieldErrors.some(({ path }) => path.startsWith('pickup')),
    };
    dispatch(draftActions.setRejection({ draftId: draft.id, rejection }));
    // The app checks zones and approval first, so a refusal means that its copies are out of date.
    dispatch(api.util.invalidateTags(['ServiceArea', 'Vendor']));
  };
}
