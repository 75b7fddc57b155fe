import { buildFileName, getStatementTitle, type StatementRequest } from '@hoa/contract';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { ConflictError } from '../../../errors';
import type { FileResponse } from '../../../http/file-transfer';
import { PDF_CONTENT_TYPE, renderPdf } from '../../../pdf';
import { getCommunity } from '../../people/communities';
import { buildStatementLetter } from './statement-letter';
import { getStatement, listOwingStatements, type PrintableStatement } from './statements';

async function renderStatements(
  database: Database,
  member: Member,
  title: string,
  statements: PrintableStatement[],
): Promise<FileResponse> {
  const community = await getCommunity(database, member.communityId);
  const letters = statements.map((statement) => buildStatementLetter(statement, community, member.today));
  const content = await renderPdf({ title, createdAt: member.now, letters });
  return { content, contentType: PDF_CONTENT_TYPE, fileName: buildFileName(title, 'pdf') };
}

export async function createStatementPdf(
  database: Database,
  member: Member,
  unitId: string,
  request: StatementRequest,
): Promise<FileResponse> {
  const statement = await getStatement(database, member, unitId, request);
  return renderStatements(database, member, getStatementTitle(statement), [statement]);
}

export async function createOwingStatementsPdf(database: Database, member: Member): Promise<FileResponse> {
  const statements = await listOwingStatements(database, member);
  if (statements.length === 0) {
    throw new ConflictError('nothing_owed', 'Nobody owes anything, so there are no statements to print.');
  }
  return renderStatements(database, member, `Statements ${member.today}`, statements);
}
