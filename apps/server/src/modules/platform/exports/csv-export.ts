import type { StoredContentType } from '@hoa/contract';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Context, Member } from '../../../context';
import { formatCsvFile, formatCsvRecords, type CsvValue } from '../../../csv';
import type { Database, Transaction } from '../../../db/connection';
import type { DB } from '../../../db/schema';

const BATCH_ROW_COUNT = 200;

export interface Attachment {
  /** A constant, never a user's text. */
  directory: string;
  /** Starts with a date or a constant, because Windows reserves names such as `CON` and `AUX`. */
  title: string;
  file: { path: string; contentType: StoredContentType; sizeBytes: number };
}

export interface GeneratedPdf extends Omit<Attachment, 'file'> {
  render: (context: Context, member: Member) => Promise<Buffer>;
}

interface ExportScope {
  transaction: Transaction;
  communityId: string;
  /** Adds a stored file to the ZIP and returns its path there. */
  addAttachment: (attachment: Attachment) => string;
  /** Like `addAttachment`, for a PDF that is drawn when the download reaches it. */
  addGeneratedPdf: (pdf: GeneratedPdf) => string;
}

export interface CsvExport {
  entryPath: string;
  table: keyof DB;
  generateText: (scope: ExportScope) => AsyncIterable<string>;
}

interface CsvExportDefinition<Schema, Tables extends keyof Schema, Row> {
  entryPath: string;
  table: keyof DB;
  /** Selects from `table`. `defineCsvExport` adds the condition on the community. */
  selectRows: (database: Database) => SelectQueryBuilder<Schema, Tables, Row>;
  /** Maps each header to its cell. Nothing else of a row is exported. */
  columns: Record<string, (row: Row, scope: ExportScope) => CsvValue>;
}

async function* fetchBatches<Row>(
  transaction: Transaction,
  cursorName: string,
  query: Expression<Row>,
): AsyncGenerator<Row[]> {
  await sql`declare ${sql.id(cursorName)} no scroll cursor for ${query}`.execute(transaction);
  const fetchStatement = sql<Row>`fetch ${sql.lit(BATCH_ROW_COUNT)} from ${sql.id(cursorName)}`;
  let batch = await fetchStatement.execute(transaction);
  while (batch.rows.length > 0) {
    yield batch.rows;
    batch = await fetchStatement.execute(transaction);
  }
  await sql`close ${sql.id(cursorName)}`.execute(transaction);
}

export function defineCsvExport<Schema, Tables extends keyof Schema, Row>({
  entryPath,
  table,
  selectRows,
  columns,
}: CsvExportDefinition<Schema, Tables, Row>): CsvExport {
  const communityIdColumn = sql.id(table, table === 'communities' ? 'id' : 'communityId');
  const cellGetters = Object.values(columns);

  async function* generateText(scope: ExportScope): AsyncGenerator<string> {
    const { transaction, communityId } = scope;
    const query = selectRows(transaction).where(sql<SqlBool>`${communityIdColumn} = ${communityId}`);
    yield formatCsvFile(Object.keys(columns));
    for await (const rows of fetchBatches<Row>(transaction, table, query)) {
      yield formatCsvRecords(rows.map((row) => cellGetters.map((getCell) => getCell(row, scope))));
    }
  }

  return { entryPath, table, generateText };
}
