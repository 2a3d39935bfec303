import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { Services } from '@/services/types';
import type { TaskQueue } from '@/utils/taskQueue';

import type { Persistor } from './persistence/persistor';
import type { rootReducer } from './rootReducer';

export type RootState = ReturnType<typeof rootReducer>;

export interface ThunkDependencies {
  services: Services;
  persistor: Persistor;
  /** By draft id. A draft's requests run one at a time. */
  draftQueues: Map<string, TaskQueue>;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };
