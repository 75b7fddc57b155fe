import { endpoints, getAppLinkPath } from '@hoa/contract';
import { range } from 'es-toolkit';
import { describe, expect, test, vi } from 'vitest';
import { requestSignInLink } from '../../../dev/sign-in-links';
import { createTestServer, createUser, expectErrorLogs, setClock } from '../../support';
import { getSortedStatusCodes } from '../members/support';
import { createSessionClient, EMAIL } from './support';

async function createServerWithLink() {
  const server = await createTestServer({ now: '2027-03-10T17:00:00Z' });
  await createUser(server, { email: EMAIL });
  return { server, ...(await requestSignInLink(server, EMAIL)) };
}

function verifyToken(server, token) {
  return server.anonymous.send(endpoints.verifySignInLink, { token });
}

function verifyCode(server, code, email = EMAIL) {
  return server.anonymous.send(endpoints.verifySignInLink, { email, code });
}

function sendWrongCodes(server, correctCode, attemptCount) {
  const wrongCode = correctCode === '000000' ? '111111' : '000000';
  return Promise.all(range(attemptCount).map(() => verifyCode(server, wrongCode)));
}

function listStoredLinks(server) {
  return server.context.database.selectFrom('emailCodes').selectAll().execute();
}

test('a link that a mail scanner opened signs in once', async () => {
  const { server, token } = await createServerWithLink();
  const url = getAppLinkPath({ type: 'sign-in', token });
  await server.app.inject({ method: 'HEAD', url });
  await server.app.inject({ method: 'GET', url });
  setClock(server, '2027-03-10T17:02:00Z');

  expect(await verifyToken(server, token)).toMatchObject({ body: { user: { email: EMAIL } } });
  expect(await verifyToken(server, token)).toMatchObject({ body: { code: 'invalid_link' } });
});

test('a code signs in when it is typed with a space', async () => {
  const { server, code } = await createServerWithLink();

  expect(await verifyCode(server, `${code.slice(0, 3)} ${code.slice(3)}`)).toMatchObject({ statusCode: 200 });
});

test('the link and its code, used concurrently, sign in once', async () => {
  const { server, token, code } = await createServerWithLink();

  const responses = await Promise.all([verifyToken(server, token), verifyCode(server, code)]);

  expect(getSortedStatusCodes(responses)).toEqual([200, 400]);
});

test('the link and its code expire after 15 minutes', async () => {
  const { server, token, code } = await createServerWithLink();
  setClock(server, '2027-03-10T17:15:00Z');

  expect(await verifyToken(server, token)).toMatchObject({ body: { code: 'invalid_link' } });
  expect(await verifyCode(server, code)).toMatchObject({ body: { code: 'invalid_code' } });
});

test.each([
  [4, 200],
  [5, 400],
])('after %i wrong codes the correct one answers %i', async (attemptCount, statusCode) => {
  const { server, code } = await createServerWithLink();
  await sendWrongCodes(server, code, attemptCount);

  expect(await verifyCode(server, code)).toMatchObject({ statusCode });
});

test('wrong codes leave the link valid', async () => {
  const { server, token, code } = await createServerWithLink();
  await sendWrongCodes(server, code, 5);

  expect(await verifyToken(server, token)).toMatchObject({ statusCode: 200 });
});

test('a code is valid only for its address', async () => {
  const { server, code } = await createServerWithLink();

  expect(await verifyCode(server, code, 'sam@example.com')).toMatchObject({ body: { code: 'invalid_code' } });
});

test('a new link replaces the previous one', async () => {
  const { server, token } = await createServerWithLink();

  await requestSignInLink(server, EMAIL);

  expect(await verifyToken(server, token)).toMatchObject({ body: { code: 'invalid_link' } });
});

test('neither the token nor the code is stored', async () => {
  const { server, token, code } = await createServerWithLink();

  const [link] = await listStoredLinks(server);

  expect(Object.values(link)).not.toContain(token);
  expect(Object.values(link)).not.toContain(code);
});

test.each([EMAIL, 'nobody@example.com'])('requesting a link for %s answers 204', async (email) => {
  const { server } = await createServerWithLink();

  expect(await server.anonymous.send(endpoints.requestSignInLink, { email })).toMatchObject({
    statusCode: 204,
  });
});

test('an address gets at most five links in 15 minutes', async () => {
  const server = await createTestServer();

  await Promise.all(range(6).map(() => server.anonymous.send(endpoints.requestSignInLink, { email: EMAIL })));

  expect(server.context.mailer.sentEmails).toHaveLength(5);
});

test('an SMTP failure is reported to the user', async () => {
  const server = await createTestServer({
    mailer: { sendEmail: () => Promise.reject(new Error('ECONNREFUSED')) },
  });

  const response = await server.anonymous.send(endpoints.requestSignInLink, { email: EMAIL });

  expect(response).toMatchObject({ statusCode: 503, body: { code: 'email_unavailable' } });
  expectErrorLogs(['email_unavailable']);
});

describe('resending while mail is down', () => {
  async function resendDuringOutage(server, attemptCount) {
    const sendEmail = vi
      .spyOn(server.context.mailer, 'sendEmail')
      .mockRejectedValue(new Error('ECONNREFUSED'));
    for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex += 1) {
      await server.anonymous.send(endpoints.requestSignInLink, { email: EMAIL });
    }
    sendEmail.mockRestore();
    expectErrorLogs(Array(attemptCount).fill('email_unavailable'));
  }

  test('leaves the delivered code valid', async () => {
    const { server, code } = await createServerWithLink();

    await resendDuringOutage(server, 1);

    expect(await verifyCode(server, code)).toMatchObject({ statusCode: 200 });
  });

  test("does not count toward the address's five links", async () => {
    const { server } = await createServerWithLink();

    await resendDuringOutage(server, 5);

    expect(await server.anonymous.send(endpoints.requestSignInLink, { email: EMAIL })).toMatchObject({
      statusCode: 204,
    });
  });
});

describe('the session', () => {
  test('is a link session that can set a password when the link started it', async () => {
    const { server, token } = await createServerWithLink();

    const session = await server.anonymous.call(endpoints.verifySignInLink, { token });

    expect(await createSessionClient(server, session).call(endpoints.getMe)).toMatchObject({
      isLinkSession: true,
      canResetPassword: true,
    });
  });

  test('is no link session when the link only verified its address', async () => {
    const server = await createTestServer();
    const user = await createUser(server, { email: EMAIL, isEmailVerified: false });

    await user.call(endpoints.verifySignInLink, await requestSignInLink(server, EMAIL));

    expect(await user.call(endpoints.getMe)).toMatchObject({ isLinkSession: false });
  });
});
