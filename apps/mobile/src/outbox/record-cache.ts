import {
  buildHttpRequest,
  endpoints,
  type RequestComment,
  type RequestDetail,
  type StoredPhoto,
} from '@hoa/contract';
import * as v from 'valibot';
import { cache } from '../api/cache';
import type { useAppDispatch } from '../api/store';
import { mergeById } from './merge-by-id';

// A confirmed record enters the cache before its item leaves the outbox, so it is never missing from a screen.
// Each update first awaits the fetch in flight, whose response may predate the record and would overwrite it.

export type Dispatch = ReturnType<typeof useAppDispatch>;

interface RequestKey {
  communityId: string;
  requestId: string;
}

export async function cacheRequest(
  dispatch: Dispatch,
  key: RequestKey,
  request: RequestDetail,
): Promise<void> {
  const { path: listPath } = buildHttpRequest(endpoints.listRequests, {
    communityId: key.communityId,
    filter: 'open',
  });
  const { path: detailPath } = buildHttpRequest(endpoints.getRequest, key);
  await dispatch(cache.util.getRunningQueryThunk('getPages', listPath));
  dispatch(cache.util.upsertQueryEntries([{ endpointName: 'getResource', arg: detailPath, value: request }]));
  dispatch(
    cache.util.updateQueryData('getPages', listPath, ({ pages: [firstPage] }) => {
      if (
        v.is(endpoints.listRequests.response, firstPage) &&
        !firstPage.items.some(({ id }) => id === request.id)
      ) {
        firstPage.items.unshift(request);
        firstPage.counts.open += 1;
      }
    }),
  );
}

async function updateResource(
  dispatch: Dispatch,
  path: string,
  updateData: (data: unknown) => void,
): Promise<void> {
  await dispatch(cache.util.getRunningQueryThunk('getResource', path));
  dispatch(cache.util.updateQueryData('getResource', path, updateData));
}

export function cacheAttachments(
  dispatch: Dispatch,
  key: RequestKey,
  { photos = [], comments = [] }: { photos?: StoredPhoto[]; comments?: RequestComment[] },
): Promise<void> {
  return updateResource(dispatch, buildHttpRequest(endpoints.getRequest, key).path, (request) => {
    if (v.is(endpoints.getRequest.response, request)) {
      request.photos = mergeById(request.photos, photos);
      request.comments = mergeById(request.comments, comments);
    }
  });
}

export function cacheViolationPhoto(
  dispatch: Dispatch,
  key: { communityId: string; violationId: string },
  photo: StoredPhoto,
): Promise<void> {
  return updateResource(dispatch, buildHttpRequest(endpoints.getViolation, key).path, (violation) => {
    if (v.is(endpoints.getViolation.response, violation)) {
      violation.photos = mergeById(violation.photos, [photo]);
    }
  });
}
