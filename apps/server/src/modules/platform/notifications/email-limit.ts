import { addSecondsToInstant, type EmailAllowance, type HeldEmails, type Instant } from '@hoa/contract';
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
): Promise<EmailAllowance & Pick<HeldEmails, 'reachedMemberLimit'> & { founderId: string }> {
  const verifiedBoardMembers = selectActiveMembers(database, communityId)
    .where('role', '=', sql.lit('board'))
    .where('emailVerifiedAt', 'is not', null);
  const exemptions = database
    .selectFrom('emailLimitExemptions')
    .select('communityId')
    .where('communityId', '=', communityId);
  const { founderId, usedCount, unverifiedMemberCount, renewsAt, isVerified, isExempt } = await database
    .selectFrom('communities')
    .leftJoin('emailAllowances', (join) =>
      join
        .onRef('emailAllowances.founderId', '=', 'communities.founderId')
        .on('renewsAt', '>', clock.getNow()),
    )
    .select(['communities.founderId', 'usedCount', 'unverifiedMemberCount', 'renewsAt'])
    .select(({ exists }) => [
      exists(verifiedBoardMembers).as('isVerified'),
      exists(exemptions).as('isExempt'),
    ])
    .where('communities.id', '=', communityId)
    .executeTakeFirstOrThrow();
  if (isExempt) {
    return {
      founderId,
      dailyLimit: null,
      verifiedDailyLimit: null,
      exhaustedUntil: null,
      reachedMemberLimit: null,
    };
  }
  const verifiedLimit = settings.verifiedDailyEmailLimit;
  const dailyLimit = isVerified ? verifiedLimit : settings.dailyEmailLimit;
  return {
    founderId,
    dailyLimit,
    verifiedDailyLimit: verifiedLimit > dailyLimit ? verifiedLimit : null,
    exhaustedUntil: (usedCount ?? 0) >= dailyLimit ? renewsAt : null,
    reachedMemberLimit: (unverifiedMemberCount ?? 0) >= verifiedLimit ? verifiedLimit : null,
  };
}

/** Returns the counts of the founder's current day, which it starts if necessary. */
function lockEmailCounts(
  transaction: Transaction,
  founderId: string,
  now: Instant,
): Promise<{ usedCount: number; unverifiedMemberCount: number }> {
  const isCurrent = sql`email_allowances.renews_at > ${now}`;
  return transaction
    .insertInto('emailAllowances')
    .values({ founderId, usedCount: 0, renewsAt: addSecondsToInstant(now, ALLOWANCE_PERIOD_SECONDS) })
    .onConflict((conflict) =>
      conflict.column('founderId').doUpdateSet({
        usedCount: sql`case when ${isCurrent} then email_allowances.used_count else 0 end`,
        unverifiedMemberCount: sql`case when ${isCurrent} then email_allowances.unverified_member_count else 0 end`,
        renewsAt: sql`case when ${isCurrent} then email_allowances.renews_at else excluded.renews_at end`,
      }),
    )
    .returning(['usedCount', 'unverifiedMemberCount'])
    .executeTakeFirstOrThrow();
}

/** Only the address that a member signs in with counts: the board can put any address on the roster. */
async function groupRecipientsByStatus(
  database: Database,
  communityId: string,
  recipients: EmailRecipient[],
): Promise<Record<'verifiedMembers' | 'unverifiedMembers' | 'nonMembers', EmailRecipient[]>> {
  const addresses = recipients.map(({ to }) => to);
  const members = await selectActiveMembers(database, communityId)
    .clearSelect()
    .select(['users.email', 'emailVerifiedAt'])
    .where(isAnyOf('users.email', addresses))
    .execute();
  const verifiedAtByAddress = new Map(members.map(({ email, emailVerifiedAt }) => [email, emailVerifiedAt]));
  const [memberRecipients, nonMembers] = partition(recipients, ({ to }) => verifiedAtByAddress.has(to));
  const [unverifiedMembers, verifiedMembers] = partition(
    memberRecipients,
    ({ to }) => verifiedAtByAddress.get(to) === null,
  );
  return { verifiedMembers, unverifiedMembers, nonMembers };
}

/**
 * Splits `recipients` by whether they may be e-mailed now, and counts the allowed ones who are not verified members.
 * Anyone can sign up with a stranger's address, so only `verifiedDailyEmailLimit` e-mails a day to unverified
 * members are exempt. Further ones count like those to non-members.
 */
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
  const { verifiedMembers, unverifiedMembers, nonMembers } = await groupRecipientsByStatus(
    transaction,
    communityId,
    recipients,
  );
  if (verifiedMembers.length === recipients.length) {
    return unlimitedResult;
  }
  const { settings, clock } = context;
  const { usedCount, unverifiedMemberCount } = await lockEmailCounts(transaction, founderId, clock.getNow());
  const exemptCount = clamp(
    settings.verifiedDailyEmailLimit - unverifiedMemberCount,
    0,
    unverifiedMembers.length,
  );
  const limitedRecipients = [...unverifiedMembers.slice(exemptCount), ...nonMembers];
  const allowedCount = clamp(dailyLimit - usedCount, 0, limitedRecipients.length);
  await transaction
    .updateTable('emailAllowances')
    .set({ usedCount: usedCount + allowedCount, unverifiedMemberCount: unverifiedMemberCount + exemptCount })
    .where('founderId', '=', founderId)
    .execute();
  return {
    allowedRecipients: [
      ...verifiedMembers,
      ...unverifiedMembers.slice(0, exemptCount),
      ...limitedRecipients.slice(0, allowedCount),
    ],
    heldAddresses: limitedRecipients.slice(allowedCount).map(({ to }) => to),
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
