import type { ViolationEvent, ViolationEventKind } from '@hoa/contract';
import type { Member } from '../../context';
import type { Database, Transaction } from '../../db/connection';
import { selectAuthorName } from '../auth';

interface NewViolationEvent {
  violationId: string;
  kind: ViolationEventKind;
  /** Shown to the board under the event's title. */
  detail?: string;
}

export async function recordViolationEvent(
  transaction: Transaction,
  member: Member,
  event: NewViolationEvent,
): Promise<void> {
  await transaction
    .insertInto('violationEvents')
    .values({ ...event, communityId: member.communityId, createdBy: member.userId, createdAt: member.now })
    .execute();
}

export function listViolationEvents(database: Database, violationId: string): Promise<ViolationEvent[]> {
  return database
    .selectFrom('violationEvents')
    .select(['id', 'kind', 'detail', 'createdAt'])
    .select(selectAuthorName('violationEvents.createdBy').as('authorName'))
    .where('violationId', '=', violationId)
    .orderBy('id')
    .execute();
}
