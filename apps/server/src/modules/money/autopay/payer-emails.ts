import { sql } from 'kysely';
import type { Context } from '../../../context';
import type { Transaction } from '../../../db/connection';
import { ProcessorRejectionError, type ProcessorPayer } from '../../../interfaces/payment-processor';
import { getPaymentProcessor } from '../payments';
import { isActiveEnrollment } from './enrollments';

// The processor stores each payer's e-mail address, and can send its own receipts and bank notices there.

export async function markPayerEmailOutdated(transaction: Transaction, userId: string): Promise<void> {
  await transaction
    .updateTable('autopayEnrollments')
    .set({ isPayerEmailOutdated: true })
    .where('createdBy', '=', userId)
    .execute();
}

async function syncPayerEmail(context: Context, payer: ProcessorPayer & { setupRef: string }): Promise<void> {
  try {
    await getPaymentProcessor(context).updatePayerEmail(payer);
  } catch (error) {
    context.logger.warn({ err: error, setupRef: payer.setupRef }, "Updating a payer's e-mail address failed");
    if (!(error instanceof ProcessorRejectionError)) {
      return;
    }
  }
  // An address that changed again during the call stays outdated.
  await context.database
    .updateTable('autopayEnrollments')
    .from('users')
    .set({ isPayerEmailOutdated: false })
    .whereRef('users.id', '=', 'createdBy')
    .where('setupRef', '=', payer.setupRef)
    .where('email', '=', payer.email)
    .execute();
}

/** Gives the processor each address that has changed. The next run retries a call that got no answer. */
export async function syncPayerEmails(context: Context): Promise<void> {
  const payers = await context.database
    .selectFrom('autopayEnrollments')
    .innerJoin('users', 'users.id', 'createdBy')
    .select(['accountRef', 'setupRef', 'customerRef', 'email'])
    .select(sql<string | null>`case when ${isActiveEnrollment} then method_ref end`.as('methodRef'))
    .where('isPayerEmailOutdated', '=', true)
    .execute();
  for (const payer of payers) {
    await syncPayerEmail(context, payer);
  }
}
