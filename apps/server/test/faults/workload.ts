import { EventEmitter, once } from 'node:events';
import { endpoints, getCalendarDate } from '@hoa/contract';
import { range } from 'es-toolkit';
import { createCommunity, createResident, createUnit } from '../../dev/factories';
import { createAccountingFixture } from './accounting';
import { deliverPendingWebhooks, OPERATIONS } from './operations';

export const OPERATION_COUNT = Number(process.env.FAULT_OPERATION_COUNT ?? 2000);
const HOUSEHOLD_COUNT = 6;
const MIN_AMOUNT_CENTS = 300;
const TIME_ZONE = 'America/New_York';

async function registerDevice(client) {
  const deviceToken = `ExponentPushToken[${client.user.id}]`;
  await client.call(endpoints.registerDeviceToken, { token: deviceToken });
  return { ...client, deviceToken };
}

async function createHousehold(community, index) {
  const unit = await createUnit(community, { label: String(index + 1) });
  return { unit, resident: await registerDevice(await createResident(unit)) };
}

async function createFixture(cluster) {
  const { stripe, transport, context } = cluster;
  const community = await createCommunity(cluster, { timeZone: TIME_ZONE });
  await community.board.call(endpoints.createOnboardingLink);
  stripe.setCapabilityStatus(stripe.listObjects('v2.core.account')[0].id, 'active');
  await deliverPendingWebhooks(cluster);
  const today = getCalendarDate(context.clock.getNow(), TIME_ZONE);
  // A household closes one month in each pass through `OPERATIONS`.
  const maxPassCount = Math.ceil(OPERATION_COUNT / OPERATIONS.length) + HOUSEHOLD_COUNT;
  return {
    ...(await createAccountingFixture(community, today, maxPassCount)),
    stripe,
    transport,
    today,
    board: await registerDevice(community.board),
    households: await Promise.all(range(HOUSEHOLD_COUNT).map((index) => createHousehold(community, index))),
    expected: { board: community.board, records: [], emails: [], pushes: [], refundCount: 0 },
  };
}

/**
 * Runs `OPERATION_COUNT` operations, with all households active at once, and returns what they must have caused.
 * Meanwhile it calls `injectFault` repeatedly, with `faultInterval` operations between calls.
 */
export async function runWorkload(cluster, { injectFault, faultInterval }) {
  const fixture = await createFixture(cluster);
  const progress = new EventEmitter();
  let startedCount = 0;

  async function runHousehold(household) {
    for (let index = 0; startedCount < OPERATION_COUNT; index += 1) {
      startedCount += 1;
      progress.emit('operation');
      const uniqueFields = {
        label: `Operation ${startedCount}`,
        amountCents: MIN_AMOUNT_CENTS + startedCount,
      };
      await OPERATIONS[index % OPERATIONS.length]({ ...fixture, ...household, ...uniqueFields });
    }
  }

  async function injectFaults() {
    while (startedCount + faultInterval < OPERATION_COUNT) {
      const nextFaultCount = startedCount + faultInterval;
      while (startedCount < nextFaultCount) {
        await once(progress, 'operation');
      }
      await injectFault();
    }
  }

  await Promise.all([injectFaults(), ...fixture.households.map(runHousehold)]);
  await deliverPendingWebhooks(cluster);
  return fixture.expected;
}
