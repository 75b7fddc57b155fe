import { camelCase } from 'es-toolkit';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { UNDO_REFUSALS } from '../../../src/modules/people/unit-transfers/undo';
import { createTestServer } from '../../support';

/**
 * What a sale does with the seller's rows of each table, and what its undo does with the buyer's:
 * `return` gives them to the seller, `cascade` deletes them with the ownership, `delete` deletes them in code,
 * and `refuse` prevents the undo unless the sale itself gave them to the buyer.
 */
const TABLE_RULES = {
  agendaItems: { sale: 'Stay', undo: 'refuse' },
  applications: { sale: 'Stay; the open ones are closed, and the buyer sees the approvals', undo: 'return' },
  autopayEnrollments: { sale: 'End', undo: 'refuse' },
  bills: { sale: 'Stay; the job sends the buyer one for the same amount', undo: 'cascade' },
  collectionHolds: { sale: 'Stay', undo: 'refuse' },
  collectionSteps: { sale: 'Stay', undo: 'refuse' },
  dailyReportItems: { sale: 'Stay', undo: 'cascade' },
  journalLines: { sale: 'New lines move the amounts of the entries that move', undo: 'return' },
  latestReminders: { sale: 'Stay', undo: 'cascade' },
  ledgerEntries: { sale: 'The selected ones go to the buyer; debts stay', undo: 'refuse' },
  letters: { sale: 'Stay', undo: 'refuse' },
  linkRevocations: { sale: "One is added, which ends the seller's links", undo: 'cascade' },
  notificationDeliveries: { sale: 'Stay', undo: 'cascade' },
  paymentAttempts: { sale: 'Follow their payment', undo: 'refuse' },
  paymentPlans: { sale: 'Stay', undo: 'refuse' },
  receipts: { sale: 'Stay; the buyer gets their own for a payment that moves', undo: 'cascade' },
  receivableTotals: { sale: 'Follow the journal', undo: 'return' },
  requests: { sale: 'Stay; the selected ones are closed and opened anew', undo: 'return' },
  resaleStatements: { sale: 'Stay', undo: 'refuse' },
  residents: { sale: 'Owners lose their link; the selected tenants go to the buyer', undo: 'delete' },
  unitNotes: { sale: 'Those on a debt stay; the others have no ownership', undo: 'refuse' },
  unitTransfers: { sale: 'One is added', undo: 'delete' },
  unreachedOwnerships: { sale: 'Stay', undo: 'cascade' },
  violations: { sale: 'Stay; the selected ones are closed and logged anew', undo: 'return' },
  voters: { sale: 'Go to the buyer, unless they have voted or their proxy is in use', undo: 'refuse' },
};

function listTablesWithUndoRule(undoRule) {
  return Object.keys(TABLE_RULES)
    .filter((table) => TABLE_RULES[table].undo === undoRule)
    .sort();
}

test('every table with an ownership id has a rule for a sale and its undo', async () => {
  const { context } = await createTestServer();
  const tables = await context.database.introspection.getTables();

  const tableNames = tables
    .filter(
      ({ schema, columns }) =>
        schema === 'public' && columns.some(({ name }) => name.endsWith('ownership_id')),
    )
    .map((table) => camelCase(table.name));

  const rule = {
    sale: expect.stringMatching(/\w/),
    undo: expect.toBeOneOf(['return', 'cascade', 'delete', 'refuse']),
  };
  expect(TABLE_RULES).toEqual(Object.fromEntries(tableNames.map((name) => [name, rule])));
});

test('the tables whose foreign key cascades are those with the rule cascade', async () => {
  const { context } = await createTestServer();

  const { rows } = await sql`
    select conrelid::regclass::text as name from pg_constraint
    where confrelid = 'ownerships'::regclass and confdeltype = 'c'
  `.execute(context.database);

  expect(rows.map(({ name }) => camelCase(name)).sort()).toEqual(listTablesWithUndoRule('cascade'));
});

test('the tables that an undo checks are those with the rule refuse', () => {
  expect(Object.keys(UNDO_REFUSALS).sort()).toEqual(listTablesWithUndoRule('refuse'));
});
