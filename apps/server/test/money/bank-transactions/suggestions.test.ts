import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { importLines } from '../../people/roster-import/support';
import { recordCheck } from '../../support';
import {
  createBankFixture,
  createDeposit,
  createExpense,
  createOwnedUnit,
  DEPOSIT_LINE,
  importBankLines,
  importLine,
  listBankTransactions,
  reconcileAllRecords,
  resolveAsExpense,
  resolveLine,
  ZELLE_LINE,
} from './support';

const PAYMENT = { amountCents: 20000, receivedOn: '2027-03-05' };

async function getSuggestionLabel(accounting, line, bankAccountId) {
  return (await importLine(accounting, line, bankAccountId)).suggestion?.label ?? null;
}

describe('an expense', () => {
  test('gets the payee and category last used for its description', async () => {
    const { accounting } = await createBankFixture();
    await resolveAsExpense(
      accounting,
      await importLine(accounting, { description: 'GRNLN LAWN ACH 0310 ID:88X1' }),
    );

    const label = await getSuggestionLabel(accounting, {
      postedOn: '2027-04-09',
      amountCents: -19500,
      description: 'ACH DEBIT GRNLN LAWN 0409',
    });

    expect(label).toBe('Landscaping · GreenLine, like last month');
  });

  test('follows a category that was corrected afterwards', async () => {
    const { accounting, board, getCategoryId } = await createBankFixture();
    const { body } = await resolveAsExpense(
      accounting,
      await importLine(accounting, { description: 'GRNLN' }),
    );
    const expense = await board.call(endpoints.getExpense, { expenseId: body.match.records[0].recordId });
    const lines = [{ glAccountId: getCategoryId('Snow removal'), amountCents: 18000 }];
    await board.call(endpoints.updateExpense, { ...expense, expenseId: expense.id, lines });

    expect(await getSuggestionLabel(accounting, { postedOn: '2027-06-09', description: 'GRNLN' })).toBe(
      'Snow removal · GreenLine, like last time',
    );
  });

  test('tells apart descriptions that begin alike', async () => {
    const { accounting } = await createBankFixture();
    await resolveAsExpense(
      accounting,
      await importLine(accounting, { description: 'CITY OF DUBLIN WATER' }),
      'City',
      'Water and sewer',
    );
    const trashLine = await importLine(accounting, {
      postedOn: '2027-03-20',
      description: 'CITY OF DUBLIN REFUSE',
    });
    await resolveAsExpense(accounting, trashLine, 'City', 'Trash and recycling');

    expect(
      await getSuggestionLabel(accounting, { postedOn: '2027-04-09', description: 'CITY OF DUBLIN WATER' }),
    ).toMatch(/^Water and sewer/);
  });

  test('gets a vendor whose name is in its description', async () => {
    const { accounting } = await createBankFixture();
    await createExpense(accounting, { payeeName: "Lowe's", categoryName: 'Cleaning', amountCents: 500 });

    expect(await getSuggestionLabel(accounting, { description: 'POS LOWES #0412 DUBLIN OH' })).toBe(
      "Cleaning · Lowe's",
    );
  });

  test('is not guessed for a check from the check before it', async () => {
    const { accounting } = await createBankFixture();
    await resolveAsExpense(accounting, await importLine(accounting, { description: 'CHECK 1041' }));

    expect(
      await getSuggestionLabel(accounting, { postedOn: '2027-04-09', description: 'CHECK 1042' }),
    ).toBeNull();
  });

  test("is suggested beside another vendor's outstanding check of its amount", async () => {
    const { accounting } = await createBankFixture();
    await resolveAsExpense(accounting, await importLine(accounting, { description: 'GRNLN' }));
    await createExpense(accounting, { paidOn: '2027-04-08', payeeName: 'Ace', checkNumber: '1041' });

    expect(await getSuggestionLabel(accounting, { postedOn: '2027-04-09', description: 'GRNLN' })).toMatch(
      /GreenLine/,
    );
  });

  test('is not suggested while an unmatched one has its amount', async () => {
    const { accounting } = await createBankFixture();
    await resolveAsExpense(accounting, await importLine(accounting, { description: 'GRNLN' }));
    await createExpense(accounting, { paidOn: '2027-04-08', payeeName: 'Joe the gardener' });

    expect(await getSuggestionLabel(accounting, { postedOn: '2027-04-09', description: 'GRNLN' })).toBeNull();
  });
});

test.each([
  ['Interest', { amountCents: 4167, description: 'INTEREST PAYMENT' }],
  ['Interest', { amountCents: 4167, description: 'Dividend Deposit' }],
  ['Bank fees', { amountCents: -1500, description: 'MONTHLY SERVICE FEE' }],
  ['Bank fees', { amountCents: -1200, description: 'RETURNED ITEM FEE' }],
  [null, { amountCents: -1500, description: 'POOL SERVICE FEE' }],
  [null, { amountCents: -20000, description: 'DEPOSITED ITEM RETURNED' }],
  [null, { amountCents: 19390, description: 'STRIPE TRANSFER' }],
  ['Transfer to Reserves', { amountCents: -15000, description: 'Online Transfer to SAV ...7730' }],
])('suggests %s for %j', async (label, line) => {
  const { accounting } = await createBankFixture();

  expect(await getSuggestionLabel(accounting, line)).toBe(label);
});

test('suggests a transfer that both accounts show', async () => {
  const { accounting, reserveId } = await createBankFixture();
  await importBankLines(accounting, [{ amountCents: -15000, description: 'WITHDRAWAL' }]);

  const label = await getSuggestionLabel(
    accounting,
    { postedOn: '2027-03-12', amountCents: 15000, description: 'DEPOSIT' },
    reserveId,
  );

  expect(label).toBe('Transfer from Operating');
});

test('suggests equal records to equal lines in order', async () => {
  const { accounting } = await createBankFixture();
  await createExpense(accounting, { paidOn: '2027-03-09' });
  await createExpense(accounting, { paidOn: '2027-03-10' });

  await importBankLines(accounting, [{ postedOn: '2027-03-10' }, { postedOn: '2027-03-11' }]);

  expect((await listBankTransactions(accounting)).map(({ suggestion }) => suggestion.label)).toEqual([
    'GreenLine Lawn · Landscaping, recorded for Mar 9',
    'GreenLine Lawn · Landscaping, recorded for Mar 10',
  ]);
});

test('suggests no new record in a month that is reconciled', async () => {
  const { accounting } = await createBankFixture();
  await reconcileAllRecords(accounting, '2027-03-31');

  expect(await getSuggestionLabel(accounting, { amountCents: -1500, description: 'SERVICE FEE' })).toBeNull();
});

describe('a deposit', () => {
  test('gets the oldest undeposited payments that add up to it, each only once', async () => {
    const { accounting, community } = await createBankFixture();
    const unit = await createOwnedUnit(community);
    const ids = [];
    for (const amountCents of [20000, 7500, 20000, 20000]) {
      ids.push((await recordCheck(unit, { ...PAYMENT, amountCents })).id);
    }

    await importBankLines(accounting, [{ ...DEPOSIT_LINE, amountCents: 40000 }, DEPOSIT_LINE, DEPOSIT_LINE]);

    const lines = await listBankTransactions(accounting);
    expect(lines.map(({ suggestion }) => suggestion?.resolution.paymentIds)).toEqual([
      [ids[0], ids[2]],
      [ids[3]],
      undefined,
    ]);
  });

  test.each([
    ['income', 7500, 'Other income · Coin Co, like last month'],
    ['nothing', 20000, null],
  ])(
    'with the description of earlier income gets %s beside an undeposited payment of %i cents',
    async (_outcome, amountCents, label) => {
      const { accounting, community, getCategoryId } = await createBankFixture();
      const line = { amountCents: 20000, description: 'ACH LAUNDRY' };
      const income = {
        kind: 'other_income',
        glAccountId: getCategoryId('Other income'),
        payerName: 'Coin Co',
      };
      await resolveLine(accounting, await importLine(accounting, line), income);
      await recordCheck(await createOwnedUnit(community), { amountCents, receivedOn: '2027-04-05' });

      expect(await getSuggestionLabel(accounting, { ...line, postedOn: '2027-04-09' })).toBe(label);
    },
  );
});

describe("an owner's name", () => {
  test.each([
    ['Zelle payment from WALTER J BOYD Conf# a81k2', 'Payment from Unit 9D'],
    ['BOYD,WALTER DES:BILL PAY', 'Payment from Unit 9D'],
    ['ONLINE TRANSFER FROM BOYD W REF #IB0X2', 'Payment from Unit 9D'],
    ['ZELLE FROM MARIA PENA ORT', 'Payment from Unit 1A'],
    ['ZELLE FROM WALTER SMITH', null],
    ['ZELLE FROM THEO TENANT', null],
    ['STRIPE DES:TRANSFER INDN:WALTER BOYD', null],
  ])('in %s gives %s', async (description, label) => {
    const { accounting, community } = await createBankFixture();
    await createOwnedUnit(community);
    await createOwnedUnit(community, { label: '1A', name: 'María Peña-Ortiz' });
    await createOwnedUnit(community, { label: '2A', name: 'Theo Tenant', residentType: 'tenant' });

    expect(await getSuggestionLabel(accounting, { amountCents: 20000, description })).toBe(label);
  });

  test.each([
    ['ZELLE FROM WALTER BOYD', null],
    ['ZELLE FROM WALTER BOYD FOR 3C', 'Payment from Unit 3C'],
  ])('with two units in %s gives %s', async (description, label) => {
    const { accounting, community } = await createBankFixture();
    await createOwnedUnit(community, { label: '9D' });
    await createOwnedUnit(community, { label: '3C' });

    expect(await getSuggestionLabel(accounting, { amountCents: 20000, description })).toBe(label);
  });

  test('is learned from the last time', async () => {
    const { accounting, community } = await createBankFixture();
    const { id: unitId } = await createOwnedUnit(community);
    const line = { amountCents: 20000, description: 'ZELLE FROM JUNE OKAFOR' };
    await resolveLine(accounting, await importLine(accounting, line), { kind: 'owner_payment', unitId });

    expect(await getSuggestionLabel(accounting, { ...line, postedOn: '2027-04-09' })).toBe(
      'Payment from Unit 9D',
    );
  });

  test("of a neighbor loses to the user's correction", async () => {
    const { accounting, community } = await createBankFixture();
    await createOwnedUnit(community);
    const { id: unitId } = await createOwnedUnit(community, { label: '1A', name: 'Ana Boyd' });
    await resolveLine(accounting, await importLine(accounting, ZELLE_LINE), {
      kind: 'owner_payment',
      unitId,
    });

    expect(await getSuggestionLabel(accounting, { ...ZELLE_LINE, postedOn: '2027-04-09' })).toBe(
      'Payment from Unit 1A',
    );
  });

  test('that paid for two units before gives each of them once', async () => {
    const { accounting, community } = await createBankFixture();
    for (const [label, postedOn] of [
      ['9D', '2027-03-01'],
      ['3C', '2027-03-02'],
    ]) {
      const { id: unitId } = await createOwnedUnit(community, { label });
      await resolveLine(accounting, await importLine(accounting, { ...ZELLE_LINE, postedOn }), {
        kind: 'owner_payment',
        unitId,
      });
    }

    await importBankLines(accounting, [ZELLE_LINE, ZELLE_LINE]);

    const lines = (await listBankTransactions(accounting)).slice(2);
    expect(lines.map(({ suggestion }) => suggestion.label)).toEqual([
      'Payment from Unit 9D',
      'Payment from Unit 3C',
    ]);
  });

  test('gives the deposit of a payment that is already recorded', async () => {
    const { accounting, community } = await createBankFixture();
    await recordCheck(await createOwnedUnit(community), {
      ...PAYMENT,
      receivedOn: '2027-03-12',
      paymentMethod: 'other',
    });

    expect(await getSuggestionLabel(accounting, ZELLE_LINE)).toBe('Deposit of 1 payment from Unit 9D');
  });

  test('gives nothing when another unit has such a payment recorded for that day', async () => {
    const { accounting, community } = await createBankFixture();
    await createOwnedUnit(community);
    const otherUnit = await createOwnedUnit(community, { label: '1A', name: 'Ana Silva' });
    await recordCheck(otherUnit, { ...PAYMENT, receivedOn: '2027-03-10', paymentMethod: 'other' });

    expect(await getSuggestionLabel(accounting, ZELLE_LINE)).toBeNull();
  });

  test('gives nothing when the payment was put in a larger deposit', async () => {
    const { accounting, community } = await createBankFixture();
    const unit = await createOwnedUnit(community);
    await createDeposit(accounting, [
      await recordCheck(unit, PAYMENT),
      await recordCheck(unit, { ...PAYMENT, amountCents: 500 }),
    ]);

    expect(await getSuggestionLabel(accounting, ZELLE_LINE)).toBeNull();
  });

  test('gives other income in Dues through the day of the imported balances', async () => {
    const { accounting, community, getCategoryId } = await createBankFixture();
    await importLines(community, ['9D,Walter Boyd,,200,50'], { asOfDate: '2027-03-10' });

    const { suggestion } = await importLine(accounting, ZELLE_LINE);

    expect(suggestion.resolution).toEqual({
      kind: 'other_income',
      glAccountId: getCategoryId('Dues'),
      payerName: 'Unit 9D',
    });
  });
});
