import { formatDate, joinDetails, type FinancialStatement, type ReportRow } from '@hoa/contract';
import type { Context, Member } from '../../../context';
import { createCsvResponse, toDollars, type CsvColumns } from '../../../csv';
import type { Database } from '../../../db/connection';
import type { FileResponse } from '../../../http/file-transfer';
import { PDF_CONTENT_TYPE, renderPdf, type Block, type Letter } from '../../../pdf';
import { getCommunity } from '../../people/communities';

const STATEMENT_COLUMNS: CsvColumns<ReportRow & { sectionTitle: string }> = {
  Section: (row) => row.sectionTitle,
  Line: (row) => row.label,
  Operating: (row) => toDollars(row.operatingCents),
  Reserve: (row) => toDollars(row.reserveCents),
  Total: (row) => toDollars(row.totalCents),
};

export function createStatementCsv(fileTitle: string, { sections }: FinancialStatement): FileResponse {
  const rows = sections.flatMap(({ title, rows: sectionRows, total }) =>
    [...sectionRows, total].map((row) => ({ ...row, sectionTitle: title })),
  );
  return createCsvResponse(`${fileTitle}.csv`, STATEMENT_COLUMNS, rows);
}

export async function getReportSender(database: Database, communityId: string): Promise<Letter['sender']> {
  const { name, mailingAddress } = await getCommunity(database, communityId);
  return { name, address: mailingAddress };
}

export async function createReportPdf(
  context: Context,
  member: Member,
  fileTitle: string,
  blocks: Block[],
): Promise<FileResponse> {
  const sender = await getReportSender(context.database, member.communityId);
  const footer = joinDetails([sender.name, `Prepared ${formatDate(member.today, 'medium')}`]);
  const letters = [{ sender, footer, blocks }];
  const content = await renderPdf(context, member, { title: fileTitle, createdAt: member.now, letters });
  return { content, contentType: PDF_CONTENT_TYPE, fileName: `${fileTitle}.pdf` };
}
