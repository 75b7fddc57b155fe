import path from 'node:path';
import { Kysely } from 'kysely';
import { generate, PostgresDialect } from 'kysely-codegen';
import { migrateDatabase } from '../src/db/migrate';
import type { DB } from '../src/db/schema';
import { createTemporaryDatabase, dropDatabase } from './databases';

/** The generator reads neither a check constraint nor the shape of JSON. */
const CONTRACT_TYPES = {
  'accounting_setups.category_totals': 'CategoryTotals',
  'accounting_setups.opening_balances': 'OpeningBalances',
  'accounting_setups.vendor_totals': 'VendorTotals',
  'communities.lifted_limits': 'Generated<LiftedLimit[]>',
  'communities.state_code': 'StateCode | null',
  'bank_imports.column_layout': 'BankColumnLayout',
  'bank_imports.month_end_balances': 'MonthEndBalances',
  'budgets.lines': 'Generated<BudgetLines>',
  'elections.final_quorum': 'FinalQuorum',
  'elections.questions': 'Questions',
  'expenses.lines': 'ExpenseLines',
  'files.content_type': 'StoredContentType',
  'paper_counts.totals': 'PaperTotals',
  'treasurer_reports.figures': 'MonthFigures',
  'voters.owners': 'VoterOwners',
};

const databaseUrl = await createTemporaryDatabase();
// The generator's queries must keep their own names.
const dialect = new PostgresDialect();
const database = new Kysely<DB>({
  dialect: await dialect.createKyselyDialect({ connectionString: databaseUrl }),
});
try {
  await migrateDatabase(database);
  await generate({
    db: database,
    dialect,
    camelCase: true,
    outFile: path.join(import.meta.dirname, '../src/db/schema.ts'),
    // These match the type parsers in `connection.ts`.
    typeMapping: { date: 'string', timestamptz: 'string', int8: 'number' },
    overrides: { columns: CONTRACT_TYPES },
    customImports: Object.fromEntries(
      Object.values(CONTRACT_TYPES).map((type) => [type.replace(/^Generated<|\W.*/g, ''), '@hoa/contract']),
    ),
  });
} finally {
  await database.destroy();
  await dropDatabase(databaseUrl);
}
