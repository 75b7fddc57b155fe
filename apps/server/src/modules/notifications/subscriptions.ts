import { NOTIFICATION_KIND_LABELS, NOTIFICATION_KINDS } from '@hoa/contract';
import * as v from 'valibot';
import type { Context } from '../../context';
import type { EmailLink } from '../../email/email-content';
import { signToken, verifySignedToken } from '../auth';

export const UNSUBSCRIBE_PATH = '/unsubscribe';
export const RESUBSCRIBE_PATH = '/resubscribe';

const TOKEN_PURPOSE = 'email-subscription';
/** People unsubscribe from old e-mails too, and the token permits nothing else. */
const TOKEN_LIFETIME_SECONDS = 5 * 365 * 24 * 60 * 60;

const subscriptionSchema = v.object({
  communityId: v.string(),
  kind: v.picklist(NOTIFICATION_KINDS),
  subscriberEmail: v.string(),
});

/** One person's e-mails of one kind from one community. */
export type Subscription = v.InferOutput<typeof subscriptionSchema>;

export async function createUnsubscribeLink(
  context: Context,
  subscription: Subscription,
): Promise<EmailLink> {
  const token = await signToken(context, {
    purpose: TOKEN_PURPOSE,
    subject: JSON.stringify(subscription),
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
  const subject = await verifySignedToken(context, TOKEN_PURPOSE, token);
  return subject === undefined ? undefined : v.parse(subscriptionSchema, JSON.parse(subject));
}
