import { formatUnitName } from '@hoa/contract';
import * as v from 'valibot';
import type { Context } from '../../../context';
import type { Route } from '../../../http/route';
import { definePage, type PageResponse } from '../../../pages/page';
import { renderMessagePage, type PageView } from '../../../pages/templates';
import { countAttempt } from '../../people/auth';
import { LINK_PURPOSES, verifyLink, type Link, type LinkPurpose } from './links';

const RENEWAL_SUBPATH = '/renewal';
const RENEWAL_WINDOW_MINUTES = 24 * 60;
/** Whoever holds an ended link must not be able to flood the owners' mailboxes. */
const MAX_RENEWAL_COUNT = 3;

function renderInvalidLinkPage(): PageView {
  const page = renderMessagePage({
    title: "This link doesn't work",
    message: 'Part of it may be missing. Open it from the message again, or ask your board for a new one.',
  });
  return { ...page, statusCode: 404 };
}

function renderEndedLinkPage({ path }: Link): PageView {
  const page = renderMessagePage({
    title: 'This link has ended',
    message:
      'Links stop working after a while, to keep them private. We can send a new one to the address on file.',
    action: { label: 'E-mail a new link', formUrl: path + RENEWAL_SUBPATH },
  });
  return { ...page, statusCode: 410 };
}

/** The `url` for `definePage`, such as `/pay/:token`. */
export function getLinkUrlPattern(purpose: LinkPurpose): string {
  return `${LINK_PURPOSES[purpose].path}/:token`;
}

/** Calls `respond` only for a link that is in force. The page for any other `token` names no community or unit. */
export async function respondToLink(
  context: Context,
  purpose: LinkPurpose,
  token: string,
  respond: (link: Link) => Promise<PageResponse>,
): Promise<PageResponse> {
  const link = await verifyLink(context, purpose, token);
  if (link === undefined) {
    return renderInvalidLinkPage();
  }
  if (link.isEnded) {
    return renderEndedLinkPage(link);
  }
  const letterhead = {
    communityName: link.communityName,
    unitName: formatUnitName(link.unitLabel),
    contactUrl:
      link.contactEmail && `mailto:${link.contactEmail.split('@').map(encodeURIComponent).join('@')}`,
  };
  return { letterhead, ...(await respond(link)) };
}

/** Serves the button of the ended-link page. `sendNewLink` chooses the addresses: the visitor supplies none. */
export function defineRenewalPage(
  purpose: LinkPurpose,
  sendNewLink: (context: Context, link: Link) => Promise<void>,
): Route {
  const url = getLinkUrlPattern(purpose) + RENEWAL_SUBPATH;
  return definePage(
    { method: 'POST', url, request: v.object({ token: v.string() }) },
    async (context, { input }) => {
      const link = await verifyLink(context, purpose, input.token);
      if (link === undefined) {
        return renderInvalidLinkPage();
      }
      const rateLimitKey = `link-renewal:${purpose}:${link.recordId ?? link.ownershipId}`;
      if ((await countAttempt(context, rateLimitKey, RENEWAL_WINDOW_MINUTES)) > MAX_RENEWAL_COUNT) {
        const message =
          'Look in your spam folder too. If nothing came, ask your board, or try again tomorrow.';
        return { ...renderMessagePage({ title: 'Already asked for', message }), statusCode: 429 };
      }
      await sendNewLink(context, link);
      return renderMessagePage({
        title: 'Check your e-mail',
        message:
          'If there is an address on file, a new link is on its way. If nothing comes, ask your board.',
      });
    },
  );
}
