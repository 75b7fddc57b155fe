import { randomUUID } from 'node:crypto';
import {
  calendarDateField,
  endpoints,
  formatDate,
  MAILING_METHOD_LABELS,
  type CalendarDate,
  type EndpointRequest,
  type LetterEventKind,
  type Mailing,
  type MailingSummary,
  type Page,
  type PageRequest,
} from '@hoa/contract';
import { isEqual, uniq } from 'es-toolkit';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { assertNoEditConflict } from '../../../db/edit-conflicts';
import { isAnyOf } from '../../../db/expressions';
import { isRepeatedCreate } from '../../../db/idempotency';
import { insertRows } from '../../../db/insert-rows';
import { listPage, sequenceNumberKey } from '../../../db/pagination';
import type { DB } from '../../../db/schema';
import { NotFoundError, ValidationError } from '../../../errors';
import { selectAuthorName } from '../../people/auth';
import { recordLetterAuditEvent, recordLetterEvents } from './history';
import { lockLetters, type LetterRecord } from './queries';

type MailingFields = Omit<MailingSummary, 'id'>;

const MAILING_COLUMNS = ['mailings.id', 'mailings.mailedOn', 'method', 'trackingNumber'] as const;

const AUDIT_VERBS = {
  mailed: 'Mailed',
  mailing_corrected: 'Corrected the mailing of',
  mailing_removed: 'Removed the record of mailing',
} satisfies Partial<Record<LetterEventKind, string>>;

function selectMailings(
  database: Database,
  communityId: string,
): SelectQueryBuilder<DB, 'mailings', Mailing & { sequenceNumber: number }> {
  const letterCount = sql<number>`(select count(*) from letter_mailings where mailing_id = mailings.id)`;
  const unitLabel = sql<string | null>`(
    select min(label) from letter_mailings
    join letters on letters.id = letter_id
    join ownerships on ownerships.id = letters.ownership_id
    join units on units.id = ownerships.unit_id
    where mailing_id = mailings.id having count(distinct units.id) = 1
  )`;
  return database
    .selectFrom('mailings')
    .select([...MAILING_COLUMNS, 'sequenceNumber', 'revision', letterCount.as('letterCount')])
    .select([unitLabel.as('unitLabel'), selectAuthorName('mailings.createdBy').as('authorName')])
    .where('communityId', '=', communityId);
}

export function getMailing(database: Database, communityId: string, mailingId: string): Promise<Mailing> {
  return selectMailings(database, communityId)
    .where('id', '=', mailingId)
    .executeTakeFirstOrThrow(() => new NotFoundError());
}

/** Returns the latest mailing first. */
export function listMailings(
  database: Database,
  communityId: string,
  pageRequest: PageRequest,
): Promise<Page<Mailing>> {
  return listPage(database, selectMailings(database, communityId), pageRequest, {
    direction: 'desc',
    columns: { mailedOn: calendarDateField, sequenceNumber: sequenceNumberKey },
  });
}

export function listLetterMailings(database: Database, letterId: string): Promise<MailingSummary[]> {
  return database
    .selectFrom('letterMailings')
    .innerJoin('mailings', 'mailings.id', 'letterMailings.mailingId')
    .select(MAILING_COLUMNS)
    .where('letterId', '=', letterId)
    .orderBy('mailedOn')
    .orderBy('sequenceNumber')
    .execute();
}

function assertMailingDate(mailedOn: CalendarDate, letters: LetterRecord[], today: CalendarDate): void {
  const earliestDate =
    letters
      .map(({ issuedOn }) => issuedOn)
      .sort()
      .at(-1) ?? today;
  if (mailedOn < earliestDate || mailedOn > today) {
    throw new ValidationError({
      mailedOn: `Choose a date from ${formatDate(earliestDate, 'long')} to today.`,
    });
  }
}

/** Copies to each of `letters`, which the caller has locked, the first mailing that delivers it, and logs the change. */
async function applyMailingChange(
  transaction: Transaction,
  member: Member,
  letters: LetterRecord[],
  { kind, mailing }: { kind: keyof typeof AUDIT_VERBS; mailing: MailingFields },
): Promise<void> {
  const letterIds = letters.map(({ id }) => id);
  await sql`
    update letters set (mailed_on, mailing_method) = (
      select mailings.mailed_on, method from letter_mailings join mailings on mailings.id = mailing_id
      where letter_id = letters.id and (paper_rule <> 'certified' or method <> 'first_class')
      order by mailings.mailed_on, sequence_number limit 1
    )
    where ${isAnyOf('id', letterIds)}
  `.execute(transaction);
  const detail = `${MAILING_METHOD_LABELS[mailing.method]} on ${formatDate(mailing.mailedOn, 'medium')}`;
  await recordLetterEvents(transaction, member, letters, { kind, details: [detail, mailing.trackingNumber] });
  await recordLetterAuditEvent(transaction, member, letters, { verb: AUDIT_VERBS[kind], detail });
}

/** Leaves out a letter that already has the same record, as when two board members record one batch. */
export function createMailing(
  database: Database,
  member: Member,
  input: EndpointRequest<typeof endpoints.createMailing>,
): Promise<Mailing> {
  const { communityId, userId: createdBy } = member;
  const { id = randomUUID(), letterIds, ...mailing } = input;
  return database.transaction().execute(async (transaction) => {
    if (await isRepeatedCreate(transaction, member, 'mailings', input.id)) {
      return getMailing(transaction, communityId, id);
    }
    const letters = await lockLetters(transaction, member, letterIds);
    assertMailingDate(mailing.mailedOn, letters, member.today);
    const duplicates = await transaction
      .selectFrom('letterMailings')
      .innerJoin('mailings', 'mailings.id', 'letterMailings.mailingId')
      .select(['letterId', 'mailingId'])
      .where(isAnyOf('letterId', letterIds))
      .where((builder) => builder.and(mailing))
      .execute();
    const duplicateIds = new Set(duplicates.map(({ letterId }) => letterId));
    const newLetters = letters.filter((letter) => !duplicateIds.has(letter.id));
    const [firstDuplicate] = duplicates;
    if (firstDuplicate !== undefined && newLetters.length === 0) {
      return getMailing(transaction, communityId, firstDuplicate.mailingId);
    }

    await transaction
      .insertInto('mailings')
      .values({ ...mailing, id, communityId, createdBy })
      .execute();
    const rows = newLetters.map((letter) => ({ communityId, mailingId: id, letterId: letter.id }));
    await insertRows(transaction, 'letterMailings', rows);
    await applyMailingChange(transaction, member, newLetters, { kind: 'mailed', mailing });
    return getMailing(transaction, communityId, id);
  });
}

async function lockMailing(
  transaction: Transaction,
  member: Member,
  mailingId: string,
): Promise<{ mailing: MailingFields; letters: LetterRecord[] }> {
  const mailing = await transaction
    .selectFrom('mailings')
    .select(['mailedOn', 'method', 'trackingNumber'])
    .where((builder) => builder.and({ communityId: member.communityId, id: mailingId }))
    .forUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError());
  const rows = await transaction
    .selectFrom('letterMailings')
    .select('letterId')
    .where('mailingId', '=', mailingId)
    .execute();
  const letterIds = rows.map(({ letterId }) => letterId);
  return { mailing, letters: await lockLetters(transaction, member, letterIds) };
}

export function updateMailing(
  database: Database,
  member: Member,
  mailingId: string,
  { baseRevision, ...changes }: EndpointRequest<typeof endpoints.updateMailing>,
): Promise<Mailing> {
  return database.transaction().execute(async (transaction) => {
    const { mailing, letters } = await lockMailing(transaction, member, mailingId);
    await assertNoEditConflict(transaction, 'mailings', { id: mailingId, baseRevision, changes });
    assertMailingDate(changes.mailedOn, letters, member.today);
    if (!isEqual(changes, mailing)) {
      await transaction.updateTable('mailings').set(changes).where('id', '=', mailingId).execute();
      await applyMailingChange(transaction, member, letters, { kind: 'mailing_corrected', mailing: changes });
    }
    return getMailing(transaction, member.communityId, mailingId);
  });
}

/** Takes `letterIds` out of the record `mailingId`, or out of all records, and deletes a record that is left empty. */
export async function deleteLetterMailings(
  transaction: Transaction,
  letterIds: string[],
  mailingId?: string,
): Promise<void> {
  const rows = await transaction
    .deleteFrom('letterMailings')
    .where(isAnyOf('letterId', letterIds))
    .where((builder) => builder.and({ mailingId }))
    .returning('mailingId')
    .execute();
  await transaction
    .deleteFrom('mailings')
    .where(isAnyOf('id', uniq(rows.map((row) => row.mailingId))))
    .where(sql<SqlBool>`not exists (select from letter_mailings where mailing_id = mailings.id)`)
    .execute();
}

/** With `letterId`, takes only that letter out of the record. A letter that needs paper returns to To mail. */
export function deleteMailing(
  database: Database,
  member: Member,
  mailingId: string,
  letterId?: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { mailing, letters } = await lockMailing(transaction, member, mailingId);
    const removedLetters = letters.filter(({ id }) => letterId === undefined || id === letterId);
    if (removedLetters.length === 0) {
      throw new NotFoundError();
    }
    const removedIds = removedLetters.map(({ id }) => id);
    await deleteLetterMailings(transaction, removedIds, mailingId);
    await applyMailingChange(transaction, member, removedLetters, { kind: 'mailing_removed', mailing });
  });
}
