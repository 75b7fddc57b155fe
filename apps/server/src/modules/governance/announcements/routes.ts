import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { openAttachment } from '../../platform/attachments';
import { listUnreachedUnits } from './delivery-queries';
import { getAnnouncement, getAnnouncementDetail, listAnnouncements } from './queries';
import { createAnnouncement, deleteAnnouncement, updateAnnouncement } from './service';

export const announcementRoutes: Route[] = [
  defineRoute(endpoints.createAnnouncement, (context, { member, input }) =>
    createAnnouncement(context, member, input),
  ),
  defineRoute(endpoints.listAnnouncements, ({ database }, { member, input }) =>
    listAnnouncements(database, member, input),
  ),
  defineRoute(endpoints.getAnnouncement, ({ database }, { member, params }) =>
    getAnnouncementDetail(database, member, params.announcementId),
  ),
  defineRoute(endpoints.downloadAnnouncementAttachment, async (context, { member, params }) => {
    const { id } = await getAnnouncement(context.database, member, params.announcementId);
    return openAttachment(context, { column: 'announcementId', id }, params.attachmentId);
  }),
  defineRoute(endpoints.updateAnnouncement, (context, { member, params, input }) =>
    updateAnnouncement(context, member, params.announcementId, input),
  ),
  defineRoute(endpoints.deleteAnnouncement, ({ database }, { member, params }) =>
    deleteAnnouncement(database, member, params.announcementId),
  ),
  defineRoute(endpoints.listUnreachedUnits, async ({ database }, { member, params, input }) => {
    const announcement = await getAnnouncement(database, member, params.announcementId);
    return listUnreachedUnits(database, announcement.id, input);
  }),
];
