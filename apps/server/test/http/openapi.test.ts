import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { createTestServer } from '../support';

test('serves and documents every endpoint of the contract', async () => {
  const server = await createTestServer();

  const response = await server.app.inject('/openapi.json');

  const operations = Object.values(response.json().paths).flatMap((path) => Object.values(path));
  expect(operations.map((operation) => operation.operationId).sort()).toEqual(Object.keys(endpoints).sort());
});
