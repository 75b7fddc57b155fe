import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { requestSignInLink } from '../../../dev/sign-in-links';
import { createTestServer, createUser, FACTORY_PASSWORD } from '../../support';
import { createSessionClient, EMAIL } from './support';

async function createServerWithLink({ isEmailVerified }) {
  const server = await createTestServer();
  const registrant = await createUser(server, { email: EMAIL, isEmailVerified });
  return { server, registrant, token: (await requestSignInLink(server, EMAIL)).token };
}

test('a first verification while signed out revokes the password', async () => {
  const { server, token } = await createServerWithLink({ isEmailVerified: false });

  await server.anonymous.call(endpoints.verifySignInLink, { token });

  const response = await server.anonymous.send(endpoints.signIn, {
    email: EMAIL,
    password: FACTORY_PASSWORD,
  });
  expect(response.statusCode).toBe(401);
});

test('a first verification while signed out revokes earlier sessions', async () => {
  const { server, registrant, token } = await createServerWithLink({ isEmailVerified: false });

  await server.anonymous.call(endpoints.verifySignInLink, { token });

  expect(await registrant.send(endpoints.getMe)).toMatchObject({ statusCode: 401 });
});

test('a first verification while signed in to another account revokes the password', async () => {
  const { server, token } = await createServerWithLink({ isEmailVerified: false });
  const otherUser = await createUser(server);

  const { user } = await otherUser.call(endpoints.verifySignInLink, { token });

  expect(user).toMatchObject({ email: EMAIL, isEmailVerified: true, hasPassword: false });
});

test('a first verification while signed in keeps the password and the session', async () => {
  const { registrant, token } = await createServerWithLink({ isEmailVerified: false });

  await registrant.call(endpoints.verifySignInLink, { token });

  expect((await registrant.call(endpoints.getMe)).user).toMatchObject({
    isEmailVerified: true,
    hasPassword: true,
  });
});

test('a link sign-in to a verified account revokes nothing', async () => {
  const { server, registrant, token } = await createServerWithLink({ isEmailVerified: true });

  await server.anonymous.call(endpoints.verifySignInLink, { token });

  expect((await registrant.call(endpoints.getMe)).user.hasPassword).toBe(true);
});

test('an invalid bearer token answers 401 and consumes nothing', async () => {
  const { server, registrant, token } = await createServerWithLink({ isEmailVerified: false });
  const expiredClient = createSessionClient(server, { accessToken: 'expired' });

  expect(await expiredClient.send(endpoints.verifySignInLink, { token })).toMatchObject({ statusCode: 401 });
  expect(await registrant.send(endpoints.verifySignInLink, { token })).toMatchObject({ statusCode: 200 });
});

test('a link for an address without an account creates one that has no password', async () => {
  const server = await createTestServer();
  const { token } = await requestSignInLink(server, EMAIL);

  const { user } = await server.anonymous.call(endpoints.verifySignInLink, { token });

  expect(user).toMatchObject({ name: 'dana', isEmailVerified: true, hasPassword: false });
});

describe("previewing another account's link", () => {
  async function previewLink() {
    const fixture = await createServerWithLink({ isEmailVerified: false });
    const otherUser = await createUser(fixture.server, { email: 'sam@example.com' });
    return {
      ...fixture,
      preview: await otherUser.call(endpoints.previewSignInLink, { token: fixture.token }),
    };
  }

  test('names both addresses', async () => {
    const { preview } = await previewLink();

    expect(preview).toEqual({ linkEmail: EMAIL, userEmail: 'sam@example.com' });
  });

  test("keeps that account's password and session", async () => {
    const { registrant } = await previewLink();

    expect((await registrant.call(endpoints.getMe)).user).toMatchObject({
      isEmailVerified: false,
      hasPassword: true,
    });
  });

  test('leaves the link unused', async () => {
    const { registrant, token } = await previewLink();

    expect(await registrant.send(endpoints.verifySignInLink, { token })).toMatchObject({ statusCode: 200 });
  });
});

test('previewing a used link is refused', async () => {
  const { registrant, token } = await createServerWithLink({ isEmailVerified: true });
  await registrant.call(endpoints.verifySignInLink, { token });

  expect(await registrant.send(endpoints.previewSignInLink, { token })).toMatchObject({
    body: { code: 'invalid_link' },
  });
});
