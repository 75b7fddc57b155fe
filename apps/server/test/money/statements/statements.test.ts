import { endpoints } from '@hoa/contract';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import {
  createBulkCharge,
  createCharge,
  createCommunity,
  createResident,
  createTestServer,
  createUnit,
  recordCheck,
  sellUnit,
} from '../../support';
import { extractPdfPages, extractPdfText } from '../../support/pdf';
import { recordRefund, reversePayment } from '../ledger/support';

async function createTestUnit(fields) {
  return createUnit(await createCommunity(await createTestServer({ now: '2027-03-10T17:00:00Z' })), fields);
}

function getStatement(unit, fields) {
  return unit.community.board.call(endpoints.getStatement, { unitId: unit.id, ...fields });
}

async function getStatementText(unit, fields) {
  const response = await unit.community.board.send(endpoints.downloadStatement, {
    unitId: unit.id,
    ...fields,
  });
  return extractPdfText(response.bytes);
}

test('carries earlier entries forward and omits later ones', async () => {
  const unit = await createTestUnit();
  await createCharge(unit, { amountCents: 10000, dueDate: '2027-01-31' });
  await createCharge(unit, { amountCents: 20000, dueDate: '2027-02-01' });
  await recordCheck(unit, { amountCents: 5000, receivedOn: '2027-02-28' });
  await createCharge(unit, { amountCents: 40000, dueDate: '2027-03-01' });

  expect(await getStatement(unit, { startDate: '2027-02-01', endDate: '2027-02-28' })).toMatchObject({
    openingBalanceCents: 10000,
    chargedCents: 20000,
    paidCents: 5000,
    closingBalanceCents: 25000,
    lines: [{ runningBalanceCents: 30000 }, { runningBalanceCents: 25000 }],
  });
});

test('runs from the first entry to today by default', async () => {
  const unit = await createTestUnit();
  await createCharge(unit, { dueDate: '2026-11-01' });

  expect(await getStatement(unit)).toMatchObject({ startDate: '2026-11-01', endDate: '2027-03-10' });
});

test('omits a void entry', async () => {
  const unit = await createTestUnit();
  const charge = await createCharge(unit);
  await unit.community.board.call(endpoints.voidLedgerEntry, { entryId: charge.id, reason: 'Typo' });

  expect(await getStatement(unit)).toMatchObject({ lines: [], closingBalanceCents: 0 });
});

describe('PDF', () => {
  test('lists a payment with its method and the balance after it', async () => {
    const unit = await createTestUnit();
    await createCharge(unit, { amountCents: 20000 });
    await recordCheck(unit, { amountCents: 15000, receivedOn: '2027-03-04', checkNumber: '1042' });

    expect(await getStatementText(unit)).toContain('Mar 4, 2027 Payment · Check 1042 $150.00 $50.00');
  });

  test("is addressed to the owner's mailing address", async () => {
    const unit = await createTestUnit({ streetAddress: '40 Maple Court' });
    await unit.community.board.call(endpoints.createResident, {
      unitId: unit.id,
      name: 'Łucja Dvořák',
      mailingAddress: '12 Cañada Way',
    });

    expect(await getStatementText(unit)).toContain('Łucja Dvořák 12 Cañada Way');
  });

  test.each([
    { endDate: '2027-03-10', isPaymentRequested: true },
    { endDate: '2027-03-09', isPaymentRequested: false },
  ])('asks for payment only if it reaches today: $endDate', async ({ endDate, isPaymentRequested }) => {
    const unit = await createTestUnit();
    await createCharge(unit);

    expect((await getStatementText(unit, { endDate })).includes('To pay by check')).toBe(isPaymentRequested);
  });

  test('does not ask now for a charge that is due later', async () => {
    const unit = await createTestUnit();
    await createCharge(unit, { amountCents: 20000, dueDate: '2027-03-01' });
    await createCharge(unit, { type: 'other', amountCents: 50000, dueDate: '2027-05-15' });

    expect(await getStatementText(unit)).toContain('$200.00 is due now, and $500.00 is due later.');
  });

  test("is addressed to a seller's new address", async () => {
    const unit = await createTestUnit();
    await createResident(unit, { name: 'Dana Reyes' });
    await sellUnit(unit, '2027-03-05', { sellerMailingAddress: '8 Harbor Road' });

    expect(await getStatementText(unit, { ownershipId: unit.ownershipId })).toContain(
      'Dana Reyes 8 Harbor Road',
    );
  });

  test('is never addressed to the home that its owner sold', async () => {
    const unit = await createTestUnit({ streetAddress: '40 Elm Street' });
    await sellUnit(unit, '2027-03-05');

    expect(await getStatementText(unit, { ownershipId: unit.ownershipId })).not.toContain('40 Elm Street');
  });

  test('is a final statement for a former owner', async () => {
    const unit = await createTestUnit();
    await createCharge(unit, { amountCents: 20000 });
    await sellUnit(unit, '2027-03-05');

    expect(await getStatementText(unit, { ownershipId: unit.ownershipId })).toMatch(
      /Final statement.*\$200\.00/,
    );
  });
});

describe('statements of all who owe', () => {
  test('has one letter for each account with a positive balance, in label order', async () => {
    const paidUpUnit = await createTestUnit({ label: '1' });
    const { community } = paidUpUnit;
    await recordCheck(await createUnit(community, { label: '2' }), {
      amountCents: 100,
      receivedOn: '2027-03-01',
    });
    await createCharge(await createUnit(community, { label: '10' }));
    const soldUnit = await createUnit(community, { label: '9' });
    await createCharge(soldUnit);
    await sellUnit(soldUnit, '2027-03-05');

    const response = await community.board.send(endpoints.downloadOwingStatements, { isOneSided: true });

    expect(await extractPdfPages(response.bytes)).toEqual([
      expect.stringContaining('Final statement · Unit 9'),
      expect.stringContaining('Statement · Unit 10'),
    ]);
  });

  test('starts each letter on a new sheet for two-sided printing', async () => {
    const firstUnit = await createTestUnit({ label: '1' });
    const { community } = firstUnit;
    const twoPageUnit = await createUnit(community, { label: '2' });
    await createUnit(community, { label: '3' });
    await createBulkCharge(community);
    for (const amountCents of range(100, 115)) {
      await createCharge(twoPageUnit, { type: 'fine', amountCents });
    }

    const response = await community.board.send(endpoints.downloadOwingStatements);

    expect(await extractPdfPages(response.bytes)).toEqual([
      expect.stringContaining('Unit 1 Page 1 of 1'),
      '',
      expect.stringContaining('Unit 2 Page 1 of 2'),
      expect.stringContaining('Unit 2 Page 2 of 2'),
      expect.stringContaining('Unit 3 Page 1 of 1'),
      '',
    ]);
  });

  test('keeps the order of 70 letters, which print in two batches', async () => {
    const community = await createCommunity(await createTestServer());
    const labels = range(1, 71).map(String);
    await community.board.call(endpoints.createUnits, {
      units: labels.map((label) => ({ label, duesCents: 0 })),
    });
    await createBulkCharge(community);

    const response = await community.board.send(endpoints.downloadOwingStatements, { isOneSided: true });

    const pages = await extractPdfPages(response.bytes);
    expect(pages.map((page) => page.match(/Statement · Unit (\d+)/)[1])).toEqual(labels);
  });

  test('starts with the month of the oldest unpaid charge', async () => {
    const unit = await createTestUnit();
    await createCharge(unit, { amountCents: 20000, dueDate: '2027-01-15' });
    await createCharge(unit, { amountCents: 20000, dueDate: '2027-02-15' });
    await recordCheck(unit, { amountCents: 20000, receivedOn: '2027-01-20' });

    const response = await unit.community.board.send(endpoints.downloadOwingStatements);

    expect(await extractPdfText(response.bytes)).toContain('Feb 1, 2027 Starting balance $0.00');
  });

  test('says so when nobody owes', async () => {
    const { community } = await createTestUnit();

    expect((await community.board.send(endpoints.downloadOwingStatements)).body.code).toBe('nothing_owed');
  });
});

describe('after a $50 refund and a $30 return of a $200 check', () => {
  async function createReversedCheck() {
    const unit = await createTestUnit();
    await createCharge(unit, { amountCents: 20000 });
    const check = await recordCheck(unit, { amountCents: 20000, receivedOn: '2027-03-02' });
    await recordRefund(unit, check, { amountCents: 5000 });
    await reversePayment(unit, check, { amountCents: 3000 });
    return unit;
  }

  test('counts neither as a charge', async () => {
    expect(await getStatement(await createReversedCheck())).toMatchObject({
      chargedCents: 20000,
      paidCents: 12000,
      refundedCents: 5000,
      returnedCents: 3000,
    });
  });

  test('names both in the PDF', async () => {
    expect(await getStatementText(await createReversedCheck())).toMatch(
      /less \$50\.00 in refunds and \$30\.00 in returned\spayments/,
    );
  });
});

test('asks for no payment while credit waits for a charge that is not due', async () => {
  const unit = await createTestUnit();
  await createCharge(unit, { type: 'special_assessment', amountCents: 150000, dueDate: '2027-10-01' });
  await recordCheck(unit, { amountCents: 20000, receivedOn: '2027-03-10' });

  expect(await getStatementText(unit)).toContain('None of this balance is due yet.');
});
