import {
  buildHttpRequest,
  canViewBoardRecords,
  canViewLedger,
  counterField,
  endpoints,
  LETTER_KINDS,
  LETTER_POLICIES,
  type EndpointRequest,
  type LetterSummary,
  type Page,
} from '@hoa/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import * as v from 'valibot';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { listPage } from '../../../db/pagination';
import { ForbiddenError, NotFoundError } from '../../../errors';
import {
  isCurrentLetter,
  selectLetters,
  selectNeedsMailing,
  type LetterQuery,
  type LetterRecord,
} from './queries';

/** A letter as one member may see it. For a tenant, `fileId` is the PDF of their copy. */
export interface AccessibleLetter extends LetterRecord, LetterSummary {
  /** The copy that the board sent to the member as a tenant, if any. */
  copyId: string | null;
}

interface MemberLetterRow extends LetterRecord {
  isUnread: boolean;
  copy: { id: string; fileId: string } | null;
}

/** The column is a 32-bit integer. */
const letterNumberKey = v.pipe(counterField, v.maxValue(2 ** 31 - 1));

const HOME_KINDS = LETTER_KINDS.filter((kind) => LETTER_POLICIES[kind].isShownOnHome);

const isNoticeOfEndedMeeting = sql<boolean>`(letters.kind = 'meeting_notice' and letters.matter_status = 'closed')`;

/** A `from` clause for the copy of the enclosing query's letter that `member` has as a current tenant. */
function buildOwnCopyFromClause({ membershipId, rentedOwnershipIds }: Member): RawBuilder<unknown> {
  return sql`
    from letter_copies join residents on residents.id = letter_copies.resident_id
    where letter_copies.letter_id = letters.id and residents.membership_id = ${membershipId}
      and ${isAnyOf('residents.ownershipId', rentedOwnershipIds)}
  `;
}

/** A reply from the board makes a letter of any kind unread again. */
function selectIsUnread(member: Member): RawBuilder<boolean> {
  const isUnreadAsOwner = sql`${isAnyOf('letters.ownershipId', member.ownershipIds)}
    and (
      (${isAnyOf('letters.kind', HOME_KINDS)} and ${isCurrentLetter} and not ${isNoticeOfEndedMeeting})
      or exists (select from letter_responses where letter_id = letters.id and is_from_board)
    )
    and not exists (select from letter_reads where user_id = ${member.userId} and letter_id = letters.id)`;
  const isUnreadAsTenant = sql`${isCurrentLetter}
    and exists (select ${buildOwnCopyFromClause(member)} and letter_copies.read_at is null)`;
  return sql`((${isUnreadAsOwner}) or (${isUnreadAsTenant}))`;
}

function selectIsOwn(member: Member): RawBuilder<SqlBool> {
  const { ownershipIds, rentedOwnershipIds } = member;
  return sql`${isAnyOf('letters.ownershipId', [...ownershipIds, ...rentedOwnershipIds])}
    and (${isAnyOf('letters.ownershipId', ownershipIds)} or exists (select ${buildOwnCopyFromClause(member)}))`;
}

function selectMemberLetters(database: Database, member: Member): LetterQuery<MemberLetterRow> {
  const copy = sql<MemberLetterRow['copy']>`(
    select json_build_object('id', letter_copies.id, 'fileId', letter_copies.file_id) ${buildOwnCopyFromClause(member)}
  )`;
  return selectLetters(database, member).select([copy.as('copy'), selectIsUnread(member).as('isUnread')]);
}

/** For a tenant, removes what passed between the board and the owners: delivery, acknowledgment and escalation. */
function toAccessibleLetter(member: Member, { copy, ...row }: MemberLetterRow): AccessibleLetter {
  const parameters = { communityId: row.communityId, letterId: row.id };
  const pdfUrl = buildHttpRequest(endpoints.downloadLetter, parameters).path;
  const letter = { ...row, pdfUrl, copyId: copy?.id ?? null, isTenantCopy: false };
  if (canViewLedger(member, row.ownershipId)) {
    return letter;
  }
  if (copy === null) {
    throw new ForbiddenError();
  }
  return {
    ...letter,
    isTenantCopy: true,
    fileId: copy.fileId,
    matterStatus: row.matterStatus === 'escalated' ? 'open' : row.matterStatus,
    deliveredOn: row.issuedOn,
    emailedAt: null,
    openedOn: null,
    acknowledgedAt: null,
    mailedOn: null,
    mailingMethod: null,
    needsMailing: false,
  };
}

/** Throws unless `member` is on the board, is a recipient of the letter or was sent a copy. */
export async function getAccessibleLetter(
  database: Database,
  member: Member,
  letterId: string,
): Promise<AccessibleLetter> {
  const row = await selectMemberLetters(database, member)
    .where('letters.id', '=', letterId)
    .executeTakeFirstOrThrow(() => new NotFoundError());
  return toAccessibleLetter(member, row);
}

export async function listLetters(
  database: Database,
  member: Member,
  {
    cursor,
    limit,
    isOwn,
    needsMailing,
    mailingId,
    ...columnFilters
  }: EndpointRequest<typeof endpoints.listLetters>,
): Promise<Page<AccessibleLetter>> {
  const canViewAll = canViewBoardRecords(member);
  let query = selectMemberLetters(database, member).where((builder) => builder.and(columnFilters));
  if (isOwn === true || !canViewAll) {
    query = query.where(selectIsOwn(member));
  }
  if (!canViewAll && (needsMailing ?? mailingId) !== undefined) {
    // These filters would tell a tenant how the owners are reached.
    query = query.where(isAnyOf('letters.ownershipId', member.ownershipIds));
  }
  if (needsMailing !== undefined) {
    const isInToMail = selectNeedsMailing(member.today);
    query = query.where((builder) => (needsMailing ? isInToMail : builder.not(isInToMail)));
  }
  if (mailingId !== undefined) {
    query = query.where(
      'letters.id',
      'in',
      database.selectFrom('letterMailings').select('letterId').where('mailingId', '=', mailingId),
    );
  }
  const page = await listPage(
    database,
    query,
    { cursor, limit },
    { direction: 'desc', columns: { number: letterNumberKey } },
  );
  return { ...page, items: page.items.map((row) => toAccessibleLetter(member, row)) };
}

/** Returns the letters that Home shows until `member` opens them, newest first. */
export async function listUnreadLetters(database: Database, member: Member): Promise<AccessibleLetter[]> {
  const rows = await selectMemberLetters(database, member)
    .where(selectIsOwn(member))
    .where(selectIsUnread(member))
    .orderBy('number', 'desc')
    .execute();
  return rows.map((row) => toAccessibleLetter(member, row));
}
