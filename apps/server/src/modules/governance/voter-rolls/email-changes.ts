import type { User } from '@hoa/contract';
import { sql, type SqlBool } from 'kysely';
import type { Actor } from '../../../context';
import type { Transaction } from '../../../db/connection';
import type { JobQueue } from '../../../jobs/job-queue';
import { isRollActive, lockRoll } from './rolls';

/**
 * Gives `newEmail` to `user` on each active roll that has their account and its current address, so that no later
 * link goes to the previous one. The caller holds the community lock.
 */
export async function updateVoterEmails(
  transaction: Transaction,
  jobQueue: JobQueue,
  actor: Actor,
  { user, newEmail }: { user: User; newEmail: string },
): Promise<void> {
  const voters = await transaction
    .selectFrom('voters')
    .select(['id', 'rollId', 'owners'])
    .where('communityId', '=', actor.communityId)
    .where(sql<SqlBool>`owners @> ${JSON.stringify([{ userId: user.id, email: user.email }])}::jsonb`)
    .orderBy('rollId')
    .execute();
  for (const voter of voters) {
    const { roll } = await lockRoll(transaction, jobQueue, actor, voter.rollId);
    if (isRollActive(roll, actor.today)) {
      const owners = voter.owners.map((owner) =>
        owner.userId === user.id ? { ...owner, email: newEmail } : owner,
      );
      await transaction
        .updateTable('voters')
        .set({ owners: sql`${JSON.stringify(owners)}::jsonb` })
        .where('id', '=', voter.id)
        .execute();
    }
  }
}
