import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';

/** URLs and database error details can hold tokens or personal data, so both serializers use an allowlist. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      serializers: {
        req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
        err: (error: NodeJS.ErrnoException) => ({
          code: error.code,
          message: error.message,
          stack: error.stack,
        }),
      },
    },
    destination,
  );
}
