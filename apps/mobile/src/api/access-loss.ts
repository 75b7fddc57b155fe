import {
  canViewBoardRecords,
  canViewOwnerRecords,
  endpoints,
  pushDataSchema,
  type Membership,
} from '@hoa/contract';
import {
  createAction,
  createListenerMiddleware,
  createNextState,
  type Middleware,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query/react';
import * as v from 'valibot';
import type { FileTransfer } from '../interfaces/file-transfer';
import type { Services } from '../interfaces/services';
import type { CurrentUser } from '../session/contexts';
import { listOwnedUnits } from '../session/selection';
import { loadStoredSession } from '../session/stored-session';
import { cache } from './cache';
import { invalidateQueries } from './invalidation';
import { deletePersistedResponses, isCommunityPath, type CacheState } from './persistence';

/** Deletes the cached responses, images and downloads of the community in the payload. Unsent work stays. */
export const deleteCommunityData = createAction<string>('deleteCommunityData');

/** Returns the community in which the push with `data` says that the user's access has ended or shrunk. */
export function getRevokedCommunityId(data: unknown): string | undefined {
  return v.is(pushDataSchema, data) && data.kind === 'access_revoked' ? data.communityId : undefined;
}

/** Names each part of a community that `membership` opens. */
function listGrants(membership: Membership | undefined): string[] {
  if (membership?.status !== 'active') {
    return [];
  }
  return [
    'community',
    canViewOwnerRecords(membership) && 'owner-records',
    canViewBoardRecords(membership) && 'board-records',
    ...membership.units.map(({ id }) => `unit:${id}`),
    ...listOwnedUnits(membership).map(({ id }) => `ledger:${id}`),
  ].filter((grant) => grant !== false);
}

function listShrunkMemberships(previousUser: CurrentUser, currentUser: CurrentUser): Membership[] {
  return previousUser.memberships.filter((previous) => {
    const grants = listGrants(
      currentUser.memberships.find(({ communityId }) => communityId === previous.communityId),
    );
    return listGrants(previous).some((grant) => !grants.includes(grant));
  });
}

/**
 * Wraps the cache's reducer. A deleted response leaves an empty entry, because a mounted hook never refetches a
 * missing one. Its `requestId` is reset, so that a response that was already in flight is ignored.
 */
export function reduceCache(state: CacheState | undefined, action: UnknownAction): CacheState {
  if (state === undefined || !deleteCommunityData.match(action)) {
    return cache.reducer(state, action);
  }
  return createNextState(state, ({ queries }) => {
    for (const entry of Object.values(queries)) {
      if (entry !== undefined && isCommunityPath(entry.originalArgs, action.payload)) {
        delete entry.data;
        Object.assign(entry, { status: QueryStatus.fulfilled, requestId: '', fulfilledTimeStamp: 0 });
      }
    }
  });
}

function findCachedUser(state: { cache: CacheState }): CurrentUser | undefined {
  const { data } = cache.endpoints.getResource.select(endpoints.getMe.url)(state);
  const result = v.safeParse(endpoints.getMe.response, data);
  return result.success ? result.output : undefined;
}

/** Compares each response of `getMe` with the previous one, and completes `deleteCommunityData`. */
export function createAccessLossMiddleware(
  fileTransfer: FileTransfer,
): Middleware<object, { cache: CacheState }> {
  const { middleware, startListening } = createListenerMiddleware<{ cache: CacheState }>();
  startListening({
    predicate: (action) =>
      cache.endpoints.getResource.matchFulfilled(action) &&
      action.meta.arg.originalArgs === endpoints.getMe.url,
    async effect(_action, { getOriginalState, getState, dispatch }) {
      const previousUser = findCachedUser(getOriginalState());
      const currentUser = findCachedUser(getState());
      if (previousUser === undefined || currentUser === undefined) {
        // After the cache has expired or changed its format, nothing says under which access the files were saved.
        await fileTransfer.clearDownloads();
        return;
      }
      for (const { communityId } of listShrunkMemberships(previousUser, currentUser)) {
        dispatch(deleteCommunityData(communityId));
      }
    },
  });
  startListening({
    actionCreator: deleteCommunityData,
    async effect({ payload: communityId }, { dispatch }) {
      dispatch(invalidateQueries());
      await fileTransfer.clearDownloads(communityId);
    },
  });
  return middleware;
}

/** Handles a push that arrives while the app is closed or suspended, when its store cannot be relied on to persist. */
export async function handleBackgroundPush(services: Services, data: unknown): Promise<void> {
  const communityId = getRevokedCommunityId(data);
  if (communityId === undefined) {
    return;
  }
  const session = await loadStoredSession(services);
  if (session !== undefined) {
    deletePersistedResponses(services.keyValueStorage, session.user.id, communityId);
  }
  await services.fileTransfer.clearDownloads(communityId);
}
