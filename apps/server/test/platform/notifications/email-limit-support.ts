import { endpoints } from '@hoa/contract';
import { drainQueues } from '../../../dev/context';
import {
  addRosterOwner,
  createCommunity,
  createTestServer,
  createUnit,
  scopeToCommunity,
} from '../../support';
import { enqueueMailing, LOW_EMAIL_LIMITS } from './support';

export const LATER_TODAY = '2027-03-11T16:59:00Z';
export const NEXT_DAY = '2027-03-11T17:00:00.000Z';
export const NEXT_WEEK = '2027-03-17T17:00:00Z';
export const ROSTER_EMAIL = 'marco@example.com';
export const ANNOUNCEMENT = { title: 'Pool opens', text: 'Bring a towel.' };

/** The founder has not verified their address, so the limit is 2. */
export async function createLimitedCommunity() {
  const server = await createTestServer({ now: '2027-03-10T17:00:00Z', settings: LOW_EMAIL_LIMITS });
  const community = await createCommunity(server, {
    founder: { email: 'grace@example.com', isEmailVerified: false },
  });
  return { server, community, board: community.board, unit: await createUnit(community) };
}

/** The day's allowance is used up, nothing is held, and `ROSTER_EMAIL` owns the unit. */
export async function createExhaustedCommunity() {
  const fixture = await createLimitedCommunity();
  await enqueueMailing(fixture.community, 2, { prefix: 'earlier' });
  await drainQueues(fixture.server.context);
  return { ...fixture, owner: await addRosterOwner(fixture.unit, { email: ROSTER_EMAIL }) };
}

/** Of five e-mails, three are held. */
export async function createHeldMailing() {
  const fixture = await createLimitedCommunity();
  await enqueueMailing(fixture.community, 5);
  await drainQueues(fixture.server.context);
  return fixture;
}

export async function createSecondCommunity({ server, board }) {
  const fields = { name: 'Oak Row', timeZone: 'Asia/Tokyo', dueDay: 1, lateFeeCents: 0 };
  const { id } = await board.call(endpoints.createCommunity, fields);
  return { server, id, board: scopeToCommunity(server, board, id) };
}
