import * as v from 'valibot';

/** Throw this from a response handler to answer with an error status. */
export class ErrorResponse extends Error {
  constructor(status, body = {}) {
    super(`Fake error response: status=${status}`);
    this.status = status;
    this.body = { code: 'error', message: 'Something went wrong. Try again.', ...body };
  }
}

function matchPath(endpoint, path) {
  const pattern = new RegExp(`^${endpoint.url.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(path);
  return match && { ...match.groups };
}

function createResponse(status, body) {
  return { status, text: async () => (body === undefined ? '' : JSON.stringify(body)) };
}

/** Stands in for `fetch`. A request without a handler fails like a lost connection. */
export function createFakeServer() {
  const handlers = new Map();
  const requests = [];

  async function runHandler(endpoint, input, headers) {
    const handler = handlers.get(endpoint);
    try {
      const body = typeof handler === 'function' ? await handler(input, headers) : handler;
      return endpoint.response ? createResponse(200, v.parse(endpoint.response, body)) : createResponse(204);
    } catch (error) {
      if (error instanceof ErrorResponse) {
        return createResponse(error.status, error.body);
      }
      if (v.isValiError(error)) {
        console.error(
          `The fake response of ${endpoint.url} violates the contract:\n${v.summarize(error.issues)}`,
        );
      }
      throw error;
    }
  }

  return {
    /** `response` is a body, or a function from the request's input and headers to a body. */
    setResponse(endpoint, response) {
      handlers.set(endpoint, response);
    },
    setError(endpoint, status, body) {
      handlers.set(endpoint, () => Promise.reject(new ErrorResponse(status, body)));
    },
    setNetworkError(endpoint) {
      handlers.set(endpoint, () => Promise.reject(new TypeError('Network request failed')));
    },
    /** Leaves each request to `endpoint` in flight. */
    setNoResponse(endpoint) {
      handlers.set(endpoint, () => new Promise(() => undefined));
    },
    /** Returns the path parameters and fields of each request to `endpoint`. */
    getRequests: (endpoint) =>
      requests.filter((request) => request.endpoint === endpoint).map(({ input }) => input),

    async fetch(url, { method, headers, body }) {
      const { pathname, searchParams } = new URL(url);
      const endpoint = [...handlers.keys()].find(
        (candidate) => candidate.method === method && matchPath(candidate, pathname),
      );
      if (endpoint === undefined) {
        throw new TypeError(`No fake response: ${method} ${pathname}`);
      }
      const input = {
        ...matchPath(endpoint, pathname),
        ...Object.fromEntries(searchParams),
        ...JSON.parse(body ?? '{}'),
      };
      requests.push({ endpoint, input });
      return runHandler(endpoint, input, headers);
    },
  };
}
