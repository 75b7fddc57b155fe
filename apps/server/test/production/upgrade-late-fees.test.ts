import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { connectDatabase } from '../../src/db/connection';
import { createMigrator, migrateDatabase } from '../../src/db/migrate';
import { runScript } from '../../src/db/run-script';
import { createLogger } from '../../src/logger';
import {
  applyLateFees,
  getBalanceCents,
  getLedgerEntry,
  postPayment,
  reversePayment,
} from '../../src/modules/money/ledger';

const RELEASED_SCHEMA_VERSION = '023-search-indexes';

function buildId(number) {
  return `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
}

const ACTOR = { communityId: buildId(0), userId: null, now: '2027-03-20T17:00:00Z', today: '2027-03-20' };

/**
 * Ledgers as of March 20. A unit and its ownership share an id, and the entries of unit N are numbered from N1.
 * Unit 1: $210 of March dues kept their fee, because the timely $200 check was recorded late.
 * Unit 2: a timely check removed the fee.
 * Unit 3: dues of March 15 are in their grace period, and an assessment that is not due took a check for $200.
 * Unit 4: the same, but the check was for the whole assessment.
 * Unit 5: dues of March 15 were posted without a fee, and a refund failed.
 */
const RELEASED_ROWS = `
  create function pg_temp.to_id(number integer) returns uuid language sql
    as $$ select ('00000000-0000-4000-8000-' || lpad(number::text, 12, '0'))::uuid $$;
  insert into communities (id, name, time_zone, due_day, next_due_date, late_fee_cents, grace_period_days, invite_code, created_at)
    values (pg_temp.to_id(0), 'Maple Court', 'America/New_York', 1, '2027-04-01', 2500, 15, 'ABCD2345', '2027-01-01');
  insert into units (id, community_id, label, dues_cents, added_on)
    select pg_temp.to_id(number), pg_temp.to_id(0), number, 20000, '2027-01-01' from generate_series(1, 5) as number;
  insert into ownerships (id, community_id, unit_id, opened_on) select id, community_id, id, added_on from units;

  insert into ledger_entries (id, community_id, unit_id, ownership_id, kind, type, amount_cents, outstanding_cents,
      posted_on, due_date, period_start, period_end, receipt_number, is_automatic, created_at)
    select pg_temp.to_id(number), pg_temp.to_id(0), pg_temp.to_id(number / 10), pg_temp.to_id(number / 10),
      kind::ledger_entry_kind, type::charge_type, amount_cents, outstanding_cents, posted_on::date, due_date::date,
      case when type = 'dues' then date '2027-03-01' end, case when type = 'dues' then date '2027-04-01' end,
      case when kind = 'payment' then number end, false, '2027-03-19T17:00:00Z'
    from (values
      (11, 'charge', 'dues', 21000, 1000, '2027-03-01', '2027-03-01'),
      (12, 'charge', 'late_fee', 2500, 2500, '2027-03-17', '2027-03-17'),
      (13, 'payment', 'other', 20000, 0, '2027-03-04', null),
      (21, 'charge', 'dues', 20000, 0, '2027-03-01', '2027-03-01'),
      (22, 'charge', 'late_fee', 2500, 0, '2027-03-17', '2027-03-17'),
      (23, 'payment', 'other', 20000, 0, '2027-03-14', null),
      (31, 'charge', 'other', 150000, 130000, '2027-02-01', '2027-10-01'),
      (32, 'payment', 'other', 20000, 0, '2027-03-12', null),
      (33, 'charge', 'dues', 20000, 20000, '2027-03-15', '2027-03-15'),
      (41, 'charge', 'other', 150000, 0, '2027-02-01', '2027-10-01'),
      (42, 'payment', 'other', 150000, 0, '2027-03-12', null),
      (43, 'charge', 'dues', 20000, 20000, '2027-03-15', '2027-03-15'),
      (51, 'charge', 'dues', 20000, 15000, '2027-03-15', '2027-03-15'),
      (52, 'payment', 'other', 5000, 0, '2027-03-16', null)
    ) as entries (number, kind, type, amount_cents, outstanding_cents, posted_on, due_date);
  update ledger_entries set late_fee_cents = 2500, late_fee_date = due_date + 16
    where type = 'dues' and id <> pg_temp.to_id(51);
  update ledger_entries set dues_charge_id = pg_temp.to_id(11) where id = pg_temp.to_id(12);
  update ledger_entries set dues_charge_id = pg_temp.to_id(21), voided_at = created_at, timely_payment_id = pg_temp.to_id(23)
    where id = pg_temp.to_id(22);
  update ledger_entries set payment_ref = 'pi_1:re_1', memo = 'Refund failed' where id = pg_temp.to_id(52);
  insert into allocations (community_id, source_entry_id, charge_id, amount_cents)
    select pg_temp.to_id(0), pg_temp.to_id(source), pg_temp.to_id(charge), amount_cents
    from (values (13, 11, 20000), (23, 21, 20000), (32, 31, 20000), (42, 41, 150000), (52, 51, 5000))
      as parts (source, charge, amount_cents);
`;

let databaseUrl;
let database;

beforeAll(async () => {
  databaseUrl = await createTemporaryDatabase();
  database = await connectDatabase(databaseUrl, createLogger('error'));
  await createMigrator(database).migrateTo(RELEASED_SCHEMA_VERSION);
  await runScript(database, RELEASED_ROWS);
  await migrateDatabase(database);
});

afterAll(async () => {
  await database.destroy();
  await dropDatabase(databaseUrl);
});

async function startTestTransaction() {
  const transaction = await database.startTransaction().execute();
  onTestFinished(() => transaction.rollback().execute());
  return transaction;
}

/** Applies late fees as the job would on `today`, and returns the balance. */
async function getBalanceAfterJob(transaction, unitNumber, today = ACTOR.today) {
  const scope = { ownershipIds: [buildId(unitNumber)], includesUndecidedDues: true };
  await applyLateFees(transaction, { insert: vi.fn() }, { ...ACTOR, today }, scope);
  return getBalanceCents(transaction, buildId(unitNumber));
}

test.each([
  [1, 3500],
  [2, 0],
  [3, 150000],
  [4, 20000],
  [5, 15000],
])('an upgrade leaves unit %i with its balance of %i cents', async (unitNumber, expectedCents) => {
  expect(await getBalanceAfterJob(await startTestTransaction(), unitNumber)).toBe(expectedCents);
});

test.each([
  ['2027-01-10', 3400],
  ['2027-03-10', 900],
  ['2027-03-18', 3400],
])(
  'after a payment of 100 cents on %s, dues with a fee from before the upgrade leave %i cents',
  async (receivedOn, expectedCents) => {
    const transaction = await startTestTransaction();
    const ledger = { unitId: buildId(1), ownershipId: buildId(1) };

    await postPayment(transaction, ACTOR, {
      ...ledger,
      amountCents: 100,
      receivedOn,
      paymentMethod: 'cash',
      selectedChargeIds: [],
    });

    expect(await getBalanceAfterJob(transaction, 1)).toBe(expectedCents);
  },
);

test('a fee that a check removed before the upgrade comes back when the check is returned', async () => {
  const transaction = await startTestTransaction();

  await reversePayment(transaction, ACTOR, {
    paymentId: buildId(23),
    type: 'return',
    reason: 'Bounced',
    isStillOwed: true,
  });

  expect(await getBalanceAfterJob(transaction, 2)).toBe(22500);
});

test.each([
  ['no fee when a check for the dues went to an assessment', 3, 150000],
  ['their fee when the check was for the assessment', 4, 22500],
  ['no fee when they were posted without one', 5, 15000],
])(
  'dues whose grace period ends after the upgrade get %s',
  async (_description, unitNumber, expectedCents) => {
    expect(await getBalanceAfterJob(await startTestTransaction(), unitNumber, '2027-03-31')).toBe(
      expectedCents,
    );
  },
);

test('an upgrade gives dues without a fee a grace period', async () => {
  expect(await getLedgerEntry(database, ACTOR.communityId, buildId(51))).toMatchObject({
    overdueOn: '2027-03-31',
  });
});

test('an upgrade names the entry of a failed refund', async () => {
  expect(await getLedgerEntry(database, ACTOR.communityId, buildId(52))).toMatchObject({
    title: 'Refund failed',
  });
});
