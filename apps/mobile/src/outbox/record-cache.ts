import { buildHttpRequest, type Endpoint } from '@hoa/contract';
import * as v from 'valibot';
import { cache } from '../api/cache';
import { useAppDispatch } from '../api/store';

// A confirmed record enters the cache before its item leaves the outbox, so it is never missing from a screen.
// Each update is idempotent, and is repeated after the fetch in flight, whose response may predate the record.

export type Dispatch = ReturnType<typeof useAppDispatch>;

type ReadEndpoint<Data> = Endpoint & { response: v.GenericSchema<Data, unknown> };

/** Lets `updateData` mutate the cached response of `endpoint` for `input`, or a list's first page, if there is one. */
export async function updateCachedRecord<Data>(
  dispatch: Dispatch,
  endpoint: ReadEndpoint<Data>,
  input: object,
  updateData: (data: Data) => void,
): Promise<void> {
  const { path } = buildHttpRequest(endpoint, input);
  function updateResponse(data: unknown): void {
    if (v.is<v.GenericSchema<Data, unknown>>(endpoint.response, data)) {
      updateData(data);
    }
  }
  function updateCache(): void {
    dispatch(cache.util.updateQueryData('getResource', path, updateResponse));
    dispatch(cache.util.updateQueryData('getPages', path, ({ pages }) => updateResponse(pages[0])));
  }
  updateCache();
  await dispatch(cache.util.getRunningQueryThunk('getResource', path));
  await dispatch(cache.util.getRunningQueryThunk('getPages', path));
  updateCache();
}
