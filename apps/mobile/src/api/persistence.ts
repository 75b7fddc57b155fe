import * as v from 'valibot';
import type { KeyValueStorage } from '../interfaces/storage';
import { CACHE_RETENTION_SECONDS, getErrorStatus, type cache } from './cache';

/** Increment when a response changes shape: screens would otherwise render entries in the old shape. */
const CACHE_FORMAT_VERSION = 3;
/** Covers the selection and the form draft, which cannot be fetched again and so outlast a new cache format. */
const USER_DATA_FORMAT_VERSION = 1;
const MAX_PERSISTED_CHARACTER_COUNT = 2_000_000;
const MAX_PERSISTED_PAGE_COUNT = 4;
const RECOUNT_PATH_PATTERN = /\/elections\/[^/]+\/ballots/;

export const PERSISTED_SLICE_NAMES = ['cache', 'selection'];

export type CacheState = ReturnType<typeof cache.reducer>;

const persistedCacheSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({ queries: v.record(v.string(), v.looseObject({ originalArgs: v.unknown() })) }),
);
const pagedDataSchema = v.object({ pages: v.array(v.unknown()), pageParams: v.array(v.unknown()) });

function formatStorageKey(version: number, userId: string, name: string): string {
  return `store.v${version}.${userId}.${name}`;
}

export function getSliceKey(userId: string, sliceName: string): string {
  return formatStorageKey(
    sliceName === 'cache' ? CACHE_FORMAT_VERSION : USER_DATA_FORMAT_VERSION,
    userId,
    sliceName,
  );
}

export function getFormDraftKey(userId: string): string {
  return formatStorageKey(USER_DATA_FORMAT_VERSION, userId, 'form-draft');
}

export function deleteOutdatedCaches(storage: KeyValueStorage, userId: string): void {
  for (let version = 1; version < CACHE_FORMAT_VERSION; version += 1) {
    storage.removeItem(formatStorageKey(version, userId, 'cache'));
  }
}

export function clearPersistedState(storage: KeyValueStorage, userId: string): void {
  storage.removeItem(getFormDraftKey(userId));
  for (const sliceName of PERSISTED_SLICE_NAMES) {
    storage.removeItem(getSliceKey(userId, sliceName));
  }
}

export function isCommunityPath(path: unknown, communityId: string): boolean {
  return typeof path === 'string' && path.startsWith(`/communities/${communityId}`);
}

/** Edits the stored cache directly, for when no store is running. */
export function deletePersistedResponses(
  storage: KeyValueStorage,
  userId: string,
  communityId: string,
): void {
  const key = getSliceKey(userId, 'cache');
  const result = v.safeParse(persistedCacheSchema, storage.getItem(key));
  if (result.success) {
    const entries = Object.entries(result.output.queries).filter(
      ([, entry]) => !isCommunityPath(entry.originalArgs, communityId),
    );
    storage.setItem(key, JSON.stringify({ ...result.output, queries: Object.fromEntries(entries) }));
  }
}

function truncatePages(data: unknown): unknown {
  if (!v.is(pagedDataSchema, data)) {
    return data;
  }
  return {
    pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
}

/** Keeps the most recent successful responses within the retention and size limits, except ballots and those since denied. */
export function serializeCache(state: CacheState, nowMs: number): string {
  const oldestTimeMs = nowMs - CACHE_RETENTION_SECONDS * 1000;
  const entries = Object.entries(state.queries)
    .map(([key, entry]) => ({ key, entry, savedAtMs: entry?.fulfilledTimeStamp ?? 0 }))
    .filter(({ savedAtMs }) => savedAtMs > oldestTimeMs)
    .filter(({ entry }) => getErrorStatus(entry?.error) !== 403 && getErrorStatus(entry?.error) !== 404)
    .filter(({ entry }) => !RECOUNT_PATH_PATTERN.test(String(entry?.originalArgs)))
    .sort((first, second) => second.savedAtMs - first.savedAtMs);

  const queries: Record<string, unknown> = {};
  let characterCount = 0;
  for (const { key, entry } of entries) {
    const persistedEntry = {
      ...entry,
      status: 'fulfilled',
      error: undefined,
      data: truncatePages(entry?.data),
    };
    const entryLength = JSON.stringify(persistedEntry).length;
    if (characterCount + entryLength <= MAX_PERSISTED_CHARACTER_COUNT) {
      queries[key] = persistedEntry;
      characterCount += entryLength;
    }
  }
  return JSON.stringify({ ...state, queries, provided: { tags: {}, keys: {} }, subscriptions: {} });
}
