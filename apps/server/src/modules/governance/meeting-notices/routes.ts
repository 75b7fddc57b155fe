import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { downloadProofOfNotice, getProofOfNotice } from './proof';
import { downloadMeetingNoticePreview, previewMeetingNotice, sendMeetingNotice } from './sending';

export const meetingNoticeRoutes: Route[] = [
  defineRoute(endpoints.previewMeetingNotice, (context, { member, params, input }) =>
    previewMeetingNotice(context, member, params.meetingId, input.isOnPaper),
  ),
  defineRoute(endpoints.downloadMeetingNoticePreview, (context, { member, params, input }) =>
    downloadMeetingNoticePreview(context, member, params.meetingId, input.isOnPaper),
  ),
  defineRoute(endpoints.sendMeetingNotice, (context, { member, params, input }) =>
    sendMeetingNotice(context, member, params.meetingId, input),
  ),
  defineRoute(endpoints.getProofOfNotice, ({ database }, { member, params, input }) =>
    getProofOfNotice(database, member, params.meetingId, input),
  ),
  defineRoute(endpoints.downloadProofOfNotice, (context, { member, params }) =>
    downloadProofOfNotice(context, member, params.meetingId),
  ),
];
