import {
  buildHttpRequest,
  canViewBoardRecords,
  canViewOwnerRecords,
  endpoints,
  instantField,
  listViewableCategories,
  MAX_CATEGORY_DOCUMENT_COUNT,
  type CommunityDocument,
  type DocumentCategoryCount,
  type DocumentDetail,
  type DocumentPage,
  type EndpointRequest,
} from '@hoa/contract';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { listPage, sequenceNumberKey } from '../../../db/pagination';
import type { DB } from '../../../db/schema';
import { matchesSearch } from '../../../db/search';
import { NotFoundError } from '../../../errors';
import { selectAuthorName } from '../../people/auth';

const SORT_ORDER = {
  direction: 'desc',
  columns: { createdAt: instantField, sequenceNumber: sequenceNumberKey },
} as const;

type DocumentRow = Omit<CommunityDocument, 'url'> & { sequenceNumber: number; fileId: string; path: string };

function isVisibleTo(member: Member): RawBuilder<SqlBool> {
  const isInCommunity = sql<SqlBool>`documents.community_id = ${member.communityId}`;
  if (canViewBoardRecords(member)) {
    return isInCommunity;
  }
  const isShared = sql<SqlBool>`${isInCommunity} and documents.visibility = 'all'`;
  if (canViewOwnerRecords(member)) {
    return isShared;
  }
  const isInTenantCategory = isAnyOf('documents.category', listViewableCategories(member));
  return sql`${isShared} and ${isInTenantCategory} and not documents.is_owners_only`;
}

/** Selects the documents that `member` may see. */
function selectDocuments(
  database: Database,
  member: Member,
): SelectQueryBuilder<DB, 'documents' | 'files', DocumentRow> {
  return database
    .selectFrom('documents')
    .innerJoin('files', 'files.id', 'documents.fileId')
    .select(['documents.id', 'title', 'category', 'visibility', 'isReadOnly', 'documents.createdAt'])
    .select(['sequenceNumber', 'fileId', 'path', 'contentType', 'sizeBytes', 'revision', 'isOwnersOnly'])
    .where(isVisibleTo(member));
}

function addUrl<Row extends { id: string }>({ communityId }: Member, row: Row): Row & { url: string } {
  return {
    ...row,
    url: buildHttpRequest(endpoints.downloadDocument, { communityId, documentId: row.id }).path,
  };
}

async function countDocumentsByCategory(
  database: Database,
  member: Member,
): Promise<DocumentCategoryCount[]> {
  const { rows } = await sql<DocumentCategoryCount>`
    select category, (
      select count(*) from (
        select from documents where ${isVisibleTo(member)} and documents.category = categories.category
        limit ${MAX_CATEGORY_DOCUMENT_COUNT}
      ) as counted_documents
    ) as document_count
    from unnest(${listViewableCategories(member)}::document_category[]) as categories (category)
  `.execute(database);
  return rows;
}

export async function listDocuments(
  database: Database,
  member: Member,
  { category, search, cursor, limit }: EndpointRequest<typeof endpoints.listDocuments>,
): Promise<DocumentPage> {
  const query = selectDocuments(database, member)
    .where((builder) => builder.and({ category }))
    .where(matchesSearch('documents.searchText', search));
  const { items, nextCursor } = await listPage(database, query, { cursor, limit }, SORT_ORDER);
  const isOverview = category === undefined && search === '' && cursor === undefined;
  return {
    items: items.map((row) => addUrl(member, row)),
    nextCursor,
    categories: isOverview ? await countDocumentsByCategory(database, member) : undefined,
  };
}

export async function listRecentDocuments(
  database: Database,
  member: Member,
  limit: number,
): Promise<CommunityDocument[]> {
  const { items } = await listPage(database, selectDocuments(database, member), { limit }, SORT_ORDER);
  return items.map((row) => addUrl(member, row));
}

export async function getDocument(
  database: Database,
  member: Member,
  documentId: string,
): Promise<DocumentDetail & DocumentRow> {
  const row = await selectDocuments(database, member)
    .select(selectAuthorName('documents.createdBy').as('authorName'))
    .where('documents.id', '=', documentId)
    .executeTakeFirstOrThrow(() => new NotFoundError());
  return addUrl(member, row);
}

export async function hasBylaws(database: Database, communityId: string): Promise<boolean> {
  const row = await database
    .selectFrom('documents')
    .select('category')
    .where('communityId', '=', communityId)
    .where('category', '=', 'bylaws')
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}
