import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createBoardMember, createCharge, createUnit, recordCheck } from '../../support';
import { waitForBlockedQueries } from '../../support/locks';
import { createAccountingFixture, createExpense, getTotals, insertClosedMonth } from './support';

/** Inserts an entry with one line of Landscaping for each `[fund, amountCents]`, without the application's checks. */
async function insertEntry({ database, community, getCategoryId }, postedOn, amounts) {
  const entry = { communityId: community.id, postedOn };
  const id = randomUUID();
  const record = {
    kind: 'original',
    recordType: 'expense',
    recordId: id,
    occurredOn: postedOn,
    createdAt: postedOn,
  };
  const line = { ...entry, journalEntryId: id, glAccountId: getCategoryId('Landscaping') };
  await database
    .insertInto('journalEntries')
    .values({ ...entry, ...record, id })
    .execute();
  await database
    .insertInto('journalLines')
    .values(amounts.map(([fund, amountCents]) => ({ ...line, fund, amountCents })))
    .execute();
}

const BALANCED_AMOUNTS = [
  ['operating', 100],
  ['operating', -100],
];

test.each([
  'update journal_entries set posted_on = posted_on',
  'update journal_lines set amount_cents = amount_cents',
  'delete from journal_entries',
  'delete from journal_lines',
])('PostgreSQL refuses "%s"', async (statement) => {
  const { database } = await createAccountingFixture();

  await expect(sql.raw(statement).execute(database)).rejects.toThrow('append-only');
});

test('PostgreSQL refuses an entry that sums to zero only across both funds', async () => {
  const fixture = await createAccountingFixture();

  const insertion = insertEntry(fixture, '2027-03-10', [
    ['operating', 100],
    ['reserve', -100],
  ]);

  await expect(insertion).rejects.toThrow('does not sum to zero');
});

test.each(['2027-03-31', '2027-02-28'])(
  'PostgreSQL refuses an entry on %s once March is closed',
  async (date) => {
    const fixture = await createAccountingFixture({ today: '2027-04-03' });
    await insertClosedMonth(fixture.community, '2027-03-01');

    await expect(insertEntry(fixture, date, BALANCED_AMOUNTS)).rejects.toThrow('closed month');
  },
);

test('a payment that races the closing of its month is journaled on the first open day', async () => {
  const { database, community, unit } = await createAccountingFixture({ today: '2027-04-03' });
  const closing = await database.startTransaction().execute();
  await insertClosedMonth(community, '2027-03-01', closing);

  const recording = recordCheck(unit, { amountCents: 20000, receivedOn: '2027-03-30' });
  await waitForBlockedQueries(database, 1);
  await closing.commit().execute();
  await recording;

  expect(await getTotals(community, { startDate: '2027-04-01', endDate: '2027-04-01' })).toEqual({
    Receivables: -20000,
    'Undeposited funds': 20000,
  });
});

test('closing a month waits for a posting that has not committed', async () => {
  const fixture = await createAccountingFixture({ today: '2027-04-03' });
  const posting = await fixture.database.startTransaction().execute();
  await insertEntry({ ...fixture, database: posting }, '2027-03-30', BALANCED_AMOUNTS);

  const closing = insertClosedMonth(fixture.community, '2027-03-01');

  await waitForBlockedQueries(fixture.database, 1);
  await posting.commit().execute();
  await expect(closing).resolves.toHaveLength(1);
});

test('simultaneous postings to one account all reach its stored total', async () => {
  const { community } = await createAccountingFixture();
  const units = await Promise.all(
    ['1', '2', '3', '4', '5', '6'].map((label) => createUnit(community, { label })),
  );

  await Promise.all(units.map((unit) => createCharge(unit, { amountCents: 20000 })));

  expect(await getTotals(community)).toEqual({ Receivables: 120000, Dues: -120000 });
});

test('the author of journal entries can delete their account', async () => {
  const { accounting, board, unit } = await createAccountingFixture();
  await createBoardMember(unit);
  await createExpense(accounting);

  const { statusCode } = await board.send(endpoints.deleteAccount);

  expect(statusCode).toBe(204);
});
