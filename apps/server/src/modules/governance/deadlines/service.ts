import { randomUUID } from 'node:crypto';
import {
  DEFAULT_LEAD_DAYS,
  endpoints,
  formatDate,
  getDayOfMonth,
  type CommunityMember,
  type Deadline,
  type EndpointRequest,
} from '@hoa/contract';
import type { Selectable } from 'kysely';
import type { Actor, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { assertNoEditConflict } from '../../../db/edit-conflicts';
import { isRepeatedCreate } from '../../../db/idempotency';
import type { Deadlines } from '../../../db/schema';
import { ConflictError, NotFoundError } from '../../../errors';
import { getBoardMember, lockCommunity } from '../../people/communities';
import { recordAuditEvent } from '../../platform/audit-log';
import { getDeadline } from './queries';

// Every write holds the community lock, as a change of role does. So no deadline is assigned to someone who is leaving the board.

type DeadlineFields = EndpointRequest<typeof endpoints.createDeadline>;

async function assertVendorExists(transaction: Transaction, communityId: string, id: string): Promise<void> {
  await transaction
    .selectFrom('vendors')
    .select('id')
    .where((builder) => builder.and({ communityId, id }))
    .executeTakeFirstOrThrow(() => new NotFoundError());
}

/** Keeps the document from being deleted until the transaction ends. Returns false if it no longer exists. */
export async function lockDocumentKey(
  transaction: Transaction,
  communityId: string,
  id: string,
): Promise<boolean> {
  const document = await transaction
    .selectFrom('documents')
    .select('id')
    .where((builder) => builder.and({ communityId, id }))
    .forKeyShare()
    .executeTakeFirst();
  return document !== undefined;
}

async function assertReferencesExist(
  transaction: Transaction,
  communityId: string,
  { vendorId, documentId, assigneeMembershipId }: Partial<DeadlineFields>,
): Promise<void> {
  if (vendorId) {
    await assertVendorExists(transaction, communityId, vendorId);
  }
  if (documentId && !(await lockDocumentKey(transaction, communityId, documentId))) {
    throw new ConflictError('document_deleted', 'That document was deleted. Choose another, or none.');
  }
  if (assigneeMembershipId) {
    await getBoardMember(transaction, communityId, assigneeMembershipId);
  }
}

/** Takes the community lock, and returns the deadline's row. */
export async function lockDeadline(
  transaction: Transaction,
  communityId: string,
  id: string,
): Promise<Selectable<Deadlines>> {
  await lockCommunity(transaction, communityId);
  return transaction
    .selectFrom('deadlines')
    .selectAll()
    .where((builder) => builder.and({ communityId, id }))
    .executeTakeFirstOrThrow(() => new NotFoundError());
}

export function recordDeadlineEvent(
  transaction: Transaction,
  actor: Actor,
  verb: 'Added' | 'Changed' | 'Deleted' | 'Completed' | 'Reopened',
  { id, title, dueOn }: Pick<Deadline, 'id' | 'title' | 'dueOn'>,
): Promise<void> {
  const summary = `${verb} the deadline “${title}”, due ${formatDate(dueOn, 'medium')}`;
  return recordAuditEvent(transaction, actor, 'deadlines', summary, { type: 'deadline', id });
}

export async function insertDeadline(
  transaction: Transaction,
  actor: Actor,
  fields: DeadlineFields,
): Promise<void> {
  const { dueOn, leadDays = DEFAULT_LEAD_DAYS } = fields;
  const { communityId, userId: createdBy } = actor;
  const { id } = await transaction
    .insertInto('deadlines')
    .values({ ...fields, leadDays, dueDay: getDayOfMonth(dueOn), communityId, createdBy })
    .returning('id')
    .executeTakeFirstOrThrow();
  await recordDeadlineEvent(transaction, actor, 'Added', { ...fields, id });
}

export function createDeadline(database: Database, member: Member, input: DeadlineFields): Promise<Deadline> {
  const { id = randomUUID() } = input;
  const { communityId } = member;
  return database.transaction().execute(async (transaction) => {
    if (!(await isRepeatedCreate(transaction, member, 'deadlines', input.id))) {
      await lockCommunity(transaction, communityId);
      await assertReferencesExist(transaction, communityId, input);
      await insertDeadline(transaction, member, { ...input, id });
    }
    return getDeadline(transaction, communityId, id);
  });
}

export function updateDeadline(
  database: Database,
  member: Member,
  id: string,
  { baseRevision, ...changes }: EndpointRequest<typeof endpoints.updateDeadline>,
): Promise<Deadline> {
  const { communityId } = member;
  return database.transaction().execute(async (transaction) => {
    const previous = await lockDeadline(transaction, communityId, id);
    if (previous.completedOn !== null) {
      throw new ConflictError(
        'deadline_completed',
        "This deadline is marked as done, so it can't be changed.",
      );
    }
    await assertReferencesExist(transaction, communityId, changes);
    await assertNoEditConflict(transaction, 'deadlines', { id, baseRevision, changes });
    const { dueOn = previous.dueOn } = changes;
    const dueDay = dueOn === previous.dueOn ? previous.dueDay : getDayOfMonth(dueOn);
    await transaction
      .updateTable('deadlines')
      .set({ ...changes, dueDay })
      .where('id', '=', id)
      .execute();
    const deadline = await getDeadline(transaction, communityId, id);
    if (deadline.revision !== previous.revision) {
      await recordDeadlineEvent(transaction, member, 'Changed', deadline);
    }
    return deadline;
  });
}

export function deleteDeadline(database: Database, member: Member, id: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const deadline = await lockDeadline(transaction, member.communityId, id);
    await transaction.deleteFrom('deadlines').where('id', '=', id).execute();
    await recordDeadlineEvent(transaction, member, 'Deleted', deadline);
  });
}

/** For a member who leaves the board. Their deadlines stay with the whole board. The caller holds the community lock. */
export async function unassignDeadlines(
  transaction: Transaction,
  actor: Actor,
  { id, name }: CommunityMember,
): Promise<void> {
  const deadlines = await transaction
    .updateTable('deadlines')
    .set({ assigneeMembershipId: null })
    .where('assigneeMembershipId', '=', id)
    .returning(['id', 'title', 'completedOn'])
    .execute();
  for (const { id: deadlineId, title } of deadlines.filter(({ completedOn }) => completedOn === null)) {
    await recordAuditEvent(
      transaction,
      actor,
      'deadlines',
      `Unassigned the deadline “${title}”, because ${name} left the board`,
      { type: 'deadline', id: deadlineId },
    );
  }
}
