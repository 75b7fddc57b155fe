import { NOTIFICATION_KIND_LABELS, NOTIFICATION_KINDS, type NotificationKind } from '@hoa/contract';
import { uniq } from 'es-toolkit';
import * as v from 'valibot';
import type { Context } from '../../../context';
import type { EmailLink } from '../../../email/email-content';
import { signToken, verifySignedToken } from '../../people/auth';

export const UNSUBSCRIBE_PATH = '/unsubscribe';
export const RESUBSCRIBE_PATH = '/resubscribe';

const TOKEN_PURPOSE = 'email-subscription';
/** People unsubscribe from old e-mails too, and the token permits nothing else. */
const TOKEN_LIFETIME_SECONDS = 5 * 365 * 24 * 60 * 60;

const tokenSubjectSchema = v.object({
  communityId: v.string(),
  kind: v.picklist(NOTIFICATION_KINDS),
  subscriberEmail: v.string(),
  /** The user who had verified `subscriberEmail`, so that the link outlasts a change of their address. */
  userId: v.optional(v.string()),
});

/** One person's e-mails of one kind from one community. */
export interface Subscription {
  communityId: string;
  kind: NotificationKind;
  /** The address in the token and, if it has changed since, the person's current one. */
  subscriberEmails: string[];
}

export async function createUnsubscribeLink(
  context: Context,
  subscription: Omit<v.InferOutput<typeof tokenSubjectSchema>, 'userId'>,
): Promise<EmailLink> {
  const user = await context.database
    .selectFrom('users')
    .select('id')
    .where('email', '=', subscription.subscriberEmail)
    .where('emailVerifiedAt', 'is not', null)
    .executeTakeFirst();
  const token = signToken(context, {
    purpose: TOKEN_PURPOSE,
    subject: JSON.stringify({ ...subscription, userId: user?.id }),
    lifetimeSeconds: TOKEN_LIFETIME_SECONDS,
  });
  return {
    label: `Unsubscribe from ${NOTIFICATION_KIND_LABELS[subscription.kind].toLowerCase()}`,
    url: `${context.settings.publicUrl}${UNSUBSCRIBE_PATH}?token=${token}`,
  };
}

/** Returns undefined when `token` is malformed, expired or signed for another purpose. */
export async function verifySubscriptionToken(
  context: Context,
  token: string,
): Promise<Subscription | undefined> {
  const subject = verifySignedToken(context, TOKEN_PURPOSE, token);
  if (subject === undefined) {
    return undefined;
  }
  const {
    communityId,
    kind,
    subscriberEmail,
    userId = null,
  } = v.parse(tokenSubjectSchema, JSON.parse(subject));
  const user = await context.database
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirst();
  return { communityId, kind, subscriberEmails: uniq([subscriberEmail, user?.email ?? subscriberEmail]) };
}
