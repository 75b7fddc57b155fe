import { randomUUID } from 'node:crypto';
import {
  isSameText,
  normalizeText,
  RULE_FIELD_NAMES,
  type EndpointRequest,
  type endpoints,
  type Page,
  type PageRequest,
  type RuleFields,
  type SavedRule,
} from '@hoa/contract';
import { pick } from 'es-toolkit';
import { sql } from 'kysely';
import pg from 'pg';
import type { Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { assertNoEditConflict } from '../../../db/edit-conflicts';
import { isRepeatedCreate } from '../../../db/idempotency';
import { listPage, textKey } from '../../../db/pagination';
import { ConflictError, NotFoundError } from '../../../errors';
import { recordAuditEvent } from '../../platform/audit-log';

function createRuleExistsError(): ConflictError {
  return new ConflictError('rule_exists', 'A saved rule already has this category.', 'category');
}

function throwRuleWriteError(error: unknown): never {
  if (error instanceof pg.DatabaseError && error.constraint === 'saved_rules_category_key') {
    throw createRuleExistsError();
  }
  throw error;
}

function lockRuleOfCategory(
  transaction: Transaction,
  communityId: string,
  category: string,
): Promise<SavedRule | undefined> {
  return transaction
    .selectFrom('savedRules')
    .selectAll()
    .where('communityId', '=', communityId)
    .where(sql`normalize_text(category)`, '=', normalizeText(category))
    .orderBy('category')
    .forNoKeyUpdate()
    .executeTakeFirst();
}

async function assertCategoryAvailable(
  transaction: Transaction,
  communityId: string,
  category: string,
): Promise<void> {
  if ((await lockRuleOfCategory(transaction, communityId, category)) !== undefined) {
    throw createRuleExistsError();
  }
}

export function listSavedRules(
  database: Database,
  communityId: string,
  pageRequest: PageRequest,
): Promise<Page<SavedRule>> {
  const query = database.selectFrom('savedRules').selectAll().where('communityId', '=', communityId);
  return listPage(database, query, pageRequest, { direction: 'asc', columns: { category: textKey } });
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
      await assertCategoryAvailable(transaction, member.communityId, input.category);
      await transaction
        .insertInto('savedRules')
        .values({ ...input, id, communityId: member.communityId, createdBy: member.userId })
        .execute()
        .catch(throwRuleWriteError);
      await recordAuditEvent(transaction, member, 'settings', `Added the rule “${input.category}”`, {
        type: 'saved_rules',
      });
    }
    return getSavedRule(transaction, member.communityId, id);
  });
}

/** Replaces the saved rule that has the same category, unless `baseRevision` shows that its wording is unseen. */
export async function upsertSavedRule(
  transaction: Transaction,
  member: Member,
  source: RuleFields,
  baseRevision: number | null | undefined,
): Promise<void> {
  const fields = pick(source, RULE_FIELD_NAMES);
  const rule = await lockRuleOfCategory(transaction, member.communityId, fields.category);
  const isReplacement = rule !== undefined && RULE_FIELD_NAMES.some((name) => rule[name] !== fields[name]);
  if (isReplacement && baseRevision !== undefined && baseRevision !== rule.revision) {
    throw new ConflictError(
      'rule_changed',
      `Someone else just changed the saved rule “${rule.category}”. Save again to see it first.`,
    );
  }
  await transaction
    .insertInto('savedRules')
    .values({ ...fields, id: rule?.id, communityId: member.communityId, createdBy: member.userId })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(fields))
    .execute()
    .catch(throwRuleWriteError);
  await recordAuditEvent(transaction, member, 'settings', `Saved the rule “${fields.category}”`, {
    type: 'saved_rules',
  });
}

export function updateSavedRule(
  database: Database,
  member: Member,
  ruleId: string,
  { baseRevision, ...changes }: EndpointRequest<typeof endpoints.updateSavedRule>,
): Promise<SavedRule> {
  return database.transaction().execute(async (transaction) => {
    const { id, category } = await getSavedRule(transaction, member.communityId, ruleId);
    await assertNoEditConflict(transaction, 'savedRules', { id, baseRevision, changes });
    if (!isSameText(changes.category, category)) {
      await assertCategoryAvailable(transaction, member.communityId, changes.category);
    }
    const rule = await transaction
      .updateTable('savedRules')
      .set(changes)
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow(() => new NotFoundError())
      .catch(throwRuleWriteError);
    await recordAuditEvent(transaction, member, 'settings', `Changed the rule “${rule.category}”`, {
      type: 'saved_rules',
    });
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
    await recordAuditEvent(transaction, member, 'settings', `Deleted the rule “${category}”`, {
      type: 'saved_rules',
    });
  });
}
