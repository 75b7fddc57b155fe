import { listOfferedMethods, ONLINE_PAYMENT_METHODS, type OnlinePaymentMethod } from '@hoa/contract';
import type { Nullable } from 'kysely';
import type { Context } from '../../../context';
import type { Database } from '../../../db/connection';
import type { AccountState } from '../../../interfaces/payment-processor';

// Reads whether a community takes online payments. `money/payments` writes these tables.

type PaymentContext = Pick<Context, 'database' | 'paymentProcessor'>;

export interface ActiveProcessorAccount {
  accountRef: string;
  paymentMethods: readonly OnlinePaymentMethod[];
}

/** The fields of the account are null for a community that has connected none. */
interface PaymentSettings extends Nullable<AccountState & { accountRef: string }> {
  /** The board's choice. */
  paymentMethods: OnlinePaymentMethod[];
}

export async function getPaymentSettings(database: Database, communityId: string): Promise<PaymentSettings> {
  const settings = await database
    .selectFrom('communities')
    .leftJoin('paymentAccounts', 'paymentAccounts.communityId', 'communities.id')
    .leftJoin('paymentSettings', 'paymentSettings.communityId', 'communities.id')
    .select(['accountRef', 'status', 'acceptsBankPayments', 'paymentMethods'])
    .where('communities.id', '=', communityId)
    .executeTakeFirstOrThrow();
  const paymentMethods = ONLINE_PAYMENT_METHODS.filter(
    (method) => settings.paymentMethods?.includes(method) ?? true,
  );
  return { ...settings, paymentMethods };
}

export async function findActiveProcessorAccount(
  context: PaymentContext,
  communityId: string,
): Promise<ActiveProcessorAccount | null> {
  if (context.paymentProcessor === null) {
    return null;
  }
  const settings = await getPaymentSettings(context.database, communityId);
  const accountRef = settings.accountRef ?? context.paymentProcessor.defaultAccountRef;
  const isActive = settings.status === null || settings.status === 'active';
  const paymentMethods = listOfferedMethods({
    ...settings,
    acceptsBankPayments: settings.acceptsBankPayments ?? true,
  });
  return accountRef !== null && isActive && paymentMethods.length > 0 ? { accountRef, paymentMethods } : null;
}

/** One query by primary keys, without a call to the processor. */
export async function acceptsOnlinePayments(context: PaymentContext, communityId: string): Promise<boolean> {
  return (await findActiveProcessorAccount(context, communityId)) !== null;
}
