import {
  addCalendarDays,
  endpoints,
  getZonedInstant,
  parseCalendarDate,
  type CalendarDate,
  type EventRequest,
  type TimeOfDay,
} from '@hoa/contract';
import { DEMO_TIME_ZONE, type Demo } from './demo';
import { DEMO_HOUSEHOLDS } from './roster';

const SATURDAY = 6;
const DAYS_PER_WEEK = 7;
const PLANNED_DAYS_AGO = 100;
const RESIDENT_UNIT_LABEL = '4B';
const DECLINING_NEIGHBOR_COUNT = 3;

interface DemoEvent {
  fields: Pick<EventRequest, 'title' | 'location' | 'description' | 'published'> & { capacity?: number };
  /** Days from the next Saturday. */
  dayOffset: number;
  times: [TimeOfDay, TimeOfDay];
  /** How many neighbors of the demo's resident are going. */
  neighborCount: number;
  /** Absent when the demo's resident has not answered. */
  residentHeadCount?: number;
  isCanceled?: boolean;
}

const DEMO_EVENTS: DemoEvent[] = [
  {
    fields: {
      title: 'Grounds clean-up',
      location: 'Clubhouse',
      description:
        "We'll rake the beds, spread mulch and freshen up the entrance. Bring gloves if you have them. Tools, coffee and bagels are on us, and children are welcome.",
      capacity: 30,
    },
    dayOffset: 0,
    times: ['09:00', '12:00'],
    neighborCount: 15,
    residentHeadCount: 3,
  },
  {
    fields: {
      title: 'Pancake breakfast',
      location: 'Pool deck',
      description:
        'Frank and Rosa are at the griddle again. Seating is limited, so tell us if your plans change.',
      capacity: 24,
    },
    dayOffset: 14,
    times: ['08:30', '10:30'],
    neighborCount: 24,
  },
  {
    fields: {
      title: 'Garage sale',
      location: 'Visitor lot',
      description:
        'Set up a table from 7:30. The board puts up the signs and arranges a charity pickup for what is left.',
    },
    dayOffset: 21,
    times: ['08:00', '14:00'],
    neighborCount: 9,
  },
  {
    fields: {
      title: 'Neighborhood picnic',
      location: 'North lawn',
      description: 'Burgers and lawn games. We still need a quote for the tent.',
      capacity: 80,
      published: false,
    },
    dayOffset: 91,
    times: ['12:00', '16:00'],
    neighborCount: 0,
  },
  {
    fields: { title: 'Movie night', location: 'Clubhouse', description: 'A family film and popcorn.' },
    dayOffset: -22,
    times: ['19:00', '21:00'],
    neighborCount: 5,
    isCanceled: true,
  },
  {
    fields: { title: 'Potluck dinner', location: 'Clubhouse', description: 'Bring a dish that serves six.' },
    dayOffset: -49,
    times: ['17:30', '20:30'],
    neighborCount: 14,
    residentHeadCount: 1,
  },
];

function getNextSaturday(today: CalendarDate): CalendarDate {
  return addCalendarDays(today, SATURDAY - parseCalendarDate(today).getDay() || DAYS_PER_WEEK);
}

async function seedRsvps(
  demo: Demo,
  eventId: string,
  { neighborCount, residentHeadCount: headCount }: DemoEvent,
): Promise<void> {
  const neighbors = DEMO_HOUSEHOLDS.filter(({ label, isOnApp }) => isOnApp && label !== RESIDENT_UNIT_LABEL);
  for (const [index, { label }] of neighbors.slice(0, neighborCount + DECLINING_NEIGHBOR_COUNT).entries()) {
    await demo
      .getOwner(label)
      .call(endpoints.setRsvp, { eventId, answer: index < neighborCount ? 'yes' : 'no' });
  }
  if (headCount !== undefined) {
    await demo.getOwner(RESIDENT_UNIT_LABEL).call(endpoints.setRsvp, { eventId, answer: 'yes', headCount });
  }
}

export async function seedEvents(demo: Demo): Promise<void> {
  const { board } = demo.community;
  demo.setClockDaysAgo(PLANNED_DAYS_AGO);
  for (const demoEvent of DEMO_EVENTS) {
    const date = addCalendarDays(getNextSaturday(demo.today), demoEvent.dayOffset);
    const [startTime, endTime] = demoEvent.times;
    const event = await board.call(endpoints.createEvent, {
      ...demoEvent.fields,
      start: getZonedInstant(date, startTime, DEMO_TIME_ZONE),
      end: getZonedInstant(date, endTime, DEMO_TIME_ZONE),
    });
    if (event.published) {
      await seedRsvps(demo, event.id, demoEvent);
    }
    if (demoEvent.isCanceled) {
      await board.call(endpoints.cancelEvent, { eventId: event.id });
    }
  }
}
