import { NO_ACCESS_MESSAGE, type Refusal } from '@hoa/contract';

/** A refusal whose `message` is shown to the user. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly fieldErrors?: Record<string, string>,
  ) {
    super(message);
  }
}

export class ValidationError extends HttpError {
  constructor(fieldErrors: Record<string, string>) {
    super(400, 'invalid_input', Object.values(fieldErrors)[0] ?? 'Check what you entered.', fieldErrors);
  }
}

export class UnauthorizedError extends HttpError {
  constructor(code = 'session_expired', message = 'Your session has expired. Sign in again.') {
    super(401, code, message);
  }
}

export class ForbiddenError extends HttpError {
  constructor() {
    super(403, 'forbidden', NO_ACCESS_MESSAGE);
  }
}

/** Also the answer for a record that the caller may not see, so that its existence is not revealed. */
export class NotFoundError extends HttpError {
  constructor() {
    super(404, 'not_found', "We couldn't find that.");
  }
}

export class ConflictError extends HttpError {
  /** With `fieldName`, a form shows `message` under that field. */
  constructor(code: string, message: string, fieldName?: string) {
    super(409, code, message, fieldName === undefined ? undefined : { [fieldName]: message });
  }
}

/** Throws the result of `getActionRefusal`, or of another rule of the contract, unless it is null. */
export function assertNoRefusal(refusal: Refusal | null, fieldName?: string): void {
  if (refusal !== null) {
    throw new ConflictError(refusal.code, refusal.message, fieldName);
  }
}

/** A startup failure that the operator fixes by changing a setting. It is printed without a stack trace. */
export class ConfigurationError extends Error {}
