import type { AuditEvent, AuditRecordType, AuditSingletonType } from '@hoa/contract';
import { uniq } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../../db/connection';
import type { DB } from '../../../db/schema';

/** What an event is about. */
export type AuditRecord =
  { type: AuditRecordType; id: string } | { type: AuditSingletonType; id?: undefined };

interface StoredReference {
  recordType: AuditRecord['type'] | null;
  recordId: string | null;
}

type ExistingRecord = NonNullable<AuditEvent['record']>;

interface RecordSource {
  table: keyof DB;
  /** Defaults to `id`. */
  idColumn?: string;
  /** Reads a row of `table`, whose alias is `records`. */
  unitId?: RawBuilder<unknown>;
}

const ownUnitId = sql`records.unit_id`;
const ownershipUnitId = sql`(select unit_id from ownerships where id = records.ownership_id)`;

const RECORD_SOURCES: Record<AuditRecordType, RecordSource> = {
  announcement: { table: 'announcements' },
  application: { table: 'applications', unitId: ownershipUnitId },
  bank_account: { table: 'bankAccounts' },
  bank_transfer: { table: 'bankTransfers' },
  budget: { table: 'budgets', idColumn: 'fiscalYear' },
  // A reopened month keeps its report, which has the same id.
  closed_month: { table: 'treasurerReports' },
  deadline: { table: 'deadlines' },
  debt_collection: { table: 'ownerships', unitId: ownUnitId },
  deposit: { table: 'deposits' },
  document: { table: 'documents' },
  dues_change: { table: 'duesChanges' },
  election: { table: 'elections' },
  expense: { table: 'expenses' },
  ledger: { table: 'ownerships', unitId: ownUnitId },
  ledger_entry: { table: 'ledgerEntries', unitId: ownUnitId },
  letter: { table: 'letters', unitId: ownershipUnitId },
  meeting: { table: 'meetings' },
  other_income: { table: 'otherIncome' },
  payment_plan: { table: 'paymentPlans', unitId: ownershipUnitId },
  processor_transaction: { table: 'processorTransactions' },
  reconciliation: { table: 'reconciliations' },
  resale_statements: { table: 'units', unitId: sql`records.id` },
  special_assessment: { table: 'specialAssessments' },
  unit: { table: 'units', unitId: sql`records.id` },
  vendor: { table: 'vendors' },
  violation: { table: 'violations', unitId: ownUnitId },
};

function hasSource(type: StoredReference['recordType']): type is AuditRecordType {
  return type !== null && type in RECORD_SOURCES;
}

async function listExistingRecords(
  database: Database,
  communityId: string,
  type: AuditRecordType,
  events: StoredReference[],
): Promise<ExistingRecord[]> {
  const { table, idColumn = 'id', unitId = sql`null` } = RECORD_SOURCES[type];
  const id = sql.ref(`records.${idColumn}`);
  const ids = events.filter(({ recordType }) => recordType === type).map(({ recordId }) => recordId);
  const { rows } = await sql<Omit<ExistingRecord, 'type'>>`
    select ${id}::text as id,
      (select json_build_object('id', units.id, 'label', units.label) from units where units.id = ${unitId}) as unit
    from ${sql.table(table)} as records
    where records.community_id = ${communityId} and ${id} = any(${ids})
  `.execute(database);
  return rows.map((row) => ({ ...row, type }));
}

/** Gives each of `events` its `record`, or null if that was deleted. It takes one query for each type among them. */
export async function addRecords<Event extends StoredReference>(
  database: Database,
  communityId: string,
  events: Event[],
): Promise<(Event & Pick<AuditEvent, 'record'>)[]> {
  const types = uniq(events.map(({ recordType }) => recordType)).filter(hasSource);
  const recordLists = await Promise.all(
    types.map((type) => listExistingRecords(database, communityId, type, events)),
  );
  const records = recordLists.flat();

  function findRecord({ recordType, recordId }: StoredReference): AuditEvent['record'] {
    if (hasSource(recordType)) {
      return records.find(({ type, id }) => type === recordType && id === recordId) ?? null;
    }
    return recordType && { type: recordType, id: communityId, unit: null };
  }

  return events.map((event) => ({ ...event, record: findRecord(event) }));
}
