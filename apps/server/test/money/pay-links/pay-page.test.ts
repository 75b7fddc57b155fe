import { endpoints } from '@hoa/contract';
import { sum, uniq } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { TEST_NUMBERS } from '../../../dev/fakes/test-payment-methods';
import { createLogger } from '../../../src/logger';
import { createLinkToken } from '../../platform/links/support';
import {
  createCharge,
  createCommunityWithResident,
  getBalanceCents,
  getSentEmails,
  recordCheck,
  sellUnit,
  setClock,
} from '../../support';
import { postForm } from '../../support/pages';
import { createOwingUnit, listEntries, OWNER_EMAIL } from '../payments/support';
import { getPageText, getPayPath, payByLink, readPayPage, submitPayForm } from './support';

const ASSESSMENT = {
  type: 'special_assessment',
  memo: 'New roof',
  amountCents: 50000,
  dueDate: '2027-05-01',
};

function listAttempts(database) {
  return database.selectFrom('paymentAttempts').selectAll().execute();
}

describe('the page', () => {
  test('shows the community, the unit, the amount and its dates', async () => {
    const { unit } = await createOwingUnit();

    expect(await readPayPage(unit)).toContain(
      'Maple Court Unit 4B Amount due $200.00 Due Mar 1 · On time through Mar 16 Pay $200.00',
    );
  });

  test('shows no name, history or kind of charge', async () => {
    const { server, unit } = await createOwingUnit();
    await createCharge(unit, { type: 'fine', memo: 'Barking dog', amountCents: 5000 });
    await createCharge(unit, { type: 'fine', memo: 'Barking again', amountCents: 7000 });
    await recordCheck(unit, { amountCents: 3100, receivedOn: '2027-03-05' });

    const { body } = await server.app.inject(await getPayPath(unit));

    expect(body).toContain('$289.00');
    expect(body).not.toMatch(/Dana|Reyes|Grace|@example|Barking|\bfine\b|\$31\.00|\$50\.00/i);
  });

  test('is under 30 KB with all that it loads', async () => {
    const { server, unit } = await createOwingUnit();

    const page = await server.app.inject(await getPayPath(unit));

    const assetUrls = uniq([...page.body.matchAll(/(?:src="|url\()([^")]+)/g)].map(([, url]) => url));
    const assets = await Promise.all(assetUrls.map((url) => server.app.inject(url)));
    expect(assets.map(({ statusCode }) => statusCode)).toEqual([200, 200]);
    expect(sum([page, ...assets].map(({ rawPayload }) => rawPayload.length))).toBeLessThan(30_000);
  });

  test("keeps the board's text as text", async () => {
    const { server, board, unit } = await createOwingUnit();
    await board.call(endpoints.updateCommunity, { checkInstructions: '<b>Box 12</b>' });

    const { body } = await server.app.inject(await getPayPath(unit));

    expect(body).toContain('&lt;b&gt;Box 12&lt;/b&gt;');
  });

  test('asks only for a check on a server without a processor', async () => {
    const { unit } = await createOwingUnit({ paymentProcessor: null });

    const text = await readPayPage(unit);

    expect(text).toContain('Pay by check');
    expect(text).not.toContain('Pay $200.00');
  });

  test('offers no payment when nothing is owed', async () => {
    const { unit } = await createCommunityWithResident();

    expect(await readPayPage(unit)).toContain("$0.00 You're all paid up. Thank you. Get the app");
  });

  test('offers no payment while a bank payment is processing', async () => {
    const { unit } = await createOwingUnit();

    await payByLink(unit, { testNumber: TEST_NUMBERS.approvedBank });

    const text = await readPayPage(unit);
    expect(text).toContain('Payment on its way $200.00');
    expect(text).not.toContain('Pay $');
  });

  test('leaves a later charge out of the amount due', async () => {
    const { unit } = await createOwingUnit();
    await createCharge(unit, ASSESSMENT);

    expect(await readPayPage(unit)).toContain('$500.00 more is due later. Pay $200.00');
  });

  test('keeps its token out of the log', async () => {
    const logLines = [];
    const logger = createLogger('trace', { write: (line) => logLines.push(line) });
    const { server, unit } = await createOwingUnit({ logger });
    const token = await createLinkToken(unit);

    await server.app.inject(`/pay/${token}`);
    await postForm(server, `/pay/${token}`);

    expect(logLines.join()).toContain('/pay/:token');
    expect(logLines.join()).not.toContain(token);
  });
});

describe('its form', () => {
  test('pays the amount due when it names no amount', async () => {
    const { unit } = await createOwingUnit();

    await payByLink(unit);

    expect(await listEntries(unit, 'payment')).toMatchObject([{ amountCents: 20000, memo: 'By pay link' }]);
  });

  test.each(['75.5', ' $75.50 ', '075.50'])('reads the amount "%s"', async (amount) => {
    const { unit } = await createOwingUnit();

    await payByLink(unit, { amount });

    expect(await getBalanceCents(unit)).toBe(12450);
  });

  test.each([
    ['seventy', 'Enter an amount like 175.00.'],
    ['-5', 'Enter an amount like 175.00.'],
    ['0.99', 'The minimum payment is $1.00.'],
    ['200.01', 'The most you can pay is $200.00.'],
    ['9'.repeat(400), 'The most you can pay is $200.00.'],
    ['199.50', 'That leaves $0.50'],
  ])('refuses an amount and keeps it in the field (%#)', async (amount, expectedMessage) => {
    const { database, unit } = await createOwingUnit();

    const response = await submitPayForm(unit, { amount });

    expect(getPageText(response)).toContain(expectedMessage);
    expect(response.body).toContain(`value="${amount}"`);
    expect(await listAttempts(database)).toEqual([]);
  });

  test('starts no payment when a check has paid the balance since the page loaded', async () => {
    const { unit } = await createOwingUnit();
    await recordCheck(unit, { amountCents: 20000, receivedOn: '2027-03-10' });

    const response = await submitPayForm(unit, { amount: '$200.00' });

    expect(getPageText(response)).toContain('The amount due has changed, so no payment was started.');
  });

  test('pays a later charge when nothing else is owed', async () => {
    const { unit } = await createCommunityWithResident();
    await createCharge(unit, ASSESSMENT);

    await payByLink(unit);

    expect(await listEntries(unit, 'charge')).toMatchObject([{ status: 'paid' }]);
  });

  test('sends the itemized receipt only to the owner', async () => {
    const { server, unit } = await createOwingUnit();

    await payByLink(unit);

    expect(await getSentEmails(server)).toMatchObject([
      { to: OWNER_EMAIL, text: expect.stringContaining('March dues') },
    ]);
  });

  test("pays a seller's debt with a link from after the sale", async () => {
    const { server, database, unit } = await createOwingUnit();
    await sellUnit(unit, '2027-03-10');

    await postForm(server, await getPayPath(unit, { ownershipId: unit.ownershipId }));

    expect(await listAttempts(database)).toMatchObject([
      { ownershipId: unit.ownershipId, amountCents: 20000 },
    ]);
  });
});

/** Each returns a token that must not work, given one that did. */
const BAD_LINKS = [
  { name: 'altered', statusCode: 404, invalidate: (_unit, token) => token.replace('.', '.A') },
  {
    name: 'meant for another page',
    statusCode: 404,
    invalidate: (unit) => createLinkToken(unit, { purpose: 'letter' }),
  },
  {
    name: 'expired',
    statusCode: 410,
    invalidate(unit, token) {
      setClock(unit.community.server, '2027-09-07T17:00:00Z');
      return token;
    },
  },
  {
    name: 'reset',
    statusCode: 410,
    async invalidate(unit, token) {
      await unit.community.board.call(endpoints.resetLinks, { unitId: unit.id });
      return token;
    },
  },
  {
    name: 'from before a sale',
    statusCode: 410,
    async invalidate(unit, token) {
      await sellUnit(unit, '2027-03-10');
      return token;
    },
  },
];

describe.each(BAD_LINKS)('a link that is $name', ({ statusCode, invalidate }) => {
  test('reveals nothing', async () => {
    const { server, unit } = await createOwingUnit();
    const token = await invalidate(unit, await createLinkToken(unit));

    const response = await server.app.inject(`/pay/${token}`);

    expect(response.statusCode).toBe(statusCode);
    expect(response.body).not.toMatch(/Maple Court|Unit 4B|\$\d|@example/);
  });

  test('starts no payment', async () => {
    const { server, database, unit } = await createOwingUnit();
    const token = await invalidate(unit, await createLinkToken(unit));

    const response = await postForm(server, `/pay/${token}`, { amount: '200' });

    expect(response.statusCode).toBe(statusCode);
    expect(await listAttempts(database)).toEqual([]);
  });
});

test('the link that the board sees after a reset works', async () => {
  const { board, unit } = await createOwingUnit();

  await board.call(endpoints.resetLinks, { unitId: unit.id });

  expect(await readPayPage(unit)).toContain('Pay $200.00');
});
