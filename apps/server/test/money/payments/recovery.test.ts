import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { TEST_NUMBERS } from '../../../dev/fakes/test-payment-methods';
import { payOnline } from '../../../dev/payment-factories';
import { runScript } from '../../../src/db/run-script';
import { createCommunity, createUnit, getBalanceCents, recordCheck, runJob } from '../../support';
import {
  APRIL_DUE_TIME,
  BOARD_EMAIL,
  createDueStripeAutopay,
  createEnrolledUnit,
  createOwingUnit,
  createPaidStripeUnit,
  createStripeUnit,
  getAutopay,
  listDebits,
  listEmails,
  listEntries,
  runAprilJobs,
  runMoneyJobs,
} from './support';

const RESTORE_TIME = '2027-04-03T12:00:00Z';

/** Returns a function that puts the app's tables back as they are now. The processor keeps its records. */
async function createBackup(database) {
  const { rows: tables } = await sql`
    select table_name as name, string_agg(quote_ident(column_name), ', ') as column_list
    from information_schema.columns
    where table_schema = 'public' and is_generated = 'NEVER' and table_name !~ '^(kysely_|audit_events$)'
    group by table_name
  `.execute(database);
  const copies = tables.map(({ name }) => `(select json_agg(${name})::text from ${name})`);
  const { rows } = await sql.raw(`select array[${copies.join(', ')}] as contents`).execute(database);
  // Within one statement, the order of the tables does not matter to their foreign keys.
  const deletions = tables.map(({ name }) => `deleted_${name} as (delete from ${name})`);
  const insertions = tables.map(
    ({ name, columnList }, index) => sql`${sql.raw(`inserted_${name}`)} as (
      insert into ${sql.raw(name)} (${sql.raw(columnList)}) overriding system value
      select ${sql.raw(columnList)} from json_populate_recordset(null::${sql.raw(name)}, ${rows[0].contents[index]})
    )`,
  );
  return async () => {
    await runScript(database, `truncate audit_events; with ${deletions.join(', ')} delete from pgboss.job;`);
    await sql`with ${sql.join(insertions)} select`.execute(database);
  };
}

describe('reconciliation on a restored database', () => {
  test('records the payment of an owner without autopay, on the day that it was made', async () => {
    const { server, database, unit, resident } = await createOwingUnit({ now: '2027-03-10T17:00:00Z' });
    await runJob(server, 'payment-reconciliation');
    const restoreBackup = await createBackup(database);
    await payOnline(unit, resident);
    await restoreBackup();

    await runMoneyJobs(server, '2027-03-20', '2027-03-21');

    expect(await listEntries(unit, 'payment')).toMatchObject([{ postedOn: '2027-03-10', memo: '' }]);
    expect(await getBalanceCents(unit)).toBe(0);
  });

  test('records a lost payment once a newer one has finished processing', async () => {
    const { server, database, unit, resident } = await createOwingUnit();
    const restoreBackup = await createBackup(database);
    await payOnline(unit, resident);
    await restoreBackup();
    await payOnline(unit, resident, { testNumber: TEST_NUMBERS.approvedBank });

    await runMoneyJobs(server, '2027-03-11', '2027-03-15');

    expect(await getBalanceCents(unit)).toBe(-20000);
  });

  test('does not repeat a payment that the board has entered again by hand', async () => {
    const { server, database, unit, resident } = await createOwingUnit({ now: '2027-03-10T17:00:00Z' });
    const restoreBackup = await createBackup(database);
    await payOnline(unit, resident, { amountCents: 15000 });
    await restoreBackup();
    await recordCheck(unit, { paymentMethod: 'other', amountCents: 15000, receivedOn: '2027-03-10' });

    await runJob(server, 'payment-reconciliation');

    expect(await listEntries(unit, 'payment')).toMatchObject([{ paymentMethod: 'other' }]);
  });

  test('records a refund that was made after the backup', async () => {
    const { server, database, board, unit, entryId } = await createPaidStripeUnit();
    await runJob(server, 'payment-reconciliation');
    const restoreBackup = await createBackup(database);
    await board.call(endpoints.refundPayment, { entryId, amountCents: 5000, reason: 'Overpaid' });
    await restoreBackup();

    await runMoneyJobs(server, '2027-03-11');

    expect(await listEntries(unit, 'reversal')).toMatchObject([{ amountCents: 5000 }]);
  });

  describe('at Stripe', () => {
    function createStripePayment({ stripe, accountRef }, ownershipId) {
      const { id } = stripe.createObject('pi', {
        object: 'payment_intent',
        account: accountRef,
        amount: 20000,
        customer: null,
        metadata: { ownership_id: ownershipId },
        status: 'requires_payment_method',
      });
      stripe.confirmPayment(id);
    }

    test('finds a payment behind a page of those taken outside the app', async () => {
      const fixture = await createStripeUnit();
      createStripePayment(fixture, fixture.unit.ownershipId);
      range(100).forEach(() => createStripePayment(fixture, undefined));

      await runJob(fixture.server, 'payment-reconciliation');

      expect(await getBalanceCents(fixture.unit)).toBe(0);
    });

    test("credits no other community's ownership", async () => {
      const fixture = await createStripeUnit();
      const otherUnit = await createUnit(await createCommunity(fixture.server));
      createStripePayment(fixture, otherUnit.ownershipId);

      await runJob(fixture.server, 'payment-reconciliation');

      expect(await getBalanceCents(otherUnit)).toBe(0);
    });

    test('tells the board once of a payment whose ownership was lost too', async () => {
      const fixture = await createStripeUnit();
      createStripePayment(fixture, randomUUID());

      await runMoneyJobs(fixture.server, '2027-03-11', '2027-03-11');

      expect(await listEmails(fixture.server, 'record by hand')).toMatchObject([
        { to: BOARD_EMAIL, text: expect.stringContaining('$200.00') },
      ]);
    });
  });
});

describe('autopay on a restored database', () => {
  test('records its earlier debit as the payment of the dues that are posted again', async () => {
    const { server, database, unit } = await createEnrolledUnit();
    const restoreBackup = await createBackup(database);
    await runAprilJobs(server);
    await restoreBackup();

    await runMoneyJobs(server, '2027-04-03', '2027-04-25');

    expect(await listDebits(unit)).toEqual([{ date: '2027-04-01', amountCents: 20000 }]);
    expect(await listEntries(unit, 'charge')).toContainEqual(
      expect.objectContaining({ title: 'April dues', status: 'paid' }),
    );
  });

  test('waits for its earlier bank debit', async () => {
    const { server, database, unit } = await createEnrolledUnit(TEST_NUMBERS.approvedBank);
    const restoreBackup = await createBackup(database);
    await runAprilJobs(server);
    await restoreBackup();

    await runMoneyJobs(server, '2027-04-03', '2027-04-10');

    expect(await listEntries(unit, 'payment')).toMatchObject([{ postedOn: '2027-04-01' }]);
  });

  test("takes only what the owner's own payment left", async () => {
    const { server, database, unit, resident } = await createEnrolledUnit();
    await runJob(server, 'dues', APRIL_DUE_TIME);
    const restoreBackup = await createBackup(database);
    await payOnline(unit, resident, { amountCents: 35000 });
    await restoreBackup();

    await runJob(server, 'autopay', RESTORE_TIME);
    await runJob(server, 'autopay');

    expect(await listEntries(unit, 'payment')).toMatchObject([{ amountCents: 5000 }, { amountCents: 35000 }]);
  });

  test('makes no second charge at Stripe', async () => {
    const { server, database, stripe } = await createDueStripeAutopay();
    const restoreBackup = await createBackup(database);
    await runJob(server, 'autopay');
    await restoreBackup();

    await runJob(server, 'autopay', RESTORE_TIME);
    await runJob(server, 'autopay');

    expect(stripe.listCapturedPayments()).toHaveLength(1);
  });

  test('ends again without a debit when it was turned off after the backup', async () => {
    const { server, database, stripe, unit, resident } = await createDueStripeAutopay();
    const restoreBackup = await createBackup(database);
    await resident.call(endpoints.disableAutopay, { unitId: unit.id });
    await restoreBackup();

    await runJob(server, 'autopay', RESTORE_TIME);

    expect(stripe.listObjects('payment_intent')).toEqual([]);
    expect((await getAutopay(unit)).enrollment).toBeNull();
  });
});
