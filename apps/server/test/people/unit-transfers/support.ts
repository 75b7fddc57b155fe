import { endpoints } from '@hoa/contract';
import { createUnitFixture, runBillingJobs } from '../../money/ledger/support';
import { createResident, recordCheck, sellUnit } from '../../support';

export const BUYER = { name: 'Ines Duarte', email: 'ines@example.com' };
export const SELLER_EMAIL = 'dana@example.com';

/**
 * On May 17, the sale that closed on April 10 is not recorded yet. Dana never paid April's dues,
 * and the buyer's check of May 3 is on her ledger.
 */
export async function createLateSale() {
  const fixture = await createUnitFixture({ today: '2027-03-10' });
  const { server, board, unit } = fixture;
  const closingDate = '2027-04-10';
  const seller = await createResident(unit, { name: 'Dana Reyes', email: SELLER_EMAIL });
  for (const date of ['2027-04-01', '2027-05-01', '2027-05-03']) {
    await runBillingJobs(server, date);
  }
  const check = await recordCheck(unit, { amountCents: 20000, receivedOn: '2027-05-03' });
  await runBillingJobs(server, '2027-05-17');
  return {
    ...fixture,
    seller,
    check,
    previewSale: (fields) => board.call(endpoints.previewSale, { unitId: unit.id, closingDate, ...fields }),
    recordSale: (fields) => sellUnit(unit, closingDate, { buyer: BUYER, ...fields }),
  };
}

export function joinAsBuyer(unit, { buyerOwnershipId }) {
  return createResident({ ...unit, ownershipId: buyerOwnershipId }, BUYER);
}

export function createRequest(author, unit, fields) {
  return author.call(endpoints.createRequest, {
    unitId: unit.id,
    title: 'Roof leak',
    category: 'other',
    ...fields,
  });
}

export async function listMemberships(user) {
  return (await user.call(endpoints.getMe)).memberships;
}
