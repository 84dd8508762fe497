import {
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { createWriteQueue } from '../db/writeQueue';
import { createAutosaveMiddleware } from './autosave';
import { rootReducer, type RootState, type StoreServices, type ThunkServices } from './rootReducer';
import { finishFlush } from './storageThunks';

export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore({ repository, createId }: StoreServices): AppStore {
  const writeQueue = createWriteQueue(repository, (outcome) => {
    store.dispatch(finishFlush(outcome));
  });
  const store: AppStore = configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { repository, createId, writeQueue } },
        // Both checks would visit every shot on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createAutosaveMiddleware(writeQueue)),
  });
  return store;
}
