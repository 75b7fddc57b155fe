import { canActAsOwner, formatUnitName, getAutopayConsentText, type SheetCredentials } from '@hoa/contract';
import type { Context, Member } from '../../context';
import type { Database } from '../../db/connection';
import { ConflictError, ForbiddenError, NotFoundError } from '../../errors';
import { recordAuditEvent } from '../audit-log';
import { getUser } from '../auth';
import {
  getCommunity,
  getOwnership,
  lockCommunity,
  lockOwnership,
  lockOwnerships,
  type Ownership,
} from '../communities';
import { enqueueNotification } from '../notifications';
import { getActiveAccountRef } from '../payments';
import { endAutopayOfOwnership } from './enrollments';
import {
  buildDisabledNotification,
  buildEnabledNotification,
  notifyAutopayDuesChanges,
} from './notifications';

/** Only a resident of the unit can consent to autopay; being on the board is not enough. */
async function getOwnOwnership(database: Database, member: Member, unitId: string): Promise<Ownership> {
  const ownership = await getOwnership(database, member, { unitId });
  if (!canActAsOwner(member, ownership.ownershipId)) {
    throw new ForbiddenError();
  }
  return ownership;
}

export async function createAutopaySetup(
  context: Context,
  member: Member,
  unitId: string,
): Promise<SheetCredentials & { setupRef: string }> {
  const { database, paymentProcessor } = context;
  const { communityId, communityName, userId } = member;
  const ownership = await getOwnOwnership(database, member, unitId);
  const accountRef = await getActiveAccountRef(context, communityId);
  const community = await getCommunity(database, communityId);
  const { name, email } = await getUser(database, userId);
  const { setupRef, customerRef, clientSecret } = await paymentProcessor.createSetup({
    accountRef,
    name,
    email,
  });
  await database
    .insertInto('autopayEnrollments')
    .values({
      setupRef,
      communityId,
      ownershipId: ownership.ownershipId,
      status: 'pending',
      accountRef,
      customerRef,
      consentText: getAutopayConsentText({ ...community, ...ownership, communityName }),
      notifiedDuesCents: ownership.duesCents,
      notifiedPeriodMonths: community.billingPeriodMonths,
      notifiedDueDay: community.dueDay,
      createdBy: userId,
    })
    .execute();
  return { setupRef, clientSecret, accountRef, publishableKey: paymentProcessor.publishableKey };
}

/** An ended setup is refused, so that a delayed repeat cannot turn autopay back on. */
async function getUsableSetup(
  database: Database,
  key: { setupRef: string; ownershipId: string; createdBy: string },
): Promise<{ isActive: boolean; accountRef: string; consentText: string }> {
  const setup = await database
    .selectFrom('autopayEnrollments')
    .select(['status', 'accountRef', 'consentText'])
    .where((builder) => builder.and(key))
    .executeTakeFirstOrThrow(() => new NotFoundError());
  if (setup.status === 'ended') {
    throw new ConflictError('setup_ended', 'Add your card or bank account again to turn on autopay.');
  }
  return { ...setup, isActive: setup.status === 'active' };
}

/** Turns autopay on with the method that `setupRef` saved, replacing any earlier method. */
export async function enableAutopay(
  { database, jobQueue, paymentProcessor }: Context,
  member: Member,
  unitId: string,
  setupRef: string,
): Promise<void> {
  const { ownershipId, unitLabel } = await getOwnOwnership(database, member, unitId);
  const setupKey = { setupRef, ownershipId, createdBy: member.userId };
  const { accountRef, consentText } = await getUsableSetup(database, setupKey);
  const state = await paymentProcessor.getSetupState({ accountRef, setupRef });
  if (state.status !== 'succeeded') {
    throw new ConflictError('setup_incomplete', state.message ?? "Your card or bank account wasn't saved.");
  }
  await database.transaction().execute(async (transaction) => {
    // The community lock orders this enrollment with a change of dues, so the payer is notified of each.
    await lockCommunity(transaction, member.communityId);
    await lockOwnerships(transaction, [ownershipId]);
    if ((await getUsableSetup(transaction, setupKey)).isActive) {
      return;
    }
    const previous = await endAutopayOfOwnership(transaction, ownershipId);
    const enrolledOn = previous?.createdBy === member.userId ? previous.enrolledOn : member.today;
    await transaction
      .updateTable('autopayEnrollments')
      .set({ ...state, status: 'active', consentedAt: member.now, enrolledOn })
      .where('setupRef', '=', setupRef)
      .execute();

    const payer = { ...member, unitId, unitLabel };
    await enqueueNotification(
      transaction,
      jobQueue,
      buildEnabledNotification(payer, { ...state, consentText }),
    );
    if (previous !== undefined && previous.createdBy !== member.userId) {
      const previousPayer = { ...payer, userId: previous.createdBy };
      await enqueueNotification(transaction, jobQueue, buildDisabledNotification(previousPayer));
    }
    await notifyAutopayDuesChanges(transaction, jobQueue, member);
    const action = previous === undefined ? 'Turned on autopay' : 'Changed the autopay method';
    await recordAuditEvent(transaction, member, 'money', `${action} for ${formatUnitName(unitLabel)}`);
  });
}

export function disableAutopay(
  { database, jobQueue }: Context,
  member: Member,
  unitId: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { ownershipId, unitLabel } = await lockOwnership(transaction, member, { unitId });
    const enrollment = await endAutopayOfOwnership(transaction, ownershipId);
    if (enrollment !== undefined) {
      const payer = { communityId: member.communityId, unitId, unitLabel, userId: enrollment.createdBy };
      await enqueueNotification(transaction, jobQueue, buildDisabledNotification(payer));
      await recordAuditEvent(
        transaction,
        member,
        'money',
        `Turned off autopay for ${formatUnitName(unitLabel)}`,
      );
    }
  });
}
