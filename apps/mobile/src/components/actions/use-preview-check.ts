import { PREVIEW_OUTDATED_CODE } from '@hoa/contract';
import { useState } from 'react';
import { hasErrorCode } from '../../api/errors';
import { hasData, type Query } from '../../api/query-state';

type CallWithPreviewHash = <Result>(
  callAction: (previewHash: string | undefined) => Promise<Result>,
) => Promise<Result>;

/**
 * For a screen that shows `query` as the preview of an irreversible action. A refresh can replace a preview that the user
 * has already read, so the action gets the hash of the first response, until the server has refused it once.
 * Increase `editCount` when the user leaves to edit what is previewed: the next response then counts as the first.
 */
export function usePreviewCheck(query: Query<{ previewHash: string }>, editCount = 0): CallWithPreviewHash {
  const [requestedAtMs, setRequestedAtMs] = useState(Date.now);
  const [firstHash, setFirstHash] = useState<string>();
  const [handledEditCount, setHandledEditCount] = useState(editCount);
  if (handledEditCount !== editCount && hasData(query)) {
    setHandledEditCount(editCount);
    setRequestedAtMs(query.savedAtMs);
    setFirstHash(undefined);
  } else if (firstHash === undefined && hasData(query) && query.savedAtMs > requestedAtMs) {
    setFirstHash(query.data.previewHash);
  }

  return async (callAction) => {
    try {
      return await callAction(firstHash ?? query.data?.previewHash);
    } catch (error) {
      if (hasErrorCode(error, PREVIEW_OUTDATED_CODE)) {
        setRequestedAtMs(Date.now());
        setFirstHash(undefined);
      }
      throw error;
    }
  };
}
