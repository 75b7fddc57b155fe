import { endpoints } from '@hoa/contract';
import { createSpecialAssessment, createUnit } from '../../support';
import { createOwnedUnit } from '../bills/support';
import { listCharges, setAllDues } from '../ledger/support';

/** On March 10, Dana Reyes's Unit 4B has a share of 60% and Unit 7A of 40%. Neither has dues. */
export async function createCondominium() {
  const fixture = await createOwnedUnit();
  const { community, board, unit } = fixture;
  const otherUnit = await createUnit(community, { label: '7A', assessmentShare: '40' });
  await board.call(endpoints.updateUnit, { unitId: unit.id, assessmentShare: '60' });
  await setAllDues(community, 0);
  return { ...fixture, otherUnit };
}

/** By default, each unit owes $500 on April 1, June 1 and August 1. The first of these is posted. */
export async function createAssessedCondominium(fields) {
  const fixture = await createCondominium();
  const { id: specialAssessmentId } = await createSpecialAssessment(fixture.community, fields);
  return { ...fixture, specialAssessmentId };
}

/** Returns the amounts of the installments on the unit's ledger that are not void. */
export async function listPostedCents(unit) {
  const charges = await listCharges(unit, 'special_assessment');
  return charges.filter(({ status }) => status !== 'void').map(({ amountCents }) => amountCents);
}

export function getAssessment({ board, specialAssessmentId }) {
  return board.call(endpoints.getSpecialAssessment, { specialAssessmentId });
}

export function cancelAssessment({ board, specialAssessmentId }, fields) {
  return board.send(endpoints.cancelSpecialAssessment, {
    specialAssessmentId,
    reason: 'Insurance paid',
    ...fields,
  });
}
