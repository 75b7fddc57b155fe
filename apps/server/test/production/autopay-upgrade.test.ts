import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { connectDatabase } from '../../src/db/connection';
import { createMigrator, migrateDatabase } from '../../src/db/migrate';
import { runScript } from '../../src/db/run-script';
import { createLogger } from '../../src/logger';
import { getAutopayForecast } from '../../src/modules/money/autopay';

const RELEASED_SCHEMA_VERSION = '023-search-indexes';
const ID = '00000000-0000-4000-8000-000000000001';

/**
 * An enrollment since January whose February debit was declined. March dues are posted by hand as $300.
 * A bank payment of a $50 fine is processing.
 */
const RELEASED_ROWS = `
  insert into communities (id, name, time_zone, due_day, next_due_date, late_fee_cents, grace_period_days, invite_code, created_at)
    values ('${ID}', 'Maple Court', 'America/New_York', 1, '2027-03-01', 2500, 15, 'ABCD2345', now());
  insert into units (id, community_id, label, dues_cents, added_on) values ('${ID}', '${ID}', '4B', 20000, '2027-01-01');
  insert into ownerships (id, community_id, unit_id, opened_on) values ('${ID}', '${ID}', '${ID}', '2027-01-01');
  insert into autopay_enrollments (setup_ref, community_id, ownership_id, status, account_ref, customer_ref, method_ref,
      payment_method, payment_detail, consent_text, consented_at, enrolled_on,
      notified_dues_cents, notified_period_months, notified_due_day)
    values ('seti_1', '${ID}', '${ID}', 'active', 'acct_1', 'cus_1', 'pm_1',
      'card', 'Visa 4242', 'I authorize', '2027-01-10T12:00:00Z', '2027-01-10', 20000, 1, 1);
  insert into ledger_entries (id, community_id, unit_id, ownership_id, kind, type, amount_cents, outstanding_cents,
      posted_on, due_date, period_start, period_end, is_automatic, created_at)
    select id, '${ID}', '${ID}', '${ID}', 'charge', 'dues', amount_cents, amount_cents,
      '2027-02-01', due_date, due_date, due_date + interval '1 month', true, '2027-02-01T12:00:00Z'
    from (values ('${ID}'::uuid, 20000, date '2027-02-01'), (gen_random_uuid(), 30000, '2027-03-01'))
      as dues (id, amount_cents, due_date);
  insert into payment_attempts (community_id, ownership_id, account_ref, payment_ref, amount_cents, charge_ids,
      autopay_charge_id, status, failure_message, created_at)
    values ('${ID}', '${ID}', 'acct_1', 'pi_1', 20000, '{${ID}}',
      '${ID}', 'failed', 'Your card was declined.', '2027-02-01T12:00:00Z');
  with fine as (
    insert into ledger_entries (id, community_id, unit_id, ownership_id, kind, type, amount_cents, outstanding_cents,
        posted_on, due_date, is_automatic, created_at)
      values (gen_random_uuid(), '${ID}', '${ID}', '${ID}', 'charge', 'fine', 5000, 5000,
        '2027-02-10', '2027-02-10', false, '2027-02-10T12:00:00Z')
      returning id
  )
  insert into payment_attempts (community_id, ownership_id, account_ref, payment_ref, amount_cents, charge_ids,
      status, created_at)
    select '${ID}', '${ID}', 'acct_1', 'pi_2', 5000, array[id], 'processing', '2027-02-24T12:00:00Z' from fine;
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

test('after an upgrade, autopay keeps its announced terms and does not repeat a declined debit', async () => {
  const ownership = { ownershipId: ID, isAutopayEnrolled: true };

  const { nextDebit } = await getAutopayForecast(database, ownership, '2027-02-25');

  expect(nextDebit).toMatchObject({ date: '2027-03-01', amountCents: 20000 });
});

test('an upgrade ties an earlier debit to its period and enrollment', async () => {
  const attempt = await database
    .selectFrom('paymentAttempts')
    .selectAll()
    .where('paymentRef', '=', 'pi_1')
    .executeTakeFirst();

  expect(attempt).toMatchObject({
    autopayPeriodStart: '2027-02-01',
    customerRef: 'cus_1',
    failureCause: 'payer',
  });
});

test('after an upgrade, only the charge that a processing payment covers cannot be overdue', async () => {
  const charges = await database
    .selectFrom('ledgerEntries')
    .select('type')
    .where('overdueOn', 'is', null)
    .execute();

  expect(charges).toEqual([{ type: 'fine' }]);
});
