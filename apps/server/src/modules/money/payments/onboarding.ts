import { canManageCommunity } from '@hoa/contract';
import * as v from 'valibot';
import type { Context, Member } from '../../../context';
import type { Route } from '../../../http/route';
import { definePage } from '../../../pages/page';
import { renderMessagePage, type MessagePage } from '../../../pages/templates';
import { getUser, signToken, verifySignedToken } from '../../people/auth';
import { findMember, lockCommunity } from '../../people/communities';
import { recordAuditEvent } from '../../platform/audit-log';
import { findProcessorAccount, getPaymentProcessor } from './processor-accounts';

const RETURN_PATH = '/payment-onboarding/return';
const REFRESH_PATH = '/payment-onboarding/refresh';
const TOKEN_PURPOSE = 'payment-onboarding';
const TOKEN_LIFETIME_SECONDS = 3600;

/** When two board members start at once, the first account to be stored wins and the other stays empty. */
async function createAccount(context: Context, member: Member): Promise<string> {
  const { database } = context;
  const { communityId, communityName } = member;
  const { email } = await getUser(database, member.userId);
  const accountRef = await getPaymentProcessor(context).createAccount({
    name: communityName,
    contactEmail: email,
  });
  return database.transaction().execute(async (transaction) => {
    await lockCommunity(transaction, communityId);
    const storedAccount = await findProcessorAccount(transaction, { communityId });
    if (storedAccount !== undefined) {
      return storedAccount.accountRef;
    }
    await transaction
      .insertInto('paymentAccounts')
      .values({ communityId, accountRef, status: 'incomplete' })
      .execute();
    return accountRef;
  });
}

export async function createOnboardingUrl(context: Context, member: Member): Promise<string> {
  const { database, settings } = context;
  const paymentProcessor = getPaymentProcessor(context);
  const account = await findProcessorAccount(database, { communityId: member.communityId });
  const token = signToken(context, {
    purpose: TOKEN_PURPOSE,
    subject: `${member.communityId}:${member.sessionId}`,
    lifetimeSeconds: TOKEN_LIFETIME_SECONDS,
  });
  const onboardingUrl = await paymentProcessor.createOnboardingUrl({
    accountRef: account?.accountRef ?? (await createAccount(context, member)),
    returnUrl: `${settings.publicUrl}${RETURN_PATH}`,
    refreshUrl: `${settings.publicUrl}${REFRESH_PATH}?token=${token}`,
  });
  await database.transaction().execute((transaction) =>
    recordAuditEvent(transaction, member, 'settings', 'Opened the bank setup for online payments', {
      type: 'online_payments',
    }),
  );
  return onboardingUrl;
}

async function findTokenMember(context: Context, token: string): Promise<Member | undefined> {
  const subject = verifySignedToken(context, TOKEN_PURPOSE, token);
  const [communityId, sessionId] = subject?.split(':') ?? [];
  if (communityId === undefined || sessionId === undefined) {
    return undefined;
  }
  return findMember(context.database, { communityId, sessionId, now: context.clock.getNow() });
}

function getOpenAppAction({ settings }: Context): MessagePage['action'] {
  return { label: 'Open the app', url: `${settings.appUrlScheme}://` };
}

/** The processor sends the browser to these pages: at the end of onboarding, and from a used or expired link. */
export const onboardingPages: Route[] = [
  definePage({ method: 'GET', url: RETURN_PATH }, (context) =>
    renderMessagePage({
      title: 'Back to HOA Board',
      message: 'Open the app to see whether online payments are ready.',
      action: getOpenAppAction(context),
    }),
  ),
  definePage(
    { method: 'GET', url: REFRESH_PATH, request: v.object({ token: v.string() }) },
    async (context, { input }) => {
      const member = await findTokenMember(context, input.token);
      if (member !== undefined && canManageCommunity(member)) {
        return { redirectUrl: await createOnboardingUrl(context, member) };
      }
      const page = renderMessagePage({
        title: 'This link has expired',
        message: 'Open Online payments in the app to pick up where you left off.',
        action: getOpenAppAction(context),
      });
      return { ...page, statusCode: 403 };
    },
  ),
];
