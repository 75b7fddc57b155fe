import swagger from '@fastify/swagger';
import { endpoints, errorBodySchema, type Endpoint } from '@hoa/contract';
import { toJsonSchema, type JsonSchema } from '@valibot/to-json-schema';
import type { FastifyInstance, FastifySchema } from 'fastify';
import type * as v from 'valibot';

const BINARY_SCHEMA = { type: 'string', format: 'binary' };

function convertSchema(schema: v.GenericSchema): JsonSchema {
  // Actions such as `trim` and `check` have no JSON Schema equivalent.
  return toJsonSchema(schema, { target: 'openapi-3.0', typeMode: 'input', errorMode: 'ignore' });
}

function describeRequest({ method, request, isUpload }: Endpoint): FastifySchema {
  const schema = request && convertSchema(request);
  if (isUpload) {
    const properties = { ...schema?.properties, file: BINARY_SCHEMA };
    return { consumes: ['multipart/form-data'], body: { ...schema, type: 'object', properties } };
  }
  return method === 'GET' ? { querystring: schema } : { body: schema };
}

function describeSuccess({ response }: Endpoint): object {
  if (response === undefined) {
    return { 204: { type: 'null' } };
  }
  if (response === 'file') {
    return { 200: { content: { '*/*': { schema: BINARY_SCHEMA } } } };
  }
  return { 200: convertSchema(response) };
}

function describeEndpoint(endpoint: Endpoint): FastifySchema {
  return {
    operationId: Object.entries(endpoints).find(([, candidate]) => candidate === endpoint)?.[0],
    description: `Access: ${endpoint.access}`,
    security: endpoint.access === 'public' ? [] : [{ bearer: [] }],
    ...describeRequest(endpoint),
    response: { ...describeSuccess(endpoint), default: convertSchema(errorBodySchema) },
  };
}

export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      info: { title: 'HOA Board', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ url, route }) => {
      const endpoint = route.config?.endpoint;
      return { url, schema: endpoint ? describeEndpoint(endpoint) : { hide: true } };
    },
  });
  app.get('/openapi.json', () => app.swagger());
}
