import { buildHttpRequest, type Endpoint, type EndpointInput, type EndpointResponse } from '@hoa/contract';
import type { FastifyInstance } from 'fastify';

export interface TransportRequest {
  method: Endpoint['method'];
  path: string;
  headers: Record<string, string>;
  body?: string | FormData;
}

export interface TransportResponse {
  statusCode: number;
  headers: Record<string, unknown>;
  bytes: Buffer;
}

export type Transport = (request: TransportRequest) => Promise<TransportResponse>;

/** The client supplies `communityId`. An upload takes its `file` beside the other fields. */
type ClientInput<Target extends Endpoint> = Omit<EndpointInput<Target>, 'communityId'> & {
  communityId?: string;
  file?: File;
};

/** Calls the API as one user. The seed, the tests and the benchmark share it. */
export interface ApiClient {
  /** Returns the response whatever its status. */
  send<Target extends Endpoint>(
    endpoint: Target,
    input?: ClientInput<Target>,
  ): Promise<TransportResponse & { body: unknown }>;
  /** Returns the response body, and throws unless the status is 2xx. */
  call<Target extends Endpoint>(
    endpoint: Target,
    input?: ClientInput<Target>,
  ): Promise<EndpointResponse<Target>>;
  /** Fetches a `url` or `pdfUrl` from a response. */
  download(path: string): Promise<TransportResponse>;
}

export function createInjectionTransport(app: FastifyInstance): Transport {
  return async ({ method, path, headers, body }) => {
    const response = await app.inject({ method, url: path, headers, payload: body });
    return { statusCode: response.statusCode, headers: response.headers, bytes: response.rawPayload };
  };
}

function encodeRequest(endpoint: Endpoint, { file, ...input }: { file?: File }): TransportRequest {
  const { method, path, body } = buildHttpRequest(endpoint, input);
  if (file !== undefined) {
    const form = new FormData();
    for (const [name, value] of Object.entries(body ?? {})) {
      form.append(name, String(value));
    }
    form.append('file', file);
    return { method, path, headers: {}, body: form };
  }
  if (body === undefined) {
    return { method, path, headers: {} };
  }
  return { method, path, headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) };
}

export function createApiClient(
  transport: Transport,
  { accessToken, communityId }: { accessToken?: string; communityId?: string } = {},
): ApiClient {
  const authorization: Record<string, string> = accessToken ? { authorization: `Bearer ${accessToken}` } : {};

  const send: ApiClient['send'] = async (endpoint, input) => {
    const fields = { communityId, file: undefined, ...input };
    const request = encodeRequest(endpoint, fields);
    const response = await transport({ ...request, headers: { ...request.headers, ...authorization } });
    const isJson = String(response.headers['content-type']).startsWith('application/json');
    const body: unknown = isJson ? JSON.parse(response.bytes.toString()) : undefined;
    return { ...response, body };
  };

  return {
    send,
    async call(endpoint, input) {
      const { statusCode, body } = await send(endpoint, input);
      if (statusCode >= 300) {
        throw new Error(
          `${endpoint.method} ${endpoint.url} failed: statusCode=${statusCode}, body=${JSON.stringify(body)}`,
        );
      }
      // The server validated the body against `endpoint.response`.
      return body as EndpointResponse<typeof endpoint>;
    },
    download: (path) => transport({ method: 'GET', path, headers: authorization }),
  };
}
