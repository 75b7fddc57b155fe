import { buildFileName, getStatementTitle, type StatementRequest } from '@hoa/contract';
import type { Context, Member } from '../../../context';
import { ConflictError } from '../../../errors';
import type { FileResponse } from '../../../http/file-transfer';
import { PDF_CONTENT_TYPE, renderPdf } from '../../../pdf';
import { getCommunity } from '../../people/communities';
import { buildStatementLetter } from './statement-letter';
import { getStatement, listOwingStatements, type PrintableStatement } from './statements';

async function renderStatements(
  context: Context,
  member: Member,
  title: string,
  statements: PrintableStatement[],
): Promise<FileResponse> {
  const community = await getCommunity(context.database, member.communityId);
  const letters = statements.map((statement) => buildStatementLetter(statement, community, member.today));
  const content = await renderPdf(context, member, { title, createdAt: member.now, letters });
  return { content, contentType: PDF_CONTENT_TYPE, fileName: buildFileName(title, 'pdf') };
}

export async function createStatementPdf(
  context: Context,
  member: Member,
  unitId: string,
  request: StatementRequest,
): Promise<FileResponse> {
  const statement = await getStatement(context.database, member, unitId, request);
  return renderStatements(context, member, getStatementTitle(statement), [statement]);
}

export async function createOwingStatementsPdf(context: Context, member: Member): Promise<FileResponse> {
  const statements = await listOwingStatements(context.database, member);
  if (statements.length === 0) {
    throw new ConflictError('nothing_owed', 'Nobody owes anything, so there are no statements to print.');
  }
  return renderStatements(context, member, `Statements ${member.today}`, statements);
}
