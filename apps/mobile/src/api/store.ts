import {
  combineReducers,
  configureStore,
  createReducer,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { REMEMBER_REHYDRATED, rememberEnhancer, rememberReducer, type Driver } from 'redux-remember';
import type { FileTransfer } from '../interfaces/file-transfer';
import { selectionSlice } from '../session/selection';
import type { UserSession } from '../session/user-session';
import { createAccessLossMiddleware, reduceCache } from './access-loss';
import { cache } from './cache';
import { invalidationSlice, previewRefusalSlice } from './invalidation';
import { PERSISTED_SLICE_NAMES, serializeCache, type CacheState } from './persistence';

const PERSIST_THROTTLE_MS = 300;

const rootReducer = combineReducers({
  cache: reduceCache,
  selection: selectionSlice.reducer,
  invalidationCount: invalidationSlice.reducer,
  previewRefusalCount: previewRefusalSlice.reducer,
  isRehydrated: createReducer(false, (builder) => builder.addCase(REMEMBER_REHYDRATED, () => true)),
});

type RootState = ReturnType<typeof rootReducer>;

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppDispatch = useDispatch.withTypes<ThunkDispatch<RootState, unknown, UnknownAction>>();

export function createUserStore(
  session: UserSession,
  driver: Driver,
  fileTransfer: FileTransfer,
): Store<RootState> {
  const persistenceEnhancer = rememberEnhancer(driver, PERSISTED_SLICE_NAMES, {
    // `driver` then receives a slice's name as the key.
    prefix: '',
    persistThrottle: PERSIST_THROTTLE_MS,
    serialize: (state: CacheState, sliceName) =>
      sliceName === 'cache' ? serializeCache(state, Date.now()) : JSON.stringify(state),
  });
  return configureStore({
    reducer: rememberReducer(rootReducer),
    middleware: (getDefaultMiddleware) =>
      // Both development checks walk the whole cache on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: session },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createAccessLossMiddleware(fileTransfer))
        .concat(cache.middleware),
    enhancers: (getDefaultEnhancers) =>
      getDefaultEnhancers({ autoBatch: { type: 'tick' } }).concat(persistenceEnhancer),
  });
}
