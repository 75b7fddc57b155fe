import type { LetterEventKind, ViolationEvent, ViolationEventKind } from '@hoa/contract';
import { sql, type Selectable } from 'kysely';
import type { Database, Transaction } from '../../../db/connection';
import type { DB } from '../../../db/schema';
import { selectLetterAuthorName, type LetterActor } from '../../platform/letters';

interface NewViolationEvent {
  violationId: string;
  kind: Exclude<ViolationEventKind, LetterEventKind | 'fine_waived'>;
  /** Shown to the board under the event's title. */
  detail?: string;
}

type HistoryRow = Omit<Selectable<DB['violationEvents']>, 'kind'> & {
  kind: ViolationEventKind;
};

/** The stored events of all violations and their letters, and the waivers of their fines, which the ledger records as voids. */
export const violationHistory = sql<HistoryRow>`(
  select id, community_id, violation_id, kind::text, detail, created_by, created_at, is_by_link
  from violation_events
  union all
  select events.id, events.community_id, matter_id, events.kind::text, detail, events.created_by, events.created_at,
    is_by_link
  from letter_events as events join letters on letters.id = events.letter_id
  union all
  select sequence_number, community_id, violation_id, 'fine_waived',
    concat_ws(' · ', to_char(amount_cents / 100.0, 'FM$999,990.00'), nullif(void_reason, '')), voided_by, voided_at,
    false
  from ledger_entries where violation_id is not null and voided_at is not null
)`;

export async function recordViolationEvent(
  transaction: Transaction,
  { communityId, userId: createdBy, now: createdAt, isByLink }: LetterActor,
  event: NewViolationEvent,
): Promise<void> {
  await transaction
    .insertInto('violationEvents')
    .values({ ...event, communityId, createdBy, createdAt, isByLink })
    .execute();
}

export function listViolationEvents(
  database: Database,
  communityId: string,
  violationId: string,
): Promise<ViolationEvent[]> {
  return database
    .selectFrom(violationHistory.as('violationEvents'))
    .select(['id', 'kind', 'detail', 'createdAt'])
    .select(selectLetterAuthorName('violationEvents').as('authorName'))
    .where((builder) => builder.and({ communityId, violationId }))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}
