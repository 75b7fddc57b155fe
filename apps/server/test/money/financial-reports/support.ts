import { endpoints } from '@hoa/contract';
import { createWorkedExample } from '../../../dev/worked-example';
import { createTestServer } from '../../support';

export const MARCH = { startDate: '2027-03-01', endDate: '2027-03-31' };

/** The whole of March in the worked example, on April 2. */
export async function createExampleFixture() {
  const server = await createTestServer();
  return { server, ...(await createWorkedExample(server)) };
}

export function getBalanceSheet({ board }, date) {
  return board.call(endpoints.getBalanceSheet, { date });
}

export function getIncomeStatement({ board }, range = MARCH) {
  return board.call(endpoints.getIncomeStatement, range);
}

export function listRows({ sections }) {
  return sections.flatMap(({ rows, total }) => [...rows, total]);
}

/** Returns the operating and the reserve amount of each row, by its label. */
export function getAmounts(statement) {
  return Object.fromEntries(
    listRows(statement).map((row) => [row.label, [row.operatingCents, row.reserveCents]]),
  );
}
