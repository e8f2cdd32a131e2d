import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../sync/services';
import { baseApi } from './baseApi';
import { downloadSlice } from './downloadSlice';
import { groupListSlice } from './groupListSlice';
import { refreshSlice } from './refreshSlice';
import { loadSettings, settingsSlice } from './settingsSlice';

const rootReducer = combineSlices(
  baseApi,
  settingsSlice,
  refreshSlice,
  groupListSlice,
  downloadSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  Services,
  UnknownAction
>;

export async function createStore(services: Services) {
  return configureStore({
    reducer: rootReducer,
    preloadedState: { settings: await loadSettings(services.adapters.settingsStorage) },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks traverse every cached row on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
  });
}

export type AppStore = Awaited<ReturnType<typeof createStore>>;
