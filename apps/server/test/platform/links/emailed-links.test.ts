import { endpoints } from '@hoa/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { respondToLink } from '../../../src/modules/platform/links';
import { createCommunityWithResident, getSentEmails, sellUnit } from '../../support';
import { postForm } from '../../support/pages';
import { enqueueTestNotification, getEmailedAddresses, processQueue } from '../notifications/support';
import {
  createLinkToken,
  createOwnerWithLink,
  findEmailedToken,
  getLinkStatusCode,
  OWNER_EMAIL,
} from './support';

const NEW_EMAIL = 'marco.reyes@example.org';

function enqueueLinkEmail({ community, ownershipId }, { purpose = 'pay', ...fields } = {}) {
  const link = { label: 'Open it', target: { purpose, ownershipId } };
  return enqueueTestNotification(community, {
    audience: { type: 'ownership', ownershipId },
    email: { subject: 'April dues', heading: 'April dues', paragraphs: [], link },
    ...fields,
  });
}

test('an e-mail carries a working link', async () => {
  const { server, unit } = await createOwnerWithLink();

  await enqueueLinkEmail(unit);

  const [email] = await getSentEmails(server);
  expect(await getLinkStatusCode(server, findEmailedToken(email))).toBe(200);
});

test('no job holds the token of an e-mailed link', async () => {
  const { server, database, unit } = await createOwnerWithLink();
  await enqueueLinkEmail(unit);

  const [email] = await getSentEmails(server);

  const { rows } = await sql`select data from pgboss.job`.execute(database);
  expect(rows).not.toEqual([]);
  expect(JSON.stringify(rows)).not.toContain(findEmailedToken(email));
});

test('an owner who is on the app also gets the link that opens it', async () => {
  const { server, unit } = await createCommunityWithResident();

  await enqueueLinkEmail(unit);

  const [email] = await getSentEmails(server);
  expect(email.text).toMatch(/Open it: \S+\/pay\/\S+\s+Open in HOA Board: /);
});

test('an e-mail that was queued for a replaced address carries no link', async () => {
  const { server, board, unit, owner } = await createOwnerWithLink();
  await enqueueLinkEmail(unit);
  await processQueue(server, 'notifications');

  await board.call(endpoints.updateResident, { ...owner, residentId: owner.id, email: NEW_EMAIL });

  expect(await getSentEmails(server)).toMatchObject([
    { to: OWNER_EMAIL, text: expect.not.stringContaining('/pay/') },
  ]);
});

test('a ballot link can go to an address that the roster lacks', async () => {
  const { server, unit } = await createOwnerWithLink();

  await enqueueLinkEmail(unit, { purpose: 'ballot', audience: { type: 'addresses', emails: [NEW_EMAIL] } });

  const [email] = await getSentEmails(server);
  expect(await getLinkStatusCode(server, findEmailedToken(email, '/ballots'), 'ballot')).toBe(200);
});

test('an ended link is renewed to the address on file, which the page does not show', async () => {
  const { server, board, owner, token } = await createOwnerWithLink();
  await board.call(endpoints.updateResident, { ...owner, residentId: owner.id, email: NEW_EMAIL });

  const { body } = await postForm(server, `/pay/${token}/renewal`, { email: 'stranger@example.com' });

  expect(await getEmailedAddresses(server)).toEqual([NEW_EMAIL]);
  expect(body).not.toMatch(/marco|Maple Court|4B/);
});

test('a renewed link opens the same record', async () => {
  const { server, unit } = await createOwnerWithLink();
  const token = await createLinkToken(unit, { purpose: 'letter', recordId: 'letter-1' });

  await postForm(server, `/letters/${token}/renewal`);

  const [email] = await getSentEmails(server);
  const link = await respondToLink(
    server.context,
    'letter',
    findEmailedToken(email, '/letters'),
    async (openedLink) => openedLink,
  );
  expect(link).toMatchObject({ ownershipId: unit.ownershipId, recordId: 'letter-1' });
});

test("a seller's link is renewed to the seller, not the buyer", async () => {
  const { server, unit, token } = await createOwnerWithLink();
  await sellUnit(unit, '2027-03-10', { buyer: { name: 'Ines Duarte', email: 'ines@example.com' } });

  await postForm(server, `/pay/${token}/renewal`);

  const emails = (await getSentEmails(server)).filter(({ subject }) => subject.includes('new pay link'));
  expect(emails).toMatchObject([{ to: OWNER_EMAIL }]);
});

test('a link is renewed at most three times a day', async () => {
  const { server, token } = await createOwnerWithLink();

  const responses = await Promise.all(
    Array.from({ length: 4 }, () => postForm(server, `/pay/${token}/renewal`)),
  );

  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 200, 200, 429]);
  expect(await getSentEmails(server)).toHaveLength(3);
});
