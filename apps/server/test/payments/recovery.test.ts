import { getUnixTime } from 'date-fns/getUnixTime';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { TEST_NUMBERS } from '../../dev/fakes/test-payment-methods';
import { payOnline } from '../../dev/payment-factories';
import { recordCheck, runJob } from '../support';
import {
  APRIL_DUE_TIME,
  createDueStripeAutopay,
  createEnrolledUnit,
  listEntries,
  runAprilJobs,
} from './support';

const RESTORE_TIME = '2027-04-03T12:00:00Z';

/** Leaves the database as a backup from before the first payment would. The processor keeps its records. */
async function deletePayments(database) {
  await sql`truncate allocations, refund_requests, payment_attempts`.execute(database);
  await sql`delete from ledger_entries where kind = 'payment'`.execute(database);
  await sql`update ledger_entries set outstanding_cents = amount_cents`.execute(database);
}

describe('autopay on a restored database', () => {
  test('records its earlier payment on the day that it was made', async () => {
    const { server, database, unit } = await createEnrolledUnit();
    await runAprilJobs(server);
    const [{ paymentRef }] = await listEntries(unit, 'payment');
    await deletePayments(database);

    await runJob(server, 'autopay', RESTORE_TIME);

    expect(await listEntries(unit, 'payment')).toMatchObject([
      { paymentRef, postedOn: '2027-04-01', memo: 'Autopay' },
    ]);
  });

  test('waits for its earlier bank debit', async () => {
    const { server, database, unit } = await createEnrolledUnit(TEST_NUMBERS.approvedBank);
    await runAprilJobs(server);
    await deletePayments(database);

    await runJob(server, 'autopay', RESTORE_TIME);

    await runJob(server, 'payment-reconciliation', '2027-04-10T12:00:00Z');
    expect(await listEntries(unit, 'payment')).toMatchObject([{ postedOn: '2027-04-01' }]);
  });

  test("takes only what the owner's own payment left", async () => {
    const { server, database, unit, resident } = await createEnrolledUnit();
    await runJob(server, 'dues', APRIL_DUE_TIME);
    await payOnline(unit, resident, { amountCents: 15000 });
    await deletePayments(database);

    await runJob(server, 'autopay', RESTORE_TIME);
    await runJob(server, 'autopay');

    expect(await listEntries(unit, 'payment')).toMatchObject([{ amountCents: 5000 }, { amountCents: 15000 }]);
  });

  test('does not repeat a payment that the board has entered again by hand', async () => {
    const { server, database, unit, resident } = await createEnrolledUnit();
    await runJob(server, 'dues', APRIL_DUE_TIME);
    await payOnline(unit, resident, { amountCents: 15000 });
    await deletePayments(database);
    await recordCheck(unit, { paymentMethod: 'other', amountCents: 15000, receivedOn: '2027-04-01' });

    await runJob(server, 'autopay', RESTORE_TIME);

    expect(await listEntries(unit, 'payment')).toMatchObject([
      { memo: 'Autopay' },
      { paymentMethod: 'other' },
    ]);
  });

  test('ignores a payment that was made before the dues were posted', async () => {
    const { server, database, unit, resident } = await createEnrolledUnit();
    await payOnline(unit, resident);
    await deletePayments(database);

    await runAprilJobs(server);

    expect(await listEntries(unit, 'payment')).toMatchObject([{ postedOn: '2027-04-01' }]);
  });

  test('makes no second charge at Stripe', async () => {
    const { server, database, stripe } = await createDueStripeAutopay();
    await runJob(server, 'autopay');
    stripe.listCapturedPayments()[0].created = getUnixTime(APRIL_DUE_TIME);
    await deletePayments(database);

    await runJob(server, 'autopay', RESTORE_TIME);
    await runJob(server, 'autopay');

    expect(stripe.listCapturedPayments()).toHaveLength(1);
  });
});
