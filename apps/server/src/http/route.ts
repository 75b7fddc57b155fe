import type { Access, Endpoint, EndpointRequest, EndpointResponse, PathParameters } from '@hoa/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { HttpError } from '../errors';
import { authorizeRequest, type CallerByAccess } from './access';
import {
  discardUnreadUpload,
  readUpload,
  sendFile,
  type FileResponse,
  type UploadedFile,
} from './file-transfer';
import { reserveBodyMemory, runWithinShare } from './request-shares';
import { parsePathParameters, parseRequest, parseResponse } from './validation';

declare module 'fastify' {
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
}

/** A larger body can hold so many invalid list items that an error for each would exhaust the heap. */
const MAX_FULLY_REPORTED_BODY_BYTES = 32 * 1024;

const RESPONSE_CLOSED_ERROR = new HttpError(499, 'client_disconnected', 'The connection was closed.');

/** Registers one or more URLs. A page or webhook outside the contract implements this type directly. */
export type Route = (app: FastifyInstance, context: Context) => void;

type HandlerArguments<Target extends Endpoint> = CallerByAccess[Target['access']] & {
  params: PathParameters<Target>;
  input: EndpointRequest<Target>;
  file: Target['isUpload'] extends true ? UploadedFile : undefined;
  ipAddress: string;
};

type Handler<Target extends Endpoint> = (
  context: Context,
  handlerArguments: HandlerArguments<Target>,
) => Promise<Target['response'] extends 'file' ? FileResponse : EndpointResponse<Target>>;

/** A body without a declared length counts as large. */
function hasLargeBody({ method, headers }: FastifyRequest): boolean {
  return method !== 'GET' && Number(headers['content-length'] ?? Infinity) > MAX_FULLY_REPORTED_BODY_BYTES;
}

/** Fastify's own `request.signal` also aborts when a request's body has been read. */
function createResponseSignal(reply: FastifyReply): AbortSignal {
  const controller = new AbortController();
  reply.raw.once('close', () => controller.abort(RESPONSE_CLOSED_ERROR));
  return controller.signal;
}

/** Returns whose share of the server a request uses: its community's, or else its address's. */
function getShareKey(request: FastifyRequest): string {
  const caller = request.getDecorator<CallerByAccess[Access]>('caller');
  return 'member' in caller ? caller.member.communityId : request.ip;
}

async function readHandlerArguments(endpoint: Endpoint, request: FastifyRequest): Promise<object> {
  const params = parsePathParameters(request.params);
  const { fields, file } = endpoint.isUpload
    ? await readUpload(request)
    : { fields: endpoint.method === 'GET' ? request.query : request.body, file: undefined };
  const input =
    endpoint.request && parseRequest(endpoint.request, fields, { abortEarly: hasLargeBody(request) });
  return { ...request.getDecorator<object>('caller'), params, input, file, ipAddress: request.ip };
}

async function sendResult(endpoint: Endpoint, reply: FastifyReply, result: unknown): Promise<FastifyReply> {
  if (endpoint.response === undefined) {
    return reply.status(204).send();
  }
  if (endpoint.response === 'file') {
    return sendFile(reply, result as FileResponse);
  }
  const response = await parseResponse(endpoint.response, result);
  return reply.header('cache-control', 'no-store').send(response);
}

/**
 * Binds `handler` to a contract endpoint. Access is checked before the body is read.
 * TypeScript cannot narrow a conditional type from a value, so this file asserts the two that `endpoint` decides.
 */
export function defineRoute<Target extends Endpoint>(endpoint: Target, handler: Handler<Target>): Route {
  return (app, context) => {
    app.route({
      method: endpoint.method,
      url: endpoint.url,
      config: { endpoint },
      async onRequest(request, reply) {
        const signal = createResponseSignal(reply);
        request.setDecorator('caller', await authorizeRequest(context, endpoint.access, request, signal));
        if (!endpoint.isUpload) {
          reserveBodyMemory(getShareKey(request), reply);
        }
      },
      onResponse(request, _reply, done) {
        if (endpoint.isUpload) {
          discardUnreadUpload(request);
        }
        done();
      },
      async handler(request, reply) {
        const shareKey = getShareKey(request);
        const database = context.getDatabaseShare(shareKey);
        const result = await runWithinShare(endpoint, shareKey, async () => {
          const handlerArguments = await readHandlerArguments(endpoint, request);
          return handler({ ...context, database }, handlerArguments as HandlerArguments<Target>);
        });
        return sendResult(endpoint, reply, result);
      },
    });
  };
}
