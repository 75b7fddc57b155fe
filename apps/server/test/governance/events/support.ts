import { endpoints } from '@hoa/contract';
import { createResident } from '../../support';

export const NOW = '2027-03-10T17:00:00.000Z';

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

export function createAttendingRsvps(residents, eventId) {
  return Promise.all(
    residents.map((resident) => resident.send(endpoints.setRsvp, { eventId, answer: 'yes' })),
  );
}
