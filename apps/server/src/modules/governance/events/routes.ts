import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { getEvent, listEvents } from './queries';
import { listRsvps, setRsvp } from './rsvps';
import { cancelEvent, createEvent, deleteEvent, publishEvent, updateEvent } from './service';

export const eventRoutes: Route[] = [
  defineRoute(endpoints.listEvents, ({ database }, { member, input }) => listEvents(database, member, input)),
  defineRoute(endpoints.createEvent, ({ database }, { member, input }) =>
    createEvent(database, member, input),
  ),
  defineRoute(endpoints.getEvent, ({ database }, { member, params }) =>
    getEvent(database, member, params.eventId),
  ),
  defineRoute(endpoints.updateEvent, (context, { member, params, input }) =>
    updateEvent(context, member, params.eventId, input),
  ),
  defineRoute(endpoints.publishEvent, ({ database }, { member, params }) =>
    publishEvent(database, member, params.eventId),
  ),
  defineRoute(endpoints.cancelEvent, (context, { member, params }) =>
    cancelEvent(context, member, params.eventId),
  ),
  defineRoute(endpoints.deleteEvent, ({ database }, { member, params }) =>
    deleteEvent(database, member, params.eventId),
  ),
  defineRoute(endpoints.setRsvp, ({ database }, { member, params, input }) =>
    setRsvp(database, member, params.eventId, input),
  ),
  defineRoute(endpoints.listRsvps, ({ database }, { member, params, input }) =>
    listRsvps(database, member, params.eventId, input),
  ),
];
