import { allowCallers, BOARD } from './audiences';

const UNIT = { label: '9Z', duesCents: 21000, streetAddress: '9 Maple Court', assessmentShare: '8.33' };
const RESIDENT = { name: 'Noor Aziz', email: 'noor@example.com', phone: '555-0100', mailingAddress: 'Box 7' };

function buildRosterFields({ today }) {
  const file = new File(['Unit,Owner,Dues,Balance\n8A,Noor Aziz,200,50\n'], 'roster.csv');
  return { columnFields: 'label,owner_name,dues,balance', asOfDate: today, file };
}

function buildSaleFields({ ownershipId, today, tenantId, requestId, violationId }) {
  return {
    sellerOwnershipId: ownershipId,
    closingDate: today,
    tenantIds: [tenantId],
    requestIds: [requestId],
    violationIds: [violationId],
  };
}

export const unitExpectations = {
  listUnits: allowCallers(BOARD, () => ({ search: '', filter: 'all', sort: 'overdue' })),
  getUnit: allowCallers(BOARD),
  createUnit: allowCallers(BOARD, () => UNIT),
  createUnits: allowCallers(BOARD, () => ({ units: [{ label: '9Y', duesCents: 0 }, UNIT] })),
  updateUnit: allowCallers(BOARD, () => UNIT),
  previewUnitRemoval: allowCallers(BOARD),
  removeUnit: allowCallers(BOARD, ({ vacantUnitId }) => ({ unitId: vacantUnitId, reason: 'Entered twice' })),
  previewUnitRestoration: allowCallers(BOARD, ({ archivedUnitId }) => ({ unitId: archivedUnitId })),
  restoreUnit: allowCallers(BOARD, ({ archivedUnitId }) => ({
    unitId: archivedUnitId,
    shouldBillMissedDues: true,
  })),

  getShares: allowCallers(BOARD),
  updateShares: allowCallers(BOARD, ({ unitId }) => ({ units: [{ unitId, assessmentShare: '8.33' }] })),

  listUnitNotes: allowCallers(BOARD),
  createUnitNote: allowCallers(BOARD, () => ({ text: 'Spare key is with 5A.' })),
  getUnitNote: allowCallers(BOARD),
  updateUnitNote: allowCallers(BOARD, () => ({ text: 'Spare key is with 5A.' })),
  deleteUnitNote: allowCallers(BOARD),

  createResident: allowCallers(BOARD, () => ({ ...RESIDENT, residentType: 'owner' })),
  updateResident: allowCallers(BOARD, () => ({ ...RESIDENT, residentType: 'owner' })),
  deleteResident: allowCallers(BOARD, ({ inviteeId }) => ({ residentId: inviteeId })),

  previewUnitTransfer: allowCallers(BOARD, ({ today }) => ({ closingDate: today })),
  previewSale: allowCallers(BOARD, buildSaleFields),
  transferUnit: allowCallers(BOARD, (records) => ({
    ...buildSaleFields(records),
    buyer: RESIDENT,
    sellerMailingAddress: 'Box 8',
  })),
  previewSaleUndo: allowCallers(BOARD),
  undoSale: allowCallers(BOARD, () => ({ reason: 'Wrong unit' })),

  previewRosterImport: allowCallers(BOARD, buildRosterFields),
  importRoster: allowCallers(BOARD, (records) => ({
    ...buildRosterFields(records),
    unbilledDuesAction: 'post',
  })),
};
