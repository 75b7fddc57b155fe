import { allow, BOARD } from './audiences';

const UNIT = { label: '9Z', duesCents: 21000, streetAddress: '9 Maple Court' };
const RESIDENT = { name: 'Noor Aziz', email: 'noor@example.com', phone: '555-0100', mailingAddress: 'Box 7' };

function buildRosterFields({ today }) {
  const file = new File(['Unit,Owner,Dues,Balance\n8A,Noor Aziz,200,50\n'], 'roster.csv');
  return { columnFields: 'label,owner_name,dues,balance', asOfDate: today, file };
}

export const unitExpectations = {
  listUnits: allow(BOARD, () => ({ search: '', filter: 'all', sort: 'overdue' })),
  getUnit: allow(BOARD),
  createUnit: allow(BOARD, () => UNIT),
  createUnits: allow(BOARD, () => ({ units: [{ label: '9Y', duesCents: 0 }, UNIT] })),
  updateUnit: allow(BOARD, () => UNIT),
  linkMyUnit: allow(BOARD),

  createResident: allow(BOARD, () => RESIDENT),
  updateResident: allow(BOARD, () => RESIDENT),
  deleteResident: allow(BOARD, ({ inviteeId }) => ({ residentId: inviteeId })),

  previewUnitTransfer: allow(BOARD, ({ today }) => ({ closingDate: today })),
  transferUnit: allow(BOARD, ({ ownershipId, today }) => ({
    sellerOwnershipId: ownershipId,
    closingDate: today,
    buyer: RESIDENT,
    sellerMailingAddress: 'Box 8',
  })),

  previewRosterImport: allow(BOARD, buildRosterFields),
  importRoster: allow(BOARD, (records) => ({ ...buildRosterFields(records), unbilledDuesAction: 'post' })),
};
