import pg from 'pg';

const DISK_FULL_CODE = '53100';
const FOREIGN_KEY_VIOLATION_CODE = '23503';
const CONNECTION_FAILURE_SYSCALLS = ['connect', 'getaddrinfo'];
const SOCKET_FAILURE_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EHOSTUNREACH', 'EPIPE', 'ETIMEDOUT'];
/** node-postgres gives these errors no code. */
const CONNECTION_FAILURE_MESSAGE = /^Connection terminated|is not queryable$|^timeout exceeded when trying/;

export function isDatabaseFull(error: Error): boolean {
  return error instanceof pg.DatabaseError && error.code === DISK_FULL_CODE;
}

export function isForeignKeyViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION_CODE;
}

/** True when a connection was refused or lost, or none became free in time. Other clients wrap their socket errors. */
export function isDatabaseUnavailable(error: NodeJS.ErrnoException): boolean {
  if (error instanceof pg.DatabaseError) {
    return error.severity === 'FATAL';
  }
  return (
    CONNECTION_FAILURE_SYSCALLS.includes(error.syscall ?? '') ||
    SOCKET_FAILURE_CODES.includes(error.code ?? '') ||
    CONNECTION_FAILURE_MESSAGE.test(error.message)
  );
}
