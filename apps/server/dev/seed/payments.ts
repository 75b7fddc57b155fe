import { endpoints } from '@hoa/contract';
import { createCharge } from '../factories';
import { TEST_NUMBERS } from '../fakes/test-payment-methods';
import { payOnline, submitPayment } from '../payment-factories';
import type { Demo } from './demo';

const PROCESSING_UNIT_LABEL = '3C';
const REFUNDED_UNIT_LABEL = '5B';
const FAILED_UNIT_LABEL = '6B';
const FAILURE_AGE_DAYS = 5;
const RENTAL_CENTS = 7500;
const RENTAL_AGE_DAYS = 12;
const REFUND_AGE_DAYS = 3;

async function seedRefund(demo: Demo): Promise<void> {
  const unit = demo.getUnit(REFUNDED_UNIT_LABEL);
  demo.setClockDaysAgo(RENTAL_AGE_DAYS);
  const rental = await createCharge(unit, {
    type: 'other',
    memo: 'Clubhouse rental',
    amountCents: RENTAL_CENTS,
    dueDate: demo.today,
  });
  const outcome = await payOnline(unit, demo.getOwner(unit.label), { chargeIds: [rental.id] });
  if (outcome.status !== 'succeeded') {
    throw new Error(`The demo payment did not succeed: status=${outcome.status}`);
  }
  demo.setClockDaysAgo(REFUND_AGE_DAYS);
  await demo.community.board.call(endpoints.refundPayment, {
    entryId: outcome.entryId,
    amountCents: RENTAL_CENTS,
    reason: 'Booking canceled',
    isStillOwed: false,
  });
}

async function seedFailedPayment(demo: Demo): Promise<void> {
  const owner = demo.getOwner(FAILED_UNIT_LABEL);
  demo.setClockDaysAgo(FAILURE_AGE_DAYS);
  const paymentRef = await submitPayment(demo.getUnit(FAILED_UNIT_LABEL), owner, {
    testNumber: TEST_NUMBERS.failingBank,
  });
  demo.setClock(demo.today, '06:00');
  await owner.call(endpoints.confirmPayment, { paymentRef });
}

export async function seedPayments(demo: Demo): Promise<void> {
  await seedRefund(demo);
  await seedFailedPayment(demo);
  demo.setClock(demo.today, '08:15');
  await payOnline(demo.getUnit(PROCESSING_UNIT_LABEL), demo.getOwner(PROCESSING_UNIT_LABEL), {
    testNumber: TEST_NUMBERS.approvedBank,
  });
}
