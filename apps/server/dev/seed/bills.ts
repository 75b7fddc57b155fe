import path from 'node:path';
import { endpoints } from '@hoa/contract';
import { runBillJob } from '../../src/modules/money/bills';
import { createHostedPayment } from '../../src/modules/money/payments';
import { createCharge } from '../factories';
import { TEST_NUMBERS } from '../fakes/test-payment-methods';
import type { Demo } from './demo';

/** Its owner has neither the app nor e-mail. */
const LINK_PAYER_LABEL = '8A';
const POOL_KEY_CENTS = 2500;

async function seedLinkPayment(demo: Demo): Promise<void> {
  const { server, community, now, today } = demo;
  const unit = demo.getUnit(LINK_PAYER_LABEL);
  const charge = await createCharge(unit, {
    type: 'other',
    memo: 'Pool key',
    amountCents: POOL_KEY_CENTS,
    dueDate: today,
  });
  const hostedUrl = await createHostedPayment(
    server.context,
    { communityId: community.id, userId: null, now, today },
    {
      ownershipId: unit.ownershipId,
      unitLabel: unit.label,
      amountCents: POOL_KEY_CENTS,
      chargeIds: [charge.id],
      shouldReplaceOtherPayment: false,
      returnUrl: server.context.settings.publicUrl,
    },
  );
  const paymentRef = path.posix.basename(hostedUrl);
  await server.context.paymentProcessor.confirmIntent(paymentRef, TEST_NUMBERS.approvedCard);
  await community.board.call(endpoints.confirmPayment, { paymentRef });
}

/** The demo has bills only in the last 10 days of a month, as a real community would. */
export async function seedBills(demo: Demo): Promise<void> {
  await seedLinkPayment(demo);
  await runBillJob(demo.server.context);
}
