import { randomInt } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import {
  createCharge,
  createCommunity,
  createResident,
  createUnit,
} from '../../../apps/server/dev/factories';
import { test as baseTest } from '../fixtures';
import { readDemoSnapshot } from './demo-snapshot';

export const NARROW_PHONE = { viewport: { width: 320, height: 680 } };
export const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley de la Santa María';
export const LONG_ADDRESS = '1428 North Willow Creek Drive';
export const LONG_COMMUNITY_NAME = 'The Estates at North Willow Creek Homeowners Association Inc';

/** `demo` holds the sessions `board`, `tenant` and `owners` (by unit label). Tests that use it must not change its data. */
export const test = baseTest.extend({
  demo: [async ({}, provide) => provide(await readDemoSnapshot()), { scope: 'worker' }],
});

/** The number keeps it unique in the worker's database. */
export function generateLongEmail() {
  return `maximiliana.featherstonehaugh${randomInt(1_000_000)}@willowcreek.example.com`;
}

/** Creates a community with the longest realistic names and amounts. Open it on a `NARROW_PHONE`. */
export async function createExtremeCommunity(server) {
  const community = await createCommunity(server, {
    name: LONG_COMMUNITY_NAME,
    founder: { name: LONG_NAME, email: generateLongEmail() },
  });
  const unit = await createUnit(community, { label: LONG_ADDRESS, duesCents: 12345678 });
  const resident = await createResident(unit, { name: LONG_NAME, email: generateLongEmail() });
  await createCharge(unit, { amountCents: 12345678, dueDate: '2026-12-01' });
  return { community, unit, resident };
}

export function requestToJoin(user, unit) {
  return user.call(endpoints.joinCommunity, { inviteCode: unit.community.inviteCode, unitId: unit.id });
}
