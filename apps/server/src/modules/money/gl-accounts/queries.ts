import {
  CATEGORY_TYPES,
  type CategoryType,
  type GlAccount,
  type Page,
  type PageRequest,
} from '@hoa/contract';
import { uniq } from 'es-toolkit';
import type { NotNull, SelectQueryBuilder } from 'kysely';
import type { Database } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { listPage, textKey } from '../../../db/pagination';
import type { DB } from '../../../db/schema';
import { NotFoundError } from '../../../errors';

function selectCategories(
  database: Database,
  communityId: string,
): SelectQueryBuilder<DB, 'glAccounts', GlAccount> {
  return database
    .selectFrom('glAccounts')
    .select(['id', 'name', 'type', 'taxClass', 'role', 'isArchived', 'revision'])
    .where('communityId', '=', communityId)
    .where('type', 'in', CATEGORY_TYPES)
    .$narrowType<{ type: CategoryType; taxClass: NotNull }>()
    .orderBy('name');
}

export function listCategories(database: Database, communityId: string): Promise<GlAccount[]> {
  return selectCategories(database, communityId).execute();
}

export function getCategory(
  database: Database,
  communityId: string,
  glAccountId: string,
): Promise<GlAccount> {
  return selectCategories(database, communityId)
    .where('id', '=', glAccountId)
    .executeTakeFirstOrThrow(() => new NotFoundError());
}

/** Throws unless each `glAccountId` of `items` is a category of the community. An archived one is accepted. */
export async function assertCategoriesExist(
  database: Database,
  communityId: string,
  items: { glAccountId?: string | null }[],
): Promise<void> {
  const glAccountIds = uniq(items.flatMap((item) => item.glAccountId ?? []));
  if (glAccountIds.length === 0) {
    return;
  }
  const categories = await selectCategories(database, communityId)
    .where(isAnyOf('id', glAccountIds))
    .execute();
  if (categories.length < glAccountIds.length) {
    throw new NotFoundError();
  }
}

export function listGlAccounts(
  database: Database,
  communityId: string,
  page: PageRequest,
): Promise<Page<GlAccount>> {
  return listPage(database, selectCategories(database, communityId), page, {
    direction: 'asc',
    columns: { name: textKey },
  });
}
