import * as v from 'valibot';
import { NOTIFICATION_KINDS } from './notification-kinds';

export const APP_URL_SCHEME = 'hoaboard';

const appLinkSchema = v.variant('type', [
  v.object({ type: v.literal('sign-in'), token: v.string() }),
  v.object({ type: v.literal('join'), inviteCode: v.string() }),
  v.object({
    type: v.literal('record'),
    communityId: v.string(),
    kind: v.picklist(NOTIFICATION_KINDS),
    refId: v.string(),
  }),
]);
export type AppLink = v.InferOutput<typeof appLinkSchema>;

/** On the server's origin, the returned path is a page that opens the app. */
export function getAppLinkPath(link: AppLink): string {
  switch (link.type) {
    case 'sign-in':
      return `/open/sign-in?token=${link.token}`;
    case 'join':
      return `/open/join/${link.inviteCode}`;
    case 'record':
      return `/open/record/${link.communityId}/${link.kind}/${link.refId}`;
  }
}

/** The development build has a `scheme` of its own. */
export function getAppSchemeUrl(link: AppLink, scheme: string = APP_URL_SCHEME): string {
  return `${scheme}:/${getAppLinkPath(link)}`;
}

/** The inverse of `getAppLinkPath`, under any scheme or origin. Returns null for any other `url`. */
export function parseAppLink(url: string): AppLink | null {
  const [, path = '', token] = /\/open\/([\w/-]+)(?:\?token=([\w-]+))?/.exec(url) ?? [];
  const [type, firstSegment, kind, refId] = path.split('/');
  const result = v.safeParse(appLinkSchema, {
    type,
    token,
    inviteCode: firstSegment,
    communityId: firstSegment,
    kind,
    refId,
  });
  return result.success ? result.output : null;
}
