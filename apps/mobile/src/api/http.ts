import {
  buildHttpRequest,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
  type HttpRequest,
} from '@hoa/contract';
import * as v from 'valibot';
import type { Services } from '../interfaces/services';
import { createNetworkError, createResponseError } from './errors';

const REQUEST_TIMEOUT_MS = 30_000;

const jsonSchema = v.pipe(v.string(), v.parseJson());

type HttpServices = Pick<Services, 'apiUrl' | 'fetch'>;

async function fetchResponse(
  services: HttpServices,
  request: HttpRequest,
  accessToken?: string,
): Promise<{ status: number; text: string }> {
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await services.fetch(services.apiUrl + request.path, {
      method: request.method,
      headers: {
        ...request.headers,
        ...(accessToken !== undefined && { authorization: `Bearer ${accessToken}` }),
        ...(request.body && { 'content-type': 'application/json' }),
      },
      body: request.body && JSON.stringify(request.body),
      signal: abortController.signal,
    });
    return { status: response.status, text: await response.text() };
  } catch {
    throw createNetworkError();
  } finally {
    clearTimeout(timer);
  }
}

/** A successful response that is not JSON comes from a captive portal, so the server was not reached. */
export function parseBody(text: string): unknown {
  const result = v.safeParse(jsonSchema, text);
  if (!result.success) {
    throw createNetworkError();
  }
  return result.output;
}

/** Returns the response body, which the server has validated against the contract, or throws an `ApiError`. */
export async function sendRequest<Body>(
  services: HttpServices,
  request: HttpRequest,
  accessToken?: string,
): Promise<Body> {
  const { status, text } = await fetchResponse(services, request, accessToken);
  if (status >= 300) {
    throw createResponseError(status, text);
  }
  return (status === 204 ? undefined : parseBody(text)) as Body;
}

export function callPublicEndpoint<Target extends Endpoint & { access: 'public' }>(
  services: HttpServices,
  endpoint: Target,
  input: EndpointInput<Target>,
): Promise<EndpointResponse<Target>> {
  return sendRequest(services, buildHttpRequest(endpoint, input));
}
