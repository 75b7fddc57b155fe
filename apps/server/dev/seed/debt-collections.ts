import { addCalendarDays, addCalendarMonths, endpoints, getMonthStart } from '@hoa/contract';
import { mailCollectionLetter, startPaymentPlan } from '../collection-factories';
import type { Demo } from './demo';

const LETTER_UNIT_LABEL = '12C';
const PLAN_UNIT_LABEL = '7A';

/** The letter's 30 days have run out, so the final notice is due. */
async function seedPastDueLetter(demo: Demo): Promise<void> {
  const unit = demo.getUnit(LETTER_UNIT_LABEL);
  const issuedOn = addCalendarDays(addCalendarMonths(getMonthStart(demo.today), -2), 19);
  demo.setClock(issuedOn);
  const { id: letterId } = await mailCollectionLetter(unit, 'past_due_letter');

  demo.setClock(addCalendarDays(issuedOn, 6));
  await demo.getOwner(LETTER_UNIT_LABEL).call(endpoints.markLetterRead, { letterId });
  await demo.community.board.call(endpoints.createUnitNote, {
    unitId: unit.id,
    ownershipId: unit.ownershipId,
    text: 'Priya called. She is between jobs and will think about a payment plan.',
  });
}

async function seedPaymentPlan(demo: Demo): Promise<void> {
  demo.setClockDaysAgo(1);
  const { letterId } = await startPaymentPlan(demo.getUnit(PLAN_UNIT_LABEL), {
    installmentCount: 3,
    firstDueDate: addCalendarMonths(getMonthStart(demo.today), 1),
  });
  await demo.getOwner(PLAN_UNIT_LABEL).call(endpoints.markLetterRead, { letterId });
}

export async function seedDebtCollections(demo: Demo): Promise<void> {
  await seedPastDueLetter(demo);
  await seedPaymentPlan(demo);
}
