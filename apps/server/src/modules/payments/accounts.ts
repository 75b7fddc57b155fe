import type { PaymentOnboardingStatus } from '@hoa/contract';
import type { Context } from '../../context';
import type { Database } from '../../db/connection';
import { ConflictError } from '../../errors';
import type { AccountStatus } from '../../interfaces/payment-processor';

type AccountContext = Pick<Context, 'database' | 'paymentProcessor'>;

export function findAccount(
  database: Database,
  key: { communityId: string } | { accountRef: string },
): Promise<{ accountRef: string; status: AccountStatus } | undefined> {
  return database
    .selectFrom('paymentAccounts')
    .select(['accountRef', 'status'])
    .where((builder) => builder.and(key))
    .executeTakeFirst();
}

async function findActiveAccountRef(context: AccountContext, communityId: string): Promise<string | null> {
  const account = await findAccount(context.database, { communityId });
  if (account === undefined) {
    return context.paymentProcessor.defaultAccountRef;
  }
  return account.status === 'active' ? account.accountRef : null;
}

/** One primary-key lookup, without a call to the processor. */
export async function acceptsOnlinePayments(context: AccountContext, communityId: string): Promise<boolean> {
  return (await findActiveAccountRef(context, communityId)) !== null;
}

export async function getActiveAccountRef(context: AccountContext, communityId: string): Promise<string> {
  const accountRef = await findActiveAccountRef(context, communityId);
  if (accountRef === null) {
    throw new ConflictError('online_payments_unavailable', "Your board hasn't set up online payments yet.");
  }
  return accountRef;
}

export async function refreshAccountStatus(context: Context, accountRef: string): Promise<AccountStatus> {
  const status = await context.paymentProcessor.getAccountStatus(accountRef);
  await context.database
    .updateTable('paymentAccounts')
    .set({ status })
    .where('accountRef', '=', accountRef)
    .execute();
  return status;
}

export async function getOnboardingStatus(
  context: Context,
  communityId: string,
): Promise<PaymentOnboardingStatus> {
  const account = await findAccount(context.database, { communityId });
  if (account === undefined) {
    return context.paymentProcessor.defaultAccountRef === null ? 'not_started' : 'active';
  }
  return refreshAccountStatus(context, account.accountRef);
}
