import { randomUUID } from 'node:crypto';
import {
  formatUnitName,
  type DeliveryPreference,
  type EndpointRequest,
  type endpoints,
  type Resident,
  type RosterChoice,
} from '@hoa/contract';
import { isEqual } from 'es-toolkit';
import { expressionBuilder, sql, type RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Actor, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { assertNoEditConflict } from '../../../db/edit-conflicts';
import { isRepeatedCreate } from '../../../db/idempotency';
import { insertRows } from '../../../db/insert-rows';
import type { DB } from '../../../db/schema';
import { ConflictError, NotFoundError } from '../../../errors';
import { recordAuditEvent } from '../../platform/audit-log';
import { getOwnershipOfResident, lockOwnership } from './ownerships';
import { linkMemberToOwnership } from './resident-links';
import { updateResidentDetails } from './roster-updates';

type NewResident = EndpointRequest<typeof endpoints.createResident>;

const RESIDENT_COLUMNS = [
  'id',
  'name',
  'email',
  'phone',
  'mailingAddress',
  'residentType',
  'deliveryPreference',
  'membershipId',
  'revision',
] as const;

/** The owners and tenants of the ownership in `ownershipIdColumn`, in the order in which they were added. */
export function selectResidents(ownershipIdColumn: string): RawBuilder<Resident[]> {
  return jsonArrayFrom(
    expressionBuilder<DB>()
      .selectFrom('residents')
      .select(RESIDENT_COLUMNS)
      .where('residents.ownershipId', '=', sql.ref<string>(ownershipIdColumn))
      .orderBy('residents.sequenceNumber'),
  );
}

export function selectOwnerNames(ownershipIdColumn: string): RawBuilder<string[]> {
  return sql`array(
    select residents.name from residents
    where residents.ownership_id = ${sql.ref(ownershipIdColumn)} and residents.resident_type = 'owner'
    order by residents.sequence_number
  )`;
}

function lockResident(transaction: Transaction, communityId: string, residentId: string): Promise<Resident> {
  return transaction
    .selectFrom('residents')
    .select(RESIDENT_COLUMNS)
    .where('communityId', '=', communityId)
    .where('id', '=', residentId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError());
}

/** Appends the resident's unit to `change`. Call it while the resident's row exists. */
async function auditResidentChange(
  transaction: Transaction,
  member: Member,
  residentId: string,
  change: string,
): Promise<void> {
  const { unitId, unitLabel } = await getOwnershipOfResident(transaction, member.communityId, residentId);
  const summary = `${change} (${formatUnitName(unitLabel)})`;
  await recordAuditEvent(transaction, member, 'members', summary, { type: 'unit', id: unitId });
}

export function insertResidents(
  transaction: Transaction,
  actor: Actor,
  residents: (NewResident & { ownershipId: string })[],
): Promise<void> {
  const rows = residents.map((resident) => ({
    id: resident.id ?? randomUUID(),
    communityId: actor.communityId,
    ownershipId: resident.ownershipId,
    name: resident.name,
    email: resident.email,
    phone: resident.phone,
    mailingAddress: resident.mailingAddress,
    residentType: resident.residentType ?? 'owner',
    createdBy: actor.userId,
  }));
  return insertRows(transaction, 'residents', rows);
}

/** Keeps who changed the preference, and when. Undefined changes nothing. */
export async function setResidentDeliveryPreference(
  transaction: Transaction,
  member: Member,
  residentId: string,
  deliveryPreference: DeliveryPreference | undefined,
): Promise<void> {
  if (deliveryPreference === undefined) {
    return;
  }
  const changedResident = await transaction
    .updateTable('residents')
    .set({ deliveryPreference, deliveryPreferenceSetBy: member.userId, deliveryPreferenceSetAt: member.now })
    .where('id', '=', residentId)
    .where('deliveryPreference', '!=', deliveryPreference)
    .returning('name')
    .executeTakeFirst();
  if (changedResident !== undefined) {
    const summary = `Turned ${deliveryPreference === 'paper' ? 'on' : 'off'} paper letters for ${changedResident.name}`;
    await auditResidentChange(transaction, member, residentId, summary);
  }
}

export function createResident(
  database: Database,
  member: Member,
  unitId: string,
  input: NewResident,
): Promise<Resident> {
  const id = input.id ?? randomUUID();
  return database.transaction().execute(async (transaction) => {
    if (!(await isRepeatedCreate(transaction, member, 'residents', input.id))) {
      const { ownershipId, unitLabel } = await lockOwnership(transaction, member, { unitId });
      await insertResidents(transaction, member, [{ ...input, id, ownershipId }]);
      await recordAuditEvent(
        transaction,
        member,
        'members',
        `Added ${input.name} to ${formatUnitName(unitLabel)}`,
        { type: 'unit', id: unitId },
      );
      await setResidentDeliveryPreference(transaction, member, id, input.deliveryPreference);
    }
    return lockResident(transaction, member.communityId, id);
  });
}

/** When `hasTypeChanged`, the caller must apply the change to the access of the resident's member. */
export async function updateResidentFields(
  transaction: Transaction,
  member: Member,
  residentId: string,
  { baseRevision, ...changes }: EndpointRequest<typeof endpoints.updateResident>,
): Promise<{ resident: Resident; hasTypeChanged: boolean }> {
  const resident = await lockResident(transaction, member.communityId, residentId);
  await assertNoEditConflict(transaction, 'residents', { id: residentId, baseRevision, changes });
  const { residentType = resident.residentType, deliveryPreference, ...details } = changes;
  await setResidentDeliveryPreference(transaction, member, residentId, deliveryPreference);
  const updatedResident = { ...resident, ...details };
  if (!isEqual(updatedResident, resident)) {
    await updateResidentDetails(transaction, [updatedResident]);
    await auditResidentChange(
      transaction,
      member,
      residentId,
      `Changed the contact details of ${resident.name}`,
    );
  }
  const hasTypeChanged = residentType !== resident.residentType;
  if (hasTypeChanged) {
    await transaction
      .updateTable('residents')
      .set({ residentType, isCreatedByJoin: false })
      .where('id', '=', residentId)
      .execute();
    const summary = `Changed ${updatedResident.name} from ${resident.residentType} to ${residentType}`;
    await auditResidentChange(transaction, member, residentId, summary);
  }
  return { resident: await lockResident(transaction, member.communityId, residentId), hasTypeChanged };
}

export function deleteResident(database: Database, member: Member, residentId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    // The flag keeps the unit from counting as never used, which would let anyone with the invite code join it.
    // Setting it first also takes the ownership lock, so that the resident cannot join in between.
    await transaction
      .updateTable('ownerships')
      .set({ hasDeletedResident: true })
      .where('communityId', '=', member.communityId)
      .where(
        'id',
        '=',
        transaction.selectFrom('residents').select('ownershipId').where('id', '=', residentId),
      )
      .execute();
    const resident = await lockResident(transaction, member.communityId, residentId);
    if (resident.membershipId !== null && resident.membershipId !== member.membershipId) {
      throw new ConflictError(
        'resident_is_member',
        `${resident.name} is on the app. Unlink them from this unit under Members first.`,
      );
    }
    await auditResidentChange(transaction, member, residentId, `Took ${resident.name} off the roster`);
    await transaction.deleteFrom('residents').where('id', '=', residentId).execute();
  });
}

export function linkMyUnit(
  database: Database,
  member: Member,
  unitId: string,
  choice: RosterChoice,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { ownershipId, unitLabel } = await lockOwnership(transaction, member, { unitId });
    await linkMemberToOwnership(transaction, member, ownershipId, choice);
    const summary = `Linked ${formatUnitName(unitLabel)} as their own home`;
    await recordAuditEvent(transaction, member, 'members', summary, { type: 'unit', id: unitId });
  });
}
