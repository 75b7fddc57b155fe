import { endpoints } from '@hoa/contract';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createUnit, getLedger } from '../support';
import { AccountModel } from './account-model';
import { applyOperation, operationArbitrary } from './model-operations';
import { createUnitFixture } from './support';

const START_DATE = '2027-03-10';
const OPERATION_COUNT = 40;
const TIMEOUT_MS = 300_000;

async function createState() {
  const { server, community, board, unit } = await createUnitFixture({ today: START_DATE });
  const units = [unit, await createUnit(community, { label: '7A', duesCents: 17500 })];
  const accounts = units.map((accountUnit) => ({ unit: accountUnit, model: new AccountModel() }));
  return { server, board, accounts, today: START_DATE };
}

async function expectLedgerToMatchModel({ unit, model }) {
  const { items, balanceCents } = await getLedger(unit);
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

async function expectReportsToMatchModel({ board, accounts, today }) {
  for (const { unit, model } of accounts) {
    const statement = await board.call(endpoints.getStatement, { unitId: unit.id });
    expect(statement.closingBalanceCents).toBe(model.getBalanceCents());
  }
  const overdueCents = sumBy(accounts, ({ model }) => model.getOverdueCents(today));
  const { totals } = await board.call(endpoints.getAgingReport);
  expect(totals.balanceCents).toBe(sumBy(accounts, ({ model }) => model.getBalanceCents()));
  expect(
    totals.days1To30Cents + totals.days31To60Cents + totals.days61To90Cents + totals.over90DaysCents,
  ).toBe(overdueCents);
  expect((await board.call(endpoints.getBoardDashboard)).overdue.overdueCents).toBe(overdueCents);
}

test(
  'the ledger, statement, aging report and dashboard match the model after every operation',
  { timeout: TIMEOUT_MS },
  async () => {
    const operationsArbitrary = fc.array(operationArbitrary, {
      minLength: OPERATION_COUNT,
      maxLength: OPERATION_COUNT,
    });
    const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
      const state = await createState();
      for (const operation of operations) {
        await applyOperation(state, operation);
        await Promise.all([
          ...state.accounts.map(expectLedgerToMatchModel),
          expectReportsToMatchModel(state),
        ]);
      }
    });

    // Shrinking would replay hundreds of sequences against the database.
    await fc.assert(property, { seed: 20270310, numRuns: 6, unbiased: true, endOnFailure: true });
  },
);
