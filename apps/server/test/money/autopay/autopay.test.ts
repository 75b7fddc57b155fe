import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { TEST_NUMBERS } from '../../../dev/fakes/test-payment-methods';
import { enrollInAutopay, submitAutopaySetup } from '../../../dev/payment-factories';
import { createCharge, createResident, getBalanceCents, recordCheck, runJob } from '../../support';
import {
  APRIL_DUE_TIME,
  createEnrolledUnit,
  createOwingUnit,
  listEmails,
  listEntries,
  listRecipients,
  OWNER_EMAIL,
  runAprilJobs,
} from '../payments/support';

describe('enrolling', () => {
  test('stores the method and the dated consent', async () => {
    const { unit, resident } = await createOwingUnit({ now: '2027-03-10T17:00:00Z' });

    const { enrollment } = await enrollInAutopay(unit, resident);

    expect(enrollment).toMatchObject({
      paymentDetail: 'Visa 4242',
      consentedAt: '2027-03-10T17:00:00.000Z',
      consentText: expect.stringContaining('$200.00 a month, due on the 1st'),
    });
  });

  test('refuses a declined card', async () => {
    const { unit, resident } = await createOwingUnit();
    const setupRef = await submitAutopaySetup(unit, resident, TEST_NUMBERS.declinedCard);

    const response = await resident.send(endpoints.enableAutopay, { unitId: unit.id, setupRef });

    expect(response).toMatchObject({ statusCode: 409, body: { message: 'Your card was declined.' } });
  });

  test("refuses a co-owner's setup", async () => {
    const { unit, resident } = await createOwingUnit();
    const setupRef = await submitAutopaySetup(unit, await createResident(unit, { name: 'Marco Reyes' }));

    expect(await resident.send(endpoints.enableAutopay, { unitId: unit.id, setupRef })).toMatchObject({
      statusCode: 404,
    });
  });

  test("refuses the board on a neighbor's unit", async () => {
    const { unit, board } = await createOwingUnit();

    expect(await board.send(endpoints.createAutopaySetup, { unitId: unit.id })).toMatchObject({
      statusCode: 403,
    });
  });

  test('sends one confirmation for a repeated request', async () => {
    const { server, unit, resident } = await createOwingUnit();
    const request = { unitId: unit.id, setupRef: await submitAutopaySetup(unit, resident) };

    await Promise.all([
      resident.call(endpoints.enableAutopay, request),
      resident.call(endpoints.enableAutopay, request),
    ]);

    expect(await listRecipients(server, 'Autopay is on')).toEqual([OWNER_EMAIL]);
  });

  test('refuses a delayed repeat after autopay was turned off', async () => {
    const { unit, resident } = await createOwingUnit();
    const request = { unitId: unit.id, setupRef: await submitAutopaySetup(unit, resident) };
    await resident.call(endpoints.enableAutopay, request);
    await resident.call(endpoints.disableAutopay, { unitId: unit.id });

    expect(await resident.send(endpoints.enableAutopay, request)).toMatchObject({ statusCode: 409 });
  });
});

describe('the job', () => {
  test('pays new dues but neither arrears nor a fine', async () => {
    const { server, unit } = await createEnrolledUnit();
    await createCharge(unit, { type: 'fine', amountCents: 5000, dueDate: '2027-03-20' });

    await runAprilJobs(server);

    expect(await listEntries(unit, 'charge')).toMatchObject([
      { title: 'April dues', outstandingCents: 0 },
      { title: 'Fine', outstandingCents: 5000 },
      { title: 'March dues', outstandingCents: 20000 },
    ]);
  });

  test("waits for the due date in the community's time zone", async () => {
    const { server, unit } = await createEnrolledUnit();
    await createCharge(unit, { dueDate: '2027-04-01' });

    await runJob(server, 'autopay', '2027-04-01T03:59:00Z');

    expect(await listEntries(unit, 'payment')).toEqual([]);
  });

  test('takes the dues less any credit', async () => {
    const { server, unit } = await createEnrolledUnit();
    await recordCheck(unit, { amountCents: 25000, receivedOn: '2027-03-10' });

    await runAprilJobs(server);

    expect(await listEntries(unit, 'payment')).toMatchObject([
      { amountCents: 15000 },
      { paymentMethod: 'check' },
    ]);
  });

  test('follows a change in the dues amount', async () => {
    const { server, unit, board } = await createEnrolledUnit();
    await board.call(endpoints.updateUnit, { unitId: unit.id, label: '4B', duesCents: 21500 });

    await runAprilJobs(server);

    expect(await listEntries(unit, 'payment')).toMatchObject([{ amountCents: 21500 }]);
  });

  test('waits for an owner who is in the payment sheet', async () => {
    const { server, unit, resident } = await createEnrolledUnit();
    await runJob(server, 'dues', APRIL_DUE_TIME);
    await resident.call(endpoints.createPayment, { unitId: unit.id, chargeIds: [] });

    await runJob(server, 'autopay');

    expect(await listEntries(unit, 'payment')).toEqual([]);
  });

  test('debits a bank account once while the debit is processing', async () => {
    const { server, unit } = await createEnrolledUnit(TEST_NUMBERS.approvedBank);
    await runAprilJobs(server);
    await runJob(server, 'autopay', '2027-04-02T12:00:00Z');

    await runJob(server, 'payment-reconciliation', '2027-04-08T12:00:00Z');

    expect(await listEntries(unit, 'payment')).toMatchObject([{ paymentMethod: 'bank' }]);
  });

  test('tells the owner of a decline once and leaves the dues open', async () => {
    const { server, unit } = await createEnrolledUnit(TEST_NUMBERS.unchargeableCard);

    await runAprilJobs(server);
    await runJob(server, 'autopay', '2027-04-02T12:00:00Z');

    const recipients = await listRecipients(server, 'Autopay failed');
    expect(recipients.filter((address) => address === OWNER_EMAIL)).toHaveLength(1);
    expect(await getBalanceCents(unit)).toBe(40000);
  });

  test('uses a method that was changed on the due date', async () => {
    const { server, unit, resident } = await createEnrolledUnit(TEST_NUMBERS.unchargeableCard);
    await runJob(server, 'dues', APRIL_DUE_TIME);
    await enrollInAutopay(unit, resident, TEST_NUMBERS.approvedCard);

    await runJob(server, 'autopay');

    expect(await listEntries(unit, 'payment')).toMatchObject([{ paymentDetail: 'Visa 4242' }]);
  });

  test('takes nothing after autopay is turned off', async () => {
    const { server, unit, resident } = await createEnrolledUnit();
    await resident.call(endpoints.disableAutopay, { unitId: unit.id });

    await runAprilJobs(server);

    expect(await listEntries(unit, 'payment')).toEqual([]);
  });

  test('takes nothing from a payer who is no longer linked to the unit', async () => {
    const { server, unit } = await createEnrolledUnit();
    await server.context.database.updateTable('residents').set({ membershipId: null }).execute();

    await runAprilJobs(server);

    expect(await listEntries(unit, 'payment')).toEqual([]);
  });
});

test('counts a remainder under the minimum payment as not covered by autopay', async () => {
  const { server, unit, resident } = await createEnrolledUnit();
  await recordCheck(unit, { amountCents: 39950, receivedOn: '2027-03-10' });

  await runAprilJobs(server);

  expect(await resident.call(endpoints.getAutopay, { unitId: unit.id })).toMatchObject({ excludedCents: 50 });
});

test('e-mails the payer once when the dues amount changes', async () => {
  const { server, unit, board } = await createEnrolledUnit();

  await board.call(endpoints.updateUnit, { unitId: unit.id, label: '4B', duesCents: 21500 });
  await board.call(endpoints.updateUnit, { unitId: unit.id, label: '4C', duesCents: 21500 });

  expect(await listEmails(server, 'dues are changing')).toMatchObject([
    { to: OWNER_EMAIL, text: expect.stringContaining('$215.00 a month') },
  ]);
});
