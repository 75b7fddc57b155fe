import { endpoints } from '@hoa/contract';
import { range } from 'es-toolkit';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createApiClient } from '../../../dev/api-client';
import { requestSignInLink } from '../../../dev/sign-in-links';
import { createApp } from '../../../src/app';
import { createTestServer, createUser, setClock } from '../../support';
import { EMAIL } from './support';

const PROXY_ADDRESS = '192.0.2.1';

/** The addresses are only labels on an injected request: no socket is opened. */
function createClient(app, { remoteAddress = '198.51.100.1', forwardedFor = '' } = {}, session = {}) {
  const transport = async ({ method, path, headers, body }) => {
    const response = await app.inject({
      method,
      path,
      body,
      remoteAddress,
      headers: { ...headers, 'x-forwarded-for': forwardedFor },
    });
    return { ...response, bytes: response.rawPayload };
  };
  return createApiClient(transport, session);
}

describe('with one attempt per IP address', () => {
  const settings = { attemptsPerAddress: 1, trustedProxies: [PROXY_ADDRESS] };
  const connectDirectly = (remoteAddress, forwardedFor) => ({ remoteAddress, forwardedFor });
  const connectByProxy = (forwardedFor) => ({ remoteAddress: PROXY_ADDRESS, forwardedFor });

  async function getSecondStatusCode(firstConnection, secondConnection) {
    const { app } = await createTestServer({ settings });
    await createClient(app, firstConnection).call(endpoints.requestSignInLink, { email: EMAIL });
    const response = await createClient(app, secondConnection).send(endpoints.requestSignInLink, {
      email: EMAIL,
    });
    return response.statusCode;
  }

  test.each([
    ['signUp', { name: 'Dana Reyes', email: EMAIL, password: 'new-password' }],
    ['signIn', { email: EMAIL, password: 'wrong-password' }],
    ['requestSignInLink', { email: EMAIL }],
    ['verifySignInLink', { email: EMAIL, code: '000000' }],
    ['getInvite', { inviteCode: 'AAAAAAAA' }],
  ])('a second app on the same database refuses a second %s', async (name, input) => {
    const server = await createTestServer({ settings });
    const secondApp = await createApp({ ...server.context });
    onTestFinished(() => secondApp.close());
    const user = await createUser(server);
    await createClient(server.app, {}, user).send(endpoints[name], input);

    const response = await createClient(secondApp, {}, user).send(endpoints[name], input);

    expect(response.statusCode).toBe(429);
  });

  test.each([
    ['two clients behind the proxy', connectByProxy('203.0.113.1'), connectByProxy('203.0.113.2')],
    ['two IPv6 networks', connectDirectly('2001:db8:0:100::1'), connectDirectly('2001:db8:0:200::1')],
    [
      'two IPv4 clients of an IPv6 socket',
      connectDirectly('::ffff:203.0.113.1'),
      connectDirectly('::ffff:203.0.113.2'),
    ],
  ])('%s are counted apart', async (_description, firstConnection, secondConnection) => {
    expect(await getSecondStatusCode(firstConnection, secondConnection)).toBe(204);
  });

  test.each([
    [
      'an untrusted X-Forwarded-For',
      connectDirectly('203.0.113.1'),
      connectDirectly('203.0.113.1', '203.0.113.2'),
    ],
    [
      "an address before the proxy's own entry",
      connectByProxy('203.0.113.1'),
      connectByProxy('203.0.113.2, 203.0.113.1'),
    ],
    [
      'another address in an IPv6 /56',
      connectDirectly('2001:db8:0:100::1'),
      connectDirectly('2001:DB8:0:1ff::2'),
    ],
    [
      'the IPv6 form of an IPv4 address',
      connectDirectly('203.0.113.1'),
      connectDirectly('::ffff:203.0.113.1'),
    ],
    ['another forwarded port', connectByProxy('203.0.113.1:50001'), connectByProxy('203.0.113.1:50002')],
  ])('%s gains no attempt', async (_description, firstConnection, secondConnection) => {
    expect(await getSecondStatusCode(firstConnection, secondConnection)).toBe(429);
  });
});

describe('after 20 wrong guesses at four codes', () => {
  async function createServerAfterGuesses() {
    const server = await createTestServer({ now: '2027-03-10T17:00:00Z' });
    for (let codeIndex = 0; codeIndex < 4; codeIndex += 1) {
      const { code } = await requestSignInLink(server, EMAIL);
      const guess = { email: EMAIL, code: code === '000000' ? '000001' : '000000' };
      await Promise.all(range(5).map(() => server.anonymous.send(endpoints.verifySignInLink, guess)));
    }
    return server;
  }

  test.each([
    ['2027-03-11T16:59:00Z', 400],
    ['2027-03-11T17:00:00Z', 200],
  ])('a correct code at %s answers %i', async (now, statusCode) => {
    const server = await createServerAfterGuesses();
    setClock(server, now);
    const { code } = await requestSignInLink(server, EMAIL);

    const response = await server.anonymous.send(endpoints.verifySignInLink, { email: EMAIL, code });

    expect(response.statusCode).toBe(statusCode);
  });

  test('a link still signs in', async () => {
    const server = await createServerAfterGuesses();
    const { token } = await requestSignInLink(server, EMAIL);

    expect(await server.anonymous.send(endpoints.verifySignInLink, { token })).toMatchObject({
      statusCode: 200,
    });
  });
});
