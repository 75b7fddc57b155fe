import { buildHttpRequest, type Endpoint } from '@hoa/contract';
import * as v from 'valibot';
import { cache } from '../api/cache';
import { useAppDispatch } from '../api/store';

// A confirmed record enters the cache before its item leaves the outbox, so it is never missing from a screen.
// Each update is idempotent, and is repeated after the fetch in flight, whose response may predate the record.

export type Dispatch = ReturnType<typeof useAppDispatch>;

type ReadEndpoint<Data> = Endpoint & { response: v.GenericSchema<Data, unknown> };

/** Lets `updateData` mutate the cached response of `endpoint` for `input`, if there is one. */
export async function updateCachedRecord<Data>(
  dispatch: Dispatch,
  endpoint: ReadEndpoint<Data>,
  input: object,
  updateData: (data: Data) => void,
): Promise<void> {
  const { path } = buildHttpRequest(endpoint, input);
  const update = cache.util.updateQueryData('getResource', path, (data) => {
    if (v.is<v.GenericSchema<Data, unknown>>(endpoint.response, data)) {
      updateData(data);
    }
  });
  dispatch(update);
  await dispatch(cache.util.getRunningQueryThunk('getResource', path));
  dispatch(update);
}

/** Like `updateCachedRecord`, for the first page of a list. */
export async function updateCachedList<Data>(
  dispatch: Dispatch,
  endpoint: ReadEndpoint<Data>,
  input: object,
  updatePage: (page: Data) => void,
): Promise<void> {
  const { path } = buildHttpRequest(endpoint, input);
  const update = cache.util.updateQueryData('getPages', path, ({ pages: [firstPage] }) => {
    if (v.is<v.GenericSchema<Data, unknown>>(endpoint.response, firstPage)) {
      updatePage(firstPage);
    }
  });
  dispatch(update);
  await dispatch(cache.util.getRunningQueryThunk('getPages', path));
  dispatch(update);
}
