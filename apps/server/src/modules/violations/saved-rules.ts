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
import { assertNoEditConflict } from '../../db/edit-conflicts';
import { isRepeatedCreate } from '../../db/idempotency';
import { createPage, decodeCursor } from '../../db/pagination';
import { ConflictError, NotFoundError } from '../../errors';
import { recordAuditEvent } from '../audit-log';

type RuleFields = Omit<SavedRule, 'id' | 'revision'>;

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

export function getSavedRule(database: Database, communityId: string, ruleId: string): Promise<SavedRule> {
  return database
    .selectFrom('savedRules')
    .selectAll()
    .where((builder) => builder.and({ communityId, id: ruleId }))
    .executeTakeFirstOrThrow(() => new NotFoundError());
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
      await recordAuditEvent(transaction, member, 'settings', `Added the rule “${input.category}”`);
    }
    return getSavedRule(transaction, member.communityId, id);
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
  await recordAuditEvent(transaction, member, 'settings', `Saved the rule “${fields.category}”`);
}

export function updateSavedRule(
  database: Database,
  member: Member,
  ruleId: string,
  { baseRevision, ...changes }: EndpointRequest<typeof endpoints.updateSavedRule>,
): Promise<SavedRule> {
  return database.transaction().execute(async (transaction) => {
    const { id } = await getSavedRule(transaction, member.communityId, ruleId);
    await assertNoEditConflict(transaction, 'savedRules', { id, baseRevision, changes });
    const rule = await transaction
      .updateTable('savedRules')
      .set(changes)
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow(() => new NotFoundError())
      .catch(throwRuleWriteError);
    await recordAuditEvent(transaction, member, 'settings', `Changed the rule “${rule.category}”`);
    return rule;
  });
}

export function deleteSavedRule(database: Database, member: Member, ruleId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { category } = await transaction
      .deleteFrom('savedRules')
      .where((builder) => builder.and({ communityId: member.communityId, id: ruleId }))
      .returning('category')
      .executeTakeFirstOrThrow(() => new NotFoundError());
    await recordAuditEvent(transaction, member, 'settings', `Deleted the rule “${category}”`);
  });
}
