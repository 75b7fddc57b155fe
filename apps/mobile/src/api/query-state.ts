import { endpoints } from '@hoa/contract';
import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useEffect, useRef, useSyncExternalStore } from 'react';
import { useIsOnline } from '../services';
import { cache, getErrorStatus } from './cache';
import { useAppDispatch, useAppSelector } from './store';

export type UnavailableStatus = 'loading' | 'offline' | 'error' | 'forbidden' | 'not_found';

/** `stale` is cached data whose latest refresh failed while online. */
type QueryState<Data> =
  | { status: UnavailableStatus; data?: undefined }
  | { status: 'ready' | 'stale'; data: Data; savedAtMs: number };

export type Query<Data> = QueryState<Data> & {
  /** Resolves when the request has settled. It never rejects. */
  refresh: () => Promise<void>;
};

export function hasData<State extends QueryState<unknown>>(
  state: State,
): state is Extract<State, { savedAtMs: number }> {
  return state.data !== undefined;
}

interface CacheResult<Data> {
  currentData?: Data;
  error?: unknown;
  isError: boolean;
  isFetching: boolean;
  isUninitialized: boolean;
  fulfilledTimeStamp?: number;
  refetch: () => PromiseLike<unknown>;
}

function getQueryState<Data>(result: CacheResult<Data>, isOnline: boolean): QueryState<Data> {
  // RTK Query keeps `error` during a refetch, so denied data stays hidden until a request succeeds.
  const errorStatus = getErrorStatus(result.error);
  if (errorStatus === 403) {
    return { status: 'forbidden' };
  }
  if (errorStatus === 404) {
    return { status: 'not_found' };
  }
  if (result.currentData !== undefined) {
    const status = result.isError && isOnline ? 'stale' : 'ready';
    return { status, data: result.currentData, savedAtMs: result.fulfilledTimeStamp ?? 0 };
  }
  if (!isOnline) {
    return { status: 'offline' };
  }
  return { status: result.isError ? 'error' : 'loading' };
}

/** True on the focused screen, and outside every screen. */
function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribers = [
        navigation?.addListener('focus', onChange),
        navigation?.addListener('blur', onChange),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/** Maps an RTK Query result to a `Query`. It refetches after `invalidateQueries`, or when its screen regains focus. */
export function useQueryState<Data>(result: CacheResult<Data>): Query<Data> {
  const { isFetching, isUninitialized, refetch } = result;
  const dispatch = useAppDispatch();
  const state = getQueryState(result, useIsOnline());
  const refresh = useCallback(async () => {
    if (!isUninitialized) {
      await refetch();
    }
  }, [isUninitialized, refetch]);

  const invalidationCount = useAppSelector((rootState) => rootState.invalidationCount);
  const isFocused = useIsScreenFocused();
  const handledInvalidationCount = useRef<number | null>(invalidationCount);
  useEffect(() => {
    if (!isFocused) {
      handledInvalidationCount.current = null;
    } else if (!isFetching && handledInvalidationCount.current !== invalidationCount) {
      // A request in flight may predate the change, so the refetch waits for it.
      handledInvalidationCount.current = invalidationCount;
      void refresh();
    }
  }, [invalidationCount, isFetching, isFocused, refresh]);

  useEffect(() => {
    // A refusal can mean that the user was demoted or removed, which changes the navigation.
    if (state.status === 'forbidden') {
      void dispatch(cache.util.prefetch('getResource', endpoints.getMe.url, { force: true }));
    }
  }, [dispatch, state.status]);

  return { ...state, refresh };
}
