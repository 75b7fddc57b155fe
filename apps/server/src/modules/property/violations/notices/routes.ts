import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../../http/route';
import {
  acknowledgeLetter,
  createMailing,
  markLetterRead,
  openLetterPdf,
  openLetterPhoto,
} from '../../../platform/letters';
import { createNoticeResponse } from '../hearings/requests';
import { downloadNoticePreview, getNoticePreview, issueNotice } from './issuing';
import { getAccessibleNotice, getNotice, listReceivedNotices } from './queries';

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
  defineRoute(endpoints.downloadNotice, async (context, { member, params }) =>
    openLetterPdf(context, member, await getAccessibleNotice(context.database, member, params.noticeId)),
  ),
  defineRoute(endpoints.downloadNoticePhoto, async (context, { member, params, input }) => {
    const notice = await getAccessibleNotice(context.database, member, params.noticeId);
    return openLetterPhoto(context, notice, params.photoId, input.size);
  }),
  defineRoute(endpoints.markNoticeRead, async ({ database }, { member, params }) => {
    const { id } = await getAccessibleNotice(database, member, params.noticeId);
    await markLetterRead(database, member, id);
  }),
  defineRoute(endpoints.acknowledgeNotice, async ({ database }, { member, params }) => {
    const { id } = await getAccessibleNotice(database, member, params.noticeId);
    await acknowledgeLetter(database, member, id);
    return getAccessibleNotice(database, member, id);
  }),
  defineRoute(endpoints.createNoticeResponse, (context, { member, params, input }) =>
    createNoticeResponse(context, member, params.noticeId, input),
  ),
  defineRoute(endpoints.recordNoticeMailing, async ({ database }, { member, params, input }) => {
    const { id } = await getAccessibleNotice(database, member, params.noticeId);
    return createMailing(database, member, { ...input, letterIds: [id] });
  }),
];
