import {
  describePaymentMethods,
  ONLINE_PAYMENT_METHODS,
  type OnlinePaymentMethod,
  type ProcessorAccountState,
} from '@hoa/contract';
import { intersection, isEqual } from 'es-toolkit';
import type { Selectable } from 'kysely';
import type { Context, Member } from '../../../context';
import type { Database } from '../../../db/connection';
import type { PaymentAccounts } from '../../../db/schema';
import { ConflictError } from '../../../errors';
import type { AccountState, PaymentProcessor } from '../../../interfaces/payment-processor';
import {
  findActiveProcessorAccount,
  getPaymentSettings,
  lockCommunity,
  type ActiveProcessorAccount,
} from '../../people/communities';
import { recordAuditEvent } from '../../platform/audit-log';
import { liftEmailLimit } from '../../platform/notifications';

/** Throws on a server without a processor. A job or a read that must work there checks for null first. */
export function getPaymentProcessor({
  paymentProcessor,
}: Pick<Context, 'paymentProcessor'>): PaymentProcessor {
  if (paymentProcessor === null) {
    throw new ConflictError('online_payments_unavailable', "Online payments aren't available here.");
  }
  return paymentProcessor;
}

export function findProcessorAccount(
  database: Database,
  key: { communityId: string } | { accountRef: string },
): Promise<Selectable<PaymentAccounts> | undefined> {
  return database
    .selectFrom('paymentAccounts')
    .selectAll()
    .where((builder) => builder.and(key))
    .executeTakeFirst();
}

export async function getActiveProcessorAccount(
  context: Context,
  communityId: string,
): Promise<ActiveProcessorAccount> {
  const activeAccount = await findActiveProcessorAccount(context, communityId);
  if (activeAccount === null) {
    throw new ConflictError('online_payments_unavailable', "Your board hasn't set up online payments yet.");
  }
  return activeAccount;
}

export async function refreshProcessorAccount(context: Context, accountRef: string): Promise<AccountState> {
  const state = await getPaymentProcessor(context).getAccountState(accountRef);
  const { communityId } = await context.database
    .updateTable('paymentAccounts')
    .set(state)
    .where('accountRef', '=', accountRef)
    .returning('communityId')
    .executeTakeFirstOrThrow();
  if (state.status === 'active') {
    await liftEmailLimit(context.database, context.jobQueue, communityId);
  }
  return state;
}

export async function getPaymentAccount(
  context: Context,
  communityId: string,
): Promise<ProcessorAccountState> {
  const { accountRef, paymentMethods } = await getPaymentSettings(context.database, communityId);
  if (accountRef === null) {
    const isActive = getPaymentProcessor(context).defaultAccountRef !== null;
    return { status: isActive ? 'active' : 'not_started', acceptsBankPayments: isActive, paymentMethods };
  }
  return { ...(await refreshProcessorAccount(context, accountRef)), paymentMethods };
}

/** Applies to new payments and new autopay. An enrollment keeps its method, so that no owner misses dues over it. */
export function setPaymentMethods(
  database: Database,
  member: Member,
  requestedMethods: OnlinePaymentMethod[],
): Promise<void> {
  const { communityId } = member;
  const paymentMethods = intersection(ONLINE_PAYMENT_METHODS, requestedMethods);
  return database.transaction().execute(async (transaction) => {
    await lockCommunity(transaction, communityId);
    const settings = await getPaymentSettings(transaction, communityId);
    if (isEqual(paymentMethods, settings.paymentMethods)) {
      return;
    }
    if (!paymentMethods.includes('card') && settings.acceptsBankPayments === false) {
      throw new ConflictError(
        'bank_payments_unavailable',
        "Stripe hasn't approved bank payments, so keep cards for now.",
      );
    }
    await transaction
      .insertInto('paymentSettings')
      .values({ communityId, paymentMethods })
      .onConflict((conflict) => conflict.column('communityId').doUpdateSet({ paymentMethods }))
      .execute();
    await recordAuditEvent(
      transaction,
      member,
      'settings',
      `Set online payments to ${describePaymentMethods(paymentMethods)}`,
      { type: 'online_payments' },
    );
  });
}
