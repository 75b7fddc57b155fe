import { addCalendarDays, endpoints, FUNDS } from '@hoa/contract';
import { sum, sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { createTestServer, runJob } from '../../support';
import { getAmounts, getBalanceSheet, getIncomeStatement } from '../financial-reports/support';
import { assertProperty, PROPERTY_TIMEOUT_MS } from '../ledger/model-assertions';
import { getNoonInstant, runBillingJobs } from '../ledger/support';
import {
  applyOperation,
  BANK_OPERATIONS,
  closeLastMonth,
  createAssociation,
  FOUNDING_DATE,
  LEDGER_OPERATIONS,
  operationsArbitrary,
  START_DATE,
} from './operations';
import { getBalances, getReceivables, listRegisterItems, setUpAccounting } from './support';

vi.setConfig({ testTimeout: PROPERTY_TIMEOUT_MS });

/** This many operations happen in February, before accounting starts. */
const EARLY_OPERATION_COUNT = 15;

async function getFigures({ community }, date) {
  return {
    balanceSheet: getAmounts(await getBalanceSheet(community, date)),
    incomeStatement: getAmounts(await getIncomeStatement(community, { endDate: date })),
    receivables: Object.values(await getReceivables(community, date)).sort(),
  };
}

/** Returns `count` associations with the same February, on the first day of March. */
async function createAssociations(count, operations, appliedNames) {
  const server = await createTestServer({ now: getNoonInstant(FOUNDING_DATE) });
  const associations = await Promise.all(Array.from({ length: count }, () => createAssociation(server)));
  for (const operation of operations
    .slice(0, EARLY_OPERATION_COUNT)
    .filter(({ name }) => name in LEDGER_OPERATIONS)) {
    const state = { today: FOUNDING_DATE, appliedNames };
    await Promise.all(associations.map((association) => applyOperation(association, operation, state)));
  }
  await runBillingJobs(server, START_DATE);
  return { associations, state: { server, today: START_DATE, appliedNames } };
}

async function advanceClock(state, { dayCount }) {
  state.today = addCalendarDays(state.today, dayCount);
  await runBillingJobs(state.server, state.today);
  await runJob(state.server, 'processor-sync');
}

/** Calls `assertState` after each of a series of random operations, among which months are closed. */
async function assertAfterEachOperation(assertState) {
  const appliedNames = new Set();
  await assertProperty(operationsArbitrary, async (operations) => {
    const { associations, state } = await createAssociations(1, operations, appliedNames);
    const association = { ...associations[0], accounting: await setUpAccounting(associations[0].community) };
    const closedFigures = new Map();
    for (const operation of operations.slice(EARLY_OPERATION_COUNT)) {
      if (operation.name === 'advanceClock') {
        await advanceClock(state, operation);
        const monthEnd = await closeLastMonth(association);
        if (monthEnd !== undefined) {
          closedFigures.set(monthEnd, await getFigures(association, monthEnd));
        }
      } else {
        await applyOperation(association, operation, state);
      }
      await assertState(association, closedFigures);
    }
  });
  expect([...appliedNames].sort()).toEqual(Object.keys({ ...LEDGER_OPERATIONS, ...BANK_OPERATIONS }).sort());
}

async function expectFundsToBalance({ community }) {
  for (const fund of FUNDS) {
    expect(sum(Object.values(await getBalances(community, undefined, fund))), fund).toBe(0);
  }
}

async function expectReceivablesToEqualLedgers({ community }) {
  const { rows } = await sql`
    select ownership_id, sum(balance_change_cents) as balance_cents from ledger_entries
    where community_id = ${community.id} group by ownership_id having sum(balance_change_cents) <> 0
  `.execute(community.server.context.database);

  expect(await getReceivables(community)).toEqual(Object.fromEntries(rows.map(Object.values)));
}

async function expectScreensToEqualJournal({ board, community, accounting }) {
  const balances = await getBalances(community);
  const { bankAccounts, undeposited } = await board.call(endpoints.getBankOverview);
  const items = await listRegisterItems(accounting);

  expect(undeposited?.totalCents).toBe(balances['Undeposited funds']);
  expect(bankAccounts[0].balanceCents).toBe(balances['Bank accounts']);
  expect(items[0].runningBalanceCents).toBe(balances['Bank accounts']);
  expect(sumBy(items, (item) => (item.isVoid ? 0 : item.amountCents))).toBe(balances['Bank accounts']);
}

test("every fund balances, receivables equal the owners' balances, and no closed month changes", () =>
  assertAfterEachOperation(async (association, closedFigures) => {
    await expectFundsToBalance(association);
    await expectReceivablesToEqualLedgers(association);
    await expectScreensToEqualJournal(association);
    for (const [monthEnd, figures] of closedFigures) {
      expect(await getFigures(association, monthEnd), monthEnd).toEqual(figures);
    }
  }));

/** Creates in `target` each record that `source` has now. Their payments correspond by receipt number. */
async function copyBankRecords(source, target) {
  const { rows: idPairs } = await sql`
    with keyed as (
      select id, community_id, name as key from gl_accounts
      union all select id, community_id, 'bank ' || name from bank_accounts
      union all select id, community_id, receipt_number::text from ledger_entries
    )
    select sources.id as source_id, targets.id as target_id from keyed as sources join keyed as targets using (key)
    where sources.community_id = ${source.community.id} and targets.community_id = ${target.community.id}
  `.execute(source.community.server.context.database);
  const targetIds = new Map(idPairs.map(Object.values));
  for (const { recordName, input } of source.records.values()) {
    const targetInput = JSON.parse(JSON.stringify(input), (_key, value) => targetIds.get(value) ?? value);
    await target.board.call(endpoints[`create${recordName}`], targetInput);
  }
}

test('setting up before or after the activity gives the same reports on every date', () =>
  assertProperty(operationsArbitrary, async (operations) => {
    const { associations, state } = await createAssociations(2, operations, new Set());
    const early = { ...associations[0], accounting: await setUpAccounting(associations[0].community) };
    const late = associations[1];
    for (const operation of operations.slice(EARLY_OPERATION_COUNT)) {
      if (operation.name === 'advanceClock') {
        await advanceClock(state, operation);
        continue;
      }
      const { body } = await applyOperation(early, operation, state);
      if (operation.name in LEDGER_OPERATIONS && body?.code !== 'payment_deposited') {
        await applyOperation(late, operation, state);
      }
    }

    await setUpAccounting(late.community);
    await copyBankRecords(early, late);
    await runJob(state.server, 'processor-sync');

    for (let date = '2027-02-28'; date < addCalendarDays(state.today, 80); date = addCalendarDays(date, 3)) {
      expect(await getFigures(late, date), date).toEqual(await getFigures(early, date));
    }
  }));
