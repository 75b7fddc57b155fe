import { randomUUID } from 'node:crypto';
import {
  buildHttpRequest,
  endpoints,
  formatBalance,
  formatDate,
  formatUnitName,
  RESALE_STATEMENT_TITLE,
  type EndpointRequest,
  type EndpointResponse,
  type PageRequest,
  type ResalePreview,
  type ResaleStatement,
} from '@hoa/contract';
import { pick } from 'es-toolkit';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Context, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { isRepeatedCreate } from '../../../db/idempotency';
import { DESCENDING_SEQUENCE, listPage } from '../../../db/pagination';
import type { DB } from '../../../db/schema';
import { NotFoundError } from '../../../errors';
import type { FileResponse } from '../../../http/file-transfer';
import { listUnprintableCharacters, PDF_CONTENT_TYPE, renderPdf, type Letter } from '../../../pdf';
import { addPreviewHash, assertPreviewCurrent } from '../../../previews';
import { getCommunity, getOwnership, lockOwnership } from '../../people/communities';
import { recordAuditEvent } from '../../platform/audit-log';
import { openDownload, storeFile } from '../../platform/files';
import { addressLetter, issueLetter } from '../../platform/letters';
import { buildResalePdf, buildSellerLetter } from './documents';
import {
  findReserveBalanceCents,
  getLatestTransferFeeCents,
  getResaleFigures,
  type ResaleInput,
} from './figures';

type StatementRow = Omit<ResaleStatement, 'pdfUrl'> & { sequenceNumber: number };

function selectStatements(
  database: Database,
  communityId: string,
): SelectQueryBuilder<DB, 'resaleStatements', StatementRow> {
  const isReplaced = sql<boolean>`exists (
    select from resale_statements as newer
    where newer.ownership_id = resale_statements.ownership_id and newer.sequence_number > resale_statements.sequence_number
  )`;
  return database
    .selectFrom('resaleStatements')
    .select(['id', 'sequenceNumber', 'issuedOn', 'closingDate', 'payoffCents', 'transferFeeCents'])
    .select(isReplaced.as('isReplaced'))
    .where('communityId', '=', communityId);
}

function addPdfUrl(communityId: string, row: StatementRow): ResaleStatement {
  const { path } = buildHttpRequest(endpoints.downloadResaleStatement, {
    communityId,
    resaleStatementId: row.id,
  });
  return { ...row, pdfUrl: path };
}

export async function listResaleStatements(
  database: Database,
  member: Member,
  unitId: string,
  pageRequest: PageRequest,
): Promise<EndpointResponse<typeof endpoints.listResaleStatements>> {
  const { communityId } = member;
  await getOwnership(database, member, { unitId });
  const ownershipIds = database.selectFrom('ownerships').select('id').where('unitId', '=', unitId);
  const query = selectStatements(database, communityId).where('ownershipId', 'in', ownershipIds);
  const [page, defaultTransferFeeCents, reserveBalanceCents] = await Promise.all([
    listPage(database, query, pageRequest, DESCENDING_SEQUENCE),
    getLatestTransferFeeCents(database, communityId),
    findReserveBalanceCents(database, communityId),
  ]);
  const items = page.items.map((row) => addPdfUrl(communityId, row));
  return { ...page, items, defaultTransferFeeCents, hasReserveAccount: reserveBalanceCents !== null };
}

async function buildStatement(
  transaction: Transaction,
  context: Context,
  member: Member,
  { unitId, ...input }: ResaleInput & { unitId: string },
): Promise<{ ownershipId: string; preview: ResalePreview; document: Letter }> {
  const ownership = await lockOwnership(transaction, member, { unitId });
  const community = await getCommunity(transaction, member.communityId);
  const figures = await getResaleFigures(transaction, member, { community, ownership }, input);
  const document = buildResalePdf(figures, community);
  const unprintableCharacters = await listUnprintableCharacters(context, member, document);
  return {
    ownershipId: ownership.ownershipId,
    preview: addPreviewHash({ ...figures, unprintableCharacters }),
    document,
  };
}

export function previewResaleStatement(
  context: Context,
  member: Member,
  unitId: string,
  input: ResaleInput,
): Promise<ResalePreview> {
  return context.database.transaction().execute(async (transaction) => {
    const { preview } = await buildStatement(transaction, context, member, { ...input, unitId });
    return preview;
  });
}

export async function createResaleStatement(
  context: Context,
  member: Member,
  unitId: string,
  input: EndpointRequest<typeof endpoints.createResaleStatement>,
): Promise<ResaleStatement> {
  const { communityId, userId: createdBy, now: createdAt } = member;
  const { id = randomUUID() } = input;
  await context.database.transaction().execute(async (transaction) => {
    if (await isRepeatedCreate(transaction, member, 'resaleStatements', input.id)) {
      return;
    }
    const { ownershipId, preview, document } = await buildStatement(transaction, context, member, {
      ...input,
      unitId,
    });
    assertPreviewCurrent(preview, input.previewHash);

    const content = await renderPdf(context, member, {
      title: RESALE_STATEMENT_TITLE,
      createdAt,
      letters: [document],
    });
    const file = await storeFile(transaction, context, member, 'statements', {
      content,
      contentType: PDF_CONTENT_TYPE,
    });
    const figures = pick(preview, ['issuedOn', 'closingDate', 'payoffCents', 'transferFeeCents']);
    await transaction
      .insertInto('resaleStatements')
      .values({ ...figures, id, communityId, ownershipId, fileId: file.id, createdBy, createdAt })
      .execute();

    const draft = buildSellerLetter(preview, ownershipId, {
      ...file,
      fileId: file.id,
      name: RESALE_STATEMENT_TITLE,
    });
    await issueLetter(transaction, context, member, await addressLetter(transaction, member, draft));
    const payoff = `${formatBalance(preview.payoffCents)} on ${formatDate(preview.closingDate, 'medium')}`;
    await recordAuditEvent(
      transaction,
      member,
      'money',
      `Issued a resale statement for ${formatUnitName(preview.unitLabel)}: ${payoff}`,
      { type: 'resale_statements', id: unitId },
    );
  });
  const row = await selectStatements(context.database, communityId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return addPdfUrl(communityId, row);
}

export async function downloadResaleStatement(
  { database, fileStore }: Context,
  communityId: string,
  id: string,
): Promise<FileResponse> {
  const file = await database
    .selectFrom('resaleStatements')
    .innerJoin('files', 'files.id', 'resaleStatements.fileId')
    .select(['path', 'contentType', 'sizeBytes'])
    .where('resaleStatements.communityId', '=', communityId)
    .where('resaleStatements.id', '=', id)
    .executeTakeFirstOrThrow(() => new NotFoundError());
  return openDownload(fileStore, file, RESALE_STATEMENT_TITLE);
}
