import {
  endpoints,
  formatDate,
  normalizeText,
  type EndpointRequest,
  type EndpointResponse,
} from '@hoa/contract';
import { sql } from 'kysely';
import type { Context, Member } from '../../../context';
import { isAnyOf } from '../../../db/expressions';
import { ConflictError } from '../../../errors';
import { transferSoldVoters } from './replacement';
import { getUnpublishedMeeting, lockRoll, type RollScope } from './rolls';
import { getVoter, isHolderCheckedIn } from './voters';

type PendingHolders = EndpointResponse<typeof endpoints.setCheckIn>['pendingHolders'];

function assertCheckInOpen({ roll, actor }: RollScope): void {
  const { day } = getUnpublishedMeeting(roll);
  if (day > actor.today) {
    throw new ConflictError('check_in_not_open', `Check-in opens on ${formatDate(day, 'long')}.`);
  }
}

/** A unit's check-in does not say which of its owners came, so it checks in no holder by itself. */
async function listPendingHolders(
  { transaction, roll }: RollScope,
  ownerNames: string[],
): Promise<PendingHolders> {
  const { rows } = await sql<PendingHolders[number]>`
    select min(holder_name) as holder_name, array_agg(units.label order by units.label) as unit_labels
    from voters
    join proxies on proxies.voter_id = voters.id
    join units on units.id = voters.unit_id
    where roll_id = ${roll.id} and ${sql.lit(roll.allowsProxies)}
      and ${isAnyOf('normalizedHolderName', ownerNames.map(normalizeText))}
      and not voters.is_checked_in and not ${isHolderCheckedIn}
    group by normalized_holder_name order by normalized_holder_name
  `.execute(transaction);
  return rows;
}

/** A check-in suspends the unit's proxy rather than deleting it, so that undoing a wrong tap restores it. */
export function setCheckIn(
  { database, jobQueue }: Context,
  member: Member,
  { rollId, unitId }: { rollId: string; unitId: string },
  isCheckedIn: boolean,
): Promise<{ pendingHolders: PendingHolders }> {
  return database.transaction().execute(async (transaction) => {
    const scope = await lockRoll(transaction, jobQueue, member, rollId);
    const voter = await getVoter(transaction, scope.roll, unitId);
    assertCheckInOpen(scope);
    await transaction.updateTable('voters').set({ isCheckedIn }).where('id', '=', voter.id).execute();
    if (voter.isSold) {
      await transferSoldVoters(scope);
    }
    return { pendingHolders: isCheckedIn ? await listPendingHolders(scope, voter.ownerNames) : [] };
  });
}

export async function checkInHolder(scope: RollScope, holderName: string): Promise<void> {
  const { transaction, roll } = scope;
  assertCheckInOpen(scope);
  await transaction
    .insertInto('holderCheckIns')
    .values({
      communityId: roll.communityId,
      rollId: roll.id,
      normalizedHolderName: normalizeText(holderName),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

async function checkOutHolder(scope: RollScope, holderName: string): Promise<void> {
  assertCheckInOpen(scope);
  await scope.transaction
    .deleteFrom('holderCheckIns')
    .where((builder) =>
      builder.and({ rollId: scope.roll.id, normalizedHolderName: normalizeText(holderName) }),
    )
    .execute();
  await transferSoldVoters(scope);
}

export function setHolderCheckIn(
  { database, jobQueue }: Context,
  member: Member,
  rollId: string,
  { holderName, isCheckedIn }: EndpointRequest<typeof endpoints.setHolderCheckIn>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const scope = await lockRoll(transaction, jobQueue, member, rollId);
    await (isCheckedIn ? checkInHolder(scope, holderName) : checkOutHolder(scope, holderName));
  });
}

/** For an adjourned meeting, at which everyone checks in again. */
export async function clearCheckIns({ transaction, roll }: RollScope): Promise<void> {
  await transaction.deleteFrom('holderCheckIns').where('rollId', '=', roll.id).execute();
  await transaction
    .updateTable('voters')
    .set({ isCheckedIn: false })
    .where((builder) => builder.and({ rollId: roll.id, isCheckedIn: true }))
    .execute();
}
