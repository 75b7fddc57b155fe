import { addCalendarDays, endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { TEST_NUMBERS } from '../../../dev/fakes/test-payment-methods';
import { payOnline } from '../../../dev/payment-factories';
import {
  createCharge,
  createDuesChange,
  createResident,
  createSpecialAssessment,
  getBalanceCents,
  recordCheck,
  runJob,
  sellUnit,
} from '../../support';
import {
  buildBillingSettings,
  createUnitFixture,
  getNoonInstant,
  setAllDues,
  setDate,
} from '../ledger/support';

const TODAY = '2027-03-25';
const JOB_NAMES = ['dues', 'payment-reconciliation', 'late-fees', 'bills'];

/** Unit 4B has dues of $200 on the 1st, with a fee of $25 on the 17th. Its next dues are those of April. */
async function createFixture(communityFields) {
  const fixture = await createUnitFixture(communityFields);
  setDate(fixture.server, TODAY);
  return fixture;
}

async function getPayoffCents({ board, unit }, closingDate) {
  return (await board.call(endpoints.createResaleStatement, { unitId: unit.id, closingDate })).payoffCents;
}

async function runJobsThrough(server, lastDate) {
  for (let date = TODAY; date <= lastDate; date = addCalendarDays(date, 1)) {
    for (const jobName of JOB_NAMES) {
      await runJob(server, jobName, getNoonInstant(date));
    }
  }
}

/** Issues a statement, lets each day until `closingDate` pass, and expects both to give `expectedCents`. */
async function expectPayoffAndLedger(fixture, closingDate, expectedCents) {
  const payoffCents = await getPayoffCents(fixture, closingDate);
  await runJobsThrough(fixture.server, closingDate);

  expect([payoffCents, await getBalanceCents(fixture.unit)]).toEqual([expectedCents, expectedCents]);
}

test.each([
  ['before the due date', '2027-03-31', 0],
  ['on the due date', '2027-04-01', 20000],
  ['on the last day of grace', '2027-04-16', 20000],
  ['on the day of the late fee', '2027-04-17', 22500],
  ['90 days ahead', '2027-06-23', 67500],
])('the payoff %s is what the ledger will show', async (_description, closingDate, expectedCents) => {
  await expectPayoffAndLedger(await createFixture(), closingDate, expectedCents);
});

test('includes the late fee of dues that are already posted', async () => {
  const fixture = await createFixture();
  await createCharge(fixture.unit, { dueDate: TODAY });

  await expectPayoffAndLedger(fixture, '2027-04-10', 42500);
});

test('adds no late fee for dues that a credit will pay', async () => {
  const fixture = await createFixture();
  await recordCheck(fixture.unit, { amountCents: 30000, receivedOn: TODAY });

  await expectPayoffAndLedger(fixture, '2027-05-17', 12500);
});

test("limits a late fee by the state's share of the unpaid dues", async () => {
  const fixture = await createFixture({ stateCode: 'CA', associationType: 'hoa', lateFeeCents: 2000 });
  await recordCheck(fixture.unit, { amountCents: 5000, receivedOn: TODAY });

  await expectPayoffAndLedger(fixture, '2027-04-17', 16500);
});

test('follows a scheduled change of dues', async () => {
  const fixture = await createFixture();
  await createDuesChange(fixture.community, { duesCents: 22000, effectiveDate: '2027-05-01' });

  await expectPayoffAndLedger(fixture, '2027-05-01', 44500);
});

test('keeps the amount that a bill has fixed', async () => {
  const fixture = await createFixture();
  await runJob(fixture.server, 'bills');
  await setAllDues(fixture.community, 30000);

  await expectPayoffAndLedger(fixture, '2027-05-01', 52500);
});

test('follows quarterly billing', async () => {
  const fixture = await createFixture();
  await fixture.board.call(endpoints.updateBillingSettings, buildBillingSettings({ billingPeriodMonths: 3 }));
  await setAllDues(fixture.community, 60000);

  await expectPayoffAndLedger(fixture, '2027-05-01', 62500);
});

test('includes an installment that falls due by closing', async () => {
  const fixture = await createFixture();
  await createSpecialAssessment(fixture.community, {
    totalCents: 100000,
    dueDates: ['2027-04-30', '2027-09-01'],
  });

  await expectPayoffAndLedger(fixture, '2027-04-30', 72500);
});

test('does not count a bank payment that has not cleared', async () => {
  const fixture = await createFixture();
  await createCharge(fixture.unit, { dueDate: TODAY });
  await payOnline(fixture.unit, await createResident(fixture.unit), { testNumber: TEST_NUMBERS.failingBank });

  await expectPayoffAndLedger(fixture, '2027-04-10', 42500);
});

test("leaves out the installments that the sale moves to the buyer, and keeps the seller's other charges", async () => {
  const fixture = await createFixture();
  const { server, community, unit } = fixture;
  await createSpecialAssessment(community, { totalCents: 100000, dueDates: ['2027-04-15', '2027-04-30'] });
  await createCharge(unit, { type: 'other', amountCents: 4000, dueDate: '2027-04-20' });

  const payoffCents = await getPayoffCents(fixture, '2027-04-05');
  await runJobsThrough(server, '2027-04-05');

  const { sellerBalanceCents } = await sellUnit(unit, '2027-04-05');
  expect([payoffCents, sellerBalanceCents]).toEqual([24000, 24000]);
});
