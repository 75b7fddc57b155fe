import { randomUUID } from 'node:crypto';
import {
  endpoints,
  isSameText,
  LIMITS,
  TAX_CLASSES_BY_TYPE,
  type EndpointRequest,
  type GlAccount,
} from '@hoa/contract';
import { compact, pick } from 'es-toolkit';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { assertNoEditConflict } from '../../../db/edit-conflicts';
import { isRepeatedCreate } from '../../../db/idempotency';
import { ConflictError, ValidationError } from '../../../errors';
import { recordAuditEvent, recordAuditEvents } from '../../platform/audit-log';
import { lockJournal, type JournalScope } from '../journal';
import { getCategory } from './queries';

async function assertValidCategory(
  { transaction, actor }: JournalScope,
  { id, name, type, taxClass }: Pick<GlAccount, 'id' | 'name' | 'type' | 'taxClass'>,
): Promise<void> {
  if (!TAX_CLASSES_BY_TYPE[type].includes(taxClass)) {
    throw new ValidationError({ taxClass: 'Choose how it counts at tax time.' });
  }
  const otherGlAccounts = await transaction
    .selectFrom('glAccounts')
    .select(['name', 'isArchived', 'taxClass'])
    .where('communityId', '=', actor.communityId)
    .where('id', '!=', id)
    .execute();
  const duplicate = otherGlAccounts.find((glAccount) => isSameText(glAccount.name, name));
  if (duplicate !== undefined) {
    const message = duplicate.isArchived
      ? 'An archived category has this name.'
      : 'This name is already in use.';
    throw new ConflictError('category_exists', message, 'name');
  }
  if (otherGlAccounts.filter((glAccount) => glAccount.taxClass !== null).length >= LIMITS.categoryCount) {
    throw new ConflictError(
      'too_many_categories',
      `You can have at most ${LIMITS.categoryCount} categories.`,
    );
  }
}

export function createGlAccount(
  database: Database,
  member: Member,
  input: EndpointRequest<typeof endpoints.createGlAccount>,
): Promise<GlAccount> {
  const { communityId, userId: createdBy } = member;
  const { id = randomUUID(), name, type, taxClass = TAX_CLASSES_BY_TYPE[input.type][0] } = input;
  return database.transaction().execute(async (transaction) => {
    if (!(await isRepeatedCreate(transaction, member, 'glAccounts', input.id))) {
      const category = { id, name, type, taxClass };
      await assertValidCategory(await lockJournal(transaction, member), category);
      await transaction
        .insertInto('glAccounts')
        .values({ ...category, communityId, createdBy })
        .execute();
      await recordAuditEvent(transaction, member, 'money', `Added the category “${name}”`, {
        type: 'gl_accounts',
      });
    }
    return getCategory(transaction, communityId, id);
  });
}

function listChangeSummaries(previous: GlAccount, category: GlAccount): string[] {
  const subject = `the category “${previous.name}”`;
  return compact([
    category.name !== previous.name && `Renamed ${subject} to “${category.name}”`,
    category.taxClass !== previous.taxClass && `Changed how ${subject} counts at tax time`,
    category.isArchived !== previous.isArchived &&
      `${category.isArchived ? 'Archived' : 'Restored'} ${subject}`,
  ]);
}

export function updateGlAccount(
  database: Database,
  member: Member,
  id: string,
  { baseRevision, ...changes }: EndpointRequest<typeof endpoints.updateGlAccount>,
): Promise<GlAccount> {
  return database.transaction().execute(async (transaction) => {
    const journal = await lockJournal(transaction, member);
    const previous = await getCategory(transaction, member.communityId, id);
    await assertNoEditConflict(transaction, 'glAccounts', { id, baseRevision, changes });
    const category = { ...previous, ...changes };
    if (category.isArchived && category.role !== null) {
      throw new ConflictError(
        'category_required',
        "The app uses this category by itself, so it can't be archived.",
      );
    }
    await assertValidCategory(journal, category);
    await transaction
      .updateTable('glAccounts')
      .set(pick(category, ['name', 'taxClass', 'isArchived']))
      .where('id', '=', id)
      .execute();
    await recordAuditEvents(
      transaction,
      member,
      'money',
      listChangeSummaries(previous, category).map((summary) => ({
        summary,
        record: { type: 'gl_accounts' },
      })),
    );
    return getCategory(transaction, member.communityId, id);
  });
}
