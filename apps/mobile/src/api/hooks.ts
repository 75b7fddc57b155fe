import {
  buildHttpRequest,
  PREVIEW_OUTDATED_CODE,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
  type HttpRequest,
} from '@hoa/contract';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { use, useCallback, useEffect, useState } from 'react';
import { useIsOnline } from '../services';
import { MembershipContext, useUserSession } from '../session/contexts';
import { cache } from './cache';
import { markEditedRetries } from './edited-retry';
import { hasErrorCode } from './errors';
import { invalidateQueries, recordPreviewRefusal } from './invalidation';
import { hasData, useQueryState, type Query } from './query-state';
import { useAppDispatch } from './store';

// The cache stores every response as unknown. These hooks assert the type that `endpoint` declares.

/** A refetch drops later pages, which load again as the user scrolls. */
const MAX_REFETCHED_PAGE_COUNT = 5;

/** `communityId` defaults to the selected community. */
export type HookInput<Target extends Endpoint> = Omit<EndpointInput<Target>, 'communityId'> & {
  communityId?: string;
};

/** `data` holds the pages loaded so far. */
export type PagedQuery<Page> = Query<[Page, ...Page[]]> & {
  /** Does nothing after the last page or while a request is in flight. */
  loadNextPage: () => void;
  isLoadingNextPage: boolean;
};

function useRequestBuilder(endpoint: Endpoint): (input: object) => HttpRequest {
  const communityId = use(MembershipContext)?.communityId;
  return useCallback(
    (input) =>
      buildHttpRequest(endpoint, endpoint.url.includes(':communityId') ? { communityId, ...input } : input),
    [communityId, endpoint],
  );
}

/** Returns the cached response at once and refreshes it. With `input` null, nothing is requested. */
export function useEndpointQuery<Target extends Endpoint>(
  endpoint: Target,
  input: HookInput<Target> | null,
): Query<EndpointResponse<Target>> {
  const buildRequest = useRequestBuilder(endpoint);
  const result = cache.useGetResourceQuery(input === null ? skipToken : buildRequest(input).path);
  return useQueryState(result) as Query<EndpointResponse<Target>>;
}

/** Like `useEndpointQuery`, for a list endpoint. */
export function useEndpointPages<Target extends Endpoint>(
  endpoint: Target,
  input: HookInput<Target>,
): PagedQuery<EndpointResponse<Target>> {
  const buildRequest = useRequestBuilder(endpoint);
  const dispatch = useAppDispatch();
  const { path } = buildRequest(input);
  const result = cache.useGetPagesInfiniteQuery(path);
  const { refetch: refetchLoadedPages } = result;
  const refetch = useCallback(() => {
    dispatch(
      cache.util.updateQueryData('getPages', path, ({ pages, pageParams }) => {
        pages.splice(MAX_REFETCHED_PAGE_COUNT);
        pageParams.splice(MAX_REFETCHED_PAGE_COUNT);
      }),
    );
    return refetchLoadedPages();
  }, [dispatch, path, refetchLoadedPages]);
  const query = useQueryState<unknown[]>({ ...result, refetch, currentData: result.currentData?.pages });

  function loadNextPage(): void {
    if (result.hasNextPage && !result.isFetching) {
      void result.fetchNextPage();
    }
  }

  return { ...query, loadNextPage, isLoadingNextPage: result.isFetchingNextPage } as PagedQuery<
    EndpointResponse<Target>
  >;
}

/** Returns `query` with `localItems`, which the server does not have yet, at the start of its first page. */
export function prependItems<Page extends { items: unknown[] }>(
  query: PagedQuery<Page>,
  localItems: Page['items'],
): PagedQuery<Page> {
  if (!hasData(query)) {
    return query;
  }
  const [firstPage, ...laterPages] = query.data;
  return { ...query, data: [{ ...firstPage, items: [...localItems, ...firstPage.items] }, ...laterPages] };
}

/** Lets `ListScreen` show `items` that were derived from `query`, which has no pages. */
export function toSinglePageQuery<Item>(query: Query<object>, items: Item[]): PagedQuery<{ items: Item[] }> {
  const paging = { refresh: query.refresh, loadNextPage: () => undefined, isLoadingNextPage: false };
  return hasData(query) ? { ...query, ...paging, data: [{ items }] } : { ...query, ...paging };
}

/** Caches the first page of a list that a later screen needs offline. With `input` null, nothing is requested. */
export function usePagePrefetch<Target extends Endpoint>(
  endpoint: Target,
  input: HookInput<Target> | null,
): void {
  const buildRequest = useRequestBuilder(endpoint);
  const dispatch = useAppDispatch();
  const path = useIsOnline() && input !== null ? buildRequest(input).path : null;
  useEffect(() => {
    if (path !== null) {
      void dispatch(cache.endpoints.getPages.initiate(path, { subscribe: false, forceRefetch: true }));
    }
  }, [dispatch, path]);
}

type CallEndpoint<Target extends Endpoint> = (input: HookInput<Target>) => Promise<EndpointResponse<Target>>;

/** Returns a function that calls `endpoint` without touching the cache. It throws an `ApiError` on failure. */
export function useEndpointCall<Target extends Endpoint>(endpoint: Target): CallEndpoint<Target> {
  const session = useUserSession();
  const [sendRequest] = useState(() => markEditedRetries(session.sendRequest));
  const buildRequest = useRequestBuilder(endpoint);
  return useCallback((input) => sendRequest(buildRequest(input)), [buildRequest, sendRequest]);
}

/** Like `useEndpointCall`, and then invalidates every query: a write can commit although its call fails. */
export function useEndpointMutation<Target extends Endpoint>(endpoint: Target): CallEndpoint<Target> {
  const callEndpoint = useEndpointCall(endpoint);
  const dispatch = useAppDispatch();
  return useCallback(
    async (input) => {
      try {
        return await callEndpoint(input);
      } catch (error) {
        if (hasErrorCode(error, PREVIEW_OUTDATED_CODE)) {
          dispatch(recordPreviewRefusal());
        }
        throw error;
      } finally {
        dispatch(invalidateQueries());
      }
    },
    [callEndpoint, dispatch],
  );
}

type UpdateCache<Target extends Endpoint> = (
  input: HookInput<Target>,
  getUpdatedResponse: (response: EndpointResponse<Target>, pageIndex: number) => EndpointResponse<Target>,
) => () => void;

/** For optimistic updates: edits the cached response (each page of a list) and returns a function that undoes it. */
export function useCacheUpdate<Target extends Endpoint>(endpoint: Target): UpdateCache<Target> {
  const buildRequest = useRequestBuilder(endpoint);
  const dispatch = useAppDispatch();
  return (input, getUpdatedResponse) => {
    const { path } = buildRequest(input);
    const updateData = getUpdatedResponse as <Data>(data: Data, pageIndex: number) => Data;
    const patches = [
      dispatch(cache.util.updateQueryData('getResource', path, (data) => updateData(data, 0))),
      dispatch(
        cache.util.updateQueryData('getPages', path, (data) => ({
          ...data,
          pages: data.pages.map(updateData),
        })),
      ),
    ];
    return () => patches.forEach((patch) => patch.undo());
  };
}
