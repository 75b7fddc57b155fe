import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { createPdfFile } from '../../../dev/sample-files';
import {
  createBankCsvFile,
  createBankFixture,
  createBankTransfer,
  createExpense,
  importBankLines,
  importLine,
  listBankTransactions,
  reconcileAllRecords,
} from '../bank-transactions/support';
import { insertClosedMonth } from '../journal/support';

function sendReconciliation({ board, bankAccountId }, statementBalanceCents, fields = {}) {
  return board.send(endpoints.createReconciliation, {
    bankAccountId,
    statementDate: '2027-03-31',
    statementBalanceCents,
    ...fields,
  });
}

function getProposal({ board, bankAccountId }, fields = {}) {
  return board.call(endpoints.getReconciliationProposal, { bankAccountId, ...fields });
}

test('the proposal has the first month end that is not reconciled, and the balance of the file', async () => {
  const fixture = await createBankFixture();
  const { accounting, board, bankAccountId } = fixture;
  await reconcileAllRecords(accounting, '2027-03-31');
  const file = createBankCsvFile([{ postedOn: '2027-04-10' }, { postedOn: '2027-05-02' }], 1000000);
  await board.call(endpoints.importBankFile, { bankAccountId, file });

  expect(await getProposal(fixture)).toMatchObject({ statementDate: '2027-04-30', fileBalanceCents: 982000 });
});

test('a matched record is cleared, and a check that the bank lacks is outstanding', async () => {
  const fixture = await createBankFixture();
  await createExpense(fixture.accounting, { checkNumber: '1041', amountCents: 18000 });
  await createExpense(fixture.accounting, { checkNumber: '1042', amountCents: 9000 });
  await importBankLines(fixture.accounting, [{ checkNumber: '1041' }]);

  const { body } = await sendReconciliation(fixture, 982000);

  expect(body).toMatchObject({
    previousBalanceCents: 1000000,
    clearedItems: [{ checkNumber: '1041' }],
    outstandingItems: [{ checkNumber: '1042', amountCents: -9000 }],
    bookBalanceCents: 973000,
  });
});

test('a check that the bank paid in April is outstanding in March', async () => {
  const fixture = await createBankFixture();
  await createExpense(fixture.accounting, { checkNumber: '1041' });
  await importBankLines(fixture.accounting, [{ postedOn: '2027-04-02', checkNumber: '1041' }]);

  const { body } = await sendReconciliation(fixture, 1000000);

  expect(body).toMatchObject({ clearedItems: [], outstandingItems: [{ checkNumber: '1041' }] });
});

test('a record of April that the bank has in March counts against the statement', async () => {
  const fixture = await createBankFixture();
  await createExpense(fixture.accounting, { paidOn: '2027-04-02' });
  await importBankLines(fixture.accounting, [{ postedOn: '2027-03-31' }]);

  const { body } = await sendReconciliation(fixture, 982000);

  expect(body).toMatchObject({ outstandingItems: [{ amountCents: 18000 }], bookBalanceCents: 1000000 });
});

test('a record that the bank split over two statements reconciles with both', async () => {
  const fixture = await createBankFixture();
  const { accounting, board, bankAccountId } = fixture;
  await createExpense(accounting, { paidOn: '2027-03-31', amountCents: 400 });
  await importBankLines(accounting, [
    { postedOn: '2027-03-31', amountCents: -100 },
    { postedOn: '2027-04-01', amountCents: -300 },
  ]);
  await board.call(endpoints.createBankMatch, {
    bankAccountId,
    bankTransactionIds: (await listBankTransactions(accounting)).map(({ id }) => id),
    journalLineIds: (await getProposal(fixture)).items.map(({ id }) => id),
  });

  const march = await sendReconciliation(fixture, 999900);
  const april = await sendReconciliation(fixture, 999600, { statementDate: '2027-04-30' });

  expect(march.body).toMatchObject({ outstandingItems: [{ amountCents: -300 }], bookBalanceCents: 999600 });
  expect(april.body).toMatchObject({ outstandingItems: [] });
});

test('without a file, records are ticked by hand', async () => {
  const fixture = await createBankFixture();
  const { id: expenseId } = await createExpense(fixture.accounting);
  const { items } = await getProposal(fixture);

  await sendReconciliation(fixture, 982000, { clearedLineIds: [items[0].id] });

  expect(await fixture.board.call(endpoints.getExpense, { expenseId })).toMatchObject({
    clearingStatus: 'reconciled',
  });
});

test('a ticked record that was voided meanwhile is refused', async () => {
  const fixture = await createBankFixture();
  const { id: expenseId } = await createExpense(fixture.accounting);
  const { items } = await getProposal(fixture);
  await fixture.board.call(endpoints.voidExpense, { expenseId, reason: 'Entered twice' });

  const { body } = await sendReconciliation(fixture, 982000, { clearedLineIds: [items[0].id] });

  expect(body.code).toBe('records_changed');
});

test.each([
  [
    'an unreviewed line',
    982000,
    (accounting) => importLine(accounting),
    '1 line left to review, for exactly that amount',
  ],
  [
    'a record of that amount',
    982000,
    (accounting) => createExpense(accounting),
    'GreenLine Lawn on Mar 10 is that amount',
  ],
  [
    'a record of half of it',
    1036000,
    (accounting) => createExpense(accounting),
    'GreenLine Lawn on Mar 10 is half of that',
  ],
  [
    'a line that was left out',
    982000,
    async (accounting) =>
      accounting.community.board.call(endpoints.excludeBankTransaction, {
        bankTransactionId: (await importLine(accounting)).id,
      }),
    'You left out exactly that amount',
  ],
  [
    'something unrecorded',
    1004167,
    () => {},
    'The statement has $41.67 more than your records. Look for something',
  ],
])('a difference is refused, and points to %s', async (_description, balanceCents, createCause, message) => {
  const fixture = await createBankFixture();
  await createCause(fixture.accounting);

  const response = await sendReconciliation(fixture, balanceCents);

  expect(response).toMatchObject({ statusCode: 409, body: { message: expect.stringContaining(message) } });
});

test.each([
  ['in the future', '2027-10-06', 'invalid_input'],
  ['before the start', '2027-02-28', 'already_reconciled'],
])('a statement %s is refused', async (_description, statementDate, code) => {
  const { body } = await sendReconciliation(await createBankFixture(), 1000000, { statementDate });

  expect(body.code).toBe(code);
});

test('of two people who reconcile one statement at once, one succeeds', async () => {
  const fixture = await createBankFixture();

  const responses = await Promise.all([
    sendReconciliation(fixture, 1000000),
    sendReconciliation(fixture, 1000000),
  ]);

  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
});

test('each account reports through which date it is reconciled', async () => {
  const { accounting, board, reserveId } = await createBankFixture();
  await reconcileAllRecords(accounting, '2027-04-15', reserveId);
  await importBankLines(accounting, [{}]);

  expect((await board.call(endpoints.getReconciliationStatuses)).statuses).toMatchObject([
    { reconciledThrough: null, importedThrough: '2027-03-10', unmatchedCount: 1 },
    { reconciledThrough: '2027-04-15', importedThrough: null, unmatchedCount: 0 },
  ]);
});

describe('confirming unchanged', () => {
  test('works for savings without activity', async () => {
    const fixture = await createBankFixture();

    const { body } = await sendReconciliation(fixture, 5000000, {
      bankAccountId: fixture.reserveId,
      isConfirmedUnchanged: true,
    });

    expect(body).toMatchObject({ isConfirmedUnchanged: true });
  });

  test('is refused for savings that received a transfer', async () => {
    const fixture = await createBankFixture();
    await createBankTransfer(fixture.accounting);

    const { body } = await sendReconciliation(fixture, 5000000, {
      bankAccountId: fixture.reserveId,
      isConfirmedUnchanged: true,
    });

    expect(body.code).toBe('statement_required');
  });

  test('is refused for checking', async () => {
    const { body } = await sendReconciliation(await createBankFixture(), 1000000, {
      isConfirmedUnchanged: true,
    });

    expect(body.code).toBe('statement_required');
  });
});

describe('an attached statement', () => {
  test('can be downloaded', async () => {
    const fixture = await createBankFixture();
    const { id } = await fixture.board.call(endpoints.createAttachment, { file: createPdfFile() });

    const { body } = await sendReconciliation(fixture, 1000000, { attachmentIds: [id] });

    expect((await fixture.board.download(body.attachments[0].url)).headers['content-type']).toBe(
      'application/pdf',
    );
  });

  test('is not removed by an outdated form', async () => {
    const { accounting, board } = await createBankFixture();
    const { id: reconciliationId, revision: baseRevision } = await reconcileAllRecords(
      accounting,
      '2027-03-31',
    );
    const { id } = await board.call(endpoints.createAttachment, { file: createPdfFile() });
    await board.call(endpoints.updateReconciliation, { reconciliationId, baseRevision, attachmentIds: [id] });

    const { body } = await board.send(endpoints.updateReconciliation, {
      reconciliationId,
      baseRevision,
      attachmentIds: [],
    });

    expect(body.code).toBe('edit_conflict');
  });
});

describe('undoing', () => {
  test('removes the ticks and keeps the matches', async () => {
    const fixture = await createBankFixture();
    await createExpense(fixture.accounting, { amountCents: 18000 });
    await createExpense(fixture.accounting, { amountCents: 9000 });
    await importBankLines(fixture.accounting, [{}]);
    const proposal = await getProposal(fixture);
    const { id: reconciliationId } = await reconcileAllRecords(fixture.accounting, '2027-03-31');

    await fixture.board.call(endpoints.undoReconciliation, { reconciliationId });

    expect(await getProposal(fixture)).toEqual(proposal);
  });

  test("leaves the other account's side of a transfer reconciled", async () => {
    const { accounting, board, reserveId } = await createBankFixture();
    await createBankTransfer(accounting);
    const operating = await reconcileAllRecords(accounting, '2027-03-31');
    const reserve = await reconcileAllRecords(accounting, '2027-03-31', reserveId);

    await board.call(endpoints.undoReconciliation, { reconciliationId: operating.id });

    expect(await board.call(endpoints.getReconciliation, { reconciliationId: reserve.id })).toEqual(reserve);
  });

  test('is refused while a later reconciliation exists', async () => {
    const { accounting, board } = await createBankFixture();
    const { id: reconciliationId } = await reconcileAllRecords(accounting, '2027-03-31');
    await reconcileAllRecords(accounting, '2027-04-30');

    const { body } = await board.send(endpoints.undoReconciliation, { reconciliationId });

    expect(body.message).toBe('To undo this, first undo the reconciliation of Apr 30, 2027.');
  });

  test('is refused for a later statement that a closed month relies on', async () => {
    const { accounting, board, community } = await createBankFixture();
    const { id: reconciliationId } = await reconcileAllRecords(accounting, '2027-04-15');
    await insertClosedMonth(community, '2027-03-01');

    const { body } = await board.send(endpoints.undoReconciliation, { reconciliationId });

    expect(body.message).toBe('March 2027 is closed. Reopen it to undo this.');
  });
});
