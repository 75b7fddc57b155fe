import { errorBodySchema, type ErrorBody } from '@hoa/contract';
import * as v from 'valibot';

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Try again.';

/** A failed request. `message` is fit to show to the user. */
export class ApiError extends Error {
  /** Null when no response arrived. */
  readonly status: number | null;
  readonly code: string;
  readonly fieldErrors: Record<string, string>;

  constructor(status: number | null, body: ErrorBody) {
    super(body.message);
    this.status = status;
    this.code = body.code;
    this.fieldErrors = body.fieldErrors ?? {};
  }
}

export function createNetworkError(): ApiError {
  return new ApiError(null, {
    code: 'network_error',
    message: "Couldn't connect. Check your connection and try again.",
  });
}

/** A proxy or captive portal can answer with a `responseText` that is not the server's error body. */
export function createResponseError(status: number, responseText: string): ApiError {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), errorBodySchema), responseText);
  const fallbackBody = { code: 'unexpected_response', message: UNEXPECTED_ERROR_MESSAGE };
  return new ApiError(status, result.success ? result.output : fallbackBody);
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** True when the same request may succeed later. */
export function isRetryableError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.status === null || [408, 429].includes(error.status) || error.status >= 500)
  );
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : UNEXPECTED_ERROR_MESSAGE;
}
