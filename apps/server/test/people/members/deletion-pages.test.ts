import { ACCOUNT_DELETION_WARNINGS, BOARD_MEMBER_DELETION_WARNING, endpoints } from '@hoa/contract';
import { range } from 'es-toolkit';
import escapeHtml from 'escape-html';
import { describe, expect, test } from 'vitest';
import { readEmailCode, requestSignInLink } from '../../../dev/sign-in-links';
import {
  createCommunityWithResident,
  createTestServer,
  createUser,
  getSentEmails,
  setClock,
} from '../../support';
import { postForm } from '../../support/pages';
import { queueOnCommunityLock } from './support';

const EMAIL = 'dana@example.com';

function submitForm(server, fields) {
  return postForm(server, '/delete-account', fields);
}

async function requestCode(server, email) {
  await submitForm(server, { email });
  return readEmailCode(server, email);
}

async function createResidentWithCode(serverOptions) {
  const fixture = await createCommunityWithResident(serverOptions);
  return { ...fixture, code: await requestCode(fixture.server, EMAIL) };
}

async function hasAccount(user) {
  return (await user.send(endpoints.getMe)).statusCode === 200;
}

function getWrongCode(code) {
  return code === '000000' ? '111111' : '000000';
}

describe('asking for a code', () => {
  test('deletes nothing', async () => {
    const { resident } = await createResidentWithCode();

    expect(await hasAccount(resident)).toBe(true);
  });

  test('answers alike with and without an account', async () => {
    const { server } = await createCommunityWithResident();

    const knownResponse = await submitForm(server, { email: EMAIL });
    const unknownResponse = await submitForm(server, { email: 'nobody@example.com' });

    expect(unknownResponse.statusCode).toBe(knownResponse.statusCode);
    expect(unknownResponse.body.replaceAll('nobody@example.com', EMAIL)).toBe(knownResponse.body);
  });

  test("shows the app's warnings", async () => {
    const server = await createTestServer();

    const { body } = await submitForm(server, { email: EMAIL });

    const warnings = Object.values(ACCOUNT_DELETION_WARNINGS).flatMap(Object.values);
    const texts = [...warnings, BOARD_MEMBER_DELETION_WARNING];
    expect(texts.filter((text) => !body.includes(escapeHtml(text)))).toEqual([]);
  });

  test('takes an address in capitals and with spaces around it', async () => {
    const server = await createTestServer();

    await submitForm(server, { email: ' Dana@Example.com ' });

    expect(await getSentEmails(server)).toMatchObject([{ to: EMAIL }]);
  });

  test('keeps an invalid address in its field, as text', async () => {
    const server = await createTestServer();

    const { statusCode, body } = await submitForm(server, { email: '"><b>dana' });

    expect(statusCode).toBe(400);
    expect(body).toContain('value="&quot;&gt;&lt;b&gt;dana"');
    expect(body).toContain('Enter an e-mail address like name@example.com.');
  });

  test("counts toward the address's five sign-in links", async () => {
    const server = await createTestServer();
    await Promise.all(range(5).map(() => requestSignInLink(server, EMAIL)));

    expect((await submitForm(server, { email: EMAIL })).statusCode).toBe(429);
  });
});

describe('the code', () => {
  test('deletes the account', async () => {
    const { server, resident, code } = await createResidentWithCode();

    const { body } = await submitForm(server, { email: EMAIL, code });

    expect(body).toContain('Your account was deleted');
    expect(await hasAccount(resident)).toBe(false);
  });

  test('is followed by an e-mail that confirms the deletion', async () => {
    const { server, code } = await createResidentWithCode();

    await submitForm(server, { email: EMAIL, code });

    expect((await getSentEmails(server)).at(-1)).toMatchObject({
      to: EMAIL,
      subject: 'Your HOA Board account was deleted',
    });
  });

  test('reports the deletion to both requests of a double tap', async () => {
    const { server, community, code } = await createResidentWithCode();
    const submitCode = () => submitForm(server, { email: EMAIL, code });

    const responses = await queueOnCommunityLock(community, [submitCode, submitCode]);

    const body = expect.stringContaining('Your account was deleted');
    expect(responses).toMatchObject([{ body }, { body }]);
  });

  test('does not delete a later account with the same address', async () => {
    const { server, code } = await createResidentWithCode();
    await submitForm(server, { email: EMAIL, code });
    const laterUser = await createUser(server, { email: EMAIL });

    await submitForm(server, { email: EMAIL, code });

    expect(await hasAccount(laterUser)).toBe(true);
  });

  test('expires after 15 minutes', async () => {
    const { server, resident, code } = await createResidentWithCode({ now: '2027-03-10T17:00:00Z' });
    setClock(server, '2027-03-10T17:15:00Z');

    await submitForm(server, { email: EMAIL, code });

    expect(await hasAccount(resident)).toBe(true);
  });

  test('ends after five wrong ones', async () => {
    const { server, resident, code } = await createResidentWithCode();
    await Promise.all(range(5).map(() => submitForm(server, { email: EMAIL, code: getWrongCode(code) })));

    await submitForm(server, { email: EMAIL, code });

    expect(await hasAccount(resident)).toBe(true);
  });

  test("does not delete another address's account", async () => {
    const { server, resident } = await createCommunityWithResident();
    const code = await requestCode(server, 'sam@example.com');

    await submitForm(server, { email: EMAIL, code });

    expect(await hasAccount(resident)).toBe(true);
  });

  test('does not sign in', async () => {
    const { server, code } = await createResidentWithCode();

    const { body } = await server.anonymous.send(endpoints.verifySignInLink, { email: EMAIL, code });

    expect(body.code).toBe('invalid_code');
  });

  test('is refused for the last board member', async () => {
    const { server, board } = await createCommunityWithResident();
    const { email } = board.user;

    const { body } = await submitForm(server, { email, code: await requestCode(server, email) });

    expect(body).toContain('Maple Court needs at least one board member.');
    expect(await hasAccount(board)).toBe(true);
  });

  test('still works once a refused board member has promoted someone', async () => {
    const { server, board, resident } = await createCommunityWithResident();
    const { email } = board.user;
    const code = await requestCode(server, email);
    await submitForm(server, { email, code });
    await board.call(endpoints.updateMember, { membershipId: resident.membershipId, role: 'board' });

    await submitForm(server, { email, code });

    expect(await hasAccount(board)).toBe(false);
  });

  test('tells its holder when the address has no account', async () => {
    const server = await createTestServer();

    const { body } = await submitForm(server, { email: EMAIL, code: await requestCode(server, EMAIL) });

    expect(body).toContain('Nothing to delete');
  });
});

test('a new code deletes a later account with the same address', async () => {
  const { server, code } = await createResidentWithCode();
  await submitForm(server, { email: EMAIL, code });
  const laterUser = await createUser(server, { email: EMAIL });

  await submitForm(server, { email: EMAIL, code: await requestCode(server, EMAIL) });

  expect(await hasAccount(laterUser)).toBe(false);
});

test('a sign-in code deletes nothing', async () => {
  const { server, resident } = await createCommunityWithResident();
  const { code } = await requestSignInLink(server, EMAIL);

  await submitForm(server, { email: EMAIL, code });

  expect(await hasAccount(resident)).toBe(true);
});

test('a sign-in link outlasts a request for a deletion code', async () => {
  const server = await createTestServer();
  const { token } = await requestSignInLink(server, EMAIL);

  await requestCode(server, EMAIL);

  expect((await server.anonymous.send(endpoints.verifySignInLink, { token })).statusCode).toBe(200);
});

test.each([{ email: EMAIL }, { email: EMAIL, code: '000000' }])('limits %j by IP address', async (fields) => {
  const server = await createTestServer({ settings: { attemptsPerAddress: 1 } });
  await submitForm(server, fields);

  expect((await submitForm(server, fields)).statusCode).toBe(429);
});
