import type { Endpoint, EndpointResponse, LedgerPreview } from '@hoa/contract';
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
  requestKey: string;
  preview?: Preview;
  error?: unknown;
}

/** Asks the server what saving `input` would do. A preview is never cached, since an old one would mislead. */
export function useLedgerPreview<Target extends PreviewEndpoint>(
  endpoint: Target,
  input: HookInput<Target>,
): LedgerPreviewState<EndpointResponse<Target>> {
  const callEndpoint = useEndpointCall(endpoint);
  const isOnline = useIsOnline();
  const invalidationCount = useAppSelector((state) => state.invalidationCount);
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<PreviewResult<EndpointResponse<Target>>>();
  const requestKey =
    isOnline && v.is(endpoint.request, input) ? JSON.stringify([input, invalidationCount, retryCount]) : null;
  const requestPreview = useEffectEvent(() => callEndpoint(input));

  useEffect(() => {
    if (requestKey === null) {
      return undefined;
    }
    let isCurrent = true;
    const timer = setTimeout(() => {
      requestPreview().then(
        (preview) => isCurrent && setResult({ requestKey, preview }),
        (error: unknown) => isCurrent && setResult({ requestKey, error }),
      );
    }, TYPING_DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [requestKey]);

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
