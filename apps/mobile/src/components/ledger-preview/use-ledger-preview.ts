import type { Endpoint, EndpointResponse, LedgerPreview } from '@hoa/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import * as v from 'valibot';
import { getErrorMessage, isRetryableError } from '../../api/errors';
import { useEndpointCall, type HookInput } from '../../api/hooks';
import { useAppSelector } from '../../api/store';
import { useIsOnline } from '../../services';

const TYPING_DEBOUNCE_MS = 200;

export type LedgerPreviewState<Preview = LedgerPreview> =
  /** The input is incomplete, or the phone is offline. */
  | { status: 'unavailable'; preview?: undefined }
  /** `preview` is the one for the previous input. */
  | { status: 'loading'; preview?: Preview }
  | { status: 'ready'; preview: Preview }
  /** Without `retry`, the server refuses the change. */
  | { status: 'failed'; preview?: undefined; message: string; retry?: () => void };

type PreviewEndpoint = Endpoint & { request: v.GenericSchema };

interface PreviewResult<Preview> {
  inputKey: string;
  /** Unlike `inputKey`, it also changes with each refresh. */
  requestKey: string;
  firstHash?: string;
  preview?: Preview;
  error?: unknown;
}

function hasPreviewHash(preview: unknown): preview is { previewHash: string } {
  return v.is(v.object({ previewHash: v.string() }), preview);
}

/** Gives the preview of `result` the hash of the first one for its `inputKey`. */
function keepFirstHash<Preview>(
  result: PreviewResult<Preview>,
  previous: PreviewResult<Preview> | undefined,
): PreviewResult<Preview> {
  const previousHash = previous?.inputKey === result.inputKey ? previous.firstHash : undefined;
  if (!hasPreviewHash(result.preview)) {
    return { ...result, firstHash: previousHash };
  }
  const firstHash = previousHash ?? result.preview.previewHash;
  return { ...result, firstHash, preview: { ...result.preview, previewHash: firstHash } };
}

/**
 * Asks the server what saving `input` would do. A preview is never cached, since an old one would mislead.
 * A refresh can replace a preview that the user has already read, so `previewHash` stays that of the first response,
 * until the user changes `input`, returns from another screen, or is refused by the server.
 */
export function useLedgerPreview<Target extends PreviewEndpoint>(
  endpoint: Target,
  input: HookInput<Target>,
): LedgerPreviewState<EndpointResponse<Target>> {
  const callEndpoint = useEndpointCall(endpoint);
  const isOnline = useIsOnline();
  const invalidationCount = useAppSelector((state) => state.invalidationCount);
  const refusalCount = useAppSelector((state) => state.previewRefusalCount);
  const isFocused = useIsFocused();
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<PreviewResult<EndpointResponse<Target>>>();
  const inputKey = JSON.stringify([input, isFocused, refusalCount, retryCount]);
  const requestKey = isOnline && v.is(endpoint.request, input) ? `${inputKey}:${invalidationCount}` : null;
  const requestPreview = useEffectEvent(() => callEndpoint(input));

  useEffect(() => {
    if (requestKey === null) {
      return undefined;
    }
    let isCurrent = true;
    const storeOutcome = (outcome: { preview?: EndpointResponse<Target>; error?: unknown }): void => {
      if (isCurrent) {
        setResult((previous) => keepFirstHash({ ...outcome, inputKey, requestKey }, previous));
      }
    };
    const timer = setTimeout(() => {
      requestPreview().then(
        (preview) => storeOutcome({ preview }),
        (error: unknown) => storeOutcome({ error }),
      );
    }, TYPING_DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [inputKey, requestKey]);

  if (requestKey === null) {
    return { status: 'unavailable' };
  }
  if (result?.requestKey !== requestKey) {
    return { status: 'loading', preview: result?.preview };
  }
  if (result.preview !== undefined) {
    return { status: 'ready', preview: result.preview };
  }
  return isRetryableError(result.error)
    ? {
        status: 'failed',
        message: "Couldn't work out the new balance.",
        retry: () => setRetryCount(retryCount + 1),
      }
    : { status: 'failed', message: getErrorMessage(result.error) };
}
