import { canViewBoardRecords, endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { findDelivery, listUnreachedUnits } from './delivery-queries';
import { getAnnouncement, listAnnouncements } from './queries';
import { createAnnouncement, deleteAnnouncement, updateAnnouncement } from './service';

export const announcementRoutes: Route[] = [
  defineRoute(endpoints.createAnnouncement, (context, { member, input }) =>
    createAnnouncement(context, member, input),
  ),
  defineRoute(endpoints.listAnnouncements, ({ database }, { member, input }) =>
    listAnnouncements(database, member, input),
  ),
  defineRoute(endpoints.getAnnouncement, async ({ database }, { member, params }) => {
    const announcement = await getAnnouncement(database, member, params.announcementId);
    const delivery = canViewBoardRecords(member) ? await findDelivery(database, announcement.id) : null;
    return { ...announcement, delivery };
  }),
  defineRoute(endpoints.updateAnnouncement, ({ database }, { member, params, input }) =>
    updateAnnouncement(database, member, params.announcementId, input),
  ),
  defineRoute(endpoints.deleteAnnouncement, ({ database }, { member, params }) =>
    deleteAnnouncement(database, member, params.announcementId),
  ),
  defineRoute(endpoints.listUnreachedUnits, async ({ database }, { member, params, input }) => {
    const announcement = await getAnnouncement(database, member, params.announcementId);
    return listUnreachedUnits(database, announcement.id, input);
  }),
];
