import { randomUUID } from 'node:crypto';
import {
  createTextField,
  LIMITS,
  type EndpointRequest,
  type endpoints,
  type Page,
  type PageRequest,
  type SavedRule,
} from '@hoa/contract';
import { pick } from 'es-toolkit';
import { sql } from 'kysely';
import pg from 'pg';
import type { Member } from '../../context';
import type { Database, Transaction } from '../../db/connection';
import { isRepeatedCreate } from '../../db/idempotency';
import { createPage, decodeCursor } from '../../db/pagination';
import { ConflictError, NotFoundError } from '../../errors';

type RuleFields = Omit<SavedRule, 'id'>;

function throwRuleWriteError(error: unknown): never {
  if (error instanceof pg.DatabaseError && error.constraint === 'saved_rules_category_key') {
    throw new ConflictError('rule_exists', 'A saved rule already has this category.', 'category');
  }
  throw error;
}

export async function listSavedRules(
  database: Database,
  communityId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<SavedRule>> {
  const rules = await database
    .selectFrom('savedRules')
    .selectAll()
    .where('communityId', '=', communityId)
    .where('category', '>', decodeCursor(createTextField(LIMITS.titleLength), cursor) ?? '')
    .orderBy('category')
    .limit(limit + 1)
    .execute();
  return createPage(rules, limit, (rule) => rule.category);
}

export function createSavedRule(
  database: Database,
  member: Member,
  input: EndpointRequest<typeof endpoints.createSavedRule>,
): Promise<SavedRule> {
  const id = input.id ?? randomUUID();
  return database.transaction().execute(async (transaction) => {
    if (!(await isRepeatedCreate(transaction, member, 'savedRules', input.id))) {
      await transaction
        .insertInto('savedRules')
        .values({ ...input, id, communityId: member.communityId, createdBy: member.userId })
        .execute()
        .catch(throwRuleWriteError);
    }
    return transaction.selectFrom('savedRules').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  });
}

/** Replaces the saved rule that has the same category, ignoring case. */
export async function upsertSavedRule(
  transaction: Transaction,
  member: Member,
  source: RuleFields,
): Promise<void> {
  const fields = pick(source, ['category', 'bylawRef', 'ruleText', 'correctiveAction']);
  await transaction
    .insertInto('savedRules')
    .values({ ...fields, communityId: member.communityId, createdBy: member.userId })
    .onConflict((conflict) => conflict.expression(sql`community_id, lower(category)`).doUpdateSet(fields))
    .execute();
}

export function updateSavedRule(
  database: Database,
  communityId: string,
  ruleId: string,
  fields: RuleFields,
): Promise<SavedRule> {
  return database
    .updateTable('savedRules')
    .set(fields)
    .where((builder) => builder.and({ communityId, id: ruleId }))
    .returningAll()
    .executeTakeFirstOrThrow(() => new NotFoundError())
    .catch(throwRuleWriteError);
}

export async function deleteSavedRule(
  database: Database,
  communityId: string,
  ruleId: string,
): Promise<void> {
  await database
    .deleteFrom('savedRules')
    .where((builder) => builder.and({ communityId, id: ruleId }))
    .returning('id')
    .executeTakeFirstOrThrow(() => new NotFoundError());
}
