import { formatUnitName } from '@hoa/contract';
import { sql, type NotNull, type SqlBool } from 'kysely';
import type { Context } from '../../../context';
import { ProcessorRejectionError, type SavedMethodKey } from '../../../interfaces/payment-processor';
import { recordAuditEvent } from '../../platform/audit-log';
import { enqueueNotification } from '../../platform/notifications';
import { createProcessorActor, getPaymentProcessor } from '../payments';
import { isActiveEnrollment } from './enrollments';
import { buildUnusableMethodNotification } from './notifications';

/** Ends the enrollment of `setupRef`, whose card or mandate no longer works, and tells its payer. */
export function endUnusableEnrollment(
  { database, jobQueue, clock }: Context,
  setupRef: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const enrollment = await transaction
      .updateTable('autopayEnrollments')
      .from('ownerships')
      .innerJoin('units', 'units.id', 'ownerships.unitId')
      .innerJoin('communities', 'communities.id', 'ownerships.communityId')
      .set({ status: 'ended', isMethodUnusable: true })
      .whereRef('ownerships.id', '=', 'autopayEnrollments.ownershipId')
      .where('setupRef', '=', setupRef)
      .where(isActiveEnrollment)
      .returning(['ownerships.communityId', 'timeZone', 'ownershipId', 'unitId', 'label as unitLabel'])
      .returning(['autopayEnrollments.createdBy as userId', 'paymentDetail'])
      .$narrowType<{ paymentDetail: NotNull }>()
      .executeTakeFirst();
    if (enrollment === undefined) {
      return;
    }
    const { paymentDetail, unitLabel } = enrollment;
    await enqueueNotification(
      transaction,
      jobQueue,
      buildUnusableMethodNotification(enrollment, paymentDetail),
    );
    const summary = `Turned off autopay for ${formatUnitName(unitLabel)}: ${paymentDetail} can no longer be charged`;
    await recordAuditEvent(transaction, createProcessorActor(enrollment, clock.getNow()), 'money', summary, {
      type: 'ledger',
      id: enrollment.ownershipId,
    });
  });
}

/** Asks the processor about a method that a webhook names, and ends its enrollment if it is no longer usable. */
export async function checkSavedMethod(
  context: Context,
  { accountRef, methodRef }: Omit<SavedMethodKey, 'setupRef'>,
): Promise<void> {
  const enrollment = await context.database
    .selectFrom('autopayEnrollments')
    .select('setupRef')
    .where((builder) => builder.and({ accountRef, methodRef }))
    .where(isActiveEnrollment)
    .executeTakeFirst();
  if (
    enrollment &&
    !(await getPaymentProcessor(context).isSavedMethodUsable({ ...enrollment, accountRef, methodRef }))
  ) {
    await endUnusableEnrollment(context, enrollment.setupRef);
  }
}

/** Needs no webhook: it reads the outcome of each enrollment's own debits. A return ends a bank mandate for good. */
export async function endEnrollmentsWithFailedMethod(context: Context): Promise<void> {
  const hasPermanentDecline = sql<SqlBool>`exists (
    select from payment_attempts
    where customer_ref = autopay_enrollments.customer_ref and failure_cause = 'unusable_method'
  )`;
  const hasReturnedBankDebit = sql<SqlBool>`exists (
    select from ledger_entries join payment_attempts using (payment_ref)
    where ledger_entries.ownership_id = autopay_enrollments.ownership_id
      and kind = 'payment' and ledger_entries.payment_method = 'bank' and reversal_type = 'return'
      and customer_ref = autopay_enrollments.customer_ref
  )`;
  const enrollments = await context.database
    .selectFrom('autopayEnrollments')
    .select('setupRef')
    .where(isActiveEnrollment)
    .where(({ or }) => or([hasPermanentDecline, hasReturnedBankDebit]))
    .execute();
  for (const { setupRef } of enrollments) {
    await endUnusableEnrollment(context, setupRef);
  }
}

async function detachMethod(context: Context, method: SavedMethodKey): Promise<void> {
  const { database, logger } = context;
  try {
    await getPaymentProcessor(context).detachSavedMethod(method);
  } catch (error) {
    logger.warn({ err: error, setupRef: method.setupRef }, 'Detaching a payment method failed');
    // A rejection is final: the method is already detached, or its account is closed.
    if (!(error instanceof ProcessorRejectionError)) {
      return;
    }
  }
  await database
    .updateTable('autopayEnrollments')
    .set({ isMethodDetached: true })
    .where('setupRef', '=', method.setupRef)
    .execute();
}

/**
 * Detaches the methods of ended enrollments at the processor, so that a restored backup cannot charge them.
 * Without `ownershipId`, it covers every ownership. The job retries a call that fails.
 */
export async function detachEndedMethods(context: Context, ownershipId?: string): Promise<void> {
  const methods = await context.database
    .selectFrom('autopayEnrollments')
    .select(['accountRef', 'setupRef', 'methodRef'])
    .where(sql<SqlBool>`status = 'ended' and not is_method_detached`)
    .where((builder) => builder.and({ ownershipId }))
    .$narrowType<{ methodRef: NotNull }>()
    .execute();
  for (const method of methods) {
    await detachMethod(context, method);
  }
}
