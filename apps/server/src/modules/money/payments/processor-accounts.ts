import { ONLINE_PAYMENT_METHODS, type OnlinePaymentMethod, type ProcessorAccountState } from '@hoa/contract';
import type { Selectable } from 'kysely';
import type { Context } from '../../../context';
import type { Database } from '../../../db/connection';
import type { PaymentAccounts } from '../../../db/schema';
import { ConflictError } from '../../../errors';
import type { AccountState, PaymentProcessor } from '../../../interfaces/payment-processor';
import { liftEmailLimit } from '../../platform/notifications';

type CurrentUserContext = Pick<Context, 'database' | 'paymentProcessor'>;

interface ActiveProcessorAccount {
  accountRef: string;
  paymentMethods: readonly OnlinePaymentMethod[];
}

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

async function findActiveProcessorAccount(
  context: CurrentUserContext,
  communityId: string,
): Promise<ActiveProcessorAccount | null> {
  if (context.paymentProcessor === null) {
    return null;
  }
  const account = await findProcessorAccount(context.database, { communityId });
  if (account === undefined) {
    const accountRef = context.paymentProcessor.defaultAccountRef;
    return accountRef === null ? null : { accountRef, paymentMethods: ONLINE_PAYMENT_METHODS };
  }
  const { accountRef, status, acceptsBankPayments } = account;
  const paymentMethods = ONLINE_PAYMENT_METHODS.filter((method) => method === 'card' || acceptsBankPayments);
  return status === 'active' ? { accountRef, paymentMethods } : null;
}

/** One primary-key lookup, without a call to the processor. */
export async function acceptsOnlinePayments(
  context: CurrentUserContext,
  communityId: string,
): Promise<boolean> {
  return (await findActiveProcessorAccount(context, communityId)) !== null;
}

export async function getActiveProcessorAccount(
  context: CurrentUserContext,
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
  const account = await findProcessorAccount(context.database, { communityId });
  if (account === undefined) {
    const isActive = getPaymentProcessor(context).defaultAccountRef !== null;
    return { status: isActive ? 'active' : 'not_started', acceptsBankPayments: isActive };
  }
  return refreshProcessorAccount(context, account.accountRef);
}
