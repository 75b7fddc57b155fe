import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { importBankLines } from '../../../dev/bank-file-factories';
import { takeSharedJournalLock } from '../../../src/modules/money/journal';
import { createCharge, getSentEmails, setClock } from '../../support';
import { waitForBlockedQueries } from '../../support/locks';
import { getIncomeStatement } from '../financial-reports/support';
import { createExpense } from '../journal/support';
import { getNoonInstant } from '../ledger/support';
import {
  closeOpenMonth,
  createClosedMarch,
  createOpenMarch,
  reconcileAllRecords,
  reconcileOpenMonth,
  sendReopening,
} from './support';

function sendClosing(board, fields) {
  return board.send(endpoints.closeMonth, { month: '2027-03', ...fields });
}

async function listRecipients(server, subject) {
  return (await getSentEmails(server))
    .filter((email) => email.subject === subject)
    .map(({ to }) => to)
    .sort();
}

test.each([
  ['import', []],
  ['review', [{ amountCents: -500 }]],
  ['reconcile', [{ amountCents: -18000 }]],
])('the next step of a bank account is to %s', async (expectedStep, lines) => {
  const { board, accounting } = await createOpenMarch();
  await createExpense(accounting, { amountCents: 18000 });

  await Promise.all(lines.map((line) => importBankLines(accounting, [line])));

  expect((await board.call(endpoints.getOpenMonth)).steps[0].step).toBe(expectedStep);
});

test('a file that was imported during the month does not complete the import step', async () => {
  const { server, board, accounting } = await createOpenMarch();
  setClock(server, getNoonInstant('2027-03-12'));
  await importBankLines(accounting, [{ postedOn: '2027-03-10' }]);

  setClock(server, getNoonInstant('2027-04-02'));

  expect((await board.call(endpoints.getOpenMonth)).steps[0].step).toBe('import');
});

test("the next month's lines need no review step", async () => {
  const { board, accounting } = await createOpenMarch();

  await importBankLines(accounting, [{ postedOn: '2027-04-01' }]);

  expect((await board.call(endpoints.getOpenMonth)).steps[0].step).toBe('reconcile');
});

describe('closing', () => {
  test.each([
    ['2027-02', 'Your books start on March 1, 2027.'],
    ['2027-03', 'First reconcile Operating and Reserves through March 31, 2027.'],
    ['2027-04', 'Close March 2027 first.'],
    ['2027-13', 'Choose a month, like 2027-03.'],
  ])('refuses %s with "%s"', async (month, expectedMessage) => {
    const { board } = await createOpenMarch();

    expect((await sendClosing(board, { month })).body.message).toBe(expectedMessage);
  });

  test("waits until the month has ended in the community's time zone", async () => {
    const { server, board, accounting } = await createOpenMarch();
    await reconcileOpenMonth(accounting);
    setClock(server, '2027-04-01T03:59:00Z');

    expect((await sendClosing(board)).body.code).toBe('month_not_ended');
  });

  test('names an account whose statement ends before the last day, and accepts a later one', async () => {
    const { board, operatingId, reserveId, accounting } = await createOpenMarch();
    await reconcileAllRecords(accounting, '2027-03-30', operatingId);
    await reconcileAllRecords(accounting, '2027-04-02', reserveId);

    expect((await sendClosing(board)).body.message).toBe('First reconcile Operating through March 31, 2027.');
  });

  test('asks nothing of a closed bank account', async () => {
    const { board, accounting } = await createOpenMarch();
    await reconcileOpenMonth(accounting);
    const { id: bankAccountId } = await board.call(endpoints.createBankAccount, {
      name: 'CD',
      fund: 'reserve',
    });
    await board.call(endpoints.updateBankAccount, { bankAccountId, isClosed: true });

    expect((await sendClosing(board)).statusCode).toBe(200);
  });

  test('happens once for a double tap', async () => {
    const { board, accounting } = await createOpenMarch();
    await reconcileOpenMonth(accounting);
    const id = randomUUID();

    const responses = await Promise.all([sendClosing(board, { id }), sendClosing(board, { id })]);

    expect(responses.map(({ body }) => body.id)).toEqual([id, id]);
  });

  test('by two people at once tells one of them that it is closed', async () => {
    const { board, sam, accounting } = await createOpenMarch();
    await reconcileOpenMonth(accounting);

    const responses = await Promise.all([sendClosing(board), sendClosing(sam)]);

    expect(responses.map(({ body }) => body.code).sort()).toEqual(['month_closed', undefined]);
  });

  test('refuses figures other than those that the treasurer saw', async () => {
    const { board, accounting } = await createOpenMarch();
    await reconcileOpenMonth(accounting);
    const { previewHash } = await board.call(endpoints.getOpenMonth);
    await createExpense(accounting);

    expect((await sendClosing(board, { previewHash })).body.code).toBe('preview_outdated');
  });

  test('moves a posting that waited for it to the next month', async () => {
    const { database, community, board, unit, accounting } = await createOpenMarch();
    await reconcileOpenMonth(accounting);

    const requests = await database.transaction().execute(async (transaction) => {
      await takeSharedJournalLock(transaction, community.id);
      const closing = sendClosing(board);
      await waitForBlockedQueries(database, 1);
      const posting = createCharge(unit, { amountCents: 20000, dueDate: '2027-03-20' });
      await waitForBlockedQueries(database, 2);
      return [closing, posting];
    });
    await Promise.all(requests);

    expect(await getIncomeStatement(community)).toMatchObject({ incomeCents: 0 });
    expect(await getIncomeStatement(community, { startDate: '2027-04-01' })).toMatchObject({
      incomeCents: 20000,
    });
  });

  test('keeps its reconciliations from being undone', async () => {
    const { board, operatingId } = await createClosedMarch();
    const { items } = await board.call(endpoints.listReconciliations, { bankAccountId: operatingId });

    const { body } = await board.send(endpoints.undoReconciliation, { reconciliationId: items[0].id });

    expect(body.code).toBe('reconciliation_locked');
  });
});

describe('reopening', () => {
  test('lets the month change and close again', async () => {
    const { board, accounting, closedMonthId } = await createClosedMarch();
    await sendReopening(board, closedMonthId);
    await createExpense(accounting, { paidOn: '2027-03-10', amountCents: 18000 });

    const { figures } = await closeOpenMonth(accounting);

    expect(figures.expenses.totalCents).toBe(18000);
  });

  test('tells the whole board once', async () => {
    const { server, board, closedMonthId } = await createClosedMarch();

    await Promise.all([sendReopening(board, closedMonthId), sendReopening(board, closedMonthId)]);

    expect(await listRecipients(server, 'March 2027 was reopened')).toEqual([
      'grace@example.com',
      'sam@example.com',
    ]);
  });

  test('is only for the latest closed month', async () => {
    const { server, board, closedMonthId, accounting } = await createClosedMarch();
    setClock(server, getNoonInstant('2027-05-02'));
    await closeOpenMonth(accounting);

    expect((await sendReopening(board, closedMonthId)).body.code).toBe('later_month_closed');
  });

  test('that is repeated late leaves a second closing alone', async () => {
    const { board, closedMonthId, accounting } = await createClosedMarch();
    await sendReopening(board, closedMonthId);
    await closeOpenMonth(accounting);

    await sendReopening(board, closedMonthId);

    expect(await board.call(endpoints.getOpenMonth)).toMatchObject({ month: '2027-04' });
  });

  test('takes the report from owners', async () => {
    const { board, march } = await createClosedMarch();

    await sendReopening(board, march.id);

    expect((await board.call(endpoints.listOwnerReports)).items).toEqual([]);
    expect((await board.download(march.ownerPdfUrl)).statusCode).toBe(404);
  });
});

describe('the review', () => {
  test('is asked of the other board members', async () => {
    const { server } = await createClosedMarch();

    expect(await listRecipients(server, "Treasurer's report, March 2027")).toEqual(['sam@example.com']);
  });

  test('records who made it, with their note', async () => {
    const { sam, closedMonthId } = await createClosedMarch();

    const { review } = await sam.call(endpoints.reviewClosedMonth, {
      closedMonthId,
      note: 'Saw the statements',
    });

    expect(review).toMatchObject({ reviewerName: 'Sam Okafor', note: 'Saw the statements' });
  });

  test('is not for whoever closed the month', async () => {
    const { board, closedMonthId } = await createClosedMarch();

    expect((await board.send(endpoints.reviewClosedMonth, { closedMonthId })).body.code).toBe('own_report');
  });

  test('is not for a reopened report', async () => {
    const { board, sam, closedMonthId } = await createClosedMarch();
    await sendReopening(board, closedMonthId);

    expect((await sam.send(endpoints.reviewClosedMonth, { closedMonthId })).body.code).toBe('month_reopened');
  });

  test.each([
    ['sam', null],
    ['board', expect.anything()],
  ])('can be taken back only by its author: %s', async (callerName, expectedReview) => {
    const fixture = await createClosedMarch();
    const { sam, closedMonthId } = fixture;
    await sam.call(endpoints.reviewClosedMonth, { closedMonthId });

    await fixture[callerName].send(endpoints.undoMonthReview, { closedMonthId });

    expect((await sam.call(endpoints.getClosedMonth, { closedMonthId })).review).toEqual(expectedReview);
  });
});
