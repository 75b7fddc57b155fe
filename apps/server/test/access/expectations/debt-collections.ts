import { allowCallers, BOARD, OWNER_AND_BOARD } from './audiences';

function buildDebtorFields({ debtorUnitId, debtorOwnershipId }) {
  return { unitId: debtorUnitId, ownershipId: debtorOwnershipId };
}

function buildLetterFields(records) {
  return { ...buildDebtorFields(records), kind: 'final_notice' };
}

function buildPlanFields(records) {
  return { ...buildDebtorFields(records), installmentCount: 6, firstDueDate: records.today };
}

export const debtCollectionExpectations = {
  listDebtCollections: allowCallers(BOARD),
  getDebtCollection: allowCallers(OWNER_AND_BOARD, ({ ownershipId }) => ({ ownershipId })),
  getCollectionLetterPreview: allowCallers(BOARD, buildLetterFields),
  downloadCollectionLetterPreview: allowCallers(BOARD, buildLetterFields),
  issueCollectionLetter: allowCallers(BOARD, buildLetterFields),
  createReferral: allowCallers(BOARD, (records) => ({
    unitId: records.referableUnitId,
    ownershipId: records.referableOwnershipId,
    voteDate: records.today,
    attorneyName: 'Alder & Finch LLP',
  })),
  downloadReferral: allowCallers(BOARD),
  withdrawCollectionStep: allowCallers(BOARD, () => ({ reason: 'Wrong unit' })),
  setCollectionHold: allowCallers(BOARD, (records) => ({
    ...buildDebtorFields(records),
    reason: 'bankruptcy',
    startDate: records.today,
  })),
  liftCollectionHold: allowCallers(BOARD, ({ heldUnitId, heldOwnershipId }) => ({
    unitId: heldUnitId,
    ownershipId: heldOwnershipId,
    isMistake: false,
  })),

  getPaymentPlanPreview: allowCallers(BOARD, buildPlanFields),
  downloadPaymentPlanPreview: allowCallers(BOARD, buildPlanFields),
  createPaymentPlan: allowCallers(BOARD, buildPlanFields),
  getPaymentPlan: allowCallers(OWNER_AND_BOARD),
  endPaymentPlan: allowCallers(BOARD, ({ latePlanId }) => ({ planId: latePlanId })),
  cancelPaymentPlan: allowCallers(BOARD, ({ latePlanId }) => ({ planId: latePlanId, reason: 'Wrong dates' })),
  resumePaymentPlan: allowCallers(BOARD),
};
