import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { createCommunity, createResident, createTestServer, createUnit } from '../support';

test('answers malformed JSON without echoing it', async () => {
  const server = await createTestServer();

  const response = await server.app.inject({
    method: 'POST',
    url: '/auth/login',
    headers: { 'content-type': 'application/json' },
    payload: '{"password": secret',
  });

  expect(response.statusCode).toBe(400);
  expect(response.json()).toEqual({ code: 'malformed_request', message: "We couldn't read that request." });
});

test('accepts a JSON content type without a body', async () => {
  const { server, id, board } = await createCommunity(await createTestServer());

  const response = await server.app.inject({
    method: 'POST',
    url: `/communities/${id}/daily-reports`,
    headers: { authorization: `Bearer ${board.accessToken}`, 'content-type': 'application/json' },
  });

  expect(response.statusCode).toBe(200);
});

test('gives a message for each invalid field', async () => {
  const server = await createTestServer();

  const response = await server.anonymous.send(endpoints.signUp, {
    name: ' ',
    email: 'dana',
    password: 'short',
  });

  expect(response.body.fieldErrors).toEqual({
    name: 'Enter a name.',
    email: 'Enter an e-mail address like name@example.com.',
    password: 'Use at least 8 characters.',
  });
});

test('checks the role before the body', async () => {
  const resident = await createResident(await createUnit(await createCommunity(await createTestServer())));

  const response = await resident.send(endpoints.createUnit, { label: '' });

  expect(response.statusCode).toBe(403);
});

test('answers 404 for an id that is not a UUID', async () => {
  const community = await createCommunity(await createTestServer());

  const response = await community.board.send(endpoints.getUnit, { unitId: '4B' });

  expect(response).toMatchObject({ statusCode: 404, body: { code: 'not_found' } });
});
