import { endpoints } from '@hoa/contract';
import { createCommunity, createResident, createTestServer, createUnit } from '../support';

export const NOW = '2027-03-10T17:00:00.000Z';

export async function createFixture() {
  const server = await createTestServer({ now: NOW });
  const community = await createCommunity(server, { timeZone: 'America/New_York' });
  const unit = await createUnit(community, { label: '4B' });
  const resident = await createResident(unit, { name: 'Dana Reyes', email: 'dana@example.com' });
  return { server, community, unit, board: community.board, resident, database: server.context.database };
}

export function buildEvent(fields = {}) {
  return {
    title: 'Spring clean-up',
    start: '2027-03-13T14:00:00Z',
    end: '2027-03-13T17:00:00Z',
    location: 'Clubhouse',
    description: 'Bring gloves.',
    ...fields,
  };
}

export async function createEventId(board, fields = {}) {
  return (await board.call(endpoints.createEvent, buildEvent(fields))).id;
}

export function createResidents(unit, residentCount) {
  return Promise.all(
    Array.from({ length: residentCount }, (_, index) => createResident(unit, { name: `Neighbor ${index}` })),
  );
}

export function answerYes(residents, eventId) {
  return Promise.all(
    residents.map((resident) => resident.send(endpoints.setRsvp, { eventId, answer: 'yes' })),
  );
}
