import type { ErrorBody } from '@hoa/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseFull, isDatabaseUnavailable } from '../db/failures';
import { HttpError } from '../errors';
import { ProcessorRejectionError } from '../interfaces/payment-processor';

function createStorageFullError(): HttpError {
  const message = "The server is out of storage space, so this wasn't saved. Tell whoever runs it.";
  return new HttpError(507, 'storage_full', message);
}

/** Rethrows the failure of a write to disk, as a message for the user if the disk is full. */
export function throwWriteError(error: NodeJS.ErrnoException): never {
  if (error.code === 'ENOSPC' || error.code === 'EDQUOT') {
    throw createStorageFullError();
  }
  throw error;
}

/** Fastify's own messages echo received values, so only their status code is kept. */
function toHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  if (error.statusCode === 413) {
    return new HttpError(413, 'too_large', 'That is too large to send.');
  }
  // Fastify also gives a status to the error of a body whose client disconnected.
  if (/^(FST_|ECONNRESET)/.test(error.code) && error.statusCode !== undefined && error.statusCode < 500) {
    return new HttpError(error.statusCode, 'malformed_request', "We couldn't read that request.");
  }
  if (error instanceof ProcessorRejectionError) {
    return new HttpError(
      502,
      'processor_rejected',
      "Stripe wouldn't accept this. Tell whoever runs the server.",
    );
  }
  if (isDatabaseFull(error)) {
    return createStorageFullError();
  }
  if (isDatabaseUnavailable(error)) {
    return new HttpError(
      503,
      'service_unavailable',
      "HOA Board isn't available right now. Try again in a moment.",
    );
  }
  return new HttpError(500, 'server_error', 'Something went wrong. Try again.');
}

/** Logs `error` if the server caused it, and returns what the caller is told. */
export function reportError(error: FastifyError, request: FastifyRequest): HttpError {
  const httpError = toHttpError(error);
  if (httpError.statusCode >= 500) {
    request.log.error({ err: error }, 'Request failed');
  }
  return httpError;
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message, fieldErrors } = reportError(error, request);
  const body: ErrorBody = { code, message, fieldErrors };
  void reply.status(statusCode).type('application/json').send(body);
}
