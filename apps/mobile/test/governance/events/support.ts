import { endpoints } from '@hoa/contract';
import { buildPage, createDevice, launchApp } from '../../support';

export const EVENT_ID = '00000000-0000-4000-8000-0000000000f1';

export function buildEvent(fields = {}) {
  return {
    id: EVENT_ID,
    revision: 0,
    title: 'Spring clean-up',
    start: '2027-03-13T14:00:00.000Z',
    end: '2027-03-13T17:00:00.000Z',
    location: 'Clubhouse',
    description: 'Bring gloves.',
    capacity: 30,
    published: true,
    status: 'scheduled',
    attendeeCount: 17,
    myAnswer: null,
    myHeadCount: fields.myAnswer === 'yes' ? 1 : 0,
    meetingId: null,
    ...fields,
  };
}

/** Opens `routeName` in a New York community whose only event has `fields`. */
export async function launchWithEvent(role, routeName, fields = {}) {
  const device = createDevice({ role, timeZone: 'America/New_York' });
  device.server.setResponse(endpoints.getEvent, buildEvent(fields));
  device.server.setResponse(endpoints.listEvents, ({ period }) =>
    buildPage(period === 'upcoming' ? [buildEvent(fields)] : []),
  );
  await launchApp(device, routeName, { eventId: EVENT_ID });
  return device;
}
