import type { Credentials } from '@/services/types';

import { api } from './api';
import { sendRequest } from './api/sendRequest';
import { storeDrafts } from './persistence/storeDrafts';
import { draftActions } from './slices/drafts/draftsSlice';
import { restorePreferences } from './slices/preferencesSlice';
import {
  endSession,
  selectToken,
  setCredentials,
  type SessionEndReason,
} from './slices/sessionSlice';
import type { AppThunk } from './types';

function openSession(credentials: Credentials): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistor }) => {
    dispatch(draftActions.restoreDrafts(await persistor.openVendor(credentials.vendorId)));
    dispatch(setCredentials(credentials));
    void dispatch(storeDrafts());
  };
}

/** Runs at launch, and sends no request. If the storage cannot be read, the app starts signed out. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, persistor }) => {
    try {
      const [preferences, credentials] = await Promise.all([
        persistor.loadPreferences().catch(() => ({})),
        services.tokenStorage.load(),
      ]);
      dispatch(restorePreferences(preferences));
      if (credentials) await dispatch(openSession(credentials));
      else dispatch(setCredentials(null));
    } catch {
      dispatch(setCredentials(null));
    }
  };
}

/** Takes the response of sign-in or sign-up. */
export function startSession({ token, vendorId }: Credentials): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    // Without a stored token the session still works until the app is closed.
    await services.tokenStorage.save({ token, vendorId }).catch(() => undefined);
    await dispatch(openSession({ token, vendorId }));
  };
}

/** Deletes the vendor's data from the phone. It works offline, so it does not await the server. */
export function signOut(): AppThunk {
  return (dispatch, getState, { services }) => {
    const connection = { apiUrl: services.apiUrl, token: selectToken(getState()) };
    void sendRequest(connection, { url: '/auth/logout', method: 'POST' });
    dispatch(endSession('signed_out'));
  };
}

export function clearSessionData(reason: SessionEndReason): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, persistor, draftQueues }) => {
    const storageCleanup = persistor.closeVendor(reason);
    draftQueues.clear();
    dispatch(api.util.resetApiState());
    await Promise.all([
      storageCleanup,
      services.tokenStorage.clear(),
      services.files.clearCaches(),
    ]);
  };
}
