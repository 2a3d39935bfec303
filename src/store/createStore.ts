import { configureStore, createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';

import type { Services } from '@/services/types';

import { api } from './api';
import { createPersistor } from './persistence/persistor';
import { createSavedResponsesMiddleware } from './persistence/savedResponsesMiddleware';
import { storeDrafts } from './persistence/storeDrafts';
import { rootReducer } from './rootReducer';
import { clearSessionData } from './session';
import { setAppearance } from './slices/preferencesSlice';
import { endSession } from './slices/sessionSlice';
import type { AppDispatch, AppStore, RootState, ThunkDependencies } from './types';

function createStorageListener({ persistor }: ThunkDependencies): Middleware {
  const listener = createListenerMiddleware<RootState, AppDispatch>();
  listener.startListening({
    predicate: (_action, state, previousState) => state.drafts !== previousState.drafts,
    effect: (_action, { dispatch }) => dispatch(storeDrafts()),
  });
  listener.startListening({
    actionCreator: setAppearance,
    effect: (_action, listenerApi) => persistor.savePreferences(listenerApi.getState().preferences),
  });
  listener.startListening({
    actionCreator: endSession,
    effect: ({ payload: reason }, { dispatch }) => dispatch(clearSessionData(reason)),
  });
  return listener.middleware;
}

export function createStore(services: Services): AppStore {
  const persistor = createPersistor(services.keyValueStorage);
  const dependencies: ThunkDependencies = { services, persistor, draftQueues: new Map() };

  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // These development checks walk the whole state on every action, which large drafts slow.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createStorageListener(dependencies))
        .concat(createSavedResponsesMiddleware(persistor), api.middleware),
  });
}
