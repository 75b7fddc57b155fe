import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { createTestServer, createUser, FACTORY_PASSWORD, setClock } from '../../support';
import { createSessionClient } from './support';

async function createServerWithSession() {
  const server = await createTestServer({ now: '2027-03-10T17:00:00Z' });
  return { server, session: await createUser(server) };
}

function refreshSession(server, { refreshToken }) {
  return server.anonymous.send(endpoints.refreshSession, { refreshToken });
}

test('a refresh rotates the refresh token', async () => {
  const { server, session } = await createServerWithSession();

  const { body } = await refreshSession(server, session);

  expect(body.refreshToken).not.toBe(session.refreshToken);
  expect(await refreshSession(server, body)).toMatchObject({ statusCode: 200 });
});

test.each([
  ['2027-03-10T17:14:59Z', 200],
  ['2027-03-10T17:15:00Z', 401],
])('an access token from 17:00 answers at %s with %i', async (now, statusCode) => {
  const { server, session } = await createServerWithSession();
  const client = createSessionClient(server, (await refreshSession(server, session)).body);
  setClock(server, now);

  expect(await client.send(endpoints.getMe)).toMatchObject({ statusCode });
});

test.each([
  ['2027-03-10T17:01:59Z', 200],
  ['2027-03-10T17:02:00Z', 401],
])('a refresh token rotated at 17:00 answers at %s with %i', async (now, statusCode) => {
  const { server, session } = await createServerWithSession();
  await refreshSession(server, session);
  setClock(server, now);

  expect(await refreshSession(server, session)).toMatchObject({ statusCode });
});

test.each([
  ['2027-03-10T17:01:59Z', 200],
  ['2027-03-10T17:02:00Z', 401],
])('after a token rotated at 17:00 is reused at %s, its successor answers %i', async (now, statusCode) => {
  const { server, session } = await createServerWithSession();
  const { body: newSession } = await refreshSession(server, session);
  setClock(server, now);

  await refreshSession(server, session);

  expect(await refreshSession(server, newSession)).toMatchObject({ statusCode });
});

test('a delayed repeat of a refresh leaves the first successor valid', async () => {
  const { server, session } = await createServerWithSession();
  const { body: newSession } = await refreshSession(server, session);

  await refreshSession(server, session);

  setClock(server, '2027-03-10T17:15:00Z');
  expect(await refreshSession(server, newSession)).toMatchObject({ statusCode: 200 });
});

test("late reuse of a rotated token leaves the user's other sessions", async () => {
  const { server, session } = await createServerWithSession();
  const credentials = { email: session.user.email, password: FACTORY_PASSWORD };
  const otherSession = await server.anonymous.call(endpoints.signIn, credentials);
  await refreshSession(server, session);
  setClock(server, '2027-03-10T17:02:00Z');

  await refreshSession(server, session);

  expect(await refreshSession(server, otherSession)).toMatchObject({ statusCode: 200 });
});

test('reusing a rotated token does not extend its grace period', async () => {
  const { server, session } = await createServerWithSession();
  await refreshSession(server, session);
  setClock(server, '2027-03-10T17:01:30Z');
  await refreshSession(server, session);
  setClock(server, '2027-03-10T17:02:30Z');

  expect(await refreshSession(server, session)).toMatchObject({ body: { code: 'session_expired' } });
});

test.each([
  ['2027-06-08T16:59:00Z', 200],
  ['2027-06-08T17:00:00Z', 401],
])('a refresh token lasts 90 days: at %s it answers %i', async (now, statusCode) => {
  const { server, session } = await createServerWithSession();
  setClock(server, now);

  expect(await refreshSession(server, session)).toMatchObject({ statusCode });
});

test('sign-out revokes both tokens at once', async () => {
  const { server, session } = await createServerWithSession();

  await server.anonymous.call(endpoints.signOut, { refreshToken: session.refreshToken });

  expect(await session.send(endpoints.getMe)).toMatchObject({ statusCode: 401 });
  expect(await refreshSession(server, session)).toMatchObject({ statusCode: 401 });
});

test('a refresh token is not an access token', async () => {
  const { server, session } = await createServerWithSession();

  const response = await createSessionClient(server, { accessToken: session.refreshToken }).send(
    endpoints.getMe,
  );

  expect(response.statusCode).toBe(401);
});
