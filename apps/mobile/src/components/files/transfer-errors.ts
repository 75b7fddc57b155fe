import { NO_ACCESS_MESSAGE } from '@hoa/contract';
import { ApiError, createResponseError } from '../../api/errors';

/** A phone's download reports the `status` of a refusal, but not its body. */
export function createDownloadError(status: number): ApiError {
  switch (status) {
    case 403:
      return new ApiError(status, { code: 'forbidden', message: NO_ACCESS_MESSAGE });
    case 404:
      return new ApiError(status, { code: 'not_found', message: 'This file is no longer available.' });
    case 413:
      return new ApiError(status, {
        code: 'too_large_to_process',
        message: 'This file is too large to prepare. Try a smaller part of it.',
      });
    case 429:
      return new ApiError(status, {
        code: 'rate_limited',
        message: 'Too many tries. Wait a few minutes and try again.',
      });
    case 503:
      return new ApiError(status, {
        code: 'service_unavailable',
        message: "This file isn't available right now. Try again in a moment.",
      });
    default:
      return createResponseError(status, '');
  }
}

/** Has the status 410 Gone, so that the upload is not retried. */
export function createMissingFileError(): ApiError {
  return new ApiError(410, {
    code: 'file_missing',
    message: 'This file is no longer on your phone. Choose it again.',
  });
}
