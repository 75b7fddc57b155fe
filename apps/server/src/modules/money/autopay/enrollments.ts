import type { CalendarDate } from '@hoa/contract';
import { sql, type RawBuilder, type SqlBool, type UpdateQueryBuilder, type UpdateResult } from 'kysely';
import type { Database, Transaction } from '../../../db/connection';
import type { DB } from '../../../db/schema';

/** Each field that is given narrows the enrollments. `userId` is the payer's. */
interface EnrollmentFilter {
  userId?: string;
  communityId?: string;
  ownershipId?: string;
}

/** A literal, not a parameter, so that a prepared statement can use the partial indexes. */
export const isActiveEnrollment = sql<SqlBool>`autopay_enrollments.status = 'active'`;

export function selectIsAutopayEnrolled(ownershipIdColumn: string): RawBuilder<boolean> {
  return sql`exists (
    select from autopay_enrollments
    where autopay_enrollments.ownership_id = ${sql.ref(ownershipIdColumn)} and ${isActiveEnrollment}
  )`;
}

export async function countAutopayEnrollments(database: Database, communityId: string): Promise<number> {
  const { enrollmentCount } = await database
    .selectFrom('autopayEnrollments')
    .select(({ fn }) => fn.countAll<number>().as('enrollmentCount'))
    .where('communityId', '=', communityId)
    .where(isActiveEnrollment)
    .executeTakeFirstOrThrow();
  return enrollmentCount;
}

/** Also true after the enrollment has ended. A message mentions autopay only to those who have used it. */
export async function hasUsedAutopay(
  database: Database,
  { userId, communityId, ownershipId }: EnrollmentFilter,
): Promise<boolean> {
  const enrollment = await database
    .selectFrom('autopayEnrollments')
    .select('setupRef')
    .where((builder) => builder.and({ createdBy: userId, communityId, ownershipId }))
    .where('consentedAt', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  return enrollment !== undefined;
}

function endEnrollments(
  database: Database,
): UpdateQueryBuilder<DB, 'autopayEnrollments', 'autopayEnrollments', UpdateResult> {
  return database.updateTable('autopayEnrollments').set({ status: 'ended' }).where(isActiveEnrollment);
}

/** Returns the enrollment that was active, if any. */
export function endAutopayOfOwnership(
  transaction: Transaction,
  ownershipId: string,
): Promise<{ setupRef: string; createdBy: string | null; enrolledOn: CalendarDate | null } | undefined> {
  return endEnrollments(transaction)
    .where('ownershipId', '=', ownershipId)
    .returning(['setupRef', 'createdBy', 'enrolledOn'])
    .executeTakeFirst();
}

/** Ends the enrollments that `userId` pays for, within `communityId` or `ownershipId` if one is given. */
export async function endAutopayOfUser(
  transaction: Transaction,
  { userId, communityId, ownershipId }: EnrollmentFilter & { userId: string },
): Promise<void> {
  await endEnrollments(transaction)
    .where((builder) => builder.and({ createdBy: userId, communityId, ownershipId }))
    .execute();
}

/** Ends each enrollment whose payer no longer has the unit, and so could not turn it off. */
export async function endOrphanedEnrollments(database: Database): Promise<void> {
  const isOrphaned = sql<SqlBool>`not exists (
    select from residents
    join memberships on memberships.id = residents.membership_id and memberships.status = 'active'
    join ownerships on ownerships.id = residents.ownership_id and ownerships.closed_on is null
    where residents.ownership_id = autopay_enrollments.ownership_id and residents.resident_type = 'owner'
      and memberships.user_id = autopay_enrollments.created_by
  )`;
  await endEnrollments(database).where(isOrphaned).execute();
}
