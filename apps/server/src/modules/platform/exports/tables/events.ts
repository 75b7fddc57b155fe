import { formatBoolean } from '../../../../csv';
import { selectAuthorName } from '../../../people/auth';
import { defineCsvExport } from '../csv-export';
import { selectAuthorship, selectLocalTime } from './cells';

const eventExport = defineCsvExport({
  entryPath: 'Events/Events.csv',
  table: 'events',
  selectRows: (database) =>
    database
      .selectFrom('events')
      .selectAll()
      .select([selectLocalTime('startsAt').as('startTime'), selectLocalTime('endsAt').as('endTime')])
      .select([selectLocalTime('canceledAt').as('canceledTime'), ...selectAuthorship('events')])
      .orderBy('startsAt'),
  columns: {
    Event: (row) => row.title,
    Starts: (row) => row.startTime,
    Ends: (row) => row.endTime,
    Location: (row) => row.location,
    Description: (row) => row.description,
    Capacity: (row) => row.capacity,
    Published: (row) => formatBoolean(row.published),
    Canceled: (row) => row.canceledTime,
    Created: (row) => row.createdTime,
    'Created by': (row) => row.authorName,
    'Event ID': (row) => row.id,
  },
});

const rsvpExport = defineCsvExport({
  entryPath: 'Events/RSVPs.csv',
  table: 'rsvps',
  selectRows: (database) =>
    database
      .selectFrom('rsvps')
      .innerJoin('events', 'events.id', 'rsvps.eventId')
      .select(['eventId', 'title', 'answer', 'headCount', selectAuthorName('rsvps.userId').as('name')])
      .orderBy('startsAt')
      .orderBy('eventId')
      .orderBy('name'),
  columns: {
    Event: (row) => row.title,
    Name: (row) => row.name,
    Going: (row) => formatBoolean(row.answer === 'yes'),
    People: (row) => row.headCount,
    'Event ID': (row) => row.eventId,
  },
});

export const EVENT_EXPORTS = [eventExport, rsvpExport];
