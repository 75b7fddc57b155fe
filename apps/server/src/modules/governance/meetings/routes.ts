import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { openAttachment } from '../../platform/attachments';
import { refreshAgenda } from './agenda';
import { createAgendaItem, deleteAgendaItem, updateAgendaItem } from './agenda-items';
import { saveMinutes } from './minutes-text';
import { createMotion, deleteMotion, updateMotion } from './motions';
import { downloadMinutesPreview, getMinutesPreview, publishMeeting } from './publishing';
import { getMeeting, listMeetings } from './queries';
import { adjournMeeting } from './rescheduling';
import { createMeeting, deleteMeeting, setAttendance, updateMeeting } from './service';
import { withdrawMinutes } from './withdrawal';

export const meetingRoutes: Route[] = [
  defineRoute(endpoints.listMeetings, ({ database }, { member, input }) =>
    listMeetings(database, member, input),
  ),
  defineRoute(endpoints.createMeeting, ({ database }, { member, input }) =>
    createMeeting(database, member, input),
  ),
  defineRoute(endpoints.getMeeting, ({ database }, { member, params }) =>
    getMeeting(database, member, params.meetingId),
  ),
  defineRoute(endpoints.updateMeeting, (context, { member, params, input }) =>
    updateMeeting(context, member, params.meetingId, input),
  ),
  defineRoute(endpoints.deleteMeeting, (context, { member, params }) =>
    deleteMeeting(context, member, params.meetingId),
  ),
  defineRoute(endpoints.downloadMeetingAttachment, async (context, { member, params }) => {
    const { id } = await getMeeting(context.database, member, params.meetingId);
    return openAttachment(context, { column: 'meetingId', id }, params.attachmentId);
  }),
  defineRoute(endpoints.adjournMeeting, (context, { member, params, input }) =>
    adjournMeeting(context, member, params.meetingId, input),
  ),
  defineRoute(endpoints.refreshAgenda, ({ database }, { member, params }) =>
    refreshAgenda(database, member, params.meetingId),
  ),
  defineRoute(endpoints.createAgendaItem, ({ database }, { member, params, input }) =>
    createAgendaItem(database, member, params.meetingId, input),
  ),
  defineRoute(endpoints.updateAgendaItem, ({ database }, { member, params, input }) =>
    updateAgendaItem(database, member, params, input),
  ),
  defineRoute(endpoints.deleteAgendaItem, ({ database }, { member, params }) =>
    deleteAgendaItem(database, member, params),
  ),
  defineRoute(endpoints.createMotion, ({ database }, { member, params, input }) =>
    createMotion(database, member, params.meetingId, input),
  ),
  defineRoute(endpoints.updateMotion, ({ database }, { member, params, input }) =>
    updateMotion(database, member, params, input),
  ),
  defineRoute(endpoints.deleteMotion, ({ database }, { member, params }) =>
    deleteMotion(database, member, params),
  ),
  defineRoute(endpoints.setAttendance, ({ database }, { member, params, input }) =>
    setAttendance(database, member, params.meetingId, input),
  ),
  defineRoute(endpoints.saveMinutes, ({ database }, { member, params, input }) =>
    saveMinutes(database, member, params.meetingId, input),
  ),
  defineRoute(endpoints.getMinutesPreview, (context, { member, params }) =>
    getMinutesPreview(context, member, params.meetingId),
  ),
  defineRoute(endpoints.downloadMinutesPreview, (context, { member, params }) =>
    downloadMinutesPreview(context, member, params.meetingId),
  ),
  defineRoute(endpoints.publishMeeting, (context, { member, params, input }) =>
    publishMeeting(context, member, params.meetingId, input),
  ),
  defineRoute(endpoints.withdrawMinutes, ({ database }, { member, params, input }) =>
    withdrawMinutes(database, member, params.meetingId, input),
  ),
];
