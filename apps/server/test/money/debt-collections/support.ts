import { endpoints, getDebtCollectionStage } from '@hoa/contract';
import { createCharge, createResident } from '../../support';
import { createUnitFixture, listCharges, runBillingJobs, setDate } from '../ledger/support';

/** On March 20, Dana Reyes owes $450.00 for Unit 4B: the dues of February and March, each with its late fee. */
export async function createDebtor() {
  const fixture = await createUnitFixture({ today: '2027-02-17', founder: { email: 'grace@example.com' } });
  const resident = await createResident(fixture.unit, { email: 'dana@example.com' });
  const februaryDues = await createCharge(fixture.unit, { dueDate: '2027-02-01' });
  for (const date of ['2027-02-17', '2027-03-01', '2027-03-17']) {
    await runBillingJobs(fixture.server, date);
  }
  setDate(fixture.server, '2027-03-20');
  await fixture.server.context.jobQueue.deleteAllJobs();
  return { ...fixture, resident, februaryDues };
}

function getCollection(unit, fields) {
  return unit.community.board.call(endpoints.getDebtCollection, { unitId: unit.id, ...fields });
}

export async function getStage(unit, fields) {
  return getDebtCollectionStage(await getCollection(unit, fields));
}

export function getPlan(unit, { id }) {
  return unit.community.board.call(endpoints.getPaymentPlan, { planId: id });
}

export function liftHold(unit, fields) {
  return unit.community.board.call(endpoints.liftCollectionHold, { unitId: unit.id, ...fields });
}

/** Returns the month of each late fee that is not void. */
export async function listFeeMonths(unit) {
  const fees = await listCharges(unit, 'late_fee');
  return fees.filter(({ status }) => status !== 'void').map(({ memo }) => memo.split(' ')[1]);
}

export async function listKindsToMail(board) {
  return (await board.call(endpoints.listLettersToMail)).letters.map(({ kind }) => kind);
}
