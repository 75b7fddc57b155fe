import {
  buildFileName,
  getStatementTitle,
  type EndpointRequest,
  type endpoints,
  type StatementRequest,
} from '@hoa/contract';
import type { Context, Member } from '../../../context';
import { ConflictError } from '../../../errors';
import type { FileResponse } from '../../../http/file-transfer';
import { concatenatePdfs, PDF_CONTENT_TYPE, renderPdf, type Letter } from '../../../pdf';
import { getCommunity } from '../../people/communities';
import { createPayLinkBlock } from '../../platform/links';
import { buildStatementLetter } from './statement-letter';
import { getStatement, listOwingBatches, listOwingStatements, type PrintableStatement } from './statements';

async function renderStatements(
  context: Context,
  member: Member,
  statements: PrintableStatement[],
  options: { title: string; isDuplex?: boolean },
): Promise<Buffer> {
  const community = await getCommunity(context.database, member.communityId);
  const letters: Letter[] = [];
  for (const statement of statements) {
    const payLink = await createPayLinkBlock(context, community.id, statement.ownershipId);
    letters.push(await buildStatementLetter(statement, community, member.today, payLink));
  }
  return renderPdf(context, member, { ...options, createdAt: member.now, letters });
}

export async function createStatementPdf(
  context: Context,
  member: Member,
  unitId: string,
  request: StatementRequest,
): Promise<FileResponse> {
  const statement = await getStatement(context.database, member, unitId, request);
  const title = getStatementTitle(statement);
  const content = await renderStatements(context, member, [statement], { title });
  return { content, contentType: PDF_CONTENT_TYPE, fileName: buildFileName(title, 'pdf') };
}

/** Reads and prints one batch at a time, as fast as the client downloads. */
export async function createOwingStatementsPdf(
  context: Context,
  member: Member,
  { isOneSided, ...filter }: EndpointRequest<typeof endpoints.downloadOwingStatements>,
): Promise<FileResponse> {
  const batches = await listOwingBatches(context.database, member, filter);
  if (batches.length === 0) {
    const subject = filter.isPaperOnly ? 'Nobody who gets paper' : 'Nobody';
    throw new ConflictError('nothing_owed', `${subject} owes anything, so there are no statements to print.`);
  }
  const title = `Statements ${member.today}`;

  async function* renderBatches(): AsyncGenerator<Buffer> {
    for (const ownershipIds of batches) {
      const statements = await listOwingStatements(context.database, ownershipIds, member.today);
      yield await renderStatements(context, member, statements, { title, isDuplex: !isOneSided });
    }
  }

  const content = concatenatePdfs(context, member, { title, pdfs: renderBatches() });
  return { content, contentType: PDF_CONTENT_TYPE, fileName: buildFileName(title, 'pdf') };
}
