import { endpoints } from '@hoa/contract';
import {
  createExpiredFinalNotice,
  createOverdueRepair,
  createReferral,
  placeHold,
  runDaysAgo,
  startPaymentPlan,
} from '../../../dev/collection-factories';
import { createUnit } from '../../support';

async function createOverdueUnit(community, label) {
  const unit = await createUnit(community, { label });
  await createOverdueRepair(unit, 120);
  return unit;
}

/** Creates four units: two that can be referred, one that is referred and on hold, and one whose plan can be ended. */
export async function createCollectionRecords(community) {
  const debtorUnit = await createOverdueUnit(community, '8A');
  const finalNotice = await createExpiredFinalNotice(debtorUnit);
  const heldUnit = await createOverdueUnit(community, '8B');
  await createExpiredFinalNotice(heldUnit);
  const referral = await createReferral(heldUnit);
  await placeHold(heldUnit);
  const planUnit = await createOverdueUnit(community, '8C');
  const latePlan = await runDaysAgo(planUnit, 30, () => startPaymentPlan(planUnit));
  const referableUnit = await createOverdueUnit(community, '8D');
  await createExpiredFinalNotice(referableUnit);
  return {
    referableUnitId: referableUnit.id,
    referableOwnershipId: referableUnit.ownershipId,
    debtorUnitId: debtorUnit.id,
    debtorOwnershipId: debtorUnit.ownershipId,
    stepId: finalNotice.id,
    heldUnitId: heldUnit.id,
    heldOwnershipId: heldUnit.ownershipId,
    referralId: referral.id,
    latePlanId: latePlan.id,
  };
}

/** The plan is canceled, so that it changes nothing else about the ledger of `unit`. */
export async function createCanceledPlan(unit) {
  const { id: planId } = await startPaymentPlan(unit);
  await unit.community.board.call(endpoints.cancelPaymentPlan, { planId, reason: 'Wrong dates' });
  return { planId };
}
