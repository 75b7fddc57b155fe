import { endpoints } from '@hoa/contract';
import { range } from 'es-toolkit';
import { describe, expect, test, vi } from 'vitest';
import { requestEmailChange, requestSignInLink } from '../../../dev/sign-in-links';
import { EmailRejectedError } from '../../../src/interfaces/mailer';
import { createTestServer, createUser, FACTORY_PASSWORD, getSentEmails } from '../../support';
import { createSessionClient } from '../auth/support';
import { changeEmail, MISTYPED_EMAIL, NEW_EMAIL, OLD_EMAIL } from './support';

const UNVERIFIED_USER = { email: MISTYPED_EMAIL, isEmailVerified: false };

async function createServerWithUser(fields) {
  const server = await createTestServer();
  return { server, user: await createUser(server, { email: OLD_EMAIL, ...fields }) };
}

async function getEmail(user) {
  return (await user.call(endpoints.getMe)).user.email;
}

async function findSentEmail(server, address) {
  return (await getSentEmails(server)).find(({ to }) => to === address);
}

describe('a request', () => {
  test('changes nothing until it is confirmed', async () => {
    const { server, user } = await createServerWithUser();

    await requestEmailChange(server, user, NEW_EMAIL);

    expect(await getEmail(user)).toBe(OLD_EMAIL);
  });

  test.each([
    [{ password: 'wrong-password' }, { password: "That isn't your password." }],
    [{ email: 'Dana@Example.com' }, { email: 'That is already your address.' }],
    [{ email: 'sam@example.com' }, { email: expect.stringContaining('Another account has this e-mail.') }],
  ])('with %j is refused, and sends no code', async (fields, fieldErrors) => {
    const { server, user } = await createServerWithUser();
    await createUser(server, { email: 'sam@example.com' });

    const { body } = await user.send(endpoints.requestEmailChange, {
      email: NEW_EMAIL,
      password: FACTORY_PASSWORD,
      ...fields,
    });

    expect(body.fieldErrors).toEqual(fieldErrors);
    expect(await getSentEmails(server)).toEqual([]);
  });

  test('is refused after ten wrong passwords', async () => {
    const { user } = await createServerWithUser();
    const sendRequest = (password) => user.send(endpoints.requestEmailChange, { email: NEW_EMAIL, password });
    await Promise.all(range(10).map(() => sendRequest('wrong-password')));

    expect((await sendRequest(FACTORY_PASSWORD)).statusCode).toBe(429);
  });
});

describe('a confirmed change', () => {
  test.each([
    [NEW_EMAIL, 200],
    [OLD_EMAIL, 401],
  ])('makes a sign-in as %s answer %i', async (email, expectedStatusCode) => {
    const { server, user } = await createServerWithUser();

    await changeEmail(server, user);

    const { statusCode } = await server.anonymous.send(endpoints.signIn, {
      email,
      password: FACTORY_PASSWORD,
    });
    expect(statusCode).toBe(expectedStatusCode);
  });

  test('replaces a mistyped address with a verified one', async () => {
    const { server, user } = await createServerWithUser(UNVERIFIED_USER);

    expect(await changeEmail(server, user)).toMatchObject({
      email: NEW_EMAIL,
      isEmailVerified: true,
      hasPassword: true,
    });
  });

  test('tells the old address the new one', async () => {
    const { server, user } = await createServerWithUser();

    await changeEmail(server, user);

    expect((await findSentEmail(server, OLD_EMAIL)).text).toContain(`Your account now uses ${NEW_EMAIL}.`);
  });

  test('tells an unverified address neither the name nor the new address', async () => {
    const { server, user } = await createServerWithUser(UNVERIFIED_USER);

    await changeEmail(server, user);

    expect((await findSentEmail(server, MISTYPED_EMAIL)).text).not.toMatch(/reyes/i);
  });

  test('does not retry a notice that the mail server refuses for good', async () => {
    const { server, user } = await createServerWithUser(UNVERIFIED_USER);
    await changeEmail(server, user);
    const sendEmail = vi
      .spyOn(server.context.mailer, 'sendEmail')
      .mockRejectedValue(new EmailRejectedError());

    await getSentEmails(server);

    expect(sendEmail).toHaveBeenCalledOnce();
  });

  test('ends a sign-in link that went to the old address', async () => {
    const { server, user } = await createServerWithUser();
    const { token } = await requestSignInLink(server, OLD_EMAIL);

    await changeEmail(server, user);

    expect((await server.anonymous.send(endpoints.verifySignInLink, { token })).body.code).toBe(
      'invalid_link',
    );
  });

  test('can be repeated, and tells the old address once', async () => {
    const { server, user } = await createServerWithUser();
    const confirmation = await requestEmailChange(server, user, NEW_EMAIL);
    await user.call(endpoints.confirmEmailChange, confirmation);

    await user.call(endpoints.confirmEmailChange, confirmation);

    expect((await getSentEmails(server)).filter(({ to }) => to === OLD_EMAIL)).toHaveLength(1);
  });
});

describe('the code', () => {
  test('does not sign in', async () => {
    const { server, user } = await createServerWithUser();
    const confirmation = await requestEmailChange(server, user, NEW_EMAIL);

    expect((await server.anonymous.send(endpoints.verifySignInLink, confirmation)).body.code).toBe(
      'invalid_code',
    );
  });

  test('cannot be a sign-in code, which needs no password', async () => {
    const { server, user } = await createServerWithUser();
    const { code } = await requestSignInLink(server, NEW_EMAIL);

    await user.send(endpoints.confirmEmailChange, { email: NEW_EMAIL, code });

    expect(await getEmail(user)).toBe(OLD_EMAIL);
  });

  test('confirms no other address', async () => {
    const { server, user } = await createServerWithUser();
    const { code } = await requestEmailChange(server, user, NEW_EMAIL);

    await user.send(endpoints.confirmEmailChange, { email: 'sam@example.com', code });

    expect(await getEmail(user)).toBe(OLD_EMAIL);
  });

  test("is refused in the user's other session", async () => {
    const { server, user } = await createServerWithUser();
    const confirmation = await requestEmailChange(server, user, NEW_EMAIL);
    const session = await server.anonymous.call(endpoints.signIn, {
      email: OLD_EMAIL,
      password: FACTORY_PASSWORD,
    });

    const { body } = await createSessionClient(server, session).send(
      endpoints.confirmEmailChange,
      confirmation,
    );

    expect(body.code).toBe('invalid_code');
  });

  test('is refused when another account took the address in between', async () => {
    const { server, user } = await createServerWithUser();
    const confirmation = await requestEmailChange(server, user, NEW_EMAIL);
    await createUser(server, { email: NEW_EMAIL });

    expect((await user.send(endpoints.confirmEmailChange, confirmation)).body.code).toBe('email_in_use');
  });
});
