import { canActAsOwner, formatUnitName, getAutopayConsentText, type SheetCredentials } from '@hoa/contract';
import type { Context, Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { ConflictError, ForbiddenError, NotFoundError } from '../../../errors';
import { getUser } from '../../people/auth';
import {
  getOwnership,
  lockCommunity,
  lockOwnership,
  lockOwnerships,
  type Ownership,
} from '../../people/communities';
import { recordAuditEvent } from '../../platform/audit-log';
import { enqueueNotification } from '../../platform/notifications';
import { getActiveProcessorAccount, getPaymentProcessor } from '../payments';
import { buildConsentAnnouncement, insertAnnouncements, moveAnnouncements } from './announcements';
import { getLedgerState } from './debit-states';
import { notifyAutopayDuesChanges } from './dues-changes';
import { endAutopayOfOwnership } from './enrollments';
import { buildDisabledNotification, buildEnabledNotification } from './notifications';
import { getAutopayForecast } from './overview';
import { detachEndedMethods } from './saved-methods';

/** Only an owner of the unit can consent to autopay; being on the board is not enough. */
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
  const { database } = context;
  const paymentProcessor = getPaymentProcessor(context);
  const { communityId, communityName, userId } = member;
  const ownership = await getOwnOwnership(database, member, unitId);
  const { accountRef, paymentMethods } = await getActiveProcessorAccount(context, communityId);
  const announcement = buildConsentAnnouncement(
    await getLedgerState(database, ownership.ownershipId),
    member.today,
  );
  const { name, email } = await getUser(database, userId);
  const { setupRef, customerRef, clientSecret } = await paymentProcessor.createSetup({
    accountRef,
    name,
    email,
    paymentMethods,
  });
  await database.transaction().execute(async (transaction) => {
    await transaction
      .insertInto('autopayEnrollments')
      .values({
        setupRef,
        communityId,
        ownershipId: ownership.ownershipId,
        status: 'pending',
        accountRef,
        customerRef,
        consentText: getAutopayConsentText({
          ...announcement,
          unitLabel: ownership.unitLabel,
          communityName,
        }),
        createdBy: userId,
      })
      .execute();
    await insertAnnouncements(transaction, member, [{ ...announcement, setupRef }]);
  });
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
  context: Context,
  member: Member,
  unitId: string,
  setupRef: string,
): Promise<void> {
  const { database, jobQueue } = context;
  const paymentProcessor = getPaymentProcessor(context);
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
    if (previous?.createdBy === member.userId) {
      await moveAnnouncements(transaction, previous.setupRef, setupRef);
    } else if (previous !== undefined) {
      const previousPayer = { ...payer, userId: previous.createdBy };
      await enqueueNotification(transaction, jobQueue, buildDisabledNotification(previousPayer));
    }
    await notifyAutopayDuesChanges(transaction, jobQueue, member);
    const forecast = await getAutopayForecast(
      transaction,
      { ownershipId, isAutopayEnrolled: true },
      member.today,
    );
    const notification = buildEnabledNotification(payer, { ...state, ...forecast, consentText });
    await enqueueNotification(transaction, jobQueue, notification);
    const action = previous === undefined ? 'Turned on autopay' : 'Changed the autopay method';
    await recordAuditEvent(transaction, member, 'money', `${action} for ${formatUnitName(unitLabel)}`, {
      type: 'ledger',
      id: ownershipId,
    });
  });
  await detachEndedMethods(context, ownershipId);
}

export async function disableAutopay(context: Context, member: Member, unitId: string): Promise<void> {
  const { database, jobQueue } = context;
  const endedOwnershipId = await database.transaction().execute(async (transaction) => {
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
        { type: 'ledger', id: ownershipId },
      );
    }
    return ownershipId;
  });
  await detachEndedMethods(context, endedOwnershipId);
}
