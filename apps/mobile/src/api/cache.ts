import type { Page } from '@hoa/contract';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { UserSession } from '../session/user-session';
import { ApiError } from './errors';

export const CACHE_RETENTION_SECONDS = 21 * 24 * 60 * 60;

/** The serializable part of an `ApiError`. */
interface QueryError {
  status: number | null;
}

/** The store passes the user's session as the thunks' extra argument, which RTK Query types as unknown. */
const fetchPath: BaseQueryFn<string, unknown, QueryError> = async (path, { extra }) => {
  try {
    return { data: await (extra as UserSession).sendRequest({ method: 'GET', path }) };
  } catch (error) {
    return { error: { status: error instanceof ApiError ? error.status : null } };
  }
};

function appendCursor(path: string, cursor: string | null): string {
  return cursor === null ? path : `${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`;
}

/**
 * Caches GET responses by path; `hooks.ts` adds the contract's types. There are no tags, because invalidating
 * a tag deletes unsubscribed entries, which offline screens need. See `invalidation.ts` instead.
 */
export const cache = createApi({
  reducerPath: 'cache',
  baseQuery: fetchPath,
  keepUnusedDataFor: CACHE_RETENTION_SECONDS,
  refetchOnMountOrArgChange: true,
  endpoints: (build) => ({
    getResource: build.query<unknown, string>({ query: (path) => path }),
    getPages: build.infiniteQuery<Page<unknown>, string, string | null>({
      query: ({ queryArg, pageParam }) => appendCursor(queryArg, pageParam),
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (lastPage) => lastPage.nextCursor },
    }),
  }),
});

export function getErrorStatus(error: unknown): unknown {
  return error instanceof Object && 'status' in error ? error.status : undefined;
}
