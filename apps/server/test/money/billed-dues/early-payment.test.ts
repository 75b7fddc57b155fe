import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { TEST_NUMBERS } from '../../../dev/fakes/test-payment-methods';
import { enrollInAutopay, payOnline, submitPayment } from '../../../dev/payment-factories';
import { createCharge, getBalanceCents, recordCheck, runJob, sellUnit } from '../../support';
import { BILL_DATE, createBilledUnit, createOwnedUnit, listDuesAmounts, runBillJob } from '../bills/support';
import { listCharges, runBillingJobs, voidEntry, voidLatestBulkCharge } from '../ledger/support';
import { getPageText, getPayPath, payByLink, startLinkPayment } from '../pay-links/support';
import { listDebits, runMoneyJobs } from '../payments/support';

function getCheckout(resident, unit) {
  return resident.call(endpoints.getCheckout, { unitId: unit.id });
}

test('dues cannot be paid before their bill is out', async () => {
  const { unit, resident } = await createOwnedUnit();

  const { body } = await resident.send(endpoints.createPayment, { unitId: unit.id, chargeIds: [] });

  expect(body.code).toBe('charges_changed');
});

test.each([
  ['by link', ({ unit }) => payByLink(unit)],
  ['in the app', ({ unit, resident }) => payOnline(unit, resident)],
])('paying a bill %s posts its dues early', async (_, payBill) => {
  const fixture = await createBilledUnit();

  await payBill(fixture);

  expect(await listCharges(fixture.unit, 'dues')).toMatchObject([
    { title: 'April dues', dueDate: '2027-04-01', status: 'paid' },
  ]);
});

test('neither the dues job nor autopay takes dues that were paid early', async () => {
  const { server, unit, resident } = await createBilledUnit();
  await enrollInAutopay(unit, resident);
  await payByLink(unit);

  await runMoneyJobs(server, '2027-04-01');

  expect(await getBalanceCents(unit)).toBe(0);
  expect(await listDebits(unit)).toEqual([]);
});

test('autopay takes the rest of a partly paid bill, and no earlier than announced', async () => {
  const { server, unit, resident } = await createBilledUnit();
  await enrollInAutopay(unit, resident);
  await payByLink(unit, { amount: '50' });

  await runMoneyJobs(server, '2027-03-23', '2027-04-01');

  expect(await listDebits(unit)).toEqual([{ date: '2027-04-01', amountCents: 15000 }]);
});

test('an abandoned payment posts nothing', async () => {
  const { server, unit } = await createBilledUnit();
  await startLinkPayment(unit);

  await runJob(server, 'payment-reconciliation', '2027-03-23T17:00:00Z');

  expect(await listDuesAmounts(unit)).toEqual([]);
});

test('paying only an earlier charge posts nothing', async () => {
  const { unit } = await createBilledUnit();
  await createCharge(unit, { type: 'fine', amountCents: 5000 });

  await payByLink(unit, { amount: '50' });

  expect(await listDuesAmounts(unit)).toEqual([]);
});

test('a bank payment that is processing posts the dues once', async () => {
  const { server, unit } = await createBilledUnit();
  await payByLink(unit, { testNumber: TEST_NUMBERS.approvedBank });

  await runMoneyJobs(server, '2027-04-01');

  expect(await listCharges(unit, 'dues')).toMatchObject([{ status: 'paid' }]);
});

test('credit lowers what is paid', async () => {
  const { unit } = await createBilledUnit();
  await recordCheck(unit, { amountCents: 5000, receivedOn: BILL_DATE });

  await payByLink(unit);

  expect(await getBalanceCents(unit)).toBe(0);
});

test('selected dues are paid before an older fine, even if the job posts them during the payment', async () => {
  const { server, unit, resident } = await createBilledUnit();
  await createCharge(unit, { type: 'fine', amountCents: 5000 });
  const { billedDues } = await getCheckout(resident, unit);
  await submitPayment(unit, resident, { chargeIds: [billedDues.id] });

  await runMoneyJobs(server, '2027-04-01');

  expect(await listCharges(unit, 'dues')).toMatchObject([{ id: billedDues.id, status: 'paid' }]);
});

test('a payment and the dues job at once post the dues once', async () => {
  const { server, unit, resident } = await createBilledUnit();
  const paymentRef = await submitPayment(unit, resident);

  await Promise.all([
    runJob(server, 'dues', '2027-04-01T17:00:00Z'),
    resident.call(endpoints.confirmPayment, { paymentRef }),
  ]);

  expect(await listCharges(unit, 'dues')).toMatchObject([{ status: 'paid' }]);
});

test("voiding the period's run also voids dues that were paid early", async () => {
  const { server, community, unit } = await createBilledUnit();
  await payByLink(unit);
  await runBillingJobs(server, '2027-04-01');

  await voidLatestBulkCharge(community);

  expect(await getBalanceCents(unit)).toBe(-20000);
});

test('dues that were paid early and then voided post again on their due date', async () => {
  const { server, unit } = await createBilledUnit();
  await payByLink(unit);
  await voidEntry(unit, (await listCharges(unit, 'dues'))[0]);

  await runBillJob(server);
  await runBillingJobs(server, '2027-04-01');

  expect(await listDuesAmounts(unit)).toEqual([['April dues', 20000]]);
});

test('a seller is not asked for the bill that falls due after the sale', async () => {
  const { server, unit } = await createBilledUnit();

  await sellUnit(unit, BILL_DATE);

  const page = await server.app.inject(await getPayPath(unit, { ownershipId: unit.ownershipId }));
  expect(getPageText(page)).toContain("You're all paid up.");
});
