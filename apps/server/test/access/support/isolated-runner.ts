import { sql } from 'kysely';
import { afterEach } from 'vitest';
import { runScript } from '../../../src/db/run-script';

/** The app's tables, the job queue and the fake processor's payments, each with the tables that reference it. */
const TABLES_QUERY = sql`
  select relation::text as name, string_agg(quote_ident(column_name), ', ') as columns,
    array(select conrelid::regclass::text from pg_constraint where confrelid = relation) as referencing_names
  from information_schema.columns
  join information_schema.tables using (table_schema, table_name)
  cross join to_regclass(table_schema || '.' || table_name) as relation
  where table_type = 'BASE TABLE' and is_generated = 'NEVER' and table_name not like 'kysely%'
    and (table_schema in ('public', 'fake_processor') or (table_schema, table_name) = ('pgboss', 'job'))
  group by relation
`;

const CHANGE_LOG_SCRIPT = `
  create schema baseline;
  create table baseline.changed_rows (table_name text, content text);
  create function baseline.log_change() returns trigger language plpgsql as $$
    begin
      insert into baseline.changed_rows values (tg_argv[0], concat_ws(' ', tg_op, tg_table_name, old, new));
      return null;
    end
  $$;
  -- Restoring has to delete and insert the rows of append-only tables.
  alter table audit_events disable trigger user;
  alter table journal_entries disable trigger user;
  alter table journal_lines disable trigger user;
`;

function buildTableScript({ name }) {
  return `
    create table baseline."${name}" as table ${name};
    create trigger log_change after insert or update or delete on ${name} for each row
      when (current_setting('is_restoring.${name}', true) is distinct from 'true')
      execute function baseline.log_change('${name}');
  `;
}

/** Returns the members of `tables` that `names` lists, and all that reference those directly or indirectly. */
function listAffectedTables(tables, names) {
  const affectedNames = new Set(names);
  // The iteration also visits the names that it adds.
  for (const name of affectedNames) {
    const referencingNames = tables.find((table) => table.name === name)?.referencingNames ?? [];
    referencingNames.forEach((referencingName) => affectedNames.add(referencingName));
  }
  return tables.filter(({ name }) => affectedNames.has(name));
}

/** PostgreSQL checks foreign keys at the end of a statement, so the order of `statements` does not matter. */
function combineStatements([firstStatement, ...otherStatements]) {
  const expressions = otherStatements.map((statement, index) => `step_${index} as (${statement})`);
  return expressions.length === 0 ? firstStatement : `with ${expressions.join(', ')} ${firstStatement}`;
}

function buildRestoreScript(tables) {
  const deletions = tables.map(({ name }) => `delete from ${name}`);
  const insertions = tables.map(
    ({ name, columns }) =>
      `insert into ${name} (${columns}) overriding system value select ${columns} from baseline."${name}"`,
  );
  return `
    delete from baseline.changed_rows;
    ${tables.map(({ name }) => `set local is_restoring.${name} = 'true';`).join('')}
    ${combineStatements(deletions)};
    ${combineStatements(insertions)};
  `;
}

/**
 * Saves the database as it is now. Returns a function that runs `action`, restores the database, and returns
 * the result of `action` with `changedRows`: the text of each row that it committed a change to.
 */
export async function createIsolatedRunner({ context: { database } }) {
  const { rows: tables } = await TABLES_QUERY.execute(database);
  await runScript(database, [CHANGE_LOG_SCRIPT, ...tables.map(buildTableScript)].join(''));

  async function undoChanges() {
    const { rows } = await sql`table baseline.changed_rows`.execute(database);
    if (rows.length > 0) {
      const changedNames = rows.map((row) => row.tableName);
      await runScript(database, buildRestoreScript(listAffectedTables(tables, changedNames)));
      // A trigger of a restored table can change another table.
      await undoChanges();
    }
    // A refused attempt still counts toward its rate limit.
    return rows.filter((row) => row.tableName !== 'rate_limits').map((row) => row.content);
  }
  // An action that throws must not affect the next test.
  afterEach(undoChanges);

  return async (action) => ({ ...(await action()), changedRows: await undoChanges() });
}
