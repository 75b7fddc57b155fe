import { addSecondsToInstant, type EmailAllowance, type Instant } from '@hoa/contract';
import { clamp, partition } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { selectActiveMembers } from '../../people/communities';
import type { Notification } from './notification';
import type { EmailRecipient } from './recipients';

/** A day starts with its first e-mail, because the communities of one founder can differ in their time zones. */
const ALLOWANCE_PERIOD_SECONDS = 24 * 60 * 60;

/** The limit is the community's own. The count is shared by the limited communities of its founder. */
export async function getEmailAllowance(
  database: Database,
  { settings, clock }: Context,
  communityId: string,
): Promise<EmailAllowance & { founderId: string }> {
  const verifiedBoardMembers = selectActiveMembers(database, communityId)
    .where('role', '=', sql.lit('board'))
    .where('emailVerifiedAt', 'is not', null);
  const exemptions = database
    .selectFrom('emailLimitExemptions')
    .select('communityId')
    .where('communityId', '=', communityId);
  const { founderId, usedCount, renewsAt, isVerified, isExempt } = await database
    .selectFrom('communities')
    .leftJoin('emailAllowances', (join) =>
      join
        .onRef('emailAllowances.founderId', '=', 'communities.founderId')
        .on('renewsAt', '>', clock.getNow()),
    )
    .select(['communities.founderId', 'usedCount', 'renewsAt'])
    .select(({ exists }) => [
      exists(verifiedBoardMembers).as('isVerified'),
      exists(exemptions).as('isExempt'),
    ])
    .where('communities.id', '=', communityId)
    .executeTakeFirstOrThrow();
  if (isExempt) {
    return { founderId, dailyLimit: null, verifiedDailyLimit: null, exhaustedUntil: null };
  }
  const dailyLimit = isVerified ? settings.verifiedDailyEmailLimit : settings.dailyEmailLimit;
  return {
    founderId,
    dailyLimit,
    verifiedDailyLimit:
      settings.verifiedDailyEmailLimit > dailyLimit ? settings.verifiedDailyEmailLimit : null,
    exhaustedUntil: (usedCount ?? 0) >= dailyLimit ? renewsAt : null,
  };
}

/** Returns the number of e-mails counted in the founder's current day, which it starts if necessary. */
async function lockUsedCount(transaction: Transaction, founderId: string, now: Instant): Promise<number> {
  const isCurrent = sql`email_allowances.renews_at > ${now}`;
  const { usedCount } = await transaction
    .insertInto('emailAllowances')
    .values({ founderId, usedCount: 0, renewsAt: addSecondsToInstant(now, ALLOWANCE_PERIOD_SECONDS) })
    .onConflict((conflict) =>
      conflict.column('founderId').doUpdateSet({
        usedCount: sql`case when ${isCurrent} then email_allowances.used_count else 0 end`,
        renewsAt: sql`case when ${isCurrent} then email_allowances.renews_at else excluded.renews_at end`,
      }),
    )
    .returning('usedCount')
    .executeTakeFirstOrThrow();
  return usedCount;
}

/** Only the address that a member signs in with counts: the board can put any address on the roster. */
async function findMemberAddresses(
  database: Database,
  communityId: string,
  recipients: EmailRecipient[],
): Promise<Set<string>> {
  const addresses = recipients.map(({ to }) => to);
  const members = await selectActiveMembers(database, communityId)
    .clearSelect()
    .select('users.email')
    .where(isAnyOf('users.email', addresses))
    .execute();
  return new Set(members.map(({ email }) => email));
}

/** Splits `recipients` by whether they may be e-mailed now, and counts the allowed ones who are not members. */
export async function applyEmailLimit(
  transaction: Transaction,
  context: Context,
  { communityId, isExemptFromLimit = false }: Notification,
  recipients: EmailRecipient[],
): Promise<{ allowedRecipients: EmailRecipient[]; heldAddresses: string[] }> {
  const unlimitedResult = { allowedRecipients: recipients, heldAddresses: [] };
  const { founderId, dailyLimit } = await getEmailAllowance(transaction, context, communityId);
  if (isExemptFromLimit || dailyLimit === null) {
    return unlimitedResult;
  }
  const memberAddresses = await findMemberAddresses(transaction, communityId, recipients);
  const [members, nonMembers] = partition(recipients, ({ to }) => memberAddresses.has(to));
  if (nonMembers.length === 0) {
    return unlimitedResult;
  }
  const usedCount = await lockUsedCount(transaction, founderId, context.clock.getNow());
  const allowedCount = clamp(dailyLimit - usedCount, 0, nonMembers.length);
  await transaction
    .updateTable('emailAllowances')
    .set({ usedCount: usedCount + allowedCount })
    .where('founderId', '=', founderId)
    .execute();
  return {
    allowedRecipients: [...members, ...nonMembers.slice(0, allowedCount)],
    heldAddresses: nonMembers.slice(allowedCount).map(({ to }) => to),
  };
}

export async function insertLimitExemption(database: Database, communityId: string): Promise<void> {
  await database
    .insertInto('emailLimitExemptions')
    .values({ communityId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function restoreEmailLimit(database: Database, communityId: string): Promise<void> {
  await database.deleteFrom('emailLimitExemptions').where('communityId', '=', communityId).execute();
}
