import type * as v from 'valibot';

/** `user` requires a session; `member` and `board` also require that role in `:communityId`. */
export type Access = 'public' | 'user' | 'member' | 'board';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  access: Access;
  /** Validates the query string of a GET, the fields of an upload, and the JSON body of anything else. */
  request?: v.GenericSchema;
  /** Marks a `multipart/form-data` request: the `request` fields, then one part named `file`. */
  isUpload?: true;
  /** A JSON schema, `'file'` for a download, or absent for 204 No Content. */
  response?: v.GenericSchema | 'file';
}

type PathParameterName<Url extends string> = Url extends `${string}:${infer Name}/${infer Rest}`
  ? Name | PathParameterName<Rest>
  : Url extends `${string}:${infer Name}`
    ? Name
    : never;

export type PathParameters<Target extends Endpoint> = Record<PathParameterName<Target['url']>, string>;

/** What a client passes: the path parameters and the request fields in one object. */
export type EndpointInput<Target extends Endpoint> = PathParameters<Target> &
  (Target['request'] extends v.GenericSchema ? v.InferInput<Target['request']> : unknown);

/** The request fields after validation, as a route handler receives them. */
export type EndpointRequest<Target extends Endpoint> = Target['request'] extends v.GenericSchema
  ? v.InferOutput<Target['request']>
  : undefined;

export type EndpointResponse<Target extends Endpoint> = Target['response'] extends v.GenericSchema
  ? v.InferOutput<Target['response']>
  : void;

/** Keeps the literal types of each endpoint, from which both sides derive their signatures. */
export function defineEndpoints<const Table extends Record<string, Endpoint>>(table: Table): Table {
  return table;
}

export interface HttpRequest {
  method: Endpoint['method'];
  path: string;
  headers?: Record<string, string>;
  body?: Record<string, unknown>;
}

/** Substitutes the path parameters of `input` into the URL and sends the other fields as query or body. */
export function buildHttpRequest(endpoint: Endpoint, input: object): HttpRequest {
  const segments = endpoint.url.split('/');
  const fields: [string, unknown][] = [];
  for (const [name, value] of Object.entries(input)) {
    const segmentIndex = segments.indexOf(`:${name}`);
    if (segmentIndex >= 0) {
      segments[segmentIndex] = encodeURIComponent(String(value));
    } else if (value !== undefined) {
      fields.push([name, value]);
    }
  }
  const { method } = endpoint;
  const path = segments.join('/');
  if (endpoint.request === undefined) {
    return { method, path };
  }
  if (method !== 'GET') {
    return { method, path, body: Object.fromEntries(fields) };
  }
  const query = fields.map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`).join('&');
  return { method, path: query === '' ? path : `${path}?${query}` };
}
