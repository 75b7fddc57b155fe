import { endpoints } from '@hoa/contract';
import { closeOpenMonth } from '../../apps/server/dev/closing-factories';
import { createCharge, createResident, createUnit } from '../../apps/server/dev/factories';
import { payOnline } from '../../apps/server/dev/payment-factories';
import { runProcessorSyncJob } from '../../apps/server/src/modules/money/processor-transactions';
import { recordBalanceTransactions } from '../../apps/server/src/modules/money/processor-transactions/recording';
import { createBankActivity } from './accounting';
import { openFromTab } from './actions';
import { START_TIME } from './fixtures';

export * from '../../apps/server/dev/closing-factories';

export function openReport(page, ...buttonNames) {
  return openFromTab(page, ['Money', 'Reports'], ...buttonNames);
}

/** Adds one row that the app cannot explain for each of `descriptions`, on February 20. */
export function addUnexplainedTransactions({ server, id: communityId }, descriptions, amountCents = 7500) {
  const actor = { communityId, userId: null, now: START_TIME, today: '2027-03-10' };
  const transactions = descriptions.map((description) => ({
    transactionRef: description,
    type: 'other',
    sourceRef: null,
    occurredOn: '2027-02-20',
    amountCents,
    feeCents: 248,
    description,
  }));
  return server.context.database
    .transaction()
    .execute((transaction) => recordBalanceTransactions(transaction, actor, transactions));
}

/** Adds to `createBankActivity` a second board member who paid online in February, a Stripe item, and a closed January. */
export async function createClosedJanuary(server, content) {
  const { ownerName = 'Sam Okafor', nameSuffix = '', amountFactor = 1 } = content ?? {};
  const activity = await createBankActivity(server, content);
  const { community, board, accounting } = activity;
  const unit = await createUnit(community, { label: '2B' });
  const reviewer = await createResident(unit, { name: ownerName });
  await board.call(endpoints.updateMember, { membershipId: reviewer.membershipId, role: 'board' });
  await createCharge(unit, { amountCents: 40000 * amountFactor, dueDate: '2027-01-01' });
  server.context.clock.runFrom('2027-02-02T17:00:00.000Z');
  await payOnline(unit, reviewer, { amountCents: 20000 * amountFactor });
  server.context.clock.runFrom(START_TIME);
  await runProcessorSyncJob(server.context);
  await addUnexplainedTransactions(community, [`Clubhouse${nameSuffix}`], 7500 * amountFactor);
  const owner = await createResident(unit, { name: 'Noor Okafor' });
  return { ...activity, reviewer, owner, january: await closeOpenMonth(accounting) };
}
