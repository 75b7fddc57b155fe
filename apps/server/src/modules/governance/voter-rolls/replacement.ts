import { formatUnitName } from '@hoa/contract';
import { sql, type SqlBool } from 'kysely';
import type { Actor } from '../../../context';
import type { Transaction } from '../../../db/connection';
import type { JobQueue } from '../../../jobs/job-queue';
import { enqueueNotifications } from '../../platform/notifications';
import { buildVoterEmail, sendVoterLinks } from './notifications';
import { getRoll, insertVoters, isRollActive, lockRoll, recordRollEvent, type RollScope } from './rolls';
import { listRosterEntries } from './roster';
import { findVoter, getVoter, listSoldVoters, type StoredVoter } from './voters';

// A sale, its undo and a correction all replace a unit's row with one from the current roster.

interface Replacement {
  unitId: string;
  /** Listed with the result. */
  summary: string;
  /** Tells the old addresses why their links have ended. */
  explanation: string;
}

function notifyPreviousOwners(
  { transaction, jobQueue, roll }: RollScope,
  voter: StoredVoter,
  explanation: string,
): Promise<void> {
  const kind = roll.meeting === null ? 'ballot' : 'meeting';
  const proxyNotes = voter.proxy === null ? [] : [`The proxy for ${voter.proxy.holderName} has ended too.`];
  const paragraphs = [
    explanation,
    'The voting links that you were sent before no longer work.',
    ...proxyNotes,
    'If you own this home and get no new link, tell your board.',
  ];
  const notifications = (roll.meeting === null ? roll.elections : [roll.meeting]).map(
    ({ id: refId, title }) =>
      buildVoterEmail(roll, voter, { kind, refId, title, heading: 'The voter list changed', paragraphs }),
  );
  return enqueueNotifications(transaction, jobQueue, notifications);
}

/** The row must not have voted. Its links and proxy end with it, and its check-in stays. */
export async function replaceVoter(
  scope: RollScope,
  { unitId, summary, explanation }: Replacement,
): Promise<void> {
  const { transaction, roll } = scope;
  const previousVoter = await findVoter(transaction, roll, unitId);
  if (previousVoter !== undefined) {
    await transaction.deleteFrom('voters').where('id', '=', previousVoter.id).execute();
    await notifyPreviousOwners(scope, previousVoter, explanation);
  }
  const [entry] = await listRosterEntries(transaction, { ...roll, unitId });
  if (entry !== undefined) {
    const weight = entry.weight ?? previousVoter?.weight ?? null;
    await insertVoters(transaction, roll, [
      { ...entry, weight, isCheckedIn: previousVoter?.isCheckedIn ?? false },
    ]);
    await sendVoterLinks(scope, await getVoter(transaction, roll, unitId));
  }
  await recordRollEvent(scope, summary);
}

/**
 * Gives each sold unit's row to its buyer, unless it has voted or its proxy is in use.
 * Call it after a sale, and after any change that can end one of those two conditions.
 */
export async function transferSoldVoters(scope: RollScope): Promise<void> {
  const { transaction, actor } = scope;
  // The caller may have changed the meeting or an election since it took the lock.
  const roll = await getRoll(transaction, actor.communityId, scope.roll.id);
  const soldVoters = isRollActive(roll, actor.today) ? await listSoldVoters(transaction, roll) : [];
  for (const voter of soldVoters.filter(
    ({ votes, presence }) => votes.length === 0 && presence !== 'proxy',
  )) {
    await replaceVoter(
      { ...scope, roll },
      {
        unitId: voter.unitId,
        summary: `Gave the vote of ${formatUnitName(voter.unitLabel)} to its buyer`,
        explanation: 'This home was sold, so its vote goes to the buyer.',
      },
    );
  }
}

/** Locks each roll that has `unitId`, in id order. */
async function lockRollsOfUnit(
  transaction: Transaction,
  jobQueue: JobQueue,
  actor: Actor,
  unitId: string,
): Promise<RollScope[]> {
  const rows = await transaction
    .selectFrom('voters')
    .select('rollId')
    .where('unitId', '=', unitId)
    .orderBy('rollId')
    .execute();
  const scopes = [];
  for (const { rollId } of rows) {
    scopes.push(await lockRoll(transaction, jobQueue, actor, rollId));
  }
  return scopes;
}

/** Call it once the buyer of `unitId` is on the roster. */
export async function transferVotersToBuyer(
  transaction: Transaction,
  jobQueue: JobQueue,
  actor: Actor,
  unitId: string,
): Promise<void> {
  for (const scope of await lockRollsOfUnit(transaction, jobQueue, actor, unitId)) {
    await transferSoldVoters(scope);
  }
}

/**
 * For the undo of a sale: detaches from the buyer's ownership each row that has not voted.
 * Call the returned function once the seller is back on the roster. It gives them the rows that are still in use.
 */
export async function returnVotersToSeller(
  transaction: Transaction,
  jobQueue: JobQueue,
  actor: Actor,
  sale: { unitId: string; sellerOwnershipId: string; buyerOwnershipId: string },
): Promise<() => Promise<void>> {
  const { unitId } = sale;
  const scopes = await lockRollsOfUnit(transaction, jobQueue, actor, unitId);
  const returnedRows = await transaction
    .updateTable('voters')
    .set({ ownershipId: sale.sellerOwnershipId })
    .where('ownershipId', '=', sale.buyerOwnershipId)
    .where(sql<SqlBool>`not exists (select from votes where voter_id = voters.id)`)
    .returning('rollId')
    .execute();
  const activeScopes = scopes.filter(
    ({ roll }) => isRollActive(roll, actor.today) && returnedRows.some(({ rollId }) => rollId === roll.id),
  );
  return async () => {
    for (const scope of activeScopes) {
      const { unitLabel } = await getVoter(transaction, scope.roll, unitId);
      await replaceVoter(scope, {
        unitId,
        summary: `Gave the vote of ${formatUnitName(unitLabel)} back to its owner, because its sale was undone`,
        explanation: 'The sale of this home was undone, so its vote goes back to its owner.',
      });
    }
  };
}
