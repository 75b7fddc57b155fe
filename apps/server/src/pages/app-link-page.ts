import { formatInviteCode, getAppSchemeUrl, parseAppLink, type AppLink } from '@hoa/contract';
import { NotFoundError } from '../errors';
import { definePage } from './page';
import { renderMessagePage } from './templates';

function describeLink(link: AppLink): { title: string; message: string } {
  switch (link.type) {
    case 'sign-in':
      return {
        title: 'Sign in to HOA Board',
        message:
          'Open this on the phone that has the app, or type the 6-digit code from the e-mail into the app.',
      };
    case 'join':
      return {
        title: 'Join your neighbors',
        message: `Open HOA Board on your phone. Your invite code is ${formatInviteCode(link.inviteCode)}.`,
      };
    case 'record':
      return { title: 'See it in HOA Board', message: 'Open this on the phone that has the app.' };
  }
}

/** Mail scanners fetch links, so this page reads and changes nothing: it only offers to open the app. */
export const appLinkPage = definePage({ method: 'GET', url: '/open/*' }, (_context, { url }) => {
  const link = parseAppLink(url);
  if (link === null) {
    throw new NotFoundError();
  }
  return renderMessagePage({
    ...describeLink(link),
    action: { label: 'Open the app', url: getAppSchemeUrl(link) },
  });
});
