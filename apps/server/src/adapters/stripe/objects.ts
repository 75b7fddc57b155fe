import type { OnlinePaymentMethod } from '@hoa/contract';
import type Stripe from 'stripe';
import type { MethodDescription } from '../../interfaces/payment-processor';
import { throwProcessorError } from './errors';

export const MAX_PAGE_SIZE = 100;

const STRIPE_METHOD_TYPES = { card: 'card', bank: 'us_bank_account' } as const;

interface PaymentMethodParameters {
  allowed_payment_method_types: (typeof STRIPE_METHOD_TYPES)[OnlinePaymentMethod][];
  payment_method_options?: { us_bank_account: { verification_method: 'instant' } };
}

/** Verifying a bank account by microdeposits takes days and a second visit, so only instant verification is offered. */
export function buildPaymentMethodParameters(
  methods: readonly OnlinePaymentMethod[],
): PaymentMethodParameters {
  return {
    allowed_payment_method_types: methods.map((method) => STRIPE_METHOD_TYPES[method]),
    payment_method_options: methods.includes('bank')
      ? { us_bank_account: { verification_method: 'instant' } }
      : undefined,
  };
}

/** Reads every page of `list`. The SDK's `autoPagingToArray` stops at 10,000 objects. */
export async function listAllObjects<Item>(list: Stripe.ApiListPromise<Item>): Promise<Item[]> {
  const items: Item[] = [];
  await list.autoPagingEach((item) => void items.push(item)).catch(throwProcessorError);
  return items;
}

const CARD_BRAND_NAMES: Record<string, string> = {
  amex: 'Amex',
  diners: 'Diners Club',
  discover: 'Discover',
  jcb: 'JCB',
  mastercard: 'Mastercard',
  unionpay: 'UnionPay',
  visa: 'Visa',
};

export function describeMethod(
  details: Stripe.PaymentMethod | Stripe.Charge.PaymentMethodDetails | null | undefined,
): MethodDescription {
  const { card, us_bank_account: bankAccount } = details ?? {};
  const name = bankAccount ? (bankAccount.bank_name ?? 'Bank account') : CARD_BRAND_NAMES[card?.brand ?? ''];
  return {
    paymentMethod: bankAccount ? 'bank' : 'card',
    paymentDetail: `${name ?? 'Card'} ${(bankAccount ?? card)?.last4 ?? ''}`.trim(),
  };
}

export function getClientSecret(intent: Stripe.PaymentIntent | Stripe.SetupIntent): string {
  if (intent.client_secret === null) {
    throw new Error(`Stripe returned an intent without client_secret: id=${intent.id}`);
  }
  return intent.client_secret;
}

/** Narrows a field that the request named in `expand`. */
export function getExpanded<Value extends object>(field: string | Value | null): Value | null {
  if (typeof field === 'string') {
    throw new Error(`Stripe did not expand an object: id=${field}`);
  }
  return field;
}
