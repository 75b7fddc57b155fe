import {
  formatCount,
  formatLetterName,
  formatUnitName,
  joinDetails,
  type LetterEvent,
  type LetterEventKind,
} from '@hoa/contract';
import { compact } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { Actor } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { insertRows } from '../../../db/insert-rows';
import { selectAuthorName } from '../../people/auth';
import { recordAuditEvent, type AuditRecord } from '../audit-log';
import type { LetterRecord } from './queries';

export interface LetterActor extends Actor {
  /** True for an owner who uses a letter's link, and so has no `userId`. */
  isByLink?: boolean;
}

/** The author of a row of `table`, which has `created_by` and `is_by_link`. A link names no person. */
export function selectLetterAuthorName(table: string): RawBuilder<string> {
  return sql`case when ${sql.ref(`${table}.isByLink`)} then 'Owner (by link)' else ${selectAuthorName(`${table}.createdBy`)} end`;
}

export function recordLetterEvents(
  transaction: Transaction,
  actor: LetterActor,
  letters: LetterRecord[],
  { kind, details = [] }: { kind: LetterEventKind; details?: string[] },
): Promise<void> {
  const { communityId, userId: createdBy, now: createdAt, isByLink = false } = actor;
  const rows = letters.map((letter) => {
    const detail = joinDetails([formatLetterName(letter), ...details]);
    return { communityId, letterId: letter.id, kind, detail, isByLink, createdBy, createdAt };
  });
  return insertRows(transaction, 'letterEvents', rows);
}

export function listLetterEvents(database: Database, letterId: string): Promise<LetterEvent[]> {
  return database
    .selectFrom('letterEvents')
    .select(['id', 'kind', 'detail', 'createdAt', selectLetterAuthorName('letterEvents').as('authorName')])
    .where('letterId', '=', letterId)
    .orderBy('id')
    .execute();
}

/** Formats `notice 12 to Unit 4B`, or `12 letters`. */
function describeLetters(letters: LetterRecord[]): string {
  const [letter] = letters;
  return letter !== undefined && letters.length === 1
    ? `${formatLetterName(letter).toLowerCase()} to ${formatUnitName(letter.unitLabel)}`
    : formatCount(letters.length, 'letter');
}

function getAuditRecord(letters: LetterRecord[]): AuditRecord {
  const [letter] = letters;
  return letter !== undefined && letters.length === 1
    ? { type: 'letter', id: letter.id }
    : { type: 'mailings' };
}

/** Writes an Activity line such as "Mailed 12 letters: First-class mail". */
export function recordLetterAuditEvent(
  transaction: Transaction,
  actor: LetterActor,
  letters: LetterRecord[],
  { verb, detail }: { verb: string; detail?: string },
): Promise<void> {
  const action = compact([verb, describeLetters(letters), actor.isByLink && '(the owner, by link)']).join(
    ' ',
  );
  return recordAuditEvent(
    transaction,
    actor,
    'notices',
    compact([action, detail]).join(': '),
    getAuditRecord(letters),
  );
}
