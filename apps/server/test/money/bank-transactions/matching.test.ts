import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { recordCheck } from '../../support';
import {
  createBankFixture,
  createBankTransfer,
  createDeposit,
  createExpense,
  createOwnedUnit,
  DEPOSIT_LINE,
  importBankLines,
  importLine,
  listBankTransactions,
  listStatuses,
  reconcileAllRecords,
  resolveAsExpense,
} from './support';

const PAYMENT = { amountCents: 20000, receivedOn: '2027-03-05' };

async function matchAllByHand({ board, accounting, bankAccountId }) {
  const lines = await listBankTransactions(accounting);
  const { records } = await board.call(endpoints.getMatchCandidates, { bankTransactionId: lines[0].id });
  return board.send(endpoints.createBankMatch, {
    bankAccountId,
    bankTransactionIds: lines.map(({ id }) => id),
    journalLineIds: records.map(({ id }) => id),
  });
}

describe('a line and an expense of March 10', () => {
  test.each([
    ['matched', '7 days later', {}, { postedOn: '2027-03-17' }],
    ['matched', '7 days earlier', {}, { postedOn: '2027-03-03' }],
    ['unmatched', '8 days later', {}, { postedOn: '2027-03-18' }],
    ['unmatched', 'a cent apart', {}, { amountCents: -18001 }],
    ['unmatched', 'in opposite directions', {}, { amountCents: 18000 }],
    [
      'matched',
      '180 days later by check number',
      { checkNumber: '#01041' },
      { postedOn: '2027-09-06', checkNumber: '1041' },
    ],
    [
      'unmatched',
      '181 days later by check number',
      { checkNumber: '1041' },
      { postedOn: '2027-09-07', checkNumber: '1041' },
    ],
    ['unmatched', 'with different check numbers', { checkNumber: '1041' }, { checkNumber: '1042' }],
    ['matched', 'with a check number on the expense alone', { checkNumber: '1041' }, {}],
    [
      'matched',
      'for a check that its payee converted',
      { checkNumber: '1041' },
      { description: 'GREEN LINE ACH' },
    ],
    [
      'unmatched',
      "for a check and another payee's debit",
      { checkNumber: '1041' },
      { description: 'CITY WATER ACH' },
    ],
  ])('are %s %s', async (status, _description, expense, line) => {
    const { accounting } = await createBankFixture();
    await createExpense(accounting, expense);

    expect(await importLine(accounting, line)).toMatchObject({ status });
  });
});

test('a deposit, a transfer and a return match', async () => {
  const { accounting, board, community } = await createBankFixture();
  const check = await recordCheck(await createOwnedUnit(community), { ...PAYMENT, checkNumber: '2231' });
  await createDeposit(accounting, [check]);
  await createBankTransfer(accounting);
  await board.call(endpoints.reversePayment, {
    entryId: check.id,
    reason: 'Bounced',
    bankDate: '2027-03-14',
  });

  const { matchedCount } = await importBankLines(accounting, [
    DEPOSIT_LINE,
    { amountCents: -15000, description: 'Transfer to SAV 7730' },
    { amountCents: -20000, description: 'RETURNED CHECK 2231' },
  ]);

  expect(matchedCount).toBe(3);
});

test('a line that fits two records stays unmatched', async () => {
  const { accounting } = await createBankFixture();
  await createExpense(accounting, { paidOn: '2027-03-09' });
  await createExpense(accounting, { paidOn: '2027-03-10' });

  expect(await importLine(accounting)).toMatchObject({ status: 'unmatched' });
});

test('two lines that fit one record stay unmatched', async () => {
  const { accounting } = await createBankFixture();
  await createExpense(accounting);

  await importBankLines(accounting, [{}, { postedOn: '2027-03-12' }]);

  expect(await listStatuses(accounting)).toEqual(['unmatched', 'unmatched']);
});

test('equal checks match by their numbers', async () => {
  const { accounting } = await createBankFixture();
  await createExpense(accounting, { checkNumber: '1041', payeeName: 'GreenLine' });
  await createExpense(accounting, { checkNumber: '1042', payeeName: 'Ace' });

  await importBankLines(accounting, [{ checkNumber: '1042' }, { checkNumber: '1041' }]);

  const lines = await listBankTransactions(accounting);
  expect(lines.map(({ match }) => match.records[0].title)).toEqual(['Ace', 'GreenLine']);
});

test('a void expense does not match', async () => {
  const { accounting, board } = await createBankFixture();
  const { id: expenseId } = await createExpense(accounting);
  await board.call(endpoints.voidExpense, { expenseId, reason: 'Entered twice' });

  expect(await importLine(accounting)).toMatchObject({ status: 'unmatched' });
});

test.each(['ZELLE FROM ANA SILVA', 'ZELLE FROM A STRANGER'])(
  "%s does not match the deposit of a neighbor's check",
  async (description) => {
    const { accounting, community } = await createBankFixture();
    await createOwnedUnit(community, { label: '1A', name: 'Ana Silva' });
    await createDeposit(accounting, [await recordCheck(await createOwnedUnit(community), PAYMENT)]);

    expect(await importLine(accounting, { amountCents: 20000, description })).toMatchObject({
      status: 'unmatched',
    });
  },
);

test('a deposit that undeposited checks explain does not match one that was made later', async () => {
  const { accounting, community } = await createBankFixture();
  const unit = await createOwnedUnit(community);
  await recordCheck(unit, PAYMENT);
  await createDeposit(accounting, [await recordCheck(unit, { ...PAYMENT, receivedOn: '2027-03-14' })], {
    depositedOn: '2027-03-14',
  });

  expect(await importLine(accounting, DEPOSIT_LINE)).toMatchObject({
    status: 'unmatched',
    suggestion: { resolution: { kind: 'deposit' } },
  });
});

test("a known vendor's debit does not match another vendor's expense", async () => {
  const { accounting } = await createBankFixture();
  await resolveAsExpense(
    accounting,
    await importLine(accounting, { description: 'CTY UTIL' }),
    'City of Columbus',
  );
  await createExpense(accounting, { paidOn: '2027-04-10', payeeName: 'GreenLine' });

  expect(await importLine(accounting, { postedOn: '2027-04-10', description: 'CTY UTIL' })).toMatchObject({
    status: 'unmatched',
  });
});

test('a file for a month that was ticked by hand matches the ticked records', async () => {
  const { accounting } = await createBankFixture();
  await createExpense(accounting);
  await reconcileAllRecords(accounting, '2027-03-31');

  expect(await importLine(accounting)).toMatchObject({ status: 'matched', isInReconciledPeriod: true });
});

test('a line does not match a record that an earlier statement had', async () => {
  const { accounting } = await createBankFixture();
  await createExpense(accounting, { paidOn: '2027-03-30' });
  await reconcileAllRecords(accounting, '2027-03-31');

  expect(await importLine(accounting, { postedOn: '2027-04-02' })).toMatchObject({ status: 'unmatched' });
});

describe('by hand', () => {
  test('several lines match several records with the same total', async () => {
    const fixture = await createBankFixture();
    await createExpense(fixture.accounting, { amountCents: 100 });
    await createExpense(fixture.accounting, { amountCents: 600 });
    await importBankLines(fixture.accounting, [{ amountCents: -300 }, { amountCents: -400 }]);

    await matchAllByHand(fixture);

    expect(await listStatuses(fixture.accounting)).toEqual(['matched', 'matched']);
  });

  test('different totals are refused', async () => {
    const fixture = await createBankFixture();
    await createExpense(fixture.accounting, { amountCents: 100 });
    await importBankLines(fixture.accounting, [{ amountCents: -300 }]);

    const { body } = await matchAllByHand(fixture);

    expect(body.message).toBe('The bank has −$3.00 and your records have −$1.00. They must be equal.');
  });

  test('two people cannot match one record to different lines', async () => {
    const { accounting, board, bankAccountId } = await createBankFixture();
    await createExpense(accounting);
    await importBankLines(accounting, [{}, {}]);
    const lines = await listBankTransactions(accounting);
    const journalLineIds = [lines[0].suggestion.resolution.journalLineId];

    const responses = await Promise.all(
      lines.map(({ id }) =>
        board.send(endpoints.createBankMatch, { bankAccountId, bankTransactionIds: [id], journalLineIds }),
      ),
    );

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
  });
});

describe('an undone match', () => {
  async function createUndoneMatch() {
    const fixture = await createBankFixture();
    const expense = await createExpense(fixture.accounting);
    const { match } = await importLine(fixture.accounting);
    await fixture.board.call(endpoints.undoBankMatch, { bankMatchId: match.id, shouldVoidRecord: true });
    return { ...fixture, expense };
  }

  test('leaves a record that existed before, free to change', async () => {
    const { board, expense } = await createUndoneMatch();

    expect(await board.call(endpoints.getExpense, { expenseId: expense.id })).toMatchObject({
      voiding: null,
      lockMessage: null,
    });
  });

  test('is not made or suggested again', async () => {
    const { accounting } = await createUndoneMatch();

    expect(await importLine(accounting)).toMatchObject({ status: 'unmatched', suggestion: null });
  });

  test('can be made again by hand', async () => {
    expect(await matchAllByHand(await createUndoneMatch())).toMatchObject({ statusCode: 200 });
  });
});

describe('a line that is left out', () => {
  test('is not added again by the next file', async () => {
    const { accounting, board } = await createBankFixture();
    await board.call(endpoints.excludeBankTransaction, {
      bankTransactionId: (await importLine(accounting)).id,
    });

    await importBankLines(accounting, [{}]);

    expect(await listStatuses(accounting)).toEqual(['excluded']);
  });

  test('can be put back', async () => {
    const { accounting, board } = await createBankFixture();
    const { id: bankTransactionId } = await importLine(accounting);
    await board.call(endpoints.excludeBankTransaction, { bankTransactionId });

    await board.call(endpoints.restoreBankTransaction, { bankTransactionId });

    expect(await listStatuses(accounting)).toEqual(['unmatched']);
  });
});

test('the review counts the lines since the latest reconciliation', async () => {
  const { accounting, board, bankAccountId } = await createBankFixture();
  await createExpense(accounting, { paidOn: '2027-03-10' });
  await createExpense(accounting, { paidOn: '2027-04-10' });
  await importBankLines(
    accounting,
    ['2027-03-10', '2027-04-10', '2027-04-25'].map((postedOn) => ({ postedOn })),
  );
  await reconcileAllRecords(accounting, '2027-03-31');

  const review = await board.call(endpoints.getBankReview, { bankAccountId });

  expect(review).toMatchObject({
    totalCount: 2,
    unmatchedCount: 1,
    transactions: [{ postedOn: '2027-04-25' }],
  });
});
