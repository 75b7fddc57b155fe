import { formatInviteCode, getAppSchemeUrl, parseAppLink, type AppLink } from '@hoa/contract';
import { NotFoundError } from '../errors';
import { sendHtmlPage } from './html-page';
import type { Route } from './route';

function describeLink(link: AppLink): { heading: string; message: string } {
  switch (link.type) {
    case 'sign-in':
      return {
        heading: 'Sign in to HOA Board',
        message:
          'Open this on the phone that has the app, or type the 6-digit code from the e-mail into the app.',
      };
    case 'join':
      return {
        heading: 'Join your neighbors',
        message: `Open HOA Board on your phone. Your invite code is ${formatInviteCode(link.inviteCode)}.`,
      };
    case 'record':
      return { heading: 'See it in HOA Board', message: 'Open this on the phone that has the app.' };
  }
}

/** Mail scanners fetch links, so this page reads and changes nothing: it only offers to open the app. */
export const appLinkRoute: Route = (app) => {
  app.get('/open/*', (request, reply) => {
    const link = parseAppLink(request.url);
    if (link === null) {
      throw new NotFoundError();
    }
    return sendHtmlPage(reply, {
      ...describeLink(link),
      action: { label: 'Open the app', url: getAppSchemeUrl(link) },
    });
  });
};
