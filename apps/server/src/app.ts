import multipart from '@fastify/multipart';
import { LIMITS } from '@hoa/contract';
import Fastify, { type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Context } from './context';
import { NotFoundError } from './errors';
import { handleError } from './http/error-handler';
import { registerOpenApi } from './http/openapi';
import { BODY_LIMIT_BYTES } from './http/request-shares';
import { routes } from './routes';

const MAX_UPLOAD_FIELD_COUNT = 20;
/** Closes a connection on which no byte has moved, such as a stalled upload or download. */
const IDLE_TIMEOUT_MS = 60_000;
/** Ends an upload that trickles. The largest file needs about 120 kbit/s to arrive in this time. */
const REQUEST_TIMEOUT_MS = 30 * 60_000;
/** Fits a signed token. */
const MAX_PATH_PARAMETER_LENGTH = 1000;

/** Closing ends only the connections that are idle at that moment. A busy one would stay open for keep-alive. */
function closeConnectionsAfterResponses(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', (done) => {
    isClosing = true;
    done();
  });
  app.addHook('onResponse', (_request, _reply, done) => {
    if (isClosing) {
      app.server.closeIdleConnections();
    }
    done();
  });
}

/** Many HTTP clients declare JSON on every request, and Fastify's own parser refuses one without a body. */
function acceptEmptyJsonBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    void parseJson(request, body || '{}', done);
  });
}

export async function createApp(context: Context): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: context.logger,
    trustProxy: context.settings.trustedProxies,
    bodyLimit: BODY_LIMIT_BYTES,
    connectionTimeout: IDLE_TIMEOUT_MS,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    routerOptions: { maxParamLength: MAX_PATH_PARAMETER_LENGTH },
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new NotFoundError();
  });
  closeConnectionsAfterResponses(app);
  acceptEmptyJsonBodies(app);
  app.decorateRequest('caller');
  await app.register(multipart, {
    limits: { fileSize: LIMITS.fileBytes, files: 1, fields: MAX_UPLOAD_FIELD_COUNT },
  });
  await registerOpenApi(app);

  app.get('/health', async () => {
    await sql`select 1`.execute(context.database);
    return { status: 'ok' };
  });
  for (const registerRoute of routes) {
    registerRoute(app, context);
  }
  return app;
}
