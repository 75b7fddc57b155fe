import {
  addCalendarDays,
  APPLICATION_PROCESS,
  canActAsOwner,
  canTakeApplicationAction,
  canViewLedger,
  formatUnitName,
  getActionRefusal,
  type ApplicationAction,
  type ApplicationCaller,
  type ApplicationEvent,
  type ApplicationEventKind,
  type ApplicationFacts,
  type CalendarDate,
} from '@hoa/contract';
import { sql, type Selectable, type SelectQueryBuilder, type Updateable } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Actor, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import type { Applications, DB } from '../../../db/schema';
import { assertNoRefusal, ForbiddenError, NotFoundError, ValidationError } from '../../../errors';
import { selectAuthorName } from '../../people/auth';
import { canMemberDecideMatter, getCommunity, lockOwnership } from '../../people/communities';
import { extendedDeadline, selectNeedsMailing, type CommunityDate } from '../../platform/letters';

export interface ApplicationRow
  extends Selectable<Applications>, Pick<ApplicationFacts, 'decision' | 'isFormerOwner'> {
  unitId: string;
  unitLabel: string;
}

/** An application as one member relates to it today. */
export type ApplicationRecord = ApplicationRow & ApplicationCaller & { today: CalendarDate };

export type ApplicationQuery = SelectQueryBuilder<
  DB,
  'applications' | 'ownerships' | 'units',
  ApplicationRow
>;

export function selectApplications(
  database: Database,
  { communityId, today }: CommunityDate,
): ApplicationQuery {
  const decision = database
    .selectFrom('letters')
    .select(['letters.id as letterId', 'issuedOn as decidedOn', 'deliveredOn'])
    .select([sql<string>`decision_text`.as('text'), sql<string>`decision_rule`.as('rule')])
    .select([selectNeedsMailing(today).as('needsMailing'), extendedDeadline.as('reconsiderBy')])
    .where('letters.id', '=', sql.ref<string>('applications.decisionLetterId'));
  return database
    .selectFrom('applications')
    .innerJoin('ownerships', 'ownerships.id', 'applications.ownershipId')
    .innerJoin('units', 'units.id', 'ownerships.unitId')
    .selectAll('applications')
    .select(['unitId', 'label as unitLabel', sql<boolean>`closed_on is not null`.as('isFormerOwner')])
    .select(jsonObjectFrom(decision).as('decision'))
    .where('applications.communityId', '=', communityId);
}

/** Throws unless `member` is on the board or is an owner of the ownership that applied. */
export async function getApplicationRecord(
  database: Database,
  member: Member,
  applicationId: string,
): Promise<ApplicationRecord> {
  const row = await selectApplications(database, member)
    .where('applications.id', '=', applicationId)
    .executeTakeFirst();
  if (row === undefined || !canViewLedger(member, row.ownershipId)) {
    throw new NotFoundError();
  }
  return {
    ...row,
    today: member.today,
    isOwner: canActAsOwner(member, row.ownershipId),
    canDecide: await canMemberDecideMatter(database, member, row.ownershipId),
  };
}

export function assertApplicationAction(application: ApplicationRecord, action: ApplicationAction): void {
  if (!canTakeApplicationAction(application, action)) {
    throw new ForbiddenError();
  }
  assertNoRefusal(getActionRefusal(APPLICATION_PROCESS, application, action));
}

/** The lock of an application is that of its ownership, which a sale holds too. */
export async function lockApplication(
  transaction: Transaction,
  member: Member,
  applicationId: string,
): Promise<ApplicationRecord> {
  const { unitId, ownershipId } = await getApplicationRecord(transaction, member, applicationId);
  await lockOwnership(transaction, member, { unitId, ownershipId });
  return getApplicationRecord(transaction, member, applicationId);
}

interface NewEvent {
  id?: string;
  kind: ApplicationEventKind;
  /** Defaults to today. */
  date?: CalendarDate;
}

export async function recordApplicationEvent(
  transaction: Transaction,
  { communityId, userId: createdBy, now: createdAt, today }: Actor,
  applicationId: string,
  { id, kind, date = today }: NewEvent,
): Promise<void> {
  await transaction
    .insertInto('applicationEvents')
    .values({ id, communityId, applicationId, kind, date, createdBy, createdAt })
    .execute();
}

/** Saves `changes` with the event that explains them. */
export async function saveApplication(
  transaction: Transaction,
  actor: Actor,
  applicationId: string,
  { changes, ...event }: NewEvent & { changes: Updateable<Applications> },
): Promise<void> {
  await transaction.updateTable('applications').set(changes).where('id', '=', applicationId).execute();
  await recordApplicationEvent(transaction, actor, applicationId, event);
}

/** Returns the oldest first. */
export function listApplicationEvents(
  database: Database,
  applicationId: string,
): Promise<ApplicationEvent[]> {
  return database
    .selectFrom('applicationEvents')
    .select(['kind', 'date', selectAuthorName('applicationEvents.createdBy').as('authorName')])
    .where('applicationId', '=', applicationId)
    .orderBy('sequenceNumber')
    .execute();
}

/** Returns the board's deadline for what it received on `receivedOn`. */
export async function getReviewDeadline(
  database: Database,
  communityId: string,
  receivedOn: CalendarDate,
): Promise<CalendarDate> {
  const { applicationReviewDays } = await getCommunity(database, communityId);
  return addCalendarDays(receivedOn, applicationReviewDays);
}

export function assertNotReceivedInFuture(receivedOn: CalendarDate, today: CalendarDate): void {
  if (receivedOn > today) {
    throw new ValidationError({ receivedOn: "The date can't be in the future." });
  }
}

/** Formats `Unit 3C's application “Cedar fence”`, for Activity. */
export function describeApplication({
  unitLabel,
  title,
}: Pick<ApplicationRow, 'unitLabel' | 'title'>): string {
  return `${formatUnitName(unitLabel)}'s application “${title}”`;
}
