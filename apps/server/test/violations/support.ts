import { endpoints } from '@hoa/contract';
import { createCommunity, createResident, createTestServer, createUnit } from '../support';
import { extractPdfText } from '../support/pdf';

export * from '../../dev/violation-factories';
export * from '../support';

/** Unit 4B with Dana Reyes on the app, on March 10, 2027 in New York. */
export async function createHousehold(unitFields = {}) {
  const server = await createTestServer({ now: '2027-03-10T17:00:00Z' });
  const community = await createCommunity(server);
  const unit = await createUnit(community, unitFields);
  const resident = await createResident(unit, { email: 'dana@example.com' });
  return { server, community, board: community.board, unit, resident };
}

export async function downloadPdfText(user, { pdfUrl }) {
  return extractPdfText((await user.download(pdfUrl)).bytes);
}

export function sellUnit(unit) {
  return unit.community.board.call(endpoints.transferUnit, {
    unitId: unit.id,
    closingDate: '2027-03-10',
    buyer: { name: 'Bo Lund' },
  });
}
