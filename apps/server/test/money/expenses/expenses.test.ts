import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { downloadCsvRows } from '../../platform/exports/support';
import { createPdfFile } from '../../support/files';
import {
  createAccountingFixture,
  createExpense,
  getBalances,
  getTotals,
  insertClosedMonth,
  markRecordCleared,
  sendExpenseUpdate,
  sendExpenseVoid,
} from '../journal/support';
import { createUnitFixture } from '../ledger/support';

async function uploadReceipt(board) {
  return (await board.call(endpoints.createAttachment, { file: createPdfFile() })).id;
}

test("a split expense counts toward each category, in its bank account's fund", async () => {
  const { accounting, community, reserveId, getCategoryId } = await createAccountingFixture();

  await createExpense(accounting, {
    bankAccountId: reserveId,
    lines: [
      { glAccountId: getCategoryId('Major repairs'), amountCents: 100000 },
      { glAccountId: getCategoryId('Cleaning'), amountCents: 5000 },
    ],
  });

  expect(await getTotals(community, { fund: 'reserve' })).toEqual({
    'Bank accounts': -105000,
    'Major repairs': 100000,
    Cleaning: 5000,
  });
});

test('a repeated request creates one expense', async () => {
  const { accounting, community } = await createAccountingFixture();
  const fields = { id: randomUUID(), amountCents: 18000, shouldRefuseDuplicate: true };

  await Promise.all([createExpense(accounting, fields), createExpense(accounting, fields)]);

  expect(await getTotals(community)).toMatchObject({ Landscaping: 18000 });
});

test('an expense is refused until accounting is set up', async () => {
  const { community } = await createUnitFixture();

  const creation = createExpense({ community, operatingId: randomUUID(), getCategoryId: () => randomUUID() });

  await expect(creation).rejects.toThrow('accounting_not_set_up');
});

test.each([
  ['2027-03-11', "The date can't be in the future."],
  ['2027-02-28', 'Your books start on March 1, 2027.'],
])('an expense paid on %s is refused', async (paidOn, message) => {
  const { accounting } = await createAccountingFixture();

  await expect(createExpense(accounting, { paidOn })).rejects.toThrow(message);
});

test('an outstanding check that set-up missed lowers the opening fund', async () => {
  const { accounting, community } = await createAccountingFixture();

  await createExpense(accounting, { paidOn: '2027-02-20', amountCents: 9000, isOutstandingCheck: true });

  expect(await getBalances(community, '2027-02-28')).toEqual({
    'Bank accounts': 991000,
    'Fund balance': -991000,
  });
});

test.each([
  ['check number', { checkNumber: '#01041', payeeName: 'Ace Plumbing', amountCents: 500 }],
  ['payee, date and amount', { payeeName: 'GREENLINE LAWN' }],
])('a second expense with the same %s asks first', async (_description, fields) => {
  const { accounting } = await createAccountingFixture();
  await createExpense(accounting, { checkNumber: '1041' });

  await expect(createExpense(accounting, { ...fields, shouldRefuseDuplicate: true })).rejects.toThrow(
    'You already have $180.00 paid to GreenLine Lawn on Mar 10, 2027, by check 1041.',
  );
});

test('a check number that was typed before choosing a card is dropped', async () => {
  const { accounting } = await createAccountingFixture();

  expect(await createExpense(accounting, { paymentMethod: 'card', checkNumber: '1041' })).toMatchObject({
    checkNumber: null,
  });
});

test('an expense dated in a closed month is journaled on the first open day', async () => {
  const { accounting, community } = await createAccountingFixture({ today: '2027-04-03' });
  await insertClosedMonth(community, '2027-03-01');

  const expense = await createExpense(accounting, { paidOn: '2027-03-10' });

  expect(expense).toMatchObject({ paidOn: '2027-03-10', postedOn: '2027-04-01' });
});

test('an edit of the date leaves nothing on the original date', async () => {
  const { accounting, board, community } = await createAccountingFixture();
  const expense = await createExpense(accounting, { paidOn: '2027-03-02', amountCents: 18000 });

  await sendExpenseUpdate(board, expense, { paidOn: '2027-03-09' });

  expect(await getTotals(community, { endDate: '2027-03-08' })).toEqual({});
  expect(await getTotals(community, { endDate: '2027-03-09' })).toMatchObject({ Landscaping: 18000 });
});

test('a void reverses the expense on its own date', async () => {
  const { accounting, board, community } = await createAccountingFixture();

  await sendExpenseVoid(board, await createExpense(accounting, { paidOn: '2027-03-02' }));

  expect(await getTotals(community, { endDate: '2027-03-02' })).toEqual({});
});

test('a void expense cannot be edited back into the books', async () => {
  const { accounting, board } = await createAccountingFixture();
  const expense = await createExpense(accounting);
  await sendExpenseVoid(board, expense);

  const { body } = await sendExpenseUpdate(board, expense, { memo: 'March' });

  expect(body.message).toBe('Grace Kim has already voided this.');
});

test.each([
  [null, "This is matched to a line of the bank's file. Undo that match"],
  ['2027-03-10', 'This is reconciled with the statement of Mar 10, 2027. Undo that reconciliation'],
])(
  'with the statement date %s, a cleared expense says what to undo before a void',
  async (statementDate, message) => {
    const { accounting, board, community } = await createAccountingFixture();
    const expense = await createExpense(accounting);
    await markRecordCleared(community, expense, statementDate);

    const { body } = await sendExpenseVoid(board, expense);

    expect(body).toMatchObject({ code: 'record_cleared', message: expect.stringContaining(message) });
  },
);

test.each([
  ['date', () => ({ paidOn: '2027-03-09' })],
  ['bank account', ({ reserveId }) => ({ bankAccountId: reserveId })],
  [
    'amount',
    ({ getCategoryId }) => ({ lines: [{ glAccountId: getCategoryId('Landscaping'), amountCents: 1 }] }),
  ],
])('the %s of a reconciled expense cannot change', async (_description, buildChanges) => {
  const { accounting, board, community } = await createAccountingFixture();
  const expense = await createExpense(accounting);
  await markRecordCleared(community, expense, '2027-03-10');

  const { body } = await sendExpenseUpdate(board, expense, buildChanges(accounting));

  expect(body.code).toBe('record_cleared');
});

test("the category of a closed month's reconciled expense changes on the first open day", async () => {
  const { accounting, board, community, getCategoryId } = await createAccountingFixture({
    today: '2027-04-03',
  });
  const expense = await createExpense(accounting, { categoryName: 'Landscaping', amountCents: 18000 });
  await markRecordCleared(community, expense, '2027-03-31');
  await insertClosedMonth(community, '2027-03-01');

  const { body } = await sendExpenseUpdate(board, expense, {
    lines: [{ glAccountId: getCategoryId('Snow removal'), amountCents: 18000 }],
  });

  expect(body.clearingStatus).toBe('reconciled');
  expect(await getTotals(community, { startDate: '2027-04-01' })).toEqual({
    Landscaping: -18000,
    'Snow removal': 18000,
  });
});

test('a receipt can be downloaded', async () => {
  const { accounting, board } = await createAccountingFixture();

  const { attachments } = await createExpense(accounting, { attachmentIds: [await uploadReceipt(board)] });

  expect((await board.download(attachments[0].url)).headers['content-type']).toBe('application/pdf');
});

test('an outdated form cannot remove a receipt that was added since', async () => {
  const { accounting, board } = await createAccountingFixture();
  const expense = await createExpense(accounting);
  await sendExpenseUpdate(board, expense, { attachmentIds: [await uploadReceipt(board)] });

  const { body } = await sendExpenseUpdate(board, expense, {
    attachmentIds: [],
    baseRevision: expense.revision,
  });

  expect(body.code).toBe('edit_conflict');
});

test('a request lists only the expenses that paid for it', async () => {
  const { accounting, board, unit } = await createAccountingFixture();
  const request = await board.call(endpoints.createRequest, {
    unitId: unit.id,
    title: 'Leak',
    category: 'plumbing',
  });
  const { id } = await createExpense(accounting, { requestId: request.id });
  await createExpense(accounting);

  expect(await board.call(endpoints.listExpenses, { requestId: request.id })).toMatchObject({
    items: [{ id }],
  });
});

test.each(['pena', '1041', '$1,850.00', 'PEÑA mulch'])(
  'a search for "%s" finds the expense',
  async (search) => {
    const { accounting, board } = await createAccountingFixture();
    await createExpense(accounting);
    const { id } = await createExpense(accounting, {
      payeeName: 'Peña Gardens',
      checkNumber: '1041',
      amountCents: 185000,
      memo: 'Spring mulch',
    });

    expect(await board.call(endpoints.listExpenses, { search })).toMatchObject({ items: [{ id }] });
  },
);

test("the export's journal has both sides of an expense, with its payee as text", async () => {
  const { accounting, community } = await createAccountingFixture();
  const { id } = await createExpense(accounting, { payeeName: '=GreenLine', amountCents: 18000 });

  const rows = await downloadCsvRows(community, 'Accounting/Journal.csv');

  expect(rows.filter((row) => row['Record ID'] === id)).toMatchObject([
    { Description: "'=GreenLine", Account: 'Landscaping', Debit: '180' },
    { 'Bank account': 'Operating', Credit: '180', Cleared: 'Uncleared' },
  ]);
});
