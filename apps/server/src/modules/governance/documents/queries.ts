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
import * as v from 'valibot';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { createPage, decodeCursor, sequenceNumberKey } from '../../../db/pagination';
import type { DB } from '../../../db/schema';
import { matchesSearch } from '../../../db/search';
import { NotFoundError } from '../../../errors';
import { selectAuthorName } from '../../people/auth';

const cursorSchema = v.strictTuple([instantField, sequenceNumberKey]);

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

/** Selects the documents that `member` may see, newest first. */
function selectDocuments(
  database: Database,
  member: Member,
): SelectQueryBuilder<DB, 'documents' | 'files', DocumentRow> {
  return database
    .selectFrom('documents')
    .innerJoin('files', 'files.id', 'documents.fileId')
    .select(['documents.id', 'title', 'category', 'visibility', 'isReadOnly', 'documents.createdAt'])
    .select(['sequenceNumber', 'fileId', 'path', 'contentType', 'sizeBytes', 'revision', 'isOwnersOnly'])
    .where(isVisibleTo(member))
    .orderBy('documents.createdAt', 'desc')
    .orderBy('sequenceNumber', 'desc');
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
        limit ${sql.lit(MAX_CATEGORY_DOCUMENT_COUNT)}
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
  const cursorKey = decodeCursor(cursorSchema, cursor);
  let query = selectDocuments(database, member).limit(limit + 1);
  if (category !== undefined) {
    query = query.where('category', '=', category);
  }
  if (search !== '') {
    query = query.where(matchesSearch('documents.searchText', search));
  }
  if (cursorKey !== undefined) {
    query = query.where(sql<SqlBool>`(documents.created_at, sequence_number) < (${sql.join(cursorKey)})`);
  }
  const documents = (await query.execute()).map((row) => addUrl(member, row));
  const isOverview = category === undefined && search === '' && cursor === undefined;
  return {
    ...createPage(documents, limit, ({ createdAt, sequenceNumber }) => [createdAt, sequenceNumber]),
    categories: isOverview ? await countDocumentsByCategory(database, member) : undefined,
  };
}

export async function listRecentDocuments(
  database: Database,
  member: Member,
  limit: number,
): Promise<CommunityDocument[]> {
  const rows = await selectDocuments(database, member).limit(limit).execute();
  return rows.map((row) => addUrl(member, row));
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
