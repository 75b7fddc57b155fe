import { endpoints } from '@hoa/contract';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { requestSignInLink } from '../../../dev/sign-in-links';
import { createTestServer, createUser, FACTORY_PASSWORD, setClock } from '../../support';
import { createSessionClient, EMAIL } from './support';

const NEW_PASSWORD = 'a new password';

function signUp(server, fields) {
  return server.anonymous.send(endpoints.signUp, {
    name: 'Dana Reyes',
    email: EMAIL,
    password: FACTORY_PASSWORD,
    ...fields,
  });
}

function signIn(server, fields) {
  return server.anonymous.send(endpoints.signIn, { email: EMAIL, password: FACTORY_PASSWORD, ...fields });
}

async function createServerWithUser() {
  const server = await createTestServer({ now: '2027-03-10T17:00:00Z' });
  return { server, user: await createUser(server, { email: EMAIL }) };
}

async function signInByLink(server) {
  const { token } = await requestSignInLink(server, EMAIL);
  return createSessionClient(server, await server.anonymous.call(endpoints.verifySignInLink, { token }));
}

test('sign-up starts a session with an unverified address', async () => {
  const server = await createTestServer();

  const { body } = await signUp(server);

  const { user } = await createSessionClient(server, body).call(endpoints.getMe);
  expect(user).toMatchObject({ email: EMAIL, isEmailVerified: false, hasPassword: true });
});

test('sign-up stores an argon2 hash', async () => {
  const server = await createTestServer();

  await signUp(server);

  const user = await server.context.database.selectFrom('users').selectAll().executeTakeFirst();
  expect(user.passwordHash).toMatch(/^\$argon2id\$/);
});

test('sign-up refuses an address in use, in any letter case', async () => {
  const { server } = await createServerWithUser();

  expect(await signUp(server, { email: 'Dana@Example.com' })).toMatchObject({
    body: { code: 'email_in_use' },
  });
});

test.each([
  ['name', ' '],
  ['email', 'dana@example'],
  ['password', 'short'],
])('sign-up refuses an invalid %s', async (fieldName, value) => {
  const { body } = await signUp(await createTestServer(), { [fieldName]: value });

  expect(Object.keys(body.fieldErrors)).toEqual([fieldName]);
});

test('sign-in ignores the letter case of the address and spaces around it', async () => {
  const { server } = await createServerWithUser();

  expect(await signIn(server, { email: ' DANA@example.com ' })).toMatchObject({ statusCode: 200 });
});

test.each([{ password: 'incorrect' }, { email: 'nobody@example.com' }])(
  'sign-in refuses %j',
  async (fields) => {
    const { server } = await createServerWithUser();

    expect(await signIn(server, fields)).toMatchObject({
      statusCode: 401,
      body: { code: 'invalid_credentials' },
    });
  },
);

test.each([
  ['2027-03-10T17:14:59Z', 429],
  ['2027-03-10T17:15:00Z', 200],
])('after ten wrong passwords at 17:00, sign-in at %s answers %i', async (now, statusCode) => {
  const { server } = await createServerWithUser();
  await Promise.all(range(10).map(() => signIn(server, { password: 'incorrect' })));
  setClock(server, now);

  expect(await signIn(server)).toMatchObject({ statusCode });
});

test('a changed password replaces the old one', async () => {
  const { server, user } = await createServerWithUser();

  await user.call(endpoints.setPassword, { currentPassword: FACTORY_PASSWORD, password: NEW_PASSWORD });

  expect(await signIn(server, { password: NEW_PASSWORD })).toMatchObject({ statusCode: 200 });
  expect(await signIn(server)).toMatchObject({ statusCode: 401 });
});

test('changing the password revokes only the other sessions', async () => {
  const { server, user } = await createServerWithUser();
  const otherDevice = createSessionClient(server, (await signIn(server)).body);

  await user.call(endpoints.setPassword, { currentPassword: FACTORY_PASSWORD, password: NEW_PASSWORD });

  expect(await otherDevice.send(endpoints.getMe)).toMatchObject({ statusCode: 401 });
  expect(await user.send(endpoints.getMe)).toMatchObject({ statusCode: 200 });
});

test.each([undefined, 'incorrect'])(
  'changing the password refuses currentPassword=%s',
  async (currentPassword) => {
    const { user } = await createServerWithUser();

    const { body } = await user.send(endpoints.setPassword, { currentPassword, password: NEW_PASSWORD });

    expect(body.fieldErrors).toEqual({ currentPassword: "That isn't your current password." });
  },
);

test.each([
  ['2027-03-10T17:59:00Z', 204],
  ['2027-03-10T18:01:00Z', 400],
])(
  'after a link at 17:00, a reset without the current password at %s answers %i',
  async (now, statusCode) => {
    const { server, user } = await createServerWithUser();
    await user.call(endpoints.verifySignInLink, { token: (await requestSignInLink(server, EMAIL)).token });
    setClock(server, now);

    expect(await user.send(endpoints.setPassword, { password: NEW_PASSWORD })).toMatchObject({ statusCode });
  },
);

test('a link sign-in lets no other session reset the password', async () => {
  const { server, user } = await createServerWithUser();

  await signInByLink(server);

  expect(await user.send(endpoints.setPassword, { password: NEW_PASSWORD })).toMatchObject({
    statusCode: 400,
  });
});

test('a link sign-in allows one reset', async () => {
  const { server } = await createServerWithUser();
  const client = await signInByLink(server);

  await client.call(endpoints.setPassword, { password: NEW_PASSWORD });

  expect(await client.call(endpoints.getMe)).toMatchObject({ canResetPassword: false });
});
