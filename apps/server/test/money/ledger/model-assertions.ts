import { endpoints } from '@hoa/contract';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect } from 'vitest';

const SEED = Number(process.env.LEDGER_SEED ?? 20270310);
const RUN_COUNT = 2;
const RUN_MULTIPLIER = Number(process.env.LEDGER_MULTIPLIER ?? 1);

export const PROPERTY_TIMEOUT_MS = 180_000 * RUN_MULTIPLIER;

export function assertProperty(arbitrary, assertValue) {
  // Shrinking would replay hundreds of sequences against the database.
  const options = { seed: SEED, numRuns: RUN_COUNT * RUN_MULTIPLIER, unbiased: true, endOnFailure: true };
  return fc.assert(fc.asyncProperty(arbitrary, assertValue), options);
}

export async function expectLedgerToMatchModel({ unit, model }) {
  const { items, balanceCents } = await unit.community.board.call(endpoints.getLedger, {
    unitId: unit.id,
    ownershipId: unit.ownershipId,
  });
  const expectedItems = model.listEntriesNewestFirst().map((entry) => ({
    kind: entry.kind,
    type: entry.type,
    amountCents: entry.amountCents,
    outstandingCents: model.getOutstandingCents(entry),
  }));
  expect(items).toMatchObject(expectedItems);
  expect(balanceCents).toBe(model.getBalanceCents());
  expect(balanceCents).toBe(
    sumBy(items, (item) => (item.kind === 'charge' ? 1 : -1) * item.outstandingCents),
  );
}

export async function expectReportsToMatchModel({ board, accounts, today }) {
  const sumModels = (getCents) => sumBy(accounts, ({ model }) => getCents(model));
  for (const { unit, model } of accounts) {
    const statement = await board.call(endpoints.getStatement, {
      unitId: unit.id,
      ownershipId: unit.ownershipId,
    });
    expect(statement.closingBalanceCents).toBe(model.getBalanceCents());
  }
  const { totals } = await board.call(endpoints.getAgingReport);
  expect(totals.balanceCents).toBe(sumModels((model) => model.getBalanceCents()));
  expect(
    totals.days1To30Cents + totals.days31To60Cents + totals.days61To90Cents + totals.over90DaysCents,
  ).toBe(sumModels((model) => model.sumOpenCents((charge) => charge.dueDate < today)));
  const { overdue } = await board.call(endpoints.getBoardDashboard);
  expect(overdue.overdueCents).toBe(sumModels((model) => model.getOverdueCents(today)));
}
