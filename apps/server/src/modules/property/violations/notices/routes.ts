import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../../http/route';
import { createLetterResponse, recordLetterMailing } from '../../../platform/letters';
import { sendNoticeCopy } from './copies';
import { acknowledgeNotice, downloadNotice, downloadNoticePhoto, getNotice, markNoticeRead } from './detail';
import { downloadNoticePreview, getNoticePreview, issueNotice } from './issuing';
import { listReceivedNotices } from './lists';

export const noticeRoutes: Route[] = [
  defineRoute(endpoints.getNoticePreview, (context, { member, params }) =>
    getNoticePreview(context, member, params.violationId),
  ),
  defineRoute(endpoints.downloadNoticePreview, (context, { member, params }) =>
    downloadNoticePreview(context, member, params.violationId),
  ),
  defineRoute(endpoints.issueNotice, (context, { member, params, input }) =>
    issueNotice(context, member, params.violationId, input),
  ),
  defineRoute(endpoints.listNotices, ({ database }, { member, input }) =>
    listReceivedNotices(database, member, input),
  ),
  defineRoute(endpoints.getNotice, ({ database }, { member, params }) =>
    getNotice(database, member, params.noticeId),
  ),
  defineRoute(endpoints.downloadNotice, (context, { member, params }) =>
    downloadNotice(context, member, params.noticeId),
  ),
  defineRoute(endpoints.downloadNoticePhoto, (context, { member, params, input }) =>
    downloadNoticePhoto(context, member, params, input),
  ),
  defineRoute(endpoints.markNoticeRead, ({ database }, { member, params }) =>
    markNoticeRead(database, member, params.noticeId),
  ),
  defineRoute(endpoints.acknowledgeNotice, ({ database }, { member, params }) =>
    acknowledgeNotice(database, member, params.noticeId),
  ),
  defineRoute(endpoints.createNoticeResponse, (context, { member, params, input }) =>
    createLetterResponse(context, member, params.noticeId, input),
  ),
  defineRoute(endpoints.sendNoticeCopy, (context, { member, params, input }) =>
    sendNoticeCopy(context, member, params.noticeId, input.residentId),
  ),
  defineRoute(endpoints.recordNoticeMailing, ({ database }, { member, params, input }) =>
    recordLetterMailing(database, member, params.noticeId, input),
  ),
];
