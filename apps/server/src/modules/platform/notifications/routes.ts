import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { registerDeviceToken } from './device-tokens';
import { getHeldEmails } from './held-emails';
import { listMemberPreferences, setMemberPreference } from './preferences';
import { subscriptionPages } from './subscription-pages';

export const notificationRoutes: Route[] = [
  defineRoute(endpoints.registerDeviceToken, ({ database }, { user, input }) =>
    registerDeviceToken(database, user, input.token),
  ),
  defineRoute(endpoints.getNotificationPreferences, async ({ database }, { member }) => ({
    preferences: await listMemberPreferences(database, member),
  })),
  defineRoute(endpoints.setNotificationPreference, ({ database }, { member, input }) =>
    setMemberPreference(database, member, input),
  ),
  defineRoute(endpoints.getHeldEmails, (context, { member }) => getHeldEmails(context, member.communityId)),
  ...subscriptionPages,
];
