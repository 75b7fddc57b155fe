import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { payOnline } from '../../../dev/payment-factories';
import { createCharge, createResident, getBalanceCents, recordCheck } from '../../support';
import { createUnitFixture, getEntry, listCharges, runBillingJobs, setDate } from './support';

/** Posts a $1,500 assessment on April 22, and moves the clock to April 28. */
async function createAssessment(dueDate = '2027-10-01') {
  const fixture = await createUnitFixture({ today: '2027-04-22' });
  const assessment = await createCharge(fixture.unit, {
    type: 'special_assessment',
    amountCents: 150000,
    dueDate,
  });
  setDate(fixture.server, '2027-04-28');
  return { ...fixture, assessment };
}

test('keeps an early check for the next dues, which get no fee', async () => {
  const { server, unit } = await createAssessment();
  await recordCheck(unit, { amountCents: 20000, receivedOn: '2027-04-28' });

  await runBillingJobs(server, '2027-05-01');
  await runBillingJobs(server, '2027-05-17');

  expect(await listCharges(unit, 'dues')).toMatchObject([{ title: 'May dues', status: 'paid' }]);
  expect(await getBalanceCents(unit)).toBe(150000);
});

test('pays a charge that is not due when the payer selects it', async () => {
  const { unit, assessment } = await createAssessment();

  await recordCheck(unit, { amountCents: 150000, receivedOn: '2027-04-28', chargeIds: [assessment.id] });

  expect(await getEntry(unit, assessment)).toMatchObject({ status: 'paid' });
});

test('pays a charge that is not due with an online payment of every open charge', async () => {
  const { unit, assessment } = await createAssessment();

  await payOnline(unit, await createResident(unit), { chargeIds: [] });

  expect(await getEntry(unit, assessment)).toMatchObject({ status: 'paid' });
});

test.each([
  ['2027-04-29', 150000],
  ['2027-04-30', 100000],
])(
  'with 50000 cents of credit, a charge due April 30 has on %s %i cents left',
  async (date, expectedCents) => {
    const { server, unit, assessment } = await createAssessment('2027-04-30');
    await recordCheck(unit, { amountCents: 50000, receivedOn: '2027-04-28' });

    await runBillingJobs(server, date);

    expect(await getEntry(unit, assessment)).toMatchObject({ outstandingCents: expectedCents });
  },
);

test('pays dues from credit before a charge that falls due on the same day', async () => {
  const { server, unit, assessment } = await createAssessment('2027-05-01');
  await recordCheck(unit, { amountCents: 50000, receivedOn: '2027-04-28' });

  await runBillingJobs(server, '2027-05-01');

  expect(await getEntry(unit, assessment)).toMatchObject({ outstandingCents: 120000 });
});

test('counts a unit as paid up when its credit equals a charge that is not due', async () => {
  const { board, unit } = await createAssessment();
  await recordCheck(unit, { amountCents: 150000, receivedOn: '2027-04-28' });

  const { summary } = await board.call(endpoints.listUnits);

  expect(summary.counts).toMatchObject({ paid_up: 1, credit: 0 });
});

test('proposes a check for the dues, not for the assessment', async () => {
  const { board, unit } = await createAssessment();

  const proposal = await board.call(endpoints.getOfflinePaymentProposal, { unitId: unit.id });

  expect(proposal.amountCents).toBe(20000);
});
