import type { Resident, User } from '@hoa/contract';
import { sql, type SqlBool } from 'kysely';
import type { Transaction } from '../../../db/connection';

interface UnitDetails {
  unitId: string;
  streetAddress: string | null;
  duesCents: number;
}

/** Updates any number of `units` with one statement. The caller holds the community lock. */
export async function updateUnitDetails(transaction: Transaction, units: UnitDetails[]): Promise<void> {
  await sql`
    update units set street_address = changes.street_address, dues_cents = changes.dues_cents
    from unnest(
      ${units.map((unit) => unit.unitId)}::uuid[],
      ${units.map((unit) => unit.streetAddress)}::text[],
      ${units.map((unit) => unit.duesCents)}::integer[]
    ) as changes (id, street_address, dues_cents)
    where units.id = changes.id
  `.execute(transaction);
}

/**
 * Updates the name and contact details of any number of `residents` with one statement.
 * A new e-mail address clears `removedAt`, `invitedAt` and `needsJoinApproval`, which are about the previous one.
 */
export async function updateResidentDetails(transaction: Transaction, residents: Resident[]): Promise<void> {
  await sql`
    update residents
    set name = changes.name, email = changes.email, phone = changes.phone, mailing_address = changes.mailing_address,
      is_created_by_join = false,
      needs_join_approval = needs_join_approval and residents.email is not distinct from changes.email,
      removed_at = case when residents.email is not distinct from changes.email then removed_at end,
      invited_at = case when residents.email is not distinct from changes.email then invited_at end
    from unnest(
      ${residents.map((resident) => resident.id)}::uuid[],
      ${residents.map((resident) => resident.name)}::text[],
      ${residents.map((resident) => resident.email)}::text[],
      ${residents.map((resident) => resident.phone)}::text[],
      ${residents.map((resident) => resident.mailingAddress)}::text[]
    ) as changes (id, name, email, phone, mailing_address)
    where residents.id = changes.id
  `.execute(transaction);
}

/**
 * Gives `newEmail` to the resident rows of `user`, those of sold and archived units included. A row with an address
 * other than the user's keeps it, because the board chose where its bills go. Returns true when a row changed.
 */
export async function updateResidentEmailsOfUser(
  transaction: Transaction,
  communityId: string,
  user: User,
  newEmail: string,
): Promise<boolean> {
  const { numUpdatedRows } = await transaction
    .updateTable('residents')
    .from('memberships')
    .set({ email: newEmail })
    .where(sql<SqlBool>`memberships.id in (residents.membership_id, residents.former_membership_id)`)
    .where('memberships.communityId', '=', communityId)
    .where('memberships.userId', '=', user.id)
    .where('residents.email', '=', user.email)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
