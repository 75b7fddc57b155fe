import {
  endpoints,
  MAX_MAILING_LETTER_COUNT,
  type CalendarDate,
  type EndpointRequest,
  type EndpointResponse,
  type LetterKind,
  type LetterToMail,
} from '@hoa/contract';
import { intersectionBy, sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Actor, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { selectOwnerNames } from '../../people/communities';
import { selectMailingAddress } from './addressees';
import { recordLetterAuditEvent, recordLetterEvents } from './history';
import {
  lockLetters,
  selectLetterRows,
  selectLetters,
  selectNeedsMailing,
  type CommunityDate,
  type LetterQuery,
  type LetterRecord,
} from './queries';

export interface ToMailCount {
  kind: LetterKind;
  letterCount: number;
  /** When the oldest of them entered To mail. */
  earliestDate: CalendarDate;
}

/** In the order of a print run. */
export function selectEnvelopes(database: Database, communityId: string): LetterQuery<LetterToMail> {
  return (
    selectLetterRows(database, communityId)
      .select(['letters.id', 'number', 'kind', 'title', 'subject', 'issuedOn', 'isPrinted', 'mailBy'])
      .select([
        'ownershipId',
        'unitId',
        'label as unitLabel',
        selectOwnerNames('ownerships.id').as('ownerNames'),
      ])
      .select([
        selectMailingAddress().as('mailingAddress'),
        sql<boolean>`paper_rule = 'certified'`.as('isCertified'),
      ])
      .$narrowType<{ kind: LetterKind }>()
      .orderBy('isCertified', 'desc')
      // Letters that cannot be mailed must not fill a run.
      .orderBy(sql`${selectMailingAddress()} is null`)
      .orderBy('number')
      .limit(MAX_MAILING_LETTER_COUNT)
  );
}

export function countLettersToMail(
  database: Database,
  { communityId, today }: CommunityDate,
): Promise<ToMailCount[]> {
  return database
    .selectFrom('letters')
    .select(({ fn }) => [
      'kind',
      fn.countAll<number>().as('letterCount'),
      fn.min<CalendarDate>('needsMailingFrom').as('earliestDate'),
    ])
    .where('communityId', '=', communityId)
    .where(selectNeedsMailing(today))
    .groupBy('kind')
    .orderBy('kind')
    .$narrowType<{ kind: LetterKind }>()
    .execute();
}

export async function listLettersToMail(
  database: Database,
  scope: CommunityDate,
): Promise<EndpointResponse<typeof endpoints.listLettersToMail>> {
  const [letters, counts] = await Promise.all([
    selectEnvelopes(database, scope.communityId).where(selectNeedsMailing(scope.today)).execute(),
    countLettersToMail(database, scope),
  ]);
  return { letters, totalCount: sumBy(counts, ({ letterCount }) => letterCount) };
}

/** Returns the letters of `kind` that are in To mail, oldest first. */
export function listUnmailedLetters(
  database: Database,
  scope: CommunityDate,
  kind: LetterKind,
): Promise<LetterRecord[]> {
  return selectLetters(database, scope)
    .where(selectNeedsMailing(scope.today))
    .where('kind', '=', kind)
    .orderBy('number')
    .execute();
}

export function markLettersPrinted(database: Database, member: Member, letterIds: string[]): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockLetters(transaction, member, letterIds);
    await transaction
      .updateTable('letters')
      .set({ isPrinted: true })
      .where(isAnyOf('id', letterIds))
      .execute();
  });
}

/** Takes the ownership's letters of `kinds` out of To mail, and keeps them from entering it. The caller holds its lock. */
export async function cancelPendingMailings(
  transaction: Transaction,
  actor: Actor,
  { ownershipId, kinds }: { ownershipId: string; kinds: readonly LetterKind[] },
): Promise<void> {
  const rows = await transaction
    .selectFrom('letters')
    .select('id')
    .where('ownershipId', '=', ownershipId)
    .where(isAnyOf('kind', kinds))
    .where('needsMailingFrom', 'is not', null)
    .execute();
  const letterIds = rows.map(({ id }) => id);
  const letters = await lockLetters(transaction, actor, letterIds);
  await transaction
    .updateTable('letters')
    .set({ isMailingCanceled: true })
    .where(isAnyOf('id', letterIds))
    .execute();
  await recordLetterEvents(transaction, actor, letters, { kind: 'mailing_canceled' });
}

export function setMailingCanceled(
  database: Database,
  member: Member,
  { letterIds, isCanceled }: EndpointRequest<typeof endpoints.setMailingCanceled>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const letters = await lockLetters(transaction, member, letterIds);
    const changedRows = await transaction
      .updateTable('letters')
      .set({ isMailingCanceled: isCanceled })
      .where(isAnyOf('id', letterIds))
      .where('isMailingCanceled', '!=', isCanceled)
      .returning('id')
      .execute();
    const changedLetters = intersectionBy(letters, changedRows, ({ id }) => id);
    if (changedLetters.length > 0) {
      const { kind, verb } = isCanceled
        ? ({ kind: 'mailing_canceled', verb: 'Chose not to mail' } as const)
        : ({ kind: 'mailing_restored', verb: 'Chose after all to mail' } as const);
      await recordLetterEvents(transaction, member, changedLetters, { kind });
      await recordLetterAuditEvent(transaction, member, changedLetters, { verb });
    }
  });
}
