import { expect, test } from 'vitest';
import { signToken, verifySignedToken } from '../../../src/modules/people/auth';

const context = {
  settings: { tokenSecret: 'a-token-secret-of-thirty-two-characters' },
  clock: { getNow: () => '2027-12-31T23:59:00.000Z' },
};
const CLAIMS = { purpose: 'unsubscribe', subject: 'owner@example.com', lifetimeSeconds: 60 };
/** What version 1 signed for `CLAIMS`. */
const VERSION_1_TOKEN =
  'eyJhbGciOiJIUzI1NiJ9.eyJhdWQiOiJ1bnN1YnNjcmliZSIsInN1YiI6Im93bmVyQGV4YW1wbGUuY29tIiwiZXhwIjoxODMwMjk3NjAwfQ.UzDodkY6op-kbIl1lENzJM7z4S6LhCB9jaqIEORyZrU';

test('accepts a token of version 1', () => {
  expect(verifySignedToken(context, 'unsubscribe', VERSION_1_TOKEN)).toBe('owner@example.com');
});

test('signs the same token as version 1', () => {
  expect(signToken(context, CLAIMS)).toBe(VERSION_1_TOKEN);
});

test('refuses a token of another purpose', () => {
  expect(verifySignedToken(context, 'pay', VERSION_1_TOKEN)).toBeUndefined();
});

test.each([
  ['empty', ''],
  ['not JSON', 'YQ.YQ.YQ'],
  ['made of JSON nulls', 'bnVsbA.bnVsbA.YQ'],
  ['of four segments', `${VERSION_1_TOKEN}.YQ`],
  ['of the algorithm "none"', VERSION_1_TOKEN.replace(/^[^.]+/, 'eyJhbGciOiJub25lIn0')],
  ['with a signature of one byte', VERSION_1_TOKEN.replace(/[^.]+$/, 'YQ')],
  ['without a signature', VERSION_1_TOKEN.replace(/[^.]+$/, '')],
  ['signed with another secret', signToken({ ...context, settings: { tokenSecret: 'other' } }, CLAIMS)],
])('refuses a token that is %s', (_description, token) => {
  expect(verifySignedToken(context, 'unsubscribe', token)).toBeUndefined();
});
