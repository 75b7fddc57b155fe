import { endpoints } from '@hoa/contract';
import { createResident } from '../../support';
import { createAccountingFixture } from '../journal/support';

export * from '../../../dev/budget-factories';

/** On March 10, with accounting from March 1. Dana Reyes owns Unit 4B, whose dues are $200.00 a month. */
export async function createBudgetFixture(options) {
  const fixture = await createAccountingFixture(options);
  return { ...fixture, owner: await createResident(fixture.unit, { email: 'dana@example.com' }) };
}

export function getBudget(board, fiscalYear = 2027) {
  return board.call(endpoints.getBudget, { fiscalYear });
}

export function getReport(board, request = { fiscalYear: 2027, endMonth: '2027-03' }) {
  return board.call(endpoints.getBudgetReport, request);
}

export function findByName(items, name) {
  return items.find((item) => item.name === name);
}

export function setFiscalYearStart(board, fiscalYearStartMonth) {
  return board.call(endpoints.updateCommunity, { fiscalYearStartMonth });
}

export function sendUndo(board, adoption, fields) {
  return board.send(endpoints.undoBudgetAdoption, {
    budgetAdoptionId: adoption.id,
    reason: 'The vote was postponed',
    ...fields,
  });
}
