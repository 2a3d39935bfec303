import { draftActions } from '../slices/drafts/draftsSlice';
import { selectHasStorageError } from '../slices/drafts/selectors';
import { selectVendorId } from '../slices/sessionSlice';
import type { AppThunk } from '../types';

/** Writes the drafts to the phone, and records whether that worked. */
export function storeDrafts(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistor }) => {
    const vendorId = selectVendorId(getState());
    if (!vendorId) return;
    const hasError = !(await persistor.saveDrafts(getState().drafts));
    if (selectVendorId(getState()) === vendorId && selectHasStorageError(getState()) !== hasError) {
      dispatch(draftActions.setStorageError(hasError));
    }
  };
}
