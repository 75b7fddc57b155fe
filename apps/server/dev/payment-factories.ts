import { endpoints, type Autopay, type PaymentOutcome } from '@hoa/contract';
import type { UnitHandle, UserHandle } from './factories';
import { TEST_NUMBERS } from './fakes/test-payment-methods';

interface PaymentFields {
  testNumber?: string;
  chargeIds?: string[];
  amountCents?: number;
}

/** Completes the payment sheet without calling `confirmPayment`, as after a crash. Returns the `paymentRef`. */
export async function submitPayment(
  unit: UnitHandle,
  payer: UserHandle,
  { testNumber = TEST_NUMBERS.approvedCard, chargeIds = [], amountCents }: PaymentFields = {},
): Promise<string> {
  const { paymentRef } = await payer.call(endpoints.createPayment, {
    unitId: unit.id,
    chargeIds,
    amountCents,
  });
  await unit.community.server.context.paymentProcessor.confirmIntent(paymentRef, testNumber);
  return paymentRef;
}

/** Pays through the fake processor: by default, every open charge with an approved card. */
export async function payOnline(
  unit: UnitHandle,
  payer: UserHandle,
  fields?: PaymentFields,
): Promise<PaymentOutcome> {
  return payer.call(endpoints.confirmPayment, { paymentRef: await submitPayment(unit, payer, fields) });
}

/** Saves a method in the payment sheet without turning autopay on. Returns the `setupRef`. */
export async function submitAutopaySetup(
  unit: UnitHandle,
  payer: UserHandle,
  testNumber = TEST_NUMBERS.approvedCard,
): Promise<string> {
  const { setupRef } = await payer.call(endpoints.createAutopaySetup, { unitId: unit.id });
  await unit.community.server.context.paymentProcessor.confirmIntent(setupRef, testNumber);
  return setupRef;
}

export async function enrollInAutopay(
  unit: UnitHandle,
  payer: UserHandle,
  testNumber?: string,
): Promise<Autopay> {
  const setupRef = await submitAutopaySetup(unit, payer, testNumber);
  return payer.call(endpoints.enableAutopay, { unitId: unit.id, setupRef });
}
