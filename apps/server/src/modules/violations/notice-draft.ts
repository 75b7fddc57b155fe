import { getNoticeErrors, type CalendarDate, type NoticeContent } from '@hoa/contract';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Member } from '../../context';
import type { Database } from '../../db/connection';
import { ConflictError, ValidationError } from '../../errors';
import type { Letter } from '../../pdf';
import { buildNoticeSections } from './notice-text';
import { assertViolationOpen, type ViolationRecord } from './violation-record';

/** Everything that a notice would say if it were issued now. */
export interface NoticeDraft {
  violation: ViolationRecord;
  content: NoticeContent;
  issuedOn: CalendarDate;
  issuerName: string;
  sender: Letter['sender'];
}

interface NoticeParties {
  boardAddress: string;
  issuerName: string;
  ownerAddress: string | null;
  recipients: NoticeContent['recipients'];
}

function getNoticeParties(database: Database, member: Member, ownershipId: string): Promise<NoticeParties> {
  const residents = database
    .selectFrom('residents')
    .where('ownershipId', '=', ownershipId)
    .where('residentType', '=', 'owner')
    .orderBy('sequenceNumber');
  const recipients = residents.select([
    'residents.name',
    'residents.email',
    sql<boolean>`removed_at is null and membership_id is not null`.as('isOnApp'),
    sql<boolean>`removed_at is null and residents.email is not null`.as('hasEmail'),
  ]);
  const ownerAddress = residents
    .select('residents.mailingAddress')
    .where('residents.mailingAddress', 'is not', null)
    .limit(1);
  return database
    .selectFrom(['communities', 'users'])
    .select(['communities.mailingAddress as boardAddress', 'users.name as issuerName'])
    .select([ownerAddress.as('ownerAddress'), jsonArrayFrom(recipients).as('recipients')])
    .where('communities.id', '=', member.communityId)
    .where('users.id', '=', member.userId)
    .executeTakeFirstOrThrow();
}

/** Throws when `violation` cannot get a notice today. */
export async function buildNoticeDraft(
  database: Database,
  member: Member,
  violation: ViolationRecord,
): Promise<NoticeDraft> {
  const { category, observedOn, cureBy } = violation;
  const issuedOn = member.today;
  assertViolationOpen(violation);
  if (violation.isFormerOwner) {
    throw new ConflictError('unit_sold', 'This home has been sold. Log a new violation for the new owner.');
  }
  const errors = getNoticeErrors(violation, issuedOn);
  if (cureBy === null || Object.keys(errors).length > 0) {
    throw new ValidationError(errors);
  }

  const parties = await getNoticeParties(database, member, violation.ownershipId);
  const { boardAddress, issuerName, recipients } = parties;
  const mailingAddress = parties.ownerAddress ?? violation.streetAddress;
  const sections = buildNoticeSections(violation, { issuedOn, cureBy, boardAddress });
  return {
    violation,
    content: { category, observedOn, cureBy, recipients, mailingAddress, sections },
    issuedOn,
    issuerName,
    sender: { name: member.communityName, address: boardAddress },
  };
}
