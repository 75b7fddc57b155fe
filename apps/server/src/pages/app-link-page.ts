import {
  formatInviteCode,
  getAppSchemeUrl,
  INVITE_CODE_LENGTH,
  normalizeInviteCode,
  parseAppLink,
  EMAIL_CODE_LENGTH,
  type AppLink,
} from '@hoa/contract';
import { HttpError } from '../errors';
import { definePage } from './page';
import { compileTemplate } from './templates';

export const APP_LINK_URL_PATTERN = '/open/*';

interface LinkDescription {
  title: string;
  message: string;
  inviteCode?: string;
}

interface AppLinkPage extends LinkDescription {
  appUrl: string;
  appStoreUrl: string | undefined;
  playStoreUrl: string | undefined;
}

const renderAppLinkPage = compileTemplate<AppLinkPage>(new URL('app-link.eta', import.meta.url));

function createIncompleteLinkError(): HttpError {
  return new HttpError(404, 'not_found', 'This link is incomplete. Open it from the message again.');
}

function describeInvitation(inviteCode: string): LinkDescription {
  if (inviteCode.length !== INVITE_CODE_LENGTH) {
    throw createIncompleteLinkError();
  }
  return {
    title: 'Join your neighbors',
    message: 'Get the app, create an account and enter this code.',
    inviteCode: formatInviteCode(inviteCode),
  };
}

function describeLink(link: AppLink): LinkDescription {
  switch (link.type) {
    case 'sign-in':
      return {
        title: 'Sign in on your phone',
        message: `Open this link on the phone that has the app, or type the ${EMAIL_CODE_LENGTH}-digit code from the e-mail into the app.`,
      };
    case 'join':
      return describeInvitation(normalizeInviteCode(link.inviteCode));
    case 'record':
      return { title: 'See it in the app', message: 'Open this link on the phone that has HOA Board.' };
  }
}

/** Mail scanners fetch links, so this page reads and changes nothing: it only offers to open or install the app. */
export const appLinkPage = definePage(
  { method: 'GET', url: APP_LINK_URL_PATTERN },
  ({ settings }, { url }) => {
    const link = parseAppLink(url);
    if (link === null) {
      throw createIncompleteLinkError();
    }
    return renderAppLinkPage({
      ...describeLink(link),
      appUrl: getAppSchemeUrl(link, settings.appUrlScheme),
      appStoreUrl: settings.appStoreUrl,
      playStoreUrl: settings.playStoreUrl,
    });
  },
);
