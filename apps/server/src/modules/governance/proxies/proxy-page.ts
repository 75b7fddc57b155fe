import { holderNameField, PROXY_EXPLANATION } from '@hoa/contract';
import * as v from 'valibot';
import type { Context } from '../../../context';
import { NotFoundError, ValidationError } from '../../../errors';
import type { Route } from '../../../http/route';
import { parseRequest } from '../../../http/validation';
import { definePage, type PageResponse } from '../../../pages/page';
import { compileTemplate, type PageView } from '../../../pages/templates';
import { getLinkUrlPattern } from '../../platform/links';
import {
  formatVotingTime,
  getLinkedVoter,
  lockRoll,
  respondToVoterLink,
  type VoterLink,
} from '../voter-rolls';
import { createOwnerProxy, findProxyRefusal, revokeOwnerProxy } from './service';

interface ProxyPage {
  title: string;
  details: string;
  explanation: string;
  holderName: string | null;
  /** Replaces the form. */
  refusalMessage: string | null;
  errorMessage?: string;
  typedName?: string;
}

const PROXY_URL_PATTERN = getLinkUrlPattern('proxy');

const renderTemplate = compileTemplate<ProxyPage>(new URL('proxy.eta', import.meta.url));

const proxyFormSchema = v.object({
  token: v.string(),
  holderName: v.optional(v.string(), ''),
  action: v.optional(v.picklist(['create', 'revoke']), 'create'),
});

type ProxyForm = v.InferOutput<typeof proxyFormSchema>;

function renderProxyPage(
  { roll, voter, actor, timeZone }: VoterLink,
  formState: Pick<ProxyPage, 'errorMessage' | 'typedName'> = {},
): PageView {
  const { meeting } = roll;
  if (meeting === null) {
    throw new NotFoundError();
  }
  return renderTemplate({
    ...formState,
    title: meeting.title,
    details: `${formatVotingTime(meeting.date, timeZone)}\n${meeting.location}`.trim(),
    explanation: PROXY_EXPLANATION,
    holderName: voter.isCheckedIn ? null : (voter.proxy?.holderName ?? null),
    refusalMessage: findProxyRefusal(roll, voter, actor.today),
  });
}

function applyProxyForm({ database, jobQueue }: Context, link: VoterLink, form: ProxyForm): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const scope = await lockRoll(transaction, jobQueue, link.actor, link.roll.id);
    const voter = await getLinkedVoter(scope, link);
    if (form.action === 'revoke') {
      await revokeOwnerProxy(scope, voter);
    } else {
      await createOwnerProxy(scope, voter, parseRequest(holderNameField, form.holderName), 'link');
    }
  });
}

async function submitProxyForm(context: Context, link: VoterLink, form: ProxyForm): Promise<PageResponse> {
  try {
    await applyProxyForm(context, link, form);
    return { redirectUrl: link.path };
  } catch (error) {
    if (!(error instanceof ValidationError)) {
      throw error;
    }
    const page = renderProxyPage(link, { errorMessage: error.message, typedName: form.holderName });
    return { ...page, statusCode: error.statusCode };
  }
}

export const proxyPages: Route[] = [
  definePage(
    { method: 'GET', url: PROXY_URL_PATTERN, request: v.object({ token: v.string() }) },
    (context, { input }) =>
      respondToVoterLink(context, 'proxy', input.token, (link) => renderProxyPage(link)),
  ),
  definePage({ method: 'POST', url: PROXY_URL_PATTERN, request: proxyFormSchema }, (context, { input }) =>
    respondToVoterLink(context, 'proxy', input.token, (link) => submitProxyForm(context, link, input)),
  ),
];
